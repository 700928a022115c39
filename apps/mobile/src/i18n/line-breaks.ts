const NO_BREAK_SPACE = '\u00a0';
const WORD_JOINER = '\u2060';

const UNIT_PATTERNS = [
  '(?:second|minute|hour|day|month|year)s?',
  'секунд[аы]?|минут[ауы]?|ч|час(?:а|ов)?|день|дня|дней|месяц(?:а|ев)?|года?|лет',
  'MB|МБ|мкл|шт|m²|м²',
];
/** A digit or the end of a `{{placeholder}}`, then a space, then a unit as a whole word. */
const SPACE_BEFORE_UNIT = new RegExp(
  `([\\d}]) (?=(?:${UNIT_PATTERNS.join('|')})(?![a-zа-яё]))`,
  'g',
);

/** Removes the line break opportunities in `text`: at a space, and after a slash or an en dash. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE).replace(/[/–]/g, `$&${WORD_JOINER}`);
}

/** `150 µmol/L` or `6–10 ng/mL`, kept on one line. */
export function formatQuantity(value: string, unit: string): string {
  return preventLineBreaks(`${value} ${unit}`);
}

export interface Translations {
  [key: string]: string | Translations;
}

/** Returns `translations` with a no-break space before each number's unit and each dash. */
export function insertNoBreakSpaces(translations: Translations): Translations {
  return Object.fromEntries(
    Object.entries(translations).map(([key, value]) => [
      key,
      typeof value === 'string'
        ? value
            .replace(SPACE_BEFORE_UNIT, `$1${NO_BREAK_SPACE}`)
            .replaceAll(' —', `${NO_BREAK_SPACE}—`)
        : insertNoBreakSpaces(value),
    ]),
  );
}
