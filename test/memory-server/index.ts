import type { Server } from '@glomera/mobile/src/platform/ports';
import type { Clock } from '@glomera/shared';
import { serveAccounts } from './accounts';
import { serveChatEvents, serveChatReads, serveChatWrites } from './chat';
import { serveLinks } from './links';
import { PresenceBoard } from './presence';
import { serveRecords } from './records';
import { Threads } from './threads';
import { World } from './world';

interface MemoryServer extends Server {
  /** The last code that was mailed to an address. */
  codeFor(email: string): string;
  /** Does what the real server does as time passes. */
  sweep(): void;
}

/**
 * Accounts, links, records and chat for screen tests, with no network or database.
 * Files, flags, reports and the privacy routes answer `not_found`.
 */
export function createMemoryServer(clock: Clock): MemoryServer {
  const world = new World(clock);
  const presence = new PresenceBoard(world);
  const threads = new Threads(world, presence);
  for (const serve of [serveAccounts, serveLinks, serveRecords]) serve(world);
  for (const serve of [serveChatEvents, serveChatReads, serveChatWrites]) serve(world, threads);

  return {
    url: 'http://memory.test',
    fetch: async (url, init) => world.routes.fetch(url, init),
    connect: (listener) => world.sockets.connect(listener),
    codeFor: (email) => world.mail.get(email) ?? '',
    sweep: () => presence.sweep(),
  };
}
