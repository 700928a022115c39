import {
  amountsOn,
  isDoseChangeApplied,
  scheduleText,
  type Day,
  type DoseOrder,
  type Medication,
  type Prescription,
} from '@glomera/shared';
import { dequal } from 'dequal/lite';
import type { EditedMedication } from './medication-fields';

type RiskyChange = 'dose' | 'schedule' | 'flag';

/** The amounts from `today` on. Taper steps that are over make no difference. */
function dosing(regimen: Prescription, today: Day): unknown {
  const days = [today, ...regimen.steps.map(({ from }) => from).filter((from) => from > today)];
  const amounts = days.map((day) => [day, amountsOn(regimen, day).map(({ amount }) => amount)]);
  return [amounts, regimen.doseUnit];
}

function timing(regimen: Prescription): unknown {
  return [scheduleText(regimen, 'en'), regimen.startDate, regimen.endDate];
}

/** What about an edit calls for the critical-medication warning, if anything. */
export function riskyChange(
  before: Prescription,
  after: Prescription,
  today: Day,
): RiskyChange | null {
  if (!before.critical && !after.critical) return null;
  if (!dequal(dosing(before, today), dosing(after, today))) return 'dose';
  if (!dequal(timing(before), timing(after))) return 'schedule';
  return after.critical ? null : 'flag';
}

interface Edit {
  /** As the device holds it now, which a sync may have changed since the editor opened. */
  stored: Medication;
  /** What the editor would have saved with nothing touched. */
  opened: EditedMedication | undefined;
  edited: EditedMedication;
  /** The doctor's newest dose change for it. */
  order: DoseOrder | undefined;
}

/** An edit of the notes alone leaves the regimen as it is, so it can never bring back an old dose. */
export function editedMedication({ stored, opened, edited, order }: Edit, today: Day): Medication {
  const { notes } = edited;
  if (dequal({ ...opened, notes }, edited)) return { ...stored, notes };

  const { status, appliedOrder } = stored;
  // A count in the old unit would give a wrong forecast.
  const supply = edited.doseUnit === stored.doseUnit ? stored.supply : null;
  const next = { ...stored, ...edited, status, supply, appliedOrder };
  const isApplied = order && [stored, next].some((each) => isDoseChangeApplied(order, each, today));
  return isApplied ? { ...next, appliedOrder: { id: order.id, revision: order.revision } } : next;
}
