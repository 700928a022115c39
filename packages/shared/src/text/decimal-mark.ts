import type { Locale } from '../api/profile';

export function withDecimalMark(number: number | string, locale: Locale): string {
  return String(number).replace('.', locale === 'ru' ? ',' : '.');
}
