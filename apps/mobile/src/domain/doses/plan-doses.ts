import {
  DAY_MS,
  dosesOn,
  earlierOf,
  groupBy,
  isAnswerableAt,
  laterOf,
  regimenStartOf,
  TACROLIMUS,
  toInstant,
  type DoseEvent,
  type Instant,
  type LabDay,
  type Medication,
  type RecordData,
} from '@glomera/shared';
import { dequal } from 'dequal/lite';
import { morningDoseOf, testOn, timingAround, timingOfPastDose, usualTimeOf } from './lab-hold';
import { daysAround, PLANNED_AHEAD_MS, timetable, type TimedDose } from './timetable';

/** No edit or zone move carries a dose further than this. */
export const FURTHEST_MOVE_MS = 2 * DAY_MS;

export interface ScheduleState {
  medications: Medication[];
  /** When each deleted medication that still has doses was deleted. */
  deletedAt: Map<string, Instant>;
  /** Every dose due from `FURTHEST_MOVE_MS` before `fillFrom` on. */
  doses: DoseEvent[];
  labDays: LabDay[];
  zone: string;
  now: number;
  /** Doses up to here are known to be complete. */
  fillFrom: number;
}

interface DoseEdit {
  kind: 'dose';
  id: string;
  data: RecordData<'dose'> | null;
  generatedFrom: Instant;
}

/** Made by a phone that had not heard of an edit that came before the dose was due. */
function isStale(dose: DoseEvent, medication: Medication): boolean {
  const { regimenStart: madeFrom, answeredAt } = dose;
  if (!madeFrom || answeredAt) return false;
  const replacedIt = (start: Instant): boolean => madeFrom < start && start < usualTimeOf(dose);
  return replacedIt(regimenStartOf(medication)) || medication.regimenStarts.some(replacedIt);
}

/**
 * A dose never moves into the past. It keeps its old time instead, unless that is more than
 * halfway to the next dose: then keeping it would double that one.
 */
function movedTime(
  was: Instant,
  wanted: Instant,
  floor: Instant,
  all: TimedDose[],
): Instant | null {
  if (wanted > floor) return wanted;
  const next = all.find(({ at }) => at > floor);
  const halfway = next ? (Date.parse(wanted) + Date.parse(next.at)) / 2 : Infinity;
  return Date.parse(was) > halfway ? null : was;
}

function planMedication(
  medication: Medication,
  doses: DoseEvent[],
  wanted: TimedDose[],
  { labDays, now, fillFrom }: ScheduleState,
): DoseEdit[] {
  const { id: medicationId, name, doseUnit, critical } = medication;
  const regimenStart = regimenStartOf(medication);
  const [nowAt, horizon] = [toInstant(now), toInstant(now + PLANNED_AHEAD_MS)];
  const missing = new Map(wanted.map((dose) => [dose.id, dose]));
  const edits: DoseEdit[] = [];

  function write(id: string, data: DoseEdit['data']): void {
    edits.push({ kind: 'dose', id, data, generatedFrom: medication.regimenUpdatedAt });
  }

  function testBefore({ day, slotKey }: { day: string; slotKey: string }): LabDay | undefined {
    const test = medication.substance === TACROLIMUS ? testOn(labDays, day) : undefined;
    return test && morningDoseOf(dosesOn(medication, day))?.slotKey === slotKey ? test : undefined;
  }

  function fromRegimen(dose: TimedDose, usualAt: Instant) {
    const timing = timingAround(testBefore(dose), usualAt);
    return { ...timing, name, doseAmount: dose.amount, doseUnit, critical, regimenStart };
  }

  /** What an unanswered dose should hold, or null if it should go. */
  function revise(dose: DoseEvent): Partial<DoseEvent> | null {
    const [was, target] = [usualTimeOf(dose), missing.get(dose.id)];
    const stale = isStale(dose, medication);
    // Judging a stale dose as of the edit gives every phone one result, however late it syncs.
    const floor = stale ? earlierOf(regimenStart, nowAt) : nowAt;
    if (was <= floor) return stale ? null : timingOfPastDose(dose, testBefore(dose), now);
    const usualAt = target && movedTime(was, target.at, floor, wanted);
    return usualAt ? fromRegimen(target, usualAt) : null;
  }

  let completeUntil = laterOf(regimenStart, toInstant(fillFrom));
  for (const dose of doses) {
    const revised = dose.status === 'pending' ? revise(dose) : {};
    if (!revised) write(dose.id, null);
    else if (changes(dose, revised)) write(dose.id, { ...dose, ...revised });
    if (!isStale(dose, medication)) completeUntil = laterOf(completeUntil, usualTimeOf(dose));
    missing.delete(dose.id);
  }

  for (const dose of missing.values()) {
    if (dose.at <= earlierOf(completeUntil, nowAt) || dose.at > horizon) continue;
    const { id, day, slotKey, at } = dose;
    const unanswered = { status: 'pending', actedAt: null, answeredAt: null } as const;
    write(id, { medicationId, day, slotKey, ...unanswered, ...fromRegimen(dose, at) });
  }
  return edits;
}

function changes(dose: DoseEvent, revised: Partial<DoseEvent>): boolean {
  const fields = Object.keys(revised) as (keyof DoseEvent)[];
  if (fields.every((field) => dequal(dose[field], revised[field]))) return false;
  // After an Undo under a wrong clock the moved dose would be invalid, and block all the others.
  return !dose.answeredAt || isAnswerableAt({ ...dose, ...revised }, Date.parse(dose.answeredAt));
}

/**
 * The writes that bring the dose events in line with the medications. What each event should hold
 * follows from synced records alone, so two phones settle on the same events.
 */
export function planDoses(state: ScheduleState): DoseEdit[] {
  const { medications, deletedAt, doses, zone, now, fillFrom } = state;
  const dosesOf = groupBy(doses, (dose) => dose.medicationId);
  // A phone whose clock is ahead has planned further, and its doses are kept right, not removed.
  const last = doses.map(usualTimeOf).reduce(laterOf, toInstant(now + PLANNED_AHEAD_MS));
  const days = daysAround(fillFrom - FURTHEST_MOVE_MS, Date.parse(last));

  const planned = medications.flatMap((medication) => {
    const wanted = timetable(medication, days, zone);
    return planMedication(medication, dosesOf.get(medication.id) ?? [], wanted, state);
  });
  const cleared = [...deletedAt].flatMap(([medicationId, generatedFrom]) =>
    (dosesOf.get(medicationId) ?? [])
      .filter((dose) => dose.status === 'pending')
      .filter((dose) => usualTimeOf(dose) > earlierOf(generatedFrom, toInstant(now)))
      .map(({ id }): DoseEdit => ({ kind: 'dose', id, data: null, generatedFrom })),
  );
  return [...planned, ...cleared];
}

export function dosesAfter(doses: DoseEvent[], edits: DoseEdit[]): DoseEvent[] {
  if (edits.length === 0) return doses;
  const byId = new Map(doses.map((dose) => [dose.id, dose]));
  for (const { id, data, generatedFrom } of edits) {
    if (data) byId.set(id, { ...data, id, updatedAt: generatedFrom });
    else byId.delete(id);
  }
  return [...byId.values()];
}
