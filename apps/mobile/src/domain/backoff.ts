import { SECOND_MS } from '@glomera/shared';

const LONGEST_WAIT_MS = 30 * SECOND_MS;

/** Doubles with each failure. Jitter keeps phones that lost one server from returning at once. */
export function backoffMs(failures: number): number {
  const ceiling = Math.min(LONGEST_WAIT_MS, SECOND_MS * 2 ** (failures - 1));
  return ceiling * (0.5 + Math.random() / 2);
}
