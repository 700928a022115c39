import { ApiError, attachmentRoutes, patientRoutes, type Worklist } from '@glomera/shared';
import type { InfiniteData, Query, QueryClient, QueryFilters } from '@tanstack/react-query';
import { LOCAL_QUERIES, routeKey, SERVER_QUERIES } from '../../api/query-keys';
import { readAgain } from '../query-cache';

const WORKLISTS = { queryKey: routeKey(patientRoutes.list) };
const FILES = { queryKey: routeKey(attachmentRoutes.read) };

/** The patient whom a route's input names. */
export function patientIn(input: unknown): string | undefined {
  return (input as { params?: { patientId?: string } } | undefined)?.params?.patientId;
}

function without(patientId: string, pages: Worklist[]): Worklist[] {
  const row = pages.flatMap(({ items }) => items).find((each) => each.patientId === patientId);
  if (!row) return pages;
  return pages.map((page) => ({
    ...page,
    items: page.items.filter((each) => each.patientId !== patientId),
    total: page.total - 1,
    needAttention: page.needAttention - Number(row.level !== null),
  }));
}

/** What the query cache holds about patients: the worklist, and every answer that names one. */
export class PatientCache {
  constructor(private readonly client: QueryClient) {}

  patientIds(): Set<string> {
    const rows = this.client
      .getQueriesData<InfiniteData<Worklist>>(WORKLISTS)
      .flatMap(([, data]) => data?.pages.flatMap(({ items }) => items) ?? []);
    const named = this.queries({ queryKey: [SERVER_QUERIES] }).flatMap(
      ({ queryKey }) => patientIn(queryKey[2]) ?? [],
    );
    return new Set([...rows.map(({ patientId }) => patientId), ...named]);
  }

  /** Resolves when what is on screen has been fetched again. */
  async refresh(patientIds: string[]): Promise<void> {
    await Promise.all(
      [WORKLISTS, this.about(patientIds)].map((filters) => readAgain(this.client, filters)),
    );
  }

  /** Takes effect before it returns, and an answer that is on its way brings nothing back. */
  drop(patientId: string): void {
    const about = this.about([patientId]);
    void this.client.cancelQueries(about);
    this.client.removeQueries({ ...about, type: 'inactive' });
    // A screen would go on showing a query that was merely removed.
    const error = new ApiError('not_linked');
    for (const query of this.queries(about))
      query.setState({ data: undefined, dataUpdatedAt: 0, status: 'error', error });

    void this.client.cancelQueries(WORKLISTS);
    this.client.setQueriesData<InfiniteData<Worklist>>(
      WORKLISTS,
      (data) => data && { ...data, pages: without(patientId, data.pages) },
    );
    void this.client.invalidateQueries(WORKLISTS);
    void this.client.resetQueries(FILES);
  }

  dropAll(): void {
    void this.client.resetQueries({ predicate: ({ queryKey }) => queryKey[0] !== LOCAL_QUERIES });
  }

  private about(patientIds: string[]): QueryFilters {
    return {
      queryKey: [SERVER_QUERIES],
      predicate: ({ queryKey }) => patientIds.includes(patientIn(queryKey[2]) ?? ''),
    };
  }

  private queries(filters: QueryFilters): Query[] {
    return this.client.getQueryCache().findAll(filters);
  }
}
