import { describe, expect, it } from 'vitest';
import { RECORD_SCHEMAS, type Entity } from '../records/kinds';
import { addDays } from '../time/days';
import { findingsOf } from './check';
import { checkReadings, type PatientContext, type ReadingKind } from './reading-checks';

const TODAY = '2027-03-01';
const ago = (days: number) => addDays(TODAY, -days);
const at = (days: number, time = '08:00') => `${ago(days)}T${time}:00.000Z`;

function find(kind: ReadingKind, inputs: object[], context: Partial<PatientContext> = {}) {
  const records = inputs.map((input, index): Entity<ReadingKind> => ({
    ...RECORD_SCHEMAS[kind].parse(input),
    id: `r${index}`,
    updatedAt: at(0),
  }));
  const usual = { today: TODAY, timeZone: 'UTC', transplantDate: null, targets: [] };
  return findingsOf(checkReadings(kind, records, { ...usual, ...context }), TODAY);
}

const result = (days: number, creatinine: number, time?: string) => ({
  creatinine,
  unit: 'mgdl',
  ageYears: 50,
  sex: 'male',
  sampleDate: ago(days),
  measuredAt: at(days, time),
});
const vital = (days: number, fields: object) => ({
  day: ago(days),
  time: '08:00',
  measuredAt: at(days),
  ...fields,
});

describe('creatinine', () => {
  it('counts samples two days apart as within 48 hours, whenever they were typed in', () => {
    expect(find('egfr', [result(2, 2, '06:00'), result(0, 2.3, '22:00')])).toMatchObject([
      { source: 'r1', level: 'urgent', reason: { over: 'two_days' } },
    ]);
    expect(find('egfr', [result(3, 2, '23:00'), result(0, 2.3, '01:00')])).toEqual([]);
  });

  it('leaves out results from before the transplant, once it has taken place', () => {
    const results = [result(100, 1), result(0, 2)];
    const found = [100, 99, -1].map(
      (days) => find('egfr', results, { transplantDate: ago(days) }).length,
    );
    expect(found).toEqual([1, 0, 1]);
  });

  it('raises a reading of 30 days ago, and takes an older one as history', () => {
    expect(find('egfr', [result(90, 1), result(30, 2)])).toHaveLength(1);
    expect(find('egfr', [result(90, 1), result(31, 2)])).toEqual([]);
  });
});

describe('tacrolimus', () => {
  const targets = [{ from: ago(10), min: 6, max: 10 }];
  const level = (typed: string, beforeMorningDose: boolean | null = true, days = 0) => ({
    type: 'tacrolimus',
    takenAt: ago(days),
    values: { level: typed },
    beforeMorningDose,
  });

  it.each([
    ['5,9', ['below']],
    ['6', []],
    ['10', []],
    ['10.1', ['above']],
    ['<2', ['below']],
  ])('judges a trough of %s as %j', (typed, sides) => {
    expect(find('lab', [level(typed)], { targets })).toMatchObject(
      sides.map((side) => ({ level: 'watch', reason: { side, min: 6, max: 10 } })),
    );
  });

  it('needs a target on the day of the draw', () => {
    expect(find('lab', [level('40')])).toEqual([]);
    expect(find('lab', [level('40', true, 11), level('40', true, 10)], { targets })).toMatchObject([
      { source: 'r1' },
    ]);
  });

  it('lets pass a level drawn after the dose, but not one of unknown timing', () => {
    expect(find('lab', [level('20', false), level('20', null)], { targets })).toMatchObject([
      { source: 'r1' },
    ]);
  });
});

describe('vitals', () => {
  it.each([
    [37.9, 'celsius', undefined],
    [38, 'celsius', 'urgent'],
    [100.3, 'fahrenheit', undefined],
    [100.4, 'fahrenheit', 'urgent'],
  ])('judges %f %s as %s', (value, unit, level) => {
    expect(find('vital', [vital(0, { type: 'temperature', value, unit })])[0]?.level).toBe(level);
  });

  it.each([
    [159, 100, []],
    [160, 80, ['above']],
    [140, 101, ['above']],
    [90, 60, []],
    [89, 60, ['below']],
  ])('judges %i/%i as %j', (systolic, diastolic, sides) => {
    expect(find('vital', [vital(0, { type: 'pressure', systolic, diastolic })])).toMatchObject(
      sides.map((side) => ({ level: 'watch', reason: { side } })),
    );
  });

  it.each([
    [1, 64, 'kg', []],
    [1, 64.1, 'kg', ['day']],
    [2, 64.1, 'kg', []],
    [7, 65.3, 'kg', []],
    [7, 65.4, 'kg', ['week']],
    [8, 65.4, 'kg', []],
    [1, 141.3, 'lb', []],
    [1, 141.4, 'lb', ['day']],
  ])('judges 63.1 kg followed after %i days by %f %s as %j', (days, value, unit, periods) => {
    const weights = [
      vital(days, { type: 'weight', value: 63.1, unit: 'kg' }),
      vital(0, { type: 'weight', value, unit }),
    ];
    expect(find('vital', weights)).toMatchObject(
      periods.map((within) => ({ level: 'watch', reason: { within } })),
    );
  });
});

describe('well-being', () => {
  it.each([
    [['bad', 'bad'], 0],
    [['bad', 'bad', 'bad'], 1],
    [['bad', 'critical', 'bad'], 1],
    [['bad', 'normal', 'bad', 'bad'], 0],
    [['bad', 'bad', null, 'bad'], 0],
  ])('finds in the days %j %i runs of three', (levels, runs) => {
    const entries = levels.flatMap((level, index) => (level ? { day: ago(5 - index), level } : []));
    expect(find('wellbeing', entries)).toHaveLength(runs);
  });

  it("finds a Critical mark that was replaced, with its time on the patient's clock", () => {
    const entry = { day: TODAY, level: 'good', criticalAt: at(0, '04:52') };
    expect(find('wellbeing', [entry], { timeZone: 'Europe/Moscow' })).toMatchObject([
      { kind: 'critical_mark', level: 'urgent', reason: { time: '07:52' } },
    ]);
  });
});
