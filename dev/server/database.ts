import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

const DEFAULT_URL = 'postgres://localhost:5432/glomera_dev';
const NO_SUCH_DATABASE = '3D000';

/** DATABASE_URL or the local default. Like psql, it falls back on the system user's name. */
export function configuredDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_URL);
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
}

function withDatabase(address: string, name: string): string {
  const url = new URL(address);
  url.pathname = name;
  return url.href;
}

async function execute(url: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function createDatabase(url: string): Promise<void> {
  const name = pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));
  return execute(
    withDatabase(url, 'postgres'),
    `create database ${name} template template0 encoding 'UTF8'`,
  );
}

export async function ensureDatabase(url: string): Promise<void> {
  try {
    await execute(url, 'select');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== NO_SUCH_DATABASE) throw error;
    await createDatabase(url);
  }
}

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

/**
 * An empty database beside the configured one, which is left untouched. Its commits wait for the
 * disk only if it is `durable`.
 */
export async function createScratchDatabase({ durable = false } = {}): Promise<ScratchDatabase> {
  const name = `glomera_test_${randomBytes(6).toString('hex')}`;
  const url = withDatabase(configuredDatabaseUrl(), name);
  await createDatabase(url);
  if (!durable) await execute(url, `alter database ${name} set synchronous_commit = off`);
  return {
    url,
    drop: () => execute(withDatabase(url, 'postgres'), `drop database ${name} with (force)`),
  };
}
