import { DAY_MS } from './clock';

const MOST_DAYS_REMEMBERED = 5000;

interface Zone {
  clock: Intl.DateTimeFormat;
  /** At the start of each UTC day, counted from the epoch. */
  offsets: Map<number, number>;
}

const zones = new Map<string, Zone>();

function zoneNamed(name: string): Zone {
  const key = name.toLowerCase();
  let zone = zones.get(key);
  if (!zone) {
    const clock = new Intl.DateTimeFormat('en-US', {
      timeZone: name,
      hourCycle: 'h23',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
    zones.set(key, (zone = { clock, offsets: new Map() }));
  }
  return zone;
}

/**
 * Reads the clock's digits, where date libraries ask `formatToParts`. On iOS, Hermes guesses the
 * parts by counting separators, so one blank or extra word there mislabels every part after it.
 */
function readOffset({ clock }: Zone, epochMs: number): number {
  const [day, hour = 0, minute, second] = clock.format(epochMs).match(/\d+/g)?.map(Number) ?? [];
  const wall = [0, 1, -1]
    .map((days) => new Date(epochMs + days * DAY_MS))
    .find((near) => near.getUTCDate() === day);
  if (!wall) throw new RangeError('The time zone could not be read.');
  // Android may call midnight 24.
  return wall.setUTCHours(hour % 24, minute, second) - epochMs;
}

function offsetOn(zone: Zone, day: number): number {
  let offset = zone.offsets.get(day);
  if (offset === undefined) {
    if (zone.offsets.size >= MOST_DAYS_REMEMBERED) zone.offsets.clear();
    zone.offsets.set(day, (offset = readOffset(zone, day * DAY_MS)));
  }
  return offset;
}

/** How far a zone's clocks are ahead of UTC. Intl is slow on a phone, so it is asked once a day. */
export function zoneOffsetMs(epochMs: number, name: string): number {
  const zone = zoneNamed(name);
  const day = Math.floor(epochMs / DAY_MS);
  const offset = offsetOn(zone, day);
  return offset === offsetOn(zone, day + 1) ? offset : readOffset(zone, epochMs);
}
