import {
  creatinineFromMgdl,
  daysBetween,
  LAB_NAMES,
  readingText,
  type CreatinineUnit,
  type Day,
  type Finding,
  type FlagEntry,
  type FlagReason,
  type Locale,
  type Observed,
  type PatientSummary,
  type Unit,
} from '@glomera/shared';
import type { en } from './en';
import type { Format } from './format';
import { formatQuantity, preventLineBreaks } from './line-breaks';
import { translator } from './translator';

export interface FlagText {
  /** A few words with the numbers, for a row of the list. */
  brief(entry: FlagEntry): string;
  /** The reason as a sentence. */
  full(finding: Finding): string;
  /** What has become of the reading, if anything. */
  fate(entry: FlagEntry): string | null;
  /** A day as it stands inside a phrase: `today`, `6 Jan`. */
  day(day: Day): string;
  /** `Good · today` */
  lastMark(mark: PatientSummary['wellbeing']): string;
  /** The number alone, in the reader's unit. */
  creatinine(mgdl: number): string;
}

interface Reader {
  locale: Locale;
  format: Format;
  creatinineUnit: CreatinineUnit;
  /** The patient's. */
  today: Day;
}

type Wording = [keyof typeof en.flags.full, Record<string, string | number>];

/** Cut and not rounded, so that 49.6% does not read as the 50% that would be urgent. */
const percentOver = (from: number, to: number): number => Math.floor((to / from - 1) * 100 + 1e-6);

export function createFlagText({ locale, format, creatinineUnit, today }: Reader): FlagText {
  const t = translator(locale);
  const appendUnit = (text: string, unit: Unit): string =>
    formatQuantity(text, LAB_NAMES[locale].unit[unit]);
  const quantity = ({ value, unit }: { value: number; unit: Unit }): string =>
    appendUnit(format.number(value, 1), unit);
  const creatinine = (mgdl: number): string =>
    format.number(creatinineFromMgdl(mgdl, creatinineUnit));

  function day(when: Day): string {
    const text = format.dayRelative(when, today);
    return Math.abs(daysBetween(when, today)) <= 1 ? text.toLowerCase() : text;
  }

  function reading(observed: Observed): string {
    switch (observed.of) {
      case 'creatinine':
        return appendUnit(creatinine(observed.creatinineMgdl), creatinineUnit);
      case 'tacrolimus':
        return appendUnit(
          readingText({ ...observed, form: 'number', unit: 'ngml' }, locale),
          'ngml',
        );
      case 'pressure':
        return `${observed.systolic}/${observed.diastolic}`;
      case 'quantity':
        return quantity(observed);
      case 'wellbeing':
        return t(`wellbeing.level.${observed.level}`);
      case 'dose':
        return t(observed.isTaken ? 'flags.fate.taken' : 'flags.fate.notTaken');
    }
  }

  function wording(reason: FlagReason): Wording {
    switch (reason.rule) {
      case 'creatinine': {
        const { fromMgdl, creatinineMgdl } = reason;
        const value = reading({ of: 'creatinine', creatinineMgdl });
        const percent = percentOver(fromMgdl, creatinineMgdl);
        const [from, to] = [creatinine(fromMgdl), creatinine(creatinineMgdl)];
        return [`creatinine_${reason.over}`, { value, percent, from, to }];
      }
      case 'tacrolimus': {
        const range = preventLineBreaks(
          `${format.number(reason.min)}–${format.number(reason.max)}`,
        );
        const value = reading({ ...reason, of: 'tacrolimus' });
        return [`tacrolimus_${reason.side}`, { value, range }];
      }
      case 'blood_pressure':
        return [`pressure_${reason.side}`, { value: reading({ ...reason, of: 'pressure' }) }];
      case 'fever':
        return ['fever', { value: quantity(reason) }];
      case 'weight': {
        const gain = quantity({ value: reason.gain, unit: reason.unit });
        return [`weight_${reason.within}`, { value: quantity(reason), gain }];
      }
      case 'silence':
        return ['silence', { since: format.dayShort(reason.since, today) }];
      case 'doses_missed':
        return ['doses_missed', { number: reason.count, name: reason.name }];
      default:
        return [reason.rule, reason];
    }
  }

  function say(length: 'brief' | 'full', finding: Finding): string {
    const [key, values] = wording(finding.reason);
    return t(`flags.${length}.${key}`, { replace: { ...values, day: day(finding.day) } });
  }

  function fateOf({ fate, day: was }: FlagEntry): string | null {
    if (fate?.is !== 'corrected') return fate && t(`flags.fate.${fate.is}`);
    const value = [reading(fate.to), ...(fate.day === was ? [] : [day(fate.day)])].join(', ');
    return t('flags.fate.corrected', { value });
  }

  return {
    brief: (entry) => [say('brief', entry), fateOf(entry)].filter(Boolean).join(' · '),
    full: (finding) => say('full', finding),
    fate: fateOf,
    day,
    lastMark: (mark) =>
      mark ? `${t(`wellbeing.level.${mark.level}`)} · ${day(mark.day)}` : t('patients.noMark'),
    creatinine,
  };
}
