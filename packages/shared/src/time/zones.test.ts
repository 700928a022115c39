import { Temporal } from 'temporal-polyfill';
import { afterEach, expect, it, vi } from 'vitest';
import { DAY_MS, MINUTE_MS, toInstant } from './clock';
import { ageOn, weekdayOf } from './days';
import { dueInstant, isTimeZone, localDay, wallClock } from './zones';

afterEach(() => void vi.unstubAllGlobals());

it.each([
  ['2027-03-27', '08:00', '2027-03-27T07:00:00.000Z'],
  ['2027-03-28', '08:00', '2027-03-28T06:00:00.000Z'],
  ['2027-03-28', '02:30', '2027-03-28T01:30:00.000Z'],
  ['2027-10-31', '02:30', '2027-10-31T00:30:00.000Z'],
])('%s %s in Berlin is %s', (day, time, instant) => {
  expect(dueInstant(day, time, 'Europe/Berlin')).toBe(instant);
});

it.each([
  ['America/St_Johns', '2027'],
  ['America/Santiago', '2027'],
  ['America/Havana', '2027'],
  ['Africa/Casablanca', '2025'],
  ['Europe/Moscow', '2011'],
  ['Australia/Lord_Howe', '2027'],
  ['Pacific/Chatham', '2027'],
  ['Pacific/Apia', '2011-10'],
])('agrees with Temporal around two clock changes of %s from %s', (zone, from) => {
  const inZone = (at: number) =>
    Temporal.Instant.fromEpochMilliseconds(at).toZonedDateTimeISO(zone);
  const first = inZone(Date.parse(from)).getTimeZoneTransition('next')!;
  for (const { epochMilliseconds: change } of [first, first.getTimeZoneTransition('next')!]) {
    for (let at = change - 2 * DAY_MS; at < change + 2 * DAY_MS; at += 30 * MINUTE_MS) {
      expect(wallClock(at, zone)).toBe(inZone(at).toString().slice(0, 16).replace('T', ' '));
      const wall = toInstant(at).slice(0, 16);
      expect(Date.parse(dueInstant(wall.slice(0, 10), wall.slice(11), zone))).toBe(
        Temporal.PlainDateTime.from(wall).toZonedDateTime(zone).epochMilliseconds,
      );
    }
  }
});

it.each([
  ['Asia/Yekaterinburg', 5, (day: number) => `${day}\u202fat 5:00:00`],
  ['Atlantic/Reykjavik', 0, (day: number) => `${day}, 24:00:00`],
])("reads %s from a phone's own spelling, without formatToParts", (zone, hours, spell) => {
  class DateTimeFormat {
    format = (at: number) => spell(new Date(at).getUTCDate());
  }
  vi.stubGlobal('Intl', { DateTimeFormat });
  expect(wallClock('2027-03-01T01:00:00.000Z', zone)).toBe(`2027-03-01 0${1 + hours}:00`);
});

it('gives each zone its own day', () => {
  expect(localDay('2027-01-07T20:00:00.000Z', 'Europe/Moscow')).toBe('2027-01-07');
  expect(localDay('2027-01-07T20:00:00.000Z', 'Asia/Novosibirsk')).toBe('2027-01-08');
});

it('takes named zones only', () => {
  const zones = ['UTC', 'America/Port-au-Prince', '+03:00', 'Mars/Olympus', ''];
  expect(zones.filter(isTimeZone)).toEqual(['UTC', 'America/Port-au-Prince']);
});

it('counts age from the birthday, and weekdays from Monday', () => {
  expect([ageOn('1967-01-08', '2027-01-07'), ageOn('1967-01-08', '2027-01-08')]).toEqual([59, 60]);
  expect(['2027-01-04', '2027-01-10'].map(weekdayOf)).toEqual([1, 7]);
});
