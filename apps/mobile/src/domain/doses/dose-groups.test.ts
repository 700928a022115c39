import { expect, it } from 'vitest';
import { at, instantAt, medication, planned } from '../../../test/sample-doses';
import { changedAmountOf, dosesForHome, dosesForToday, isEarlyAt } from './dose-groups';

const times = ['08:00', '20:00'];
const { doses } = planned({ medications: [medication({ times })] });
const outline = (groups) => groups.map((group) => [group.at, group.state]);

it.each([
  ['07:59', '08:00', 'upcoming', []],
  ['09:59', '08:00', 'due', []],
  ['10:00', '20:00', 'upcoming', ['08:00']],
  ['03-02 08:00', '03-02 08:00', 'due', ['20:00', '08:00']],
  ['03-02 08:01', '03-02 08:00', 'due', ['20:00']],
])('at %s Home leads with %s as %s, and offers the missed %j', (now, first, state, missed) => {
  const home = dosesForHome(doses, at(now));
  expect(outline(home.current)).toEqual([[at(first), state]]);
  expect(home.missed.map((group) => group.at)).toEqual(missed.map(at));
});

it('keeps an answered group in place for ten minutes', () => {
  const answered = [
    { ...doses[0], status: 'taken', answeredAt: instantAt('08:00') },
    ...doses.slice(1),
  ];
  expect(outline(dosesForHome(answered, at('08:09')).current)).toEqual([[at('08:00'), 'done']]);
  expect(outline(dosesForHome(answered, at('08:10')).current)).toEqual([[at('20:00'), 'upcoming']]);
});

it('lists yesterday’s open doses before today’s', () => {
  const today = { from: instantAt('03-02 00:00'), to: instantAt('03-03 00:00') };
  const groups = dosesForToday(doses, today, at('03-02 09:00'));
  expect(groups.map((group) => group.at)).toEqual(['20:00', '03-02 08:00', '03-02 20:00'].map(at));
});

it('asks first only more than two hours early', () => {
  expect(['05:59', '06:00'].map((now) => isEarlyAt(doses[0], at(now)))).toEqual([true, false]);
});

it('tells when the amount of an unanswered dose has changed', () => {
  const changed = medication({ times, doseAmount: 3 });
  expect(changedAmountOf(doses[0], changed)).toEqual({ amount: 3, unit: 'mg' });
  expect(changedAmountOf({ ...doses[0], status: 'taken' }, changed)).toBeNull();
  expect(changedAmountOf(doses[0], medication({ times }))).toBeNull();
});
