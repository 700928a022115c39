import { expect, it } from 'vitest';
import { amountsOnTopOf, instructionFormSchema, isLargeChange } from './instruction-form';

const doseChange = {
  medicationId: '5d1c3f0e-6f0b-4d58-9d8e-0c1f2a3b4c5d',
  name: 'Tacrolimus',
  doseUnit: 'mg',
  doses: ['08:00', '20:00'].map((time, index) => ({
    slotKey: `t${index}`,
    time,
    previousAmount: 3,
    amount: 3,
  })),
};
const typed = {
  type: 'dose_change',
  title: 'Lower',
  body: '',
  doseChange,
  testDate: '',
  isTacrolimusTest: false,
};
const read = (fields: object) =>
  instructionFormSchema('2027-01-07').safeParse({ amounts: [], ...typed, ...fields });
const problems = (fields: object) =>
  read(fields).error?.issues.map(({ path, message }) => `${path.join('.')} ${message}`);

it('reads a decimal comma', () => {
  expect(read({ amounts: ['3', '2,5'] }).data?.doseChange?.doses).toMatchObject([
    { previousAmount: 3, amount: 3 },
    { previousAmount: 3, amount: 2.5 },
  ]);
});

it('names the field that is wrong', () => {
  expect(problems({ amounts: ['3', '0'] })).toEqual(['amounts.1 not_positive']);
  expect(problems({ amounts: ['3', '3'] })).toEqual(['amounts.0 dose_unchanged']);
  expect(problems({ type: 'test_order', testDate: '2027-01-06' })).toEqual(['testDate past_date']);
});

it('leaves out what was typed for another type', () => {
  expect(
    read({ type: 'general', amounts: ['x', ''], testDate: 'soon', isTacrolimusTest: true }).data,
  ).toMatchObject({
    doseChange: null,
    testDate: null,
    isTacrolimusTest: false,
  });
});

it.each([
  ['6', false],
  ['1.5', false],
  ['25', true],
  ['0.25', true],
])('judges 3 to %s as large: %s', (amount, isLarge) => {
  expect(isLargeChange(read({ amounts: ['3', amount] }).data!.doseChange!)).toBe(isLarge);
});

it('lets an amendment repeat amounts that the patient has applied', () => {
  const schema = instructionFormSchema('2027-01-07', { isAmendment: true });
  expect(schema.safeParse({ ...typed, amounts: ['3', '3'] }).success).toBe(true);
});

it('follows the patient’s later edit, except where the doctor typed an amount', () => {
  const doses = doseChange.doses.map((dose) => ({ ...dose, previousAmount: 4, amount: 4 }));
  const fields = { doseChange, amounts: ['3', '2,5'] };
  expect(amountsOnTopOf({ ...doseChange, doses }, fields, String)).toEqual(['4', '2,5']);
  const inAnotherUnit = { ...doseChange, doses, doseUnit: 'mL' };
  expect(amountsOnTopOf(inAnotherUnit, fields, String)).toEqual(['4', '4']);
});
