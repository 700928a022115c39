import {
  doseRecord,
  edited,
  egfrRecord,
  medicationRecord,
  times,
  useApi,
} from '@glomera/backend/test';
import {
  DAY_MS,
  LIMITS,
  MINUTE_MS,
  profileRoutes,
  recordRoutes,
  syncRoutes,
  toInstant,
} from '@glomera/shared';
import { beforeEach, describe, expect, test } from 'vitest';
import { pullState } from '../../apps/mobile/src/storage/sync/pull';
import { discardRecordChange } from '../../apps/mobile/src/storage/sync/refused-changes';
import { loseReply } from './node-network';
import { createPatientWithPhone, TestPhone } from './test-phone';

const api = useApi();
let patient, phone: TestPhone;

beforeEach(async () => {
  ({ patient, phone } = await createPatientWithPhone(api));
});

const onServer = ({ kind, id }) =>
  patient.call(recordRoutes[kind].read, { params: { patientId: patient.id, id } });

describe('the outbox', () => {
  test('outlasts a restart, and reaches the other phone unasked', async () => {
    const [other, result] = [await TestPhone.of(api, patient), egfrRecord()];
    phone.goOffline();
    await phone.save(result);
    await phone.account.profile.update({ displayName: 'Anna' });
    await phone.restart();
    expect(await phone.read(result)).toMatchObject({ egfr: 68 });
    expect(await phone.unsent()).toEqual({ total: 2, refused: 0 });

    phone.goOnline();
    await expect.poll(() => other.read(result)).toMatchObject({ egfr: 68 });
    expect(other.account.profile.user.getState().displayName).toBe('Anna');
  });

  test('keeps an edit that is made during a send', async () => {
    const result = egfrRecord();
    const during = (edit) => (send) => edit().then(send);
    phone.network.interceptOnce(
      syncRoutes.push,
      during(() => phone.save(edited(result, { creatinine: 2 }))),
    );
    phone.network.interceptOnce(
      profileRoutes.update,
      during(() => phone.account.profile.update({ displayName: 'Anna' })),
    );
    await Promise.all([phone.save(result), phone.account.profile.update({ displayName: 'An' })]);
    await phone.sync();
    expect(await onServer(result)).toMatchObject({ creatinine: 2 });
    expect(await patient.call(profileRoutes.read)).toMatchObject({ displayName: 'Anna' });
    expect(await phone.unsent()).toEqual({ total: 0, refused: 0 });
  });

  test('keeps a refused record with its reason, to retry or discard, and blocks nothing', async () => {
    const ended = { endDate: '2027-01-02' };
    const full = times(LIMITS.activeMedications, () => medicationRecord(ended));
    const paused = medicationRecord({ ...ended, status: 'paused' });
    await patient.push(...full, paused);
    await phone.sync();
    const [added, result] = [medicationRecord(ended), egfrRecord()];
    for (const each of [added, edited(paused, { status: 'active' }), result])
      await phone.save(each);
    await phone.sync();

    const { vault, records } = phone.account;
    const [first, second] = await records.outbox.madeByUser(5);
    expect([first.refusal, second.refusal]).toEqual(times(2, () => 'too_many_medications'));
    expect(await onServer(result)).toMatchObject(result.data);

    await discardRecordChange(vault, records, second.key);
    expect(await phone.read(paused)).toMatchObject({ status: 'paused' });
    await records.remove('medication', full[0].id);
    await records.outbox.retry([first.key]);
    await phone.sync();
    expect(await onServer(added)).toMatchObject({ status: 'active' });
    expect(await phone.unsent()).toEqual({ total: 0, refused: 0 });
  });

  test('sends the rest of the profile past a field that the server refuses', async () => {
    // As a server does whose list of zones is older than the phone's.
    phone.network.intercept(profileRoutes.update, (_, { body }) =>
      patient.send(profileRoutes.update, { body: JSON.parse(body.replace('Berlin', 'Newtown')) }),
    );
    await phone.account.profile.update({ timeZone: 'Europe/Berlin', sex: 'female' });
    await phone.sync();
    await phone.account.profile.update({ allergies: 'Penicillin' });
    await phone.sync();
    expect(await patient.call(profileRoutes.read)).toMatchObject({
      sex: 'female',
      allergies: 'Penicillin',
    });
    expect(await phone.unsent()).toEqual({ total: 1, refused: 1 });
  });

  test('is not taken for a repeat after the phone is put back to a backup', async () => {
    const { sqlite } = phone.hardware;
    const result = egfrRecord();
    await phone.save(result);
    await phone.sync();
    const [[backedUp]] = sqlite.exec('SELECT seq FROM sqlite_sequence')[0].values;
    await phone.save(edited(result, { creatinine: 2 }));
    await phone.sync();

    phone.kill();
    sqlite.exec(`UPDATE sqlite_sequence SET seq = ${backedUp}`);
    api.clock.advance(MINUTE_MS);
    await phone.launch();
    await phone.save(edited(result, { creatinine: 3 }));
    await phone.sync();
    expect(await onServer(result)).toMatchObject({ creatinine: 3 });
  });
});

test('a new phone gets its last weeks first, and the rest despite a restart', async () => {
  const doses = times(1000, (days) =>
    doseRecord({ dueAt: toInstant(api.clock.now() - days * DAY_MS), status: 'taken' }),
  );
  phone.kill();
  await patient.push(...doses);
  const fresh = await TestPhone.create(api);
  let pages = 0;
  const mend = fresh.network.intercept(syncRoutes.pull, (send, sent) =>
    ++pages > 1 ? loseReply(send, sent) : send(),
  );
  await fresh.signIn(patient);
  expect(await fresh.account.sync.run()).toBe(false);
  expect(await fresh.account.records.list('dose')).toHaveLength(32);
  expect(await pullState.get(fresh.account.vault)).toMatchObject({ phase: 'history', cursor: 0 });

  mend();
  await fresh.restart();
  await fresh.sync();
  expect(await fresh.account.records.list('dose')).toHaveLength(1000);
});
