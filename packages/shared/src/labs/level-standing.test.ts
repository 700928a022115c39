import { expect, it } from 'vitest';
import { labResultSchema } from '../records/lab-result';
import { levelStanding } from './level-standing';

const TARGETS = [
  { from: '2027-01-01', min: 8, max: 12 },
  { from: '2027-02-01', min: 6, max: 10 },
];

it.each([
  ['7', '2026-12-31', true, 'before'],
  ['7', '2027-01-31', true, 'below'],
  ['7', '2027-02-01', true, 'within'],
  ['10', '2027-02-01', true, 'within'],
  ['10,1', '2027-02-01', true, 'above'],
  ['<2', '2027-02-01', true, 'below'],
  ['<8', '2027-02-01', true, 'before'],
  ['15', '2027-02-01', false, 'after'],
  ['15', '2027-02-01', null, 'above'],
  ['7', '2027-02-01', null, 'unknown'],
])('%s on %s, drawn before the dose: %s, is %s', (level, takenAt, beforeMorningDose, standing) => {
  const lab = labResultSchema.parse({
    type: 'tacrolimus',
    values: { level },
    takenAt,
    beforeMorningDose,
  });
  expect(levelStanding(lab, TARGETS)).toBe(standing);
});
