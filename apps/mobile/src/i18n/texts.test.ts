import { API_ERRORS, ApiError, problem, PROBLEM_CODES } from '@glomera/shared';
import { describe, expect, it } from 'vitest';
import { en } from './en';
import { errorText, problemText } from './error-text';
import { ru } from './ru';
import { translator } from './translator';

const PLURAL = /_(one|few|many|other)$/;

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[prefix + key, text]] : flatten(text, `${prefix}${key}.`),
  );

/** The values that each key takes, over all its plural forms. */
function valuesByKey(texts) {
  const values = {};
  for (const [key, text] of flatten(texts)) {
    const names = (values[key.replace(PLURAL, '')] ??= new Set());
    for (const [, name] of text.matchAll(/\{\{(\w+)/g)) if (name !== 'count') names.add(name);
  }
  return values;
}

it('has the same keys and values in both languages', () => {
  expect(valuesByKey(ru)).toEqual(valuesByKey(en));
});

describe.each(Object.entries({ en, ru }))('in %s', (locale, texts) => {
  const t = translator(locale);

  it('has every plural form of the language', () => {
    const keys = flatten(texts).map(([key]) => key);
    const forms = new Intl.PluralRules(locale).resolvedOptions().pluralCategories;
    const needed = keys.flatMap((key) =>
      forms.map((form) => key.replace(/_(one|other)$/, `_${form}`)),
    );
    expect(needed.filter((key) => !keys.includes(key))).toEqual([]);
  });

  it('words every field problem', () => {
    const values = { min: 1, max: 2, whole: '1000', decimal: '1' };
    const worded = PROBLEM_CODES.map((code) => problemText(t, problem(code, values)));
    expect(worded.filter((text) => text.startsWith('problems.'))).toEqual([]);
  });

  it('words every refusal, and never shows the message of another error', () => {
    const isUnknown = (error) => errorText(t, error) === texts.errors.unknown;
    expect(Object.keys(API_ERRORS).filter((code) => isUnknown(new ApiError(code)))).toEqual([]);
    expect([new Error('at line 3'), null, { code: 'toString' }].every(isUnknown)).toBe(true);
  });

  it.each(['$t(common.save)', '{{count}}', '<b>&"', '$& $1'])('keeps %s as typed', (label) => {
    expect(t('common.withNew', { label, count: 5 })).toContain(`${label}, 5 `);
  });
});

it('writes the numbers of a problem in the language', () => {
  const t = translator('ru');
  expect(problemText(t, problem('out_of_range', { min: 8.8, max: 1768 }))).toBe(
    'Введите значение от 8,8 до 1768',
  );
  expect(problemText(t, problem('too_short', { min: 10 }))).toBe('Нужно не меньше 10 символов');
});
