import fc from 'fast-check';
import { expect, it } from 'vitest';
import { toInstant } from '../time/clock';
import { addDays } from '../time/days';
import { layOutChart } from './chart-layout';

const lay = (data) => layOutChart(data, 330, 0);

it('spaces points by time, not by count', () => {
  const days = ['2027-01-01', '2027-01-02', '2027-01-11'];
  const [a, b, c] = days.map(lay({ points: days.map((at) => ({ at, value: 50 })) }).x);
  expect((c - a) / (b - a)).toBeCloseTo(10);
});

it('marks the months of a quarter', () => {
  const { timeTicks } = lay({ points: [{ at: '2027-01-07', value: 52 }], from: '2026-10-10' });
  expect(timeTicks.ticks.map((at) => toInstant(at).slice(0, 10))).toEqual([
    '2026-11-01',
    '2026-12-01',
    '2027-01-01',
  ]);
});

it('shows a lone point against the band that applied on its day', () => {
  const current = { label: '6–10', tone: 'steady', min: 6, max: 10, from: '2027-01-01' };
  const past = { ...current, max: 15, from: '2026-06-01', until: '2027-01-01' };
  const layout = lay({ points: [{ at: '2027-01-07', value: 4 }], bands: [past, current] });
  expect(layout.bands).toEqual([current]);
  expect(layout.x(current.from)).toBeLessThan(layout.plot.left);
  expect(layout.y(10)).toBeGreaterThan(layout.plot.top);
});

it('keeps any series inside the plot, with a few labels on each axis', () => {
  const reading = fc.tuple(fc.nat(9000), fc.nat(150_000));
  fc.assert(
    fc.property(fc.array(reading, { minLength: 1 }), (readings) => {
      const points = readings.map(([day, tenths]) => ({
        at: addDays('2002-01-01', day),
        value: tenths / 10,
      }));
      const { x, y, plot, valueTicks, timeTicks } = lay({ points });
      const inside = ({ at, value }) =>
        x(at) > plot.left && x(at) < plot.right && y(value) >= plot.top && y(value) <= plot.bottom;
      expect(points.every(inside)).toBe(true);
      expect([1, 2, 3, 4, 5]).toContain(timeTicks.ticks.length);
      expect([2, 3, 4, 5, 6, 7]).toContain(valueTicks.length);
    }),
    { seed: 7, numRuns: 300 },
  );
});
