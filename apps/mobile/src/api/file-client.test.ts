import { MINUTE_MS, reportRoutes } from '@glomera/shared';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import type { Server } from '../platform/ports';
import { ApiClient } from './api-client';
import { FileClient } from './file-client';
import { HttpClient, UnreachableError } from './http-client';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const DOWNLOADS = {
  export: (client: FileClient) => client.stream(reportRoutes.fullExport, { query: {} }),
  attachment: (client: FileClient) => client.download({ id: 'scan', sizeBytes: 3 }),
};

describe.each(['export', 'attachment'] as const)('the download of an %s', (kind) => {
  function start(status = 200) {
    const { readable, writable } = new TransformStream();
    const fetch: Server['fetch'] = async (_, init) => {
      const body = readable.pipeThrough(new TransformStream(), {
        signal: init?.signal ?? undefined,
      });
      return new Response(body, { status });
    };
    const server: Server = { url: '', fetch, connect: vi.fn() };
    const tokens = { accessToken: 'access', refreshToken: 'refresh' };
    const api = new ApiClient(new HttpClient(server), {
      current: () => tokens,
      replace: vi.fn(),
      markExpired: vi.fn(),
      onRevoked: vi.fn(),
    });
    const outcome = DOWNLOADS[kind](new FileClient(api, server, vi.fn()))
      .then((body) => new Response(body as BodyInit).text())
      .catch((error: unknown) => error);
    const sender = writable.getWriter();
    return { sender, outcome, send: (text: string) => sender.write(Buffer.from(text)) };
  }

  it('may take as long as it keeps moving', async () => {
    const { sender, send, outcome } = start();
    for (const part of 'abc') {
      await vi.advanceTimersByTimeAsync(MINUTE_MS - 1);
      await send(part);
    }
    await sender.close();
    expect(await outcome).toBe('abc');
  });

  it.each([
    ['is cut', 200],
    ['stands still', 200],
    ['stands still', 503],
  ])('fails with an error worth a retry if it %s after status %i', async (fate, status) => {
    const { sender, send, outcome } = start(status);
    await send('a');
    await (fate === 'is cut' ? sender.abort(new Error()) : vi.advanceTimersByTimeAsync(MINUTE_MS));
    expect(await outcome).toBeInstanceOf(UnreachableError);
  });
});
