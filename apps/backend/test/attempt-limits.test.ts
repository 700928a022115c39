import { authRoutes, DAY_MS, inviteRoutes, linkRoutes, MINUTE_MS } from '@glomera/shared';
import { beforeEach, expect, it } from 'vitest';
import { ApiClient, PASSWORD, refusal, times, useApi } from './harness';

const PER_ADDRESS = 25;
const api = useApi({ trustedProxies: ['127.0.0.1'], attemptsPerAddress: PER_ADDRESS });
beforeEach(() => api.clock.advance(DAY_MS));

/** A client behind the proxy, at an address of the documentation range. */
const from = (host: number, url = api.url) =>
  new ApiClient(url, { 'x-forwarded-for': `192.0.2.${host}` });
const signIn = (client: ApiClient, email: string, password = 'wrong') =>
  refusal(client.call(authRoutes.signIn, { body: { email, password } }));
const countOf = async (code: string | null, attempts: Promise<string | null>[]) =>
  (await Promise.all(attempts)).filter((result) => result === code).length;

it('allows ten wrong passwords over all servers, and leaves the owner a way in', async () => {
  const { email } = (await api.signUp('patient')).user;
  const { url, server } = await api.anotherServer();
  const burst = times(14, (index) => signIn(from(1, index % 2 ? url : api.url), email));
  expect(await countOf('wrong_credentials', burst)).toBe(10);
  expect(await signIn(from(1), email, PASSWORD)).toBe('too_many_attempts');
  expect(await signIn(from(2), email, PASSWORD)).toBeNull();
  api.clock.advance(15 * MINUTE_MS);
  expect(await signIn(from(1), email, PASSWORD)).toBeNull();
  await server.close();
});

it('bounds guesses at one account from many addresses, and at many accounts from one', async () => {
  expect(
    await countOf(
      'wrong_credentials',
      times(53, (host) => signIn(from(host), 'one@example.test')),
    ),
  ).toBe(50);
  const sprayed = times(PER_ADDRESS + 3, (index) => signIn(from(99), `${index}@example.test`));
  expect(await countOf('wrong_credentials', sprayed)).toBe(PER_ADDRESS);
});

it('lets a waiting room in, typos and all', async () => {
  const patients = await Promise.all(times(14, () => api.signUp('patient')));
  for (const { user } of patients) {
    expect(await signIn(from(1), user.email)).toBe('wrong_credentials');
    expect(await signIn(from(1), user.email, PASSWORD)).toBeNull();
  }
});

it('ignores a forwarded address unless its proxy is trusted', async () => {
  const { url, server } = await api.anotherServer({ trustedProxies: [] });
  expect(
    await countOf(
      'wrong_credentials',
      times(12, (host) => signIn(from(host, url), 'one@example.test')),
    ),
  ).toBe(10);
  await server.close();
});

it('mails one address five codes in 15 minutes and twenty in a day', async () => {
  const ask = (host: number) =>
    refusal(from(host).call(authRoutes.requestCode, { body: { email: 'one@example.test' } }));
  for (const allowed of [5, 5, 5, 5, 0]) {
    expect(await countOf(null, times(6, ask))).toBe(allowed);
    api.clock.advance(15 * MINUTE_MS);
  }
  expect(api.mail.to('one@example.test')).toHaveLength(20);
});

it('allows a patient ten wrong invite codes, whether previewed or used', async () => {
  const [guesser, neighbour] = [await api.signUp('patient'), await api.signUp('patient')];
  const body = await (await api.signUp('doctor')).call(inviteRoutes.create);
  const guess = (index: number) =>
    refusal(
      guesser.call(index % 2 ? linkRoutes.preview : linkRoutes.request, {
        body: { code: '000000' },
      }),
    );
  expect(await countOf('invite_invalid', times(12, guess))).toBe(10);
  expect(await refusal(guesser.call(linkRoutes.request, { body }))).toBe('too_many_attempts');
  expect(await refusal(neighbour.call(linkRoutes.request, { body }))).toBeNull();
});
