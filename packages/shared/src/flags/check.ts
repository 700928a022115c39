import { daysBetween, type Day } from '../time/days';
import type { Finding, FlagReason } from './flag';

/** Readings older than this are history, and raise nothing. */
export const FLAG_WINDOW_DAYS = 30;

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

export function findingsOf(checks: readonly Check[], today: Day): Finding[] {
  return checks
    .filter((check) => !isHistory(check, today))
    .flatMap(({ verdict, ...subject }) => (verdict ? { ...subject, ...verdict } : []));
}

/** The same for as long as the same reading meets the same rule. */
export function fingerprintOf({ source, day, observed, reason }: Finding): string {
  const reading = observed ? [day, ...Object.entries(observed).sort()] : [];
  return [reason.rule, source, ...reading, 'at' in reason ? reason.at : ''].join();
}
