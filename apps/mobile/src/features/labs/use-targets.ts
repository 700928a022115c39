import { LIMITS, targetRoutes, type TacrolimusTarget } from '@glomera/shared';
import { useServerQuery } from '../../session/use-server-query';

/** The doctor's tacrolimus targets, oldest first. Offline, they are those last fetched. */
export function useTargets(patientId: string): TacrolimusTarget[] | undefined {
  const input = { params: { patientId }, query: { limit: LIMITS.pageItems } };
  return useServerQuery(targetRoutes.list, input).data?.items;
}
