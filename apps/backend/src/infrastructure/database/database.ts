import { MINUTE_MS, SECOND_MS } from '@glomera/shared';
import { Inject, Injectable } from '@nestjs/common';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import pg from 'pg';
import { Log } from '../../domain/log';
import { SETTINGS, type Settings } from '../../settings';
import { parseInstant } from './columns';

/** Hand-written SQL. With a name, which must be unique, each connection plans it once. */
export interface Statement {
  name?: string;
  text: string;
}

/** Runs queries, on the pool or inside one transaction. */
export class Queries {
  readonly orm: NodePgDatabase;

  constructor(private readonly client: pg.Pool | pg.PoolClient) {
    this.orm = drizzle({ client, casing: 'snake_case' });
  }

  /** Timestamps come back as `Instant`, dates as `Day`, and bigints as numbers. */
  async query<Row extends object>(statement: Statement, values: unknown[] = []): Promise<Row[]> {
    const { rows } = await this.client.query<Row>({ ...statement, values });
    // Taken out of the result, which on a busy pool lives on until a full garbage collection.
    return rows.splice(0);
  }
}

function createPool(settings: Settings, log: Log): pg.Pool {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, parseInstant);
  types.setTypeParser(pg.types.builtins.DATE, String);
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: settings.databaseUrl,
    max: settings.databasePoolSize,
    types,
    // Queries are short and follow indexes, which the defaults for spinning disks undervalue.
    options: '-c TimeZone=UTC -c jit=off -c random_page_cost=1.1',
    keepAlive: true,
    idleTimeoutMillis: MINUTE_MS,
    connectionTimeoutMillis: 10 * SECOND_MS,
    query_timeout: MINUTE_MS,
    // A process that is cut off must not keep its locks.
    idle_in_transaction_session_timeout: MINUTE_MS,
  });
  pool.on('connect', (client) =>
    client.on('error', (error) => log.failure('A database connection broke', error)),
  );
  // The pool repeats the errors of idle connections, which are logged above.
  pool.on('error', () => undefined);
  return pool;
}

@Injectable()
export class Database extends Queries {
  readonly pool: pg.Pool;

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    log: Log,
  ) {
    const pool = createPool(settings, log);
    super(pool);
    this.pool = pool;
  }

  /** `work` must query through its argument only: waiting on the pool from here can deadlock. */
  async transaction<T>(work: (transaction: Queries) => Promise<T>): Promise<T> {
    const client = await this.pool.connect();
    let isBroken = false;
    try {
      await client.query('begin');
      const result = await work(new Queries(client));
      await client.query('commit');
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => (isBroken = true));
      throw error;
    } finally {
      client.release(isBroken);
    }
  }

  /** Processes that start together take turns. The lock goes with its connection. */
  async migrate(migrationsFolder: string): Promise<void> {
    const client = new pg.Client(this.settings.databaseUrl);
    await client.connect();
    try {
      await client.query(`select pg_advisory_lock(hashtext('glomera migrations'))`);
      await runMigrations({ pgPool: this.pool, logger: new Logger(() => () => undefined) });
      await migrate(drizzle({ client }), { migrationsFolder });
    } finally {
      await client.end();
    }
  }

  async ping(): Promise<void> {
    await this.pool.query('select');
  }

  close(): Promise<void> {
    return this.pool.end();
  }
}
