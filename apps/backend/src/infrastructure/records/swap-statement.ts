import { sortTimeOf, type SyncRecord } from '@glomera/shared';
import type { Versioned } from '../../domain/records/plan-writes';
import { VERSIONED_JSON } from './record-json';

function statusOf({ data }: SyncRecord): string | undefined {
  return data && 'status' in data ? data.status : undefined;
}

export interface Line {
  patientId: string;
  /** Its place among this patient's lines, from 1. */
  step: number;
  row: Versioned;
  /** Which of the joined requests it came from. */
  request: number;
}

/** In the order of the statement's `line`. */
const COLUMNS: ((line: Line) => string | number | null | undefined)[] = [
  ({ patientId }) => patientId,
  ({ step }) => step,
  ({ row }) => row.record.kind,
  ({ row }) => row.record.id,
  ({ row }) => row.version,
  ({ row }) => row.record.updatedAt,
  ({ row }) => sortTimeOf(row.record),
  ({ row }) => row.record.undoneAt,
  ({ row }) => statusOf(row.record),
  ({ row }) => row.record.data && JSON.stringify(row.record.data),
  ({ row }) => JSON.stringify(row.writers),
];

const NULL_LINE = '~';
const COLUMN_READERS = COLUMNS.map(
  (_, index) => `string_to_table($${index + 4}, E'\\n', '${NULL_LINE}')`,
);

/** Each column as lines of text. Unlike an array's items, JSON needs no escaping in them. */
export function toColumns(lines: Line[]): string[] {
  return COLUMNS.map((column) => lines.map((line) => column(line) ?? NULL_LINE).join('\n'));
}

export interface UnwrittenLine {
  /** From 1. */
  position: number;
  isPurged: boolean;
  stored: Versioned | null;
}

/**
 * Locks the patients' heads, stores each line that follows the stored version, moves the heads,
 * and returns the other lines. Takes the patients, those whose listeners are to wake, the time,
 * and then `toColumns`.
 */
export const SWAP = {
  name: 'swap_records',
  text: `
    with head as (
      select patient_id, seq from record_heads
      where patient_id = any($1) order by patient_id for no key update
    ),
    incoming as (
      select head.patient_id, head.seq + step::int as seq, line.*
      from rows from (${COLUMN_READERS.join()})
        with ordinality line(patient, step, kind, id, version, updated_at, sort_time, undone_at,
                             status, data, writers, position)
      left join head on head.patient_id = patient::uuid
    ),
    written as (
      insert into records as held (patient_id, kind, id, seq, version, updated_at, sort_time,
                                   undone_at, status, data, writers)
      select patient_id, kind, id, seq, version::int, updated_at::timestamptz,
             sort_time::timestamptz, undone_at::timestamptz, status, data::json, writers::json
      from incoming where patient_id is not null
      on conflict (patient_id, kind, id) do update set
        (seq, version, updated_at, sort_time, undone_at, status, data, writers) =
        (excluded.seq, excluded.version, excluded.updated_at, excluded.sort_time,
         excluded.undone_at, excluded.status, excluded.data, excluded.writers)
      where excluded.version = held.version + 1
      returning patient_id, seq
    ),
    advanced as (
      update record_heads set
        seq = newest.seq,
        last_sync_at = $3,
        unheard_after = coalesce(unheard_after,
          case when newest.patient_id = any($2) then record_heads.seq end)
      from (
        select patient_id, max(seq) as seq from (table head union all table written) seqs
        group by patient_id
      ) newest
      where record_heads.patient_id = any($1) and record_heads.patient_id = newest.patient_id
    )
    select position, patient_id is null as "isPurged", (
      select ${VERSIONED_JSON} from records
      where (patient_id, kind, id) = (incoming.patient_id, incoming.kind, incoming.id)
    ) as stored
    from incoming where patient_id is null or (patient_id, seq) not in (table written)`,
};
