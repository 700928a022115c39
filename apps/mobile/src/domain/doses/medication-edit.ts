import {
  amountsOn,
  isDoseChangeApplied,
  type Day,
  type DoseOrder,
  type Medication,
  type Prescription,
} from '@glomera/shared';
import { dequal } from 'dequal/lite';
import type { EditedMedication } from './medication-form';

export type RiskyChange = 'dose' | 'schedule' | 'flag';

function dosing(regimen: Prescription): unknown {
  const amounts = amountsOn(regimen, regimen.startDate).map(({ amount }) => amount);
  return [amounts, regimen.doseUnit, regimen.steps];
}

function timing(regimen: Prescription): unknown {
  const { times, scheduleType, weekdays, intervalDays, startDate, endDate } = regimen;
  return [times, scheduleType, weekdays, intervalDays, startDate, endDate];
}

/** What about an edit calls for the critical-medication warning, if anything. */
export function riskyChange(opened: Prescription, edited: Prescription): RiskyChange | null {
  if (!opened.critical && !edited.critical) return null;
  if (!dequal(dosing(opened), dosing(edited))) return 'dose';
  if (!dequal(timing(opened), timing(edited))) return 'schedule';
  return edited.critical ? null : 'flag';
}

interface Edit {
  /** As the device holds it now, which a sync may have changed since the editor opened. */
  stored: Medication;
  opened: EditedMedication;
  edited: EditedMedication;
  /** The doctor's newest dose change for it. */
  order: DoseOrder | undefined;
}

/** An edit of the notes alone leaves the regimen as it is, so it can never bring back an old dose. */
export function editedMedication({ stored, opened, edited, order }: Edit, today: Day): Medication {
  const { notes } = edited;
  if (dequal({ ...opened, notes }, edited)) return { ...stored, notes };

  const { status, supply, appliedOrder } = stored;
  const next = { ...stored, ...edited, status, supply, appliedOrder };
  const isApplied = order && [stored, next].some((each) => isDoseChangeApplied(order, each, today));
  return isApplied ? { ...next, appliedOrder: { id: order.id, revision: order.revision } } : next;
}
