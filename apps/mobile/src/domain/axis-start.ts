import { addDays, type ChartPoint, type Day } from '@glomera/shared';

const DAYS_BEFORE_FIRST_POINT = 3;

/** Skips the empty start of a period: the first weeks after a transplant need the whole width. */
export function axisStart(
  periodStart: Day | undefined,
  [first]: readonly ChartPoint[],
): Day | undefined {
  if (!first) return periodStart;
  const start = addDays(first.at.slice(0, 10), -DAYS_BEFORE_FIRST_POINT);
  return periodStart && periodStart > start ? periodStart : start;
}
