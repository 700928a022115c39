import { expect, it } from 'vitest';
import { vitalSchema } from '../records/vital';
import { vitalTrend } from './vital-trends';

const newestFirst = [
  { type: 'temperature', value: 37, unit: 'celsius' },
  { type: 'pressure', systolic: 130, diastolic: 85 },
  { type: 'temperature', value: 100.4, unit: 'fahrenheit' },
  { type: 'pressure', systolic: 120, diastolic: 80, pulse: 64 },
].map((reading, index) => {
  const day = `2027-03-0${9 - index}`;
  const when = { day, time: '08:00', measuredAt: `${day}T08:00:00.000Z` };
  return { ...vitalSchema.parse({ ...reading, ...when }), id: day, updatedAt: when.measuredAt };
});

it.each([
  ['temperature', 'celsius', [{ value: 38 }, { value: 37 }]],
  [
    'pressure',
    'mmhg',
    [
      { value: 120, second: 80 },
      { value: 130, second: 85 },
    ],
  ],
  ['pulse', 'bpm', [{ value: 64, second: undefined }]],
  ['weight', undefined, []],
] as const)('charts %s oldest first, in the unit of the newest', (series, unit, points) => {
  const trend = vitalTrend(newestFirst, series);
  expect([trend.unit, trend.points]).toMatchObject([unit, points]);
});
