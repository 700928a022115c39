import { expect, it } from 'vitest';
import { at, medication, planned, TODAY } from '../../../test/sample-doses';
import { planReminders } from './plan-reminders';

const planFor = (fields) => planReminders(planned({ medications: [medication(fields)] }), 64);
const outline = (reminders) => reminders.map((reminder) => [reminder.kind, reminder.at]);

it('repeats only a critical dose, and asks for nothing once a course is covered', () => {
  const [due, repeat] = [
    ['due', at('08:00')],
    ['repeat', at('08:30')],
  ];
  expect(outline(planFor({ endDate: TODAY }).upcoming)).toEqual([due, repeat]);
  expect(outline(planFor({ endDate: TODAY, critical: false }).upcoming)).toEqual([due]);
  expect(planFor({ endDate: TODAY }).setUntil).toBeNull();
});

it.each([64, 450])(
  'fits ten medications at four times each into %i places, nearest first',
  (capacity) => {
    const medications = [...'0123456789'].map((id) =>
      medication({
        id,
        critical: false,
        times: ['08', '12', '16', '20'].map((hour) => `${hour}:0${id}`),
      }),
    );
    const state = planned({ medications });
    const dueTimes = state.doses.map(({ dueAt }) => Date.parse(dueAt)).sort();
    const { upcoming, setUntil } = planReminders(state, capacity);
    const armed = upcoming.filter(({ kind }) => kind === 'due').map((reminder) => reminder.at);

    expect(state.doses).toHaveLength(560);
    expect(upcoming).toHaveLength(capacity);
    expect([...armed, setUntil]).toEqual(dueTimes.slice(0, capacity - 2));
    expect(outline(upcoming).at(-2)).toEqual(['ended', setUntil]);
  },
);

it('asks to open the app before a first dose that is weeks away', () => {
  expect(outline(planFor({ startDate: '2027-04-10' }).upcoming)).toEqual([
    ['ending', at('04-09 08:00')],
    ['ended', at('04-10 08:00')],
    ['ended', at('04-11 08:00')],
  ]);
});
