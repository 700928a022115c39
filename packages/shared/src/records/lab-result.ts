import { z } from 'zod';
import { LIMITS } from '../limits';
import { daySchema, idSchema, textSchema } from '../primitives';

export const labTypeSchema = z.enum(['tacrolimus', 'cbc', 'urinalysis', 'ultrasound', 'other']);
export type LabType = z.infer<typeof labTypeSchema>;

export const labResultSchema = z.object({
  type: labTypeSchema,
  takenAt: daySchema,
  /** A tacrolimus result keeps its ng/mL under `level`. */
  values: z.record(textSchema(80), z.union([z.number(), textSchema(80)])),
  /** Tacrolimus only: true for a trough. */
  beforeMorningDose: z.boolean().nullable().default(null),
  conclusion: textSchema(4000).nullable().default(null),
  attachmentIds: z.array(idSchema).max(LIMITS.attachmentsPerLab).default([]),
});
