import { z } from 'zod';
import { doseChangeSchema } from '../doses/dose-change';
import { problem } from '../input/problem';
import { LIMITS } from '../limits';
import { daySchema, idSchema, instantSchema, textSchema } from '../primitives';

export const instructionTypeSchema = z.enum(['general', 'dose_change', 'test_order']);

/** What the doctor writes. */
export const instructionContentSchema = z
  .object({
    type: instructionTypeSchema,
    title: textSchema(120).min(1),
    body: textSchema(LIMITS.messageCharacters).default(''),
    doseChange: doseChangeSchema.nullable().default(null),
    testDate: daySchema.nullable().default(null),
    isTacrolimusTest: z.boolean().default(false),
  })
  .superRefine(({ type, doseChange, testDate, isTacrolimusTest }, context) => {
    const isMismatch =
      (doseChange && type !== 'dose_change') ||
      ((testDate || isTacrolimusTest) && type !== 'test_order');
    if (isMismatch)
      context.addIssue({ code: 'custom', path: ['type'], message: problem('invalid') });
  });

export const instructionSchema = z.object({
  ...instructionContentSchema.shape,
  /** Also the id of the message that carries it. */
  id: idSchema,
  threadId: idSchema,
  doctorId: idSchema,
  /** As it was when issued, since the patient keeps the instruction after the link ends. */
  doctorName: z.string(),
  patientId: idSchema,
  status: z.enum(['open', 'acknowledged']),
  revision: z.int(),
  createdAt: instantSchema,
  /** When this revision was issued. */
  revisedAt: instantSchema,
  ackAt: instantSchema.nullable(),
  withdrawnAt: instantSchema.nullable(),
});

export type InstructionContent = z.infer<typeof instructionContentSchema>;
export type InstructionInput = z.input<typeof instructionContentSchema>;
export type Instruction = z.infer<typeof instructionSchema>;

export function awaitsAcknowledgement({ status, withdrawnAt }: Instruction): boolean {
  return status === 'open' && !withdrawnAt;
}
