import { wellbeingEntryId, type Day, type WellbeingLevel } from '@glomera/shared';
import { useAccount, useUser } from '../../session/app-context';
import { haptics } from '../../ui/haptics';

/** Sets a day's one mark. Null deletes it. */
export function useMark(): (day: Day, level: WellbeingLevel | null) => Promise<void> {
  const { records } = useAccount();
  const patientId = useUser().id;
  return (day, level) => {
    const id = wellbeingEntryId(patientId, day);
    if (level === 'critical') haptics.warn();
    return level ? records.save('wellbeing', id, { day, level }) : records.remove('wellbeing', id);
  };
}
