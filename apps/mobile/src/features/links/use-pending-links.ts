import { linkRoutes, type DoctorLink } from '@glomera/shared';
import { useServerQuery } from '../../session/use-server-query';

const NONE: DoctorLink[] = [];

/** The requests that wait for this doctor. Answering one brings up the next page's first. */
export function usePendingLinks(): DoctorLink[] {
  return useServerQuery(linkRoutes.list, { query: { status: 'pending' } }).data?.items ?? NONE;
}
