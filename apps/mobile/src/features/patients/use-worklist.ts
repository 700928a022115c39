import { patientRoutes, type Worklist } from '@glomera/shared';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { searchRoster, worklistItems, type Roster, type WorklistItem } from '../../domain/worklist';
import { useServerPages } from '../../session/use-server-pages';
import { usePendingLinks } from '../links/use-pending-links';

const limit = 200;
const LONGEST_NAME = 80;

function rosterOf(pages: Worklist[]): Roster {
  const { total = 0, needAttention = 0 } = pages[0] ?? {};
  return { patients: pages.flatMap(({ items }) => items), total, needAttention };
}

interface Shown {
  query: UseInfiniteQueryResult<Worklist[]>;
  items: WorklistItem[];
  /** More rows may follow those in `items`. */
  isPartial: boolean;
  loadMore: () => void;
}

/** A search answers from the device at once. The server is asked only if it holds more rows. */
export function useWorklist(typed: string): Shown {
  const search = typed.trim().slice(0, LONGEST_NAME);
  const pending = usePendingLinks();
  const all = useServerPages(patientRoutes.list, { query: { limit } });
  const asksServer = search !== '' && all.query.hasNextPage;
  const found = useServerPages(
    patientRoutes.list,
    { query: { limit, search } },
    { enabled: asksServer, gcTime: 0 },
  );
  const [held, answer] = [all.query.data, asksServer ? found.query.data : undefined];

  const items = useMemo(() => {
    const roster = rosterOf(answer ?? held ?? []);
    return worklistItems(
      search && !answer ? searchRoster(roster, search) : roster,
      pending,
      search,
    );
  }, [held, answer, pending, search]);

  const { query, loadMore } = asksServer ? found : all;
  const isPartial = query.isLoading || (query.hasNextPage && !query.isError);
  return { query: all.query, items, isPartial, loadMore };
}
