import { randomUUID } from 'node:crypto';
import { addDays, LIMITS, type RecordInput, type WellbeingLevel } from '@glomera/shared';
import {
  doseRecord,
  egfrRecord,
  medicationRecord,
  sampleRecord,
  wellbeingRecord,
  WRITTEN_AT,
} from './sample-records';
import type { TestUser } from './test-user';

const TWICE = ['08:00', '20:00'];
const REGIMEN: Partial<RecordInput<'medication'>>[] = [
  { name: 'Tacrolimus', doseAmount: 2.5, times: TWICE },
  { name: 'Mycophenolic acid', doseAmount: 360, times: TWICE, form: 'tablet' },
  { name: 'Prednisolone', doseAmount: 5, form: 'tablet' },
  ...['Amlodipine', 'Atorvastatin', 'Bisoprolol', 'Omeprazole', 'Folic acid'].map((name) => ({
    name,
    doseAmount: 10,
    form: 'tablet',
    critical: false,
  })),
];
const MARKS: WellbeingLevel[] = ['good', 'good', 'normal', 'excellent', 'good', 'normal', 'bad'];

const wave = (daysAgo: number, middle: number, swing: number, decimals = 0) =>
  Number((middle + swing * Math.sin(daysAgo * daysAgo)).toFixed(decimals));

function labsOn(takenAt: string, ago: number) {
  const blood = {
    hemoglobin: wave(ago, 124, 6),
    wbc: wave(ago, 6, 1, 1),
    platelets: wave(ago, 230, 30),
  };
  const urine = {
    protein: 'следы',
    specificGravity: '1015',
    leukocytes: '2-4',
    erythrocytes: 'до 3',
  };
  return [
    egfrRecord({
      creatinine: wave(ago, 128, 12),
      unit: 'umol',
      measuredAt: `${takenAt}T07:00:00.000Z`,
    }),
    sampleRecord('lab', {
      type: 'tacrolimus',
      takenAt,
      values: { level: wave(ago, 7.4, 3, 1) },
      beforeMorningDose: ago !== 42,
    }),
    sampleRecord('lab', { type: 'cbc', takenAt, values: blood }),
    sampleRecord('lab', { type: 'urinalysis', takenAt, values: urine }),
  ];
}

function vitalsOn(day: string, ago: number) {
  const at = { day, time: '07:30', measuredAt: `${day}T07:30:00.000Z` };
  const pressure = {
    systolic: wave(ago, 131, 12),
    diastolic: wave(ago, 82, 7),
    pulse: wave(ago, 70, 8),
  };
  return [
    sampleRecord('vital', { ...at, type: 'pressure', ...pressure }),
    sampleRecord('vital', {
      ...at,
      type: 'temperature',
      value: wave(ago, 36.6, 0.3, 1),
      unit: 'celsius',
    }),
    sampleRecord('vital', { ...at, type: 'weight', value: wave(ago, 68.4, 0.4, 1), unit: 'kg' }),
    sampleRecord('vital', { ...at, type: 'urineOutput', value: 50 * wave(ago, 38, 6) }),
  ];
}

/** A usual recipient's `days` up to the morning on which the test clock starts. */
export async function writeTransplantHistory(patient: TestUser, days: number, regimen = REGIMEN) {
  const startDate = addDays(WRITTEN_AT.slice(0, 10), 1 - days);
  const medications = regimen.map((fields) =>
    medicationRecord({ slots: [], startDate, ...fields }),
  );
  const records: unknown[] = [
    ...medications,
    sampleRecord('lab', {
      type: 'ultrasound',
      takenAt: '2027-02-10',
      attachmentIds: [randomUUID()],
      conclusion:
        'Graft 112 x 54 mm in the right iliac fossa. No hydronephrosis or collection. Resistive index 0.68.',
    }),
  ];
  for (let ago = 0; ago < days; ago++) {
    const day = addDays(startDate, days - 1 - ago);
    records.push(...vitalsOn(day, ago), ...(ago % 21 === 0 ? labsOn(day, ago) : []));
    records.push(wellbeingRecord(patient.id, MARKS[((ago * ago) % 23) % MARKS.length]!, day));
    for (const { id: medicationId, data } of medications) {
      const { name, doseAmount, critical, times } = data;
      times.forEach((time, slot) => {
        const dueAt = `${day}T${time}:00.000Z`;
        const status = dueAt > WRITTEN_AT || (ago % 30 === 3 && slot === 1) ? 'pending' : 'taken';
        records.push(
          doseRecord({
            medicationId,
            slotKey: `t${slot}`,
            dueAt,
            status,
            name,
            doseAmount,
            critical,
          }),
        );
      });
    }
  }
  while (records.length > 0) await patient.push(...records.splice(0, LIMITS.syncBatchRecords));
}
