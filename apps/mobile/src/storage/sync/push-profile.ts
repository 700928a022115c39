import { PROFILE_FIELDS, profileRoutes } from '@glomera/shared';
import { isRefusal } from '../../api/http-client';
import { combineUpdates } from '../profile-store';
import type { SyncParts } from './sync-parts';

export async function pushProfile(parts: SyncParts): Promise<void> {
  const { api, vault, profile } = parts;
  const entries = await profile.outbox.waiting(PROFILE_FIELDS.length);
  if (entries.length === 0) return;
  try {
    await api.call(profileRoutes.update, { body: combineUpdates(entries) });
    const revisions = entries.map((entry) => entry.revision);
    await vault.write((transaction) => profile.outbox.clear(transaction, revisions));
  } catch (error) {
    if (!isRefusal(error, 'invalid_input')) throw error;
    const named = entries.filter(({ key }) =>
      error.failure.fields?.some(({ path }) => path === key),
    );
    await vault.write(async (transaction) => {
      for (const { revision } of named.length > 0 ? named : entries)
        await profile.outbox.refuse(transaction, revision, error.code);
    });
    await pushProfile(parts);
  }
}
