import { z } from 'zod';
import { problem } from '../input/problem';

export const sexSchema = z.enum(['female', 'male']);
export const creatinineUnitSchema = z.enum(['mgdl', 'umol']);
export const stageSchema = z.enum(['G1', 'G2', 'G3a', 'G3b', 'G4', 'G5']);

export type Sex = z.infer<typeof sexSchema>;
export type CreatinineUnit = z.infer<typeof creatinineUnitSchema>;
export type Stage = z.infer<typeof stageSchema>;

const UMOL_PER_MGDL = 88.4;

/** The lowest eGFR of each stage. */
export const STAGE_FLOORS: Record<Stage, number> = {
  G1: 90,
  G2: 60,
  G3a: 45,
  G3b: 30,
  G4: 15,
  G5: 0,
};

const CREATININE_RANGES = { mgdl: { min: 0.1, max: 20 }, umol: { min: 8.8, max: 1768 } };

const CKD_EPI_2021 = {
  female: { kappa: 0.7, alpha: -0.241, factor: 1.012 },
  male: { kappa: 0.9, alpha: -0.302, factor: 1 },
};

export const adultAgeSchema = z.number().min(18, problem('adult_only')).max(120).int();

export interface GfrInput {
  creatinine: number;
  unit: CreatinineUnit;
  ageYears: number;
  sex: Sex;
}

export interface GfrEstimate {
  exact: number;
  egfr: number;
  stage: Stage;
}

export function creatinineToMgdl(creatinine: number, unit: CreatinineUnit): number {
  return unit === 'umol' ? creatinine / UMOL_PER_MGDL : creatinine;
}

/** Rounded as labs print that unit. */
export function creatinineFromMgdl(mgdl: number, unit: CreatinineUnit): number {
  return unit === 'umol' ? Math.round(mgdl * UMOL_PER_MGDL) : Math.round(mgdl * 100) / 100;
}

/** Each unit has its own bounds, since converting 8.8 µmol/L would put it under 0.1 mg/dL. */
export function creatinineProblem(creatinine: number, unit: CreatinineUnit): string | null {
  const fits = (each: CreatinineUnit): boolean =>
    creatinine >= CREATININE_RANGES[each].min && creatinine <= CREATININE_RANGES[each].max;
  if (fits(unit)) return null;
  const other = unit === 'mgdl' ? 'umol' : 'mgdl';
  return fits(other)
    ? problem(`creatinine_fits_${other}`)
    : problem('out_of_range', CREATININE_RANGES[unit]);
}

/** Rounding down keeps the number shown inside the stage of the exact value: 29.94 is 29, G4. */
export function roundGfrDown(exact: number, decimals: number = 0): number {
  const scale = 10 ** decimals;
  return Math.floor(exact * scale) / scale;
}

export function stageOf(egfr: number): Stage {
  return stageSchema.options.find((stage) => egfr >= STAGE_FLOORS[stage]) ?? 'G5';
}

export function estimateGfr({ creatinine, unit, ageYears, sex }: GfrInput): GfrEstimate {
  const { kappa, alpha, factor } = CKD_EPI_2021[sex];
  const ratio = creatinineToMgdl(creatinine, unit) / kappa;
  const exact =
    142 * Math.min(ratio, 1) ** alpha * Math.max(ratio, 1) ** -1.2 * 0.9938 ** ageYears * factor;
  return { exact, egfr: roundGfrDown(exact), stage: stageOf(exact) };
}
