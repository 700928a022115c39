import { syncRoutes, type SyncRecord, type WriteResult } from '@glomera/shared';
import type { OutboxEntry } from '../outbox';
import type { UnsentRecord } from '../records/record-store';
import { Setting } from '../setting';
import type { Transaction } from '../vault';
import { pushProfile } from './push-profile';
import type { SyncParts } from './sync-parts';

// Well under the server's limits, so that a batch also gets through a weak signal in time.
const BATCH_RECORDS = 250;
const BATCH_CHARACTERS = 150_000;
const MOST_OVERRULED_KEPT = 20;

/** The user's own edits that lost to another device's, until they have seen the notice. */
export const overruledEdits = new Setting<SyncRecord[]>('overruled', []);

export async function pushRecords(parts: SyncParts): Promise<void> {
  const { api, vault, records, writerId } = parts;
  for (;;) {
    const batch = fitBatch(await records.outbox.waiting(BATCH_RECORDS));
    // After the batch is read, so that a new zone always arrives before the doses that follow it.
    await pushProfile(parts);
    if (batch.length === 0) return;
    const writes = batch.map(({ revision, payload }) => ({ revision, record: payload.record }));
    const { results } = await api.call(syncRoutes.push, { body: { writerId, writes } });
    await vault.write((transaction) => settle(parts, transaction, batch, results));
  }
}

function fitBatch(entries: OutboxEntry<UnsentRecord>[]): OutboxEntry<UnsentRecord>[] {
  let characters = 0;
  return entries.filter((entry, index) => {
    characters += JSON.stringify(entry.payload.record).length;
    return index === 0 || characters <= BATCH_CHARACTERS;
  });
}

async function settle(
  { vault, records }: SyncParts,
  transaction: Transaction,
  batch: OutboxEntry<UnsentRecord>[],
  results: WriteResult[],
): Promise<void> {
  const accepted = batch.filter(
    (_, index) => results[index] && results[index].outcome !== 'refused',
  );
  const cleared = await records.outbox.clear(
    transaction,
    accepted.map((entry) => entry.revision),
  );
  const winners: SyncRecord[] = [];
  const overruled: SyncRecord[] = [];

  for (const [index, { revision, byUser, payload }] of batch.entries()) {
    const result = results[index];
    if (result?.outcome === 'refused') {
      // A refused entry blocks pulls of its record, and the user is not asked about a resend.
      if (payload.isResend) await records.outbox.clear(transaction, [revision]);
      else await records.outbox.refuse(transaction, revision, result.error.code);
    } else if (result && result.outcome !== 'saved' && cleared.has(revision)) {
      winners.push(result.record);
      if (result.outcome === 'superseded' && byUser)
        overruled.push(payload.record.data ? payload.record : result.record);
    }
  }
  await records.table.put(transaction, await records.table.seal(winners));
  if (overruled.length === 0) return;
  await overruledEdits.updateIn(vault, transaction, (earlier) =>
    [...earlier, ...overruled].slice(-MOST_OVERRULED_KEPT),
  );
}
