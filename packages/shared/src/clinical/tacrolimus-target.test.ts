import { describe, expect, it } from 'vitest';
import { addDays } from '../time/days';
import {
  sideOfTarget,
  tacrolimusTargetSchema,
  targetOn,
  timeInRange,
  troughVariability,
} from './tacrolimus-target';

const day = (count: number) => addDays('2027-01-01', count);
const everyTenDays = (...levels: number[]) =>
  levels.map((level, index) => ({ day: day(index * 10), level }));
const target = { from: day(0), min: 6, max: 10 };

describe('a tacrolimus target', () => {
  it('holds from its day until the next one', () => {
    const next = { from: day(10), min: 4, max: 8 };
    const found = [-1, 0, 9, 10].map((count) => targetOn([target, next], day(count)));
    expect(found).toEqual([null, target, target, next]);
  });

  it('needs its upper limit above its lower', () => {
    const { error } = tacrolimusTargetSchema.safeParse({ ...target, max: 6 });
    expect(error?.issues).toMatchObject([{ path: ['max'], message: 'not_above_lower' }]);
  });

  it.each([
    [undefined, 5.9, 'below'],
    [undefined, 6, null],
    [undefined, 10, null],
    [undefined, 10.1, 'above'],
    ['<', 6, 'below'],
    ['<=', 6, null],
    ['<', 12, null],
    ['>=', 10, null],
    ['>', 10, 'above'],
    ['>', 2, null],
  ] as const)('places %s %f as %s', (comparator, value, side) => {
    expect(sideOfTarget({ value, comparator }, target)).toBe(side);
  });
});

describe('trough statistics', () => {
  it('gives the sample deviation over the mean, from three troughs on', () => {
    expect(troughVariability(everyTenDays(6, 10))).toBeNull();
    expect(troughVariability(everyTenDays(6, 8, 10))).toBe(25);
    expect(troughVariability(everyTenDays(0, 0, 0))).toBeNull();
  });

  it.each([
    [[4, 8], 50],
    [[12, 4], 50],
    [[7, 7], 100],
    [[3, 3], 0],
    [[8, 8, 16], 62.5],
  ])('finds troughs of %j in range %f percent of the time', (levels, percent) => {
    expect(timeInRange(everyTenDays(...levels), [target])).toBeCloseTo(percent);
  });

  it('follows a target that changes between two troughs', () => {
    const lowered = { from: day(3), min: 4, max: 6 };
    expect(timeInRange(everyTenDays(8, 8), [target, lowered])).toBeCloseTo(30);
  });

  it('counts only days that have a target and lie between troughs', () => {
    expect(timeInRange(everyTenDays(4, 8), [{ ...target, from: day(5) }])).toBeCloseTo(100);
    expect(timeInRange(everyTenDays(4, 8), [])).toBeNull();
    expect(timeInRange(everyTenDays(8), [target])).toBeNull();
  });
});
