// After a restore from a backup, the server lacks what was written since. The phone cannot tell
// which records those are, so it resends all of them, and the server's merge keeps the newer copy.

import { isKind, recordKey } from '@glomera/shared';
import type { SqlConnection } from '../../platform/ports';
import { requeueFiles } from '../files/local-files';
import { IN_LIST } from '../sql-lists';
import type { Transaction } from '../vault';
import type { SyncParts } from './sync-parts';

/** A new edit is queued behind at most this many resent records. */
export const RESEND_BATCH_SIZE = 100;

interface KeyRow {
  key: string;
}

/** Orders medications first, then tombstones, which have no sort time, then the newest records. */
export async function fillResendQueue(transaction: Transaction): Promise<void> {
  await transaction.script(`
    DELETE FROM resend_queue;
    INSERT INTO resend_queue (key)
    SELECT key FROM records ORDER BY kind = 'medication' DESC, sort_time DESC NULLS FIRST`);
}

export async function findKeysToResend(sql: SqlConnection, keys: string[]): Promise<Set<string>> {
  const rows = await sql.query<KeyRow>(`SELECT key FROM resend_queue WHERE key ${IN_LIST}`, [
    JSON.stringify(keys),
  ]);
  return new Set(rows.map((row) => row.key));
}

/** Moves the next records, and their labs' files, to the outbox. That starts another sync round. */
export function queueResendBatch({ vault, records }: SyncParts, now: number): Promise<void> {
  return vault.write(async (transaction) => {
    const keys = await dequeueKeys(transaction);
    if (keys.length === 0) return;
    const batch = [...(await records.table.find(transaction, keys)).values()];
    await records.outbox.numberFrom(transaction, now);
    await records.outbox.queueIfAbsent(
      transaction,
      batch.map((record) => ({
        key: recordKey(record),
        payload: { record, base: record, isResend: true },
        byUser: false,
      })),
    );
    const labs = batch.filter((record) => isKind(record, 'lab'));
    const fileIds = labs.flatMap((lab) => lab.data?.attachmentIds ?? []);
    await requeueFiles(vault, transaction, fileIds);
  });
}

async function dequeueKeys(transaction: Transaction): Promise<string[]> {
  const rows = await transaction.query<KeyRow>(
    `DELETE FROM resend_queue
     WHERE position IN (SELECT position FROM resend_queue ORDER BY position LIMIT ?) RETURNING key`,
    [RESEND_BATCH_SIZE],
  );
  return rows.map((row) => row.key);
}
