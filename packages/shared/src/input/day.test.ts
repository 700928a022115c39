import { expect, it } from 'vitest';
import { readDay } from './day';

it.each([
  '2027-01-25',
  '2027/1/25',
  '25.01.2027',
  '25.1.2027 г.',
  '25,01,2027',
  '25/01/2027',
  '01/25/2027',
  '25 01 2027',
  '25012027',
  '20270125',
  '25 Jan 2027',
  '25-JAN-2027',
  'January 25th, 2027',
  'Monday, 25 Jan 2027',
  '25 января 2027 года',
  ' 25 янв. 2027 ',
])('reads %j', (text) => {
  expect(readDay(text)).toEqual({ value: '2027-01-25' });
});

it('puts the day first between dots', () => {
  expect(readDay('01.02.2027')).toEqual({ value: '2027-02-01' });
});

it.each([
  ['01/02/2027', 'ambiguous_date'],
  ['01022027', 'ambiguous_date'],
  ['25.01.27', 'short_year'],
  ['29.02.2027', 'no_such_date'],
  ['25.01.1027', 'no_such_date'],
  ['25 Jan', 'not_a_date'],
  ['soon', 'not_a_date'],
  [' ', 'required'],
])('refuses %j: %s', (text, problem) => {
  expect(readDay(text)).toEqual({ problem });
});
