import { SECOND_MS } from '@glomera/shared';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { UnreachableError } from './http-client';
import { SocketClient } from './socket-client';

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

/** A server that is `down`, `up`, or `silent`: it takes frames and answers none. */
function openAgainst(state: 'down' | 'up' | 'silent') {
  const server = {
    state,
    attempts: [] as number[],
    connect(listener) {
      server.attempts.push(Date.now() / SECOND_MS);
      queueMicrotask(server.state === 'down' ? listener.onClose : listener.onOpen);
      const answer = ({ ref }) =>
        listener.onFrame(JSON.stringify({ event: 'reply', ref, data: { success: true } }));
      return { send: (text) => server.state === 'up' && answer(JSON.parse(text)), close() {} };
    },
  };
  const socket = new SocketClient(server, { authorized: (request) => request('token') });
  socket.open();
  return { server, socket };
}

const pass = (seconds: number) => vi.advanceTimersByTimeAsync(seconds * SECOND_MS);

it.each([
  [0, [0, 0.5, 1.5, 3.5, 7.5, 15.5, 30.5, 45.5]],
  [1, [0, 1, 3, 7, 15, 31, 61, 91]],
])('doubles its wait up to 30 seconds, less up to half by chance (%i)', async (chance, times) => {
  vi.spyOn(Math, 'random').mockReturnValue(chance);
  const { server } = openAgainst('down');
  await pass(times.at(-1)!);
  expect(server.attempts).toEqual(times);
});

it('skips the wait when asked to open, and starts afresh after a success', async () => {
  const { server, socket } = openAgainst('down');
  await pass(120);
  server.state = 'up';
  socket.open();
  await pass(0);
  expect(socket.connected.getState()).toBe(true);

  socket.drop();
  await pass(1);
  expect(socket.connected.getState()).toBe(true);
});

it('gives up a connection that stops answering, and stays closed once unwanted', async () => {
  const { server, socket } = openAgainst('up');
  await pass(0);
  server.state = 'silent';
  const heartbeat = socket.send('presence.heartbeat', {}).catch((error) => error);
  await pass(16);
  expect(await heartbeat).toBeInstanceOf(UnreachableError);
  expect(server.attempts).toHaveLength(2);

  socket.close();
  await pass(120);
  expect(server.attempts).toHaveLength(2);
});
