import type { DoseEvent } from '../records/kinds';
import { compareText } from '../text/compare-text';
import type { Instant } from '../time/clock';
import { addDays, daySortTime, type Day } from '../time/days';

export interface DailyDoseChange {
  day: Day;
  /** The new total of a day. */
  amount: number;
  unit: string;
}

type Dose = Pick<DoseEvent, 'day' | 'doseAmount' | 'doseUnit'>;

/** Enough to know the dose that a change on a chart's first day was a change from. */
const DAYS_OF_LEAD_IN = 15;

/** From when to read dose events for a chart that starts on `firstDay`, or covers all time. */
export function doseHistoryStart(firstDay: Day | undefined): Instant | undefined {
  return firstDay && daySortTime(addDays(firstDay, -DAYS_OF_LEAD_IN));
}

function dailyTotals(doses: readonly Dose[]): DailyDoseChange[] {
  const totals = new Map<Day, DailyDoseChange>();
  for (const { day, doseAmount, doseUnit } of doses) {
    const [added, unit] = doseUnit === 'mcg' ? [doseAmount / 1000, 'mg'] : [doseAmount, doseUnit];
    const total = totals.get(day) ?? { day, amount: 0, unit };
    // Capsules and milligrams have no sum.
    const amount = total.unit === unit ? Number((total.amount + added).toFixed(6)) : NaN;
    totals.set(day, { ...total, amount });
  }
  return [...totals.values()].sort((one, other) => compareText(one.day, other.day));
}

function isSame(one: DailyDoseChange, other: DailyDoseChange | undefined): boolean {
  return one.amount === other?.amount && one.unit === other.unit;
}

/**
 * When one drug's prescribed daily total changed, from its dose events. A total counts once it
 * holds for two dose days: the day of a change is often half the old dose and half the new.
 */
export function dailyDoseChanges(doses: readonly Dose[]): DailyDoseChange[] {
  const totals = dailyTotals(doses);
  const changes: DailyDoseChange[] = [];
  let settled: DailyDoseChange | undefined;
  let differsSince: Day | undefined;
  totals.forEach((total, index) => {
    differsSince = isSame(total, settled) ? undefined : (differsSince ?? total.day);
    if (!differsSince || !isSame(total, totals[index + 1])) return;
    if (settled) changes.push({ ...total, day: differsSince });
    settled = total;
  });
  return changes;
}
