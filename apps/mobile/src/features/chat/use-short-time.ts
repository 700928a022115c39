import { localDay, type Instant } from '@glomera/shared';
import { useFormat } from '../../i18n/use-format';
import { useClock, useToday } from '../../ui/clock';

/** Spells the time of something from today, and the day of anything older. */
export function useShortTime(): (at: Instant) => string {
  const format = useFormat();
  const today = useToday();
  const { timeZone } = useClock();
  return (at) => (localDay(at, timeZone) === today ? format.time(at) : format.dayShort(at, today));
}
