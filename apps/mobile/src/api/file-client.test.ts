import { MINUTE_MS, reportRoutes } from '@glomera/shared';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import type { Server } from '../platform/ports';
import { ApiClient } from './api-client';
import { FileClient } from './file-client';
import { HttpClient, UnreachableError } from './http-client';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function startDownload() {
  const { readable, writable } = new TransformStream();
  const server: Server = { url: '', fetch: async () => new Response(readable), connect: vi.fn() };
  const tokens = { accessToken: 'access', refreshToken: 'refresh' };
  const api = new ApiClient(new HttpClient(server), {
    current: () => tokens,
    replace: vi.fn(),
    onRevoked: vi.fn(),
  });
  const stream = await new FileClient(api, server, vi.fn()).stream(reportRoutes.fullExport, {
    query: {},
  });
  const outcome = new Response(stream).text().catch((error: unknown) => error);
  return { sender: writable.getWriter(), outcome };
}

it('lets a download take as long as it keeps moving', async () => {
  const { sender, outcome } = await startDownload();
  for (const part of 'abc') {
    await vi.advanceTimersByTimeAsync(MINUTE_MS - 1);
    await sender.write(new TextEncoder().encode(part));
  }
  await sender.close();
  expect(await outcome).toBe('abc');
});

it.each(['is cut', 'stands still'])(
  'fails a download that %s, with an error worth a retry',
  async (fate) => {
    const { sender, outcome } = await startDownload();
    await sender.write(Uint8Array.of(1));
    await (fate === 'is cut' ? sender.abort(new Error()) : vi.advanceTimersByTimeAsync(MINUTE_MS));
    expect(await outcome).toBeInstanceOf(UnreachableError);
  },
);
