import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DAY_MS, toInstant } from '../time/clock';
import { creatinineRise } from './creatinine-rise';
import { creatinineToMgdl, estimateGfr } from './egfr';

const NOW = Date.parse('2027-03-01T08:00:00Z');

/** Earlier results are `[days ago, mg/dL]`, oldest first. */
const judge = (earlier: number[][], latest: number) =>
  creatinineRise(
    [...earlier, [0, latest]].map(([daysAgo, creatinineMgdl]) => ({
      measuredAt: toInstant(NOW - daysAgo! * DAY_MS),
      creatinineMgdl: creatinineMgdl!,
    })),
  );

describe('creatinineRise', () => {
  it('needs an earlier result from the last 365 days', () => {
    expect(creatinineRise([])).toBeNull();
    expect(judge([], 9)).toBeNull();
    expect(judge([[366, 1]], 9)).toBeNull();
    expect(judge([[365, 1]], 9)?.level).toBe('urgent');
  });

  it.each([
    [1.37, undefined],
    [1.375, 'watch'],
    [1.64, 'watch'],
    [1.65, 'urgent'],
  ])('judges %f over a baseline of 1.1 as %s', (latest, level) => {
    expect(judge([[30, 1.1]], latest)?.level).toBe(level);
  });

  it('is urgent for 0.3 mg/dL within 48 hours, whatever floating point makes of it', () => {
    expect(judge([[2, 0.9]], 1.2)).toEqual({
      level: 'urgent',
      over: 'two_days',
      fromMgdl: 0.9,
      creatinineMgdl: 1.2,
    });
    expect(judge([[2, 2]], 2.29)).toBeNull();
    expect(judge([[2.01, 2]], 2.3)).toBeNull();
  });

  // prettier-ignore
  it('is urgent at 1.5 times any result of the last 7 days', () => {
    const withDip = (daysAgo: number) => [[60, 1.5], [30, 1.5], [daysAgo, 1], [5, 1.5], [4, 1.5]];
    expect(judge(withDip(7), 1.5)).toMatchObject({ level: 'urgent', over: 'week', fromMgdl: 1 });
    expect(judge(withDip(7), 1.49)).toBeNull();
    expect(judge(withDip(8), 1.5)).toBeNull();
  });

  // prettier-ignore
  it('takes the lower of the two medians as the baseline', () => {
    const recovered = [[90, 4], [80, 4], [70, 3], [60, 3], [30, 1.2], [20, 1.1], [10, 1.3]];
    expect(judge(recovered, 1.5)).toMatchObject({ level: 'watch', fromMgdl: 1.2 });
    const creeping = [[300, 1], [200, 1], [100, 1.5], [8, 1.5], [7, 1.6], [4, 1.6]];
    expect(judge(creeping, 1.6)).toMatchObject({ level: 'watch', fromMgdl: 1.25 });
  });

  it('flags a rise that stays within one stage', () => {
    const stage = (creatinine: number) =>
      estimateGfr({ creatinine, unit: 'umol', ageYears: 62, sex: 'male' }).stage;
    expect([stage(155), stage(205)]).toEqual(['G3b', 'G3b']);
    const [before, after] = [creatinineToMgdl(155, 'umol'), creatinineToMgdl(205, 'umol')];
    expect(judge([[30, before]], after)?.level).toBe('watch');
  });

  it('never judges a higher result as less serious', () => {
    const mgdl = fc.integer({ min: 10, max: 600 }).map((hundredths) => hundredths / 100);
    const history = fc.array(fc.tuple(fc.nat(400), mgdl));
    fc.assert(
      fc.property(history, mgdl, mgdl, (earlier, value, more) => {
        earlier.sort(([one], [other]) => other - one);
        const rank = (latest: number) =>
          [undefined, 'watch', 'urgent'].indexOf(judge(earlier, latest)?.level);
        expect(rank(value + more)).toBeGreaterThanOrEqual(rank(value));
      }),
      { seed: 6 },
    );
  });
});
