import type { z } from 'zod';
import type { Instant } from '../time/clock';
import { daySortTime } from '../time/days';
import { doseEventId, doseEventSchema } from './dose-event';
import { egfrResultSchema } from './egfr-result';
import { labDaySchema } from './lab-day';
import { labResultSchema } from './lab-result';
import { medicationSchema } from './medication';
import { vitalSchema } from './vital';
import { wellbeingEntryId, wellbeingEntrySchema } from './wellbeing-entry';

/** Every kind of patient record. Storage, sync and REST follow from this and `RECORD_RULES`. */
export const RECORD_SCHEMAS = {
  egfr: egfrResultSchema,
  medication: medicationSchema,
  dose: doseEventSchema,
  wellbeing: wellbeingEntrySchema,
  lab: labResultSchema,
  labDay: labDaySchema,
  vital: vitalSchema,
};

export type RecordKind = keyof typeof RECORD_SCHEMAS;
export const RECORD_KINDS = Object.keys(RECORD_SCHEMAS) as RecordKind[];

export type RecordData<K extends RecordKind> = z.output<(typeof RECORD_SCHEMAS)[K]>;
export type RecordInput<K extends RecordKind> = z.input<(typeof RECORD_SCHEMAS)[K]>;

/** A record as screens and rules read it. */
export type Entity<K extends RecordKind> = RecordData<K> & { id: string; updatedAt: Instant };

export type EgfrResult = Entity<'egfr'>;
export type Medication = Entity<'medication'>;
export type DoseEvent = Entity<'dose'>;
export type WellbeingEntry = Entity<'wellbeing'>;
export type LabDay = Entity<'labDay'>;
export type LabResult = Entity<'lab'>;
export type Vital = Entity<'vital'>;

interface KindRules<K extends RecordKind> {
  /** The name of its REST collection. */
  resource: string;
  /** The time by which lists are ordered and windowed. */
  sortTime(data: RecordData<K>): Instant;
  /** Set where the id follows from the content. Other ids are random UUIDs. */
  derivedId?(data: RecordData<K>, patientId: string): string;
  /** Daily kinds pile up, so a new phone fetches their last weeks before their history. */
  daily?: true;
}

export const RECORD_RULES: { [K in RecordKind]: KindRules<K> } = {
  egfr: { resource: 'egfr-results', sortTime: (result) => result.measuredAt },
  medication: { resource: 'medications', sortTime: ({ startDate }) => daySortTime(startDate) },
  dose: {
    resource: 'dose-events',
    sortTime: (dose) => dose.dueAt,
    derivedId: doseEventId,
    daily: true,
  },
  wellbeing: {
    resource: 'wellbeing',
    sortTime: (entry) => daySortTime(entry.day),
    derivedId: (entry, patientId) => wellbeingEntryId(patientId, entry.day),
    daily: true,
  },
  labDay: { resource: 'lab-days', sortTime: ({ day }) => daySortTime(day) },
  lab: { resource: 'labs', sortTime: (lab) => daySortTime(lab.takenAt) },
  vital: { resource: 'vitals', sortTime: (vital) => vital.measuredAt, daily: true },
};
