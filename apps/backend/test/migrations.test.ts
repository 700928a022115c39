import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createScratchDatabase } from '@glomera/dev/server/database';
import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';

const BACKEND_DIRECTORY = join(import.meta.dirname, '..');

async function connectToEmptyDatabase() {
  const database = await createScratchDatabase();
  const client = new pg.Client(database.url);
  onTestFinished(() => client.end().then(database.drop));
  await client.connect();
  return client;
}

async function runScript(client: pg.Client, path: string) {
  await client.query(await readFile(join(BACKEND_DIRECTORY, path), 'utf8'));
}

async function listMigrationPaths() {
  const fileNames = await readdir(join(BACKEND_DIRECTORY, 'migrations'));
  return fileNames
    .filter((name) => name.endsWith('.sql'))
    .map((name) => join('migrations', name))
    .sort();
}

it('restores and migrates a backup that has the first schema version', async () => {
  const client = await connectToEmptyDatabase();
  const [firstMigration, ...laterMigrations] = await listMigrationPaths();
  await runScript(client, firstMigration!);
  await client.query(`
    insert into users (email, password_hash, role, display_name, allergies, creatinine_unit,
                       locale, time_zone, created_at)
    values ('anna@example.test', '', 'patient', 'Anna', 'Penicillin', 'umol', 'en', 'UTC', now())`);

  await runScript(client, 'after-restore.sql');
  for (const path of laterMigrations) await runScript(client, path);

  const { rows } = await client.query('select allergies, field_updated_at from users');
  expect(rows).toEqual([{ allergies: 'Penicillin', field_updated_at: {} }]);
});
