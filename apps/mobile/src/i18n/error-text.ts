import { readProblem } from '@glomera/shared';
import type { TFunction } from 'i18next';
import { errors } from './en/errors';

function isKnown(code: unknown): code is keyof typeof errors {
  return typeof code === 'string' && Object.hasOwn(errors, code);
}

/** Words anything thrown or refused by its `code`. Its own message is never shown. */
export function errorText(t: TFunction, error: unknown): string {
  const code = typeof error === 'object' && error !== null && 'code' in error && error.code;
  return t(`errors.${isKnown(code) ? code : 'unknown'}`);
}

/** Words the message of a field's validation issue. */
export function problemText(t: TFunction, message: string): string {
  const { code, values } = readProblem(message);
  const count = Number(values.min ?? values.max ?? 0);
  return t(`problems.${code}`, { count, replace: values });
}
