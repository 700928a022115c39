import { HOUR_MS, type Instant } from '../time/clock';

export const MISSED_AFTER_MS = 2 * HOUR_MS;
export const ANSWER_WINDOW_MS = 24 * HOUR_MS;

export const DOSE_STATUSES = ['pending', 'taken', 'skipped', 'missed'] as const;
export type DoseStatus = (typeof DOSE_STATUSES)[number];

export interface DueDose {
  dueAt: Instant;
  status: DoseStatus;
}

/** "Missed" is never stored: a phone that is off could not write it. */
export function doseStatusAt(dose: DueDose, now: number): DoseStatus {
  const isMissed = dose.status === 'pending' && now - Date.parse(dose.dueAt) >= MISSED_AFTER_MS;
  return isMissed ? 'missed' : dose.status;
}

export function isAnswerableAt(dose: { dueAt: Instant }, tappedAt: number): boolean {
  return tappedAt - Date.parse(dose.dueAt) <= ANSWER_WINDOW_MS;
}
