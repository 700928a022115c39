import { addDays, DAY_MS, toInstant } from '@glomera/shared';
import { expect, it } from 'vitest';
import { findingsToAdviseOn, leadingFindings } from './reading-advice';

const now = Date.parse('2027-03-01T09:00:00.000Z');
const context = { now, today: '2027-03-01', timeZone: 'UTC', transplantDate: null, targets: [] };

const saved = (id, fields, { daysOld = 0, savedMsAgo = 0 } = {}) => ({
  id,
  day: addDays(context.today, -daysOld),
  updatedAt: toInstant(now - savedMsAgo),
  ...fields,
});
const fever = (id, when) => saved(id, { type: 'temperature', value: 38.5, unit: 'celsius' }, when);
const advised = (kind, records) =>
  leadingFindings(findingsToAdviseOn(kind, records, context)).map(({ source }) => source);

it.each([
  [{ savedMsAgo: 3 * DAY_MS - 1 }, ['fever']],
  [{ savedMsAgo: 3 * DAY_MS }, []],
  [{ daysOld: 30 }, ['fever']],
  [{ daysOld: 31 }, []],
])('advises on a reading with %j: %j', (when, sources) => {
  expect(advised('vital', [fever('fever', when)])).toEqual(sources);
});

it('lets a normal reading end the advice on one from before yesterday', () => {
  const normal = { ...fever('normal'), value: 36.6 };
  expect(advised('vital', [fever('fever', { daysOld: 1 }), normal])).toEqual(['fever']);
  expect(advised('vital', [fever('fever', { daysOld: 2 }), normal])).toEqual([]);
});

it('names the newest of each kind, urgent ones first', () => {
  const pressure = saved('pressure', { type: 'pressure', systolic: 170, diastolic: 90 });
  expect(advised('vital', [fever('older'), fever('newer'), pressure])).toEqual([
    'newer',
    'pressure',
  ]);
});

it('advises on a third bad day, and leaves a Critical mark to its own advice', () => {
  const marks = [
    saved('first', { level: 'bad' }, { daysOld: 2 }),
    saved('second', { level: 'critical', criticalAt: toInstant(now - DAY_MS) }, { daysOld: 1 }),
    saved('third', { level: 'bad' }),
  ];
  expect(advised('wellbeing', marks)).toEqual(['third']);
});
