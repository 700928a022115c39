import {
  addDays,
  DAY_MS,
  doseEventId,
  dosesOn,
  dueInstant,
  medicationStatusOn,
  toInstant,
  type DailyDose,
  type Day,
  type Instant,
  type Medication,
  type Prescription,
} from '@glomera/shared';

export const PLANNED_AHEAD_MS = 14 * DAY_MS;

export interface TimedDose extends DailyDose {
  id: string;
  day: Day;
  at: Instant;
}

/** No zone's day is earlier than this at that moment. */
export function earliestDayAt(at: number): Day {
  return toInstant(at - DAY_MS).slice(0, 10);
}

/** Every day that the span touches in some zone. */
export function daysAround(from: number, to: number): Day[] {
  const length = Math.ceil((to - from) / DAY_MS) + 3;
  return Array.from({ length }, (_, index) => earliestDayAt(from + index * DAY_MS));
}

/** What a regimen asks for on these days, earliest first. */
export function timetable(medication: Medication, days: Day[], zone: string): TimedDose[] {
  return days.flatMap((day) =>
    dosesOn(medication, day).map((dose) => ({
      ...dose,
      day,
      id: doseEventId({ medicationId: medication.id, day, slotKey: dose.slotKey }),
      at: dueInstant(day, dose.time, zone),
    })),
  );
}

export function nextDoseAfter(regimen: Prescription, after: number, zone: string): Instant | null {
  const afterInstant = toInstant(after);
  const firstDay = earliestDayAt(after);
  let day = firstDay > regimen.startDate ? firstDay : regimen.startDate;
  for (; medicationStatusOn(regimen, day) === 'active'; day = addDays(day, 1)) {
    const times = dosesOn(regimen, day).map(({ time }) => dueInstant(day, time, zone));
    const [next] = times.filter((at) => at > afterInstant).sort();
    if (next) return next;
  }
  return null;
}
