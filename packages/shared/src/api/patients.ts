import { z } from 'zod';
import { stageSchema } from '../clinical/egfr';
import { tacrolimusTargetSchema, targetRangeSchema } from '../clinical/tacrolimus-target';
import { doseCountsSchema } from '../doses/adherence';
import { flagEntrySchema, flagLevelSchema, flagSchema } from '../flags/flag';
import { daySchema, idSchema, instantSchema, textSchema } from '../primitives';
import { RECORD_SCHEMAS, type Entity, type RecordKind } from '../records/kinds';
import { wellbeingLevelSchema } from '../records/wellbeing-entry';
import { userSchema } from './profile';
import { patientParamsSchema } from './records';
import { pageQuerySchema, pageSchema, type Route } from './route';

/** The window of an overview's tacrolimus figures. */
export const TROUGH_WINDOW_DAYS = 180;

const patientSummarySchema = z.object({
  patientId: idSchema,
  linkId: idSchema,
  displayName: z.string(),
  timeZone: z.string(),
  /** The patient's own day. */
  today: daySchema,
  /** Null if the patient needs no attention. */
  level: flagLevelSchema.nullable(),
  /** Today's Critical mark, reviewed or not, and then the leading entry of each open flag. */
  concerns: z.array(flagEntrySchema),
  wellbeing: z.object({ day: daySchema, level: wellbeingLevelSchema }).nullable(),
  egfr: z.object({ egfr: z.int(), stage: stageSchema, sampleDate: daySchema }).nullable(),
  /** The doses of the last 7 days. */
  week: doseCountsSchema,
});

const worklistSchema = z.object({
  items: z.array(patientSummarySchema),
  next: z.string().nullable(),
  /** These two count all who match the search, on any page. */
  total: z.int(),
  needAttention: z.int(),
});

function entitySchema<K extends RecordKind>(kind: K): z.ZodType<Entity<K>> {
  const data: z.ZodType = RECORD_SCHEMAS[kind];
  const entity: z.ZodType = data.and(z.object({ id: z.string(), updatedAt: instantSchema }));
  return entity as z.ZodType<Entity<K>>;
}

const periodCountsSchema = z.object({
  7: doseCountsSchema,
  30: doseCountsSchema,
  90: doseCountsSchema,
});
const reviewedFlagSchema = flagSchema.extend({ reviewedAt: instantSchema });

const overviewSchema = patientSummarySchema.extend({
  profile: userSchema.pick({
    email: true,
    birthDate: true,
    sex: true,
    organ: true,
    transplantDate: true,
    allergies: true,
  }),
  lastSyncAt: instantSchema.nullable(),
  flags: z.array(flagSchema),
  /** The year up to the latest result, oldest first. */
  egfrResults: z.array(entitySchema('egfr')),
  /** Critical ones first. Within each group, paused before active. */
  medications: z.array(
    z.object({ medication: entitySchema('medication'), counts: periodCountsSchema }),
  ),
  /** The latest of each type, from the last 30 days. */
  vitals: z.array(entitySchema('vital')),
  tacrolimus: z.object({
    latest: entitySchema('lab').nullable(),
    targets: z.array(tacrolimusTargetSchema),
    troughs: z.int(),
    variability: z.number().nullable(),
    timeInRange: z.number().nullable(),
  }),
});

export type PatientSummary = z.infer<typeof patientSummarySchema>;
export type Worklist = z.infer<typeof worklistSchema>;
export type PeriodCounts = z.infer<typeof periodCountsSchema>;
export type ReviewedFlag = z.infer<typeof reviewedFlagSchema>;
export type PatientOverview = z.infer<typeof overviewSchema>;

export const patientRoutes = {
  list: {
    method: 'GET',
    path: '/patients',
    summary: 'List your patients: Critical today, then urgent, then watch, then the rest by name',
    access: 'doctor',
    query: pageQuerySchema.extend({
      cursor: z
        .string()
        .regex(/^\d{1,7}$/)
        .optional(),
      search: textSchema(80).optional(),
    }),
    reply: worklistSchema,
  },
  overview: {
    method: 'GET',
    path: '/patients/:patientId/overview',
    summary: "Read a patient's open flags, eGFR, medications and latest readings",
    access: 'doctor',
    params: patientParamsSchema,
    reply: overviewSchema,
  },
} satisfies Record<string, Route>;

export const flagRoutes = {
  review: {
    method: 'POST',
    path: '/patients/:patientId/flags/:flagId/review',
    summary: 'Mark the revision of a flag that you read as reviewed',
    access: 'doctor',
    params: patientParamsSchema.extend({ flagId: idSchema }),
    body: flagSchema.pick({ revision: true }),
    reply: z.null(),
  },
  reviewed: {
    method: 'GET',
    path: '/patients/:patientId/reviewed-flags',
    summary: 'List the flags that you have reviewed, newest first',
    access: 'doctor',
    params: patientParamsSchema,
    query: pageQuerySchema,
    reply: pageSchema(reviewedFlagSchema),
  },
} satisfies Record<string, Route>;

const oneTarget = {
  path: '/patients/:patientId/tacrolimus-targets/:from',
  access: 'doctor',
  params: patientParamsSchema.extend({ from: daySchema }),
  reply: z.null(),
} as const;

export const targetRoutes = {
  list: {
    method: 'GET',
    path: '/patients/:patientId/tacrolimus-targets',
    summary: "List a patient's tacrolimus targets, oldest first",
    params: patientParamsSchema,
    query: pageQuerySchema,
    reply: pageSchema(tacrolimusTargetSchema),
  },
  set: {
    ...oneTarget,
    method: 'PUT',
    summary: 'Set the target from a day on',
    body: targetRangeSchema,
  },
  remove: { ...oneTarget, method: 'DELETE', summary: 'Remove the target that starts on a day' },
} satisfies Record<string, Route>;
