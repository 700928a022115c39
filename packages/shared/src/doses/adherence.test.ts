import { expect, it } from 'vitest';
import { adherencePercent, countDoses } from './adherence';

it('counts a pending dose as missed from two hours after it is due', () => {
  const doses = [{ dueAt: '2027-01-07T08:00:00.000Z', status: 'pending' }];
  expect(countDoses(doses, Date.parse('2027-01-07T09:59:59.999Z')).missed).toBe(0);
  expect(countDoses(doses, Date.parse('2027-01-07T10:00:00.000Z')).missed).toBe(1);
});

it.each([
  [0, 0, 0, null],
  [1, 0, 0, 100],
  [0, 1, 0, 0],
  [33, 6, 3, 79],
  [999, 1, 0, 99],
  [1, 999, 0, 1],
])('%s taken, %s missed and %s skipped is %s', (taken, missed, skipped, percent) => {
  expect(adherencePercent({ taken, missed, skipped })).toBe(percent);
});
