import { z } from 'zod';
import { unitSchema } from '../clinical/measures';
import { COMPARATORS } from '../labs/lab-spellings';
import { daySchema, idSchema, instantSchema, timeOfDaySchema } from '../primitives';
import { wellbeingLevelSchema } from '../records/wellbeing-entry';

/** In the order in which flags of one level are shown. */
export const FLAG_KINDS = [
  'critical_mark',
  'creatinine',
  'fever',
  'tacrolimus',
  'critical_drug',
  'blood_pressure',
  'weight',
  'wellbeing',
  'instruction',
  'silence',
] as const;

export const flagLevelSchema = z.enum(['urgent', 'watch']);

const side = z.enum(['below', 'above']);
const creatinine = z.object({ creatinineMgdl: z.number() });
const tacrolimus = z.object({ value: z.number(), comparator: z.enum(COMPARATORS).optional() });
const pressure = z.object({ systolic: z.number(), diastolic: z.number() });
const quantity = z.object({ value: z.number(), unit: unitSchema });

/** The part of a record that a rule judges. A change to it is a correction. */
const observationSchema = z.discriminatedUnion('of', [
  creatinine.extend({ of: z.literal('creatinine') }),
  tacrolimus.extend({ of: z.literal('tacrolimus') }),
  pressure.extend({ of: z.literal('pressure') }),
  quantity.extend({ of: z.literal('quantity') }),
  z.object({ of: z.literal('wellbeing'), level: wellbeingLevelSchema }),
  z.object({ of: z.literal('dose'), isTaken: z.boolean() }),
]);

/** Which rule was met, with the numbers that met it. */
const reasonSchema = z.discriminatedUnion('rule', [
  z.object({ rule: z.literal('critical_mark'), at: instantSchema, time: timeOfDaySchema }),
  creatinine.extend({
    rule: z.literal('creatinine'),
    over: z.enum(['baseline', 'week', 'two_days']),
    fromMgdl: z.number(),
  }),
  tacrolimus.extend({ rule: z.literal('tacrolimus'), side, min: z.number(), max: z.number() }),
  quantity.extend({ rule: z.literal('fever') }),
  pressure.extend({ rule: z.literal('blood_pressure'), side }),
  quantity.extend({ rule: z.literal('weight'), gain: z.number(), within: z.enum(['day', 'week']) }),
  z.object({ rule: z.literal('bad_days') }),
  z.object({ rule: z.literal('doses_missed'), count: z.int(), name: z.string() }),
  z.object({ rule: z.enum(['drug_paused', 'drug_deleted']), name: z.string() }),
  z.object({ rule: z.enum(['not_acknowledged', 'not_applied']), title: z.string() }),
  z.object({ rule: z.literal('silence'), since: daySchema }),
]);

const findingSchema = z.object({
  kind: z.enum(FLAG_KINDS),
  /** The id of the record, or a name for one episode of a condition such as silence. */
  source: z.string(),
  /** On the patient's calendar. */
  day: daySchema,
  /** Null for a condition. */
  observed: observationSchema.nullable(),
  level: flagLevelSchema,
  reason: reasonSchema,
});

/** A finding, and what has become of it. With no fate, it still stands. */
export const flagEntrySchema = findingSchema.extend({
  fate: z
    .discriminatedUnion('is', [
      z.object({ is: z.literal('corrected'), to: observationSchema, day: daySchema }),
      z.object({ is: z.enum(['deleted', 'resolved']) }),
    ])
    .nullable(),
});

export const flagSchema = z.object({
  id: idSchema,
  kind: z.enum(FLAG_KINDS),
  /** The highest that it has reached. */
  level: flagLevelSchema,
  /** Rises when a finding joins, so that a review covers only what the doctor saw. */
  revision: z.int(),
  /** When it opened or last alerted. */
  raisedAt: instantSchema,
  /** Newest first. */
  entries: z.array(flagEntrySchema),
});

export type FlagKind = (typeof FLAG_KINDS)[number];
export type FlagLevel = z.infer<typeof flagLevelSchema>;
export type Observed = z.infer<typeof observationSchema>;
export type FlagReason = z.infer<typeof reasonSchema>;
export type Finding = z.infer<typeof findingSchema>;
export type FlagEntry = z.infer<typeof flagEntrySchema>;
export type Flag = z.infer<typeof flagSchema>;

/** Urgent ones first. */
export function byLevel(one: { level: FlagLevel }, other: { level: FlagLevel }): number {
  return Number(other.level === 'urgent') - Number(one.level === 'urgent');
}
