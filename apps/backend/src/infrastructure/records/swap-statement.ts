import { sortTimeOf, type SyncRecord } from '@glomera/shared';
import type { Versioned } from '../../domain/records/plan-writes';
import { encodeBulkRows, selectBulkRows, type BulkColumns } from '../database/bulk-rows';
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

const COLUMNS: BulkColumns<Line> = {
  position: ['int', (_, index) => index + 1],
  patient_id: ['uuid', ({ patientId }) => patientId],
  step: ['int', ({ step }) => step],
  kind: ['text', ({ row }) => row.record.kind],
  id: ['text', ({ row }) => row.record.id],
  version: ['int', ({ row }) => row.version],
  updated_at: ['timestamptz', ({ row }) => row.record.updatedAt],
  sort_time: ['timestamptz', ({ row }) => sortTimeOf(row.record)],
  undone_at: ['timestamptz', ({ row }) => row.record.undoneAt],
  status: ['text', ({ row }) => statusOf(row.record)],
  data: ['json', ({ row }) => row.record.data && JSON.stringify(row.record.data)],
  writers: ['json', ({ row }) => JSON.stringify(row.writers)],
};

export function toColumns(lines: Line[]): string[] {
  return encodeBulkRows(COLUMNS, lines);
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
      select line.*, head.seq + step as seq
      from (${selectBulkRows(COLUMNS, 4)}) line
      left join head using (patient_id)
    ),
    written as (
      insert into records as held (patient_id, kind, id, seq, version, updated_at, sort_time,
                                   undone_at, status, data, writers)
      select patient_id, kind, id, seq, version, updated_at, sort_time,
             undone_at, status, data, writers
      from incoming where seq is not null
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
    select position, seq is null as "isPurged", (
      select ${VERSIONED_JSON} from records
      where (patient_id, kind, id) = (incoming.patient_id, incoming.kind, incoming.id)
    ) as stored
    from incoming where seq is null or (patient_id, seq) not in (table written)`,
};
