import type { Route } from '@glomera/shared';
import { Controller, Inject, StreamableFile } from '@nestjs/common';
import { z } from 'zod';
import { ReadinessService } from '../../application/operations/readiness.service';
import { Endpoint, ROUTES, type Reply } from '../http/endpoint';
import { JSON_TYPE } from '../http/failure.filter';
import { describeApi } from './openapi';

const open = { method: 'GET', access: 'public', reply: z.null() } as const;

export const operationRoutes = {
  health: { ...open, path: '/health', summary: 'Check that the process answers' },
  ready: { ...open, path: '/ready', summary: 'Check that the process reaches PostgreSQL' },
  openApi: {
    ...open,
    path: '/openapi.json',
    summary: 'Read this document',
    reply: z.file().mime('application/json'),
  },
} satisfies Record<string, Route>;

const { health, ready, openApi } = operationRoutes;

@Controller()
export class OperationsController {
  private document?: Buffer;

  constructor(
    private readonly readiness: ReadinessService,
    @Inject(ROUTES) private readonly routes: readonly Route[],
  ) {}

  @Endpoint(health)
  health(): null {
    return null;
  }

  @Endpoint(ready)
  ready(): Reply<typeof ready> {
    return this.readiness.check();
  }

  @Endpoint(openApi)
  openApi(): StreamableFile {
    this.document ??= Buffer.from(JSON.stringify(describeApi(this.routes)));
    return new StreamableFile(this.document, { type: JSON_TYPE });
  }
}
