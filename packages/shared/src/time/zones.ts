import { DAY_MS, MINUTE_MS, toInstant, type Instant } from './clock';
import type { Day } from './days';
import { zoneOffsetMs } from './zone-offset';

/** A wall-clock time, `HH:mm`. */
export type TimeOfDay = string;

/** What the zone's clocks show: `2027-03-01 08:00`. */
export function wallClock(at: number | Instant, zone: string): string {
  const epochMs = typeof at === 'number' ? at : Date.parse(at);
  return toInstant(epochMs + zoneOffsetMs(epochMs, zone))
    .slice(0, 16)
    .replace('T', ' ');
}

export function localDay(at: number | Instant, zone: string): Day {
  return wallClock(at, zone).slice(0, 10);
}

export function localTime(at: number | Instant, zone: string): TimeOfDay {
  return wallClock(at, zone).slice(11);
}

export function minuteOfDay(time: TimeOfDay): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Around a clock change it resolves as Temporal's `compatible` does. */
export function dueInstant(day: Day, time: TimeOfDay, zone: string): Instant {
  const wall = Date.parse(day) + minuteOfDay(time) * MINUTE_MS;
  const before = zoneOffsetMs(wall - DAY_MS, zone);
  const after = zoneOffsetMs(wall + DAY_MS, zone);
  const offset = [before, after].find((each) => zoneOffsetMs(wall - each, zone) === each);
  return toInstant(wall - (offset ?? before));
}

export function startOfDay(day: Day, zone: string): Instant {
  return dueInstant(day, '00:00', zone);
}

export function isTimeZone(zone: string): boolean {
  // Intl may also take an offset, which follows no clock changes.
  if (!/^[A-Za-z][\w+/-]*$/.test(zone)) return false;
  try {
    zoneOffsetMs(0, zone);
    return true;
  } catch {
    return false;
  }
}
