import { randomUUID } from 'node:crypto';
import {
  doseRecord,
  egfrRecord,
  medicationRecord,
  sampleRecord,
  wellbeingRecord,
  WRITTEN_AT,
} from '@glomera/backend/test';

const DAY = WRITTEN_AT.slice(0, 10);

/** A record of every kind, with every field filled, and `marker` in each that takes text. */
export function markedRecords(patientId: string, marker: string) {
  const named = { name: marker, doseUnit: marker };
  const medication = medicationRecord({
    ...named,
    substance: marker,
    form: marker,
    notes: marker,
    slots: [{ key: 'a', amount: 3 }],
    weekdays: [1],
    intervalDays: 2,
    steps: [{ from: '2027-02-01', amounts: [2.5] }],
    endDate: '2027-12-31',
    appliedOrder: { id: randomUUID(), revision: 1 },
    regimenStarts: [WRITTEN_AT],
    supply: { amount: 60, perPiece: 1, countedAt: WRITTEN_AT },
  });
  return {
    medication,
    egfr: egfrRecord(),
    wellbeing: wellbeingRecord(patientId, 'critical'),
    dose: doseRecord({
      ...named,
      medicationId: medication.id,
      status: 'taken',
      regimenStart: WRITTEN_AT,
      labHold: { usualAt: WRITTEN_AT, waiting: false },
    }),
    lab: sampleRecord('lab', {
      type: 'other',
      takenAt: DAY,
      title: marker,
      values: { [marker]: marker },
      units: { [marker]: marker },
      conclusion: marker,
      attachmentIds: [randomUUID()],
    }),
    trough: sampleRecord('lab', {
      type: 'tacrolimus',
      takenAt: DAY,
      values: { level: 6.5 },
      beforeMorningDose: true,
    }),
    labDay: sampleRecord('labDay', { day: DAY, drawnAt: WRITTEN_AT, orderRevision: 1 }),
    vital: sampleRecord('vital', {
      type: 'temperature',
      value: 38.6,
      unit: 'celsius',
      day: DAY,
      time: '08:00',
      measuredAt: WRITTEN_AT,
    }),
  };
}

export function markedInstruction(marker: string) {
  const doses = [{ slotKey: 'a', time: '08:00', previousAmount: 3, amount: 2 }];
  const doseChange = { medicationId: randomUUID(), name: marker, doseUnit: marker, doses };
  return { type: 'dose_change' as const, title: marker, body: marker, doseChange };
}

export const SAMPLE_TRENDS = {
  from: DAY,
  to: DAY,
  egfr: [{ day: DAY, egfr: 68 }],
  doses: [{ day: DAY, taken: 1, missed: 0, skipped: 0 }],
  wellbeing: [{ day: DAY, level: 'good' }],
};
