import {
  doseEventIdPrefix,
  MISSED_AFTER_MS,
  RECORD_KINDS,
  RECORD_RULES,
  recordIdSchema,
  toInstant,
  type Entity,
  type Instant,
  type Page,
  type RecordData,
  type RecordKind,
  type Resource,
  type SyncRecord,
} from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import type { PatientScope } from '../../domain/access';
import { jsonArray, jsonText, type JsonText } from '../../domain/json-text';
import { CURSOR_SEPARATOR, readCursor, type PageQuery } from '../../domain/paging';
import { instantText } from '../database/columns';
import { Database, type Statement } from '../database/database';
import { resourceJson, SYNC_RECORD_JSON } from './record-json';

/** Sort times from `from`, inclusive, to `to`, exclusive. */
export interface TimeWindow {
  from?: Instant;
  to?: Instant;
}

export type ResourceQuery = PageQuery & TimeWindow & { medicationId?: string };

export interface ChangesQuery {
  after: number;
  since?: Instant;
  limit: number;
}

interface Changes {
  records: JsonText<SyncRecord[]>;
  cursor: number;
  head: number;
}

const ENTITIES = `
  select id, updated_at as "updatedAt", data from records where patient_id = $1 and kind = $2`;
const ONE = { name: 'record', text: `${ENTITIES} and id = $3 and data is not null` };
const WINDOW = {
  name: 'record_window',
  text: `${ENTITIES} and sort_time >= $3 and sort_time < $4 order by sort_time, id`,
};

/** For a whole page in one text, PostgreSQL and V8 would each map and unmap memory every time. */
const ITEMS_PER_ROW = 50;

// The cursor names the first record of the next page.
const PAGE = {
  name: 'record_page',
  text: `
    select
      string_agg(${resourceJson('$1::text', '$9')}, ',' order by place) filter (where place <= $8) as items,
      min(${instantText('sort_time')} || '${CURSOR_SEPARATOR}' || id) filter (where place > $8) as next
    from (
      select *, row_number() over () as place from (
        select id, updated_at, sort_time, status, data from records
        where patient_id = $1::text::uuid and kind = $2 and sort_time >= $3 and sort_time < $4
          and sort_time <= $5 and (sort_time < $5 or id <= $6) and starts_with(id, $7) is true
        order by sort_time desc, id desc limit $8::int + 1
      ) page
    ) numbered
    group by place / ${ITEMS_PER_ROW} order by place / ${ITEMS_PER_ROW}`,
};

// The head and the records come from one snapshot, so the cursor never passes an unseen change.
const selectChanges = (source: string): string => `
  with synced as (update record_heads set last_sync_at = $4 where patient_id = $1)
  select items, seq as head, case when count = $3 then last else seq end as cursor
  from record_heads, (
    select string_agg(${SYNC_RECORD_JSON}, ',') as items, count(*), max(seq) as last from (
      select * from ${source} where patient_id = $1 and seq > $2 order by seq limit $3
    ) ordered
  ) page
  where patient_id = $1`;

const CHANGES = { name: 'record_changes', text: selectChanges('records') };

const selectRecentRecords = (kind: RecordKind): string => `
  select * from records where patient_id = $1 and kind = '${kind}'
    and ${RECORD_RULES[kind].daily ? 'sort_time >= $5' : 'sort_time is not null'}`;

// `offset 0` stops the planner from scanning the whole history in `seq` order.
const RECENT_CHANGES = {
  name: 'recent_record_changes',
  text: selectChanges(
    `(${RECORD_KINDS.map(selectRecentRecords).join(' union all ')} offset 0) recent`,
  ),
};

@Injectable()
export class RecordsRepository {
  constructor(private readonly database: Database) {}

  async find<K extends RecordKind>(
    scope: PatientScope,
    kind: K,
    id: string,
  ): Promise<Entity<K> | undefined> {
    return (await this.entities<K>(ONE, [scope.patientId, kind, id]))[0];
  }

  /** Oldest first. */
  window<K extends RecordKind>(
    scope: PatientScope,
    kind: K,
    { from = '-infinity', to = 'infinity' }: TimeWindow = {},
  ): Promise<Entity<K>[]> {
    return this.entities<K>(WINDOW, [scope.patientId, kind, from, to]);
  }

  /** Newest first. */
  async page<K extends RecordKind>(
    scope: PatientScope,
    kind: K,
    query: ResourceQuery,
    now: number,
  ): Promise<JsonText<Page<Resource<K>>>> {
    const rows = await this.database.query<{ items: string | null; next: string | null }>(PAGE, [
      scope.patientId,
      kind,
      query.from ?? '-infinity',
      query.to ?? 'infinity',
      ...(readCursor(query.cursor, recordIdSchema) ?? ['infinity', '']),
      query.medicationId ? doseEventIdPrefix(query.medicationId) : '',
      query.limit,
      toInstant(now - MISSED_AFTER_MS),
    ]);
    const items = jsonArray(rows.flatMap((row) => row.items ?? []));
    return jsonText`{"items":${items},"next":${JSON.stringify(rows.at(-1)?.next ?? null)}}`;
  }

  /** Also notes that the patient synced. */
  async changes(scope: PatientScope, query: ChangesQuery, now: Instant): Promise<Changes> {
    type Row = { items: string | null; cursor: number; head: number };
    const parameters = [scope.patientId, query.after, query.limit, now];
    const [page] = query.since
      ? await this.database.query<Row>(RECENT_CHANGES, [...parameters, query.since])
      : await this.database.query<Row>(CHANGES, parameters);
    const { items, cursor = 0, head = 0 } = page ?? {};
    return { records: jsonText`[${items ?? ''}]`, cursor, head };
  }

  private async entities<K extends RecordKind>(
    statement: Statement,
    values: unknown[],
  ): Promise<Entity<K>[]> {
    type Row = { id: string; updatedAt: Instant; data: RecordData<K> };
    const rows = await this.database.query<Row>(statement, values);
    return rows.map(({ id, updatedAt, data }) => ({ ...data, id, updatedAt }));
  }
}
