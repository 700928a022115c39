import { localDay, type Day } from '@glomera/shared';
import { useNow } from '../../ui/clock';

/** The day where the patient lives. Unlike the `today` of a saved answer, it moves on offline. */
export function usePatientToday({ timeZone }: { timeZone: string }): Day {
  return localDay(useNow(), timeZone);
}
