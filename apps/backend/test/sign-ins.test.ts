import {
  authRoutes,
  DAY_MS,
  deviceRoutes,
  MINUTE_MS,
  privacyRoutes,
  profileRoutes,
  type Proof,
} from '@glomera/shared';
import { describe, expect, it } from 'vitest';
import { PASSWORD, refusal, useApi, type TestUser } from './harness';

const api = useApi();
const NEW_PASSWORD = 'новый длинный пароль';

const devicesOf = async (user: TestUser) =>
  (await user.call(deviceRoutes.list, { query: {} })).items;
const refresh = ({ tokens }: TestUser) =>
  refusal(api.nobody.call(authRoutes.refresh, { body: tokens }));
const signIn = ({ user }: TestUser, password: string) =>
  refusal(
    api.nobody.call(authRoutes.signIn, { body: { email: user.email, password, deviceName: '' } }),
  );
const change = (user: TestUser, proof: Proof, newPassword = NEW_PASSWORD) =>
  refusal(user.call(privacyRoutes.changePassword, { body: { proof, newPassword } }));

async function emailedProof({ user: { email, locale } }: TestUser) {
  const sent = await api.nobody.call(authRoutes.requestCode, { body: { email, locale } });
  return { ...sent, code: api.codeFor(email) };
}

describe('devices', () => {
  it('lists the latest sign-in first, and keeps one that expired with data on it', async () => {
    const phone = await api.signUp('patient');
    api.clock.advance(MINUTE_MS);
    const signedInAt = api.clock.instant();
    await phone.anotherDevice(api.url, 'Tablet');
    for (const isExpired of [false, true]) {
      api.clock.advance(20 * DAY_MS);
      expect(await devicesOf(phone)).toMatchObject([
        { name: 'Tablet', signedInAt, lastActiveAt: signedInAt, isCurrent: false, isExpired },
        { lastActiveAt: api.clock.instant(), isCurrent: true, isExpired: false },
      ]);
    }
  });

  it('cuts a signed-out device off at once, and tells it to wipe itself', async () => {
    const phone = await api.signUp('patient');
    const lost = await phone.anotherDevice();
    const socket = await lost.socket();
    const { id: deviceId } = (await devicesOf(lost)).find(({ isCurrent }) => isCurrent)!;
    const stranger = await api.signUp('patient');
    const signOut = (user: TestUser) =>
      refusal(user.call(deviceRoutes.signOut, { params: { deviceId } }));

    expect(await signOut(stranger)).toBe('not_found');
    expect(await refusal(lost.call(profileRoutes.read))).toBeNull();

    expect(await signOut(phone)).toBeNull();
    await socket.closed;
    expect(await refusal(lost.call(profileRoutes.read))).toBe('unauthenticated');
    expect(await refresh(lost)).toBe('device_revoked');
    expect(await devicesOf(phone)).toHaveLength(1);
  });

  it('lists a phone once after it has signed in again', async () => {
    const [earlier, stranger] = [await api.signUp('patient'), await api.signUp('patient')];
    const phone = await earlier.anotherDevice();
    for (const { tokens } of [stranger, phone, earlier])
      await phone.call(deviceRoutes.forgetEarlier, { body: tokens });
    expect(await devicesOf(phone)).toMatchObject([{ isCurrent: true }]);
    expect(await refresh(stranger)).toBeNull();
  });

  it('signs out all others, also those that must sign in again', async () => {
    const phone = await api.signUp('doctor');
    const others = [await phone.anotherDevice(), await phone.anotherDevice()];
    await change(phone, { password: PASSWORD });
    await phone.call(deviceRoutes.signOutOthers);
    expect(await Promise.all([phone, ...others].map(refresh))).toEqual([
      null,
      'device_revoked',
      'device_revoked',
    ]);
  });
});

describe('a change of password', () => {
  it('keeps this device in, and has the others sign in again without wiping', async () => {
    const phone = await api.signUp('patient');
    const tablet = await phone.anotherDevice();
    expect(await change(phone, { password: PASSWORD })).toBeNull();
    expect([await refresh(phone), await refresh(tablet)]).toEqual([null, 'session_expired']);
    expect(await signIn(phone, PASSWORD)).toBe('wrong_credentials');
    expect(await signIn(phone, NEW_PASSWORD)).toBeNull();
  });

  it('takes the account’s own emailed code, once', async () => {
    const [owner, other] = [await api.signUp('patient'), await api.signUp('patient')];
    expect(await change(owner, await emailedProof(other))).toBe('wrong_code');
    const proof = await emailedProof(owner);
    expect(await change(owner, proof, 'too short')).toBe('invalid_input');
    expect(await change(owner, proof)).toBeNull();
    expect(await change(owner, proof, 'yet another password')).toBe('wrong_code');
    expect(await signIn(owner, NEW_PASSWORD)).toBeNull();
  });

  it('counts wrong guesses as sign-in does', async () => {
    const phone = await api.signUp('patient');
    for (let guess = 0; guess < 10; guess++)
      expect(await change(phone, { password: `guess ${guess}` })).toBe('wrong_password');
    expect(await change(phone, { password: PASSWORD })).toBe('too_many_attempts');
  });
});
