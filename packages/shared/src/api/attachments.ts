import { z } from 'zod';
import { problem } from '../input/problem';
import { LIMITS } from '../limits';
import { idSchema, textSchema } from '../primitives';
import { ApiError } from './errors';
import type { Route } from './route';

export const ATTACHMENT_EXTENSIONS = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'application/pdf': 'pdf',
} as const;

export type AttachmentMime = keyof typeof ATTACHMENT_EXTENSIONS;
export const attachmentMimeSchema = z.enum(Object.keys(ATTACHMENT_EXTENSIONS) as AttachmentMime[]);

/** The server knows `queued` and `done`. The other two are seen on the phone that sends. */
const uploadStateSchema = z.enum(['queued', 'uploading', 'done', 'failed']);
export type UploadState = z.infer<typeof uploadStateSchema>;

const announced = z.object({
  id: idSchema,
  mime: attachmentMimeSchema,
  sizeBytes: z.int().min(0),
  /** Shown to people, and never part of a path. */
  name: textSchema(LIMITS.fileNameCharacters).nullable().default(null),
  /** A file belongs to one lab result or to one thread, whose readers may read it. */
  labId: idSchema.nullable().default(null),
  threadId: idSchema.nullable().default(null),
});

export const attachmentSchema = announced.extend({
  ownerId: idSchema,
  objectKey: z.string(),
  uploadState: uploadStateSchema,
});

export type Attachment = z.infer<typeof attachmentSchema>;

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes === 0) throw new ApiError('file_empty');
  if (sizeBytes > LIMITS.attachmentBytes) throw new ApiError('file_too_large');
}

const one = { path: '/attachments/:attachmentId', params: z.object({ attachmentId: idSchema }) };
const content = { ...one, path: `${one.path}/content` };

export const attachmentRoutes = {
  create: {
    method: 'POST',
    path: '/attachments',
    summary: 'Announce a file and get its upload URL. A repeat tells how far the first one got',
    status: 201,
    body: announced.refine(({ labId, threadId }) => (labId === null) !== (threadId === null), {
      path: ['labId'],
      error: problem('invalid'),
    }),
    reply: attachmentSchema.extend({ uploadUrl: z.string() }),
  },
  upload: {
    ...content,
    method: 'PUT',
    summary: 'Send the bytes of an announced file as the body: a JPEG, PNG or PDF of up to 15 MiB',
    reply: attachmentSchema,
  },
  read: {
    ...one,
    method: 'GET',
    summary: 'Read the type, size and state of a file',
    reply: attachmentSchema,
  },
  download: { ...content, method: 'GET', summary: 'Fetch a complete file', reply: z.file() },
  remove: { ...one, method: 'DELETE', summary: 'Delete a file of yours', reply: z.null() },
} satisfies Record<string, Route>;
