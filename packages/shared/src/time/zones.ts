import { Temporal } from 'temporal-polyfill';
import { toInstant, type Instant } from './clock';
import type { Day } from './days';

/** A wall-clock time, `HH:mm`. */
export type TimeOfDay = string;

function inZone(at: number | Instant, zone: string): Temporal.ZonedDateTime {
  const epochMs = typeof at === 'number' ? at : Date.parse(at);
  return Temporal.Instant.fromEpochMilliseconds(epochMs).toZonedDateTimeISO(zone);
}

export function localDay(at: number | Instant, zone: string): Day {
  return inZone(at, zone).toPlainDate().toString();
}

export function localTime(at: number | Instant, zone: string): TimeOfDay {
  return inZone(at, zone).toPlainTime().toString({ smallestUnit: 'minute' });
}

/** A time that a clock change skips moves forward by the gap; a repeated one is the first. */
export function dueInstant(day: Day, time: TimeOfDay, zone: string): Instant {
  const wallClock = Temporal.PlainDateTime.from(`${day}T${time}`);
  return toInstant(
    wallClock.toZonedDateTime(zone, { disambiguation: 'compatible' }).epochMilliseconds,
  );
}

export function startOfDay(day: Day, zone: string): Instant {
  return dueInstant(day, '00:00', zone);
}

export function isTimeZone(zone: string): boolean {
  // Temporal also takes offsets and whole date-times, which follow no clock changes.
  if (!/^[A-Za-z][\w+/-]*$/.test(zone)) return false;
  try {
    inZone(0, zone);
    return true;
  } catch {
    return false;
  }
}
