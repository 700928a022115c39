import { adherencePercent, wellbeingLevelSchema, type Trends } from '@glomera/shared';
import type { ChartPoint } from '../../../ui/chart/layout';

const WORST_FIRST = [...wellbeingLevelSchema.options].reverse();

export const PERCENT_SPAN = [0, 100] as const;
export const WELLBEING_SPAN = [0, WORST_FIRST.length - 1] as const;

export function trendSeries(
  trends: Trends,
): Record<'egfr' | 'adherence' | 'wellbeing', ChartPoint[]> {
  return {
    egfr: trends.egfr.map(({ day, egfr }) => ({ at: day, value: egfr })),
    adherence: trends.doses.flatMap((week) => {
      const value = adherencePercent(week);
      return value === null ? [] : { at: week.day, value };
    }),
    wellbeing: trends.wellbeing.map(({ day, level }) => ({
      at: day,
      value: WORST_FIRST.indexOf(level),
    })),
  };
}
