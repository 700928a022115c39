import {
  amountsOn,
  criticalFirst,
  doseStatusAt,
  HOUR_MS,
  isAnswerableAt,
  MINUTE_MS,
  MISSED_AFTER_MS,
  groupBy,
  type DoseEvent,
  type Instant,
  type Medication,
} from '@glomera/shared';
import { usualTimeOf } from './lab-hold';

const ASK_IF_EARLIER_THAN_MS = 2 * HOUR_MS;
/** An answered group keeps its place, so that a second tap cannot land on the next dose. */
const STAYS_AFTER_ANSWER_MS = 10 * MINUTE_MS;

export interface DoseGroup {
  at: number;
  doses: DoseEvent[];
  state: 'upcoming' | 'due' | 'missed' | 'waiting' | 'done';
}

export function isWaitingAt(dose: DoseEvent, now: number): boolean {
  return !!dose.labHold?.waiting && doseStatusAt(dose, now) === 'pending';
}

/** Whether Take and Skip apply to the dose now. */
export function isOpenAt(dose: DoseEvent, now: number): boolean {
  return dose.status === 'pending' && isAnswerableAt(dose, now) && !isWaitingAt(dose, now);
}

export function isEarlyAt(dose: DoseEvent, now: number): boolean {
  return Date.parse(dose.dueAt) - now > ASK_IF_EARLIER_THAN_MS;
}

/** What an unanswered dose would be under the medication as it is now, if that differs. */
export function changedAmountOf(
  dose: DoseEvent,
  medication: Medication,
): { amount: number; unit: string } | null {
  if (dose.status !== 'pending') return null;
  const unit = medication.doseUnit;
  const amount = amountsOn(medication, dose.day).find(
    (each) => each.slotKey === dose.slotKey,
  )?.amount;
  return amount && (amount !== dose.doseAmount || unit !== dose.doseUnit) ? { amount, unit } : null;
}

function stateOf(doses: DoseEvent[], at: number, now: number): DoseGroup['state'] {
  if (doses.every((dose) => dose.status !== 'pending')) return 'done';
  if (doses.some((dose) => doseStatusAt(dose, now) === 'missed')) return 'missed';
  if (at > now) return 'upcoming';
  return doses.some((dose) => isOpenAt(dose, now)) ? 'due' : 'waiting';
}

/** Doses by the minute they are due, earliest first. One that waits stays at its usual time. */
export function groupDoses(doses: DoseEvent[], now: number): DoseGroup[] {
  const minuteOf = (dose: DoseEvent): number =>
    Math.floor(Date.parse(dose.labHold?.waiting ? usualTimeOf(dose) : dose.dueAt) / MINUTE_MS);
  return [...groupBy(doses, (dose) => minuteOf(dose) * MINUTE_MS)]
    .map(([at, group]) => ({
      at,
      doses: group.sort(criticalFirst),
      state: stateOf(group, at, now),
    }))
    .sort((one, other) => one.at - other.at);
}

interface HomeDoses {
  /** What is due or was just answered, or else the next group to come. */
  current: DoseGroup[];
  /** Missed doses that can still be answered, or just were. The latest first. */
  missed: DoseGroup[];
  next: DoseGroup | undefined;
}

export function dosesForHome(doses: DoseEvent[], now: number): HomeDoses {
  const isJustAnswered = ({ answeredAt }: DoseEvent): boolean =>
    !!answeredAt && Math.abs(now - Date.parse(answeredAt)) < STAYS_AFTER_ANSWER_MS;
  const isLate = (dose: DoseEvent): boolean => now - Date.parse(dose.dueAt) >= MISSED_AFTER_MS;

  const late = doses.filter(
    (dose) => isLate(dose) && (isOpenAt(dose, now) || isJustAnswered(dose)),
  );
  const groups = groupDoses(
    doses.filter((dose) => !isLate(dose)),
    now,
  );
  const active = groups.filter(
    (group) => ['due', 'waiting'].includes(group.state) || group.doses.some(isJustAnswered),
  );
  const upcoming = groups.filter((group) => group.state === 'upcoming' && !active.includes(group));
  const current = active.length > 0 ? active : upcoming.splice(0, 1);
  return { current, missed: groupDoses(late, now).reverse(), next: upcoming[0] };
}

/** Today's groups, after yesterday's that are still open or were answered today, then the next. */
export function dosesForToday(
  doses: DoseEvent[],
  { from, to }: { from: Instant; to: Instant },
  now: number,
): DoseGroup[] {
  const relevant = doses.filter(
    (dose) => dose.dueAt >= from || isOpenAt(dose, now) || (dose.answeredAt ?? '') >= from,
  );
  const groups = groupDoses(relevant, now);
  const todays = groups.filter(({ at }) => at < Date.parse(to));
  return todays.some(({ at }) => at > now) ? todays : groups.slice(0, todays.length + 1);
}
