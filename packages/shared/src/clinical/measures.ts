import { z } from 'zod';
import { problem } from '../input/problem';

/** Every unit, with its UCUM code. */
export const UCUM = {
  mgdl: 'mg/dL',
  umol: 'umol/L',
  gfr: 'mL/min/{1.73_m2}',
  ngml: 'ng/mL',
  gl: 'g/L',
  gdl: 'g/dL',
  e9l: '10*9/L',
  ratio: '1',
  hpf: '/[HPF]',
  ul: '/uL',
  mmhg: 'mm[Hg]',
  bpm: '/min',
  celsius: 'Cel',
  fahrenheit: '[degF]',
  kg: 'kg',
  lb: '[lb_av]',
  ml: 'mL',
} as const;

export type Unit = keyof typeof UCUM;
export const unitSchema = z.enum(Object.keys(UCUM) as Unit[]);

interface MeasureFacts {
  loinc: string;
  /** Where another unit, or a result in words, has a code of its own. */
  loincFor?: Partial<Record<Unit | 'word', string>>;
  /** The canonical unit comes first. */
  units: readonly [Unit, ...Unit[]];
  /** In the canonical unit. Bounds catch typing mistakes; they are not normal ranges. */
  bounds?: readonly [number, number];
}

const FACTS = {
  creatinine: { loinc: '2160-0', loincFor: { umol: '14682-9' }, units: ['mgdl', 'umol'] },
  egfr: { loinc: '98979-8', units: ['gfr'] },
  tacrolimus: { loinc: '11253-2', units: ['ngml'], bounds: [0, 100] },
  hemoglobin: { loinc: '718-7', units: ['gl', 'gdl'], bounds: [20, 250] },
  wbc: { loinc: '6690-2', units: ['e9l'], bounds: [0.05, 500] },
  platelets: { loinc: '777-3', units: ['e9l'], bounds: [1, 2000] },
  protein: {
    loinc: '2888-6',
    loincFor: { word: '20454-5' },
    units: ['gl', 'mgdl'],
    bounds: [0, 50],
  },
  specificGravity: { loinc: '2965-2', units: ['ratio'], bounds: [1, 1.06] },
  leukocytes: {
    loinc: '5821-4',
    loincFor: { ul: '30405-5' },
    units: ['hpf', 'ul'],
    bounds: [0, 500],
  },
  erythrocytes: {
    loinc: '13945-1',
    loincFor: { ul: '30391-7' },
    units: ['hpf', 'ul'],
    bounds: [0, 500],
  },
  systolic: { loinc: '8480-6', units: ['mmhg'], bounds: [50, 280] },
  diastolic: { loinc: '8462-4', units: ['mmhg'], bounds: [30, 180] },
  pulse: { loinc: '8867-4', units: ['bpm'], bounds: [25, 250] },
  temperature: { loinc: '8310-5', units: ['celsius', 'fahrenheit'], bounds: [33, 43] },
  weight: { loinc: '29463-7', units: ['kg', 'lb'], bounds: [20, 350] },
  urineOutput: { loinc: '9187-6', units: ['ml'], bounds: [0, 15_000] },
} as const satisfies Record<string, MeasureFacts>;

export type Measure = keyof typeof FACTS;
export const MEASURES: Record<Measure, MeasureFacts> = FACTS;

/** The panel whose components are `systolic` and `diastolic`. */
export const BLOOD_PRESSURE_LOINC = '85354-9';

export function loincOf(measure: Measure, form: Unit | 'word'): string {
  return MEASURES[measure].loincFor?.[form] ?? MEASURES[measure].loinc;
}

/** `base = (value - zero) * factor`. Creatinine has its own rule, and cell counts have none. */
const SCALES: Partial<Record<Unit, { base: Unit; factor: number; zero?: number }>> = {
  gdl: { base: 'gl', factor: 10 },
  mgdl: { base: 'gl', factor: 0.01 },
  fahrenheit: { base: 'celsius', factor: 5 / 9, zero: 32 },
  lb: { base: 'kg', factor: 0.45359237 },
};

export function convertUnit(value: number, from: Unit, to: Unit): number {
  if (from === to) return value;
  const source = SCALES[from] ?? { base: from, factor: 1 };
  const target = SCALES[to] ?? { base: to, factor: 1 };
  if (source.base !== target.base) throw new RangeError(`${from} does not convert to ${to}.`);
  const inBase = (value - (source.zero ?? 0)) * source.factor;
  // Rounded, so that 100.4 °F is 38 °C and not a hair beside it.
  return Number((inBase / target.factor + (target.zero ?? 0)).toFixed(6));
}

const MOST_CELLS_PER_MICROLITRE = 100_000;

export function boundsOf(measure: Measure, unit: Unit): { min: number; max: number } {
  if (unit === 'ul') return { min: 0, max: MOST_CELLS_PER_MICROLITRE };
  const { units, bounds: [min, max] = [0, Infinity] } = MEASURES[measure];
  if (unit === units[0]) return { min, max };
  const inUnit = (bound: number): number => Number(convertUnit(bound, units[0], unit).toFixed(1));
  return { min: inUnit(min), max: inUnit(max) };
}

/** Measures that are printed with one decimal place, whose point is easily left out. */
const IN_TENTHS: Measure[] = ['tacrolimus', 'temperature', 'weight'];

/** Why a value is impossible, naming the likeliest cause, or null. */
export function measureProblem(measure: Measure, value: number, unit: Unit): string | null {
  const fits = (candidate: number, candidateUnit: Unit = unit): boolean => {
    const { min, max } = boundsOf(measure, candidateUnit);
    return candidate >= min && candidate <= max;
  };
  if (fits(value)) return null;
  const other = MEASURES[measure].units.find((each) => fits(value, each));
  if (other) return problem('fits_other_unit', { unit: other });
  if (unit === 'e9l' && fits(value / 1000))
    return problem('count_per_microlitre', { value: value / 1000 });
  const lacksPoint = IN_TENTHS.includes(measure) && Number.isInteger(value) && fits(value / 10);
  return problem(lacksPoint ? 'missing_separator' : 'out_of_range', boundsOf(measure, unit));
}
