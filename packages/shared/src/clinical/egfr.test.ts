import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { egfrResultSchema } from '../records/egfr-result';
import { creatinineProblem, estimateGfr, roundGfrDown, stageOf } from './egfr';

describe('estimateGfr', () => {
  it.each([
    [1, 'mgdl', 50, 'female', 68, 'G2'],
    [150, 'umol', 60, 'male', 45, 'G3a'],
  ])('%s %s at %s, %s, is %s (%s)', (creatinine, unit, ageYears, sex, egfr, stage) => {
    expect(estimateGfr({ creatinine, unit, ageYears, sex })).toMatchObject({ egfr, stage });
  });

  // Values from the tests of pharmaverse/admiral and InsightRX/clinPK.
  it.each([
    [1.09, 'mgdl', 55, 'male', 80, 0.5],
    [85, 'umol', 65, 'female', 66, 0.5],
    [96.3, 'umol', 55, 'male', 80.23, 0.05],
    [70, 'umol', 52, 'female', 89.72, 0.05],
    [0.8, 'mgdl', 80, 'female', 74, 0.5],
    [0.8, 'mgdl', 80, 'male', 89, 0.5],
  ])('%s %s at %s, %s, agrees with %s', (creatinine, unit, ageYears, sex, expected, margin) => {
    const { exact } = estimateGfr({ creatinine, unit, ageYears, sex });
    expect(Math.abs(exact - expected)).toBeLessThanOrEqual(margin);
  });

  it('shows a number that lies in the stage shown', () => {
    const input = fc.record({
      creatinine: fc.double({ min: 0.1, max: 20, noNaN: true }),
      unit: fc.constant('mgdl'),
      ageYears: fc.integer({ min: 18, max: 120 }),
      sex: fc.constantFrom('female', 'male'),
    });
    const agrees = ({ egfr, stage }) => stageOf(egfr) === stage;
    fc.assert(fc.property(input.map(estimateGfr), agrees), { seed: 1 });
  });

  it('cuts the decimal too', () => {
    expect(roundGfrDown(45.68, 1)).toBe(45.6);
  });
});

it.each([
  [90, 'G1'],
  [89.9, 'G2'],
  [60, 'G2'],
  [59.9, 'G3a'],
  [45, 'G3a'],
  [44.9, 'G3b'],
  [30, 'G3b'],
  [29.94, 'G4'],
  [15, 'G4'],
  [14.9, 'G5'],
])('%s is stage %s', (egfr, stage) => {
  expect(stageOf(egfr)).toBe(stage);
});

it.each([
  [8.8, 'umol', null],
  [1768, 'umol', null],
  [0.1, 'mgdl', null],
  [20, 'mgdl', null],
  [150, 'mgdl', 'creatinine_fits_umol'],
  [1.2, 'umol', 'creatinine_fits_mgdl'],
  [0.09, 'mgdl', 'out_of_range {"min":0.1,"max":20}'],
  [1769, 'umol', 'out_of_range {"min":8.8,"max":1768}'],
])('creatinine %s %s gives %s', (value, unit, expected) => {
  expect(creatinineProblem(value, unit)).toBe(expected);
});

describe('a stored result', () => {
  const entered = {
    creatinine: 150,
    unit: 'umol',
    ageYears: 60,
    sex: 'male',
    sampleDate: '2027-01-07',
    measuredAt: '2027-01-07T12:00:00+03:00',
  };

  it('is recomputed, and keeps the value as typed', () => {
    expect(egfrResultSchema.parse({ ...entered, egfr: 99, stage: 'G1' })).toMatchObject({
      creatinine: 150,
      egfr: 45,
      stage: 'G3a',
      measuredAt: '2027-01-07T09:00:00.000Z',
    });
  });

  it('is refused for a child', () => {
    const { error } = egfrResultSchema.safeParse({ ...entered, ageYears: 16 });
    expect(error.issues).toMatchObject([{ path: ['ageYears'], message: 'adult_only' }]);
  });
});
