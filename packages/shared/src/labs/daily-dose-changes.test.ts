import { expect, it } from 'vitest';
import { addDays } from '../time/days';
import { dailyDoseChanges } from './daily-dose-changes';

/** Each argument lists one day's doses, from 1 March. */
const changesOver = (...days: string[]) =>
  dailyDoseChanges(
    days
      .flatMap((doses, index) =>
        doses.split(' + ').map((dose) => ({
          day: addDays('2027-03-01', index),
          doseAmount: parseFloat(dose),
          doseUnit: dose.split(' ')[1] ?? 'mg',
        })),
      )
      .reverse(),
  );

it('dates a change by its first new dose, and gives the new total of a whole day', () => {
  expect(changesOver('3 + 3', '3 + 3', '3 + 2', '2 + 2', '2 + 2')).toEqual([
    { day: '2027-03-03', amount: 4, unit: 'mg' },
  ]);
});

it('sees no change in a half day at the start, before a pause or at the end', () => {
  expect(changesOver('3', '3 + 3', '3 + 3', '3', '3 + 3', '3 + 3', '3')).toEqual([]);
});

it('sees no change when the same total is split or written another way', () => {
  expect(changesOver('0.1 + 0.2', '0.1 + 0.2', '0.3', '0.3', '300 mcg', '300 mcg')).toEqual([]);
});

it('never adds capsules to milligrams', () => {
  expect(changesOver('2', '2', '2 + 1 capsule', '2 + 1 capsule')).toEqual([]);
});

it('marks a change and its reversal', () => {
  expect(changesOver('6', '6', '5', '5', '6', '6').map(({ amount }) => amount)).toEqual([5, 6]);
});
