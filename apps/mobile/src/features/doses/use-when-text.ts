import type { Instant } from '@glomera/shared';
import { useFormat } from '../../i18n/use-format';
import { useToday } from '../../ui/clock';

/** `tomorrow, 08:00`, for the middle of a sentence. */
export function useWhenText(): (at: Instant | number) => string {
  const [format, today] = [useFormat(), useToday()];
  return (at) => format.instant(at, today).replace(/^./, (first) => first.toLowerCase());
}
