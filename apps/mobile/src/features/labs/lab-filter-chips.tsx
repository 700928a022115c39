import { labTypeSchema, type LabType } from '@glomera/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '../../ui/chips';

export type LabFilter = LabType | 'all';

export function LabFilterChips(props: {
  value: LabFilter;
  onChange: (filter: LabFilter) => void;
}): ReactNode {
  const { t } = useTranslation();
  const options = [
    { value: 'all' as const, label: t('common.all') },
    ...labTypeSchema.options.map((value) => ({ value, label: t(`labs.type.${value}`) })),
  ];
  return <FilterChips<LabFilter> label={t('labs.filter')} options={options} {...props} />;
}
