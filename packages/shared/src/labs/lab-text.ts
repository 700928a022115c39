import type { Locale } from '../api/profile';
import type { LabResult, Vital } from '../records/kinds';
import { LAB_PANELS } from '../records/lab-result';
import { withDecimalMark } from '../text/decimal-mark';
import { LAB_NAMES } from './lab-names';
import type { LabReading } from './lab-reading';

const SIGNS = { '<': '<', '<=': '≤', '>': '>', '>=': '≥' };

/** `<2`, `2–4` or `Trace`, without the unit. */
export function readingText(reading: LabReading, locale: Locale): string {
  if (reading.form === 'word') return LAB_NAMES[locale].word[reading.word];
  if (reading.form === 'range') return `${reading.low}–${reading.high}`;
  const { value, unit, comparator } = reading;
  const number = withDecimalMark(unit === 'ratio' ? value.toFixed(3) : value, locale);
  return comparator ? SIGNS[comparator] + number : number;
}

export interface LabLine {
  name: string;
  /** Null where a panel was left blank. */
  value: string | null;
  unit: string;
  /** What was typed, where it is a word other than the one shown. */
  wording?: string;
}

/** A result's values in the reader's language, in the order shown. */
export function labLines({ type, values, units, readings }: LabResult, locale: Locale): LabLine[] {
  if (type === 'other') {
    const unitOf = new Map(Object.entries(units));
    return Object.entries(values).map(([name, value]) => ({
      name,
      value: String(value),
      unit: unitOf.get(name) ?? '',
    }));
  }
  const names = LAB_NAMES[locale];
  return Object.entries(LAB_PANELS[type]).map(([key, measure]) => {
    const [name, reading, typed] = [names.measure[measure], readings[key], String(values[key])];
    if (!reading) return { name, value: null, unit: '' };
    const value = readingText(reading, locale);
    if (reading.form !== 'word') return { name, value, unit: names.unit[reading.unit] };
    const isReworded = typed.toLowerCase() !== value.toLowerCase();
    return { name, value, unit: '', ...(isReworded && { wording: typed }) };
  });
}

export function labTitle({ type, title }: LabResult, locale: Locale): string {
  return title ?? LAB_NAMES[locale].type[type];
}

/** `120/80` or `36.6`, with the unit that it was entered in. */
export function vitalText(vital: Vital, locale: Locale): { value: string; unit: string } {
  const { unit } = LAB_NAMES[locale];
  return vital.type === 'pressure'
    ? { value: `${vital.systolic}/${vital.diastolic}`, unit: unit.mmhg }
    : { value: withDecimalMark(vital.value, locale), unit: unit[vital.unit] };
}
