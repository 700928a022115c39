import {
  ApiError,
  decidedAt,
  invalidInput,
  isKind,
  medicationSchema,
  mergeRecords,
  MOST_REGIMEN_STARTS,
  parseRecord,
  regimenSchema,
  stampAfter,
  type Instant,
  type RecordInput,
  type RecordKind,
  type SyncRecord,
} from '@glomera/shared';
import { dequal } from 'dequal/lite';

type WithoutStamps<T> = T extends unknown
  ? Omit<T, 'regimenUpdatedAt' | 'regimenStarts' | 'answeredAt' | 'criticalAt'>
  : never;

/** A record's content. The times that decide conflicts are set here, never by a screen. */
export type Draft<K extends RecordKind> = WithoutStamps<RecordInput<K>>;

export interface RecordEdit<K extends RecordKind = RecordKind> {
  kind: K;
  id: string;
  /** Null deletes. */
  data: Draft<K> | null;
  /**
   * Set when the app derives the record from a schedule that was decided at this time. The record
   * is stamped with it, so what a stale phone generates loses to what a newer schedule did.
   */
  generatedFrom?: Instant;
}

function regimenStamps(draft: object, previous: SyncRecord | undefined, now: Instant): object {
  const before = regimenSchema.safeParse(previous?.data).data;
  const kept = { regimenUpdatedAt: before?.regimenUpdatedAt, regimenStarts: before?.regimenStarts };
  const after = regimenSchema.safeParse(
    medicationSchema.safeParse({ ...draft, ...kept }).data,
  ).data;
  if (before && dequal(before, after)) return kept;
  const earlier = (kept.regimenStarts ?? []).filter((start) => start < now);
  return { regimenUpdatedAt: now, regimenStarts: [...earlier, now].slice(-MOST_REGIMEN_STARTS) };
}

function withStamps(
  edit: RecordEdit,
  previous: SyncRecord | undefined,
  updatedAt: Instant,
  now: number,
): object {
  const { kind, id, data } = edit;
  const record = { kind, id, updatedAt, data };
  if (kind === 'dose') {
    const lastAnswer = previous ? decidedAt(previous) : null;
    const answeredAt = edit.generatedFrom ? lastAnswer : stampAfter(lastAnswer, now);
    if (data) return { ...record, data: { ...data, answeredAt } };
    return answeredAt ? { ...record, undoneAt: answeredAt } : record;
  }
  if (kind === 'medication' && data) {
    return {
      ...record,
      data: { ...data, ...regimenStamps(data, previous, updatedAt) },
    };
  }
  if (kind === 'wellbeing' && data && 'level' in data && data.level === 'critical') {
    const before = previous && isKind(previous, 'wellbeing') ? previous.data : null;
    const criticalAt = before?.level === 'critical' ? before.criticalAt : updatedAt;
    return { ...record, data: { ...data, criticalAt } };
  }
  return record;
}

/** The record that an edit makes of the previous copy, under the rules that the server applies. */
export function applyEdit(
  edit: RecordEdit,
  previous: SyncRecord | undefined,
  patientId: string,
  now: number,
): SyncRecord {
  const lastStamp = previous && [previous.updatedAt, decidedAt(previous) ?? ''].sort()[1];
  const updatedAt = stampAfter(
    lastStamp,
    edit.generatedFrom ? Date.parse(edit.generatedFrom) : now,
  );
  const parsed = parseRecord(withStamps(edit, previous, updatedAt, now), patientId);
  if (!parsed.success) throw new ApiError(invalidInput(parsed.error));
  return previous ? mergeRecords(previous, parsed.data) : parsed.data;
}
