import { describe, expect, it } from 'vitest';
import { at, instantAt, medication, planned, TODAY } from '../../../test/sample-doses';
import { planDoses } from './plan-doses';

const dueTimes = ({ doses }, day = TODAY) =>
  doses.filter((dose) => dose.day === day).map((dose) => dose.dueAt);

function savedAt(time: string, fields = {}, state = {}) {
  return planned({
    ...state,
    now: at(time),
    medications: [medication({ regimenUpdatedAt: instantAt(time), ...fields })],
  });
}

it.each([
  ['08:00', '03-27', '07:00'],
  ['08:00', '03-28', '06:00'],
  ['02:30', '03-28', '01:30'],
  ['02:30', '10-31', '00:30'],
])('makes one dose of %s in Berlin on %s, at %s UTC', (time, day, utc) => {
  const plan = savedAt(`${day.slice(0, 2)}-20 12:00`, { times: [time] }, { zone: 'Europe/Berlin' });
  expect(dueTimes(plan, `2027-${day}`)).toEqual([`2027-${day}T${utc}:00.000Z`]);
});

it('plans 14 days ahead, nothing before the save, and nothing twice', () => {
  const plan = savedAt('08:01', { times: ['08:00', '20:00'] });
  expect(plan.doses).toHaveLength(28);
  expect(dueTimes(plan)).toEqual([instantAt('20:00')]);
  expect(planDoses(plan)).toEqual([]);
});

describe('a schedule', () => {
  const course = {
    doseAmount: 20,
    startDate: '2027-02-01',
    regimenUpdatedAt: instantAt('01-31 07:00'),
  };

  it.each([
    [
      'steps',
      [{ ...course, endDate: '2027-02-09', steps: [{ from: '2027-02-08', amounts: [15] }] }],
    ],
    [
      'two courses',
      [
        { ...course, endDate: '2027-02-07' },
        { ...course, id: 'next', doseAmount: 15, startDate: '2027-02-08', endDate: '2027-02-09' },
      ],
    ],
  ])('tapers by %s with one dose a day, through its end date', (_, courses) => {
    const { doses } = planned({ now: at('01-31 07:00'), medications: courses.map(medication) });
    expect(doses.map(({ day, doseAmount }) => `${day.slice(-1)}:${doseAmount}`).join(' ')).toBe(
      '1:20 2:20 3:20 4:20 5:20 6:20 7:20 8:15 9:15',
    );
  });

  it('keeps the rhythm of every other day through edits', () => {
    const rhythm = { scheduleType: 'interval', intervalDays: 2, startDate: '2027-01-30' };
    const edited = savedAt(
      '01-31 07:00',
      { ...rhythm, notes: 'With food' },
      savedAt('01-30 07:00', rhythm),
    );
    expect(edited.doses.slice(0, 3).map(({ day }) => day)).toEqual([
      '2027-01-30',
      '2027-02-01',
      '2027-02-03',
    ]);
  });

  it('follows weekdays, with an amount for each time', () => {
    const slots = [{ key: 'a' }, { key: 'b', amount: 2.5 }];
    const { doses } = savedAt('07:00', {
      scheduleType: 'weekdays',
      weekdays: [7],
      times: ['08:00', '20:00'],
      slots,
    });
    expect(doses.map(({ day, doseAmount }) => `${day.slice(-2)}:${doseAmount}`).join(' ')).toBe(
      '07:2 07:2.5 14:2 14:2.5',
    );
  });
});

describe('a time moved into the past', () => {
  it('keeps today’s dose at its old time', () => {
    expect(dueTimes(savedAt('07:45', { times: ['07:30'] }, planned()))).toEqual([
      instantAt('08:00'),
    ]);
  });

  it('drops it where it would come just before the next one', () => {
    const before = savedAt('07:00', { times: ['23:00'] });
    expect(dueTimes(savedAt('12:00', { times: ['00:30'] }, before))).toEqual([]);
  });
});

it('leaves an unanswered dose the amount that it was due with', () => {
  const { doses } = savedAt('08:10', { doseAmount: 3 }, planned());
  expect(doses.slice(0, 2).map((dose) => dose.doseAmount)).toEqual([2, 3]);
});

it('takes back the misses that a phone made before it heard of a pause', () => {
  const paused = medication({ status: 'paused', regimenUpdatedAt: instantAt('12:00') });
  const { doses } = planned({ ...planned(), medications: [paused], now: at('03-05 12:00') });
  expect(doses.map(({ day }) => day)).toEqual([TODAY]);
});
