import {
  LAB_NAMES,
  LAB_PANELS,
  readDecimal,
  readingText,
  type LabReading,
  type LabResult,
  type Locale,
  type Measure,
} from '@glomera/shared';

export interface LabValue {
  name: string;
  typed: string;
  unit: string;
  /** A number if it is plainly one, and otherwise text such as `<2`, `2–4` or `Trace`. */
  result: number | string;
  /** Missing where the patient named the value. */
  known?: { measure: Measure; reading: LabReading };
}

/** The values that were filled in, in the order shown. */
export function labValues(
  { type, values, units, readings }: LabResult,
  locale: Locale,
): LabValue[] {
  if (type === 'other') {
    const unitOf = new Map(Object.entries(units));
    return Object.entries(values).map(([name, value]) => {
      const typed = String(value);
      const number = readDecimal(typed, { mayBeThousands: true });
      const result = 'value' in number ? number.value : value;
      return { name, typed, unit: unitOf.get(name) ?? '', result };
    });
  }
  const names = LAB_NAMES[locale];
  return Object.entries(LAB_PANELS[type]).flatMap(([key, measure]) => {
    const reading = readings[key];
    if (!reading) return [];
    const isPlain = reading.form === 'number' && !reading.comparator;
    return {
      name: names.measure[measure],
      typed: String(values[key]),
      unit: reading.form === 'word' ? '' : names.unit[reading.unit],
      result: isPlain ? reading.value : readingText(reading, locale),
      known: { measure, reading },
    };
  });
}
