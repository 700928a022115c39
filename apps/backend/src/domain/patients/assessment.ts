import type {
  Day,
  DeletedDrug,
  DoseCounts,
  DoseEvent,
  Entity,
  Instant,
  InstructionState,
  Medication,
  PatientSummary,
  ReadingKind,
  TacrolimusTarget,
} from '@glomera/shared';
import type { ActiveLink } from '../access';
import type { FlagState } from './advance-flags';
import type { Alert } from './alert-mails';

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
  /** These three are the last assessment's. Before the first, the version is 0. */
  version: number;
  memory: Memory | null;
  summary: PatientSummary | null;
}

/** Records run oldest first. They cover the rules' windows and whatever an open flag names. */
export type Facts = { [K in ReadingKind]: Entity<K>[] } & {
  medication: Medication[];
  /** Those not taken. */
  dose: DoseEvent[];
  week: DoseCounts;
  /** Of the first pending dose that is not yet missed. */
  nextDueAt: Instant | null;
  targets: TacrolimusTarget[];
  instructions: (InstructionState & { isRead: boolean })[];
};

export interface Assessment {
  subject: Subject;
  memory: Memory;
  summary: PatientSummary;
  /** The worklist is ordered by this, then by the latest `raisedAt`, then by name. */
  rank: number;
  raisedAt: Instant | null;
  /** When time alone will change the result, unless the next dose is missed before then. */
  validUntil: Instant;
  nextDueAt: Instant | null;
  /** The doses that the summary counts are due in this time. */
  week: { from: Instant; to: Instant };
  /** Has the id of every dose that bears on the flags. Any other does only once it lapses. */
  evidence: string[];
  alerts: Alert[];
  /** Whether the doctor would see a difference. */
  isNews: boolean;
}

export const RANKS = { criticalToday: 0, urgent: 1, watch: 2, none: 3 };
