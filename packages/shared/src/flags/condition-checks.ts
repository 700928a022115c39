import type { Instruction } from '../chat/instruction';
import { isLeftToApply, newestDoseOrders } from '../doses/dose-change';
import { doseStatusAt } from '../doses/dose-status';
import { medicationStatusOn } from '../doses/regimen';
import type { DoseEvent, Medication } from '../records/kinds';
import { DAY_MS, type Instant } from '../time/clock';
import { addDays, type Day } from '../time/days';
import { localDay } from '../time/zones';
import { watchFor, type Check } from './check';
import type { FlagKind, FlagReason } from './flag';

export const LAPSE_WINDOW_DAYS = 7;
const FEWEST_LAPSES = 2;
export const SILENT_AFTER_MS = 3 * DAY_MS;
export const DOSE_CHANGE_DUE_MS = DAY_MS;

export interface PatientTime {
  now: number;
  today: Day;
  timeZone: string;
}

export interface DeletedDrug {
  id: string;
  name: string;
  deletedAt: Instant;
}

export type InstructionState = Pick<
  Instruction,
  'id' | 'type' | 'title' | 'status' | 'revision' | 'doseChange' | 'revisedAt' | 'withdrawnAt'
>;

function condition(kind: FlagKind, source: string, day: Day, reason: FlagReason): Check {
  return { kind, source, day, observed: null, verdict: watchFor(reason) };
}

/** Counts across all critical drugs. `doses` run oldest first. */
export function checkDoses(doses: readonly DoseEvent[], now: number): Check[] {
  const lapsesByDay = new Map<Day, number>();
  function addLapse(day: Day): number {
    lapsesByDay.set(day, (lapsesByDay.get(day) ?? 0) + 1);
    const windowStart = addDays(day, 1 - LAPSE_WINDOW_DAYS);
    let lapseCount = 0;
    lapsesByDay.forEach((count, lapseDay) => {
      if (lapseDay >= windowStart) lapseCount += count;
    });
    return lapseCount;
  }

  const critical = doses.filter((dose) => dose.critical);
  return critical.map((dose) => {
    const isLapse = ['missed', 'skipped'].includes(doseStatusAt(dose, now));
    const count = isLapse ? addLapse(dose.day) : 0;
    return {
      kind: 'critical_drug',
      source: dose.id,
      day: dose.day,
      observed: { of: 'dose', isTaken: dose.status === 'taken' },
      verdict:
        count >= FEWEST_LAPSES ? watchFor({ rule: 'doses_missed', count, name: dose.name }) : null,
    };
  });
}

export function checkStoppedDrugs(
  medications: readonly Medication[],
  deleted: readonly DeletedDrug[],
  { today, timeZone }: PatientTime,
): Check[] {
  const stopped = (
    rule: 'drug_paused' | 'drug_deleted',
    drug: { id: string; name: string },
    at: Instant,
  ): Check =>
    condition('critical_drug', `${drug.id} ${at}`, localDay(at, timeZone), {
      rule,
      name: drug.name,
    });
  return [
    ...medications
      .filter((drug) => drug.critical && medicationStatusOn(drug, today) === 'paused')
      .map((drug) => stopped('drug_paused', drug, drug.regimenUpdatedAt)),
    ...deleted.map((drug) => stopped('drug_deleted', drug, drug.deletedAt)),
  ];
}

export function checkSilence(lastHeardAt: Instant, { now, today, timeZone }: PatientTime): Check[] {
  if (now - Date.parse(lastHeardAt) < SILENT_AFTER_MS) return [];
  const since = localDay(lastHeardAt, timeZone);
  return [condition('silence', lastHeardAt, today, { rule: 'silence', since })];
}

export function checkDoseChanges(
  instructions: readonly InstructionState[],
  medications: readonly Medication[],
  { now, today, timeZone }: PatientTime,
): Check[] {
  const inWordsOnly = instructions.filter(
    ({ type, doseChange, withdrawnAt }) => type === 'dose_change' && !doseChange && !withdrawnAt,
  );
  return [...inWordsOnly, ...newestDoseOrders(instructions)].flatMap((order) => {
    const { id, revision, revisedAt, status, title, doseChange } = order;
    const drug = medications.find((each) => each.id === doseChange?.medicationId);
    const isOwed = status === 'open' || isLeftToApply(order, drug, today);
    if (!isOwed || now - Date.parse(revisedAt) < DOSE_CHANGE_DUE_MS) return [];
    const rule = status === 'open' ? 'not_acknowledged' : 'not_applied';
    return condition('instruction', `${id} ${revision}`, localDay(revisedAt, timeZone), {
      rule,
      title,
    });
  });
}
