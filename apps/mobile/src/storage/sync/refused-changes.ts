import type { RecordStore } from '../records/record-store';
import type { Vault } from '../vault';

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
