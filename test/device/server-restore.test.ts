import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import {
  createBackup,
  edited,
  egfrRecord,
  medicationRecord,
  pdfBytes,
  refusal,
  restoreBackup,
  say,
  times,
  useApi,
  wellbeingRecord,
  type Backup,
  type TestUser,
} from '@glomera/backend/test';
import {
  attachmentRoutes,
  DAY_MS,
  HOUR_MS,
  LIMITS,
  MINUTE_MS,
  profileRoutes,
  recordRoutes,
  syncRoutes,
  toInstant,
  type ProfilePatch,
  type RecordKind,
} from '@glomera/shared';
import { beforeEach, describe, expect, test } from 'vitest';
import { saveLab } from '../../apps/mobile/src/features/labs/save-lab';
import { answerDoses } from '../../apps/mobile/src/storage/doses/dose-answers';
import { overruledEdits } from '../../apps/mobile/src/storage/sync/push';
import { RESEND_BATCH_SIZE } from '../../apps/mobile/src/storage/sync/resend-queue';
import { bodiesOn, inChat } from './chat-views';
import { loseReply } from './node-network';
import { createPatientWithPhone, TestPhone } from './test-phone';

const api = useApi();
let patient: TestUser, phone: TestPhone;

beforeEach(async () => {
  ({ patient, phone } = await createPatientWithPhone(api));
});

/** Leaves `phones` offline, so that each test decides the order in which they reconnect. */
async function restoreServer(backup: Backup, phones = [phone]) {
  for (const device of phones) device.goOffline();
  api.clock.advance(MINUTE_MS);
  await restoreBackup(api, backup);
  patient = await patient.anotherDevice();
}

async function reconnectPhone(device: TestPhone) {
  device.goOnline();
  await device.signIn(patient);
}

function countQueuedRows({ hardware }: TestPhone) {
  const query = 'SELECT (SELECT count(*) FROM resend_queue) + (SELECT count(*) FROM outbox)';
  return hardware.sqlite.exec(query)[0].values[0][0];
}

async function waitUntilResent(device: TestPhone) {
  await expect.poll(() => device.sync().then(() => countQueuedRows(device))).toBe(0);
}

async function resendFrom(device: TestPhone) {
  await reconnectPhone(device);
  await waitUntilResent(device);
}

async function saveAndSync(device: TestPhone, record) {
  api.clock.advance(MINUTE_MS);
  await device.save(record);
  await device.sync();
}

async function listOnServer(kind: RecordKind) {
  const input = { params: { patientId: patient.id }, query: { limit: LIMITS.pageItems } };
  return (await patient.call(recordRoutes[kind].list, input)).items;
}

/** The record ids of each push that `device` has sent. */
function getPushedIds(device: TestPhone): string[][] {
  return device.network
    .callsOf(syncRoutes.push)
    .map(({ body }) => JSON.parse(body).writes.map(({ record }) => record.id));
}

describe('records written after the backup', () => {
  test('restore a changed dose amount', async () => {
    const medication = medicationRecord({ doseAmount: 2 });
    await saveAndSync(phone, medication);
    const backup = await createBackup(api);
    await saveAndSync(phone, edited(medication, { doseAmount: 1.5 }));
    await restoreServer(backup);
    expect(await listOnServer('medication')).toMatchObject([{ doseAmount: 2 }]);

    await resendFrom(phone);
    expect(await listOnServer('medication')).toMatchObject([{ doseAmount: 1.5 }]);
  });

  test('restore a taken dose that the server reports as missed', async () => {
    const { records, schedule } = phone.account;
    await schedule.saveMedication(randomUUID(), medicationRecord().data);
    await phone.sync();
    const backup = await createBackup(api);
    const [dose] = await records.list('dose', { oldestFirst: true });
    api.clock.set(dose.dueAt);
    await answerDoses(records, [dose], { status: 'taken', tappedAt: api.clock.now() });
    await phone.sync();
    api.clock.advance(3 * HOUR_MS);
    await restoreServer(backup);
    expect((await listOnServer('dose')).at(-1)).toMatchObject({ id: dose.id, status: 'missed' });

    await resendFrom(phone);
    expect((await listOnServer('dose')).at(-1)).toMatchObject({ id: dose.id, status: 'taken' });
  });

  test('include deletions', async () => {
    const result = egfrRecord();
    await saveAndSync(phone, result);
    const backup = await createBackup(api);
    await saveAndSync(phone, { ...result, data: null });
    await restoreServer(backup);
    await resendFrom(phone);
    expect(await listOnServer('egfr')).toEqual([]);
  });

  test('stay on the phone, with no notice, if the server refuses them', async () => {
    const backup = await createBackup(api);
    const result = egfrRecord();
    await saveAndSync(phone, result);
    await restoreServer(backup);
    phone.network.intercept(syncRoutes.push, (_, { body }) =>
      patient.send(syncRoutes.push, { body: JSON.parse(body.replace('female', 'invalid')) }),
    );
    await resendFrom(phone);
    expect(await phone.read(result)).toMatchObject(result.data);
    expect(await phone.unsent()).toEqual({ total: 0, refused: 0 });
  });
});

describe('a second phone with an outdated copy', () => {
  const result = egfrRecord({ creatinine: 1 });
  let stalePhone: TestPhone, backup: Backup;

  beforeEach(async () => {
    backup = await createBackup(api);
    await saveAndSync(phone, result);
    stalePhone = await TestPhone.of(api, patient);
    stalePhone.goOffline();
  });

  test.each([
    ['an edit', edited(result, { creatinine: 2 }), [{ creatinine: 2 }]],
    ['a deletion', { ...result, data: null }, []],
  ])('does not revert %s by resending first', async (_, latest, expected) => {
    await saveAndSync(phone, latest);
    await restoreServer(backup);
    await resendFrom(stalePhone);
    await resendFrom(phone);
    await stalePhone.sync();
    expect(await listOnServer('egfr')).toMatchObject(expected);
    expect(await phone.account.records.list('egfr')).toMatchObject(expected);
    expect(await stalePhone.account.records.list('egfr')).toMatchObject(expected);
  });

  test('takes an edit made after the restore, with no conflict notice', async () => {
    await restoreServer(backup);
    await resendFrom(phone);
    await saveAndSync(phone, edited(result, { creatinine: 2 }));
    await resendFrom(stalePhone);
    expect(await listOnServer('egfr')).toMatchObject([{ creatinine: 2 }]);
    expect(await stalePhone.read(result)).toMatchObject({ creatinine: 2 });
    expect(await overruledEdits.get(stalePhone.account.vault)).toEqual([]);
  });
});

describe('a history of three batches', () => {
  /** Newest first. */
  let recordIds: string[];

  beforeEach(async () => {
    const backup = await createBackup(api);
    const results = times(3 * RESEND_BATCH_SIZE, (ageDays) =>
      egfrRecord({ measuredAt: toInstant(api.clock.now() - ageDays * DAY_MS) }),
    );
    recordIds = results.map(({ id }) => id);
    await patient.push(...results);
    await phone.sync();
    await restoreServer(backup);
  });

  test('is resent in bounded batches, newest first, with no further sync call', async () => {
    await reconnectPhone(phone);
    await expect.poll(() => getPushedIds(phone).length).toBe(3);
    const expectedBatches = times(3, (index) =>
      recordIds.slice(index * RESEND_BATCH_SIZE, (index + 1) * RESEND_BATCH_SIZE).sort(),
    );
    expect(getPushedIds(phone).map((ids) => ids.sort())).toEqual(expectedBatches);
  });

  test('is resent in full although the app restarts after the first batch', async () => {
    const stopIntercepting = phone.network.intercept(syncRoutes.push, loseReply);
    await reconnectPhone(phone);
    await expect.poll(() => listOnServer('egfr')).toHaveLength(RESEND_BATCH_SIZE);
    phone.kill();
    stopIntercepting();
    await phone.launch();
    await waitUntilResent(phone);
    expect(await listOnServer('egfr')).toHaveLength(recordIds.length);
  });

  test('lets a Critical mark go out in the next push', async () => {
    const mark = wellbeingRecord(patient.id, 'critical');
    phone.network.interceptOnce(syncRoutes.push, (send) => phone.save(mark).then(send));
    await resendFrom(phone);
    expect(getPushedIds(phone)[1]).toEqual([mark.id]);
  });

  test('is not resent by a phone that first signs in after the restore', async () => {
    await resendFrom(phone);
    const newPhone = await TestPhone.of(api, patient);
    await waitUntilResent(newPhone);
    expect(await newPhone.account.records.list('egfr')).toHaveLength(recordIds.length);
    expect(getPushedIds(newPhone)).toEqual([]);
  });
});

describe('the profile', () => {
  async function updateProfile(device: TestPhone, patch: ProfilePatch) {
    await device.account.profile.update(patch);
    await device.sync();
  }

  test('gets the latest value of each field from two phones', async () => {
    const backup = await createBackup(api);
    await updateProfile(phone, { allergies: 'Penicillin', displayName: 'Ann' });
    const otherPhone = await TestPhone.of(api, patient);
    otherPhone.goOffline();
    await updateProfile(phone, { allergies: 'Penicillin, iodine' });
    await restoreServer(backup);

    await resendFrom(otherPhone);
    await updateProfile(otherPhone, { displayName: 'Anna' });
    await resendFrom(phone);
    const expected = { allergies: 'Penicillin, iodine', displayName: 'Anna' };
    expect(await patient.call(profileRoutes.read)).toMatchObject(expected);
    expect(phone.account.profile.user.getState()).toMatchObject(expected);
  });

  test('of a doctor is resent too', async () => {
    const doctor = await api.signUp('doctor');
    const doctorPhone = await TestPhone.of(api, doctor);
    const backup = await createBackup(api);
    await updateProfile(doctorPhone, { clinicPhone: '555 0100' });
    await restoreServer(backup, [phone, doctorPhone]);

    doctorPhone.goOnline();
    await doctorPhone.signIn(doctor);
    await waitUntilResent(doctorPhone);
    const stored = await doctorPhone.account.api.call(profileRoutes.read, {});
    expect(stored.clinicPhone).toBe('555 0100');
  });
});

describe('a lab with a file', () => {
  async function addLab(conclusion: string) {
    const attachmentId = await phone.account.files.draft({
      name: 'scan.pdf',
      mime: 'application/pdf',
      read: async () => pdfBytes(),
      release() {},
    });
    const lab = { type: 'ultrasound', takenAt: '2027-03-01', conclusion } as const;
    await saveLab(phone.account, randomUUID(), { ...lab, attachmentIds: [attachmentId] });
    await expect.poll(() => countQueuedRows(phone)).toBe(0);
    return attachmentId;
  }

  test('is uploaded again only if the server lost the file', async () => {
    await addLab('Before the backup');
    const backup = await createBackup(api);
    const attachmentId = await addLab('After the backup');
    await restoreServer(backup);
    await rm(join(api.settings.filesDirectory, patient.id, attachmentId));

    await resendFrom(phone);
    const download = await patient.send(attachmentRoutes.download, { params: { attachmentId } });
    expect(Buffer.from(await download.arrayBuffer())).toEqual(pdfBytes());
    expect(phone.network.callsOf(attachmentRoutes.upload)).toHaveLength(3);
  });

  test('is uploaded on the next connection after every transfer failed', async () => {
    const backup = await createBackup(api);
    const attachmentId = await addLab('After the backup');
    await restoreServer(backup);
    const stopIntercepting = phone.network.intercept(attachmentRoutes.upload, () =>
      Promise.reject(new TypeError('Network request failed')),
    );
    await reconnectPhone(phone);
    const { files } = phone.account;
    await expect
      .poll(() => files.uploads.task.run().then(() => files.held(attachmentId)))
      .toMatchObject({ state: 'failed' });

    stopIntercepting();
    await phone.restart();
    await waitUntilResent(phone);
    const attachment = await patient.call(attachmentRoutes.read, { params: { attachmentId } });
    expect(attachment.uploadState).toBe('done');
  });

  test('is resent without the file by a phone that never downloaded it', async () => {
    const backup = await createBackup(api);
    const attachmentId = await addLab('No dilation');
    const otherPhone = await TestPhone.of(api, patient);
    await restoreServer(backup, [phone, otherPhone]);

    await resendFrom(otherPhone);
    expect(await listOnServer('lab')).toMatchObject([{ conclusion: 'No dilation' }]);
    const read = patient.call(attachmentRoutes.read, { params: { attachmentId } });
    expect(await refusal(read)).toBe('not_found');
  });
});

test('chat sends and receives after a restore that lost a message', async () => {
  const doctor = await api.signUp('doctor');
  const threadId = await api.link(patient, doctor);
  await inChat(phone);
  const backup = await createBackup(api);
  await say(doctor, threadId, 'Lost');
  await inChat(phone);
  await restoreServer(backup);

  await say(await doctor.anotherDevice(), threadId, 'Question');
  await reconnectPhone(phone);
  await phone.account.chat.send(threadId, { body: 'Answer' });
  await inChat(phone);
  expect(await bodiesOn(phone, threadId)).toEqual(['Lost', 'Question', 'Answer']);
  expect(await phone.unsent()).toEqual({ total: 0, refused: 0 });
});
