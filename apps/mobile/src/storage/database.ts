import { Mutex } from 'async-mutex';
import type { SqlConnection } from '../platform/ports';
import { MIGRATIONS } from './migrations';

/** One connection, used by one caller at a time, so that no query strays into a transaction. */
export class Database {
  private readonly turn = new Mutex();

  private constructor(private readonly connection: SqlConnection) {}

  static async open(
    connection: SqlConnection,
    migrations: readonly string[] = MIGRATIONS,
  ): Promise<Database> {
    const database = new Database(connection);
    // Ids and sort times are not sealed, so a deleted row is overwritten.
    await connection.script('PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON');
    const [row] = await connection.query<{ user_version: number }>('PRAGMA user_version');
    for (const [index, script] of migrations.entries()) {
      if (index < (row?.user_version ?? 0)) continue;
      await database.transaction((sql) =>
        sql.script(`${script}; PRAGMA user_version = ${index + 1}`),
      );
    }
    return database;
  }

  exclusive<T>(work: (sql: SqlConnection) => Promise<T>): Promise<T> {
    return this.turn.runExclusive(() => work(this.connection));
  }

  transaction<T>(work: (sql: SqlConnection) => Promise<T>): Promise<T> {
    return this.exclusive(async (sql) => {
      await sql.script('BEGIN IMMEDIATE');
      try {
        const result = await work(sql);
        await sql.script('COMMIT');
        return result;
      } catch (error) {
        // On a full disk SQLite has rolled back already, and the first error is the one to tell.
        await sql.script('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  }

  async emptyAllTables(): Promise<void> {
    await this.transaction(async (sql) => {
      const tables = await sql.query<{ name: string }>(
        "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
      );
      await sql.script(tables.map(({ name }) => `DELETE FROM ${name}`).join(';'));
    });
    // The log still holds the pages as they were.
    await this.exclusive((sql) => sql.script('PRAGMA wal_checkpoint(TRUNCATE)'));
  }
}
