import type { Regimen } from '../records/medication';
import { compareText } from '../text/compare-text';
import type { Instant } from '../time/clock';
import { daysBetween, weekdayOf, type Day } from '../time/days';
import type { TimeOfDay } from '../time/zones';

/** A regimen without the times at which it was saved. */
export type Prescription = Omit<Regimen, 'regimenUpdatedAt' | 'regimenStarts'>;

export interface DailyDose {
  slotKey: string;
  time: TimeOfDay;
  amount: number;
}

/** Each daily time with the amount in force on `day`, whether or not a dose falls on that day. */
export function amountsOn(regimen: Prescription, day: Day): DailyDose[] {
  const step = regimen.steps.filter(({ from }) => from <= day).pop();
  return regimen.slots
    .map((slot, index) => ({
      slotKey: slot.key,
      time: regimen.times[index] as TimeOfDay,
      amount: step?.amounts[index] ?? slot.amount ?? regimen.doseAmount,
    }))
    .sort((one, other) => compareText(one.time, other.time));
}

/** A medication has ended once its last day is over, whatever status it was saved with. */
export function medicationStatusOn(regimen: Prescription, day: Day): Regimen['status'] {
  return regimen.endDate && regimen.endDate < day ? 'ended' : regimen.status;
}

function isDoseDay(regimen: Prescription, day: Day): boolean {
  if (day < regimen.startDate || medicationStatusOn(regimen, day) !== 'active') return false;
  if (regimen.scheduleType === 'weekdays') return regimen.weekdays.includes(weekdayOf(day));
  if (regimen.scheduleType === 'times') return true;
  return daysBetween(regimen.startDate, day) % (regimen.intervalDays ?? 1) === 0;
}

export function dosesOn(regimen: Prescription, day: Day): DailyDose[] {
  return isDoseDay(regimen, day) ? amountsOn(regimen, day) : [];
}

/** When the current regimen took effect. Doses due up to then belong to earlier ones. */
export function regimenStartOf({ regimenStarts, regimenUpdatedAt }: Regimen): Instant {
  const start = regimenStarts.at(-1);
  return start && start > regimenUpdatedAt ? start : regimenUpdatedAt;
}

/** Critical medications first, so that a good total cannot hide them. */
export function criticalFirst(
  one: Pick<Regimen, 'critical' | 'name'>,
  other: Pick<Regimen, 'critical' | 'name'>,
): number {
  return (
    Number(other.critical) - Number(one.critical) ||
    compareText(one.name.toLowerCase(), other.name.toLowerCase())
  );
}
