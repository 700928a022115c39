import { sideOfTarget, targetOn, type TacrolimusTarget } from '../clinical/tacrolimus-target';
import type { LabResult } from '../records/kinds';
import { tacrolimusLevel } from '../records/lab-result';

/** When blood was drawn, relative to the morning dose. */
export type Timing = 'before' | 'after' | 'unknown';

export function timingOf({ beforeMorningDose }: LabResult): Timing {
  if (beforeMorningDose === null) return 'unknown';
  return beforeMorningDose ? 'before' : 'after';
}

export type LevelStanding = 'below' | 'within' | 'above' | Timing;

/** Where a level stands to the target of its day or, if that cannot be said, when it was drawn. */
export function levelStanding(lab: LabResult, targets: readonly TacrolimusTarget[]): LevelStanding {
  const [level, target] = [tacrolimusLevel(lab), targetOn(targets, lab.takenAt)];
  const timing = timingOf(lab);
  if (!level || !target || timing === 'after') return timing;
  // Only an exact trough is called in target: `<8` may lie inside 6–10 or below it.
  const isExactTrough = timing === 'before' && !level.comparator;
  return sideOfTarget(level, target) ?? (isExactTrough ? 'within' : timing);
}
