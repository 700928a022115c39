import { criticalFirst, medicationStatusOn, type Day, type Medication } from '@glomera/shared';

/** Paused critical, active critical, other paused, other active, ended. */
export function inOrderOfConcern(medications: Medication[], today: Day): Medication[] {
  const rank = (medication: Medication): number => {
    const status = medicationStatusOn(medication, today);
    return status === 'ended' ? 4 : (medication.critical ? 0 : 2) + Number(status === 'active');
  };
  return medications.sort((one, other) => rank(one) - rank(other) || criticalFirst(one, other));
}
