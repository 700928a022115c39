import { expect, it } from 'vitest';
import { parseDecimal, readDecimal } from './decimal';
import { readProblem } from './problem';

it.each([
  ['1,2', 1.2],
  ['1.2', 1.2],
  ['.5', 0.5],
  [',5', 0.5],
  ['0,5', 0.5],
  [' 1, 2 ', 1.2],
  ['5.', 5],
  ['１．５', 1.5],
  ['1\u00a0500', 1500],
  ['1 500,5', 1500.5],
  ['1,015', 1.015],
  ['−3', -3],
])('reads %j as %s', (text, value) => {
  expect(parseDecimal(text)).toBe(value);
});

it.each([
  ['1,2,3', 'several_separators'],
  ['1,000.5', 'several_separators'],
  ['', 'required'],
  ['1 2', 'not_a_number'],
  ['1e3', 'not_a_number'],
  ['0x10', 'not_a_number'],
  ['1½', 'not_a_number'],
  ['10²', 'not_a_number'],
  [',', 'not_a_number'],
  ['9'.repeat(400), 'not_a_number'],
])('refuses %j: %s', (text, problem) => {
  expect(readDecimal(text)).toEqual({ problem });
  expect(parseDecimal(text)).toBeNull();
});

it('asks about a comma that could mark thousands', () => {
  const read = (text) => readDecimal(text, { mayBeThousands: true });
  expect(readProblem(read('1,000').problem)).toEqual({
    code: 'ambiguous_thousands',
    values: { whole: '1000', decimal: '1' },
  });
  expect(read('0,125')).toEqual({ value: 0.125 });
  expect(read('1,25')).toEqual({ value: 1.25 });
});
