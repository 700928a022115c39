import { expect, it } from 'vitest';
import { slotKeysFor } from './slot-keys';

const before = [
  { slotKey: 'a1400', time: '08:00' },
  { slotKey: 'evening', time: '20:00' },
];

it.each([
  ['09:00 21:00', 'a1400 evening'],
  ['21:00', 'evening'],
  ['06:00 09:00 20:00', 'a0600 a1400 evening'],
  ['08:00 14:00 20:00', 'a1400 b1400 evening'],
])('gives %s the keys %s', (times, keys) => {
  expect(slotKeysFor(times.split(' '), before).join(' ')).toBe(keys);
});
