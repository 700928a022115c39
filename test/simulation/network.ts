import { once } from 'node:events';
import { TestSocket, type TestApi } from '@glomera/backend/test';
import { SECOND_MS } from '@glomera/shared';
import { RecordAnnouncer } from '../../apps/backend/src/application/records/record-announcer';
import type { Server, SocketListener } from '../../apps/mobile/src/platform/ports';
import type { Dice } from './dice';
import type { Timeline } from './timeline';

/** Longer than the app waits for a reply, so a request can arrive after its own retry. */
export const LONGEST_DELAY_MS = 70 * SECOND_MS;
const MOST_REQUESTS = 1500;
/** The server sends these in its own time, and no record or message depends on them. */
const UNTIMED_EVENTS = ['presence.changed', 'worklist.changed'];

/** What lies between the phones and the real server. */
export class Network {
  /** How likely each kind of fault is, for each request or frame. */
  faultRate = 0;
  requestCount = 0;
  readonly sockets = new Set<SimulatedSocket>();

  constructor(
    readonly api: TestApi,
    readonly timeline: Timeline,
    private readonly dice: Dice,
  ) {}

  fails(fault: string) {
    const isFailing = this.dice.chance(this.faultRate);
    if (isFailing) this.timeline.tell(`  ${fault}`);
    return isFailing;
  }

  latency(what: string) {
    return this.dice.between(10, this.fails(`${what} is delayed`) ? LONGEST_DELAY_MS : 300);
  }

  /** Puts on their way all the events that the server's last action caused. */
  async forwardEvents() {
    await this.api.get(RecordAnnouncer).onApplicationShutdown();
    await Promise.all([...this.sockets].map((socket) => socket.drain()));
    this.sockets.forEach((socket) => socket.forward());
  }
}

/** Frames keep their order, as on TCP. It can be slow, break, or die while it looks open. */
class SimulatedSocket {
  private real?: TestSocket;
  private isDead = false;
  private readonly freeAt = { up: 0, down: 0 };

  constructor(
    private readonly network: Network,
    readonly line: Line,
    private readonly listener: SocketListener,
  ) {
    this.carry('up', async () => {
      if (!line.isOnline) return this.close();
      this.real = await TestSocket.open(line.url);
      network.sockets.add(this);
      this.toPhone(() => listener.onOpen());
    });
  }

  send(frame: string) {
    this.carry('up', async () => {
      const { raw, frames, closed } = this.real!;
      raw.send(frame);
      while (raw.readyState !== raw.CLOSED && !frames.some(({ event }) => event === 'reply'))
        await Promise.race([once(raw, 'message'), closed]);
      await this.network.forwardEvents();
    });
  }

  close() {
    const { timeline } = this.network;
    this.die();
    timeline.after(0, () => timeline.onPhone(() => this.listener.onClose()));
  }

  drain() {
    return Promise.race([this.real!.received('reply'), this.real!.closed]);
  }

  forward() {
    const { raw, frames } = this.real!;
    for (const frame of frames.splice(0)) {
      if (!UNTIMED_EVENTS.includes(frame.event))
        this.toPhone(() => this.listener.onFrame(JSON.stringify(frame)));
    }
    if (raw.readyState === raw.CLOSED && this.network.sockets.delete(this))
      this.toPhone(() => this.listener.onClose());
  }

  private die() {
    this.isDead = true;
    this.network.sockets.delete(this);
    this.real?.raw.terminate();
  }

  private toPhone(work: () => void) {
    this.carry('down', () => this.network.timeline.onPhone(work));
  }

  private carry(way: 'up' | 'down', arrive: () => unknown) {
    const { network, line, freeAt } = this;
    const now = network.timeline.clock.now();
    freeAt[way] = Math.max(freeAt[way], now + network.latency(`${line.name}: a frame`));
    network.timeline.after(freeAt[way] - now, () => {
      if (this.isDead) return;
      if (!network.fails(`${line.name}: the socket breaks`)) return arrive();
      return way === 'up' ? this.close() : this.die();
    });
  }
}

/** One phone's way to the server. */
export class Line implements Server {
  readonly url: string;
  isOnline = true;

  constructor(
    private readonly network: Network,
    readonly name: string,
  ) {
    this.url = network.api.url;
  }

  fetch(url: string, { signal, ...request }: RequestInit) {
    const { network } = this;
    const { timeline } = network;
    const what = `${this.name}: ${request.method} ${new URL(url).pathname.replace(/[\w-]{36}/g, ':id')}`;
    network.requestCount += 1;

    return new Promise<Response>((resolve, reject) => {
      const fail = () => reject(new TypeError('Network request failed'));
      const answer = (settle) =>
        timeline.after(network.latency(`${what}: its reply`), () => timeline.onPhone(settle));
      const deliver = (onReply) =>
        timeline.after(network.latency(what), async () => {
          if (network.requestCount > MOST_REQUESTS)
            throw new Error('The phones never come to rest');
          const response = await fetch(url, request);
          const text = await response.text();
          timeline.tell(`  ${what} ${response.status}`);
          if (request.method !== 'GET') await network.forwardEvents();
          onReply({ text: async () => text });
        });

      signal?.addEventListener('abort', fail);
      if (!this.isOnline) return fail();
      if (network.fails(`${what} is dropped`)) return answer(fail);
      if (network.fails(`${what} is repeated`)) deliver(() => undefined);
      const isLost = network.fails(`${what} loses its reply`);
      deliver((reply) => answer(() => (isLost || !this.isOnline ? fail() : resolve(reply))));
    });
  }

  connect(listener: SocketListener) {
    return new SimulatedSocket(this.network, this, listener);
  }

  cutSockets() {
    this.network.sockets.forEach((socket) => socket.line === this && socket.close());
  }
}
