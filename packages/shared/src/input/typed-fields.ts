import { z } from 'zod';
import type { Day } from '../time/days';
import { readDay } from './day';
import { readDecimal } from './decimal';
import { problem, type Reading } from './problem';
import { readTimeOfDay } from './time-of-day';

/** A form field that holds text and yields what `read` makes of it. Pipe it into the rule. */
function typedField<T>(read: (text: string) => Reading<T>): z.ZodType<T, string> {
  return z.string().transform((text, context) => {
    const reading = read(text);
    if ('value' in reading) return reading.value;
    context.addIssue({ code: 'custom', message: reading.problem });
    return z.NEVER;
  });
}

/** The same field, yielding null when left blank. */
export function blankAsNull<T>(field: z.ZodType<T, string>): z.ZodType<T | null, string> {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(field.nullable());
}

export const typedDecimal = typedField(readDecimal);
/** A dose or a volume, where `1,000` could be one or a thousand. */
export const typedAmount = typedField((text) => readDecimal(text, { mayBeThousands: true }));
export const typedDay = typedField(readDay);
export const typedTime = typedField(readTimeOfDay);

/** The day of something that has already happened. */
export function typedDayUpTo(today: Day): z.ZodType<Day, string> {
  return typedDay.refine((day) => day <= today, problem('future_date'));
}
