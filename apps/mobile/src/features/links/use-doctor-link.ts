import { linkRoutes, type DoctorLink } from '@glomera/shared';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { routeKey } from '../../api/query-keys';
import { useAccount } from '../../session/app-context';

const INPUT = { query: { limit: 1 } };

/** The patient's one pending or active link, or null. */
export function useDoctorLink(): UseQueryResult<DoctorLink | null> {
  const { api } = useAccount();
  return useQuery({
    queryKey: routeKey(linkRoutes.list, INPUT),
    queryFn: () => api.call(linkRoutes.list, INPUT),
    select: (page) => page.items[0] ?? null,
  });
}
