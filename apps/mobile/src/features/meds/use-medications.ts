import type { Medication } from '@glomera/shared';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRecords, useSetting } from '../../session/use-local-query';
import { pullState } from '../../storage/sync/pull';

type Medications = Pick<UseQueryResult<Medication[]>, 'data' | 'error' | 'refetch'>;

/** On a new phone an empty list means "not fetched yet", so it counts as loading. */
export function useMedications(): Medications {
  const { data, error, refetch, isFetching } = useRecords('medication');
  const phase = useSetting(pullState).data?.phase ?? 'recent';
  const isUnknown = data?.length === 0 && (phase === 'recent' || isFetching);
  return { data: isUnknown ? undefined : data, error, refetch };
}
