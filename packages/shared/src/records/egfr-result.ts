import { z } from 'zod';
import {
  adultAgeSchema,
  creatinineProblem,
  creatinineToMgdl,
  creatinineUnitSchema,
  estimateGfr,
  sexSchema,
  stageSchema,
} from '../clinical/egfr';
import { daySchema, instantSchema } from '../primitives';

const entered = z.object({
  /** As typed, so that 150 µmol/L comes back as 150. */
  creatinine: z.number(),
  unit: creatinineUnitSchema,
  ageYears: adultAgeSchema,
  sex: sexSchema,
  /** The day shown to everyone, whatever their zone. */
  sampleDate: daySchema,
  measuredAt: instantSchema,
});

/** Always recomputes the result, whatever a writer claims. */
export const egfrResultSchema = entered
  .superRefine(({ creatinine, unit }, context) => {
    const message = creatinineProblem(creatinine, unit);
    if (message) context.addIssue({ code: 'custom', path: ['creatinine'], message });
  })
  .transform((input) => {
    const { egfr, stage } = estimateGfr(input);
    return {
      ...input,
      creatinineMgdl: creatinineToMgdl(input.creatinine, input.unit),
      egfr,
      stage,
    };
  })
  .pipe(entered.extend({ creatinineMgdl: z.number(), egfr: z.int(), stage: stageSchema }));
