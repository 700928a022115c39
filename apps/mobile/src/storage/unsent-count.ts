import { OUTBOX_TOPIC } from './outbox';
import type { Vault } from './vault';

export interface UnsentCount {
  /** Everything the user did that would be lost with this device. */
  total: number;
  /** Of those, the ones that the server refused. */
  refused: number;
}

export const UNSENT_TOPICS = [OUTBOX_TOPIC];

export async function countUnsent(vault: Vault): Promise<UnsentCount> {
  const [count] = await vault.read((sql) =>
    sql.query<UnsentCount>(
      'SELECT count(*) AS total, count(refusal) AS refused FROM outbox WHERE by_user',
    ),
  );
  return count ?? { total: 0, refused: 0 };
}
