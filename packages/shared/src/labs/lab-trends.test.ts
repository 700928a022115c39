import { expect, it } from 'vitest';
import { labResultSchema } from '../records/lab-result';
import { labTrend } from './lab-trends';

const sampleLab = (fields: object) => ({
  ...labResultSchema.parse({ type: 'tacrolimus', takenAt: '2027-03-01', ...fields }),
  id: '',
  updatedAt: '',
});

it('charts sheets of two countries oldest first, in the unit of the newest', () => {
  const labs = [
    sampleLab({ type: 'cbc', takenAt: '2027-02-01', values: { hemoglobin: '12.8 g/dL' } }),
    sampleLab({ type: 'cbc', takenAt: '2027-03-01', values: { wbc: '6' } }),
    sampleLab({ type: 'cbc', takenAt: '2027-01-01', values: { hemoglobin: '117' } }),
  ];
  expect(labTrend(labs, 'hemoglobin', 'ru')).toMatchObject({
    unit: 'gdl',
    points: [
      { at: '2027-01-01', value: 11.7, text: '11,7', hollow: false },
      { at: '2027-02-01', value: 12.8, text: '12,8', hollow: false },
    ],
  });
});

it.each([
  [true, false],
  [false, true],
  [null, true],
])('with a draw before the dose %s, a level is off the line: %s', (beforeMorningDose, hollow) => {
  const lab = sampleLab({ values: { level: '<2' }, beforeMorningDose });
  expect(labTrend([lab], 'level', 'en').points).toMatchObject([{ text: '<2', hollow }]);
});
