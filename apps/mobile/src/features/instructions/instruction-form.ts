import {
  blankAsNull,
  doseAmountSchema,
  instructionContentSchema,
  problem,
  problemErrorMap,
  typedAmount,
  typedDay,
  type Day,
  type DoseChange,
  type InstructionContent,
} from '@glomera/shared';
import { z } from 'zod';

const { type, title, body, doseChange } = instructionContentSchema.shape;

const typedSchema = z.object({
  type,
  title,
  body: body.unwrap(),
  /** The chosen medication as it stands. What the doctor types is in `amounts`, in the same order. */
  doseChange: doseChange.unwrap(),
  amounts: z.array(z.string()),
  testDate: z.string(),
  isTacrolimusTest: z.boolean(),
});

export type InstructionFields = z.infer<typeof typedSchema>;

const amountsSchema = z.object({ amounts: z.array(typedAmount.pipe(doseAmountSchema)) });
const LARGE_FACTOR = 2;

function changedDoses(
  current: DoseChange,
  mustDiffer: boolean,
): z.ZodType<Partial<InstructionContent>> {
  return amountsSchema
    .refine(
      ({ amounts }) =>
        !mustDiffer || current.doses.some((dose, index) => dose.previousAmount !== amounts[index]),
      { path: ['amounts', 0], error: problem('dose_unchanged') },
    )
    .transform(({ amounts }) => {
      const doses = current.doses.map((dose, index) => ({
        ...dose,
        amount: amounts[index] ?? dose.amount,
      }));
      return { doseChange: { ...current, doses } };
    });
}

function orderedTest(today: Day): z.ZodType<Partial<InstructionContent>> {
  return z.object({
    testDate: blankAsNull(typedDay).refine((day) => !day || day >= today, problem('past_date')),
    isTacrolimusTest: z.boolean(),
  });
}

/**
 * Reads only the fields of the chosen type, so that switching type loses and blocks nothing.
 * An amendment may repeat the present amounts, since the patient may have applied it already.
 */
export function instructionFormSchema(
  today: Day,
  { isAmendment } = { isAmendment: false },
): z.ZodType<InstructionContent, InstructionFields> {
  const read = (
    fields: InstructionFields,
  ): z.ZodSafeParseResult<Partial<InstructionContent>> | null => {
    const options = { error: problemErrorMap };
    if (fields.type === 'test_order') return orderedTest(today).safeParse(fields, options);
    if (fields.type === 'general' || !fields.doseChange) return null;
    return changedDoses(fields.doseChange, !isAmendment).safeParse(fields, options);
  };
  return typedSchema
    .superRefine((fields, context) =>
      read(fields)?.error?.issues.forEach(({ path, message }) =>
        context.addIssue({ code: 'custom', path, message }),
      ),
    )
    .transform((fields) =>
      instructionContentSchema.parse({
        type: fields.type,
        title: fields.title,
        body: fields.body,
        ...read(fields)?.data,
      }),
    );
}

/** Keeps what the doctor changed, and takes every other amount from the medication as it now is. */
export function amountsOnTopOf(
  present: DoseChange,
  typed: Pick<InstructionFields, 'doseChange' | 'amounts'>,
  spell: (amount: number) => string,
): string[] {
  const doses = typed.doseChange?.doseUnit === present.doseUnit ? typed.doseChange.doses : [];
  return present.doses.map(({ slotKey, amount }) => {
    const changed = typed.amounts.find((text, index) => {
      const dose = doses[index];
      return dose?.slotKey === slotKey && text !== spell(dose.previousAmount);
    });
    return changed ?? spell(amount);
  });
}

/** Large enough to be a slipped decimal point, and so worth a second look. */
export function isLargeChange({ doses }: DoseChange): boolean {
  return doses.some(
    ({ amount, previousAmount }) =>
      Math.max(amount / previousAmount, previousAmount / amount) > LARGE_FACTOR,
  );
}
