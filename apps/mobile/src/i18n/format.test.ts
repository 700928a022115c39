import { addDays, typedAmount, typedDay } from '@glomera/shared';
import { expect, it } from 'vitest';
import { createFormat } from './format';

const en = createFormat('en', 'America/Los_Angeles');
const ru = createFormat('ru', 'Asia/Novosibirsk');
const TODAY = '2027-01-07';

it('writes numbers without a thousands mark', () => {
  expect([en.number(1000.5), ru.number(0.033), en.fixed(1.01, 3), ru.percent(98)]).toEqual([
    '1000.5',
    '0,033',
    '1.010',
    '98%',
  ]);
});

it('leaves a calendar day where it is, and reads an instant in the zone', () => {
  expect(en.dayWithWeekday(TODAY)).toBe('Thursday, 7\u00a0January');
  expect(ru.dayWithWeekday(TODAY)).toBe('Четверг, 7\u00a0января');
  expect(en.instant('2027-01-07T03:05:00.000Z', TODAY)).toBe('Yesterday, 19:05');
  expect(ru.instant('2027-01-07T17:00:00.000Z', TODAY)).toBe('Завтра, 00:00');
});

it('names the year only when it is another', () => {
  expect(en.dayRelative('2027-01-04', TODAY)).toBe('4\u00a0Jan');
  expect(en.dayRelative('2026-12-21', TODAY)).toBe('21\u00a0Dec 2026');
});

it('counts weekdays from Monday', () => {
  expect([en.weekday(1), ru.weekday(7, 'long')]).toEqual(['Mon', 'воскресенье']);
});

it.each([en, ru])('fills a field with text that reads back unchanged (%#)', (format) => {
  for (const value of [0.5, 1.125, 1000, 2.5, 0.033]) {
    expect(typedAmount.parse(format.typed(value))).toBe(value);
  }
  for (let month = 0; month < 12; month++) {
    const day = addDays(TODAY, month * 31);
    expect(typedDay.parse(format.day(day))).toBe(day);
  }
});
