import {
  DAY_MS,
  daySortTime,
  recordKey,
  toInstant,
  type Instant,
  type User,
} from '@glomera/shared';
import { FURTHEST_MOVE_MS, type ScheduleState } from '../../domain/doses/plan-doses';
import type { SeenDoses } from '../../domain/doses/remaining-today';
import { earliestDayAt } from '../../domain/doses/timetable';
import { storedUser, type ProfileStore } from '../profile-store';
import type { RecordEditor, RecordStore } from '../records/record-store';
import { Setting } from '../setting';
import { pullState } from '../sync/pull';
import type { Vault } from '../vault';

/** A new phone starts with the last 31 days, and needs `FURTHEST_MOVE_MS` of them as a margin. */
const FIRST_FILL_MS = 28 * DAY_MS;

/** When this phone last planned with all of the server's records in hand. */
export const settledAt = new Setting<number | null>('doses-settled', null);

/** Kept to tell the patient what another device has changed about today. */
export const seenDoses = new Setting<SeenDoses | null>('doses-seen', null);

export interface ScheduleSource {
  vault: Vault;
  records: RecordStore;
  profile: ProfileStore;
}

export async function readScheduleState(
  { vault, records, profile }: ScheduleSource,
  { transaction, list }: RecordEditor,
  now: number,
): Promise<ScheduleState & { hasRecentDoses: boolean; isMidPull: boolean }> {
  const pull = await pullState.getIn(vault, transaction);
  const hasRecentDoses = pull.phase !== 'recent';
  const settled = (await settledAt.getIn(vault, transaction)) ?? now - FIRST_FILL_MS;
  const fillFrom = hasRecentDoses ? Math.min(settled, now) : now;
  const from = fillFrom - FURTHEST_MOVE_MS;
  const user: User = (await storedUser.getIn(vault, transaction)) ?? profile.user.getState();
  const medications = await list('medication');
  const doses = await list('dose', { from: toInstant(from), oldestFirst: true });
  const labDays = await list('labDay', { from: daySortTime(earliestDayAt(from)) });

  const unlisted = new Set(doses.map((dose) => dose.medicationId));
  for (const { id } of medications) unlisted.delete(id);
  const deletedAt = new Map<string, Instant>();
  if (unlisted.size > 0) {
    const keys = [...unlisted].map((id) => recordKey({ kind: 'medication', id }));
    for (const { id, updatedAt } of (await records.table.find(transaction, keys)).values())
      deletedAt.set(id, updatedAt);
  }

  const isMidPull = pull.phase === 'current' && pull.cursor < pull.head;
  const zone = user.timeZone;
  return { medications, deletedAt, doses, labDays, zone, now, fillFrom, hasRecentDoses, isMidPull };
}
