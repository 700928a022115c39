import { creatinineUnitSchema, sexSchema, type CreatinineUnit, type Sex } from '@glomera/shared';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../ui/segmented';

export function useSexChoices(): Option<Sex>[] {
  const { t } = useTranslation();
  return sexSchema.options.map((value) => ({ value, label: t(`egfr.sexes.${value}`) }));
}

export function useUnitChoices(): Option<CreatinineUnit>[] {
  const { t } = useTranslation();
  return creatinineUnitSchema.options.map((value) => ({ value, label: t(`egfr.units.${value}`) }));
}
