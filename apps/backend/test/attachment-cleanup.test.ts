import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { attachmentRoutes, DAY_MS, messageRoutes } from '@glomera/shared';
import { beforeAll, expect, it } from 'vitest';
import {
  announceFile,
  refusal,
  ultrasoundRecord,
  uploadFile,
  useApi,
  type TestUser,
} from './harness';

const api = useApi();
let patient: TestUser, linkId: string;

beforeAll(async () => ({ patient, linkId } = await api.linkedPair()));

const onDisk = (...files: { objectKey: string }[]) =>
  files.map((file) => existsSync(join(api.settings.filesDirectory, file.objectKey)));

async function writeLab(
  labId: string,
  files: { id: string }[] | null,
  removedAttachmentIds: string[] = [],
) {
  api.clock.advance(1000);
  const lab = ultrasoundRecord(
    (files ?? []).map((file) => file.id),
    labId,
  );
  const data = files && { ...lab.data, removedAttachmentIds };
  await patient.push({ ...lab, data, updatedAt: api.clock.instant() });
  await api.settle();
}

async function pass(days: number) {
  api.clock.advance(days * DAY_MS);
  await api.settle();
}

it('deletes a file only once it is removed, and the rest with the lab', async () => {
  const labId = randomUUID();
  const first = await uploadFile(patient, { labId });
  const listed = { id: randomUUID(), labId };
  await writeLab(labId, [first, listed]);
  const second = await uploadFile(patient, listed);
  const notListedYet = await uploadFile(patient, { labId });

  await writeLab(labId, [first]);
  expect(onDisk(second)).toEqual([true]);

  await writeLab(labId, [first], [second.id]);
  expect(onDisk(first, second, notListedYet)).toEqual([true, false, true]);

  await writeLab(labId, null);
  expect(onDisk(first, notListedYet)).toEqual([false, false]);
  expect(await api.sql('select from attachments where lab_id = $1', labId)).toEqual([]);
});

it('keeps a lab’s file when a message that names it is deleted', async () => {
  const file = await uploadFile(patient, { labId: randomUUID() });
  await writeLab(file.labId!, [file]);
  const params = { threadId: linkId, id: randomUUID() };
  await patient.call(messageRoutes.send, {
    params,
    body: { id: params.id, attachmentId: file.id },
  });
  await patient.call(messageRoutes.remove, { params });
  expect(onDisk(file)).toEqual([true]);
});

it('lets a lab and its file arrive two months apart, in either order', async () => {
  const early = await uploadFile(patient, { labId: randomUUID() });
  const awaited = await announceFile(patient, { labId: randomUUID() });
  await writeLab(awaited.labId!, [awaited]);
  await pass(60);
  await writeLab(early.labId!, [early]);
  await uploadFile(patient, awaited);
  await pass(400);
  expect(onDisk(early, awaited)).toEqual([true, true]);
});

it('sweeps what no lab or message came to hold', async () => {
  const partial = { objectKey: `incoming/${api.clock.now()}_of-a-killed-process` };
  await writeFile(join(api.settings.filesDirectory, partial.objectKey), '%PDF');
  const neverSent = await announceFile(patient, { labId: randomUUID() });
  const noLab = await uploadFile(patient, { labId: randomUUID() });
  const noMessage = await uploadFile(patient, { threadId: linkId });
  const inMessage = await uploadFile(patient, { threadId: linkId });
  await patient.call(messageRoutes.send, {
    params: { threadId: linkId },
    body: { id: randomUUID(), attachmentId: inMessage.id },
  });

  await pass(8);
  const read = patient.call(attachmentRoutes.read, { params: { attachmentId: neverSent.id } });
  expect(await refusal(read)).toBe('not_found');
  expect(onDisk(partial, noLab, noMessage)).toEqual([false, true, true]);

  await pass(83);
  expect(onDisk(noLab, noMessage, inMessage)).toEqual([false, false, true]);
});
