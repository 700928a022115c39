import type { Day, Flag, FlagRule } from '@glomera/shared';
import { SOURCE_KINDS, type SourceKind, type Subject } from './assessment';

/** The kind of record that a finding's `source` identifies. Null for a condition, such as silence. */
export const SOURCE_KIND_BY_RULE: Record<FlagRule, SourceKind | null> = {
  creatinine: 'egfr',
  tacrolimus: 'lab',
  fever: 'vital',
  blood_pressure: 'vital',
  weight: 'vital',
  critical_mark: 'wellbeing',
  bad_days: 'wellbeing',
  doses_missed: 'dose',
  drug_paused: null,
  drug_deleted: null,
  not_acknowledged: null,
  not_applied: null,
  silence: null,
};

/** Returns the ids of the records of `kind` that entries of `flags` refer to. */
export function getFlaggedIds(flags: Flag[], kind: SourceKind): string[] {
  return flags
    .flatMap(({ entries }) => entries)
    .filter(({ reason }) => SOURCE_KIND_BY_RULE[reason.rule] === kind)
    .map(({ source }) => source);
}

/** Returns the record kinds whose verdicts may differ from those of the last assessment. */
export function selectStaleKinds(subject: Subject, today: Day): SourceKind[] {
  const { changedKinds, isNextDoseMissed, summary, transplantDate } = subject;
  if (!changedKinds || !summary) return SOURCE_KINDS;
  const hasClockMovedBack = today < summary.today;
  // The creatinine baseline restarts when the transplant date is reached.
  const wasTransplantInFuture = transplantDate !== null && transplantDate > summary.today;
  if (hasClockMovedBack || wasTransplantInFuture) return SOURCE_KINDS;
  return SOURCE_KINDS.filter(
    (kind) => changedKinds.includes(kind) || (kind === 'dose' && isNextDoseMissed),
  );
}
