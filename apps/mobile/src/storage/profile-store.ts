import { profileRoutes, type ProfilePatch, type User } from '@glomera/shared';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { Outbox } from './outbox';
import { Setting } from './setting';
import type { Transaction, Vault } from './vault';

const PATCH_KEY = 'patch';

export const storedUser = new Setting<User | null>('user', null);

/** The signed-in user. Changes apply at once, and only the fields changed are sent. */
export class ProfileStore {
  readonly user: StoreApi<User>;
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
    await this.change(async (transaction, user, unsent) => {
      const changed = valid.filter(
        ([name, value]) => value !== undefined && value !== user[name as keyof User],
      );
      const patch: ProfilePatch = Object.fromEntries(changed);
      if (changed.length > 0) {
        await this.outbox.queue(transaction, [
          { key: PATCH_KEY, payload: { ...unsent, ...patch }, byUser: true },
        ]);
      }
      return { ...user, ...patch };
    });
  }

  /** Takes the server's copy, under whatever this device has yet to send. */
  adopt(fromServer: User): Promise<void> {
    return this.change(async (_transaction, _user, unsent) => ({ ...fromServer, ...unsent }));
  }

  private async change(
    next: (transaction: Transaction, user: User, unsent: ProfilePatch) => Promise<User>,
  ): Promise<void> {
    const saved = await this.vault.write(async (transaction) => {
      const current = (await storedUser.getIn(this.vault, transaction)) ?? this.user.getState();
      const unsent = (await this.outbox.find(transaction, [PATCH_KEY])).get(PATCH_KEY);
      const user = await next(transaction, current, unsent?.payload ?? {});
      return storedUser.updateIn(this.vault, transaction, () => user);
    });
    if (saved) this.user.setState(saved, true);
  }
}
