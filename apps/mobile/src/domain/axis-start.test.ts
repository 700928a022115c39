import { expect, it } from 'vitest';
import { axisStart } from './axis-start';

it.each([
  ['2026-12-01', '2027-02-06', '2027-02-03'],
  ['2026-12-01', '2026-12-02', '2026-12-01'],
  [undefined, '2027-02-06T05:00:00.000Z', '2027-02-03'],
])('in a period from %s with a first point at %s, starts on %s', (periodStart, at, start) => {
  expect(axisStart(periodStart, [{ at, value: 8 }])).toBe(start);
});
