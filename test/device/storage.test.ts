import { randomUUID } from 'node:crypto';
import { patientRoutes, syncRecordSchema, systemClock } from '@glomera/shared';
import { QueryObserver } from '@tanstack/react-query';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { egfrRecord } from '../../apps/backend/test/harness/sample-records';
import { LOCAL_QUERIES, routeKey } from '../../apps/mobile/src/api/query-keys';
import { Database } from '../../apps/mobile/src/storage/database';
import { MIGRATIONS } from '../../apps/mobile/src/storage/migrations';
import { openQueryCache, QUERY_CACHE_KEY } from '../../apps/mobile/src/storage/query-cache';
import { RecordStore } from '../../apps/mobile/src/storage/records/record-store';
import { pullPage, pullState } from '../../apps/mobile/src/storage/sync/pull';
import { Vault } from '../../apps/mobile/src/storage/vault';
import { createNodePhone } from './node-ports';

const ANDROID_ROW_BYTES = 2 * 1024 * 1024;
const result = egfrRecord();
let ports, sqlite, key: string, vault: Vault, records: RecordStore;

async function open(migrations = MIGRATIONS) {
  const database = await Database.open(await ports.openDatabase(), migrations);
  vault = new Vault(database, await ports.cryptography.cipherFor(key));
  records = new RecordStore(vault, randomUUID(), systemClock);
}

const save = ({ id, data }) => records.save('egfr', id, data);
const refuseWritesTo = (table: string) =>
  sqlite.exec(
    `CREATE TRIGGER full_disk BEFORE INSERT ON ${table} BEGIN SELECT RAISE(FAIL, 'Disk full'); END`,
  );

beforeEach(async () => {
  ({ ports, sqlite } = await createNodePhone({ server: null, clock: systemClock }));
  key = await ports.cryptography.generateKey();
  await open();
});

describe('records', () => {
  test('are saved with their outbox row, or not at all', async () => {
    const listener = vi.fn();
    vault.onChange(listener);
    refuseWritesTo('outbox');
    await expect(save(result)).rejects.toThrow('Disk full');
    expect(await records.list('egfr')).toEqual([]);
    expect(listener).not.toHaveBeenCalled();
  });

  test('are not taken down by another write that fails at the same time', async () => {
    const saves = [save(egfrRecord({ ageYears: 16 })), save(result)];
    expect(await Promise.allSettled(saves)).toMatchObject([
      { reason: { code: 'invalid_input' } },
      { status: 'fulfilled' },
    ]);
    expect(await records.list('egfr')).toMatchObject([{ id: result.id }]);
  });

  test('outside the window that is read stay sealed', async () => {
    for (const day of [1, 2, 3, 4, 5])
      await save(egfrRecord({ measuredAt: `2027-01-0${day}T08:00:00.000Z` }));
    await open();
    const opened = vi.spyOn(vault.cipher, 'open');
    const window = await records.list('egfr', { to: '2027-01-05T08:00:00.000Z', limit: 2 });
    expect(window.map(({ sampleDate }) => sampleDate)).toEqual(['2027-01-04', '2027-01-03']);
    expect(opened).toHaveBeenCalledTimes(2);
  });

  test('that could not be merged leave the cursor where it was', async () => {
    const page = { records: [syncRecordSchema.parse(result)], cursor: 1, head: 2 };
    const parts = { api: { call: async () => page }, profile: { adopt() {} }, vault, records };
    refuseWritesTo('records');
    await expect(pullPage(parts, 0)).rejects.toThrow('Disk full');
    expect((await pullState.get(vault)).cursor).toBe(0);
    sqlite.exec('DROP TRIGGER full_disk');
    await pullPage(parts, 0);
    expect((await pullState.get(vault)).cursor).toBe(1);
  });
});

describe('migrations', () => {
  const addTable = 'CREATE TABLE later (id TEXT)';

  test('run once each, and keep the records and the outbox', async () => {
    await save(result);
    await open([...MIGRATIONS, addTable]);
    await open([...MIGRATIONS, addTable]);
    expect(sqlite.exec('SELECT count(*) FROM later')[0].values).toEqual([[0]]);
    expect(await records.get('egfr', result.id)).toMatchObject(result.data);
    expect(await records.isUnsent('egfr', result.id)).toBe(true);
  });

  test('upgrade a database of schema version 1 with its records and outbox', async () => {
    ({ ports, sqlite } = await createNodePhone({ server: null, clock: systemClock }));
    await open(MIGRATIONS.slice(0, 1));
    await save(result);
    await open();
    expect(await records.get('egfr', result.id)).toMatchObject(result.data);
    expect(await records.isUnsent('egfr', result.id)).toBe(true);
    expect(sqlite.exec('SELECT count(*) FROM resend_queue')[0].values).toEqual([[0]]);
  });

  test('that fail halfway leave no trace, so that the next start can run them', async () => {
    await expect(open([...MIGRATIONS, `${addTable}; DROP TABLE missing`])).rejects.toThrow();
    await open([...MIGRATIONS, addTable]);
    expect(sqlite.exec('PRAGMA user_version')[0].values).toEqual([[MIGRATIONS.length + 1]]);
  });
});

describe('the query cache', () => {
  const keyOf = (patientId) => routeKey(patientRoutes.overview, { params: { patientId } });
  const openClient = async () => (await openQueryCache(vault, ports.plainStore)).client;
  const savesDone = () => vi.advanceTimersByTimeAsync(5000);
  const savedAnswer = async (patientId) => {
    await savesDone();
    return (await openClient()).getQueryData(keyOf(patientId));
  };

  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());

  test('shows a local write with no network', async () => {
    const observer = new QueryObserver(await openClient(), {
      queryKey: [LOCAL_QUERIES, ['egfr']],
      queryFn: () => records.list('egfr'),
    });
    observer.subscribe(() => {});
    await save(result);
    await expect.poll(() => observer.getCurrentResult().data).toMatchObject([{ id: result.id }]);
  });

  test('keeps an answer for months, also after a refetch has failed', async () => {
    const client = await openClient();
    client.setQueryData(keyOf('a'), 'Anna', { updatedAt: 1 });
    const queryFn = () => Promise.reject(new Error('Offline'));
    await client.prefetchQuery({ queryKey: keyOf('a'), queryFn, retry: false });
    client.setQueryData(keyOf('b'), 'Boris');
    await expect.poll(() => savedAnswer('b')).toBe('Boris');
    vi.setSystemTime('2099-01-01');
    expect(await savedAnswer('a')).toBe('Anna');
  });

  test('saves the newest answers that fit one row on Android, in any script', async () => {
    const client = await openClient();
    for (let number = 1; number <= 30; number++)
      client.setQueryData(keyOf(number), '№'.repeat(49_000), { updatedAt: number });
    await expect.poll(() => savedAnswer(30)).toBeDefined();
    expect(await savedAnswer(1)).toBeUndefined();
    expect(ports.plainStore.items.get(QUERY_CACHE_KEY).length).toBeLessThan(ANDROID_ROW_BYTES);
  });

  test('is useless under another key, and does not keep the app shut', async () => {
    (await openClient()).setQueryData(keyOf('a'), 'Anna');
    await expect.poll(() => savedAnswer('a')).toBe('Anna');
    key = await ports.cryptography.generateKey();
    await open();
    // The persister reports this outside production.
    for (const level of ['error', 'warn']) vi.spyOn(console, level).mockReturnValueOnce();
    expect(await savedAnswer('a')).toBeUndefined();
  });
});
