import {
  adherencePercent,
  daysBetween,
  groupBy,
  mean,
  spanOf,
  wellbeingLevelSchema,
  type ChartPoint,
  type Span,
  type Trends,
} from '@glomera/shared';

interface Series {
  points: ChartPoint[];
  span: Span;
}

const WORST_FIRST = [...wellbeingLevelSchema.options].reverse();
/** Room above and below the results, so that a few points of scatter do not look like a fall. */
const EGFR_MARGIN = 5;

export function egfrSeries({ egfr: results }: Trends): Series {
  const [low, high] = results.length > 0 ? spanOf(results.map(({ egfr }) => egfr)) : [0, 0];
  return {
    points: results.map(({ day, egfr }) => ({ at: day, value: egfr })),
    span: [low - EGFR_MARGIN, high + EGFR_MARGIN],
  };
}

export function adherenceSeries({ doses }: Trends): Series {
  const points = doses.flatMap((week) => {
    const value = adherencePercent(week);
    return value === null ? [] : { at: week.day, value };
  });
  return { points, span: [0, 100] };
}

/** The mean of each week, since 90 daily marks make a scribble at this size. */
export function wellbeingSeries({ wellbeing, to }: Trends): Series {
  const weeks = groupBy(wellbeing, ({ day }) => Math.floor(daysBetween(day, to) / 7));
  const points = [...weeks.values()].map((marks) => ({
    at: marks[0].day,
    value: mean(marks.map(({ level }) => WORST_FIRST.indexOf(level))),
  }));
  return { points, span: [0, WORST_FIRST.length - 1] };
}
