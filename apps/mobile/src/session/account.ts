import type { Ports } from '../platform/ports';
import { openCoreAccount, type CoreAccount } from './core-account';
import type { AccountKeeper } from './session';
import { stayCurrent } from './stay-current';

/** The core, and the features' services that run with no screen, also behind a locked one. */
export type Account = CoreAccount;

export function createAccountKeeper(ports: Ports): AccountKeeper<Account> {
  return {
    async open(source) {
      const core = await openCoreAccount(ports, source);
      const account: Account = {
        ...core,
      };
      stayCurrent(core, ports.device, source.http);
      return account;
    },
    async wipe() {},
  };
}
