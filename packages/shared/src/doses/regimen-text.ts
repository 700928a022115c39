import type { Locale } from '../api/profile';
import { withDecimalMark } from '../text/decimal-mark';
import type { Day } from '../time/days';
import { amountsOn, type Prescription } from './regimen';

/** The units that the editor offers. Any other is shown as it was written. */
export const DOSE_UNITS = ['mg', 'mcg', 'g', 'mL', 'IU', 'tab', 'cap', 'drops'] as const;
type DoseUnit = (typeof DOSE_UNITS)[number];

const RUSSIAN_UNITS = new Map<string, string>(
  Object.entries({
    mg: 'мг',
    mcg: 'мкг',
    g: 'г',
    mL: 'мл',
    IU: 'МЕ',
    tab: 'табл.',
    cap: 'капс.',
    drops: 'кап.',
  } satisfies Record<DoseUnit, string>),
);

// These live here, not with the app's texts, because the server's report spells a regimen too.
const WORDS = {
  en: {
    weekdays: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'],
    every: (days: number) => (days === 2 ? 'every other day' : `every ${days} days`),
  },
  ru: {
    weekdays: ['пн', 'вт', 'ср', 'чт', 'пт', 'сб', 'вс'],
    every: (days: number) => (days === 2 ? 'через день' : `раз в ${days} дн.`),
  },
};

const FORMS = new Map([
  ['tablet', { en: 'Tablet', ru: 'Таблетки' }],
  ['capsule', { en: 'Capsule', ru: 'Капсулы' }],
  ['liquid', { en: 'Liquid', ru: 'Раствор' }],
  ['injection', { en: 'Injection', ru: 'Инъекции' }],
  ['drops', { en: 'Drops', ru: 'Капли' }],
  ['powder', { en: 'Powder', ru: 'Порошок' }],
  ['other', { en: 'Other form', ru: 'Другая форма' }],
]);

/** The forms that the editor offers. Any other is shown as it was written. */
export const MEDICATION_FORMS = [...FORMS.keys()];

export function medicationFormText(form: string, locale: Locale): string {
  return FORMS.get(form)?.[locale] ?? form;
}

export function doseUnitText(unit: string, locale: Locale): string {
  return (locale === 'ru' && RUSSIAN_UNITS.get(unit)) || unit;
}

/** `2.5 mg`, or `3 + 2.5 mg` for a day's amounts that differ. */
export function doseText(amounts: number | number[], unit: string, locale: Locale): string {
  const all = [amounts].flat();
  const shown = new Set(all).size === 1 ? all.slice(0, 1) : all;
  const numbers = shown.map((amount) => withDecimalMark(amount, locale)).join(' + ');
  return `${numbers}\u00a0${doseUnitText(unit, locale)}`;
}

/** `Mon, Wed, Fri` or `every other day`. Null for every day. */
export function doseDaysText(regimen: Prescription, locale: Locale): string | null {
  const { weekdays, every } = WORDS[locale];
  if (regimen.scheduleType === 'times') return null;
  if (regimen.scheduleType === 'interval') return every(regimen.intervalDays ?? 1);
  return weekdays.filter((_, index) => regimen.weekdays.includes(index + 1)).join(', ');
}

/** `08:00, 20:00`, after the days if it is not every day. */
export function scheduleText(regimen: Prescription, locale: Locale): string {
  const [days, times] = [doseDaysText(regimen, locale), [...regimen.times].sort().join(', ')];
  return days ? `${days} · ${times}` : times;
}

/** `480 mg · Mon, Wed, Fri · 13:00`, with the amounts in force on `day`. */
export function regimenText(regimen: Prescription, day: Day, locale: Locale): string {
  const amounts = amountsOn(regimen, day).map(({ amount }) => amount);
  return `${doseText(amounts, regimen.doseUnit, locale)} · ${scheduleText(regimen, locale)}`;
}
