import type { Route, RouteInput, RouteReply } from '@glomera/shared';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { routeKey } from '../api/query-keys';
import { useAccount } from './app-context';

/** Reads a route. The last answer is saved on the device, and shown while offline. */
export function useServerQuery<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options: { enabled?: boolean; staleTime?: number } = {},
): UseQueryResult<RouteReply<R>> {
  const { api } = useAccount();
  return useQuery({
    queryKey: routeKey(route, input),
    queryFn: () => api.call(route, input),
    ...options,
  });
}

/** Calls a route that needs the server now, then refreshes the routes that it `outdates`. */
export function useServerMutation<R extends Route>(
  route: R,
  outdates: Route[] = [],
): UseMutationResult<RouteReply<R>, Error, RouteInput<R>> {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (input) => api.call(route, input),
    onSuccess: () =>
      Promise.all(
        outdates.map((each) => queryClient.invalidateQueries({ queryKey: routeKey(each) })),
      ),
  });
}
