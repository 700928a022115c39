import { ApiError, type Failure } from '@glomera/shared';
import { isOutage } from '../domain/faults';
import { JsonText } from '../domain/json-text';
import type { Log } from '../domain/log';

export function successJson(data: unknown): string {
  const text = data instanceof JsonText ? data.text : JSON.stringify(data ?? null);
  return `{"success":true,"data":${text}}`;
}

export function failureJson(error: unknown): string {
  return JSON.stringify({ success: false, error });
}

/** A refusal goes to the caller as it is. Anything else is logged, and the caller learns nothing. */
export function toFailure(error: unknown, log: Log): Failure {
  if (error instanceof ApiError) return error.failure;
  log.failure('A request failed', error);
  return new ApiError(isOutage(error) ? 'unavailable' : 'internal').failure;
}
