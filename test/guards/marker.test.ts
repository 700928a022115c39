import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PASSWORD, pdfBytes, useApi } from '@glomera/backend/test';
import {
  attachmentRoutes,
  linkRoutes,
  patientRoutes,
  privacyRoutes,
  RECORD_KINDS,
  reportRoutes,
} from '@glomera/shared';
import { expect, test } from 'vitest';
import { routeKey } from '../../apps/mobile/src/api/query-keys';
import { QUERY_CACHE_KEY } from '../../apps/mobile/src/storage/query-cache';
import { TestPhone } from '../device/test-phone';
import { markedInstruction, markedRecords } from './marked-content';

const MARKER = 'zqmarkerxj';
/** For the fields that take only a number. */
const MARKED_NUMBER = 1.3579246;

const api = useApi();

/** Also in the encodings that hide a text from the eye and from nobody else. */
function holdsMarker(content: string | Buffer) {
  const spellings = [MARKER, String(MARKED_NUMBER), PASSWORD].flatMap((text) => [
    text,
    Buffer.from(text, 'utf16le'),
    Buffer.from(text).toString('hex'),
    ...[0, 1, 2].map((shift) => btoa(text.slice(shift, shift + 6))),
  ]);
  return spellings.some((spelling) => Buffer.from(content).includes(spelling));
}

async function markedPhone(role) {
  const email = `${MARKER}-${role}@example.test`;
  const user = await api.signUp(role, { email, displayName: MARKER });
  await user.anotherDevice(api.url, MARKER);
  return [user, await TestPhone.of(api, user)] as const;
}

function draftFile({ account }: TestPhone) {
  const read = async () => pdfBytes(2000, MARKER);
  return account.files.draft({ name: MARKER, mime: 'application/pdf', read });
}

async function fillRecord(phone: TestPhone) {
  const { profile, records, files } = phone.account;
  const marked = markedRecords(profile.user.getState().id, MARKER);
  expect(Object.keys(marked)).toEqual(expect.arrayContaining(RECORD_KINDS));
  marked.egfr.data.creatinine = MARKED_NUMBER;
  marked.lab.data.attachmentIds = [await draftFile(phone)];
  await profile.update({ allergies: MARKER });
  await records.edit(async ({ write, transaction }) => {
    await write(Object.values(marked));
    await files.queue(transaction, marked.lab.data.attachmentIds, { labId: marked.lab.id });
  });
}

async function fillThread(phone: TestPhone, threadId: string) {
  const { chat, files, vault } = phone.account;
  const attachmentId = await draftFile(phone);
  await chat.send(threadId, { body: MARKER, attachmentId }, (transaction) =>
    files.queue(transaction, [attachmentId], { threadId }),
  );
  await vault.write((transaction) => chat.saveDraft(transaction, threadId, MARKER));
}

/** Reads a route as a screen does, and waits until the answer is saved on the phone. */
async function cache({ account, ports }: TestPhone, route, input) {
  const queryFn = () => account.api.call(route, input);
  await account.queryClient.fetchQuery({ queryKey: routeKey(route, input), queryFn });
  const saved = () => Buffer.from(ports.plainStore.items.get(QUERY_CACHE_KEY), 'base64');
  await expect
    .poll(async () => Buffer.from(await account.vault.cipher.open(saved())).toString())
    .toMatch(new RegExp(`${MARKER}.*${route.path}`));
}

async function expectSealed(phone: TestPhone) {
  await phone.account.reminders.rebuild.run();
  const { scheduled } = phone.hardware.notificationCentre.state.getState();
  expect(holdsMarker(phone.rawStorage())).toBe(false);
  expect(holdsMarker(JSON.stringify([scheduled, ...phone.ports.secureStore.items]))).toBe(false);
}

async function storedFiles() {
  const options = { recursive: true, withFileTypes: true } as const;
  const entries = await readdir(api.settings.filesDirectory, options);
  const files = entries.filter((entry) => entry.isFile());
  return Promise.all(files.map(({ parentPath, name }) => readFile(join(parentPath, name))));
}

test('what is typed is never in a phone’s raw storage or the log, and a purge removes it', async () => {
  const [patient, phone] = await markedPhone('patient');
  const [doctor, doctorsPhone] = await markedPhone('doctor');
  const [phones, params] = [[phone, doctorsPhone], { patientId: patient.id }];
  const threadId = await api.link(patient, doctor);

  for (const each of phones) {
    await each.account.chat.run();
    each.goOffline();
    await fillThread(each, threadId);
  }
  await fillRecord(phone);
  await doctorsPhone.account.chat.instruct(threadId, markedInstruction(MARKER));
  for (const each of phones) {
    await expectSealed(each);
    each.goOnline();
    await expect.poll(() => each.unsent()).toEqual({ total: 0, refused: 0 });
  }

  await cache(phone, linkRoutes.list, { query: {} });
  await cache(doctorsPhone, patientRoutes.overview, { params });
  for (const each of [...phones, await TestPhone.of(api, patient)]) {
    await each.account.chat.run();
    await expectSealed(each);
  }

  const replies = await Promise.all([
    doctor.send(patientRoutes.list, { query: { search: MARKER } }),
    doctor.send(reportRoutes.visitReport, { params }),
    patient.send(reportRoutes.fullExport),
    patient.send(attachmentRoutes.read, { params: { attachmentId: MARKER } }),
    patient.fetch(`/${MARKER}?${MARKER}`),
  ]);
  await Promise.all(replies.map((reply) => reply.arrayBuffer()));
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 400, 404]);
  await api.settle();
  expect((await storedFiles()).map(holdsMarker)).toEqual([true, true, true]);
  expect((await api.rowsHolding(MARKER)).map(({ table }) => table)).toEqual(
    expect.arrayContaining(['users', 'sessions', 'records', 'messages', 'attachments']),
  );

  for (const user of [patient, doctor])
    await user.call(privacyRoutes.deleteAccount, { body: { proof: { password: PASSWORD } } });
  await api.settle();
  expect(await api.rowsHolding(MARKER, `${MARKED_NUMBER}`, patient.id, doctor.id)).toEqual([]);
  expect(await storedFiles()).toEqual([]);
  for (const each of phones) await expect.poll(() => each.ports.files.sealed.size).toBe(0);

  expect(api.logs.length).toBeGreaterThan(50);
  expect(api.logs.filter(holdsMarker)).toEqual([]);
});
