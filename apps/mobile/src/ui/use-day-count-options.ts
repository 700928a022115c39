import { useTranslation } from 'react-i18next';
import type { Option } from './segmented';

/** Returns an option for each of `dayCounts`, with a label such as "30 days". */
export function useDayCountOptions<DayCount extends number>(
  dayCounts: readonly DayCount[],
): Option<DayCount>[] {
  const { t } = useTranslation();
  const formatDays = (count: number): string => t('common.days', { count });
  return dayCounts.map((dayCount) => ({ value: dayCount, label: formatDays(dayCount) }));
}
