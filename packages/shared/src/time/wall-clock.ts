import { DAY_MS, MINUTE_MS, toInstant, type Instant } from './clock';
import { addDays, type Day } from './days';
import { dueInstant, startOfDay, type TimeOfDay } from './zones';

const MOST_DAYS_REMEMBERED = 5000;

/** When a day starts, or null for a day on which the clocks change. */
const evenDayStarts = new Map<string, number | null>();

function evenDayStart(day: Day, zone: string): number | null {
  const key = day + zone;
  let start = evenDayStarts.get(key);
  if (start === undefined) {
    const midnight = Date.parse(startOfDay(day, zone));
    start = Date.parse(startOfDay(addDays(day, 1), zone)) - midnight === DAY_MS ? midnight : null;
    if (evenDayStarts.size >= MOST_DAYS_REMEMBERED) evenDayStarts.clear();
    evenDayStarts.set(key, start);
  }
  return start;
}

export function minuteOfDay(time: TimeOfDay): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** `dueInstant` for repeated use. Zone arithmetic is slow on a phone, so it runs once per day. */
export function wallClockInstant(day: Day, time: TimeOfDay, zone: string): Instant {
  const start = evenDayStart(day, zone);
  return start === null
    ? dueInstant(day, time, zone)
    : toInstant(start + minuteOfDay(time) * MINUTE_MS);
}
