import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useAccount, useSession } from '../../session/app-context';
import { useLocalQuery } from '../../session/use-local-query';
import { THREADS_TOPIC, type HeldThread } from '../../storage/chat/chat-tables';

interface ThreadsQuery extends Pick<UseQueryResult, 'error' | 'isPaused' | 'refetch'> {
  /** Missing until the server has first been asked. */
  data: HeldThread[] | undefined;
}

export function useIsReachable(): boolean {
  return useStore(useSession().http.reachable);
}

export function useThreads(): ThreadsQuery {
  const { chat } = useAccount();
  const { data, error, refetch } = useLocalQuery([THREADS_TOPIC], ['all'], () =>
    chat.history.threads(),
  );
  return { data: data ?? undefined, error, refetch, isPaused: !useIsReachable() && data === null };
}
