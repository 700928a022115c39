import {
  HOUR_MS,
  isAnswerableAt,
  toInstant,
  type DailyDose,
  type DoseEvent,
  type Instant,
  type LabDay,
} from '@glomera/shared';

/** With no draw recorded, the dose falls due after this long, so it is never forgotten. */
const UNCONFIRMED_WAIT_MS = 4 * HOUR_MS;
/** A later draw would bring the morning dose too near the evening one. */
const LONGEST_WAIT_MS = 6 * HOUR_MS;

type DoseTiming = Pick<DoseEvent, 'dueAt' | 'labHold'>;

/** The time that the regimen gives a dose, whatever a lab day makes of it. */
export function usualTimeOf(dose: DoseTiming): Instant {
  return dose.labHold?.usualAt ?? dose.dueAt;
}

export function morningDoseOf(doses: DailyDose[]): DailyDose | undefined {
  return doses.find(({ time }) => time >= '04:00' && time < '13:00');
}

/** An order and the patient's own entry may name one day. Blood is drawn once for both. */
export function testOn(labDays: LabDay[], day: string): LabDay | undefined {
  const tests = labDays.filter((test) => test.day === day && !test.cancelled);
  return tests.find((test) => test.drawnAt) ?? tests[0];
}

export function timingAround(test: LabDay | undefined, usualAt: Instant): DoseTiming {
  if (!test) return { dueAt: usualAt, labHold: null };
  const usual = Date.parse(usualAt);
  const wait = test.drawnAt ? Date.parse(test.drawnAt) - usual : UNCONFIRMED_WAIT_MS;
  return {
    dueAt: toInstant(usual + Math.min(Math.max(wait, 0), LONGEST_WAIT_MS)),
    labHold: { usualAt, waiting: !test.drawnAt },
  };
}

/** Once its usual time has passed, only that morning's test can still move an unanswered dose. */
export function timingOfPastDose(
  dose: DoseTiming,
  test: LabDay | undefined,
  now: number,
): DoseTiming {
  const { dueAt, labHold } = dose;
  const usualAt = usualTimeOf(dose);
  if (!isAnswerableAt({ dueAt: usualAt }, now)) return { dueAt, labHold };
  if (test) {
    const held = timingAround(test, usualAt);
    return labHold || test.drawnAt || Date.parse(held.dueAt) > now ? held : { dueAt, labHold };
  }
  if (!labHold?.waiting) return { dueAt, labHold };
  const releasedAt = toInstant(Math.min(now, Date.parse(dueAt)));
  return { dueAt: releasedAt, labHold: { usualAt, waiting: false } };
}
