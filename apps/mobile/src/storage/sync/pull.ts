import {
  DAY_MS,
  mergeRecords,
  RECORD_KINDS,
  recordKey,
  RESTORE_HEAD_JUMP,
  syncRoutes,
  toInstant,
  type Instant,
} from '@glomera/shared';
import { dequal } from 'dequal/lite';
import type { RecordStore } from '../records/record-store';
import type { SealedRecord } from '../records/record-table';
import { Setting } from '../setting';
import type { Transaction } from '../vault';
import { fillResendQueue, findKeysToResend } from './resend-queue';
import type { SyncParts } from './sync-parts';

const RECENT_MS = 31 * DAY_MS;

interface PullState {
  /**
   * A new phone first fetches what Home and the reminders need (`recent`), and is usable while
   * the rest arrives (`history`). After that it follows changes (`current`).
   */
  phase: 'recent' | 'history' | 'current';
  cursor: number;
  head: number;
  /** Fixed for the whole `recent` pass. */
  since?: Instant;
}

export const pullState = new Setting<PullState>('pull', { phase: 'recent', cursor: 0, head: 0 });

/** Fetches and merges one page. Resolves with whether the device is now up to date. */
export async function pullPage(
  { api, vault, records, profile }: SyncParts,
  now: number,
): Promise<boolean> {
  const state = await pullState.get(vault);
  const since = state.phase === 'recent' ? (state.since ?? toInstant(now - RECENT_MS)) : undefined;
  const page = await api.call(syncRoutes.pull, { query: { after: state.cursor, since } });
  await profile.adopt(page.user);

  const { cursor, head } = page;
  let next: PullState = { phase: state.phase, cursor, head, since };
  if (cursor >= head)
    next = since ? { phase: 'history', cursor: 0, head } : { phase: 'current', cursor, head };

  // A newer server may know kinds that this version does not.
  const sealed = await records.table.seal(
    page.records.filter(({ kind }) => RECORD_KINDS.includes(kind)),
  );
  await vault.write(async (transaction) => {
    if (head - state.head >= RESTORE_HEAD_JUMP) await fillResendQueue(transaction);
    if (sealed.length > 0) await storePulledRecords(records, transaction, sealed);
    await pullState.updateIn(vault, transaction, () => next);
  });
  return next.phase === 'current';
}

async function storePulledRecords(
  { table, outbox }: RecordStore,
  transaction: Transaction,
  pulledRecords: SealedRecord[],
): Promise<void> {
  const keys = pulledRecords.map(({ record }) => recordKey(record));
  const stored = await table.find(transaction, keys);
  const unsent = await outbox.find(transaction, keys);
  const keysToResend = await findKeysToResend(transaction, keys);
  const changed: SealedRecord[] = [];

  for (const pulled of pulledRecords) {
    const key = recordKey(pulled.record);
    const entry = unsent.get(key);
    const local = stored.get(key);
    if (entry) {
      // An unsent edit stays on screen: the server settles the conflict when that edit is pushed.
      await outbox.amend(transaction, entry.revision, { ...entry.payload, base: pulled.record });
    } else if (local && keysToResend.has(key)) {
      // The restored server has not merged `local` yet, so its copy may be the older one.
      changed.push(...(await table.seal([mergeRecords(pulled.record, local)])));
    } else if (!dequal(local, pulled.record)) {
      changed.push(pulled);
    }
  }
  await table.put(transaction, changed);
}
