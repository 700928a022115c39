import type { Route } from '@glomera/shared';
import { Module, type DynamicModule } from '@nestjs/common';
import { APP_FILTER } from '@nestjs/core';
import { Realtime } from '../application/realtime/realtime';
import { Clock } from '../domain/clock';
import { Log } from '../domain/log';
import { Database } from '../infrastructure/database/database';
import { Jobs } from '../infrastructure/jobs/jobs';
import { Mailer } from '../infrastructure/mail/mailer';
import { ProcessBus } from '../infrastructure/realtime/process-bus';
import { ROUTES } from '../presentation/http/endpoint';
import { FailureFilter } from '../presentation/http/failure.filter';
import { SocketEvents } from '../presentation/socket/socket-events';
import { SocketGateway } from '../presentation/socket/socket-gateway';
import { SETTINGS, type Settings } from '../settings';

@Module({})
export class CoreModule {
  static with(settings: Settings, clock: Clock, log: Log, routes: readonly Route[]): DynamicModule {
    const shared = [
      { provide: SETTINGS, useValue: settings },
      { provide: Clock, useValue: clock },
      { provide: Log, useValue: log },
      { provide: ROUTES, useValue: routes },
      Database,
      Jobs,
      Mailer,
      Realtime,
      SocketEvents,
    ];
    return {
      module: CoreModule,
      global: true,
      providers: [
        ...shared,
        ProcessBus,
        SocketGateway,
        { provide: APP_FILTER, useClass: FailureFilter },
      ],
      exports: shared,
    };
  }
}
