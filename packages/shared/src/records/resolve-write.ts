import { dequal } from 'dequal/lite';
import { earlierOf, stampAfter, type Instant } from '../time/clock';
import { decidedAt, mergeRecords } from './merge';
import { isKind, type SyncRecord } from './sync-record';

/** Names one write of one device, whatever that device's clock says. */
export interface WriteOrigin {
  writerId: string;
  revision: number;
}

/** What a server keeps for a record. */
export interface HeldRecord {
  record: SyncRecord;
  /** The last write applied from each device, with its decision time as that device gave it. */
  writers: Record<string, { revision: number; decidedAt: Instant | null }>;
}

/** Kept as sent; kept with other times or files; or beaten, wholly or in part, by another edit. */
export type WriteOutcome = 'saved' | 'adjusted' | 'superseded';

interface ResolvedWrite {
  held: HeldRecord;
  /** False when there is nothing to store. */
  changed: boolean;
  outcome: WriteOutcome;
}

/** A fast clock must not make a write that beats every edit until that time comes. */
function clamp(record: SyncRecord, writtenBy: Instant, decidedBy: Instant): SyncRecord {
  const clamped = { ...record, updatedAt: earlierOf(record.updatedAt, writtenBy) };
  if (record.undoneAt) clamped.undoneAt = earlierOf(record.undoneAt, decidedBy);
  if (isKind(record, 'medication') && record.data) {
    const regimenUpdatedAt = earlierOf(record.data.regimenUpdatedAt, decidedBy);
    clamped.data = { ...record.data, regimenUpdatedAt };
  } else if (isKind(record, 'dose') && record.data?.answeredAt) {
    if (record.data.answeredAt > decidedBy)
      clamped.data = { ...record.data, answeredAt: decidedBy };
  } else if (isKind(record, 'wellbeing') && record.data) {
    const { level, criticalAt } = record.data;
    const marked = criticalAt ?? (level === 'critical' ? record.updatedAt : null);
    clamped.data = { ...record.data, criticalAt: marked && earlierOf(marked, writtenBy) };
  }
  return clamped;
}

/** A difference in these alone does not mean that an edit lost. */
const MERGED_PARTS = {
  regimenUpdatedAt: null,
  answeredAt: null,
  actedAt: null,
  criticalAt: null,
  attachmentIds: null,
  removedAttachmentIds: null,
};

function contentOf({ data }: SyncRecord): object | null {
  return data && { ...data, ...MERGED_PARTS };
}

function outcomeOf(sent: SyncRecord, kept: SyncRecord): WriteOutcome {
  if (dequal(sent, kept)) return 'saved';
  return dequal(contentOf(sent), contentOf(kept)) ? 'adjusted' : 'superseded';
}

/** Decides what a server keeps when `incoming` meets what it holds. */
export function resolveWrite(
  held: HeldRecord | null,
  incoming: SyncRecord,
  origin: WriteOrigin | null,
  now: number,
): ResolvedWrite {
  const seen = origin ? held?.writers[origin.writerId] : undefined;
  // Repeats are recognised before clamping, which would otherwise make each of them the newest.
  if (held && origin && seen && origin.revision <= seen.revision) {
    return { held, changed: false, outcome: outcomeOf(incoming, held.record) };
  }

  const heldDecision = held && decidedAt(held.record);
  const repeatsDecision = seen?.decidedAt === decidedAt(incoming);
  const decidedBy = repeatsDecision && heldDecision ? heldDecision : stampAfter(heldDecision, now);
  const clamped = clamp(incoming, stampAfter(held?.record.updatedAt, now), decidedBy);
  const record = held ? mergeRecords(held.record, clamped) : clamped;
  const outcome = outcomeOf(incoming, record);
  if (held && dequal(record, held.record)) return { held, changed: false, outcome };

  const writers = { ...held?.writers };
  if (origin)
    writers[origin.writerId] = { revision: origin.revision, decidedAt: decidedAt(incoming) };
  return { held: { record, writers }, changed: true, outcome };
}
