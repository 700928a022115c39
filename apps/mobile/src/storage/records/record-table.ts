import {
  recordKey,
  sortTimeOf,
  toEntity,
  type Entity,
  type Instant,
  type RecordKind,
  type SyncRecord,
} from '@glomera/shared';
import type { SqlConnection, SqlValue } from '../../platform/ports';
import { IN_LIST, insertRows } from '../sql-lists';
import type { SealedRow, Transaction, Vault } from '../vault';

/** Sorts after every character of an id or an instant. */
const LAST = '~';

export interface RecordWindow {
  /** Inclusive, by the kind's sort time. */
  from?: Instant;
  /** Exclusive. */
  to?: Instant;
  idPrefix?: string;
  /** Newest first, unless set. */
  oldestFirst?: boolean;
  limit?: number;
}

/** The sealed rows of the patient's own records. A deleted record has no sort time. */
export class RecordTable {
  constructor(private readonly vault: Vault) {}

  async find(sql: SqlConnection, keys: string[]): Promise<Map<string, SyncRecord>> {
    const rows = await sql.query<SealedRow>(`SELECT sealed FROM records WHERE key ${IN_LIST}`, [
      JSON.stringify(keys),
    ]);
    const records = await this.vault.openAll<SyncRecord>(rows);
    return new Map(records.map((record) => [recordKey(record), record]));
  }

  async get<K extends RecordKind>(
    sql: SqlConnection,
    kind: K,
    id: string,
  ): Promise<Entity<K> | null> {
    const [record] = (await this.find(sql, [recordKey({ kind, id })])).values();
    return record ? toEntity(record as SyncRecord<K>) : null;
  }

  async list<K extends RecordKind>(
    sql: SqlConnection,
    kind: K,
    window: RecordWindow,
  ): Promise<Entity<K>[]> {
    const order = window.oldestFirst ? 'ASC' : 'DESC';
    const firstKey = recordKey({ kind, id: window.idPrefix ?? '' });
    const rows = await sql.query<SealedRow>(
      `SELECT sealed FROM records INDEXED BY records_by_time
       WHERE kind = ? AND sort_time >= ? AND sort_time < ? AND key BETWEEN ? AND ?
       ORDER BY sort_time ${order}, key ${order} LIMIT ?`,
      [kind, window.from ?? '', window.to ?? LAST, firstKey, firstKey + LAST, window.limit ?? -1],
    );
    const records = await this.vault.openAll<SyncRecord<K>>(rows);
    return records.map(toEntity).filter((entity): entity is Entity<K> => entity !== null);
  }

  /** Sealing is the slow part, so a large batch is sealed before its transaction starts. */
  seal(records: SyncRecord[]): Promise<SealedRecord[]> {
    return Promise.all(
      records.map(async (record) => ({ record, sealed: await this.vault.seal(record) })),
    );
  }

  async put(transaction: Transaction, records: SealedRecord[]): Promise<void> {
    const rows = records.map(({ record, sealed }): SqlValue[] => {
      transaction.touch(record.kind);
      return [recordKey(record), record.kind, sortTimeOf(record), sealed];
    });
    await insertRows(transaction, 'REPLACE INTO records', rows);
  }

  /** Leaves no tombstone: for a record that the server never had. */
  async forget(transaction: Transaction, record: SyncRecord): Promise<void> {
    await transaction.query('DELETE FROM records WHERE key = ?', [recordKey(record)]);
    transaction.touch(record.kind);
  }
}

export interface SealedRecord extends SealedRow {
  record: SyncRecord;
}
