import {
  addDays,
  allPages,
  DAY_MS,
  flagRoutes,
  HOUR_MS,
  linkRoutes,
  patientRoutes,
  profileRoutes,
  targetRoutes,
  type RouteInput,
} from '@glomera/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  doseRecord,
  egfrRecord,
  medicationRecord,
  refusal,
  sampleRecord,
  START,
  useApi,
  wellbeingRecord,
  type TestUser,
} from './harness';
import { watchedPatient } from './harness/watched-patient';

const api = useApi();
beforeEach(() => api.clock.set(START));

const TODAY = START.slice(0, 10);

const list = (doctor: TestUser, query: RouteInput<typeof patientRoutes.list>['query'] = {}) =>
  doctor.call(patientRoutes.list, { query });
const names = async (doctor: TestUser, search?: string) =>
  (await list(doctor, { search })).items.map(({ displayName }) => displayName);

async function patientOf(doctor: TestUser, displayName: string, timeZone = 'UTC') {
  const patient = await api.signUp('patient', { displayName, timeZone });
  await api.link(patient, doctor);
  return patient;
}

describe('the worklist', () => {
  it('runs Critical today, urgent, watch, then the rest by name, page by page', async () => {
    const doctor = await api.signUp('doctor');
    const [watch, urgent, critical] = await Promise.all(
      ['Watch', 'Xurgent', 'Ycritical', 'Boris', 'anna'].map((name) => patientOf(doctor, name)),
    );
    await api.requestLink(await api.signUp('patient'), doctor);
    await critical!.push(wellbeingRecord(critical!.id, 'critical'));
    await watch!.push(medicationRecord({ status: 'paused' }));
    await urgent!.push(wellbeingRecord(urgent!.id, 'critical', addDays(TODAY, -1)));

    const rows = await allPages((cursor) => list(doctor, { cursor, limit: 2 }));
    expect(rows.map(({ displayName, level }) => `${displayName} ${level}`)).toEqual([
      'Ycritical urgent',
      'Xurgent urgent',
      'Watch watch',
      'anna null',
      'Boris null',
    ]);
    const page = patientRoutes.list.reply.parse(await list(doctor, { limit: 2 }));
    expect(page).toMatchObject({ total: 5, needAttention: 3 });
    expect(rows.at(-1)).toMatchObject({ wellbeing: null, egfr: null, concerns: [] });
  });

  it("takes today as each patient's own day", async () => {
    const doctor = await api.signUp('doctor', { timeZone: 'America/Los_Angeles' });
    const west = await patientOf(doctor, 'West', 'Europe/Moscow');
    await west.push(wellbeingRecord(west.id, 'critical'));
    await api.settle();
    api.clock.advance(HOUR_MS);
    const east = await patientOf(doctor, 'East', 'Asia/Kamchatka');
    await east.push(wellbeingRecord(east.id, 'critical'));
    expect(await names(doctor)).toEqual(['East', 'West']);

    api.clock.advance(2 * HOUR_MS);
    expect((await list(doctor)).items).toMatchObject([
      { displayName: 'West', today: TODAY },
      { displayName: 'East', today: addDays(TODAY, 1), level: 'urgent' },
    ]);
  });

  it('keeps Critical today first after its review, until the day ends', async () => {
    const { patient, doctor, review } = await watchedPatient(api);
    await patient.push(wellbeingRecord(patient.id, 'critical'));
    await review('critical_mark');
    expect((await list(doctor)).items).toMatchObject([
      { level: 'urgent', concerns: [{ kind: 'critical_mark' }] },
    ]);
    api.clock.advance(DAY_MS);
    expect((await list(doctor)).items).toMatchObject([{ level: null, concerns: [] }]);
  });

  it('shows a new doctor a Critical mark made, and even replaced, just before', async () => {
    const { patient, linkId, edit, review } = await watchedPatient(api);
    await edit(wellbeingRecord(patient.id, 'good'), { criticalAt: START });
    await review('critical_mark');
    await patient.call(linkRoutes.end, { params: { linkId } });
    const next = await api.signUp('doctor');
    await api.link(patient, next);
    expect((await list(next)).items).toMatchObject([
      { level: 'urgent', concerns: [{ fate: { is: 'corrected', to: { level: 'good' } } }] },
    ]);
  });

  it('finds names as people type them, and takes no character as a wildcard', async () => {
    const doctor = await api.signUp('doctor');
    const renamed = await patientOf(doctor, 'Before');
    await patientOf(doctor, 'José Müller');
    await list(doctor);
    await renamed.call(profileRoutes.update, { body: { displayName: 'Пётр "Семёнов"' } });
    expect(await names(doctor, ' СЕМЕН,  петр')).toEqual(['Пётр "Семёнов"']);
    expect(await names(doctor, 'muller')).toEqual(['José Müller']);
    for (const search of ['%', '_', '\\']) expect(await names(doctor, search)).toEqual([]);
  });

  it('takes as many queries for six patients as for one, and notes a read once an hour', async () => {
    const { patient, doctor } = await api.linkedPair();
    const outdatedThenCurrent = async () => {
      await api.sql(`update assessments set inputs = ''`);
      return [
        await api.countQueries(() => list(doctor)),
        await api.countQueries(() => list(doctor)),
      ];
    };
    expect(await outdatedThenCurrent()).toEqual([8, 3]);
    await Promise.all([...'abcde'].map((name) => patientOf(doctor, name)));
    expect(await outdatedThenCurrent()).toEqual([8, 3]);
    expect(
      await api.sql('select area from audit_entries where patient_id = $1', patient.id),
    ).toEqual([{ area: 'list' }]);
  });
});

describe('the overview', () => {
  it('holds the figures of a full record, in as many queries as an empty one', async () => {
    const { patient, doctor, params, ago, dayAgo, temperature, overview } =
      await watchedPatient(api);
    await overview();
    expect(await api.countQueries(overview)).toBe(10);

    const tacrolimus = medicationRecord();
    const dose = (days: number, status: 'taken' | 'skipped' | 'pending') =>
      doseRecord({ medicationId: tacrolimus.id, dueAt: ago(days), status });
    const level = (days: number, value: number, beforeMorningDose = true) =>
      sampleRecord('lab', {
        type: 'tacrolimus',
        takenAt: dayAgo(days),
        values: { level: value },
        beforeMorningDose,
      });
    await patient.call(profileRoutes.update, {
      body: { organ: 'kidney', allergies: 'Penicillin' },
    });
    await patient.push(
      tacrolimus,
      medicationRecord({ name: 'Amlodipine', critical: false }),
      medicationRecord({ name: 'Azathioprine', endDate: '2027-02-01' }),
      medicationRecord({ name: 'Zortress', status: 'paused' }),
      ...[
        dose(90, 'taken'),
        dose(30, 'taken'),
        dose(7, 'skipped'),
        dose(6, 'pending'),
        dose(1, 'taken'),
        dose(0, 'pending'),
      ],
      ...[level(180, 30), level(60, 6), level(50, 8), level(45, 25, false), level(40, 10)],
      egfrRecord({ measuredAt: ago(500) }),
      temperature(36.6),
    );
    await doctor.call(targetRoutes.set, {
      params: { ...params, from: dayAgo(200) },
      body: { min: 5, max: 9 },
    });
    await api.settle();

    expect(await api.countQueries(overview)).toBe(10);
    const shown = patientRoutes.overview.reply.parse(await overview());
    expect(shown.medications.map(({ medication }) => medication.name)).toEqual([
      'Zortress',
      'Tacrolimus',
      'Amlodipine',
      'Azathioprine',
    ]);
    expect(shown.medications[1]!.counts).toEqual({
      7: { taken: 1, missed: 1, skipped: 0 },
      30: { taken: 1, missed: 1, skipped: 1 },
      90: { taken: 2, missed: 1, skipped: 1 },
    });
    expect(shown).toMatchObject({
      week: shown.medications[1]!.counts[7],
      egfr: { egfr: 68, stage: 'G2' },
      egfrResults: [{ egfr: 68 }],
      vitals: [{ value: 36.6 }],
      lastSyncAt: START,
      profile: { organ: 'kidney', allergies: 'Penicillin' },
      tacrolimus: { latest: { takenAt: dayAgo(40) }, troughs: 3, variability: 25, timeInRange: 75 },
    });
  });

  it('is refused once the link has ended, and nothing about the patient is kept for it', async () => {
    const { patient, doctor, linkId, params, temperature, overview, review } =
      await watchedPatient(api);
    await patient.push(temperature(39));
    await review('fever');
    await patient.call(linkRoutes.end, { params: { linkId } });
    expect(await refusal(overview())).toBe('not_linked');
    expect(await refusal(doctor.call(flagRoutes.reviewed, { params, query: {} }))).toBe(
      'not_linked',
    );
    expect(await list(doctor)).toEqual({ items: [], next: null, total: 0, needAttention: 0 });
    await api.settle();
    expect(await api.sql('select from assessments where link_id = $1', linkId)).toEqual([]);
  });
});
