import { z } from 'zod';
import { isAnswerableAt } from '../doses/dose-status';
import { problem } from '../input/problem';
import { daySchema, idSchema, instantSchema } from '../primitives';
import type { Day } from '../time/days';
import { doseAmountSchema, regimenSchema, slotKeySchema } from './medication';

export const doseEventSchema = z
  .object({
    medicationId: idSchema,
    /** The patient's local day that the dose belongs to. */
    day: daySchema,
    slotKey: slotKeySchema,
    dueAt: instantSchema,
    status: z.enum(['pending', 'taken', 'skipped']),
    /** When the dose was taken or skipped. */
    actedAt: instantSchema.nullable().default(null),
    /** When the patient last tapped Take, Skip or Undo. Null if only the schedule wrote it. */
    answeredAt: instantSchema.nullable().default(null),
    // Copied from the medication, so that history outlives edits and deletion.
    name: regimenSchema.shape.name,
    doseAmount: doseAmountSchema,
    doseUnit: regimenSchema.shape.doseUnit,
    critical: z.boolean(),
    /** When the regimen that made this event took effect. It tells a stale phone's event apart. */
    regimenStart: instantSchema.nullable().default(null),
    /** On a lab day `dueAt` follows the blood draw. This keeps the time that the dose usually has. */
    labHold: z.object({ usualAt: instantSchema, waiting: z.boolean() }).nullable().default(null),
  })
  .superRefine((dose, context) => {
    const refuse = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (dose.status !== 'pending' && !dose.actedAt) refuse('actedAt', problem('required'));
    if (dose.status !== 'pending' && !dose.answeredAt) refuse('answeredAt', problem('required'));
    if (dose.answeredAt && !isAnswerableAt(dose, Date.parse(dose.answeredAt))) {
      refuse('answeredAt', problem('answer_too_late'));
    }
  });

/** What the ids of all of a medication's events start with. */
export function doseEventIdPrefix(medicationId: string): string {
  return `${medicationId}_`;
}

/** Derived, so that two devices generate the same event. */
export function doseEventId(dose: { medicationId: string; day: Day; slotKey: string }): string {
  return `${doseEventIdPrefix(dose.medicationId)}${dose.day}_${dose.slotKey}`;
}
