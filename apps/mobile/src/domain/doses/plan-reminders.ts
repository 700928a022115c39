import { DAY_MS, isAnswerableAt, MINUTE_MS, type DoseEvent, type Instant } from '@glomera/shared';
import type { ScheduleState } from './plan-doses';
import { nextDoseAfter, PLANNED_AHEAD_MS } from './timetable';

export const REMINDER_ID_PREFIX = 'reminder-';

const REPEAT_AFTER_MS = 30 * MINUTE_MS;

/** Around the first reminder that could not be set, the patient is asked to open the app. */
const NOTICES = [
  { kind: 'ending', afterMs: -DAY_MS },
  { kind: 'ended', afterMs: 0 },
  { kind: 'ended', afterMs: DAY_MS },
] as const;

export interface Reminder {
  /** The same in every plan, so arming it again replaces it. */
  id: string;
  kind: 'due' | 'repeat' | 'ending' | 'ended';
  at: number;
  /** What its Take and Skip answer. */
  doses: DoseEvent[];
  /** What must not be taken before blood is drawn. */
  waiting: DoseEvent[];
}

export interface ReminderPlan {
  /** Nearest first, and no more than fit. */
  upcoming: Reminder[];
  /** Those whose time has come and whose doses are still unanswered. */
  ringing: Reminder[];
  /** Every dose due before this has its reminders. Null when every dose there will be has. */
  setUntil: number | null;
}

function reminderAt(kind: Reminder['kind'], time: number): Reminder {
  const at = Math.ceil(time / MINUTE_MS) * MINUTE_MS;
  return { id: `${REMINDER_ID_PREFIX}${kind}-${at}`, kind, at, doses: [], waiting: [] };
}

function remindersFor(doses: DoseEvent[]): Reminder[] {
  const byId = new Map<string, Reminder>();
  function add(dose: DoseEvent, kind: Reminder['kind'], time: Instant, delayMs = 0): void {
    const fresh = reminderAt(kind, Date.parse(time) + delayMs);
    const reminder = byId.get(fresh.id) ?? fresh;
    byId.set(reminder.id, reminder);
    (dose.labHold?.waiting ? reminder.waiting : reminder.doses).push(dose);
  }

  for (const dose of doses) {
    const { dueAt, labHold, critical } = dose;
    add(dose, 'due', labHold?.waiting ? labHold.usualAt : dueAt);
    if (labHold?.waiting) add(dose, 'repeat', dueAt);
    if (critical) add(dose, 'repeat', dueAt, REPEAT_AFTER_MS);
  }
  return [...byId.values()].sort(nearestFirst);
}

const nearestFirst = (one: Reminder, other: Reminder): number => one.at - other.at;
const earliest = (times: number[]): number => times.reduce((a, b) => Math.min(a, b), Infinity);

export function planReminders(
  { medications, doses, zone, now }: Pick<ScheduleState, 'medications' | 'doses' | 'zone' | 'now'>,
  capacity: number,
): ReminderPlan {
  const active = medications.filter(({ status }) => status === 'active');
  const activeIds = new Set(active.map(({ id }) => id));
  const all = remindersFor(
    doses.filter(
      (dose) =>
        dose.status === 'pending' && activeIds.has(dose.medicationId) && isAnswerableAt(dose, now),
    ),
  );
  const ringing = all.filter(({ at }) => at <= now);
  const kept = all.slice(ringing.length);
  const dropped = kept.splice(capacity - NOTICES.length);

  const unplanned = active
    .flatMap((medication) => nextDoseAfter(medication, now + PLANNED_AHEAD_MS, zone) ?? [])
    .map(Date.parse);
  const firstSilence = earliest([...unplanned, ...dropped.map(({ at }) => at)]);
  if (firstSilence === Infinity) return { upcoming: kept, ringing, setUntil: null };

  const notices = NOTICES.map(({ kind, afterMs }) => reminderAt(kind, firstSilence + afterMs));
  const underserved = dropped.flatMap((reminder) => [...reminder.doses, ...reminder.waiting]);
  return {
    upcoming: [...kept, ...notices.filter(({ at }) => at > now)].sort(nearestFirst),
    ringing,
    setUntil: earliest([firstSilence, ...underserved.map(({ dueAt }) => Date.parse(dueAt))]),
  };
}
