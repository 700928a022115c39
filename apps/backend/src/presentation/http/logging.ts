import type { FastifyBaseLogger, FastifyReply, FastifyRequest } from 'fastify';
import { rootCause, type Fault } from '../../domain/faults';
import type { Log } from '../../domain/log';

export interface LogStream {
  write(line: string): void;
}

/** `error` is PostgreSQL's. Parsers and validators, which quote their input, are left out. */
const PLAIN_ERRORS = new Set(['Error', 'TypeError', 'ReferenceError', 'error']);
const SQL_DATA_EXCEPTION = /^22\w{3}$/;

function mayQuoteInput(fault: Fault): boolean {
  const isMailReply = 'response' in fault;
  return (
    !PLAIN_ERRORS.has(fault.name) || SQL_DATA_EXCEPTION.test(String(fault.code)) || isMailReply
  );
}

/** Only the root cause is described, since the query builder's wrapper lists the parameters. */
function describe(error: unknown): object {
  const fault = rootCause(error);
  const frames = (fault.stack ?? '').replace(fault.message, '').split('\n').slice(1);
  return {
    type: fault.name,
    code: fault.code,
    message: mayQuoteInput(fault) ? undefined : fault.message,
    stack: frames.map((frame) => frame.trim()),
  };
}

export function createLog(logger: FastifyBaseLogger): Log {
  return {
    failure: (what, error) => logger.error({ error: error ? describe(error) : undefined }, what),
  };
}

/** Names the route's pattern and never the address asked for, which can hold ids and searches. */
export function logRequest(request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  request.log.info({
    method: request.method,
    route: request.routeOptions.url,
    status: reply.statusCode,
    ms: Math.round(reply.elapsedTime),
  });
  done();
}
