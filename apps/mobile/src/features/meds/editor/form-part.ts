import { doseUnitText } from '@glomera/shared';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import type { EditedMedication, MedicationFields } from '../../../domain/doses/medication-fields';
import { useLocale } from '../../../i18n/locale';

export interface FormPart {
  form: UseFormReturn<MedicationFields, unknown, EditedMedication>;
}

export function useUnitText({ control }: FormPart['form']): string {
  return doseUnitText(useWatch({ control, name: 'doseUnit' }), useLocale());
}
