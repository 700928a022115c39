import { once } from 'node:events';
import {
  ApiError,
  SOCKET_PATH,
  type ClientEvent,
  type ClientEventInput,
  type ClientEventReply,
  type Envelope,
  type ServerEvent,
  type ServerEvents,
  type ServerFrame,
} from '@glomera/shared';
import { WebSocket } from 'ws';

export class TestSocket {
  /** What has arrived and was not yet taken by `next` or `send`. */
  readonly frames: ServerFrame[] = [];
  /** Resolves with the close code. */
  readonly closed: Promise<number>;
  private lastRef = 0;

  private constructor(readonly raw: WebSocket) {
    raw.setMaxListeners(0);
    raw.on('message', (frame: Buffer) => this.frames.push(JSON.parse(frame.toString())));
    raw.on('error', () => undefined);
    this.closed = new Promise((resolve) => raw.once('close', resolve));
  }

  /** Connected, but not signed in. */
  static async open(origin: string, options?: WebSocket.ClientOptions) {
    const socket = new TestSocket(
      new WebSocket(origin.replace('http', 'ws') + SOCKET_PATH, options),
    );
    await once(socket.raw, 'open');
    return socket;
  }

  /** Gives the reply's data, or throws its `ApiError`. */
  async send<E extends ClientEvent>(event: E, data: ClientEventInput<E>) {
    const ref = ++this.lastRef;
    this.raw.send(JSON.stringify({ event, data, ref }));
    const reply = await this.take((frame) => frame.event === 'reply' && frame.ref === ref);
    const envelope = reply as Envelope<ClientEventReply<E>>;
    if (!envelope.success) throw new ApiError(envelope.error);
    return envelope.data;
  }

  /** Takes the oldest such event, waiting for it if need be. */
  async next<E extends ServerEvent>(event: E) {
    return (await this.take((frame) => frame.event === event)) as ServerEvents[E];
  }

  /** The untaken events of one name, after a round trip has let in all that was sent before. */
  async received<E extends ServerEvent>(event: E) {
    this.raw.ping();
    await once(this.raw, 'pong');
    return this.frames
      .filter((frame) => frame.event === event)
      .map((frame) => frame.data as ServerEvents[E]);
  }

  close() {
    this.raw.close();
    return this.closed;
  }

  private async take(matches: (frame: ServerFrame) => boolean): Promise<unknown> {
    for (;;) {
      const index = this.frames.findIndex(matches);
      if (index >= 0) return this.frames.splice(index, 1)[0]!.data;
      if (this.raw.readyState === WebSocket.CLOSED) throw new Error('The socket has closed');
      await Promise.race([once(this.raw, 'message'), this.closed]);
    }
  }
}
