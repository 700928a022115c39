import { z } from 'zod';
import { daySchema, instantSchema } from '../primitives';

/** A planned tacrolimus test. One made from a doctor's order has the id of that instruction. */
export const labDaySchema = z.object({
  day: daySchema,
  /** When blood was drawn. That morning's tacrolimus waits for it. */
  drawnAt: instantSchema.nullable().default(null),
  /** Kept rather than deleted, so that the order does not plan the test again. */
  cancelled: z.boolean().default(false),
  /** The revision of the order that it follows. Null for the patient's own entry. */
  orderRevision: z.int().min(0).nullable().default(null),
});
