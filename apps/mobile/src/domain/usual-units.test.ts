import { expect, it } from 'vitest';
import { usualUnit } from './usual-units';

const MEASURES = ['hemoglobin', 'protein', 'temperature', 'weight'] as const;

it.each([
  ['ru', 'Europe/Moscow', 'umol', ['gl', 'gl', 'celsius', 'kg']],
  ['en', 'Europe/Berlin', 'mgdl', ['gdl', 'mgdl', 'celsius', 'kg']],
  ['en', 'America/Chicago', 'mgdl', ['gdl', 'mgdl', 'fahrenheit', 'lb']],
] as const)('in %s, %s and %s first offers %j', (locale, timeZone, creatinineUnit, units) => {
  const user = { locale, timeZone, creatinineUnit };
  expect(MEASURES.map((measure) => usualUnit(measure, user))).toEqual(units);
});
