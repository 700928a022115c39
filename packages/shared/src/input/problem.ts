import type { z } from 'zod';

/** What can be wrong with one field. The app has a text for each, with the values noted here. */
export const PROBLEM_CODES = [
  'required',
  'invalid',
  'too_short', // min
  'too_long', // max
  'too_few', // min
  'too_many', // max
  'too_small', // min
  'too_large', // max
  'not_positive',
  'not_whole',
  'out_of_range', // min, max
  'not_above_lower',
  'forbidden_character',

  'not_a_number',
  'several_separators',
  'ambiguous_thousands', // whole, decimal

  'not_a_date',
  'no_such_date',
  'ambiguous_date',
  'short_year',
  'future_date',
  'past_date',
  'future_time',
  'not_a_time',

  'not_an_email',
  'not_a_phone',
  'not_an_email_code',
  'not_an_invite_code',
  'disclaimer_not_accepted',

  'adult_only',
  'creatinine_fits_mgdl',
  'creatinine_fits_umol',

  'fits_other_unit', // unit
  'count_per_microlitre', // value
  'litres_for_millilitres', // value
  'missing_separator', // min, max
  'not_a_protein_value',
  'not_a_cell_count',
  'pressure_swapped',
  'no_values',
  'no_files',
  'empty_result',
  'duplicate_name',

  'dose_unchanged',
  'duplicate_time',
  'no_weekday',
  'end_before_start',
  'steps_out_of_order',
  'answer_too_late',
] as const;

export type ProblemCode = (typeof PROBLEM_CODES)[number];
type ProblemValues = Record<string, number | string>;

interface Problem {
  code: ProblemCode;
  values: ProblemValues;
}

/** A value read from what someone typed, or the problem message that says why it could not be. */
export type Reading<T> = { value: T } | { problem: string };

/** Packs a problem into a message, the only part of a zod issue that reaches a form field. */
export function problem(code: ProblemCode, values?: ProblemValues): string {
  return values ? `${code} ${JSON.stringify(values)}` : code;
}

export function readProblem(message: string): Problem {
  const [, name, values] = /^(\w+)(?: (\{.*\}))?$/.exec(message) ?? [];
  const code = PROBLEM_CODES.find((known) => known === name);
  if (!code) return { code: 'invalid', values: {} };
  return { code, values: values ? (JSON.parse(values) as ProblemValues) : {} };
}

/** Words zod's own issues as problems. Pass it as `error` when parsing for a person. */
export const problemErrorMap: z.core.$ZodErrorMap = (issue) => {
  if (issue.input === undefined || issue.input === null || issue.input === '') return 'required';
  if (issue.code === 'invalid_type' && issue.expected === 'int') return 'not_whole';
  if (issue.code === 'too_small') {
    const min = Number(issue.minimum);
    if (issue.origin === 'string') return problem('too_short', { min });
    if (issue.origin === 'array') return problem('too_few', { min });
    return min === 0 && !issue.inclusive ? 'not_positive' : problem('too_small', { min });
  }
  if (issue.code === 'too_big') {
    const max = Number(issue.maximum);
    if (issue.origin === 'string') return problem('too_long', { max });
    return problem(issue.origin === 'array' ? 'too_many' : 'too_large', { max });
  }
  return 'invalid';
};
