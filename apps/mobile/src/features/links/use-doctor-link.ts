import { linkRoutes, type DoctorLink, type LinkStatus, type Page } from '@glomera/shared';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { routeKey } from '../../api/query-keys';
import { useAccount } from '../../session/app-context';
import { Setting } from '../../storage/setting';

const INPUT = { query: { limit: 1 } };

/** The server does not list ended links, so this is the only trace of a declined request. */
export const lastLinkStatus = new Setting<LinkStatus | null>('last-link-status', null);

/** The patient's one pending or active link, or null. */
export function useDoctorLink(): UseQueryResult<DoctorLink | null> {
  const { api, vault } = useAccount();

  async function fetchLinks(): Promise<Page<DoctorLink>> {
    const page = await api.call(linkRoutes.list, INPUT);
    const [link] = page.items;
    // A storage error must not hide the link, which has the clinic's phone number.
    if (link) await lastLinkStatus.set(vault, link.status).catch(() => undefined);
    return page;
  }

  return useQuery({
    queryKey: routeKey(linkRoutes.list, INPUT),
    queryFn: fetchLinks,
    select: (page) => page.items[0] ?? null,
  });
}
