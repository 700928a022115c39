import { LIMITS, type RecordKind, type SyncRecord } from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import { isNotNull } from 'drizzle-orm';
import { Database } from '../database/database';
import { SYNC_RECORD_JSON } from './record-json';
import { recordHeads } from './records.schema';

// Not the lock that writes take, so a slow listener never holds a write up.
const TAKE_TURN = {
  name: 'take_listener_turn',
  text: `select pg_advisory_xact_lock(hashtext('record listeners'), hashtext($1))`,
};

const UNHEARD = {
  name: 'unheard_records',
  text: `
    select coalesce(changed, '[]') as changed, case when count = $3 then last else seq end as cursor
    from record_heads, lateral (
      select json_agg(${SYNC_RECORD_JSON}::json) as changed, count(*), max(seq) as last from (
        select * from records
        where patient_id = $1 and seq > unheard_after and array_position($2::text[], kind) > 0
        order by seq limit $3
      ) ordered
    ) page
    where patient_id = $1 and unheard_after is not null`,
};

const MARK_HEARD = {
  name: 'mark_records_heard',
  text: `
    update record_heads set unheard_after = nullif($2, seq) where patient_id = $1
    returning unheard_after is not null as "hasMore"`,
};

/** The changes that record listeners have yet to see. */
@Injectable()
export class RecordBacklogRepository {
  constructor(private readonly database: Database) {}

  async patientIds(): Promise<string[]> {
    const rows = await this.database.orm
      .select({ id: recordHeads.patientId })
      .from(recordHeads)
      .where(isNotNull(recordHeads.unheardAfter));
    return rows.map((row) => row.id);
  }

  /** Hands over one page, on one process at a time, and says whether more is waiting. */
  take(
    patientId: string,
    kinds: RecordKind[],
    hear: (changed: SyncRecord[]) => Promise<void>,
  ): Promise<boolean> {
    return this.database.transaction(async (transaction) => {
      await transaction.query(TAKE_TURN, [patientId]);
      const [page] = await transaction.query<{ changed: SyncRecord[]; cursor: number }>(UNHEARD, [
        patientId,
        kinds,
        LIMITS.syncBatchRecords,
      ]);
      if (!page) return false;
      await hear(page.changed);
      const [head] = await transaction.query<{ hasMore: boolean }>(MARK_HEARD, [
        patientId,
        page.cursor,
      ]);
      return head?.hasMore ?? false;
    });
  }
}
