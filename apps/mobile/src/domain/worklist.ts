import { nameMatcher, type DoctorLink, type PatientSummary } from '@glomera/shared';

type Heading = 'attention' | 'waiting' | 'others' | 'all';

export type WorklistItem = { key: string } & (
  | { type: 'heading'; heading: Heading; count: number }
  | { type: 'patient'; patient: PatientSummary }
  | { type: 'request'; link: DoctorLink }
);

export interface Roster {
  patients: PatientSummary[];
  /** These two also count patients on pages not yet fetched. */
  total: number;
  needAttention: number;
}

/** Searches the rows that the device holds. */
export function searchRoster({ patients: all }: Roster, search: string): Roster {
  const isMatch = nameMatcher(search);
  const patients = all.filter(({ displayName }) => isMatch(displayName));
  const needAttention = patients.filter(({ level }) => level).length;
  return { patients, total: patients.length, needAttention };
}

function section(heading: Heading, count: number, items: WorklistItem[]): WorklistItem[] {
  return items.length > 0 ? [{ type: 'heading', key: heading, heading, count }, ...items] : [];
}

export function worklistItems(
  { patients, total, needAttention }: Roster,
  pending: DoctorLink[],
  search: string,
): WorklistItem[] {
  // A patient who moved while pages were being fetched can be on two of them.
  const rows = [...new Map(patients.map((each) => [each.patientId, each]))].map(
    ([key, patient]) => ({ type: 'patient', key, patient }) as const,
  );
  const isMatch = nameMatcher(search);
  const requests = pending
    .filter(({ peer }) => isMatch(peer.displayName))
    .map((link) => ({ type: 'request', key: link.id, link }) as const);
  const flagged = rows.filter(({ patient }) => patient.level);
  const others = rows.filter(({ patient }) => !patient.level);
  return [
    ...section('attention', needAttention, flagged),
    ...section('waiting', requests.length, requests),
    ...section(needAttention > 0 ? 'others' : 'all', total - needAttention, others),
  ];
}
