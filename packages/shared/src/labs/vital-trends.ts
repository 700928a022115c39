import { convertUnit, type Unit } from '../clinical/measures';
import type { Vital } from '../records/kinds';
import { vitalQuantities, type VitalType } from '../records/vital';
import { compareText } from '../text/compare-text';
import type { Instant } from '../time/clock';

/** One kind of reading over time, oldest first, all in the unit of the newest. */
export function vitalTrend(
  vitals: readonly Vital[],
  series: VitalType | 'pulse',
): { unit?: Unit; points: { at: Instant; value: number; second?: number }[] } {
  const charted = series === 'pressure' ? 'systolic' : series;
  const readings = vitals
    .flatMap((vital) => {
      const quantity = vitalQuantities(vital).find(({ measure }) => measure === charted);
      const second = series === 'pressure' && vital.type === series ? vital.diastolic : undefined;
      return quantity ? { ...quantity, at: vital.measuredAt, second } : [];
    })
    .sort((one, other) => compareText(one.at, other.at));
  const unit = readings.at(-1)?.unit;
  if (!unit) return { points: [] };
  return {
    unit,
    points: readings.map(({ at, second, ...entered }) => ({
      at,
      second,
      value: convertUnit(entered.value, entered.unit, unit),
    })),
  };
}
