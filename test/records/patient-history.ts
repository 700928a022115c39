import {
  addDays,
  dosesOn,
  dueInstant,
  LIMITS,
  localDay,
  medicationSchema,
  type Day,
  type Instant,
  type Locale,
  type RecordInput,
  type WellbeingLevel,
} from '@glomera/shared';
import {
  doseRecord,
  egfrRecord,
  medicationRecord,
  sampleRecord,
  wellbeingRecord,
} from '../../apps/backend/test/harness/sample-records';
import type { TestUser } from '../../apps/backend/test/harness/test-user';
import { PRESCRIPTIONS } from './prescriptions';

export interface HistoryOptions {
  now: Instant;
  zone: string;
  locale: Locale;
  days?: number;
  medications?: number;
  /** The usual creatinine, in µmol/L. */
  creatinine?: number;
}

const MOODS: WellbeingLevel[] = ['bad', 'normal', 'normal', 'good', 'good', 'good', 'excellent'];

/** From 0 to 1, and always the same for the same numbers. */
function noise(...seeds: number[]) {
  return Math.abs(Math.sin(seeds.reduce((mix, seed) => mix * 31 + seed, 7)) * 1e4) % 1;
}

function around(middle: number, spread: number, seed: number, decimals = 0) {
  return Number((middle + spread * (2 * noise(seed, middle) - 1)).toFixed(decimals));
}

/** An invented recipient's records, up to but not including today. */
function patientHistory(patientId: string, options: HistoryOptions) {
  const { now, zone, locale, days = 100, creatinine = 112 } = options;
  const today = localDay(now, zone);
  const at = (day: Day, time: string) => dueInstant(day, time, zone);
  const every = <T>(step: number, make: (day: Day, ago: number) => T | T[]) =>
    Array.from({ length: Math.ceil(days / step) }, (_, index) => 1 + index * step)
      .reverse()
      .flatMap((ago) => make(addDays(today, -ago), ago));
  const lab = (takenAt: Day, fields: Omit<RecordInput<'lab'>, 'takenAt'>) =>
    sampleRecord('lab', { takenAt, ...fields });

  const startDate = addDays(today, -days);
  const updatedAt = at(startDate, '00:00');
  const medications = PRESCRIPTIONS.slice(0, options.medications ?? 5).map(({ names, ...fields }) =>
    medicationRecord({
      name: names[locale],
      form: 'tablet',
      critical: false,
      slots: [],
      startDate,
      regimenUpdatedAt: updatedAt,
      ...fields,
    }),
  );

  const doses = medications.flatMap(({ id: medicationId, data }, drug) => {
    const medication = medicationSchema.parse(data);
    const { name, doseUnit, critical } = medication;
    return every(1, (day, ago) =>
      dosesOn(medication, day).map(({ slotKey, time, amount }, slot) => {
        const luck = ago === 1 ? 1 : noise(ago, drug, slot) * (critical ? 3 : 1);
        const status = luck < 0.04 ? 'pending' : luck < 0.06 ? 'skipped' : 'taken';
        const due = { medicationId, day, slotKey, dueAt: at(day, time), doseAmount: amount };
        return doseRecord({ ...due, name, doseUnit, critical, status, regimenStart: updatedAt });
      }),
    );
  });

  const egfr = every(14, (day, ago) =>
    egfrRecord({
      creatinine: around(creatinine, 6, ago),
      unit: 'umol',
      ageYears: 52,
      sampleDate: day,
      measuredAt: at(day, '08:30'),
    }),
  );

  const labs = [
    ...every(14, (day, ago) =>
      lab(day, {
        type: 'tacrolimus',
        values: { level: around(6.6, 1.3, ago, 1) },
        beforeMorningDose: true,
      }),
    ),
    ...every(28, (day, ago) => [
      lab(day, {
        type: 'cbc',
        values: {
          hemoglobin: around(124, 7, ago),
          wbc: around(6.2, 1.4, ago, 1),
          platelets: around(215, 30, ago),
        },
      }),
      lab(day, {
        type: 'urinalysis',
        values: { protein: 0.033, specificGravity: 1.015, leukocytes: '2-4', erythrocytes: '0-1' },
      }),
    ]),
  ];

  const vitals = every(2, (day, ago) => {
    const when = { day, time: '07:30', measuredAt: at(day, '07:30') };
    const [systolic, diastolic, pulse] = [128, 81, 70].map((usual) => around(usual, 8, ago));
    const readings = [
      { type: 'pressure', systolic: systolic!, diastolic: diastolic!, pulse },
      { type: 'temperature', unit: 'celsius', value: around(36.6, 0.3, ago, 1) },
      { type: 'weight', unit: 'kg', value: around(68.4, 0.4, ago, 1) },
    ] as const;
    return readings.map((reading) => sampleRecord('vital', { ...when, ...reading }));
  });

  const wellbeing = every(1, (day, ago) =>
    wellbeingRecord(patientId, MOODS[Math.floor(Math.sqrt(noise(ago)) * MOODS.length)]!, day),
  );

  const records = [...medications, ...doses, ...egfr, ...labs, ...vitals, ...wellbeing];
  return { medications, records: records.map((record) => ({ ...record, updatedAt })) };
}

/** Stores a history as the patient's phone would, and gives its medications. */
export async function storeHistory(patient: TestUser, options: HistoryOptions) {
  const { medications, records } = patientHistory(patient.id, options);
  for (let from = 0; from < records.length; from += LIMITS.syncBatchRecords) {
    const results = await patient.push(...records.slice(from, from + LIMITS.syncBatchRecords));
    const refused = results.find(({ outcome }) => outcome === 'refused');
    if (refused) throw new Error(JSON.stringify(refused));
  }
  return medications.map(({ id, data }) => ({ id, ...medicationSchema.parse(data) }));
}
