import type { Locale } from '../api/profile';
import { typedAmount } from '../input/typed-fields';
import type { Instant } from '../time/clock';
import { addDays, type Day } from '../time/days';
import { localDay, localTime } from '../time/zones';

/** A calendar day, or an instant (also in epoch milliseconds) to be read in the format's zone. */
export type When = Day | Instant | number;

/** Numbers and dates as both the app and the server's report write them. */
export interface PlainFormat {
  /** `7.4`, with at most `decimals` places and no thousands mark to mistake for a comma. */
  number(value: number, decimals?: number): string;
  /** `1.010`, with exactly `decimals` places. */
  fixed(value: number, decimals: number): string;
  /** A number as a field's text, which reads back as the same number. */
  typed(value: number | null | undefined): string;
  /** `98%`, from 98. */
  percent(value: number): string;
  /** `7 Jan 2027` */
  day(when: When): string;
  /** `7 January 2027` */
  dayLong(when: When): string;
  /** `7 Jan`, with the year if it is not that of `today`. */
  dayShort(when: When, today?: Day): string;
  /** `Thursday, 7 January` */
  dayWithWeekday(when: When): string;
  /** `January` or `Jan` */
  month(when: When, width?: 'long' | 'short'): string;
  /** `Mon` or `Monday`, from the ISO weekday 1. */
  weekday(weekday: number, width?: 'long' | 'short'): string;
  /** `08:05` */
  time(at: Instant | number): string;
}

const TAGS = { en: 'en-GB', ru: 'ru-RU' };
const A_SUNDAY = '2024-01-07';

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

export function dayOf(when: When, zone: string): Day {
  return typeof when === 'string' && !when.includes('T') ? when : localDay(when, zone);
}

/** Making an Intl formatter is slow on Hermes, so each set of options gets one for good. */
function byOptions<Options, Made>(make: (options: Options) => Made): (options: Options) => Made {
  const made: Record<string, Made> = {};
  return (options) => (made[JSON.stringify(options)] ??= make(options));
}

export function createPlainFormat(locale: Locale, zone: string): PlainFormat {
  const numbers = byOptions(
    (options: Intl.NumberFormatOptions) =>
      new Intl.NumberFormat(TAGS[locale], { ...options, useGrouping: false }),
  );
  const dates = byOptions(
    (options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(TAGS[locale], { ...options, timeZone: 'UTC' }),
  );

  const yearOf = (when: When): string => dayOf(when, zone).slice(0, 4);
  // The no-break space keeps the day and the month on one line.
  const formatDate = (when: When, options: Intl.DateTimeFormatOptions): string =>
    dates(options)
      .format(Date.parse(dayOf(when, zone)))
      .replaceAll(' ', '\u00a0');

  const format: PlainFormat = {
    number: (value, decimals = 4) => numbers({ maximumFractionDigits: decimals }).format(value),
    fixed: (value, decimals) =>
      numbers({ minimumFractionDigits: decimals, maximumFractionDigits: decimals }).format(value),
    typed: (value) => {
      if (value === null || value === undefined) return '';
      const text = format.number(value, 10);
      return typedAmount.safeParse(text).data === value ? text : String(value);
    },
    percent: (value) => `${format.number(value, 0)}%`,
    day: (when) => `${format.dayShort(when)} ${yearOf(when)}`,
    dayLong: (when) => `${formatDate(when, { day: 'numeric', month: 'long' })} ${yearOf(when)}`,
    dayShort: (when, today) =>
      today && yearOf(today) !== yearOf(when)
        ? format.day(when)
        : formatDate(when, { day: 'numeric', month: 'short' }),
    dayWithWeekday: (when) =>
      `${capitalised(formatDate(when, { weekday: 'long' }))}, ${formatDate(when, { day: 'numeric', month: 'long' })}`,
    month: (when, width = 'long') => capitalised(formatDate(when, { month: width })),
    weekday: (weekday, width = 'short') =>
      formatDate(addDays(A_SUNDAY, weekday), { weekday: width }),
    time: (at) => localTime(at, zone),
  };
  return format;
}
