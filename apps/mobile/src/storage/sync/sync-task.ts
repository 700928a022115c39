import { profileRoutes, type Clock } from '@glomera/shared';
import { RetryingTask } from '../../domain/retrying-task';
import { pullPage } from './pull';
import { pushRecords } from './push';
import { pushProfile } from './push-profile';
import { queueResendBatch } from './resend-queue';
import type { SyncParts } from './sync-parts';

/** Sends what this device changed and fetches what others did, whenever something is queued. */
export function createSyncTask(parts: SyncParts, clock: Clock): RetryingTask {
  const { api, vault, records, profile } = parts;

  async function syncPatient(): Promise<void> {
    // Pushing between pages keeps a long first sync from holding up a Critical mark.
    do await pushRecords(parts);
    while (!(await pullPage(parts, clock.now())));
    await queueResendBatch(parts, clock.now());
  }

  async function syncDoctor(): Promise<void> {
    await pushProfile(parts);
    await profile.adopt(await api.call(profileRoutes.read, {}));
  }

  const task = new RetryingTask(
    profile.user.getState().role === 'patient' ? syncPatient : syncDoctor,
  );
  vault.onChange((topics) => {
    if (topics.has(records.outbox.queuedTopic) || topics.has(profile.outbox.queuedTopic))
      void task.run();
  });
  return task;
}
