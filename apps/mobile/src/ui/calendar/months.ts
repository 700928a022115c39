import { toInstant, type Day } from '@glomera/shared';

/** The first day of the month that is `count` months after that of `day`. */
export function monthStart(day: Day, count: number = 0): Day {
  const date = new Date(day);
  return toInstant(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + count)).slice(0, 10);
}
