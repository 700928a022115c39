import {
  daysBetween,
  tacrolimusLevel,
  timeInRange,
  TROUGH_WINDOW_DAYS,
  troughVariability,
  type Day,
  type LabResult,
  type PatientOverview,
  type TacrolimusTarget,
} from '@glomera/shared';

/** `labs` run oldest first. Only known troughs count, and `<2` counts as 2. */
export function summariseTacrolimus(
  labs: LabResult[],
  targets: TacrolimusTarget[],
  today: Day,
): PatientOverview['tacrolimus'] {
  const troughs = labs
    .filter((lab) => lab.beforeMorningDose && daysBetween(lab.takenAt, today) < TROUGH_WINDOW_DAYS)
    .flatMap((lab) => {
      const level = tacrolimusLevel(lab);
      return level ? { day: lab.takenAt, level: level.value } : [];
    });
  return {
    latest: labs.filter(tacrolimusLevel).at(-1) ?? null,
    targets,
    troughs: troughs.length,
    variability: troughVariability(troughs),
    timeInRange: timeInRange(troughs, targets),
  };
}
