import { expect, it } from 'vitest';
import { at, instantAt, medication, planned, TODAY } from '../../../test/sample-doses';
import { changesToday } from './remaining-today';

const times = ['08:00', '14:00', '20:00'];
const before = planned({ medications: [medication({ times })] });

it.each([
  [{ times: ['08:00', '14:00', '21:00'] }, ['none', 'altered']],
  [{ times: [...times, '23:00'] }, ['none', 'none', 'added']],
  [{ doseAmount: 3 }, ['altered', 'altered']],
  [{ status: 'paused' }, ['dropped', 'dropped']],
  [{ times: ['07:30', '14:00', '20:00'] }, []],
  [{ endDate: '2027-03-05' }, []],
])('shows what %j at noon does to the rest of today', (edit, changes) => {
  const medications = [medication({ times, regimenUpdatedAt: instantAt('12:00'), ...edit })];
  const after = planned({ ...before, medications, now: at('12:00') });
  expect(
    changesToday(before.doses, after.doses, TODAY, after.now).map((row) => row.change),
  ).toEqual(changes);
});
