import type { Route, RouteInput, RouteReply } from '@glomera/shared';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { z } from 'zod';
import { routeKey } from '../../api/query-keys';
import { useAccount } from '../../session/app-context';

type PagedRoute = Route & { query: z.ZodType; reply: z.ZodType<{ next: string | null }> };

const pagesOf = <T>({ pages }: { pages: T[] }): T[] => pages;

/** Reads a list from the server, a page more each time its end is reached. */
export function useServerPages<R extends PagedRoute>(
  route: R,
  input: RouteInput<R> & { query: object },
  options: { enabled?: boolean; gcTime?: number } = {},
): { query: UseInfiniteQueryResult<RouteReply<R>[]>; loadMore: () => void } {
  const { api } = useAccount();
  const query = useInfiniteQuery({
    queryKey: routeKey(route, input),
    queryFn: ({ pageParam }) =>
      api.call(route, { ...input, query: { ...input.query, cursor: pageParam ?? undefined } }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
    select: pagesOf,
    ...options,
  });
  const loadMore = (): void => {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  };
  return { query, loadMore };
}
