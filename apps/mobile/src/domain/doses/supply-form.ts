import { doseAmountSchema, typedAmount, type Medication } from '@glomera/shared';
import { z } from 'zod';

const MOST_PIECES = 10_000;
const MOST_IN_A_PIECE = 100_000;
const MOST_UNITS = MOST_PIECES * MOST_IN_A_PIECE;

type SupplyFields = { count: string; perPiece: string };
export type CountedSupply = { amount: number; perPiece: number | null };

/** People count tablets, though the dose is in milligrams. */
export function isCountedInPieces({
  form,
  doseUnit,
}: Pick<Medication, 'form' | 'doseUnit'>): boolean {
  return ['tablet', 'capsule'].includes(form) && ['mg', 'mcg', 'g', 'IU'].includes(doseUnit);
}

export function supplyFormSchema(inPieces: boolean): z.ZodType<CountedSupply, SupplyFields> {
  const count = typedAmount.pipe(
    z
      .number()
      .min(0)
      .max(inPieces ? MOST_PIECES : MOST_UNITS),
  );
  const perPiece: z.ZodType<number | null, string> = inPieces
    ? typedAmount.pipe(doseAmountSchema.max(MOST_IN_A_PIECE))
    : z.string().transform(() => null);
  return z.object({ count, perPiece }).transform((typed) => ({
    amount: typed.count * (typed.perPiece ?? 1),
    perPiece: typed.perPiece,
  }));
}
