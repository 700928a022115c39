import type { Outbox } from '../outbox';
import type { RecordStore } from '../records/record-store';
import type { Vault } from '../vault';

/** Puts a refused change back in the queue. */
export function retryChange<Payload>(
  vault: Vault,
  outbox: Outbox<Payload>,
  key: string,
): Promise<void> {
  return vault.write(async (transaction) => {
    const entries = await outbox.find(transaction, [key]);
    await outbox.queue(transaction, [...entries.values()]);
  });
}

/** Gives up an unsent change, and returns to the server's copy. */
export function discardRecordChange(
  vault: Vault,
  { table, outbox }: RecordStore,
  key: string,
): Promise<void> {
  return vault.write(async (transaction) => {
    const entry = (await outbox.find(transaction, [key])).get(key);
    if (!entry) return;
    const { record, base } = entry.payload;
    await outbox.clear(transaction, [entry.revision]);
    if (base) await table.put(transaction, await table.seal([base]));
    else await table.forget(transaction, record);
  });
}
