import { randomUUID } from 'node:crypto';
import { ApiError, LIMITS, MINUTE_MS } from '@glomera/shared';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { LogController, type FastifyInstance, type FastifyReply } from 'fastify';
import type { Settings } from '../../settings';
import { sendFailure } from './failure.filter';
import { logRequest, type LogStream } from './logging';

/** Replies are health data for an app: never to be cached, sniffed, framed or run as a page. */
const PROTECTIVE_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

export function createHttpAdapter(settings: Settings, stream?: LogStream): FastifyAdapter {
  const adapter = new FastifyAdapter({
    bodyLimit: LIMITS.jsonBodyBytes,
    // Long enough for the largest file on a poor mobile connection.
    requestTimeout: 15 * MINUTE_MS,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    logger: { level: settings.logLevel, stream },
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    return503OnClosing: false,
    skipMiddie: true,
    frameworkErrors: (_error: unknown, _request: unknown, reply: FastifyReply) =>
      sendFailure(reply, new ApiError('invalid_input')),
  });
  const fastify: FastifyInstance = adapter.getInstance();
  fastify.decorateRequest('caller', null);
  // Any body but JSON is left unread, for `@Upload()`.
  fastify.removeContentTypeParser('text/plain');
  fastify.addContentTypeParser('*', (_request, _body, done) => done(null));
  fastify.addHook('onRequest', (request, reply, done) => {
    void reply.headers(PROTECTIVE_HEADERS).header('x-request-id', request.id);
    done();
  });
  fastify.addHook('onResponse', logRequest);
  return adapter;
}
