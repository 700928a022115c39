import { z } from 'zod';
import { problem } from '../input/problem';
import type { Comparator } from '../labs/lab-spellings';
import { daySchema } from '../primitives';
import { addDays, daysBetween, type Day } from '../time/days';
import { mean, sampleDeviation } from './statistics';

const FEWEST_TROUGHS_FOR_VARIABILITY = 3;

export const targetLevelSchema = z.number().positive().max(100);

export const targetRangeSchema = z
  .object({ min: targetLevelSchema, max: targetLevelSchema })
  .refine(({ min, max }) => min < max, { path: ['max'], message: problem('not_above_lower') });

/** A trough range in ng/mL. It holds from its day until the next target's. */
export const tacrolimusTargetSchema = targetRangeSchema.safeExtend({ from: daySchema });

export type TacrolimusTarget = z.infer<typeof tacrolimusTargetSchema>;

interface Trough {
  day: Day;
  level: number;
}

/** `targets` run oldest first, here and below. */
export function targetOn(targets: readonly TacrolimusTarget[], day: Day): TacrolimusTarget | null {
  return targets.filter(({ from }) => from <= day).at(-1) ?? null;
}

/** A level printed as `<2` or `>30` is outside only if every value it could stand for is. */
export function sideOfTarget(
  { value, comparator }: { value: number; comparator?: Comparator },
  { min, max }: TacrolimusTarget,
): 'below' | 'above' | null {
  if (!comparator?.startsWith('>') && (comparator === '<' ? value <= min : value < min))
    return 'below';
  if (!comparator?.startsWith('<') && (comparator === '>' ? value >= max : value > max))
    return 'above';
  return null;
}

/** The coefficient of variation, in percent. */
export function troughVariability(troughs: readonly Trough[]): number | null {
  const levels = troughs.map(({ level }) => level);
  if (levels.length < FEWEST_TROUGHS_FOR_VARIABILITY || mean(levels) === 0) return null;
  return (100 * sampleDeviation(levels)) / mean(levels);
}

function shareInRange(start: number, end: number, target: TacrolimusTarget): number {
  const [low, high] = [Math.min(start, end), Math.max(start, end)];
  if (low === high) return sideOfTarget({ value: low }, target) ? 0 : 1;
  return Math.max(0, Math.min(high, target.max) - Math.max(low, target.min)) / (high - low);
}

/** Rosendaal's method, in percent, over troughs oldest first. Days with no target don't count. */
export function timeInRange(
  troughs: readonly Trough[],
  targets: readonly TacrolimusTarget[],
): number | null {
  const dailyShares = troughs.flatMap((start, index) => {
    const end = troughs[index + 1] ?? start;
    const length = daysBetween(start.day, end.day);
    const levelAfter = (days: number): number =>
      start.level + ((end.level - start.level) * days) / length;
    return Array.from({ length }).flatMap((_, days) => {
      const target = targetOn(targets, addDays(start.day, days));
      return target ? shareInRange(levelAfter(days), levelAfter(days + 1), target) : [];
    });
  });
  return dailyShares.length > 0 ? 100 * mean(dailyShares) : null;
}
