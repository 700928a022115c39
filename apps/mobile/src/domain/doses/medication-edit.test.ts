import { isDoseChangeApplied } from '@glomera/shared';
import { expect, it } from 'vitest';
import { instantAt, medication, TODAY } from '../../../test/sample-doses';
import { editedMedication, riskyChange } from './medication-edit';

const opened = medication();

it.each([
  [{ doseAmount: 2.5 }, 'dose'],
  [{ doseUnit: 'g' }, 'dose'],
  [{ times: ['08:00', '20:00'] }, 'dose'],
  [{ steps: [{ from: '2027-04-01', amounts: [1] }] }, 'dose'],
  [{ doseAmount: 1, critical: false }, 'dose'],
  [{ times: ['09:00'] }, 'schedule'],
  [{ scheduleType: 'weekdays', weekdays: [1] }, 'schedule'],
  [{ endDate: '2027-04-01' }, 'schedule'],
  [{ critical: false }, 'flag'],
  [{ notes: 'With water', form: 'tablet' }, null],
])('warns of %j on a critical medication as %s', (edit, risk) => {
  expect(riskyChange(opened, medication(edit), TODAY)).toBe(risk);
  expect(
    riskyChange(medication({ critical: false }), medication({ ...edit, critical: false }), TODAY),
  ).toBeNull();
});

it('keeps a dose that arrived by sync when only the notes were edited', () => {
  const edit = {
    stored: medication({ doseAmount: 3 }),
    opened,
    edited: medication({ notes: 'With water' }),
  };
  expect(editedMedication(edit, TODAY)).toMatchObject({ doseAmount: 3, notes: 'With water' });
});

it('keeps the pause, and the supply unless its unit changes', () => {
  const stored = medication({
    status: 'paused',
    supply: { amount: 60, countedAt: instantAt('07:00') },
  });
  const edit = (fields) => editedMedication({ stored, opened, edited: medication(fields) }, TODAY);
  expect(edit({ doseAmount: 3 })).toMatchObject({ status: 'paused', supply: { amount: 60 } });
  expect(edit({ doseUnit: 'cap' }).supply).toBeNull();
});

it('counts an order as applied only with its amounts, and then for good', () => {
  const order = {
    id: 'order',
    revision: 1,
    doseChange: { doseUnit: 'mg', doses: [{ time: '08:00', amount: 3 }] },
  };
  const edit = (stored, doseAmount) =>
    editedMedication({ stored, opened, edited: medication({ doseAmount }), order }, TODAY);
  expect(isDoseChangeApplied(order, edit(opened, 4), TODAY)).toBe(false);
  expect(isDoseChangeApplied(order, edit(edit(opened, 3), 4), TODAY)).toBe(true);
  expect(isDoseChangeApplied({ ...order, revision: 2 }, edit(edit(opened, 3), 4), TODAY)).toBe(
    false,
  );
});
