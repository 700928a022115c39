import { z } from 'zod';
import type { Instant } from '../time/clock';
import { addDays, type Day } from '../time/days';
import { startOfDay } from '../time/zones';
import { doseStatusAt, type DueDose } from './dose-status';

export const doseCountsSchema = z.object({ taken: z.int(), missed: z.int(), skipped: z.int() });
export type DoseCounts = z.infer<typeof doseCountsSchema>;

export const DOSE_OUTCOMES = ['taken', 'missed', 'skipped'] as const;
/** In days. */
export const ADHERENCE_PERIODS = [7, 30, 90] as const;

/** "The last `days` days": the patient's local days up to and including today. `to` is exclusive. */
export function adherenceWindow(
  days: number,
  today: Day,
  zone: string,
): { from: Instant; to: Instant } {
  return {
    from: startOfDay(addDays(today, 1 - days), zone),
    to: startOfDay(addDays(today, 1), zone),
  };
}

export function countDoses(doses: Iterable<DueDose>, now: number): DoseCounts {
  const counts = { taken: 0, missed: 0, skipped: 0 };
  for (const dose of doses) {
    const status = doseStatusAt(dose, now);
    if (status !== 'pending') counts[status] += 1;
  }
  return counts;
}

export function sumDoseCounts(all: readonly DoseCounts[]): DoseCounts {
  const sum = (status: keyof DoseCounts): number =>
    all.reduce((total, counts) => total + counts[status], 0);
  return { taken: sum('taken'), missed: sum('missed'), skipped: sum('skipped') };
}

export function totalDoses({ taken, missed, skipped }: DoseCounts): number {
  return taken + missed + skipped;
}

/** Null when nothing was due. Rounding never makes 100 of a miss, or 0 of a dose taken. */
export function adherencePercent(counts: DoseCounts): number | null {
  const total = totalDoses(counts);
  if (total === 0) return null;
  const percent = (100 * counts.taken) / total;
  return percent === 0 || percent === 100
    ? percent
    : Math.min(99, Math.max(1, Math.round(percent)));
}
