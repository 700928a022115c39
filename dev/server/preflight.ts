import { once } from 'node:events';
import { createServer } from 'node:net';
import { configuredDatabaseUrl, ensureDatabase } from './database';

function refuse(line: string): never {
  console.error(line);
  process.exit(1);
}

function reasonOf(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  return message || String(code);
}

/** The port that a setting names, if it is free. Otherwise one line says why not, and that is all. */
export async function requirePort(
  setting: string,
  fallback: number,
  host: string,
): Promise<number> {
  const given = process.env[setting] || String(fallback);
  try {
    const probe = createServer().listen(Number(given), host);
    await once(probe, 'listening');
    const { port } = probe.address() as { port: number };
    await once(probe.close(), 'close');
    return port;
  } catch (error) {
    const isTaken = (error as NodeJS.ErrnoException).code === 'EADDRINUSE';
    return refuse(
      `Port ${given} ${isTaken ? 'is taken' : 'cannot be used'}. Set ${setting} to a free port.`,
    );
  }
}

/** The address of the dev database, which is created if it is missing. */
export async function requireDatabase(): Promise<string> {
  try {
    const url = configuredDatabaseUrl();
    await ensureDatabase(url);
    return url;
  } catch (error) {
    return refuse(
      `Cannot use PostgreSQL (${reasonOf(error)}). Start it, or set DATABASE_URL to postgres://user:password@host:5432/glomera_dev, with a role that can create databases.`,
    );
  }
}
