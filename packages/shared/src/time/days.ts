import { DAY_MS, toInstant, type Instant } from './clock';

/** A calendar day, `YYYY-MM-DD`, in no particular zone. */
export type Day = string;

export function addDays(day: Day, count: number): Day {
  return toInstant(Date.parse(day) + count * DAY_MS).slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** ISO numbering: Monday is 1 and Sunday is 7. */
export function weekdayOf(day: Day): number {
  return new Date(day).getUTCDay() || 7;
}

export function ageOn(birthDate: Day, day: Day): number {
  const years = Number(day.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return day.slice(5) < birthDate.slice(5) ? years - 1 : years;
}

/** Where a record that has only a day sorts among instants. */
export function daySortTime(day: Day): Instant {
  return `${day}T00:00:00.000Z`;
}
