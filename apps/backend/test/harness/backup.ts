import { readFile } from 'node:fs/promises';
import { Database } from '../../src/infrastructure/database/database';
import type { TestApi } from './test-api';

const AFTER_RESTORE_PATH = new URL('../../after-restore.sql', import.meta.url);

/** The rows of each table, as JSON text. */
export type Backup = { tableName: string; rows: string }[];

export async function createBackup(api: TestApi): Promise<Backup> {
  await api.settle();
  const tables = await api.sql<{ tableName: string }>(
    `select tablename as "tableName" from pg_tables where schemaname = 'public'`,
  );
  return Promise.all(
    tables.map(async ({ tableName }) => {
      const [table] = await api.sql<{ rows: string }>(
        `select coalesce(json_agg(row), '[]')::text as rows from ${tableName} as row`,
      );
      return { tableName, rows: table!.rows };
    }),
  );
}

/** Replaces every table's rows with those of `backup`, and runs after-restore.sql on the test clock. */
export async function restoreBackup(api: TestApi, backup: Backup) {
  await api.settle();
  const afterRestore = await readFile(AFTER_RESTORE_PATH, 'utf8');
  const deletes = backup.map(({ tableName }) => `delete from ${tableName}`);
  // Foreign keys are checked at the end of a statement, so one statement needs no table order.
  const inserts = backup.map(
    ({ tableName }, index) => `insert_${index} as (
      insert into ${tableName} select * from json_populate_recordset(null::${tableName}, $${index + 1}))`,
  );
  await api.get(Database).transaction(async (transaction) => {
    await transaction.orm.execute(deletes.join(';'));
    await transaction.query(
      { text: `with ${inserts.join()} select` },
      backup.map(({ rows }) => rows),
    );
    await transaction.orm.execute(
      afterRestore.replaceAll('now()', `timestamptz '${api.clock.instant()}'`),
    );
  });
}
