import { expect, it } from 'vitest';
import { medication, TODAY } from '../../../test/sample-doses';
import { listMedications } from './medication-groups';

const lines = (...all) =>
  listMedications(all.map(medication), TODAY)
    .map((line) => line.name ?? line)
    .join();
const plain = { name: 'A', critical: false };

it('lists critical medications first, and those that have stopped last', () => {
  const [ended, paused] = [
    { name: 'B', endDate: '2027-02-28' },
    { name: 'C', status: 'paused' },
  ];
  expect(lines(plain, ended, paused, { name: 'D', endDate: TODAY })).toBe(
    'critical,D,other,A,paused,C,ended,B',
  );
  expect(lines(plain)).toBe('A');
});
