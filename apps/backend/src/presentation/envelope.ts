import { ApiError, type Failure } from '@glomera/shared';
import { isOutage } from '../domain/faults';
import { jsonText, type JsonText } from '../domain/json-text';
import type { Log } from '../domain/log';

export function successJson(data: unknown): string {
  return JSON.stringify({ success: true, data: data ?? null });
}

export function successBytes(data: JsonText<unknown>): Buffer {
  return jsonText`{"success":true,"data":${data}}`.toBytes();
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
