import { criticalFirst, toInstant, type Day, type DoseEvent } from '@glomera/shared';
import { usualTimeOf } from './lab-hold';

export interface RemainingDose {
  /** As it is now or, if dropped, as it was. */
  dose: DoseEvent;
  change: 'none' | 'added' | 'dropped' | 'altered';
  was?: DoseEvent;
}

function isStillToCome(dose: DoseEvent, today: Day, now: number): boolean {
  return dose.day <= today && usualTimeOf(dose) > toInstant(now);
}

function changeOf(was: DoseEvent | undefined, dose: DoseEvent): RemainingDose['change'] {
  if (!was) return 'added';
  const isSame =
    usualTimeOf(was) === usualTimeOf(dose) &&
    was.doseAmount === dose.doseAmount &&
    was.doseUnit === dose.doseUnit;
  return isSame ? 'none' : 'altered';
}

/** The rest of today for each medication whose doses differ between two plans. */
export function changesToday(
  before: DoseEvent[],
  after: DoseEvent[],
  today: Day,
  now: number,
): RemainingDose[] {
  const gone = new Map(before.map((dose) => [dose.id, dose]));
  const rows = after.map((dose): RemainingDose => {
    const was = gone.get(dose.id);
    gone.delete(dose.id);
    return { dose, was, change: changeOf(was, dose) };
  });
  for (const dose of gone.values()) rows.push({ dose, change: 'dropped' });

  const remaining = rows.filter(
    ({ dose, was = dose }) =>
      dose.status === 'pending' && [dose, was].some((each) => isStillToCome(each, today, now)),
  );
  const touched = new Set(
    remaining.filter(({ change }) => change !== 'none').map(({ dose }) => dose.medicationId),
  );
  const timeOf = ({ dose }: RemainingDose): number => Date.parse(usualTimeOf(dose));
  return remaining
    .filter(({ dose }) => touched.has(dose.medicationId))
    .sort((one, other) => timeOf(one) - timeOf(other) || criticalFirst(one.dose, other.dose));
}

/** The rest of a day as the patient last saw it, and as it is now. */
export interface SeenDoses {
  day: Day;
  seen: DoseEvent[];
  current: DoseEvent[];
}

/** Follows a new plan. A new day starts as seen, and so do the doses that `isSeen` picks. */
export function followPlan(
  known: SeenDoses | null,
  { doses, day, now }: { doses: DoseEvent[]; day: Day; now: number },
  isSeen: (dose: DoseEvent) => boolean,
): SeenDoses {
  const remaining = doses.filter((dose) => isStillToCome(dose, day, now));
  const seen =
    known?.day === day
      ? [...known.seen.filter((dose) => !isSeen(dose)), ...remaining.filter(isSeen)]
      : remaining;
  const ids = new Set([...seen, ...remaining].map(({ id }) => id));
  return { day, seen, current: doses.filter(({ id }) => ids.has(id)) };
}
