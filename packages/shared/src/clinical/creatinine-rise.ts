import { DAY_MS, HOUR_MS, type Instant } from '../time/clock';
import { isAtLeast, median } from './statistics';

export const BASELINE_DAYS = 365;
const RECENT_DAYS = 7;
const ACUTE_MS = 48 * HOUR_MS;
const ACUTE_RISE_MGDL = 0.3;
const URGENT_RATIO = 1.5;
const WATCH_RATIO = 1.25;

interface CreatinineResult {
  measuredAt: Instant;
  creatinineMgdl: number;
}

interface CreatinineRise {
  level: 'watch' | 'urgent';
  /** What the result rose from: the baseline, or the lowest result of that period. */
  over: 'baseline' | 'week' | 'two_days';
  fromMgdl: number;
  creatinineMgdl: number;
}

/** Judges the last of `results`, which run oldest first. */
export function creatinineRise(results: readonly CreatinineResult[]): CreatinineRise | null {
  const latest = results.at(-1);
  if (!latest) return null;
  const { creatinineMgdl } = latest;
  const measuredAt = Date.parse(latest.measuredAt);
  const earlier = results
    .slice(0, -1)
    .map((result) => {
      const ms = measuredAt - Date.parse(result.measuredAt);
      return { mgdl: result.creatinineMgdl, ms, days: Math.floor(ms / DAY_MS) };
    })
    .filter(({ days }) => days <= BASELINE_DAYS);
  const values = (group: typeof earlier): number[] => group.map(({ mgdl }) => mgdl);

  // The lowest of nothing is Infinity, which no result rises above.
  const baseline = Math.min(
    ...[earlier.filter(({ days }) => days > RECENT_DAYS), earlier.slice(-3)]
      .filter((group) => group.length > 0)
      .map((group) => median(values(group))),
  );
  const week = Math.min(...values(earlier.filter(({ days }) => days <= RECENT_DAYS)));
  const twoDays = Math.min(...values(earlier.filter(({ ms }) => ms <= ACUTE_MS)));

  const criteria = [
    ['urgent', 'baseline', baseline, baseline * URGENT_RATIO],
    ['urgent', 'week', week, week * URGENT_RATIO],
    ['urgent', 'two_days', twoDays, twoDays + ACUTE_RISE_MGDL],
    ['watch', 'baseline', baseline, baseline * WATCH_RATIO],
  ] as const;
  for (const [level, over, fromMgdl, threshold] of criteria) {
    if (isAtLeast(creatinineMgdl, threshold)) return { level, over, fromMgdl, creatinineMgdl };
  }
  return null;
}
