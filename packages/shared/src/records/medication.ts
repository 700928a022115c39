import { z } from 'zod';
import { findDrug } from '../doses/drug-names';
import { problem, type ProblemCode } from '../input/problem';
import { LIMITS } from '../limits';
import { daySchema, idSchema, instantSchema, textSchema, timeOfDaySchema } from '../primitives';

export const MOST_TAPER_STEPS = 30;
export const MOST_REGIMEN_STARTS = 20;

export const doseAmountSchema = z.number().positive().max(10_000_000);
export const slotKeySchema = z.string().regex(/^[a-z0-9]{1,8}$/);

/** What to take and when. It merges as one piece, under its own timestamp. */
export const regimenSchema = z.object({
  name: textSchema(100).min(1),
  /** The active substance, such as `tacrolimus`, whatever the brand name. */
  substance: textSchema(40).nullable().default(null),
  form: textSchema(40),
  critical: z.boolean(),
  doseAmount: doseAmountSchema,
  doseUnit: textSchema(20).min(1),
  scheduleType: z.enum(['times', 'weekdays', 'interval']),
  times: z.array(timeOfDaySchema).min(1).max(LIMITS.timesPerDay),
  /** One per time. The key stays when its time moves, and a null amount means `doseAmount`. */
  slots: z
    .array(z.object({ key: slotKeySchema, amount: doseAmountSchema.nullable().default(null) }))
    .max(LIMITS.timesPerDay)
    .default([]),
  /** Monday is 1 and Sunday is 7. */
  weekdays: z.array(z.int().min(1).max(7)).max(7).default([]),
  /** Every so many days, counted from `startDate`. */
  intervalDays: z.int().min(2).max(365).nullable().default(null),
  /** A taper: from each date on, an amount per time. */
  steps: z
    .array(
      z.object({ from: daySchema, amounts: z.array(doseAmountSchema).max(LIMITS.timesPerDay) }),
    )
    .max(MOST_TAPER_STEPS)
    .default([]),
  startDate: daySchema,
  endDate: daySchema.nullable().default(null),
  status: z.enum(['active', 'paused', 'ended']),
  /** The doctor's dose change that the patient last applied. */
  appliedOrder: z
    .object({ id: idSchema, revision: z.int().min(0) })
    .nullable()
    .default(null),
  regimenUpdatedAt: instantSchema,
  /** When this regimen and the last few took effect, oldest first, by the patient's own clock. */
  regimenStarts: z.array(instantSchema).max(MOST_REGIMEN_STARTS).default([]),
});

export type Regimen = z.infer<typeof regimenSchema>;

/** A writer may give only a name and times. */
function withDerivedParts<R extends Regimen>(regimen: R): R {
  const { name, substance, times, slots } = regimen;
  return {
    ...regimen,
    substance: substance ?? findDrug(name)?.substance ?? null,
    slots: slots.length > 0 ? slots : times.map((_, index) => ({ key: `t${index}`, amount: null })),
  };
}

function checkSchedule(regimen: Regimen, context: z.RefinementCtx): void {
  const { times, slots, steps, scheduleType, startDate, endDate } = regimen;
  const refuse = (code: ProblemCode, ...path: (string | number)[]): void =>
    context.addIssue({ code: 'custom', path, message: problem(code) });

  times.forEach((time, index) => {
    if (times.indexOf(time) < index) refuse('duplicate_time', 'times', index);
  });
  const keys = new Set(slots.map((slot) => slot.key));
  if (slots.length !== times.length || keys.size !== slots.length) refuse('invalid', 'slots');
  if (scheduleType === 'weekdays' && regimen.weekdays.length === 0)
    refuse('no_weekday', 'weekdays');
  if (scheduleType === 'interval' && !regimen.intervalDays) refuse('required', 'intervalDays');
  if (endDate && endDate < startDate) refuse('end_before_start', 'endDate');
  steps.forEach((step, index) => {
    if (step.from <= (steps[index - 1]?.from ?? startDate))
      refuse('steps_out_of_order', 'steps', index, 'from');
    if (step.amounts.length !== times.length) refuse('invalid', 'steps', index, 'amounts');
  });
}

export const medicationSchema = regimenSchema
  .extend({
    notes: textSchema(2000).nullable().default(null),
    /** A count in dose units. What is left follows from the doses taken since. */
    supply: z
      .object({
        amount: z.number().min(0).max(1_000_000_000),
        /** How much one tablet or capsule holds, if that is what was counted. */
        perPiece: doseAmountSchema.nullable().default(null),
        countedAt: instantSchema,
      })
      .nullable()
      .default(null),
  })
  .overwrite(withDerivedParts)
  .superRefine(checkSchedule);
