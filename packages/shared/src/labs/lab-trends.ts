import type { Locale } from '../api/profile';
import { convertUnit, type Unit } from '../clinical/measures';
import type { LabResult } from '../records/kinds';
import { compareText } from '../text/compare-text';
import type { Day } from '../time/days';
import { readingText } from './lab-text';

interface LabPoint {
  at: Day;
  value: number;
  text: string;
  /** A level that is not known to be a trough. */
  hollow: boolean;
  lab: LabResult;
}

/** One value of a panel over time, oldest first, all in the unit of the newest. */
export function labTrend(
  labs: readonly LabResult[],
  key: string,
  locale: Locale,
): { unit?: Unit; points: LabPoint[] } {
  const order = ({ takenAt, updatedAt }: LabResult): string => takenAt + updatedAt;
  const numbers = labs
    .flatMap((lab) => {
      const reading = lab.readings[key];
      return reading?.form === 'number' ? { lab, reading } : [];
    })
    .sort((one, other) => compareText(order(one.lab), order(other.lab)));
  const unit = numbers.at(-1)?.reading.unit;
  if (!unit) return { points: [] };

  const points = numbers.map(({ lab, reading }) => {
    const value = convertUnit(reading.value, reading.unit, unit);
    const hollow = lab.type === 'tacrolimus' && !lab.beforeMorningDose;
    return {
      at: lab.takenAt,
      value,
      text: readingText({ ...reading, value }, locale),
      hollow,
      lab,
    };
  });
  return { unit, points };
}
