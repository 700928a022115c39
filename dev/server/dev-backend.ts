import { createServer } from '@glomera/backend';
import { instantSchema, toInstant } from '@glomera/shared';
import { localSettings, type LocalOptions } from './local-settings';
import { startMailCatcher } from './mail-catcher';

export type DevBackendOptions = LocalOptions & { clockOffset?: number };

/** Local origins only: any other site could otherwise read the caught codes. */
const LOCAL_ORIGIN = /^http:\/\/(([\w-]+\.)*localhost|127\.0\.0\.1)(:\d+)?$/;

/** The real backend, plus what a browser needs: CORS, the caught mail and a clock to move. */
export async function startDevBackend({
  clockOffset = 0,
  ...options
}: DevBackendOptions): Promise<{ url: string; close(): Promise<void> }> {
  const clock = { now: () => Date.now() + clockOffset };
  const mail = await startMailCatcher();
  const server = await createServer(localSettings(mail.port, options), { clock });

  server.app.enableCors({
    origin: LOCAL_ORIGIN,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['content-disposition', 'date', 'x-request-id'],
    maxAge: 7200,
  });
  const fastify = server.app.getHttpAdapter().getInstance();
  void fastify.register(async (dev) => {
    dev.get<{ Querystring: { to?: string } }>('/dev/mail', async ({ query }) => mail.to(query.to));
    dev.post<{ Body: { now: unknown } }>('/dev/clock', async ({ body }) => {
      clockOffset = body.now === null ? 0 : Date.parse(instantSchema.parse(body.now)) - Date.now();
      await server.sweep();
      return { now: toInstant(clock.now()) };
    });
  });

  return {
    url: await server.listen(),
    async close() {
      await server.close();
      await mail.close();
    },
  };
}
