import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, profileRoutes, targetRoutes } from '@glomera/shared';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { SOURCE_KINDS } from '../src/domain/patients/assessment';
import { FactsRepository } from '../src/infrastructure/patients/facts.repository';
import { doseRecord, sampleRecord, useApi, wellbeingRecord } from './harness';
import { watchedPatient } from './harness/watched-patient';

const api = useApi();

type WatchedPatient = Awaited<ReturnType<typeof watchedPatient>>;

/** Returns the source kinds that are loaded to answer the doctor's next read. */
async function getLoadedKinds({ overview }: WatchedPatient) {
  const load = vi.spyOn(api.get(FactsRepository), 'load');
  await overview();
  const [{ facts }] = await load.mock.results[0]!.value;
  load.mockRestore();
  return SOURCE_KINDS.filter((kind) => facts[kind] !== null);
}

it('loads only doses after a missed dose', async () => {
  const watched = await watchedPatient(api);
  await watched.overview();
  await watched.patient.push(doseRecord({ dueAt: watched.ago(0.2) }));
  expect(await getLoadedKinds(watched)).toEqual(['dose']);
});

it('loads no history after midnight', async () => {
  const watched = await watchedPatient(api);
  await watched.overview();
  api.clock.advance(DAY_MS);
  expect(await getLoadedKinds(watched)).toEqual([]);
});

it('loads no history after a chat message', async () => {
  const watched = await watchedPatient(api);
  await watched.overview();
  const socket = await watched.doctor.socket();
  await socket.send('message.send', { threadId: watched.linkId, id: randomUUID(), body: 'Hello' });
  expect(await getLoadedKinds(watched)).toEqual([]);
});

it.each([{ timeZone: 'Asia/Tokyo' }, { transplantDate: '2026-01-01' }])(
  'loads every kind after the profile changes to %o',
  async (body) => {
    const watched = await watchedPatient(api);
    await watched.overview();
    await watched.patient.call(profileRoutes.update, { body });
    expect(await getLoadedKinds(watched)).toEqual(SOURCE_KINDS);
  },
);

it('restarts the creatinine baseline when a planned transplant date is reached', async () => {
  const { patient, dayAgo, creatinine, flag } = await watchedPatient(api);
  await patient.call(profileRoutes.update, { body: { transplantDate: dayAgo(-1) } });
  await patient.push(creatinine(20, 4), creatinine(1, 7));
  expect((await flag('creatinine'))?.entries[0]?.fate).toBeNull();
  api.clock.advance(DAY_MS);
  expect((await flag('creatinine'))?.entries[0]?.fate).toEqual({ is: 'resolved' });
});

it.each(['~', 'Anna "A\\B"\nИванова'])(
  'stores the name %j unchanged in the assessment inputs',
  async (displayName) => {
    const { patient, linkId, overview } = await watchedPatient(api);
    await api.sql('update users set display_name = $1 where id = $2', displayName, patient.id);
    await overview();
    expect(await api.sql('select inputs from assessments where link_id = $1', linkId)).toEqual([
      { inputs: expect.stringContaining(displayName) },
    ]);
  },
);

const stepArbitrary = fc.record({
  action: fc.constantFrom('write', 'write', 'write', 'write', 'delete', 'advanceClock', 'review'),
  type: fc.constantFrom('egfr', 'lab', 'fever', 'pressure', 'weight', 'wellbeing', 'dose', 'dose'),
  /** Few values, so that records are edited and deleted as well as created. */
  recordIndex: fc.nat(3),
  severity: fc.nat(2),
  hours: fc.constantFrom(3, 24, 11 * 24),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function buildRecord(watched: WatchedPatient, { type, recordIndex, severity }: Step) {
  const id = `00000000-0000-4000-8000-00000000000${recordIndex}`;
  const [measuredAt, day] = [watched.ago(recordIndex), watched.dayAgo(recordIndex)];
  const vital = { day, time: '09:00', measuredAt };
  switch (type) {
    case 'egfr':
      return { ...watched.creatinine(recordIndex, 1 + 0.3 * severity), id };
    case 'lab': {
      const values = { level: 6 + 3 * severity };
      return sampleRecord('lab', { type: 'tacrolimus', takenAt: day, values }, id);
    }
    case 'fever': {
      const value = 37 + severity;
      return sampleRecord('vital', { ...vital, type: 'temperature', value, unit: 'celsius' }, id);
    }
    case 'pressure':
      return sampleRecord(
        'vital',
        { ...vital, type, systolic: 150 + 10 * severity, diastolic: 80 },
        id,
      );
    case 'weight':
      return sampleRecord('vital', { ...vital, type, value: 70 + 3 * severity, unit: 'kg' }, id);
    case 'wellbeing':
      return wellbeingRecord(watched.patient.id, severity === 2 ? 'critical' : 'bad', day);
    case 'dose': {
      const status = (['taken', 'pending', 'skipped'] as const)[severity];
      return doseRecord({ medicationId: id, dueAt: measuredAt, status, critical: recordIndex < 3 });
    }
  }
}

async function applyStep(watched: WatchedPatient, step: Step) {
  if (step.action === 'write') await watched.edit(buildRecord(watched, step), {});
  if (step.action === 'delete') await watched.remove(buildRecord(watched, step));
  if (step.action === 'review') {
    const flag = (await watched.overview()).flags[step.recordIndex];
    if (flag) await watched.review(flag.kind);
  }
}

/** Returns the doctor's view, without the ids that differ between two patients. */
async function getComparableView({ patient, overview }: WatchedPatient) {
  const { flags, level, concerns, wellbeing, egfr, week } = await overview();
  const view = {
    flags: flags.map(({ id, ...flag }) => flag),
    level,
    concerns,
    wellbeing,
    egfr,
    week,
  };
  return JSON.parse(JSON.stringify(view).replaceAll(patient.id, 'patient'));
}

it('gives the same result as running every rule, after each of a random series of steps', async () => {
  const [incremental, full] = [await watchedPatient(api), await watchedPatient(api)];
  for (const { doctor, params } of [incremental, full]) {
    await doctor.call(targetRoutes.set, {
      params: { ...params, from: '2027-01-01' },
      body: { min: 5, max: 8 },
    });
  }

  for (const step of fc.sample(stepArbitrary, { seed: 20270301, numRuns: 80 })) {
    api.clock.advance(step.action === 'advanceClock' ? step.hours * HOUR_MS : 1);
    await Promise.all([applyStep(incremental, step), applyStep(full, step)]);
    await api.sql(
      `update assessments set inputs = '', version = version + 1 where link_id = $1`,
      full.linkId,
    );
    const [actual, expected] = await Promise.all([incremental, full].map(getComparableView));
    expect(actual).toEqual(expected);
  }
});
