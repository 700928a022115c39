import {
  SECOND_MS,
  type ClientEvent,
  type ClientEventInput,
  type ClientEventReply,
  type Envelope,
  type ServerEvents,
  type ServerFrame,
} from '@glomera/shared';
import mitt from 'mitt';
import { createStore } from 'zustand/vanilla';
import { backoffMs } from '../domain/backoff';
import type { Server, SocketConnection, Unsubscribe } from '../platform/ports';
import type { ApiClient } from './api-client';
import { UnreachableError, unwrap } from './http-client';

const REPLY_TIMEOUT_MS = 15 * SECOND_MS;

type Events = { [E in keyof ServerEvents]: ServerEvents[E] };

/** One authenticated socket that reconnects for as long as it is wanted. */
export class SocketClient {
  /** True once authenticated. Events sent while it was false were missed: catch up then. */
  readonly connected = createStore<boolean>(() => false);

  private readonly events = mitt<Events>();
  private readonly awaitedReplies = new Map<number, (reply: Envelope<unknown> | null) => void>();
  private connection: SocketConnection | null = null;
  private isWanted = false;
  private failures = 0;
  private lastRef = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly server: Server,
    private readonly api: ApiClient,
  ) {}

  /** Connects now, also in the middle of a backoff. */
  open(): void {
    this.isWanted = true;
    if (!this.connection) this.connect();
  }

  close(): void {
    this.isWanted = false;
    this.drop();
  }

  /** Gives the connection up for dead. A wanted socket tries again. */
  drop(): void {
    const { connection } = this;
    this.connection = null;
    clearTimeout(this.timer);
    if (this.isWanted) this.timer = setTimeout(() => this.connect(), backoffMs(++this.failures));
    connection?.close();
    this.awaitedReplies.forEach((settle) => settle(null));
    this.connected.setState(false);
  }

  on<E extends keyof Events>(event: E, listener: (data: Events[E]) => void): Unsubscribe {
    this.events.on(event, listener);
    return () => this.events.off(event, listener);
  }

  /** Resolves with the server's reply. Throws `UnreachableError` if the socket is down or drops. */
  async send<E extends ClientEvent>(
    event: E,
    data: ClientEventInput<E>,
  ): Promise<ClientEventReply<E>> {
    const connection = this.connected.getState() ? this.connection : null;
    return this.exchange(connection, event, data) as Promise<ClientEventReply<E>>;
  }

  private connect(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.drop(), REPLY_TIMEOUT_MS);
    const connection = this.server.connect({
      onOpen: () => void this.authenticate(connection),
      onFrame: (text) => {
        if (this.connection === connection) this.receive(JSON.parse(text) as ServerFrame);
      },
      onClose: () => {
        if (this.connection === connection) this.drop();
      },
    });
    this.connection = connection;
  }

  private async authenticate(connection: SocketConnection): Promise<void> {
    const isAccepted = await this.api
      .authorized((accessToken) => this.exchange(connection, 'auth', { accessToken }))
      .then(
        () => true,
        () => false,
      );
    if (this.connection !== connection) return;
    if (!isAccepted) return this.drop();
    clearTimeout(this.timer);
    this.failures = 0;
    this.connected.setState(true);
  }

  private async exchange(
    connection: SocketConnection | null,
    event: ClientEvent,
    data: unknown,
  ): Promise<unknown> {
    if (!connection || connection !== this.connection) throw new UnreachableError();
    const ref = ++this.lastRef;
    // A dead connection can look open for minutes, and only a missing reply gives it away.
    const timeout = setTimeout(() => this.drop(), REPLY_TIMEOUT_MS);
    const reply = await new Promise<Envelope<unknown> | null>((settle) => {
      this.awaitedReplies.set(ref, settle);
      connection.send(JSON.stringify({ event, data, ref }));
    }).finally(() => {
      clearTimeout(timeout);
      this.awaitedReplies.delete(ref);
    });
    if (!reply) throw new UnreachableError();
    return unwrap(reply);
  }

  private receive(frame: ServerFrame): void {
    if (frame.event !== 'reply') this.events.emit(frame.event, frame.data);
    else if (frame.ref !== undefined) this.awaitedReplies.get(frame.ref)?.(frame.data);
  }
}
