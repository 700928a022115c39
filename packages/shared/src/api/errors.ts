import { z } from 'zod';
import { LIMITS } from '../limits';

/** Each stable code with its HTTP status and English message. The app translates the codes. */
export const API_ERRORS = {
  invalid_input: [400, 'The request is not valid.'],
  not_found: [404, 'There is no such thing.'],
  body_too_large: [413, 'A JSON body holds at most 1 MiB.'],
  too_many_attempts: [429, 'Too many attempts. Wait a few minutes and try again.'],
  internal: [500, 'Something went wrong on the server.'],
  unavailable: [503, 'The server cannot answer right now. Try again shortly.'],
  mail_unavailable: [503, 'The email could not be sent. Try again, or use your password.'],

  unauthenticated: [401, 'A valid access token is needed.'],
  wrong_credentials: [401, 'The email or password is wrong.'],
  wrong_password: [401, 'The password is wrong.'],
  wrong_code: [401, 'The code is wrong or has expired.'],
  session_expired: [401, 'The sign-in has expired. Sign in again.'],
  device_revoked: [401, 'This device was signed out.'],
  wrong_role: [403, 'This is not available to your role.'],
  not_linked: [403, 'You have no active link with this person.'],

  invite_invalid: [404, 'The invite code is unknown, used or expired.'],
  already_linked: [409, 'End your current link or request first.'],
  link_not_pending: [409, 'This request is no longer waiting.'],
  not_your_message: [403, 'Only its sender can change a message.'],
  message_changed: [409, 'This message was edited on another device meanwhile.'],
  flag_changed: [409, 'A new reading has joined this flag. Read it, then review again.'],

  file_too_large: [413, 'A file holds at most 15 MiB.'],
  file_empty: [400, 'The file is empty.'],
  file_type_unsupported: [415, 'The file is not a JPEG, PNG or PDF.'],
  file_size_mismatch: [400, 'The bytes sent are not as many as were announced.'],
  file_not_ready: [409, 'The file is still uploading.'],

  too_many_medications: [409, `At most ${LIMITS.activeMedications} medications can be active.`],
} as const satisfies Record<string, readonly [number, string]>;

export type ErrorCode = keyof typeof API_ERRORS;

export const failureSchema = z.object({
  code: z.enum(Object.keys(API_ERRORS) as ErrorCode[]),
  message: z.string(),
  /** With `invalid_input`: what is wrong, and where. */
  fields: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
});

export type Failure = z.infer<typeof failureSchema>;

export type Envelope<T> = { success: true; data: T } | { success: false; error: Failure };

/** A refusal: thrown by a use case on the server, and again by the client that receives it. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly failure: Failure;

  constructor(cause: ErrorCode | Failure) {
    const failure =
      typeof cause === 'string' ? { code: cause, message: API_ERRORS[cause][1] } : cause;
    super(failure.message);
    this.code = failure.code;
    this.failure = failure;
  }
}

const MOST_FIELDS_NAMED = 10;

export function invalidInput(error: z.ZodError): Failure {
  const fields = error.issues
    .slice(0, MOST_FIELDS_NAMED)
    .map(({ path, message }) => ({ path: path.join('.'), message }));
  const message = fields.map((field) => `${field.path || 'input'}: ${field.message}`).join('; ');
  return { code: 'invalid_input', message, fields };
}
