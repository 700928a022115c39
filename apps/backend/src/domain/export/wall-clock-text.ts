import { DAY_MS, toInstant, type Instant } from '@glomera/shared';
import { Temporal } from 'temporal-polyfill';

/** Spells instants as `2027-03-01 08:00`, with zone arithmetic once a day and not once a dose. */
export function wallClockText(zone: string): (at: Instant | null | undefined) => string | null {
  const offsetAt = (time: number): number =>
    Temporal.Instant.fromEpochMilliseconds(time).toZonedDateTimeISO(zone).offsetNanoseconds / 1e6;
  const offsets: Record<number, number> = {};
  const offsetOn = (day: number): number => (offsets[day] ??= offsetAt(day * DAY_MS));

  return (at) => {
    if (!at) return null;
    const time = Date.parse(at);
    const day = Math.floor(time / DAY_MS);
    const offset = offsetOn(day) === offsetOn(day + 1) ? offsetOn(day) : offsetAt(time);
    return toInstant(time + offset)
      .slice(0, 16)
      .replace('T', ' ');
  };
}
