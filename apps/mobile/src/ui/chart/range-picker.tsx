import { addDays, type Day } from '@glomera/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Segmented } from '../segmented';

const RANGES = ['quarter', 'year', 'all'] as const;
const DAYS = { quarter: 92, year: 365 };

export type Range = (typeof RANGES)[number];

/** The first day of a range that ends today. "All" has none. */
export function rangeStart(range: Range, today: Day): Day | undefined {
  return range === 'all' ? undefined : addDays(today, 1 - DAYS[range]);
}

/** The shortest range that reaches back to `day`. */
export function rangeReaching(day: Day, today: Day): Range {
  return RANGES.find((range) => (rangeStart(range, today) ?? day) <= day) ?? 'all';
}

export function RangePicker(props: { value: Range; onChange: (range: Range) => void }): ReactNode {
  const { t } = useTranslation();
  const options = RANGES.map((value) => ({ value, label: t(`common.range.${value}`) }));
  return <Segmented label={t('common.range.label')} options={options} {...props} />;
}
