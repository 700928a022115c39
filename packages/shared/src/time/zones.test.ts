import { expect, it } from 'vitest';
import { ageOn, weekdayOf } from './days';
import { dueInstant, isTimeZone, localDay } from './zones';

it.each([
  ['2027-03-27', '08:00', '2027-03-27T07:00:00.000Z'],
  ['2027-03-28', '08:00', '2027-03-28T06:00:00.000Z'],
  ['2027-03-28', '02:30', '2027-03-28T01:30:00.000Z'],
  ['2027-10-31', '02:30', '2027-10-31T00:30:00.000Z'],
])('%s %s in Berlin is %s', (day, time, instant) => {
  expect(dueInstant(day, time, 'Europe/Berlin')).toBe(instant);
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
