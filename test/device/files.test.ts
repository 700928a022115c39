import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { pdfBytes, refusal, useApi, type TestUser } from '@glomera/backend/test';
import { attachmentRoutes, LIMITS, MINUTE_MS } from '@glomera/shared';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { saveLab } from '../../apps/mobile/src/features/labs/save-lab';
import type { PickedFile } from '../../apps/mobile/src/platform/files-port';
import { TestPhone } from './test-phone';

const api = useApi();
let patient: TestUser, doctor: TestUser, phone: TestPhone;

beforeAll(async () => void ({ patient, doctor } = await api.linkedPair()));
beforeEach(async () => void (phone = await TestPhone.of(api, patient)));

const draft = (bytes: Uint8Array, fields: Partial<PickedFile> = {}) =>
  phone.account.files.draft({
    name: 'УЗИ почки.pdf',
    mime: 'application/pdf',
    read: async () => bytes,
    release() {},
    ...fields,
  });

function saveScan(labId: string, attachmentIds: string[]) {
  api.clock.advance(1000);
  return saveLab(phone.account, labId, {
    type: 'ultrasound',
    takenAt: '2027-03-01',
    attachmentIds,
  });
}

async function addScan(bytes = pdfBytes(), fields: Partial<PickedFile> = {}) {
  const [labId, id] = [randomUUID(), await draft(bytes, fields)];
  await saveScan(labId, [id]);
  return { ...(await phone.account.files.held(id))!, labId };
}

const of = ({ id }: { id: string }) => ({ params: { attachmentId: id } });
const stateOf = async ({ id }: { id: string }) => (await phone.account.files.held(id))?.state;
const reaches = (file: { id: string }, state?: string) =>
  expect.poll(() => stateOf(file)).toBe(state);
const seenByDoctor = async (file: { id: string }) =>
  Buffer.from(await (await doctor.send(attachmentRoutes.download, of(file))).arrayBuffer());
const isOnServer = async ({ id }: { id: string }) =>
  (await readdir(join(api.settings.filesDirectory, patient.id))).includes(id);
const transfers = () => phone.network.callsOf(attachmentRoutes.upload).length;
const breakOff = () => Promise.reject(new TypeError('Network request failed'));

test('a file added offline is sealed, outlasts a restart and a lapsed token, and arrives', async () => {
  const bytes = pdfBytes(2000, 'hydronephrosis ');
  phone.goOffline();
  const file = await addScan(bytes);
  await phone.restart();
  expect(await stateOf(file)).toBe('queued');
  expect(await phone.unsent()).toEqual({ total: 2, refused: 0 });
  const stored = Buffer.concat([...phone.ports.files.sealed.values()]);
  expect([stored.length > bytes.length, stored.includes('hydronephrosis')]).toEqual([true, false]);

  api.clock.advance(20 * MINUTE_MS);
  phone.goOnline();
  await reaches(file, 'done');
  expect(await seenByDoctor(file)).toEqual(bytes);
  expect((await doctor.call(attachmentRoutes.read, of(file))).name).toBe('УЗИ почки.pdf');
  expect(await phone.unsent()).toEqual({ total: 0, refused: 0 });
});

test('the phone takes a file at the limit, and keeps nothing of one that it refuses', async () => {
  expect(await refusal(draft(pdfBytes(LIMITS.attachmentBytes + 1)))).toBe('file_too_large');
  expect(await refusal(draft(new Uint8Array()))).toBe('file_empty');
  expect(await refusal(draft(Buffer.from('plain text')))).toBe('file_type_unsupported');
  expect(phone.ports.files.sealed.size).toBe(0);
  expect(await stateOf({ id: await draft(pdfBytes(LIMITS.attachmentBytes)) })).toBe('draft');
});

test('a transfer that breaks off is tried again unasked', async () => {
  phone.network.intercept(attachmentRoutes.upload, (send) =>
    transfers() < 2 ? breakOff() : send(),
  );
  const file = await addScan();
  await reaches(file, 'done');
  expect(await seenByDoctor(file)).toEqual(pdfBytes());
});

test('a file whose confirmation is lost is not sent a second time', async () => {
  phone.network.intercept(attachmentRoutes.upload, (send) => send().then(breakOff));
  await reaches(await addScan(), 'done');
  expect(transfers()).toBe(1);
});

test.each([
  ['Retry', (id: string) => phone.account.files.uploads.retry([id])],
  ['a new connection', () => phone.restart()],
])('a file that keeps breaking off stops spending data until %s', async (_, tryAgain) => {
  const mend = phone.network.intercept(attachmentRoutes.upload, breakOff);
  const file = await addScan();
  const { task } = phone.account.files.uploads;
  await expect.poll(() => task.run().then(() => stateOf(file))).toBe('failed');
  await task.run();
  expect(transfers()).toBe(4);

  mend();
  await tryAgain(file.id);
  await reaches(file, 'done');
});

test('a file that the server refuses stays on the phone and holds up no other', async () => {
  const text = Buffer.from('plain text');
  const refused = await addScan(text, { name: 'scan.jpg', mime: 'image/jpeg' });
  await reaches(await addScan(), 'done');
  expect(await phone.account.files.held(refused.id)).toMatchObject({
    state: 'failed',
    refusal: 'file_type_unsupported',
  });
  expect(Buffer.from(await phone.account.files.bytes(refused))).toEqual(text);
});

test('a stalled transfer holds up no record, and goes on after the app is killed', async () => {
  const mend = phone.network.intercept(attachmentRoutes.upload, () => new Promise(() => {}));
  const file = await addScan();
  await expect.poll(transfers).toBe(1);
  expect(phone.account.files.uploads.current.getState()).toEqual({ id: file.id, percent: 0 });
  const level = { type: 'tacrolimus', takenAt: '2027-03-01', values: { level: '7,4' } } as const;
  await saveLab(phone.account, randomUUID(), level);
  await expect.poll(() => phone.unsent()).toEqual({ total: 1, refused: 0 });

  mend();
  await phone.restart();
  await reaches(file, 'done');
});

test('nothing is sent or kept of a lab deleted offline, or of a form never saved', async () => {
  phone.goOffline();
  const file = await addScan();
  await draft(pdfBytes());
  await phone.account.records.remove('lab', file.labId);
  await phone.restart();
  phone.goOnline();
  await expect.poll(() => phone.unsent()).toEqual({ total: 0, refused: 0 });
  await expect.poll(() => phone.ports.files.sealed.size).toBe(0);
  expect(transfers()).toBe(0);
});

test('a download is kept by the patient’s other phone, but not by the doctor’s', async () => {
  const file = await addScan();
  await reaches(file, 'done');
  const [second, doctors] = [await TestPhone.of(api, patient), await TestPhone.of(api, doctor)];
  await doctors.account.files.openPdf(file);
  expect(Buffer.from(doctors.ports.files.handedOver[0].bytes)).toEqual(pdfBytes());
  expect(doctors.ports.files.sealed.size).toBe(0);

  const mend = second.network.intercept(
    attachmentRoutes.download,
    async () => new Response('<h1>Hotel Wi-Fi</h1>'),
  );
  await expect(second.account.files.bytes(file)).rejects.toThrow();
  mend();
  await second.account.files.bytes(file);
  second.goOffline();
  expect(Buffer.from(await second.account.files.bytes(file))).toEqual(pdfBytes());
});

test('a lab deleted on another phone takes its files, unless a later edit brings it back', async () => {
  const [deleted, edited] = [await addScan(), await addScan()];
  await expect.poll(() => phone.unsent()).toEqual({ total: 0, refused: 0 });
  phone.goOffline();
  const second = await TestPhone.of(api, patient);
  api.clock.advance(1000);
  for (const { labId } of [deleted, edited]) await second.account.records.remove('lab', labId);
  await second.sync();
  await api.settle();
  expect([await isOnServer(deleted), await isOnServer(edited)]).toEqual([false, false]);

  await saveScan(edited.labId, [edited.id]);
  phone.goOnline();
  await reaches(deleted, undefined);
  await expect.poll(() => seenByDoctor(edited)).toEqual(pdfBytes());
});

test('a file added offline outlasts another phone’s later edit of its lab', async () => {
  const first = await addScan();
  await reaches(first, 'done');
  const second = await TestPhone.of(api, patient);
  phone.goOffline();
  const bytes = pdfBytes(2000, 'added offline ');
  const added = { id: await draft(bytes) };
  await saveScan(first.labId, [first.id, added.id]);

  api.clock.advance(1000);
  const stale = await second.account.records.get('lab', first.labId);
  await saveLab(second.account, first.labId, { ...stale!, conclusion: 'No dilation' });
  await second.sync();
  phone.goOnline();

  await reaches(added, 'done');
  await api.settle();
  expect(await seenByDoctor(added)).toEqual(bytes);
  expect(await phone.account.records.get('lab', first.labId)).toMatchObject({
    conclusion: 'No dilation',
    attachmentIds: [first.id, added.id],
  });
});
