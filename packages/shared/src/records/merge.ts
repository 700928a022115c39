import type { Instant } from '../time/clock';
import { MOST_MERGED_FILES } from './lab-result';
import { isKind, type SyncRecord } from './sync-record';

type Stamp = Instant | null | undefined;

const isLater = (stamp: Stamp, than: Stamp): boolean => (stamp ?? '') > (than ?? '');

function lastWritten<R extends SyncRecord>(stored: R, incoming: R): R {
  return isLater(incoming.updatedAt, stored.updatedAt) ? incoming : stored;
}

/** When a person last set a medication's regimen or answered a dose. It outranks `updatedAt`. */
export function decidedAt(record: SyncRecord): Instant | null {
  if (isKind(record, 'medication')) return record.data?.regimenUpdatedAt ?? record.updatedAt;
  if (isKind(record, 'dose')) return record.data?.answeredAt ?? record.undoneAt ?? null;
  return null;
}

function mergeMedication(
  stored: SyncRecord<'medication'>,
  incoming: SyncRecord<'medication'>,
): SyncRecord {
  const regimen = isLater(decidedAt(incoming), decidedAt(stored)) ? incoming.data : stored.data;
  const latest = lastWritten(stored, incoming);
  if (!regimen || !latest.data) return { ...latest, data: regimen };
  return { ...latest, data: { ...regimen, notes: latest.data.notes, supply: latest.data.supply } };
}

function mergeDose(stored: SyncRecord<'dose'>, incoming: SyncRecord<'dose'>): SyncRecord {
  if (isLater(decidedAt(incoming), decidedAt(stored))) return incoming;
  const isAnswered = stored.data !== null && stored.data.status !== 'pending';
  if (isAnswered || isLater(decidedAt(stored), decidedAt(incoming))) return stored;
  return lastWritten(stored, incoming);
}

function mergeWellbeing(
  stored: SyncRecord<'wellbeing'>,
  incoming: SyncRecord<'wellbeing'>,
): SyncRecord {
  const latest = lastWritten(stored, incoming);
  if (!latest.data) return latest;
  const [ours, theirs] = [stored.data?.criticalAt, incoming.data?.criticalAt];
  const criticalAt = (isLater(theirs, ours) ? theirs : ours) ?? null;
  return { ...latest, data: { ...latest.data, criticalAt } };
}

function mergeLab(stored: SyncRecord<'lab'>, incoming: SyncRecord<'lab'>): SyncRecord {
  const latest = lastWritten(stored, incoming);
  const other = (latest === stored ? incoming : stored).data;
  if (!latest.data || !other) return latest;
  const removed = new Set([...latest.data.removedAttachmentIds, ...other.removedAttachmentIds]);
  const added = new Set([...latest.data.attachmentIds, ...other.attachmentIds]);
  const files = {
    attachmentIds: [...added].filter((id) => !removed.has(id)).slice(0, MOST_MERGED_FILES),
    removedAttachmentIds: [...removed].slice(0, MOST_MERGED_FILES),
  };
  return { ...latest, data: { ...latest.data, ...files } };
}

/** The later `updatedAt` wins and a tie goes to the stored copy, but for four guarded parts. */
export function mergeRecords(stored: SyncRecord, incoming: SyncRecord): SyncRecord {
  if (isKind(stored, 'medication') && isKind(incoming, 'medication'))
    return mergeMedication(stored, incoming);
  if (isKind(stored, 'dose') && isKind(incoming, 'dose')) return mergeDose(stored, incoming);
  if (isKind(stored, 'wellbeing') && isKind(incoming, 'wellbeing'))
    return mergeWellbeing(stored, incoming);
  if (isKind(stored, 'lab') && isKind(incoming, 'lab')) return mergeLab(stored, incoming);
  return lastWritten(stored, incoming);
}
