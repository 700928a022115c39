import { z } from 'zod';
import { problem } from '../input/problem';
import { instantSchema } from '../primitives';
import type { Instant } from '../time/clock';
import {
  RECORD_KINDS,
  RECORD_RULES,
  RECORD_SCHEMAS,
  type Entity,
  type RecordData,
  type RecordKind,
} from './kinds';

/** A record as it is stored and synced. */
export interface SyncRecord<K extends RecordKind = RecordKind> {
  kind: K;
  id: string;
  updatedAt: Instant;
  /** Null once deleted. */
  data: RecordData<K> | null;
  /** On a cleared dose: when its answer was undone, so that the answer does not come back. */
  undoneAt?: Instant;
}

const LOWER_CASE_UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export const recordIdSchema = z.string().regex(/^[a-z0-9_-]{1,64}$/);

function schemaOfKind(kind: RecordKind): z.ZodObject {
  return z.object({
    kind: z.literal(kind),
    id: recordIdSchema,
    updatedAt: instantSchema,
    data: RECORD_SCHEMAS[kind].nullable(),
    undoneAt: instantSchema.optional(),
  });
}

// The union is built from a list, which hides from the compiler that kind and data go together.
export const syncRecordSchema = z.discriminatedUnion(
  'kind',
  RECORD_KINDS.map(schemaOfKind) as [z.ZodObject, ...z.ZodObject[]],
) as z.ZodType as z.ZodType<SyncRecord>;

export function isKind<K extends RecordKind>(record: SyncRecord, kind: K): record is SyncRecord<K> {
  return record.kind === kind;
}

/** Unique among one patient's records. */
export function recordKey({ kind, id }: Pick<SyncRecord, 'kind' | 'id'>): string {
  return `${kind}/${id}`;
}

export function sortTimeOf<K extends RecordKind>({ kind, data }: SyncRecord<K>): Instant | null {
  return data ? RECORD_RULES[kind].sortTime(data) : null;
}

export function toEntity<K extends RecordKind>({
  id,
  updatedAt,
  data,
}: SyncRecord<K>): Entity<K> | null {
  return data ? { ...data, id, updatedAt } : null;
}

function hasRightId<K extends RecordKind>(
  { kind, id, data }: SyncRecord<K>,
  patientId: string,
): boolean {
  if (!data) return true;
  const derived = RECORD_RULES[kind].derivedId?.(data, patientId);
  return derived ? id === derived : LOWER_CASE_UUID.test(id);
}

/** The one check that a write passes, on the phone and again, compiled, on the server. */
export function parseRecord(
  candidate: unknown,
  patientId: string,
  schema = syncRecordSchema,
): z.ZodSafeParseResult<SyncRecord> {
  const parsed = schema.safeParse(candidate);
  if (!parsed.success || hasRightId(parsed.data, patientId)) return parsed;
  const error = new z.ZodRealError([{ code: 'custom', path: ['id'], message: problem('invalid') }]);
  return { success: false, error: error as z.ZodError<SyncRecord> };
}
