import { HOUR_MS, searchWords, toInstant, type Worklist } from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import { jsonText, type JsonText } from '../../domain/json-text';
import type { PageQuery } from '../../domain/paging';
import { RANKS } from '../../domain/patients/assessment';
import { Database } from '../database/database';

export type WorklistQuery = PageQuery & { search?: string };

/** An open list refreshes itself, so a patient's row counts as one read within this time. */
const ONE_READ_MS = HOUR_MS;

// Without `coalesce` the planner expects `like all` to match almost no row, and joins row by row.
const PAGE = {
  name: 'worklist',
  text: `
    with matching as (
      select link_id, patient_id, rank, raised_at, name_key
      from doctor_links join assessments on link_id = id
      where doctor_id = $1 and status = 'active' and coalesce(name_key like all($2), false)
    ),
    page as (
      select link_id, patient_id from matching
      order by rank, raised_at desc nulls last, name_key, patient_id limit $3 offset $4
    ),
    audited as (
      insert into audit_entries (patient_id, doctor_id, area, read_at)
      select patient_id, $1, 'list', $5 from page where patient_id not in (
        select patient_id from audit_entries where doctor_id = $1 and read_at > $6 and area = 'list')
    )
    select count(*) as total, count(*) filter (where rank < ${RANKS.none}) as "needAttention",
      coalesce((
        select string_agg((select summary::text from assessments where link_id = page.link_id), ',')
        from page
      ), '') as items
    from matching`,
};

type Row = Pick<Worklist, 'total' | 'needAttention'> & { items: string };

@Injectable()
export class WorklistRepository {
  constructor(private readonly database: Database) {}

  /** Also notes the read for each patient shown. */
  async page(doctorId: string, query: WorklistQuery, now: number): Promise<JsonText<Worklist>> {
    const { search = '', cursor = 0, limit } = query;
    const patterns = searchWords(search).map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
    const rows = await this.database.query<Row>(PAGE, [
      doctorId,
      patterns,
      limit,
      cursor,
      toInstant(now),
      toInstant(now - ONE_READ_MS),
    ]);
    const { items, total, needAttention } = rows[0] as Row;
    const end = Number(cursor) + limit;
    const next = JSON.stringify(end < total ? String(end) : null);
    return jsonText`{"items":[${items}],"next":${next},"total":${total},"needAttention":${needAttention}}`;
  }
}
