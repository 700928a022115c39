import { randomBytes } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import { zipStream } from './zip';

it('reads little ahead of a slow download, and stops when it is dropped', async () => {
  const [chunk, log] = [randomBytes(64 * 1024), { failure: vi.fn() }];
  const source = { chunks: 0, isClosed: false };
  async function* endless() {
    try {
      for (; ; source.chunks++) yield chunk;
    } finally {
      source.isClosed = true;
    }
  }
  async function* entries() {
    yield { path: 'endless', content: endless() };
  }

  let received = 0;
  for await (const part of zipStream(entries(), new Date(), log)) {
    received += part.length;
    if (received > 50 * chunk.length) break;
  }
  await expect.poll(() => source.isClosed).toBe(true);
  expect(source.chunks).toBeLessThan(80);
  expect(log.failure).not.toHaveBeenCalled();
});
