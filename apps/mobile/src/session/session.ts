import {
  authRoutes,
  deviceRoutes,
  SECOND_MS,
  type SignedIn,
  type Tokens,
  type User,
} from '@glomera/shared';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { HttpClient } from '../api/http-client';
import { waitAtMost } from '../domain/wait-at-most';
import type { CorePorts } from '../platform/ports';
import { Database } from '../storage/database';
import { storedUser } from '../storage/profile-store';
import { QUERY_CACHE_KEY } from '../storage/query-cache';
import { Vault } from '../storage/vault';
import { openCoreAccount, type CoreAccount } from './core-account';

const ENCRYPTION_KEY = 'encryption-key';
const SIGN_IN = 'sign-in';
const SIGN_OUT_WAIT_MS = 3 * SECOND_MS;

interface SessionState<Account> {
  /** `unreadable`: the device's storage would not open. Nothing was changed, so it can be retried. */
  storage: 'opening' | 'open' | 'unreadable';
  account: Account | null;
  /** Null beside an account: the sign-in has expired. Its outbox and reminders carry on. */
  tokens: Tokens | null;
}

interface SignIn {
  tokens: Tokens;
  isExpired?: boolean;
}

export interface AccountKeeper<Account> {
  /** Starts the features on top of the core. */
  open(core: CoreAccount, http: HttpClient): Promise<Account>;
  /** Removes what features keep outside the database, such as files and notifications. */
  wipe(): Promise<void>;
}

/** Who is signed in on this device. The device holds one account's data, or none. */
export class Session<Account extends CoreAccount> {
  readonly state = createStore<SessionState<Account>>(() => ({
    storage: 'opening',
    account: null,
    tokens: null,
  }));
  readonly http: HttpClient;
  private readonly turn = new Mutex();
  private heldSignIn: SignIn | null = null;
  private openedDatabase: Database | null = null;

  constructor(
    private readonly ports: CorePorts,
    private readonly keeper: AccountKeeper<Account>,
  ) {
    this.http = new HttpClient(ports.server);
  }

  start(): Promise<void> {
    return this.turn.runExclusive(async () => {
      if (this.state.getState().storage === 'open') return;
      try {
        await this.restore();
        this.state.setState({ storage: 'open' });
      } catch {
        this.state.setState({ storage: 'unreadable' });
      }
    });
  }

  signIn({ user, tokens }: SignedIn): Promise<void> {
    return this.turn.runExclusive(async () => {
      const { account } = this.state.getState();
      if (account?.profile.user.getState().id === user.id) {
        const body = { refreshToken: this.heldSignIn?.tokens.refreshToken ?? '' };
        await this.saveSignIn({ tokens });
        // If this fails, the phone is merely listed twice among the user's devices.
        account.api.call(deviceRoutes.forgetEarlier, { body }).catch(() => undefined);
        account.socket.drop();
        account.socket.open();
        void account.sync.run();
        return;
      }
      await this.wipe();
      const key = await this.ports.cryptography.generateKey();
      await this.ports.secureStore.setItem(ENCRYPTION_KEY, key);
      const vault = await this.openVault(key);
      await this.saveSignIn({ tokens });
      await storedUser.set(vault, user);
      await this.openAccount(user, vault);
    });
  }

  /** Wipes the device whether or not the server can be told. */
  signOut(): Promise<void> {
    return this.turn.runExclusive(async () => {
      const told = this.state.getState().account?.api.call(authRoutes.signOut, {});
      await waitAtMost(SIGN_OUT_WAIT_MS, told);
      await this.wipe();
    });
  }

  private async restore(): Promise<void> {
    // A locked keychain throws here, before anything is wiped.
    const [key, signIn] = await Promise.all([
      this.ports.secureStore.getItem(ENCRYPTION_KEY),
      this.ports.secureStore.getItem(SIGN_IN),
    ]);
    const vault = key ? await this.openVault(key) : null;
    const user = vault && (await storedUser.get(vault));
    // A reinstall can leave a key with no database, and a restored backup the reverse.
    if (!vault || !user) return this.wipe();
    this.hold(signIn ? (JSON.parse(signIn) as SignIn) : null);
    await this.openAccount(user, vault);
  }

  private async openAccount(user: User, vault: Vault): Promise<void> {
    // Requests that outlive their account must not use or replace the next account's tokens.
    let isOpen = true;
    const core = await openCoreAccount(this.ports, {
      user,
      vault,
      http: this.http,
      credentials: {
        current: () => (isOpen && this.heldSignIn ? this.heldSignIn.tokens : null),
        replace: (tokens) => this.saveSignIn({ tokens }),
        markExpired: (tokens) => this.saveSignIn({ tokens, isExpired: true }),
        onRevoked: () =>
          void this.turn.runExclusive(async () => (isOpen ? this.wipe() : undefined)),
      },
    });
    core.onClose(() => (isOpen = false));
    try {
      this.state.setState({ account: await this.keeper.open(core, this.http) });
    } catch (error) {
      core.close();
      throw error;
    }
  }

  private async saveSignIn(signIn: SignIn | null): Promise<void> {
    const { secureStore } = this.ports;
    await (signIn
      ? secureStore.setItem(SIGN_IN, JSON.stringify(signIn))
      : secureStore.removeItem(SIGN_IN));
    this.hold(signIn);
  }

  private hold(signIn: SignIn | null): void {
    this.heldSignIn = signIn;
    this.state.setState({ tokens: signIn && !signIn.isExpired ? signIn.tokens : null });
  }

  private async wipe(): Promise<void> {
    // The key goes first: without it nothing left is readable, and the next start wipes again.
    await this.ports.secureStore.removeItem(ENCRYPTION_KEY);
    const { account } = this.state.getState();
    this.state.setState({ account: null });
    account?.close();
    await this.saveSignIn(null);
    await (await this.database()).emptyAllTables();
    await this.ports.plainStore.removeItem(QUERY_CACHE_KEY);
    await this.keeper.wipe();
  }

  private async openVault(key: string): Promise<Vault> {
    return new Vault(await this.database(), await this.ports.cryptography.cipherFor(key));
  }

  private async database(): Promise<Database> {
    this.openedDatabase ??= await Database.open(await this.ports.openDatabase());
    return this.openedDatabase;
  }
}
