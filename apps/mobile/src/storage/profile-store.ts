import { profileRoutes, type ProfilePatch, type User } from '@glomera/shared';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { Outbox, type OutboxEntry } from './outbox';
import { Setting } from './setting';
import type { Transaction, Vault } from './vault';

export const storedUser = new Setting<User | null>('user', null);

export function patchOf(entries: OutboxEntry<ProfilePatch>[]): ProfilePatch {
  return Object.fromEntries(entries.flatMap(({ payload }) => Object.entries(payload)));
}

/** The signed-in user. Changes apply at once, and only the fields changed are sent. */
export class ProfileStore {
  readonly user: StoreApi<User>;
  /** An entry for each field, so that a refused one holds up no other. */
  readonly outbox: Outbox<ProfilePatch>;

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

  /** Takes the server's copy, under whatever this device has yet to send. */
  adopt(fromServer: User): Promise<void> {
    return this.change(async (transaction) => {
      const unsent = await this.outbox.under(transaction, '');
      return { ...fromServer, ...patchOf(unsent) };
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
