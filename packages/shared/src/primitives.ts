import { z } from 'zod';
import { problem } from './input/problem';
import { isTimeZone } from './time/zones';

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;
const PLAUSIBLE_YEAR = /^(19|20)\d\d-/;
const CANONICAL_INSTANT = /\.\d{3}Z$/;

/** Trimmed text of at most `max` characters. */
export function textSchema(max: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(max)
    .refine((text) => !UNSTORABLE.test(text), problem('forbidden_character'));
}

export const idSchema = z.uuid().toLowerCase();

export const daySchema = z.iso
  .date({ error: problem('no_such_date'), abort: true })
  .regex(PLAUSIBLE_YEAR, { error: problem('no_such_date'), abort: true });

export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, problem('not_a_time'));

/** Takes any offset and yields UTC with milliseconds. */
export const instantSchema = z.iso
  .datetime({ offset: true, error: problem('no_such_date'), abort: true })
  .regex(PLAUSIBLE_YEAR, { error: problem('no_such_date'), abort: true })
  .overwrite((text) => (CANONICAL_INSTANT.test(text) ? text : new Date(text).toISOString()));

export const timeZoneSchema = z.string().max(64).refine(isTimeZone, problem('invalid'));
