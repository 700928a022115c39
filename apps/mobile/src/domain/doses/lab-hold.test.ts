import { doseStatusAt } from '@glomera/shared';
import { expect, it } from 'vitest';
import { at, instantAt, medication, planned, TODAY } from '../../../test/sample-doses';
import { planReminders } from './plan-reminders';

const test = {
  id: 'test',
  day: TODAY,
  drawnAt: null,
  cancelled: false,
  orderRevision: null,
  updatedAt: '',
};
const medications = [
  medication({ name: 'Prograf', times: ['08:00', '20:00'] }),
  medication({ id: 'other', name: 'Omeprazole', critical: false }),
];
const waiting = planned({ medications, labDays: [test] });
const later = (time: string, fields: object) =>
  planned({ ...waiting, now: at(time), labDays: [{ ...test, ...fields }] });
const names = (doses) => doses.map(({ name }) => name).join();
const rings = (state, count: number) =>
  planReminders(state, 64)
    .upcoming.slice(0, count)
    .map((each) => [each.at, names(each.doses), names(each.waiting)]);

it('holds only that morning’s tacrolimus, and asks again if no draw is recorded', () => {
  expect(rings(waiting, 4)).toEqual([
    [at('08:00'), 'Omeprazole', 'Prograf'],
    [at('12:00'), '', 'Prograf'],
    [at('12:30'), '', 'Prograf'],
    [at('20:00'), 'Prograf', ''],
  ]);
  expect(doseStatusAt(waiting.doses[0], at('14:00'))).toBe('missed');
});

it('runs the reminder, the repeat and the missed time from the draw', () => {
  const drawn = later('10:29', { drawnAt: instantAt('10:30') });
  expect(rings(drawn, 2)).toEqual([
    [at('10:30'), 'Prograf', ''],
    [at('11:00'), 'Prograf', ''],
  ]);
  expect(['12:29', '12:30'].map((time) => doseStatusAt(drawn.doses[0], at(time)))).toEqual([
    'pending',
    'missed',
  ]);
});

it.each([
  ['07:30', '08:00'],
  ['17:00', '14:00'],
])('keeps a dose within the morning: a draw at %s makes it due at %s', (draw, due) => {
  expect(later(draw, { drawnAt: instantAt(draw) }).doses[0].dueAt).toBe(instantAt(due));
});

it.each([
  ['07:30', '08:00'],
  ['10:45', '10:45'],
])('frees the dose of a test cancelled at %s for %s, not as missed', (time, due) => {
  expect(later(time, { cancelled: true }).doses[0].dueAt).toBe(instantAt(due));
});

it('holds a dose that is already due when the test is entered', () => {
  const entered = planned({ ...planned({ medications }), now: at('08:15'), labDays: [test] });
  expect(entered.doses[0].labHold).toEqual({ usualAt: instantAt('08:00'), waiting: true });
});
