import { useApi, wellbeingRecord } from '@glomera/backend/test';
import {
  DAY_MS,
  linkRoutes,
  MINUTE_MS,
  patientRoutes,
  recordRoutes,
  type Route,
  type RouteInput,
} from '@glomera/shared';
import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { routeKey } from '../../apps/mobile/src/api/query-keys';
import { QUERY_CACHE_KEY } from '../../apps/mobile/src/storage/query-cache';
import { TestPhone } from './test-phone';

const api = useApi();

/** A doctor's phone that has read the list, and the overview and marks of both patients on it. */
async function doctorsPhone() {
  const doctor = await api.signUp('doctor');
  const anna = await api.signUp('patient', { displayName: 'Anna' });
  const boris = await api.signUp('patient', { displayName: 'Boris' });
  const linkId = await api.link(anna, doctor);
  await api.link(boris, doctor);
  await anna.push(wellbeingRecord(anna.id, 'good'));
  await api.settle();
  const phone = await TestPhone.of(api, doctor);
  await expect.poll(() => phone.account.socket.connected.getState()).toBe(true);
  await phone.account.chat.run();

  const query = <R extends Route>(route: R, input: RouteInput<R>) => ({
    queryKey: routeKey(route, input),
    queryFn: () => phone.account.api.call(route, input),
  });
  const list = {
    ...query(patientRoutes.list, { query: {} }),
    initialPageParam: null,
    getNextPageParam: () => null,
  };
  const overview = ({ id }: typeof anna) =>
    query(patientRoutes.overview, { params: { patientId: id } });
  const marks = ({ id }: typeof anna) =>
    query(recordRoutes.wellbeing.list, { params: { patientId: id }, query: {} });
  await phone.account.queryClient.fetchInfiniteQuery(list);
  for (const patient of [anna, boris]) {
    await phone.account.queryClient.fetchQuery(overview(patient));
    await phone.account.queryClient.fetchQuery(marks(patient));
  }

  const namedIn = (text: string) =>
    [anna, boris].filter(({ id }) => text.includes(id)).map(({ user }) => user.displayName);
  const inMemory = () =>
    namedIn(JSON.stringify(phone.account.queryClient.getQueriesData({}).map(([, data]) => data)));
  async function onDisk() {
    const sealed = await phone.ports.plainStore.getItem(QUERY_CACHE_KEY);
    const { cipher } = phone.account.vault;
    return namedIn(
      sealed ? String(Buffer.from(await cipher.open(Buffer.from(sealed, 'base64')))) : '',
    );
  }
  const inChat = async () => namedIn(JSON.stringify(await phone.account.chat.history.threads()));
  const annaLeaves = () => anna.call(linkRoutes.end, { params: { linkId } });
  return { phone, anna, list, overview, marks, inMemory, onDisk, inChat, annaLeaves };
}

describe("a doctor's phone", () => {
  it('follows a write live, and clears an open overview the moment the link ends', async () => {
    const { phone, anna, list, overview, inMemory, onDisk, annaLeaves } = await doctorsPhone();
    const listScreen = new InfiniteQueryObserver(phone.account.queryClient, list);
    const screen = new QueryObserver(phone.account.queryClient, overview(anna));
    for (const each of [listScreen, screen]) onTestFinished(each.subscribe(() => {}));
    await anna.push({ ...wellbeingRecord(anna.id, 'critical'), updatedAt: api.clock.instant() });
    await expect.poll(() => screen.getCurrentResult().data?.level).toBe('urgent');
    await expect.poll(() => listScreen.getCurrentResult().data?.pages[0]?.needAttention).toBe(1);

    // An answer from before the end is still on its way, and the list cannot be fetched again.
    let deliver: (() => void) | undefined;
    phone.network.intercept(patientRoutes.list, () => new Promise(() => {}));
    phone.network.intercept(patientRoutes.overview, async (send) => {
      const answer = await send();
      await new Promise<void>((resolve) => (deliver = resolve));
      return answer;
    });
    void screen.refetch();
    await expect.poll(() => deliver).toBeDefined();
    await annaLeaves();
    await expect.poll(inMemory).toEqual(['Boris']);
    deliver!();

    await expect.poll(onDisk).toEqual(['Boris']);
    expect(screen.getCurrentResult()).toMatchObject({
      data: undefined,
      error: { code: 'not_linked' },
    });
    expect(listScreen.getCurrentResult().data?.pages).toMatchObject([
      { total: 1, needAttention: 0 },
    ]);
  });

  it('drops a patient on any refusal, when the socket has told it nothing', async () => {
    const { phone, anna, marks, inMemory, inChat, annaLeaves } = await doctorsPhone();
    phone.network.passFrame = () => {};
    await annaLeaves();
    expect(inMemory()).toEqual(['Anna', 'Boris']);
    await phone.account.queryClient.prefetchQuery({ ...marks(anna), staleTime: 0 });
    expect(inMemory()).toEqual(['Boris']);
    await expect.poll(inChat).toEqual(['Boris']);
  });

  it('drops a patient who left while it was offline, without their being opened', async () => {
    const { phone, inMemory, annaLeaves } = await doctorsPhone();
    phone.goOffline();
    await annaLeaves();
    expect(inMemory()).toEqual(['Anna', 'Boris']);
    phone.goOnline();
    await expect.poll(inMemory).toEqual(['Boris']);
  });

  it.each(['restarted', 'resumed'])(
    'holds nobody when %s seven days after it last reached the server',
    async (how) => {
      const { phone, anna, marks, inMemory, onDisk, inChat } = await doctorsPhone();
      api.clock.advance(2 * DAY_MS);
      await phone.account.queryClient.fetchQuery({ ...marks(anna), staleTime: 0 });
      await expect.poll(onDisk).toEqual(['Anna', 'Boris']);
      await inChat();
      phone.goOffline();
      api.clock.advance(7 * DAY_MS - MINUTE_MS);
      await phone.restart();
      expect(inMemory()).toEqual(['Anna', 'Boris']);

      phone.hardware.setForeground(false);
      api.clock.advance(MINUTE_MS);
      if (how === 'restarted') await phone.restart();
      else phone.hardware.setForeground(true);
      await expect.poll(inChat).toEqual([]);
      expect(inMemory()).toEqual([]);
      await expect.poll(onDisk).toEqual([]);
    },
  );

  it('reloads its threads if the seven days expire while the socket is connected', async () => {
    const { phone, inMemory, inChat } = await doctorsPhone();
    const forget = vi.spyOn(phone.account.chat.history, 'forget');
    api.clock.advance(7 * DAY_MS + MINUTE_MS);
    phone.hardware.setForeground(true);

    await vi.waitFor(() => expect(forget).toHaveResolved());
    expect(inMemory()).toEqual([]);
    await expect.poll(inChat).toEqual(['Anna', 'Boris']);
  });
});
