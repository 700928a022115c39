import { typedDay, type EgfrResult } from '@glomera/shared';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import {
  ageAtSample,
  calculatorSchema,
  type Calculation,
  type CalculatorFields,
} from '../../domain/calculator-form';
import { useFormat } from '../../i18n/use-format';
import { useUser } from '../../session/app-context';
import { useToday } from '../../ui/clock';
import { useZodForm } from '../../ui/form/use-zod-form';

/** Starts from the result being edited, or else from the profile. */
export function useCalculatorForm(
  edited: EgfrResult | undefined,
): UseFormReturn<CalculatorFields, unknown, Calculation> {
  const { birthDate, sex, creatinineUnit } = useUser();
  const format = useFormat();
  const today = useToday();
  const form = useZodForm(calculatorSchema(today), {
    creatinine: format.typed(edited?.creatinine),
    unit: edited?.unit ?? creatinineUnit,
    ageYears: edited ? String(edited.ageYears) : ageAtSample(birthDate, today),
    sex: edited?.sex ?? sex ?? undefined,
    sampleDate: edited?.sampleDate ?? today,
  });

  const { getValues, setValue, trigger, watch } = form;
  useEffect(() => {
    if (sex && !getValues('sex')) setValue('sex', sex, { shouldValidate: true });
  }, [sex, getValues, setValue]);

  useEffect(() => {
    let prefilledAge = ageAtSample(birthDate, getValues('sampleDate'));
    if (prefilledAge && !getValues('ageYears'))
      setValue('ageYears', prefilledAge, { shouldValidate: true });
    return watch((_fields, { name }) => {
      const { creatinine, ageYears, sampleDate } = getValues();
      if (name === 'unit' && creatinine) void trigger('creatinine');
      // With two digits typed, say at once why there is no result. 10 to 12 may yet get a third.
      if (name === 'ageYears' && Number(ageYears) > 12) void trigger('ageYears');
      if (name === 'sampleDate' && birthDate && typedDay.safeParse(sampleDate).success) {
        const isOwnAge = ageYears !== prefilledAge;
        prefilledAge = ageAtSample(birthDate, sampleDate);
        if (!isOwnAge) setValue('ageYears', prefilledAge, { shouldValidate: true });
      }
    }).unsubscribe;
  }, [birthDate, getValues, setValue, trigger, watch]);

  return form;
}
