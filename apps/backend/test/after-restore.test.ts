import { readFile } from 'node:fs/promises';
import { authRoutes, inviteRoutes, linkRoutes, syncRoutes } from '@glomera/shared';
import { expect, it } from 'vitest';
import { Database } from '../src/infrastructure/database/database';
import { egfrRecord, refusal, useApi } from './harness';
import { changesOf, say } from './harness/chat';

const api = useApi();

it('after a restore, phones that are ahead of the backup miss no new change', async () => {
  const { patient, doctor, linkId } = await api.linkedPair();
  const { code } = await doctor.call(inviteRoutes.create);
  await patient.push(egfrRecord(), egfrRecord());
  const { cursor } = await patient.call(syncRoutes.pull, { query: {} });
  const { changeId } = await say(doctor, linkId, 'Lost with the disk');

  // The backup was taken before the first record and the first message.
  const { pool } = api.get(Database);
  await pool.query('delete from records; update record_heads set seq = 0; delete from threads');
  await pool.query(await readFile(new URL('../after-restore.sql', import.meta.url), 'utf8'));

  const renewal = patient.call(authRoutes.refresh, { body: patient.tokens });
  expect(await refusal(renewal)).toBe('session_expired');
  const phone = await patient.anotherDevice();
  expect(await refusal(phone.call(linkRoutes.preview, { body: { code } }))).toBe('invite_invalid');

  const record = egfrRecord();
  await phone.push(record);
  await say(phone, linkId, 'After the restore');
  const { records } = await phone.call(syncRoutes.pull, { query: { after: cursor } });
  const { messages } = await changesOf(phone, linkId, { lastSeenId: changeId });
  expect(records.map(({ id }) => id)).toEqual([record.id]);
  expect(messages.map(({ body }) => body)).toEqual(['After the restore']);
});
