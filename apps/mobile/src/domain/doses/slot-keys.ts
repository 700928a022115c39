import { minuteOfDay, type TimeOfDay } from '@glomera/shared';

interface Slot {
  slotKey: string;
  time: TimeOfDay;
}

interface Pairing {
  keys: (string | null)[];
  minutesMoved: number;
}

/** Pairs as many as it can, in order, with the least movement. Both lists run morning to night. */
function closestPairing(times: TimeOfDay[], slots: Slot[]): Pairing {
  const [[time], [slot]] = [times, slots];
  if (!time || !slot) return { keys: times.map(() => null), minutesMoved: 0 };
  const rest = closestPairing(times.slice(1), slots.slice(1));
  const paired = {
    keys: [slot.slotKey, ...rest.keys],
    minutesMoved: rest.minutesMoved + Math.abs(minuteOfDay(time) - minuteOfDay(slot.time)),
  };
  if (times.length === slots.length) return paired;

  const isAdded = times.length > slots.length;
  const other = isAdded
    ? closestPairing(times.slice(1), slots)
    : closestPairing(times, slots.slice(1));
  if (paired.minutesMoved <= other.minutesMoved) return paired;
  return isAdded ? { ...other, keys: [null, ...other.keys] } : other;
}

/**
 * A key for each of the sorted times. A moved time keeps its key however it was retyped, so a dose
 * already taken today is not asked for again.
 */
export function slotKeysFor(times: TimeOfDay[], before: Slot[]): string[] {
  const { keys } = closestPairing(times, before);
  return times.map((time, index) => {
    const candidates = [...'abcdef'].map((letter) => letter + time.replace(':', ''));
    return keys[index] ?? (candidates.find((key) => !keys.includes(key)) as string);
  });
}
