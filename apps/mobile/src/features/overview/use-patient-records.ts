import {
  allPages,
  daySortTime,
  LIMITS,
  recordRoutes,
  type Day,
  type Instant,
  type RecordKind,
  type Resource,
  type ResourceRoutes,
} from '@glomera/shared';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ApiClient } from '../../api/api-client';
import { routeKey } from '../../api/query-keys';
import { useAccount } from '../../session/app-context';
import { monthStart } from '../../ui/calendar/months';

interface Window {
  from?: Instant;
  to?: Instant;
  medicationId?: string;
}

/** Newest first. */
export function fetchWindow<K extends RecordKind>(
  api: ApiClient,
  kind: K,
  patientId: string,
  window: Window,
): Promise<Resource<K>[]> {
  const route: ResourceRoutes<K>['list'] = recordRoutes[kind].list;
  return allPages((cursor) =>
    api.call(route, {
      params: { patientId },
      query: { ...window, cursor, limit: LIMITS.pageItems },
    }),
  );
}

/** A window of a linked patient's records, newest first. */
export function usePatientRecords<K extends RecordKind>(
  kind: K,
  patientId: string,
  window: Window,
): UseQueryResult<Resource<K>[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: routeKey(recordRoutes[kind].list, { params: { patientId }, window }),
    queryFn: () => fetchWindow(api, kind, patientId, window),
    placeholderData: keepPreviousData,
  });
}

/** A month's marks with its neighbours', so that a month just turned to is not drawn empty. */
export function useMarksAround(
  patientId: string,
  day: Day,
): UseQueryResult<Resource<'wellbeing'>[]> {
  return usePatientRecords('wellbeing', patientId, {
    from: daySortTime(monthStart(day, -1)),
    to: daySortTime(monthStart(day, 2)),
  });
}
