import {
  adultAgeSchema,
  ageOn,
  creatinineProblem,
  creatinineUnitSchema,
  estimateGfr,
  sexSchema,
  typedDay,
  typedDayUpTo,
  typedDecimal,
  type Day,
  type GfrEstimate,
  type GfrInput,
} from '@glomera/shared';
import { z } from 'zod';

const formulaFields = z
  .object({
    creatinine: typedDecimal,
    unit: creatinineUnitSchema,
  })
  // Refined apart from the other fields, so that it is judged while they are still empty.
  .superRefine(({ creatinine, unit }, context) => {
    const message = creatinineProblem(creatinine, unit);
    if (message) context.addIssue({ code: 'custom', path: ['creatinine'], message });
  })
  .and(z.object({ ageYears: typedDecimal.pipe(adultAgeSchema), sex: sexSchema }));

export type CalculatorFields = z.input<typeof formulaFields> & { sampleDate: string };
export type Calculation = GfrInput & { sampleDate: Day };

export function calculatorSchema(today: Day): z.ZodType<Calculation, CalculatorFields> {
  return formulaFields.and(z.object({ sampleDate: typedDayUpTo(today) }));
}

/** The result of what is typed so far, once the formula has all it needs. */
export function liveEstimate(fields: Partial<CalculatorFields>): GfrEstimate | undefined {
  const input = formulaFields.safeParse(fields).data;
  return input && estimateGfr(input);
}

/** The age on the day of the sample, or blank while either date is unknown. */
export function ageAtSample(birthDate: Day | null, sampleDate: string): string {
  const day = typedDay.safeParse(sampleDate).data;
  return birthDate && day ? String(ageOn(birthDate, day)) : '';
}
