import { convertUnit, MEASURES, type Measure, type Unit } from '../clinical/measures';

/** In the canonical unit. These set a chart's scale; they are not normal ranges. */
const ALWAYS_ON_AXIS: Partial<Record<Measure, number[]>> = {
  tacrolimus: [0],
  hemoglobin: [110, 140],
  wbc: [0],
  platelets: [0],
  pulse: [60, 90],
  temperature: [36, 38],
  urineOutput: [0],
};

/** Values for a chart to cover, so that a step from 36.6 to 36.7 does not look like a leap. */
export function scaleOf(measure: Measure, unit: Unit): number[] {
  const [canonical] = MEASURES[measure].units;
  return (ALWAYS_ON_AXIS[measure] ?? []).map((value) => convertUnit(value, canonical, unit));
}
