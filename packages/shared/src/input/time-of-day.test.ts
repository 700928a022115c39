import { expect, it } from 'vitest';
import { readTimeOfDay } from './time-of-day';

it.each([
  ['8', '08:00'],
  ['8:30', '08:30'],
  ['08.30', '08:30'],
  ['8,30', '08:30'],
  ['830', '08:30'],
  ['2030', '20:30'],
  ['20 30', '20:30'],
  ['8:30 PM', '20:30'],
  ['12 a.m.', '00:00'],
  ['12pm', '12:00'],
])('reads %j as %s', (text, value) => {
  expect(readTimeOfDay(text)).toEqual({ value });
});

it.each(['24:00', '8:60', '8:3', '13 pm', 'noon'])('refuses %j', (text) => {
  expect(readTimeOfDay(text)).toEqual({ problem: 'not_a_time' });
});
