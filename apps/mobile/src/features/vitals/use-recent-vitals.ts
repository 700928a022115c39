import type { Vital } from '@glomera/shared';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRecords } from '../../session/use-local-query';

/** About a month for someone who measures everything, and much longer for most. */
const RECENT_READINGS = 200;

export function useRecentVitals(): UseQueryResult<Vital[]> {
  return useRecords('vital', { limit: RECENT_READINGS });
}
