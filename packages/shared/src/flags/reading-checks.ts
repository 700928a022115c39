import { BASELINE_DAYS, creatinineRise } from '../clinical/creatinine-rise';
import { convertUnit } from '../clinical/measures';
import { isAtLeast } from '../clinical/statistics';
import { sideOfTarget, targetOn, type TacrolimusTarget } from '../clinical/tacrolimus-target';
import type { Entity, Vital } from '../records/kinds';
import { tacrolimusLevel } from '../records/lab-result';
import { canonicalValue } from '../records/vital';
import type { Instant } from '../time/clock';
import { addDays, daySortTime, type Day } from '../time/days';
import { localTime } from '../time/zones';
import { FLAG_WINDOW_DAYS, watchFor, type Check } from './check';

/** More than a result a day over all the days that the rule reads. It bounds the work. */
const MOST_CREATININES_READ = 400;
const FEVER_CELSIUS = 38;
const PRESSURE = { highSystolicFrom: 160, lowSystolicUnder: 90, highDiastolicOver: 100 };
const WEIGHT_GAINS = [
  { within: 'day', days: 1, kg: 1 },
  { within: 'week', days: 7, kg: 2.3 },
] as const;

/** How many days before a reading its rule looks. */
const LOOKS_BACK = { egfr: BASELINE_DAYS, lab: 0, vital: 7, wellbeing: 2 };

export type ReadingKind = keyof typeof LOOKS_BACK;
export const READING_KINDS = Object.keys(LOOKS_BACK) as ReadingKind[];

export interface PatientContext {
  today: Day;
  timeZone: string;
  transplantDate: Day | null;
  targets: readonly TacrolimusTarget[];
}

type Checker<K extends ReadingKind> = (
  records: readonly Entity<K>[],
  context: PatientContext,
) => Check[];

const checkCreatinine: Checker<'egfr'> = (results, { today, transplantDate }) => {
  const graftedOn = transplantDate && transplantDate <= today ? transplantDate : '';
  const judgedFrom = addDays(today, -FLAG_WINDOW_DAYS);
  const series = results
    .filter(({ sampleDate }) => sampleDate >= graftedOn)
    .slice(-MOST_CREATININES_READ)
    // A patient gives a sample's day and not its hour, so two days apart is within 48 hours.
    .map((result) => ({ ...result, measuredAt: daySortTime(result.sampleDate) }));
  const places = new Map(series.map(({ id }, index) => [id, index + 1]));
  return results.map(({ id, sampleDate, creatinineMgdl }) => {
    const rise =
      sampleDate >= judgedFrom ? creatinineRise(series.slice(0, places.get(id) ?? 0)) : null;
    return {
      kind: 'creatinine',
      source: id,
      day: sampleDate,
      observed: { of: 'creatinine', creatinineMgdl },
      verdict: rise && {
        level: rise.level,
        reason: { rule: 'creatinine', over: rise.over, fromMgdl: rise.fromMgdl, creatinineMgdl },
      },
    };
  });
};

const checkTacrolimus: Checker<'lab'> = (labs, { targets }) =>
  labs.flatMap((lab): Check | [] => {
    const level = tacrolimusLevel(lab);
    if (!level) return [];
    const printed = {
      value: level.value,
      ...(level.comparator && { comparator: level.comparator }),
    };
    // A level of unknown timing may be a trough, so only one known to follow the dose is let pass.
    const target = lab.beforeMorningDose === false ? null : targetOn(targets, lab.takenAt);
    const side = target && sideOfTarget(level, target);
    return {
      kind: 'tacrolimus',
      source: lab.id,
      day: lab.takenAt,
      observed: { of: 'tacrolimus', ...printed },
      verdict:
        target &&
        side &&
        watchFor({ rule: 'tacrolimus', ...printed, side, min: target.min, max: target.max }),
    };
  });

function judgePressure(systolic: number, diastolic: number): Check['verdict'] {
  const isHigh = systolic >= PRESSURE.highSystolicFrom || diastolic > PRESSURE.highDiastolicOver;
  if (!isHigh && systolic >= PRESSURE.lowSystolicUnder) return null;
  return watchFor({
    rule: 'blood_pressure',
    side: isHigh ? 'above' : 'below',
    systolic,
    diastolic,
  });
}

/** `lowestKg` has the lowest earlier weight of each day. */
function judgeWeight(
  weight: Vital & { type: 'weight' },
  lowestKg: Map<Day, number>,
): Check['verdict'] {
  const { value, unit } = weight;
  for (const { within, days, kg } of WEIGHT_GAINS) {
    const since = addDays(weight.day, -days);
    const period = [...lowestKg].flatMap(([day, lowest]) => (day >= since ? lowest : []));
    const gainKg = canonicalValue(weight) - Math.min(...period);
    if (isAtLeast(gainKg, kg))
      return watchFor({
        rule: 'weight',
        value,
        unit,
        gain: convertUnit(gainKg, 'kg', unit),
        within,
      });
  }
  return null;
}

const checkVitals: Checker<'vital'> = (vitals) => {
  const lowestKg = new Map<Day, number>();
  return vitals.flatMap((vital): Check | [] => {
    if (vital.type === 'urineOutput') return [];
    const subject = { source: vital.id, day: vital.day };
    if (vital.type === 'pressure') {
      const { systolic, diastolic } = vital;
      const observed = { of: 'pressure', systolic, diastolic } as const;
      return {
        ...subject,
        kind: 'blood_pressure',
        observed,
        verdict: judgePressure(systolic, diastolic),
      };
    }
    const { value, unit } = vital;
    const observed = { of: 'quantity', value, unit } as const;
    if (vital.type === 'weight') {
      const verdict = judgeWeight(vital, lowestKg);
      lowestKg.set(vital.day, Math.min(canonicalValue(vital), lowestKg.get(vital.day) ?? Infinity));
      return { ...subject, kind: 'weight', observed, verdict };
    }
    const fever = { level: 'urgent', reason: { rule: 'fever', value, unit } } as const;
    const verdict = isAtLeast(canonicalValue(vital), FEVER_CELSIUS) ? fever : null;
    return { ...subject, kind: 'fever', observed, verdict };
  });
};

const checkWellbeing: Checker<'wellbeing'> = (entries, { timeZone }) => {
  const unwellDays = new Set(
    entries.filter(({ level }) => level === 'bad' || level === 'critical').map(({ day }) => day),
  );
  return entries.flatMap(({ id, day, level, criticalAt }): Check[] => {
    const subject = { source: id, day, observed: { of: 'wellbeing', level } } as const;
    const isThirdBadDay =
      level === 'bad' && [-1, -2].every((back) => unwellDays.has(addDays(day, back)));
    const marked: Check['verdict'] = criticalAt
      ? {
          level: 'urgent',
          reason: { rule: 'critical_mark', at: criticalAt, time: localTime(criticalAt, timeZone) },
          observed: { of: 'wellbeing', level: 'critical' },
        }
      : null;
    return [
      { ...subject, kind: 'critical_mark', verdict: marked },
      {
        ...subject,
        kind: 'wellbeing',
        verdict: isThirdBadDay ? watchFor({ rule: 'bad_days' }) : null,
      },
    ];
  });
};

const CHECKERS: { [K in ReadingKind]: Checker<K> } = {
  egfr: checkCreatinine,
  lab: checkTacrolimus,
  vital: checkVitals,
  wellbeing: checkWellbeing,
};

/** The sort time from which `checkReadings` needs a kind's records, in any time zone. */
export function readingsNeededFrom(kind: ReadingKind, today: Day): Instant {
  return daySortTime(addDays(today, -FLAG_WINDOW_DAYS - LOOKS_BACK[kind] - 1));
}

/** Judges each of `records`, which run oldest first. */
export function checkReadings<K extends ReadingKind>(
  kind: K,
  records: readonly Entity<K>[],
  context: PatientContext,
): Check[] {
  return CHECKERS[kind](records, context);
}
