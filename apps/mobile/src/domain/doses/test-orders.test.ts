import { expect, it } from 'vitest';
import { instantAt, TODAY } from '../../../test/sample-doses';
import { followTestOrders } from './test-orders';

const day = '2027-03-04';
const order = {
  id: 'order',
  revision: 1,
  isTacrolimusTest: true,
  testDate: day,
  withdrawnAt: null,
};
const labDay = { id: 'order', day, orderRevision: 1, cancelled: false, drawnAt: null };

it.each([
  ['plans a dated tacrolimus order', {}, null, [{ day }]],
  ['ignores another test', { isTacrolimusTest: false }, null, []],
  ['ignores an order with no date', { testDate: null }, null, []],
  ['ignores a past order', { testDate: '2027-02-28' }, null, []],
  ['moves with a new revision', { revision: 2, testDate: TODAY }, {}, [{ day: TODAY }]],
  ['cancels a withdrawn order', { withdrawnAt: instantAt('07:00') }, {}, [{ cancelled: true }]],
  ['keeps the patient’s cancellation', {}, { cancelled: true }, []],
  ['undoes nothing from a phone that is behind', {}, { orderRevision: 2, day: TODAY }, []],
])('%s', (_, ordered, known, written) => {
  const edits = followTestOrders(
    [{ ...order, ...ordered }],
    known ? [{ ...labDay, ...known }] : [],
    TODAY,
  );
  expect(edits.map(({ data }) => data)).toMatchObject(written);
});
