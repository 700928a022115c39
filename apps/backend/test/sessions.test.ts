import {
  authRoutes,
  DAY_MS,
  MINUTE_MS,
  profileRoutes,
  SECOND_MS,
  type Tokens,
} from '@glomera/shared';
import { describe, expect, it } from 'vitest';
import { SessionsService } from '../src/application/accounts/sessions.service';
import { ApiClient, refusal, useApi } from './harness';

const api = useApi();

const refresh = (body: Tokens) => api.nobody.call(authRoutes.refresh, { body });
const use = ({ accessToken }: Pick<Tokens, 'accessToken'>, url = api.url) =>
  refusal(new ApiClient(url, { authorization: `Bearer ${accessToken}` }).call(profileRoutes.read));

describe('an access token', () => {
  it('lasts 15 minutes', async () => {
    const { tokens } = await api.signUp('patient');
    api.clock.advance(15 * MINUTE_MS - SECOND_MS);
    expect(await use(tokens)).toBeNull();
    api.clock.advance(SECOND_MS);
    expect(await use(tokens)).toBe('unauthenticated');
  });

  it('is worthless once altered or unsigned', async () => {
    const [patient, doctor] = [await api.signUp('patient'), await api.signUp('doctor')];
    const [header, claims, signature] = patient.tokens.accessToken.split('.');
    const unsigned = Buffer.from('{"alg":"none"}').toString('base64url');
    expect(
      await use({
        accessToken: `${header}.${doctor.tokens.accessToken.split('.')[1]}.${signature}`,
      }),
    ).toBe('unauthenticated');
    expect(await use({ accessToken: `${unsigned}.${claims}.` })).toBe('unauthenticated');
  });

  it('stops at sign-out on every server, with its socket, and for that device only', async () => {
    const phone = await api.signUp('patient');
    const tablet = await phone.anotherDevice();
    const { url, server } = await api.anotherServer();
    const [ofPhone, ofTablet] = [await phone.socket(url), await tablet.socket(url)];
    expect(await use(phone.tokens, url)).toBeNull();

    await phone.call(authRoutes.signOut);
    expect(await use(phone.tokens, url)).toBe('unauthenticated');
    expect(await refusal(refresh(phone.tokens))).toBe('session_expired');
    expect(await ofPhone.closed).toBe(4401);
    await tablet.call(profileRoutes.update, { body: { locale: 'ru' } });
    expect(await ofTablet.next('profile.changed')).toEqual({ userId: phone.id });
    await server.close();
  });
});

describe('a refresh token', () => {
  it('rotates once for five requests at once, and is stored only as a hash', async () => {
    const { tokens } = await api.signUp('patient');
    const replies = await Promise.all(Array.from({ length: 5 }, () => refresh(tokens)));
    const next = replies[0]!;
    expect(replies).toEqual(Array(5).fill(next));
    expect(next.refreshToken).not.toBe(tokens.refreshToken);
    const stored = JSON.stringify(await api.sql('table sessions'));
    for (const part of next.refreshToken.split('.')) expect(stored).not.toContain(part);
    expect(await use(await refresh(next))).toBeNull();
  });

  it('works again when its reply was lost, even days later', async () => {
    const { tokens } = await api.signUp('patient');
    await refresh(tokens);
    expect(await use(tokens)).toBeNull();
    api.clock.advance(3 * DAY_MS);
    expect(await use(await refresh(tokens))).toBeNull();
  });

  it('locks its device when reused after its successor was', async () => {
    const phone = await api.signUp('patient');
    const [tablet, socket] = [await phone.anotherDevice(), await phone.socket()];
    const newest = await refresh(await refresh(phone.tokens));
    expect(await refusal(refresh(phone.tokens))).toBe('session_expired');
    expect(await use(newest)).toBe('unauthenticated');
    expect(await refusal(refresh(newest))).toBe('session_expired');
    expect(await socket.closed).toBe(4401);
    expect(await use(tablet.tokens)).toBeNull();
  });

  it('locks its device when reused after the reply is known to have arrived', async () => {
    const { tokens } = await api.signUp('patient');
    const next = await refresh(tokens);
    expect(await use(next)).toBeNull();
    expect(await refresh(tokens)).toEqual(next);
    api.clock.advance(MINUTE_MS);
    expect(await refusal(refresh(tokens))).toBe('session_expired');
    expect(await use(next)).toBe('unauthenticated');
  });

  it('lasts 30 days from the last refresh', async () => {
    const { tokens } = await api.signUp('patient');
    api.clock.advance(30 * DAY_MS - 1);
    const next = await refresh(tokens);
    api.clock.advance(30 * DAY_MS);
    expect(await refusal(refresh(next))).toBe('session_expired');
  });

  it('tells a revoked device to wipe itself, also long after the account is purged', async () => {
    const { id, tokens } = await api.signUp('patient');
    await api.get(SessionsService).revoke({ userId: id });
    expect(await use(tokens)).toBe('unauthenticated');
    expect(await refusal(refresh(tokens))).toBe('device_revoked');

    await api.sql('delete from users where id = $1', id);
    api.clock.advance(500 * DAY_MS);
    await api.settle();
    expect(await refusal(refresh(tokens))).toBe('device_revoked');
  });

  it('never wipes a device that the server merely does not know, as after a restore', async () => {
    const { id, tokens } = await api.signUp('patient');
    await api.sql('delete from sessions where user_id = $1', id);
    expect(await refusal(refresh(tokens))).toBe('session_expired');
  });
});
