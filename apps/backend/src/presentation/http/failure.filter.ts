import { API_ERRORS, ApiError, type ErrorCode } from '@glomera/shared';
import { Catch, HttpException, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { failureJson, toFailure } from '../envelope';
import { createLog } from './logging';

export const JSON_TYPE = 'application/json; charset=utf-8';

const FRAMEWORK_CODES: Record<number, ErrorCode> = { 404: 'not_found', 413: 'body_too_large' };

/** What Nest and Fastify refuse by themselves, such as an unknown path or broken JSON. */
function fromFramework(error: unknown): unknown {
  if (!(error instanceof HttpException) || error.getStatus() >= 500) return error;
  return new ApiError(FRAMEWORK_CODES[error.getStatus()] ?? 'invalid_input');
}

export function sendFailure(reply: FastifyReply, error: unknown): void {
  const failure = toFailure(error, createLog(reply.log));
  void reply.status(API_ERRORS[failure.code][0]).type(JSON_TYPE).send(failureJson(failure));
}

@Catch()
export class FailureFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    sendFailure(host.switchToHttp().getResponse(), fromFramework(error));
  }
}
