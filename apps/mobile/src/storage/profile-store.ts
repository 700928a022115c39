import {
  PROFILE_FIELDS,
  profileRoutes,
  type ProfilePatch,
  type ProfileUpdate,
  type User,
} from '@glomera/shared';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { Outbox, type QueuedChange } from './outbox';
import { Setting } from './setting';
import type { Transaction, Vault } from './vault';

export const storedUser = new Setting<User | null>('user', null);

export function combineUpdates(changes: QueuedChange<ProfileUpdate>[]): ProfileUpdate {
  let combined: ProfileUpdate = {};
  for (const { payload } of changes) {
    const fieldUpdatedAt = { ...combined.fieldUpdatedAt, ...payload.fieldUpdatedAt };
    combined = { ...combined, ...payload, fieldUpdatedAt };
  }
  return combined;
}

/** The fields whose timestamp went backward on the server, which a restore from a backup causes. */
function findRevertedFields(local: User, fromServer: User): QueuedChange<ProfileUpdate>[] {
  return PROFILE_FIELDS.flatMap((field) => {
    const updatedAt = local.fieldUpdatedAt?.[field] ?? '';
    if (updatedAt <= (fromServer.fieldUpdatedAt?.[field] ?? '')) return [];
    const payload = { [field]: local[field], fieldUpdatedAt: { [field]: updatedAt } };
    return { key: field, payload, byUser: false };
  });
}

/** The signed-in user. Changes apply at once, and only the fields changed are sent. */
export class ProfileStore {
  readonly user: StoreApi<User>;
  /** An entry for each field, so that a refused one holds up no other. */
  readonly outbox: Outbox<ProfileUpdate>;

  constructor(
    private readonly vault: Vault,
    user: User,
  ) {
    this.user = createStore(() => user);
    this.outbox = new Outbox(vault, 'profile');
  }

  async update(fields: ProfilePatch): Promise<void> {
    const valid = Object.entries(profileRoutes.update.body.parse(fields));
    await this.change(async (transaction, user) => {
      const changed = valid.filter(
        ([name, value]) => value !== undefined && value !== user[name as keyof User],
      );
      await this.outbox.queue(
        transaction,
        changed.map(([key, value]) => ({ key, payload: { [key]: value }, byUser: true })),
      );
      return { ...user, ...Object.fromEntries(changed) };
    });
  }

  /** Stores `fromServer`, except for fields that are unsent or that have to be resent. */
  adopt(fromServer: User): Promise<void> {
    return this.change(async (transaction, local) => {
      await this.outbox.queueIfAbsent(transaction, findRevertedFields(local, fromServer));
      const unsent = combineUpdates(await this.outbox.under(transaction, ''));
      return { ...fromServer, ...unsent, fieldUpdatedAt: fromServer.fieldUpdatedAt };
    });
  }

  private async change(
    next: (transaction: Transaction, user: User) => Promise<User>,
  ): Promise<void> {
    const saved = await this.vault.write(async (transaction) => {
      const current = (await storedUser.getIn(this.vault, transaction)) ?? this.user.getState();
      const user = await next(transaction, current);
      return storedUser.updateIn(this.vault, transaction, () => user);
    });
    if (saved) this.user.setState(saved, true);
  }
}
