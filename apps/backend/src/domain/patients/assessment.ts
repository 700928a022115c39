import {
  READING_KINDS,
  type Day,
  type DeletedDrug,
  type DoseCounts,
  type EgfrResult,
  type Entity,
  type Instant,
  type InstructionState,
  type Medication,
  type PatientSummary,
  type ReadingKind,
  type RecordKind,
  type TacrolimusTarget,
  type WellbeingEntry,
} from '@glomera/shared';
import type { ActiveLink } from '../access';
import type { FlagState } from './advance-flags';
import type { Alert } from './alert-mails';

/** The record kinds that rules evaluate record by record, over a time window. */
export type SourceKind = ReadingKind | 'dose';
export const SOURCE_KINDS: SourceKind[] = [...READING_KINDS, 'dose'];

/** What one assessment of a patient hands on to the next. */
export interface Memory extends FlagState {
  /** A deleted record has no content, so this is how a deleted drug is known to be critical. */
  criticalDrugs: (Omit<DeletedDrug, 'deletedAt'> & { deletedAt?: Instant })[];
  /** The unread instructions that the patient has been emailed about. */
  reminded: string[];
}

/** A linked patient who is due to be assessed. */
export interface Subject extends ActiveLink {
  displayName: string;
  timeZone: string;
  transplantDate: Day | null;
  lastHeardAt: Instant;
  /** Of the last change to the patient's records. */
  seq: number;
  /** Changes whenever anything else that an assessment reads does. */
  inputs: string;
  /**
   * The kinds of the new writes that can affect a flag. Null if every stored verdict is invalid, as
   * after a review, or a change of target, time zone or transplant date.
   */
  changedKinds: RecordKind[] | null;
  /** Whether the dose at the last assessment's `nextDueAt` is now overdue. */
  isNextDoseMissed: boolean;
  /** These three are the last assessment's. Before the first, the version is 0. */
  version: number;
  memory: Memory | null;
  summary: PatientSummary | null;
}

/**
 * Records are sorted oldest first, and cover the rules' windows and every open flag's sources. A
 * source kind is null if its stored verdicts are still valid. In the window, `dose` has only the
 * missed and skipped doses of critical drugs.
 */
export type Facts = { [K in SourceKind]: Entity<K>[] | null } & {
  latestEgfr: EgfrResult | null;
  /** Excludes entries dated after the patient's today. */
  latestWellbeing: WellbeingEntry | null;
  medication: Medication[];
  week: DoseCounts;
  /** Of the first pending dose that is not yet missed. */
  nextDueAt: Instant | null;
  targets: TacrolimusTarget[];
  instructions: (InstructionState & { isRead: boolean })[];
};

export interface Assessment {
  subject: Subject;
  /** Null if unchanged. */
  memory: Memory | null;
  summary: PatientSummary;
  /** The worklist is ordered by this, then by the latest `raisedAt`, then by name. */
  rank: number;
  raisedAt: Instant | null;
  /** When time alone will change the result, unless the next dose is missed before then. */
  validUntil: Instant;
  nextDueAt: Instant | null;
  /** The doses that the summary counts are due in this time. */
  week: { from: Instant; to: Instant };
  /** The ids of the doses that the flags depend on, or null if unchanged. */
  evidence: string[] | null;
  alerts: Alert[];
  /** Whether the doctor would see a difference. */
  isNews: boolean;
}

export const RANKS = { criticalToday: 0, urgent: 1, watch: 2, none: 3 };
