import { z } from 'zod';
import { daySchema, instantSchema } from '../primitives';
import type { Day } from '../time/days';

export const wellbeingLevelSchema = z.enum(['excellent', 'good', 'normal', 'bad', 'critical']);
export type WellbeingLevel = z.infer<typeof wellbeingLevelSchema>;

export const wellbeingEntrySchema = z.object({
  day: daySchema,
  level: wellbeingLevelSchema,
  /** When this day was last marked Critical. It stays when the mark is replaced. */
  criticalAt: instantSchema.nullable().default(null),
});

/** Derived, so that two devices marking one day write one entry. */
export function wellbeingEntryId(patientId: string, day: Day): string {
  return `${patientId}_${day}`;
}
