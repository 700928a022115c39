import { once } from 'node:events';
import { HOUR_MS, LIMITS, profileRoutes, SECOND_MS } from '@glomera/shared';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { Realtime } from '../src/application/realtime/realtime';
import { SocketGateway } from '../src/presentation/socket/socket-gateway';
import { refusal, TestSocket, times, useApi } from './harness';

const api = useApi();

describe('a socket', () => {
  it('is closed for a bad token, and for anything sent before the token', async () => {
    const forged = await TestSocket.open(api.url);
    expect(await refusal(forged.send('auth', { accessToken: 'forged' }))).toBe('unauthenticated');
    const hasty = await TestSocket.open(api.url);
    hasty.raw.send('hello');
    expect([await forged.closed, await hasty.closed]).toEqual([4401, 4401]);
  });

  it('is closed after ten seconds without a token', async () => {
    const timers = vi.spyOn(globalThis, 'setTimeout');
    onTestFinished(() => timers.mockRestore());
    const silent = await TestSocket.open(api.url);
    const [expire] = timers.mock.calls.findLast(([, ms]) => ms === 10 * SECOND_MS)!;
    expire();
    expect(await silent.closed).toBe(4401);
  });

  it('outlives the token that opened it', async () => {
    const patient = await api.signUp('patient');
    const socket = await patient.socket();
    api.clock.advance(HOUR_MS);
    await api.get(SocketGateway).inspect();
    await patient.call(profileRoutes.update, { body: { locale: 'ru' } });
    expect(await socket.next('profile.changed')).toEqual({ userId: patient.id });
  });

  it('answers a flood of frames in order, the malformed ones too', async () => {
    const { tokens } = await api.signUp('patient');
    const socket = await TestSocket.open(api.url);
    socket.raw.send(JSON.stringify({ event: 'auth', data: tokens, ref: 0 }));
    const refs = times(200, (index) => index + 1);
    for (const ref of refs)
      socket.raw.send(JSON.stringify({ event: 'unknown', data: 'x'.repeat(2000), ref }));
    socket.raw.send('{"broken');

    await expect.poll(() => socket.frames.length).toBe(202);
    const refused = { success: false, error: { code: 'invalid_input' } };
    expect(socket.frames).toMatchObject([
      { ref: 0, data: { success: true } },
      ...refs.map((ref) => ({ ref, data: refused })),
      { data: refused },
    ]);
  });

  it('is closed by an oversized frame, which harms no other', async () => {
    const patient = await api.signUp('patient');
    const [offender, bystander] = [await patient.socket(), await patient.socket()];
    offender.raw.send('x'.repeat(LIMITS.socketFrameBytes + 1));
    expect(await offender.closed).toBe(1009);
    await patient.call(profileRoutes.update, { body: { locale: 'ru' } });
    expect(await bystander.next('profile.changed')).toEqual({ userId: patient.id });
  });

  it('is dropped when it ignores a ping, or when its sign-in ended unannounced', async () => {
    const patient = await api.signUp('patient');
    const dead = await TestSocket.open(api.url, { autoPong: false });
    await dead.send('auth', (await api.signUp('patient')).tokens);
    const orphaned = await patient.socket();
    await api.sql('delete from sessions where user_id = $1', patient.id);

    await Promise.all([once(dead.raw, 'ping'), api.get(SocketGateway).inspect()]);
    expect(await orphaned.closed).toBe(4401);
    await api.get(SocketGateway).inspect();
    expect(await dead.closed).toBe(1006);
  });
});

describe('events between servers', () => {
  it('arrive once and in order, whatever their size', async () => {
    const patient = await api.signUp('patient');
    const { url, server } = await api.anotherServer();
    const sockets = [await patient.socket(), await patient.socket(url)];
    const events = ['a', 'a', 'Ж'.repeat(4000), '💊'.repeat(8000), 'z'].map((userId) => ({
      userId,
    }));
    await Promise.all(
      events.map((data) => api.get(Realtime).publish([patient.id], 'profile.changed', data)),
    );
    for (const socket of sockets)
      await expect.poll(() => socket.received('profile.changed')).toEqual(events);

    await server.close();
    expect(await sockets[1]!.closed).toBe(1001);
  });
});
