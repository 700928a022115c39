import type { Entity, RecordKind } from '@glomera/shared';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { LOCAL_QUERIES } from '../api/query-keys';
import type { RecordWindow } from '../storage/records/record-table';
import type { Setting } from '../storage/setting';
import { countUnsent, UNSENT_TOPICS, type UnsentCount } from '../storage/unsent-count';
import { useAccount } from './app-context';

const PAGE_SIZE = 50;

/** Reads from the device, and again whenever a write touches one of `topics`. */
export function useLocalQuery<T>(
  topics: string[],
  key: unknown[],
  read: () => Promise<T>,
  options: { enabled?: boolean; keepPrevious?: boolean } = {},
): UseQueryResult<T> {
  return useQuery({
    queryKey: [LOCAL_QUERIES, topics, ...key],
    queryFn: read,
    enabled: options.enabled,
    placeholderData: options.keepPrevious ? keepPreviousData : undefined,
  });
}

export function useRecord<K extends RecordKind>(
  kind: K,
  id: string,
): UseQueryResult<Entity<K> | null> {
  const { records } = useAccount();
  return useLocalQuery([kind], ['one', id], () => records.get(kind, id));
}

export function useRecords<K extends RecordKind>(
  kind: K,
  window: RecordWindow = {},
): UseQueryResult<Entity<K>[]> {
  const { records } = useAccount();
  return useLocalQuery([kind], ['list', window], () => records.list(kind, window), {
    keepPrevious: true,
  });
}

/** A list that grows by a page each time its end is reached. */
export function useRecordPages<K extends RecordKind>(
  kind: K,
  window: RecordWindow = {},
): { query: UseQueryResult<Entity<K>[]>; loadMore: () => void } {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useRecords(kind, { ...window, limit });
  const loadMore = (): void => {
    if (query.data?.length === limit) setLimit(limit + PAGE_SIZE);
  };
  return { query, loadMore };
}

export function useSetting<T>(setting: Setting<T>): UseQueryResult<T> {
  const { vault } = useAccount();
  return useLocalQuery([setting.name], [], () => setting.get(vault));
}

export function useUnsentCount(): UseQueryResult<UnsentCount> {
  const { vault } = useAccount();
  return useLocalQuery(UNSENT_TOPICS, ['count'], () => countUnsent(vault));
}
