import { z } from 'zod';
import { problem } from '../input/problem';
import { LIMITS } from '../limits';
import { idSchema, timeOfDaySchema } from '../primitives';
import { doseAmountSchema, regimenSchema, slotKeySchema } from '../records/medication';
import { compareText } from '../text/compare-text';
import type { Instant } from '../time/clock';
import type { Day } from '../time/days';
import { amountsOn, medicationStatusOn, type Prescription } from './regimen';

/** A medication's new amounts, as an instruction carries them. It reads without the medication. */
export const doseChangeSchema = z.object({
  medicationId: idSchema,
  name: regimenSchema.shape.name,
  doseUnit: regimenSchema.shape.doseUnit,
  /** Every daily time of the medication, also those that keep their amount. */
  doses: z
    .array(
      z.object({
        slotKey: slotKeySchema,
        time: timeOfDaySchema,
        previousAmount: doseAmountSchema,
        amount: doseAmountSchema,
      }),
    )
    .min(1)
    .max(LIMITS.timesPerDay)
    .refine(
      (doses) => new Set(doses.map(({ time }) => time)).size === doses.length,
      problem('duplicate_time'),
    ),
});

export type DoseChange = z.infer<typeof doseChangeSchema>;

/** What these rules read of an instruction. */
export interface DoseOrder {
  id: string;
  revision: number;
  doseChange: DoseChange | null;
}

/** The starting point of a dose change: every time with the amount it has today. */
export function unchangedDoses(medication: Prescription & { id: string }, today: Day): DoseChange {
  return {
    medicationId: medication.id,
    name: medication.name,
    doseUnit: medication.doseUnit,
    doses: amountsOn(medication, today).map((dose) => ({ ...dose, previousAmount: dose.amount })),
  };
}

/** The ordered doses from morning to night. */
export function orderedDoses({ doses }: DoseChange): DoseChange['doses'] {
  return [...doses].sort((one, other) => compareText(one.time, other.time));
}

/**
 * Applied means that the day's amounts are the ordered ones, from morning to night, at whatever
 * times the patient keeps. It stays applied through later edits and taper steps.
 */
export function isDoseChangeApplied(
  { id, revision, doseChange }: DoseOrder,
  medication: Prescription | null | undefined,
  today: Day,
): boolean {
  if (!doseChange || !medication) return false;
  const { appliedOrder, doseUnit } = medication;
  if (appliedOrder?.id === id && appliedOrder.revision === revision) return true;
  const amountsOf = (doses: { amount: number }[]): string =>
    doses.map((dose) => dose.amount).join();
  return (
    doseUnit === doseChange.doseUnit &&
    amountsOf(amountsOn(medication, today)) === amountsOf(orderedDoses(doseChange))
  );
}

/** Nothing is left to apply to a medication that has ended or is gone. */
export function isLeftToApply(
  order: DoseOrder,
  medication: Prescription | undefined,
  today: Day,
): boolean {
  if (!medication || medicationStatusOn(medication, today) === 'ended') return false;
  return !isDoseChangeApplied(order, medication, today);
}

/** Each drug's newest instruction that is not withdrawn. Older ones are neither offered nor owed. */
export function newestDoseOrders<
  Order extends DoseOrder & { revisedAt: Instant; withdrawnAt: Instant | null },
>(instructions: readonly Order[]): (Order & { doseChange: DoseChange })[] {
  const newest = new Map<string, Order & { doseChange: DoseChange }>();
  for (const instruction of instructions) {
    const { doseChange, withdrawnAt, revisedAt } = instruction;
    if (!doseChange || withdrawnAt) continue;
    if (revisedAt > (newest.get(doseChange.medicationId)?.revisedAt ?? ''))
      newest.set(doseChange.medicationId, { ...instruction, doseChange });
  }
  return [...newest.values()];
}
