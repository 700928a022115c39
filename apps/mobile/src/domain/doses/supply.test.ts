import { expect, it } from 'vitest';
import { at, instantAt, medication, planned, TODAY } from '../../../test/sample-doses';
import { forecastSupply } from './supply';
import { supplyFormSchema } from './supply-form';

const { doses } = planned();
const forecast = (amount: number, fields = {}, events = doses) =>
  forecastSupply(
    medication({ supply: { amount, countedAt: instantAt('08:30') }, ...fields }),
    events,
    TODAY,
    at('09:00'),
  );

it.each([
  [16, '2027-03-09', false],
  [15, '2027-03-08', true],
  [1, TODAY, true],
])('finds that %d mg runs out on %s', (amount, runsOutOn, isLow) => {
  expect(forecast(amount)).toEqual({ left: amount, runsOutOn, isLow });
});

it.each([
  ['taken', '08:29', 10],
  ['taken', '08:31', 8],
  ['skipped', '08:31', 10],
])('after a count at 08:30, a dose %s at %s leaves %d', (status, time, left) => {
  expect(forecast(10, {}, [{ ...doses[0], status, actedAt: instantAt(time) }]).left).toBe(left);
});

it('gives no warning when tenths last exactly to the end of the course', () => {
  expect(forecast(0.3, { doseAmount: 0.1, endDate: '2027-03-04' }, [])).toMatchObject({
    runsOutOn: null,
  });
});

it('counts tablets in dose units, and needs their strength', () => {
  expect(supplyFormSchema(true).parse({ count: '50', perPiece: '0,5' })).toEqual({
    amount: 25,
    perPiece: 0.5,
  });
  expect(supplyFormSchema(true).safeParse({ count: '50', perPiece: '' }).success).toBe(false);
  expect(supplyFormSchema(false).parse({ count: '0', perPiece: '' })).toEqual({
    amount: 0,
    perPiece: null,
  });
});
