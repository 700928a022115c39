import { dequal } from 'dequal/lite';
import type { SqlConnection } from '../platform/ports';
import type { SealedRow, Transaction, Vault } from './vault';

/** One sealed value that stays on this device and goes with the account. */
export class Setting<T> {
  constructor(
    /** Also the topic that its changes touch. */
    readonly name: string,
    private readonly initial: T,
  ) {}

  get(vault: Vault): Promise<T> {
    return vault.read((sql) => this.getIn(vault, sql));
  }

  set(vault: Vault, value: T): Promise<T> {
    return vault.write((transaction) => this.updateIn(vault, transaction, () => value));
  }

  async getIn(vault: Vault, sql: SqlConnection): Promise<T> {
    const [row] = await sql.query<SealedRow>('SELECT sealed FROM settings WHERE name = ?', [
      this.name,
    ]);
    return row ? vault.open<T>(row.sealed) : this.initial;
  }

  async updateIn(vault: Vault, transaction: Transaction, change: (value: T) => T): Promise<T> {
    const before = await this.getIn(vault, transaction);
    const after = change(before);
    if (dequal(before, after)) return before;
    await transaction.query('REPLACE INTO settings VALUES (?, ?)', [
      this.name,
      await vault.seal(after),
    ]);
    transaction.touch(this.name);
    return after;
  }
}
