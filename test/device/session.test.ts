import { egfrRecord, medicationRecord, refusal, times, useApi } from '@glomera/backend/test';
import {
  ApiError,
  authRoutes,
  DAY_MS,
  deviceRoutes,
  linkRoutes,
  MINUTE_MS,
  profileRoutes,
  syncRoutes,
} from '@glomera/shared';
import { describe, expect, test, vi } from 'vitest';
import { routeKey } from '../../apps/mobile/src/api/query-keys';
import { QUERY_CACHE_KEY } from '../../apps/mobile/src/storage/query-cache';
import { loseReply } from './node-network';
import { TestPhone } from './test-phone';

const api = useApi();

/** In the background, so that the phone makes no request but those of the test. */
async function quietPhone() {
  const patient = await api.signUp('patient');
  const phone = await TestPhone.create(api);
  phone.hardware.setForeground(false);
  await phone.signIn(patient);
  await Promise.all([phone.sync(), phone.account.chat.run()]);
  return { patient, phone };
}

async function phoneWithUnsentResult() {
  const { patient, phone } = await quietPhone();
  const result = egfrRecord();
  phone.goOffline();
  await phone.save(result);
  return { patient, phone, result };
}

async function expiredPhone() {
  const made = await phoneWithUnsentResult();
  api.clock.advance(31 * DAY_MS);
  made.phone.goOnline();
  await expect.poll(() => made.phone.state.tokens).toBeNull();
  return made;
}

const readProfile = (phone: TestPhone) => phone.account.api.call(profileRoutes.read, {});
const idsOnServer = async (user) =>
  (await user.call(syncRoutes.pull, { query: {} })).records.map(({ id }) => id);

async function expectWiped(phone: TestPhone, recordId: string) {
  await expect.poll(() => phone.state.account === null).toBe(true);
  // Takes its turn after the wipe.
  await phone.session.start();
  expect(phone.state).toEqual({ storage: 'open', account: null, tokens: null });
  expect([...phone.ports.secureStore.items]).toEqual([]);
  expect(phone.rawStorage().includes(recordId)).toBe(false);
}

describe('tokens', () => {
  test('five requests that are refused together share one refresh', async () => {
    const { patient, phone } = await quietPhone();
    api.clock.advance(16 * MINUTE_MS);
    const users = await Promise.all(times(5, () => readProfile(phone)));
    expect(users.map(({ id }) => id)).toEqual(times(5, () => patient.id));
    expect(phone.network.callsOf(authRoutes.refresh)).toHaveLength(1);
  });

  test('a refresh whose reply was lost works again, also a day and a restart later', async () => {
    const { patient, phone } = await quietPhone();
    api.clock.advance(16 * MINUTE_MS);
    phone.network.interceptOnce(authRoutes.refresh, loseReply);
    await expect(readProfile(phone)).rejects.toMatchObject({ code: 'unreachable' });
    api.clock.advance(DAY_MS);
    await phone.restart();
    expect((await readProfile(phone)).id).toBe(patient.id);
  });

  test('nothing but the server’s own refusal of a refresh ends the sign-in', async () => {
    const { patient, phone } = await quietPhone();
    api.clock.advance(16 * MINUTE_MS);
    const failure = (code, status) =>
      Response.json({ success: false, error: new ApiError(code).failure }, { status });
    const answers = [
      ['unreachable', () => Promise.reject(new DOMException('Timed out', 'AbortError'))],
      ['internal', () => failure('internal', 500)],
      ['unavailable', () => failure('unavailable', 503)],
      ['unreachable', () => new Response('<h1>Sign in to the hotel</h1>', { status: 401 })],
      ['unreachable', () => Response.json({ error: { code: 401 } }, { status: 401 })],
      ['unreachable', () => Response.json({ data: { portal: true } })],
    ] as const;
    for (const [code, answer] of answers) {
      phone.network.interceptOnce(authRoutes.refresh, async () => answer());
      await expect(readProfile(phone)).rejects.toMatchObject({ code });
      expect(phone.state.tokens).not.toBeNull();
    }
    vi.spyOn(phone.ports.secureStore, 'setItem').mockRejectedValueOnce(new Error('Keychain'));
    await expect(readProfile(phone)).rejects.toThrow('Keychain');
    expect((await readProfile(phone)).id).toBe(patient.id);
  });
});

describe('an expired sign-in', () => {
  test('stays locked offline, keeps the outbox, and sends it after signing in', async () => {
    const { patient, phone, result } = await expiredPhone();
    phone.goOffline();
    await phone.restart();
    expect(phone.state.tokens).toBeNull();
    expect(await phone.unsent()).toEqual({ total: 1, refused: 0 });

    phone.goOnline();
    await phone.signIn(patient);
    await expect.poll(() => idsOnServer(patient)).toEqual([result.id]);
  });

  test('still wipes the phone once that is signed out from another', async () => {
    const { patient, phone, result } = await expiredPhone();
    await patient.call(deviceRoutes.signOutOthers);
    await phone.restart();
    await expectWiped(phone, result.id);
  });

  test('cannot lock the sign-in that followed it with a late refusal', async () => {
    const { patient, phone } = await expiredPhone();
    expect(await refusal(readProfile(phone))).toBe('session_expired');
    await Promise.all([phone.account.sync.run(), phone.account.chat.run()]);
    phone.network.interceptOnce(authRoutes.refresh, async (send) => {
      await phone.signIn(patient);
      return send();
    });
    expect((await readProfile(phone)).id).toBe(patient.id);
    expect(phone.state.tokens).not.toBeNull();
  });

  test('shows and sends nothing to another account', async () => {
    const { phone, result } = await expiredPhone();
    const first = phone.account;
    first.queryClient.setQueryData(routeKey(linkRoutes.list), 'Dr Orlova');
    await expect.poll(() => phone.ports.plainStore.items.has(QUERY_CACHE_KEY)).toBe(true);

    const second = await api.signUp('patient');
    await phone.signIn(second);
    await expect(first.records.save('egfr', result.id, result.data)).rejects.toThrow('closed');
    expect(await refusal(first.api.call(profileRoutes.read, {}))).toBe('session_expired');
    await phone.restart();
    await phone.sync();
    expect(await phone.account.records.list('egfr')).toEqual([]);
    expect(phone.account.queryClient.getQueryData(routeKey(linkRoutes.list))).toBeUndefined();
    expect(await idsOnServer(second)).toEqual([]);
  });
});

describe('signing out', () => {
  test('counts the three unsent changes, then wipes the phone with no network', async () => {
    const { phone, result } = await phoneWithUnsentResult();
    await phone.save(medicationRecord());
    await phone.account.profile.update({ sex: 'female' });
    expect(await phone.unsent()).toEqual({ total: 3, refused: 0 });
    await phone.session.signOut();
    await expectWiped(phone, result.id);
  });

  test('ends the sign-in on the server', async () => {
    const { phone } = await quietPhone();
    const body = phone.state.tokens!;
    await phone.session.signOut();
    expect(await refusal(api.nobody.call(authRoutes.refresh, { body }))).toBe('session_expired');
  });

  test('from another device wipes an open app at once', async () => {
    const { patient, phone, result } = await phoneWithUnsentResult();
    phone.goOnline();
    phone.hardware.setForeground(true);
    await expect.poll(() => phone.account.socket.connected.getState()).toBe(true);
    await patient.call(deviceRoutes.signOutOthers);
    await expectWiped(phone, result.id);
  });
});

describe('starting', () => {
  test('with a key and no database, as after a reinstall, is a clean start', async () => {
    const { phone, result } = await phoneWithUnsentResult();
    const reinstalled = await TestPhone.create(api);
    reinstalled.ports.secureStore = phone.ports.secureStore;
    await reinstalled.restart();
    await expectWiped(reinstalled, result.id);
  });

  test('with a database and no key, as after a move to a new phone, is a clean start', async () => {
    const { phone, result } = await phoneWithUnsentResult();
    phone.ports.secureStore.items.clear();
    await phone.restart();
    await expectWiped(phone, result.id);
  });

  test.each([
    ['the keychain', (ports) => vi.spyOn(ports.secureStore, 'getItem')],
    ['the database', (ports) => vi.spyOn(ports, 'openDatabase')],
    ['a feature', (ports) => vi.spyOn(ports.files.outlet, 'removeCopies')],
  ])('loses nothing and leaves nothing running when %s fails', async (_, spyOn) => {
    const { phone, result } = await phoneWithUnsentResult();
    const keychain = new Map(phone.ports.secureStore.items);
    spyOn(phone.ports).mockImplementationOnce(() => {
      throw new Error('Not now');
    });
    await phone.restart();
    expect(phone.state).toMatchObject({ storage: 'unreadable', account: null });
    expect(phone.ports.secureStore.items).toEqual(keychain);
    expect(phone.hardware.listeners()).toEqual([]);

    await phone.session.start();
    expect(await phone.read(result)).toMatchObject(result.data);
  });
});
