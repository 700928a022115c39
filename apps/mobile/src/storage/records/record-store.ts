import {
  recordKey,
  type Clock,
  type Entity,
  type RecordKind,
  type SyncRecord,
} from '@glomera/shared';
import { dequal } from 'dequal/lite';
import { Outbox } from '../outbox';
import type { Transaction, Vault } from '../vault';
import { applyEdit, type Draft, type RecordEdit } from './record-edit';
import { RecordTable, type RecordWindow } from './record-table';

export interface UnsentRecord {
  record: SyncRecord;
  /** The server's copy as last seen, to return to if the user gives the change up. */
  base: SyncRecord | null;
  /** Set on a record that holds no edit, and is sent again because the server was restored. */
  isResend?: true;
}

/** Reads and writes inside one transaction. */
export interface RecordEditor {
  transaction: Transaction;
  get<K extends RecordKind>(kind: K, id: string): Promise<Entity<K> | null>;
  list<K extends RecordKind>(kind: K, window?: RecordWindow): Promise<Entity<K>[]>;
  write(edits: RecordEdit[]): Promise<void>;
}

/** The patient's own records. A write and its outbox row commit together, with no network. */
export class RecordStore {
  readonly table: RecordTable;
  readonly outbox: Outbox<UnsentRecord>;

  constructor(
    private readonly vault: Vault,
    private readonly patientId: string,
    private readonly clock: Clock,
  ) {
    this.table = new RecordTable(vault);
    this.outbox = new Outbox(vault, 'records');
  }

  get<K extends RecordKind>(kind: K, id: string): Promise<Entity<K> | null> {
    return this.vault.read((sql) => this.table.get(sql, kind, id));
  }

  list<K extends RecordKind>(kind: K, window: RecordWindow = {}): Promise<Entity<K>[]> {
    return this.vault.read((sql) => this.table.list(sql, kind, window));
  }

  async isUnsent(kind: RecordKind, id: string): Promise<boolean> {
    const found = await this.vault.read((sql) => this.outbox.find(sql, [recordKey({ kind, id })]));
    return found.size > 0;
  }

  save<K extends RecordKind>(kind: K, id: string, data: Draft<K>): Promise<void> {
    return this.edit((editor) => editor.write([{ kind, id, data }]));
  }

  remove(kind: RecordKind, id: string): Promise<void> {
    return this.edit((editor) => editor.write([{ kind, id, data: null }]));
  }

  edit<T>(work: (editor: RecordEditor) => Promise<T>): Promise<T> {
    return this.vault.write((transaction) =>
      work({
        transaction,
        get: (kind, id) => this.table.get(transaction, kind, id),
        list: (kind, window = {}) => this.table.list(transaction, kind, window),
        write: (edits) => this.write(transaction, edits),
      }),
    );
  }

  private async write(transaction: Transaction, edits: RecordEdit[]): Promise<void> {
    if (edits.length === 0) return;
    const keys = edits.map(recordKey);
    const stored = await this.table.find(transaction, keys);
    const unsent = await this.outbox.find(transaction, keys);

    const changes = edits.flatMap((edit) => {
      const key = recordKey(edit);
      const [previous, queued] = [stored.get(key), unsent.get(key)];
      const record = applyEdit(edit, previous, this.patientId, this.clock.now());
      // What a person repeats is written again: it may have to outrank another device's edit.
      if (edit.generatedFrom && dequal(record.data, previous?.data ?? null)) return [];
      const base = queued ? queued.payload.base : (previous ?? null);
      return { key, payload: { record, base }, byUser: !edit.generatedFrom || !!queued?.byUser };
    });
    await this.table.put(
      transaction,
      await this.table.seal(changes.map(({ payload }) => payload.record)),
    );
    await this.outbox.numberFrom(transaction, this.clock.now());
    await this.outbox.queue(transaction, changes);
  }
}
