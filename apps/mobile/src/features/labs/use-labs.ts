import type { LabResult } from '@glomera/shared';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from '../../session/app-context';
import { useLocalQuery } from '../../session/use-local-query';
import type { RecordStore } from '../../storage/records/record-store';
import type { LabFilter } from './lab-filter-chips';

const PAGE_SIZE = 30;

/** A result's type is sealed with it, so ever more of the newest are opened until enough match. */
async function newestOfType(
  records: RecordStore,
  filter: LabFilter,
  count: number,
): Promise<LabResult[]> {
  for (let limit = count; ; limit *= 4) {
    const newest = await records.list('lab', { limit });
    const matching = newest.filter(({ type }) => filter === 'all' || type === filter);
    if (matching.length >= count || newest.length < limit) return matching.slice(0, count);
  }
}

/** Newest first, a page more each time the list's end is reached. */
export function useLabs(filter: LabFilter): {
  query: UseQueryResult<LabResult[]>;
  loadMore: () => void;
} {
  const { records } = useAccount();
  const [count, setCount] = useState(PAGE_SIZE);
  const read = (): Promise<LabResult[]> => newestOfType(records, filter, count);
  const query = useLocalQuery(['lab'], [filter, count], read, { keepPrevious: true });
  const loadMore = (): void => {
    if (query.data?.length === count) setCount(count + PAGE_SIZE);
  };
  return { query, loadMore };
}
