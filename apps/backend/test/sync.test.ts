import { randomUUID } from 'node:crypto';
import { LIMITS, MINUTE_MS, recordRoutes, syncRoutes, toInstant } from '@glomera/shared';
import { describe, expect, it } from 'vitest';
import {
  doseRecord,
  egfrRecord,
  medicationRecord,
  refusal,
  times,
  useApi,
  wellbeingRecord,
  WRITTEN_AT,
  type TestUser,
} from './harness';

const api = useApi();

const pull = (user: TestUser, query = {}) => user.call(syncRoutes.pull, { query });
const later = (ms: number) => toInstant(Date.parse(WRITTEN_AT) + ms);
const outcomes = (results: { outcome: string }[]) => results.map((result) => result.outcome);

describe('pushing', () => {
  it('gives each write its result, and a refused one blocks nothing', async () => {
    const patient = await api.signUp('patient');
    const good = wellbeingRecord(patient.id, 'good');
    const bad = { ...wellbeingRecord(patient.id, 'bad'), updatedAt: later(1) };
    const results = await patient.push(good, egfrRecord({ ageYears: 16 }), null, bad, egfrRecord());

    expect(outcomes(results)).toEqual(['saved', 'refused', 'refused', 'saved', 'saved']);
    expect(results[1]).toMatchObject({ error: { fields: [{ path: 'data.ageYears' }] } });
    const pulled = await pull(patient);
    expect(syncRoutes.pull.reply.parse(pulled)).toEqual(pulled);
    expect(pulled).toMatchObject({ records: [bad, { kind: 'egfr' }], user: patient.user });
  });

  it('hands the loser the winner, and a tie goes to the server', async () => {
    const patient = await api.signUp('patient');
    const record = egfrRecord();
    await patient.push(record);
    const other = await patient.anotherDevice();
    expect(await other.push({ ...record, data: { ...record.data, creatinine: 2 } })).toMatchObject([
      { outcome: 'superseded', record },
    ]);
  });

  it('does not let a repeated write from a fast clock beat a later edit', async () => {
    const patient = await api.signUp('patient');
    const record = {
      ...wellbeingRecord(patient.id, 'good'),
      updatedAt: '2031-01-01T00:00:00.000Z',
    };
    const body = { writerId: 'abcdef12', writes: [{ revision: 1, record }] };
    const first = await patient.call(syncRoutes.push, { body });
    expect(first.results).toMatchObject([
      { outcome: 'adjusted', record: { updatedAt: api.clock.instant() } },
    ]);

    api.clock.advance(MINUTE_MS);
    await patient.push({ ...wellbeingRecord(patient.id, 'bad'), updatedAt: api.clock.instant() });
    const before = await pull(patient);
    api.clock.advance(MINUTE_MS);
    expect(outcomes((await patient.call(syncRoutes.push, { body })).results)).toEqual([
      'superseded',
    ]);
    expect(await pull(patient)).toEqual(before);
  });

  it('keeps an answer when another device generates or clears the dose', async () => {
    const patient = await api.signUp('patient');
    const medicationId = randomUUID();
    const taken = doseRecord({ medicationId, status: 'taken' });
    await patient.push(taken);
    const other = await patient.anotherDevice();
    await other.push({ ...doseRecord({ medicationId }), updatedAt: later(1) });
    await other.push({ ...taken, data: null, updatedAt: later(2) });
    expect((await pull(patient)).records).toMatchObject([taken]);

    const undone = { ...taken, data: null, updatedAt: later(3), undoneAt: later(3) };
    await other.push(undone);
    expect((await pull(patient)).records).toEqual([undone]);
  });

  it('keeps the latest of many edits that race through two servers', async () => {
    const patient = await api.signUp('patient');
    const { url, server } = await api.anotherServer();
    const devices = [patient, await patient.anotherDevice(url)];
    const { id, data } = egfrRecord();
    const params = { patientId: patient.id, id };
    await Promise.all(
      times(30, (index) => {
        const rank = (index * 7) % 30;
        const body = { ...data, ageYears: 20 + rank, updatedAt: later(rank) };
        return devices[index % 2]!.call(recordRoutes.egfr.write, { params, body });
      }),
    );
    expect((await pull(patient)).records).toMatchObject([{ data: { ageYears: 49 } }]);
    await server.close();
  });

  it('takes a full batch, twice, and refuses one record more', async () => {
    const patient = await api.signUp('patient');
    const records = times(LIMITS.syncBatchRecords, () => doseRecord());
    expect(new Set(outcomes(await patient.push(...records)))).toEqual(new Set(['saved']));
    expect(new Set(outcomes(await patient.push(...records)))).toEqual(new Set(['saved']));
    expect(await pull(patient)).toMatchObject({ cursor: 500, head: 1000 });
    expect(await refusal(patient.push(...records, doseRecord()))).toBe('invalid_input');
  });

  it('holds the limit on active medications, also against writes made at once', async () => {
    const patient = await api.signUp('patient');
    const first = medicationRecord();
    await patient.push(first, ...times(LIMITS.activeMedications - 3, () => medicationRecord()));
    const raced = (await Promise.all(times(6, () => patient.push(medicationRecord())))).flat();
    expect(raced.filter(({ outcome }) => outcome !== 'saved')).toMatchObject(
      Array(4).fill({ error: { code: 'too_many_medications' } }),
    );

    const edit = (ms: number, fields: object) => ({
      ...first,
      updatedAt: later(ms),
      data: { ...first.data, regimenUpdatedAt: later(ms), ...fields },
    });
    const atLimit = await patient.push(
      edit(1, { doseAmount: 3 }),
      medicationRecord({ status: 'paused' }),
    );
    expect(outcomes(atLimit)).toEqual(['saved', 'saved']);
    expect(outcomes(await patient.push(edit(2, { status: 'paused' }), medicationRecord()))).toEqual(
      ['saved', 'saved'],
    );
    expect(outcomes(await patient.push(edit(3, { status: 'active' })))).toEqual(['refused']);
  });
});

describe('pulling', () => {
  it('misses nothing while two servers write', async () => {
    const patient = await api.signUp('patient');
    const { url, server } = await api.anotherServer();
    const devices = [patient, await patient.anotherDevice(url)];
    let isWriting = true;
    const writing = Promise.all(
      times(6, async (writer) => {
        for (let round = 0; round < 10; round++) {
          await devices[writer % 2]!.push(...times(writer === 0 ? 45 : 1, () => doseRecord()));
        }
      }),
    ).finally(() => (isWriting = false));

    const seen: string[] = [];
    for (let after = 0, isLast = false; !isLast;) {
      isLast = !isWriting;
      const page = await pull(patient, { after });
      seen.push(...page.records.map((record) => record.id));
      after = page.cursor;
    }
    await writing;
    expect([seen.length, new Set(seen).size]).toEqual([500, 500]);
    await server.close();
  });

  it('leaves deletions and old daily records out of a first pass', async () => {
    const patient = await api.signUp('patient');
    const longAgo = '2025-01-01T08:00:00.000Z';
    const wanted = [egfrRecord({ measuredAt: longAgo }), doseRecord()];
    await patient.push(...wanted, doseRecord({ dueAt: longAgo }), { ...egfrRecord(), data: null });
    expect(await pull(patient, { since: '2027-02-01T00:00:00Z' })).toMatchObject({
      records: wanted,
      cursor: 4,
      head: 4,
    });
    expect((await pull(patient)).records).toHaveLength(4);
  });

  it('notes the time of the last push or pull', async () => {
    const patient = await api.signUp('patient');
    const lastSync = () =>
      api.sql('select last_sync_at as at from record_heads where patient_id = $1', patient.id);
    expect(await lastSync()).toEqual([{ at: null }]);
    for (const sync of [
      () => pull(patient),
      () => patient.push(),
      () => patient.push(egfrRecord()),
    ]) {
      api.clock.advance(MINUTE_MS);
      await sync();
      expect(await lastSync()).toEqual([{ at: api.clock.instant() }]);
    }
  });
});
