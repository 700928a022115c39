import type { Route, RouteInput, RouteReply } from '@glomera/shared';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { z } from 'zod';
import { routeKey } from '../api/query-keys';
import { useAccount } from './app-context';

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
    // Reading the signal is what makes a cancelled refresh stop before its next page.
    queryFn: ({ pageParam, signal }) =>
      signal.aborted
        ? Promise.reject(signal.reason)
        : api.call(route, { ...input, query: { ...input.query, cursor: pageParam ?? undefined } }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
    select: pagesOf,
    ...options,
  });

  // A live refresh may be under way or cut in, so the wish is kept until its page is there.
  const [wanted, setWanted] = useState(1);
  const { data: { length } = [], hasNextPage, isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (length < wanted && hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [length, wanted, hasNextPage, isFetching, isError, fetchNextPage]);
  return { query, loadMore: () => setWanted(length + 1) };
}
