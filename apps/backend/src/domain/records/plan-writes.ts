import {
  ApiError,
  groupBy,
  isKind,
  LIMITS,
  recordKey,
  resolveWrite,
  type Failure,
  type HeldRecord,
  type SyncRecord,
  type WriteOrigin,
  type WriteOutcome,
} from '@glomera/shared';

export interface Write {
  record: SyncRecord;
  origin: WriteOrigin | null;
}

/** `record` is the copy that won. */
export type Verdict =
  { outcome: WriteOutcome; record: SyncRecord } | { outcome: 'refused'; error: Failure };

/** A stored record. It is replaced only by the version that follows its own. */
export interface Versioned extends HeldRecord {
  version: number;
}

/** The writes of one request to one record, in order, and what is believed to be stored. */
export interface Target extends Pick<SyncRecord, 'kind' | 'id'> {
  writes: Write[];
  stored: Versioned | null;
}

function isActiveMedication(record: SyncRecord): boolean {
  return isKind(record, 'medication') && record.data?.status === 'active';
}

export function groupByRecord(all: Write[]): Target[] {
  return [...groupBy(all, ({ record }) => recordKey(record)).values()].map((writes) => {
    const { kind, id } = writes[0].record;
    return { kind, id, writes, stored: null };
  });
}

/** Notes the record in `activeIds`, unless it is one active medication too many. */
function admit(record: SyncRecord, activeIds: Set<string>): boolean {
  if (record.kind !== 'medication') return true;
  activeIds.delete(record.id);
  if (!isActiveMedication(record)) return true;
  if (activeIds.size >= LIMITS.activeMedications) return false;
  activeIds.add(record.id);
  return true;
}

/** Gives each write its verdict, and returns what to store, if anything changes. */
export function planWrites(
  { writes, stored }: Target,
  activeMedicationIds: Set<string>,
  verdicts: Map<Write, Verdict>,
  now: number,
): Versioned | null {
  let kept: HeldRecord | null = null;
  for (const write of writes) {
    const { held, changed, outcome } = resolveWrite(
      kept ?? stored,
      write.record,
      write.origin,
      now,
    );
    if (changed && !admit(held.record, activeMedicationIds)) {
      const error = new ApiError('too_many_medications').failure;
      verdicts.set(write, { outcome: 'refused', error });
      continue;
    }
    verdicts.set(write, { outcome, record: held.record });
    if (changed) kept = held;
  }
  return (
    kept && { record: kept.record, writers: kept.writers, version: (stored?.version ?? 0) + 1 }
  );
}
