import 'reflect-metadata';
import type { Clock, Route } from '@glomera/shared';
import { NestFactory } from '@nestjs/core';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { AppModule } from './app.module';
import { RecordListeners } from './application/records/record-listeners';
import { Database } from './infrastructure/database/database';
import { Jobs } from './infrastructure/jobs/jobs';
import { ProcessBus } from './infrastructure/realtime/process-bus';
import { CoreModule } from './modules/core.module';
import { collectRoutes } from './presentation/http/endpoint';
import { createHttpAdapter } from './presentation/http/http-adapter';
import { createLog, type LogStream } from './presentation/http/logging';
import { SocketGateway } from './presentation/socket/socket-gateway';
import type { Settings } from './settings';

const MIGRATIONS = `${import.meta.dirname}/../migrations`;

interface Ports {
  clock: Clock;
  /** Where log lines go, if not to standard output. */
  logStream?: LogStream;
}

export interface Server {
  /** Open to more routes and plugins until `listen`. */
  app: NestFastifyApplication;
  /** Every endpoint that is served. Complete after `listen`. */
  routes: readonly Route[];
  /** Migrates the database, starts serving, and gives the origin. */
  listen(): Promise<string>;
  /** Runs at once what would otherwise wait for its minute or hour: for a clock that jumped. */
  sweep(): Promise<void>;
  /** Finishes the work in hand, then lets go of everything. */
  close(): Promise<void>;
}

/** The one set-up behind production, development, tests and benchmarks. */
export async function createServer(settings: Settings, ports: Ports): Promise<Server> {
  const adapter = createHttpAdapter(settings, ports.logStream);
  const fastify = adapter.getInstance();
  const routes = collectRoutes(fastify);
  const core = CoreModule.with(settings, ports.clock, createLog(fastify.log), routes);
  const app = await NestFactory.create<NestFastifyApplication>(
    { module: AppModule, imports: [core] },
    adapter,
    { logger: false, abortOnError: false, bodyParser: false },
  );
  const [database, bus, sockets] = [app.get(Database), app.get(ProcessBus), app.get(SocketGateway)];

  async function listen(): Promise<string> {
    await database.migrate(MIGRATIONS);
    await bus.start();
    sockets.attach(fastify.server);
    await app.listen(settings.port, settings.host);
    return app.getUrl();
  }

  async function sweep(): Promise<void> {
    await app.get(RecordListeners).catchUp();
    await app.get(Jobs).sweepNow();
  }

  async function close(): Promise<void> {
    await sockets.close();
    await app.close();
    await bus.stop();
    await database.close();
  }

  let closing: Promise<void> | undefined;
  return { app, routes, listen, sweep, close: () => (closing ??= close()) };
}
