import { randomUUID } from 'node:crypto';
import type { ApiClient } from '@glomera/dev/server/api-client';
import { attachmentRoutes, type Attachment } from '@glomera/shared';
import { sampleRecord } from './sample-records';

/** Enough of a PDF for its type to be told from its bytes. */
export function pdfBytes(size = 2000, filler = 'x') {
  return Buffer.alloc(size, filler).fill('%PDF-1.4\n', 0, 9);
}

export function ultrasoundRecord(attachmentIds: string[], id?: string) {
  return sampleRecord('lab', { type: 'ultrasound', takenAt: '2027-03-01', attachmentIds }, id);
}

export function announceFile(user: ApiClient, fields: Partial<Attachment>) {
  const body = { id: randomUUID(), mime: 'application/pdf' as const, sizeBytes: 2000, ...fields };
  return user.call(attachmentRoutes.create, { body });
}

/** Announces and sends a file for the `labId` or `threadId` in `fields`. */
export async function uploadFile(
  user: ApiClient,
  fields: Partial<Attachment>,
  bytes: Buffer<ArrayBuffer> = pdfBytes(),
) {
  const file = await announceFile(user, { sizeBytes: bytes.length, ...fields });
  const reply = await user.fetch(file.uploadUrl, { method: 'PUT', body: bytes });
  if (!reply.ok) throw new Error(await reply.text());
  return file;
}
