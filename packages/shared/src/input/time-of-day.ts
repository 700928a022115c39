import type { TimeOfDay } from '../time/zones';
import { problem, type Reading } from './problem';

const TIME = /^(\d{1,2})(?:\s*[:.,\-hч]?\s*(\d{2}))?\s*(?:([ap])\.?\s*m?\.?)?$/;

/** Reads `8`, `8:30`, `08.30`, `830` or `8:30 pm`. */
export function readTimeOfDay(text: string): Reading<TimeOfDay> {
  const typed = text.normalize('NFKC').trim().toLowerCase();
  if (typed === '') return { problem: problem('required') };

  const [, hourText, minutes = '00', half] = TIME.exec(typed) ?? [];
  const typedHour = Number(hourText);
  const isOnTheClock = half ? typedHour >= 1 && typedHour <= 12 : typedHour <= 23;
  if (!isOnTheClock || Number(minutes) > 59) return { problem: problem('not_a_time') };

  const hour = half ? (typedHour % 12) + (half === 'p' ? 12 : 0) : typedHour;
  return { value: `${String(hour).padStart(2, '0')}:${minutes}` };
}
