import type { ErrorCode } from '@glomera/shared';
import type { SqlConnection, SqlValue } from '../platform/ports';
import { IN_LIST, insertRows } from './sql-lists';
import type { SealedRow, Transaction, Vault } from './vault';

export const OUTBOX_TOPIC = 'outbox';

export interface QueuedChange<Payload> {
  /** A later change with the same key replaces this one, and goes to the back. */
  key: string;
  payload: Payload;
  /** False for the app's own upkeep, which is not counted as a change that could be lost. */
  byUser: boolean;
}

export interface OutboxEntry<Payload> extends QueuedChange<Payload> {
  revision: number;
  refusal: ErrorCode | null;
}

interface OutboxRow extends SealedRow {
  revision: number;
  key: string;
  by_user: number;
  refusal: ErrorCode | null;
}

/** One lane of changes that the server has yet to confirm. Lanes never hold each other up. */
export class Outbox<Payload> {
  /** Touched when this lane has something new to send. */
  readonly queuedTopic: string;

  constructor(
    private readonly vault: Vault,
    private readonly lane: string,
  ) {
    this.queuedTopic = `queued:${lane}`;
  }

  async queue(transaction: Transaction, changes: QueuedChange<Payload>[]): Promise<void> {
    if (changes.length === 0) return;
    const rows = await Promise.all(
      changes.map(async ({ key, byUser, payload }) => [
        this.lane,
        key,
        Number(byUser),
        await this.vault.seal(payload),
      ]),
    );
    await insertRows(transaction, 'REPLACE INTO outbox (lane, key, by_user, sealed)', rows);
    transaction.touch(OUTBOX_TOPIC);
    transaction.touch(this.queuedTopic);
  }

  /** Like `queue`, but skips each change whose key already has an entry. */
  async queueIfAbsent(transaction: Transaction, changes: QueuedChange<Payload>[]): Promise<void> {
    if (changes.length === 0) return;
    const queued = await this.find(
      transaction,
      changes.map(({ key }) => key),
    );
    await this.queue(
      transaction,
      changes.filter(({ key }) => !queued.has(key)),
    );
  }

  /**
   * Keeps revisions ahead of the clock. A phone that is put back to a backup would otherwise use
   * old ones again, and the server would drop its new writes as repeats.
   */
  async numberFrom(transaction: Transaction, now: number): Promise<void> {
    await transaction.query(
      "UPDATE sqlite_sequence SET seq = max(seq, CAST(? AS INTEGER)) WHERE name = 'outbox'",
      [now],
    );
  }

  /** The oldest entries that are not refused. */
  waiting(limit: number): Promise<OutboxEntry<Payload>[]> {
    return this.vault.read((sql) =>
      this.select(sql, 'refusal IS NULL ORDER BY revision LIMIT ?', limit),
    );
  }

  /** What the user did, refused changes first. */
  madeByUser(limit: number): Promise<OutboxEntry<Payload>[]> {
    return this.vault.read((sql) =>
      this.select(sql, 'by_user ORDER BY refusal IS NULL, revision LIMIT ?', limit),
    );
  }

  async find(sql: SqlConnection, keys: string[]): Promise<Map<string, OutboxEntry<Payload>>> {
    const entries = await this.select(sql, `key ${IN_LIST}`, JSON.stringify(keys));
    return new Map(entries.map((entry) => [entry.key, entry]));
  }

  /** The entries whose key starts with `keyStart`, oldest first. */
  under(sql: SqlConnection, keyStart: string): Promise<OutboxEntry<Payload>[]> {
    return this.select(sql, 'instr(key, ?) = 1 ORDER BY revision', keyStart);
  }

  /** Clears by revision, so an edit made during a send stays. Returns the revisions cleared. */
  async clear(transaction: Transaction, revisions: number[]): Promise<Set<number>> {
    const cleared = await transaction.query<{ revision: number }>(
      `DELETE FROM outbox WHERE revision ${IN_LIST} RETURNING revision`,
      [JSON.stringify(revisions)],
    );
    transaction.touch(OUTBOX_TOPIC);
    return new Set(cleared.map((row) => row.revision));
  }

  /** Keeps the entry, with its reason, out of the way of those behind it. */
  async refuse(transaction: Transaction, revision: number, reason: ErrorCode): Promise<void> {
    await transaction.query('UPDATE outbox SET refusal = ? WHERE revision = ?', [reason, revision]);
    transaction.touch(OUTBOX_TOPIC);
  }

  /** Puts refused entries back in the queue. */
  retry(keys: string[]): Promise<void> {
    return this.vault.write(async (transaction) => {
      const entries = await this.find(transaction, keys);
      await this.queue(transaction, [...entries.values()]);
    });
  }

  /** Changes what an entry holds without making it a new write. */
  async amend(transaction: Transaction, revision: number, payload: Payload): Promise<void> {
    const sealed = await this.vault.seal(payload);
    await transaction.query('UPDATE outbox SET sealed = ? WHERE revision = ?', [sealed, revision]);
  }

  private async select(
    sql: SqlConnection,
    condition: string,
    value: SqlValue,
  ): Promise<OutboxEntry<Payload>[]> {
    const rows = await sql.query<OutboxRow>(
      `SELECT * FROM outbox WHERE lane = ? AND ${condition}`,
      [this.lane, value],
    );
    return Promise.all(
      rows.map(async ({ revision, key, by_user, refusal, sealed }) => ({
        revision,
        key,
        refusal,
        byUser: by_user === 1,
        payload: await this.vault.open<Payload>(sealed),
      })),
    );
  }
}
