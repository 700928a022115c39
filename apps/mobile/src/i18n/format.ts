import {
  createPlainFormat,
  dayOf,
  daysBetween,
  type Day,
  type Instant,
  type Locale,
  type PlainFormat,
  type When,
} from '@glomera/shared';
import { translator } from './translator';

export interface Format extends PlainFormat {
  /** `Today`, `Yesterday`, `Tomorrow`, or else as `dayShort`. */
  dayRelative(when: When, today: Day): string;
  /** `Today, 08:05` */
  instant(at: Instant | number, today: Day): string;
}

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

export function createFormat(locale: Locale, zone: string): Format {
  const t = translator(locale);
  const format: Format = {
    ...createPlainFormat(locale, zone),
    dayRelative: (when, today) => {
      const near = NEAR_DAYS[daysBetween(today, dayOf(when, zone)) + 1];
      return near ? t(`common.${near}`) : format.dayShort(when, today);
    },
    instant: (at, today) => `${format.dayRelative(at, today)}, ${format.time(at)}`,
  };
  return format;
}
