import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  byLevel,
  findingsOf,
  fingerprintOf,
  FLAG_KINDS,
  isHistory,
  localDay,
  toInstant,
  type Check,
  type Finding,
  type Flag,
  type FlagEntry,
  type FlagKind,
  type FlagLevel,
  type PatientTime,
} from '@glomera/shared';

const MOST_ENTRIES_KEPT = 30;

export interface FlagState {
  /** The open ones, at most one of a kind. */
  flags: Flag[];
  /** By fingerprint: findings already raised, so that a reviewed one is not raised again. */
  raised: Record<string, FlagLevel>;
}

export function sourcesOf(flags: Flag[]): string[] {
  return flags.flatMap(({ entries }) => entries.map(({ source }) => source));
}

/** Marks an entry as corrected, deleted or resolved, and keeps its original numbers. */
function revisit(entry: FlagEntry, checks: Check[], { today }: PatientTime): FlagEntry {
  const check = checks.find(({ kind, source }) => kind === entry.kind && source === entry.source);
  if (!check) return { ...entry, fate: { is: entry.observed ? 'deleted' : 'resolved' } };
  const isSame = check.day === entry.day && isDeepStrictEqual(check.observed, entry.observed);
  if (check.observed && !isSame)
    return { ...entry, fate: { is: 'corrected', to: check.observed, day: check.day } };
  if (isHistory(check, today)) return entry;
  const [finding] = findingsOf([check], today);
  return finding && fingerprintOf(finding) === fingerprintOf(entry)
    ? { ...finding, fate: null }
    : { ...entry, fate: { is: 'resolved' } };
}

function emptyFlag(kind: FlagKind, now: number): Flag {
  return {
    id: randomUUID(),
    kind,
    level: 'watch',
    revision: 0,
    raisedAt: toInstant(now),
    entries: [],
  };
}

function withFindings(entries: FlagEntry[], findings: Finding[]): FlagEntry[] {
  const joining = new Set(findings.map(fingerprintOf));
  return [
    ...findings.map((finding) => ({ ...finding, fate: null })).reverse(),
    ...entries.filter((entry) => !joining.has(fingerprintOf(entry))),
  ]
    .sort((one, other) => other.day.localeCompare(one.day))
    .slice(0, MOST_ENTRIES_KEPT);
}

/** Opens and joins flags. One alerts when it becomes urgent, and when it is urgent on a new day. */
export function advanceFlags(
  before: FlagState,
  checks: Check[],
  time: PatientTime,
): FlagState & { hasAlert: boolean } {
  const findings = findingsOf(checks, time.today);
  const fresh = findings.filter((finding) => {
    const raisedAs = before.raised[fingerprintOf(finding)];
    return raisedAs !== 'urgent' && raisedAs !== finding.level;
  });
  const flags: Flag[] = [];
  let hasAlert = false;

  for (const kind of FLAG_KINDS) {
    const open = before.flags.find((flag) => flag.kind === kind);
    const joining = fresh.filter((finding) => finding.kind === kind);
    if (!open && joining.length === 0) continue;
    const flag = open ?? emptyFlag(kind, time.now);
    const alerts =
      joining.some(({ level }) => level === 'urgent') &&
      (flag.level !== 'urgent' || localDay(flag.raisedAt, time.timeZone) !== time.today);
    flags.push({
      ...flag,
      revision: flag.revision + Math.sign(joining.length),
      entries: withFindings(flag.entries, joining).map((entry) => revisit(entry, checks, time)),
      ...(alerts && { level: 'urgent', raisedAt: toInstant(time.now) }),
    });
    hasAlert ||= alerts;
  }

  const raised = findings.map((finding) => [fingerprintOf(finding), finding.level] as const);
  return { flags: flags.sort(byLevel), raised: Object.fromEntries(raised), hasAlert };
}
