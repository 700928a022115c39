import {
  addDays,
  byLevel,
  checkReadings,
  DAY_MS,
  findingsOf,
  type Entity,
  type Finding,
  type PatientContext,
  type ReadingKind,
} from '@glomera/shared';

const ADVISED_FOR_MS = 3 * DAY_MS;

/** The lately saved ones of `records` that meet a rule. A Critical mark has advice of its own. */
export function findingsToAdviseOn<K extends ReadingKind>(
  kind: K,
  records: readonly Entity<K>[],
  context: PatientContext & { now: number },
): Finding[] {
  const fresh = new Set(
    records.flatMap(({ id, updatedAt }) =>
      context.now - Date.parse(updatedAt) < ADVISED_FOR_MS ? id : [],
    ),
  );
  if (fresh.size === 0) return [];
  const checks = checkReadings(kind, records, context);
  const hasPassed = (finding: Finding): boolean =>
    finding.day < addDays(context.today, -1) &&
    checks.some(
      (later) => later.kind === finding.kind && later.day > finding.day && !later.verdict,
    );
  return findingsOf(checks, context.today).filter(
    (finding) =>
      fresh.has(finding.source) && finding.kind !== 'critical_mark' && !hasPassed(finding),
  );
}

/** Of each kind, the newest of its most serious. `findings` run oldest first. */
export function leadingFindings(findings: Finding[]): Finding[] {
  const ordered = [...findings].reverse().sort(byLevel);
  return ordered.filter((each) => each === ordered.find(({ kind }) => kind === each.kind));
}
