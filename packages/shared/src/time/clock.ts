export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** UTC with milliseconds, as `toISOString` writes it, so instants compare as strings. */
export type Instant = string;

export interface Clock {
  /** Milliseconds since the epoch. */
  now(): number;
}

export const systemClock: Clock = { now: () => Date.now() };

/** Spelling a time is slow, and a batch of writes asks for the same one thousands of times. */
const spelled = { epochMs: Number.NaN, instant: '' };

export function toInstant(epochMs: number): Instant {
  if (epochMs !== spelled.epochMs) {
    spelled.instant = new Date(epochMs).toISOString();
    spelled.epochMs = epochMs;
  }
  return spelled.instant;
}

export const earlierOf = (one: Instant, other: Instant): Instant => (one < other ? one : other);
export const laterOf = (one: Instant, other: Instant): Instant => (one > other ? one : other);

/** Now, or just after `previous` if the clock is behind it: an edit outranks what it edits. */
export function stampAfter(previous: Instant | null | undefined, now: number): Instant {
  return toInstant(previous ? Math.max(now, Date.parse(previous) + 1) : now);
}
