import { describe, expect, it } from 'vitest';
import { medication, TODAY } from '../../../test/sample-doses';
import { blankFields, fieldsOf, isDoseRetyped, secondTime } from './medication-fields';
import { medicationFormSchema } from './medication-form';

const filled = { ...blankFields(TODAY), name: ' Prograf ', doseAmount: '2' };
const read = (fields) => medicationFormSchema().safeParse({ ...filled, ...fields });
const times = (...all: string[]) => all.map((time, index) => ({ time, amount: String(index + 1) }));

it.each([
  [{ name: ' ' }, 'name', 'required'],
  [{ doseAmount: '0' }, 'doseAmount', 'not_positive'],
  [{ doseAmount: '1,000' }, 'doseAmount', 'ambiguous_thousands'],
  [{ times: times('08:00', '8') }, 'times.1.time', 'duplicate_time'],
  [{ times: times('25:00') }, 'times.0.time', 'not_a_time'],
  [{ scheduleType: 'weekdays' }, 'weekdays', 'no_weekday'],
  [{ scheduleType: 'interval', intervalDays: '1' }, 'intervalDays', 'too_small'],
  [{ endDate: '28.02.2027' }, 'endDate', 'end_before_start'],
  [{ steps: [{ from: TODAY, amounts: ['1'] }] }, 'steps.0.from', 'steps_out_of_order'],
  [{ steps: [{ from: '2027-03-08', amounts: [''] }] }, 'steps.0.amounts.0', 'required'],
])('refuses %j at its field', (fields, path, code) => {
  const [issue] = read(fields).error!.issues;
  expect([issue.path.join('.'), issue.message]).toEqual([path, expect.stringContaining(code)]);
});

it('collapses repeated spaces in the name', () => {
  expect(read({ name: ' Vitamin   D ' }).data?.name).toBe('Vitamin D');
});

it('names every mistake at once', () => {
  const steps = [{ from: '', amounts: [''] }];
  const { error } = read({
    name: '',
    scheduleType: 'weekdays',
    times: times('', 'x'),
    startDate: '',
    steps,
  });
  expect([...new Set(error!.issues.map(({ path }) => path[0]))].sort().join()).toBe(
    'name,startDate,steps,times,weekdays',
  );
});

it.each(['.5', ',5', '0,5', ' 0.50 '])('reads the dose %j as a half', (doseAmount) => {
  expect(read({ doseAmount }).data).toMatchObject({
    name: 'Prograf',
    doseAmount: 0.5,
    notes: null,
  });
});

it('keeps each amount with its time when it orders them', () => {
  const steps = [{ from: '8.3.2027', amounts: ['3', '4'] }];
  expect(read({ amountsDiffer: true, times: times('20', '8.30'), steps }).data).toMatchObject({
    doseAmount: 2,
    times: ['08:30', '20:00'],
    slots: [{ amount: null }, { amount: 1 }],
    steps: [{ from: '2027-03-08', amounts: [4, 3] }],
  });
});

it.each([
  ['Адваграф', false, 'tacrolimus'],
  ['Unheard-of brand', true, 'tacrolimus'],
  ['Unheard-of brand', false, null],
  ['Omeprazole', true, 'omeprazole'],
])('records the substance of %s', (name, isTacrolimus, substance) => {
  expect(read({ name, isTacrolimus }).data?.substance).toBe(substance);
});

describe('the fields', () => {
  const steps = [
    { from: TODAY, amounts: [1.5] },
    { from: '2027-03-08', amounts: [1] },
  ];
  const fields = fieldsOf(medication({ steps }), TODAY, String);

  it('show a taper from where it stands today', () => {
    expect(fields).toMatchObject({
      doseAmount: '1.5',
      steps: [{ from: '2027-03-08', amounts: ['1'] }],
    });
  });

  it('take the amounts of an order, at the patient’s own times', () => {
    const order = {
      doseUnit: 'mg',
      doses: [
        { time: '20:00', amount: 2 },
        { time: '08:00', amount: 1 },
      ],
    };
    const filledIn = fieldsOf(medication({ times: ['09:00', '21:00'] }), TODAY, String, order);
    expect(filledIn).toMatchObject({ amountsDiffer: true, times: times('09:00', '21:00') });
  });

  it('tell a new dose from a new spelling', () => {
    const retyped = [{ doseAmount: '1,50' }, { doseAmount: '15' }, { doseUnit: 'g' }];
    expect(retyped.map((change) => isDoseRetyped(fields, { ...fields, ...change }))).toEqual([
      false,
      true,
      true,
    ]);
  });

  it('offer a second time twelve hours on', () => {
    expect(['8.30', '21:00', ''].map(secondTime)).toEqual(['20:30', '09:00', '']);
  });
});
