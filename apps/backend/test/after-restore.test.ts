import { authRoutes, inviteRoutes, linkRoutes, MINUTE_MS, syncRoutes } from '@glomera/shared';
import { describe, expect, it } from 'vitest';
import {
  changesOf,
  createBackup,
  egfrRecord,
  refusal,
  restoreBackup,
  say,
  useApi,
} from './harness';

const api = useApi();

describe('after-restore.sql', () => {
  it('expires every session', async () => {
    const patient = await api.signUp('patient');
    await restoreBackup(api, await createBackup(api));
    const refresh = patient.call(authRoutes.refresh, { body: patient.tokens });
    expect(await refusal(refresh)).toBe('session_expired');
  });

  it('invalidates unused invite codes', async () => {
    const [patient, doctor] = [await api.signUp('patient'), await api.signUp('doctor')];
    const { code } = await doctor.call(inviteRoutes.create);
    await restoreBackup(api, await createBackup(api));
    const preview = (await patient.anotherDevice()).call(linkRoutes.preview, { body: { code } });
    expect(await refusal(preview)).toBe('invite_invalid');
  });

  it('numbers new changes past the lost ones, also when one backup is restored twice', async () => {
    const { patient, linkId } = await api.linkedPair();
    const backup = await createBackup(api);
    await patient.push(egfrRecord(), egfrRecord());
    let page = await patient.call(syncRoutes.pull, { query: {} });
    let { changeId: lastSeenId } = await say(patient, linkId, 'Before the restores');

    for (const body of ['After the first restore', 'After the second restore']) {
      api.clock.advance(MINUTE_MS);
      await restoreBackup(api, backup);
      const device = await patient.anotherDevice();
      const record = egfrRecord();
      await device.push(record);
      await say(device, linkId, body);

      page = await device.call(syncRoutes.pull, { query: { after: page.cursor } });
      const changes = await changesOf(device, linkId, { lastSeenId });
      lastSeenId = changes.lastSeenId;
      expect(page.records).toMatchObject([{ id: record.id }]);
      expect(changes.messages).toMatchObject([{ body }]);
    }
  });
});
