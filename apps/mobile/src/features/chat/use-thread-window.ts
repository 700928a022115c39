import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useAccount } from '../../session/app-context';
import { useLocalQuery } from '../../session/use-local-query';
import type { ThreadWindow } from '../../storage/chat/chat-history';
import { threadTopic } from '../../storage/chat/chat-tables';

const PAGE_SIZE = 50;

export interface Paging {
  hasOlder: boolean;
  /** The window waits for the server, so some unread messages may not be in it yet. */
  lacksRows: boolean;
  showOlder: () => void;
}

/** The end of a thread. It grows from the device's rows first, and then from the server. */
export function useThreadWindow(
  threadId: string,
): Paging & { query: UseQueryResult<ThreadWindow | null> } {
  const { history, fetcher } = useAccount().chat;
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useLocalQuery(
    [threadTopic(threadId)],
    ['window', limit],
    () => history.window(threadId, limit),
    { keepPrevious: true },
  );
  const heldFrom = query.data?.thread.heldFrom ?? 0;
  const isFull = (query.data?.messages.length ?? 0) >= limit;
  const lacksRows = !isFull && !query.isPlaceholderData && heldFrom > 0;

  useEffect(() => {
    if (lacksRows) void fetcher.older(threadId);
  }, [fetcher, threadId, lacksRows, heldFrom]);

  return {
    query,
    lacksRows,
    hasOlder: isFull || query.isPlaceholderData || heldFrom > 0,
    showOlder: () => isFull && setLimit(limit + PAGE_SIZE),
  };
}
