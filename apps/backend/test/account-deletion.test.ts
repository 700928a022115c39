import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import {
  authRoutes,
  inviteRoutes,
  linkRoutes,
  patientRoutes,
  privacyRoutes,
  profileRoutes,
} from '@glomera/shared';
import { expect, it, vi } from 'vitest';
import { Log } from '../src/domain/log';
import { FileStore } from '../src/infrastructure/attachments/file-store';
import {
  medicationRecord,
  PASSWORD,
  refusal,
  ultrasoundRecord,
  uploadFile,
  useApi,
  wellbeingRecord,
  type TestUser,
} from './harness';
import { instruct, say } from './harness/chat';

const api = useApi();

const requestDeletion = (user: TestUser, password = PASSWORD) =>
  user.fetch(privacyRoutes.deleteAccount.path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ proof: { password } }),
  });
const isOnDisk = ({ objectKey }: { objectKey: string }) =>
  existsSync(join(api.settings.filesDirectory, objectKey));

async function tablesHolding(text: string) {
  const tables = await api.sql<{ name: string }>(
    `select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const found = [];
  for (const { name } of tables) {
    const rows = await api.sql(`select from ${name} r where strpos(r::text, $1) > 0`, text);
    if (rows.length > 0) found.push(name);
  }
  return found;
}

async function pairWithHistory() {
  const { patient, doctor, linkId } = await api.linkedPair();
  const scan = await uploadFile(patient, { labId: randomUUID() });
  const photo = await uploadFile(patient, { threadId: linkId });
  const leaflet = await uploadFile(doctor, { threadId: linkId });
  await patient.push(
    medicationRecord(),
    wellbeingRecord(patient.id, 'critical'),
    ultrasoundRecord([scan.id], scan.labId!),
  );
  await say(patient, linkId, `From the patient in ${linkId}`);
  await say(doctor, linkId, `From the doctor in ${linkId}`);
  await instruct(doctor, linkId, { title: `From the doctor in ${linkId}` });
  await doctor.call(patientRoutes.overview, { params: { patientId: patient.id } });
  return { patient, doctor, linkId, files: [scan, photo, leaflet] };
}

it('deletes nothing on a wrong password', async () => {
  const patient = await api.signUp('patient');
  expect((await requestDeletion(patient, 'not the password')).status).toBe(401);
  await api.settle();
  expect(await patient.call(profileRoutes.read)).toEqual(patient.user);
});

it('ends sign-ins and links at once, and then purges a patient’s rows and files', async () => {
  const { patient, doctor, linkId, files } = await pairWithHistory();
  const [tablet, doctorSocket] = [await patient.anotherDevice(), await doctor.socket()];

  expect((await requestDeletion(patient)).status).toBe(202);
  expect(await doctorSocket.next('link.changed')).toMatchObject({ id: linkId, status: 'ended' });
  const refusals = await Promise.all([
    refusal(api.nobody.call(authRoutes.refresh, { body: tablet.tokens })),
    refusal(patient.anotherDevice()),
    refusal(doctor.call(patientRoutes.overview, { params: { patientId: patient.id } })),
  ]);
  expect(refusals).toEqual(['device_revoked', 'wrong_credentials', 'not_linked']);

  await api.settle();
  for (const trace of [patient.id, patient.user.email, linkId])
    expect(await tablesHolding(trace)).toEqual([]);
  expect([...files, { objectKey: patient.id }].filter(isOnDisk)).toEqual([]);
  expect(await refusal(api.nobody.call(authRoutes.refresh, { body: tablet.tokens }))).toBe(
    'device_revoked',
  );
});

it('purges a doctor’s messages, instructions and files, and leaves the patient’s', async () => {
  const { patient, doctor, linkId, files } = await pairWithHistory();
  const { code } = await doctor.call(inviteRoutes.create);
  await requestDeletion(doctor);
  expect(await refusal(patient.call(linkRoutes.request, { body: { code } }))).toBe(
    'invite_invalid',
  );

  await api.settle();
  for (const trace of [doctor.id, doctor.user.displayName, `From the doctor in ${linkId}`])
    expect(await tablesHolding(trace)).toEqual([]);
  expect(await tablesHolding(`From the patient in ${linkId}`)).toEqual(['messages']);
  expect(files.map(isOnDisk)).toEqual([true, true, false]);
  const { items } = await patient.call(privacyRoutes.recordViews, { query: {} });
  expect(items).toMatchObject([{ viewers: [{ doctorName: null, areas: ['overview'] }] }]);
});

it('frees the address for a new account, which the purge leaves alone', async () => {
  const first = await api.signUp('patient');
  await requestDeletion(first);
  const second = await api.signUp('patient', { email: first.user.email });
  await api.settle();
  expect(await tablesHolding(first.id)).toEqual([]);
  expect(await second.call(profileRoutes.read)).toEqual(second.user);
});

it('finishes a purge whose process stopped, and one that failed halfway', async () => {
  const { patient, files } = await pairWithHistory();
  const { server, url } = await api.anotherServer();
  const brokenDisk = vi.spyOn(FileStore.prototype, 'remove').mockRejectedValue(new Error('EIO'));
  const logged = vi.spyOn(api.get(Log), 'failure').mockReturnValue();
  await requestDeletion(await patient.anotherDevice(url));
  await server.close();

  await api.settle();
  expect(logged).toHaveBeenCalled();
  expect(await tablesHolding(patient.id)).toContain('attachments');

  brokenDisk.mockRestore();
  await api.settle();
  expect(await tablesHolding(patient.id)).toEqual([]);
  expect(files.filter(isOnDisk)).toEqual([]);
});
