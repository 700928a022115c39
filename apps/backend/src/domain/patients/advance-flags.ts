import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  byLevel,
  findingsOf,
  fingerprintOf,
  FLAG_KINDS,
  getFingerprintRule,
  groupBy,
  isHistory,
  localDay,
  toFinding,
  toInstant,
  type Check,
  type Day,
  type Finding,
  type Flag,
  type FlagEntry,
  type FlagKind,
  type FlagLevel,
  type FlagRule,
  type PatientTime,
} from '@glomera/shared';
import type { SourceKind } from './assessment';
import { SOURCE_KIND_BY_RULE } from './rule-selection';

const MOST_ENTRIES_KEPT = 30;

export interface FlagState {
  /** The open ones, at most one of a kind. */
  flags: Flag[];
  /** By fingerprint: findings already raised, so that a reviewed one is not raised again. */
  raised: Record<string, FlagLevel>;
}

/** The checks of one run of the rules. */
export interface Evaluation {
  checks: Check[];
  /** The record kinds whose rules were not run. Their entries and fingerprints are kept as is. */
  skippedKinds: SourceKind[];
}

/** Marks an entry as corrected, deleted or resolved, and keeps its original numbers. */
function updateFate(entry: FlagEntry, check: Check | undefined, today: Day): FlagEntry {
  if (!check) return { ...entry, fate: { is: entry.observed ? 'deleted' : 'resolved' } };
  const isSame = check.day === entry.day && isDeepStrictEqual(check.observed, entry.observed);
  if (check.observed && !isSame)
    return { ...entry, fate: { is: 'corrected', to: check.observed, day: check.day } };
  if (isHistory(check, today)) return entry;
  const finding = toFinding(check, today);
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

function addFindings(entries: FlagEntry[], findings: Finding[]): FlagEntry[] {
  if (findings.length === 0) return entries;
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
  { checks, skippedKinds }: Evaluation,
  time: PatientTime,
): FlagState & { hasAlert: boolean } {
  const isSkipped = (rule: FlagRule): boolean =>
    skippedKinds.some((kind) => kind === SOURCE_KIND_BY_RULE[rule]);
  const checksBySource = groupBy(checks, ({ source }) => source);
  function updateEntry(entry: FlagEntry): FlagEntry {
    if (isSkipped(entry.reason.rule)) return entry;
    const check = checksBySource.get(entry.source)?.find(({ kind }) => kind === entry.kind);
    return updateFate(entry, check, time.today);
  }

  const raised = Object.fromEntries(
    Object.entries(before.raised).filter(([key]) => isSkipped(getFingerprintRule(key))),
  );
  const newFindings: Finding[] = [];
  for (const finding of findingsOf(checks, time.today)) {
    const fingerprint = fingerprintOf(finding);
    const previousLevel = before.raised[fingerprint];
    if (previousLevel !== 'urgent' && previousLevel !== finding.level) newFindings.push(finding);
    raised[fingerprint] = finding.level;
  }

  const flags: Flag[] = [];
  let hasAlert = false;
  for (const kind of FLAG_KINDS) {
    const open = before.flags.find((flag) => flag.kind === kind);
    const joining = newFindings.filter((finding) => finding.kind === kind);
    if (!open && joining.length === 0) continue;
    const flag = open ?? emptyFlag(kind, time.now);
    const alerts =
      joining.some(({ level }) => level === 'urgent') &&
      (flag.level !== 'urgent' || localDay(flag.raisedAt, time.timeZone) !== time.today);
    flags.push({
      ...flag,
      revision: flag.revision + Math.sign(joining.length),
      entries: addFindings(flag.entries, joining).map(updateEntry),
      ...(alerts && { level: 'urgent', raisedAt: toInstant(time.now) }),
    });
    hasAlert ||= alerts;
  }

  return { flags: flags.sort(byLevel), raised, hasAlert };
}
