import { randomUUID } from 'node:crypto';
import {
  doseEventId,
  wellbeingEntryId,
  type RecordInput,
  type RecordKind,
  type WellbeingLevel,
} from '@glomera/shared';

/** An hour before the test clock starts. */
export const WRITTEN_AT = '2027-03-01T08:00:00.000Z';

export function sampleRecord<K extends RecordKind>(
  kind: K,
  data: RecordInput<K>,
  id: string = randomUUID(),
) {
  return { kind, id, updatedAt: WRITTEN_AT, data };
}

export function egfrRecord(fields: Partial<RecordInput<'egfr'>> = {}) {
  const { measuredAt = WRITTEN_AT } = fields;
  return sampleRecord('egfr', {
    creatinine: 1,
    unit: 'mgdl',
    ageYears: 50,
    sex: 'female',
    sampleDate: measuredAt.slice(0, 10),
    measuredAt,
    ...fields,
  });
}

export function medicationRecord(fields: Partial<RecordInput<'medication'>> = {}) {
  return sampleRecord('medication', {
    name: 'Tacrolimus',
    form: 'capsule',
    critical: true,
    doseAmount: 2,
    doseUnit: 'mg',
    scheduleType: 'times',
    times: ['08:00'],
    slots: [{ key: 'a' }],
    startDate: '2027-01-01',
    status: 'active',
    regimenUpdatedAt: WRITTEN_AT,
    ...fields,
  });
}

export function doseRecord(fields: Partial<RecordInput<'dose'>> = {}) {
  const { dueAt = WRITTEN_AT, status = 'pending' } = fields;
  const answeredAt = status === 'pending' ? null : dueAt;
  const data = {
    medicationId: randomUUID(),
    day: dueAt.slice(0, 10),
    slotKey: 'a',
    dueAt,
    status,
    actedAt: answeredAt,
    answeredAt,
    name: 'Tacrolimus',
    doseAmount: 2,
    doseUnit: 'mg',
    critical: true,
    ...fields,
  };
  return sampleRecord('dose', data, doseEventId(data));
}

export function wellbeingRecord(patientId: string, level: WellbeingLevel, day = '2027-03-01') {
  return sampleRecord('wellbeing', { day, level }, wellbeingEntryId(patientId, day));
}

export function edited<R extends { data: object }>(record: R, fields: Partial<R['data']>) {
  return { ...record, data: { ...record.data, ...fields } };
}
