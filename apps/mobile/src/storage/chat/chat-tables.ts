import type { Message, Thread } from '@glomera/shared';
import type { SqlConnection } from '../../platform/ports';
import { IN_LIST, insertRows } from '../sql-lists';
import type { SealedRow, Transaction, Vault } from '../vault';

export const THREADS_TOPIC = 'threads';
export const INSTRUCTIONS_TOPIC = 'instructions';

export function threadTopic(threadId: string): string {
  return `thread:${threadId}`;
}

export interface HeldThread extends Omit<Thread, 'presence'> {
  /** This device has merged every change up to this one. */
  lastSeenId: number;
  /** It holds every message from this position on. Zero means the whole history. */
  heldFrom: number;
}

/** The sealed rows of threads and their messages. */
export class ChatTables {
  constructor(private readonly vault: Vault) {}

  async threads(sql: SqlConnection): Promise<HeldThread[]> {
    return this.vault.openAll(await sql.query<SealedRow>('SELECT sealed FROM threads'));
  }

  async thread(sql: SqlConnection, id: string): Promise<HeldThread | null> {
    const [row] = await sql.query<SealedRow>('SELECT sealed FROM threads WHERE id = ?', [id]);
    return row ? this.vault.open(row.sealed) : null;
  }

  async putThreads(transaction: Transaction, threads: HeldThread[]): Promise<void> {
    const rows = threads.map(async (thread) => {
      transaction.touch(THREADS_TOPIC);
      transaction.touch(threadTopic(thread.id));
      return [thread.id, await this.vault.seal(thread)];
    });
    await insertRows(transaction, 'REPLACE INTO threads', await Promise.all(rows));
  }

  async message(sql: SqlConnection, threadId: string, id: string): Promise<Message | null> {
    const [row] = await sql.query<SealedRow>(
      'SELECT sealed FROM messages WHERE thread_id = ? AND id = ?',
      [threadId, id],
    );
    return row ? this.vault.open(row.sealed) : null;
  }

  /** The end of the thread, oldest first. */
  async latest(sql: SqlConnection, thread: HeldThread, limit: number): Promise<Message[]> {
    const rows = await sql.query<SealedRow>(
      'SELECT sealed FROM messages WHERE thread_id = ? AND position >= ? ORDER BY position DESC LIMIT ?',
      [thread.id, thread.heldFrom, limit],
    );
    return this.vault.openAll(rows.reverse());
  }

  async instructions(sql: SqlConnection, threadId?: string): Promise<Message[]> {
    const rows = await sql.query<SealedRow>(
      `SELECT sealed FROM messages WHERE kind = 'instruction' ${threadId ? 'AND thread_id = ?' : ''}`,
      threadId ? [threadId] : [],
    );
    return this.vault.openAll(rows);
  }

  /** Replies, events and pages can overtake each other, so only a later change replaces a row. */
  async putMessages(transaction: Transaction, messages: Message[]): Promise<void> {
    const held = await transaction.query<{ thread_id: string; id: string; change_id: number }>(
      `SELECT thread_id, id, change_id FROM messages WHERE id ${IN_LIST}`,
      [JSON.stringify(messages.map(({ id }) => id))],
    );
    const heldChange = new Map(held.map((row) => [row.thread_id + row.id, row.change_id]));
    const rows = messages
      .filter(({ threadId, id, changeId }) => changeId > (heldChange.get(threadId + id) ?? 0))
      .map(async (message) => {
        const { id, threadId, kind, position, changeId } = message;
        transaction.touch(threadTopic(threadId));
        if (kind === 'instruction') transaction.touch(INSTRUCTIONS_TOPIC);
        return [id, threadId, kind, position, changeId, await this.vault.seal(message)];
      });
    await insertRows(transaction, 'REPLACE INTO messages', await Promise.all(rows));
  }

  async dropThreads(
    transaction: Transaction,
    ids: string[],
    { keepInstructions }: { keepInstructions: boolean },
  ): Promise<void> {
    if (ids.length === 0) return;
    const list = [JSON.stringify(ids)];
    const spared = keepInstructions ? "AND kind <> 'instruction'" : '';
    await transaction.query(`DELETE FROM messages WHERE thread_id ${IN_LIST} ${spared}`, list);
    await transaction.query(`DELETE FROM threads WHERE id ${IN_LIST}`, list);
    [THREADS_TOPIC, INSTRUCTIONS_TOPIC, ...ids.map(threadTopic)].forEach(transaction.touch);
  }

  /** Of the instructions kept from closed threads, drops those that the server no longer has. */
  async keepPastInstructions(transaction: Transaction, ids: string[]): Promise<void> {
    const dropped = await transaction.query(
      `DELETE FROM messages WHERE kind = 'instruction' AND id NOT ${IN_LIST}
       AND thread_id NOT IN (SELECT id FROM threads) RETURNING id`,
      [JSON.stringify(ids)],
    );
    if (dropped.length > 0) transaction.touch(INSTRUCTIONS_TOPIC);
  }
}
