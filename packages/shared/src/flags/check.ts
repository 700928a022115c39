import { daysBetween, type Day } from '../time/days';
import type { Finding, FlagReason, Observed } from './flag';

/**
 * Increment when any flag rule changes. The server reuses its stored verdicts for unchanged records
 * for as long as this version is the same.
 */
export const FLAG_RULES_VERSION = 1;

/** Readings older than this are history, and raise nothing. */
export const FLAG_WINDOW_DAYS = 30;

export type FlagRule = FlagReason['rule'];

/** `observed` is given only where what met the rule is no longer what the record says. */
type Verdict = Pick<Finding, 'level' | 'reason'> & Partial<Pick<Finding, 'observed'>>;

/** What one rule makes of one record or condition. With no verdict, the rule is not met. */
export interface Check extends Omit<Finding, 'level' | 'reason'> {
  verdict: Verdict | null;
}

export function watchFor(reason: FlagReason): Verdict {
  return { level: 'watch', reason };
}

/** Only readings grow too old. A condition, such as a paused drug, has no `observed`. */
export function isHistory({ day, observed }: Check, today: Day): boolean {
  return observed !== null && daysBetween(day, today) > FLAG_WINDOW_DAYS;
}

/** Returns null if the rule is not met, or the reading is too old to raise a flag. */
export function toFinding(check: Check, today: Day): Finding | null {
  const { kind, source, day, observed, verdict } = check;
  if (!verdict || isHistory(check, today)) return null;
  const { level, reason } = verdict;
  return { kind, source, day, observed: verdict.observed ?? observed, level, reason };
}

export function findingsOf(checks: readonly Check[], today: Day): Finding[] {
  return checks.map((check) => toFinding(check, today)).filter((finding) => finding !== null);
}

/** Equal while the same reading meets the same rule. Servers store it, so its format is fixed. */
export function fingerprintOf({ source, day, observed, reason }: Finding): string {
  const parts: (string | number | boolean | undefined)[] = [reason.rule, source];
  if (observed) {
    parts.push(day);
    for (const key of Object.keys(observed).sort())
      parts.push(key, observed[key as keyof Observed]);
  }
  parts.push('at' in reason ? reason.at : '');
  return parts.join();
}

export function getFingerprintRule(fingerprint: string): FlagRule {
  return fingerprint.slice(0, fingerprint.indexOf(',')) as FlagRule;
}
