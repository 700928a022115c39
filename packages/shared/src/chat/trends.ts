import { z } from 'zod';
import { countDoses, totalDoses } from '../doses/adherence';
import { daySchema } from '../primitives';
import type { DoseEvent, EgfrResult, WellbeingEntry } from '../records/kinds';
import { wellbeingLevelSchema } from '../records/wellbeing-entry';
import { addDays, daysBetween, type Day } from '../time/days';

export const TREND_DAYS = 90;
const WEEKS = Math.ceil(TREND_DAYS / 7);
const MOST_RESULTS = 500;

const count = z.int().min(0).max(100_000);

/** A snapshot. Every series runs oldest first. */
export const trendsSchema = z.object({
  from: daySchema,
  to: daySchema,
  egfr: z.array(z.object({ day: daySchema, egfr: z.int().min(0).max(1000) })).max(MOST_RESULTS),
  /** Weeks in which something was due, each named by its last day. */
  doses: z
    .array(z.object({ day: daySchema, taken: count, missed: count, skipped: count }))
    .max(WEEKS),
  wellbeing: z.array(z.object({ day: daySchema, level: wellbeingLevelSchema })).max(TREND_DAYS),
});

export type Trends = z.infer<typeof trendsSchema>;

interface TrendSources {
  egfr: Pick<EgfrResult, 'sampleDate' | 'egfr'>[];
  doses: Pick<DoseEvent, 'day' | 'dueAt' | 'status'>[];
  wellbeing: Pick<WellbeingEntry, 'day' | 'level'>[];
}

/** The 90 days up to and including `today`, from records given oldest first. */
export function snapshotTrends(sources: TrendSources, today: Day, now: number): Trends {
  const from = addDays(today, 1 - TREND_DAYS);
  const isInside = ({ day }: { day: Day }): boolean => day >= from && day <= today;

  const dosesByWeeksAgo = Array.from({ length: WEEKS }, (): TrendSources['doses'] => []);
  for (const dose of sources.doses.filter(isInside))
    dosesByWeeksAgo[Math.floor(daysBetween(dose.day, today) / 7)]?.push(dose);

  return {
    from,
    to: today,
    egfr: sources.egfr
      .map(({ sampleDate, egfr }) => ({ day: sampleDate, egfr }))
      .filter(isInside)
      .slice(-MOST_RESULTS),
    doses: dosesByWeeksAgo
      .map((doses, weeksAgo) => ({ day: addDays(today, -7 * weeksAgo), ...countDoses(doses, now) }))
      .filter((week) => totalDoses(week) > 0)
      .reverse(),
    wellbeing: sources.wellbeing.filter(isInside).map(({ day, level }) => ({ day, level })),
  };
}
