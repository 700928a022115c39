import { expect, it } from 'vitest';
import { newestDoseOrders } from './dose-change';

const order = (id: string, medicationId: string, withdrawnAt: string | null = null) => ({
  ...{ id, revision: 1, withdrawnAt, doseChange: { medicationId } },
  revisedAt: `2027-03-0${id}T08:00:00.000Z`,
});

it('offers each drug’s newest order that is not withdrawn', () => {
  const orders = [
    order('2', 'a'),
    order('1', 'a'),
    order('3', 'a', '2027-03-04T08:00:00.000Z'),
    order('4', 'b'),
  ];
  expect(
    newestDoseOrders([...orders, { ...order('5', 'b'), doseChange: null }]).map(({ id }) => id),
  ).toEqual(['2', '4']);
});
