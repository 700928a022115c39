import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ApiClient } from '@glomera/dev/server/api-client';
import { createScratchDatabase } from '@glomera/dev/server/database';
import { forkDevBackend } from '@glomera/dev/server/fork-backend';
import { localSettings } from '@glomera/dev/server/local-settings';
import { startMailCatcher, type MailCatcher } from '@glomera/dev/server/mail-catcher';
import { signUp, type Newcomer } from '@glomera/dev/server/sign-up';
import { inviteRoutes, linkRoutes, toInstant, type Instant, type Role } from '@glomera/shared';
import type { Abstract, Type } from '@nestjs/common';
import pg from 'pg';
import { afterAll, beforeAll, vi } from 'vitest';
import { createServer, type Server, type Settings } from '../../src';
import { Database } from '../../src/infrastructure/database/database';
import { Jobs } from '../../src/infrastructure/jobs/jobs';
import { PASSWORD, TestUser } from './test-user';

/** A Monday. */
export const START = '2027-03-01T09:00:00.000Z';

/** As a cron pattern: 31 February. */
const NEVER = '0 0 31 2 *';
const BACKGROUND_STATEMENT = /graphile_worker|"(select|notify|active_peers)"/;

type ApiOptions = Partial<Settings> & { durable?: boolean };

/** Stands still until it is moved. */
class TestClock {
  private time = Date.parse(START);
  now = () => this.time;
  instant = () => toInstant(this.time);
  set = (instant: Instant) => void (this.time = Date.parse(instant));
  advance = (ms: number) => void (this.time += ms);
}

/** The real server, on a database, a files directory and a mail catcher of its own. */
export class TestApi {
  readonly clock = new TestClock();
  /** What a forked server adds to the real time, so that its clock runs on from `START`. */
  readonly clockOffset = Date.parse(START) - Date.now();
  /** Every line that the servers logged. */
  readonly logs: string[] = [];
  settings!: Settings;
  mail!: MailCatcher;
  server!: Server;
  url!: string;
  /** A caller who is not signed in. */
  nobody!: ApiClient;
  private readonly cleanUps: (() => Promise<unknown>)[] = [];
  private signUps = 0;

  async start({ durable, ...overrides }: ApiOptions = {}) {
    const database = await createScratchDatabase({ durable });
    const filesDirectory = await mkdtemp(join(tmpdir(), 'glomera-files-'));
    this.mail = await startMailCatcher();
    this.cleanUps.push(
      database.drop,
      () => rm(filesDirectory, { recursive: true }),
      () => this.mail.close(),
    );
    this.settings = localSettings(this.mail.port, {
      databaseUrl: database.url,
      filesDirectory,
      logLevel: 'info',
      ...overrides,
    });
    ({ server: this.server, url: this.url } = await this.anotherServer());
    this.nobody = new ApiClient(this.url);
  }

  async stop() {
    for (const cleanUp of this.cleanUps.splice(0).reverse()) await cleanUp();
  }

  /** A further server that shares only what processes share: the database and the files. */
  async anotherServer(overrides: Partial<Settings> = {}) {
    const server = await createServer(
      { ...this.settings, ...overrides },
      { clock: this.clock, logStream: { write: (line) => this.log(line) } },
    );
    this.cleanUps.push(server.close);
    // Sweeps run when a test calls `settle`, and not whenever a real minute ends.
    for (const sweep of server.app.get(Jobs)['sweeps']) sweep.match = NEVER;
    return { server, url: await server.listen() };
  }

  /** A further server, in a process that can be killed. */
  async forkServer(overrides: Partial<Settings> = {}) {
    const { settings, clockOffset } = this;
    const server = await forkDevBackend({
      ...settings,
      clockOffset,
      logLevel: 'warn',
      ...overrides,
    });
    this.cleanUps.push(server.kill);
    return server;
  }

  async signUp(role: Role, fields: Partial<Newcomer> = {}) {
    const number = ++this.signUps;
    const email = `${role}${number}@example.test`;
    const newcomer = {
      role,
      email,
      password: PASSWORD,
      displayName: `${role} ${number}`,
      ...fields,
    };
    const signedIn = await signUp(this.nobody, newcomer, (to) => this.codeFor(to));
    return new TestUser(this.url, this.clock, signedIn);
  }

  codeFor(email: string) {
    return this.mail.to(email)[0]!.code!;
  }

  /** Gives the id of the pending link. */
  async requestLink(patient: TestUser, doctor: TestUser) {
    const { code } = await doctor.call(inviteRoutes.create);
    return (await patient.call(linkRoutes.request, { body: { code } })).id;
  }

  /** Gives the id of the active link. */
  async link(patient: TestUser, doctor: TestUser) {
    const linkId = await this.requestLink(patient, doctor);
    await doctor.call(linkRoutes.accept, { params: { linkId } });
    return linkId;
  }

  async linkedPair() {
    const [patient, doctor] = await Promise.all([this.signUp('patient'), this.signUp('doctor')]);
    return { patient, doctor, linkId: await this.link(patient, doctor) };
  }

  /** Lets record listeners, every sweep, and the jobs that are due run to their end. */
  async settle() {
    await this.server.sweep();
    const due =
      'select from graphile_worker.jobs where run_at <= now() and attempts < max_attempts or locked_at is not null';
    await vi.waitUntil(async () => (await this.sql(due)).length === 0, {
      timeout: 60_000,
      interval: 10,
    });
  }

  /** The number of statements that `work` causes, jobs and announcements aside. */
  async countQueries(work: () => Promise<unknown>) {
    const query = vi.spyOn(pg.Client.prototype, 'query');
    await work();
    const statements = query.mock.calls.map(([statement]) => JSON.stringify(statement));
    query.mockRestore();
    return statements.filter((statement) => !BACKGROUND_STATEMENT.test(statement)).length;
  }

  get<T>(provider: Type<T> | Abstract<T>): T {
    return this.server.app.get(provider);
  }

  sql<Row extends object = Record<string, unknown>>(text: string, ...values: unknown[]) {
    return this.get(Database).query<Row>({ text }, values);
  }

  /** The rows of every table, the job queue's too, in which any of `texts` stands. */
  async rowsHolding(...texts: string[]) {
    const tables = await this.sql<{ query: string }>(
      `select format('select %L as "table", to_jsonb(r) as "row" from %I.%I r',
         tablename, schemaname, tablename) as query
       from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`,
    );
    return this.sql<{ table: string; row: Record<string, unknown> }>(
      `select * from (${tables.map(({ query }) => query).join(' union all ')}) everything
       where "row"::text like any($1) order by 1, 2`,
      texts.map((text) => `%${text}%`),
    );
  }

  private log(line: string) {
    this.logs.push(line);
    if (line.startsWith('{"level":50')) console.error(line);
  }
}

/** One server for the whole test file. */
export function useApi(options?: ApiOptions) {
  const api = new TestApi();
  beforeAll(() => api.start(options));
  afterAll(() => api.stop());
  return api;
}
