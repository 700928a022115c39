import { expect, it } from 'vitest';
import { at, instantAt, TODAY, ZONE } from '../../../test/sample-doses';
import { typedPastTime } from './time-taken';

it.each([
  ['9.15', '12:00', instantAt('09:15')],
  ['12:01', '12:00', undefined],
  ['23:40', '03-02 07:00', instantAt('23:40')],
  ['00:20', '03-02 07:00', instantAt('03-02 00:20')],
])('reads %s, typed at %s', (typed, now, instant) => {
  expect(typedPastTime(TODAY, { now: () => at(now), timeZone: ZONE }).safeParse(typed).data).toBe(
    instant,
  );
});
