import mitt from 'mitt';
import type { Cipher, SqlConnection, Unsubscribe } from '../platform/ports';
import type { Database } from './database';

const NONCE_BYTES = 12;
const MOST_VALUES_REMEMBERED = 10_000;

export interface Transaction extends SqlConnection {
  /** Names what changed, such as a record kind. Listeners hear of it after the commit. */
  touch(topic: string): void;
}

export interface SealedRow {
  sealed: Uint8Array;
}

/** One account's access to the database, with the key that seals what it stores. */
export class Vault {
  private readonly events = mitt<{ change: ReadonlySet<string> }>();
  /** Each sealed value starts with its own random nonce, so this can never be stale. */
  private readonly openedByNonce = new Map<string, unknown>();
  private isClosed = false;

  constructor(
    private readonly database: Database,
    readonly cipher: Cipher,
  ) {}

  read<T>(work: (sql: SqlConnection) => Promise<T>): Promise<T> {
    return this.database.exclusive((sql) => work(this.whileOpen(sql)));
  }

  /** Calls do not nest: inside `work`, pass the transaction on. */
  async write<T>(work: (transaction: Transaction) => Promise<T>): Promise<T> {
    const topics = new Set<string>();
    const touch = (topic: string): void => void topics.add(topic);
    const result = await this.database.transaction((sql) =>
      work({ ...this.whileOpen(sql), touch }),
    );
    if (topics.size > 0) this.events.emit('change', topics);
    return result;
  }

  onChange(listener: (topics: ReadonlySet<string>) => void): Unsubscribe {
    this.events.on('change', listener);
    return () => this.events.off('change', listener);
  }

  /** The value must not be changed afterwards, since readers share it. */
  async seal(value: unknown): Promise<Uint8Array> {
    const sealed = await this.cipher.seal(new TextEncoder().encode(JSON.stringify(value)));
    this.remember(sealed, value);
    return sealed;
  }

  async open<T>(sealed: Uint8Array): Promise<T> {
    const known = this.openedByNonce.get(nonceOf(sealed));
    if (known !== undefined) return known as T;
    const value = JSON.parse(new TextDecoder().decode(await this.cipher.open(sealed))) as T;
    this.remember(sealed, value);
    return value;
  }

  openAll<T>(rows: SealedRow[]): Promise<T[]> {
    return Promise.all(rows.map((row) => this.open<T>(row.sealed)));
  }

  /** Work still under way for this account can no longer reach what the next account stores. */
  close(): void {
    this.isClosed = true;
    this.events.all.clear();
    this.openedByNonce.clear();
  }

  private whileOpen(sql: SqlConnection): SqlConnection {
    if (this.isClosed) throw new Error('The account is closed.');
    return sql;
  }

  private remember(sealed: Uint8Array, value: unknown): void {
    if (this.openedByNonce.size >= MOST_VALUES_REMEMBERED) this.openedByNonce.clear();
    this.openedByNonce.set(nonceOf(sealed), value);
  }
}

function nonceOf(sealed: Uint8Array): string {
  return sealed.subarray(0, NONCE_BYTES).join();
}
