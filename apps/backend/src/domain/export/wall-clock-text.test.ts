import { localDay, localTime, MINUTE_MS, toInstant } from '@glomera/shared';
import { expect, it } from 'vitest';
import { wallClockText } from './wall-clock-text';

it.each([
  ['Europe/Berlin', '2027-03-27'],
  ['Europe/Berlin', '2027-10-30'],
  ['Australia/Lord_Howe', '2027-04-02'],
  ['America/St_Johns', '2027-03-13'],
])('follows the clock change of %s after %s', (zone, day) => {
  const spell = wallClockText(zone);
  for (let minutes = 0; minutes < 3 * 24 * 60; minutes += 30) {
    const at = toInstant(Date.parse(day) + minutes * MINUTE_MS);
    expect(spell(at)).toBe(`${localDay(at, zone)} ${localTime(at, zone)}`);
  }
});
