import {
  criticalFirst,
  medicationStatusOn,
  groupBy,
  type Day,
  type Medication,
} from '@glomera/shared';

const GROUPS = ['critical', 'other', 'paused', 'ended'] as const;
type Group = (typeof GROUPS)[number];

/** The list's lines: each group's name, then its medications. "Others" needs something before it. */
export function listMedications(medications: Medication[], today: Day): (Group | Medication)[] {
  const groups = groupBy([...medications].sort(criticalFirst), (medication): Group => {
    const status = medicationStatusOn(medication, today);
    if (status !== 'active') return status;
    return medication.critical ? 'critical' : 'other';
  });
  const lines = GROUPS.flatMap((group) => {
    const members = groups.get(group);
    return members ? [group, ...members] : [];
  });
  return lines[0] === 'other' ? lines.slice(1) : lines;
}
