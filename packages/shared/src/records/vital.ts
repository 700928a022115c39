import { z } from 'zod';
import {
  convertUnit,
  measureProblem,
  MEASURES,
  type Measure,
  type Unit,
} from '../clinical/measures';
import { problem } from '../input/problem';
import { daySchema, instantSchema, timeOfDaySchema } from '../primitives';

export const VITAL_TYPES = ['pressure', 'temperature', 'weight', 'urineOutput'] as const;
export type VitalType = (typeof VITAL_TYPES)[number];

const measured = z.object({
  /** The day and time on the patient's clock, shown to everyone whatever their zone. */
  day: daySchema,
  time: timeOfDaySchema,
  measuredAt: instantSchema,
});
const single = measured.extend({ value: z.number() });

const entered = z.discriminatedUnion('type', [
  measured.extend({
    type: z.literal('pressure'),
    systolic: z.int(),
    diastolic: z.int(),
    pulse: z.int().nullable().default(null),
  }),
  single.extend({ type: z.literal('temperature'), unit: z.enum(['celsius', 'fahrenheit']) }),
  single.extend({ type: z.literal('weight'), unit: z.enum(['kg', 'lb']) }),
  /** The total of one day. */
  single.extend({ type: z.literal('urineOutput'), unit: z.literal('ml').default('ml') }),
]);

type VitalData = z.output<typeof entered>;

export interface Quantity {
  measure: Measure;
  value: number;
  unit: Unit;
}

/** A reading's numbers, in the units that they were entered in. */
export function vitalQuantities(vital: VitalData): Quantity[] {
  if (vital.type !== 'pressure')
    return [{ measure: vital.type, value: vital.value, unit: vital.unit }];
  const pressure: Quantity[] = [
    { measure: 'systolic', value: vital.systolic, unit: 'mmhg' },
    { measure: 'diastolic', value: vital.diastolic, unit: 'mmhg' },
  ];
  if (vital.pulse === null) return pressure;
  return [...pressure, { measure: 'pulse', value: vital.pulse, unit: 'bpm' }];
}

/** A temperature in °C, a weight in kg, or a urine output in mL. */
export function canonicalValue(vital: Extract<VitalData, { value: number }>): number {
  return convertUnit(vital.value, vital.unit, MEASURES[vital.type].units[0]);
}

/** No jug measures a few millilitres, so such a number was meant in litres. */
const LEAST_MEASURABLE_ML = 10;

export const vitalSchema = entered.superRefine((vital, context) => {
  const refuse = (message: string, field: string): void =>
    context.addIssue({ code: 'custom', path: [field], message });

  if (vital.type === 'urineOutput' && vital.value > 0 && vital.value < LEAST_MEASURABLE_ML)
    refuse(problem('litres_for_millilitres', { value: Math.round(vital.value * 1000) }), 'value');
  for (const { measure, value, unit } of vitalQuantities(vital)) {
    const message = measureProblem(measure, value, unit);
    if (message) refuse(message, vital.type === 'pressure' ? measure : 'value');
  }
  // Beside an impossible number, the order is not the likely mistake.
  if (vital.type === 'pressure' && vital.systolic <= vital.diastolic && context.issues.length === 0)
    refuse(problem('pressure_swapped'), 'systolic');
});
