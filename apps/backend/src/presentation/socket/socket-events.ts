import {
  ApiError,
  CLIENT_EVENTS,
  type ClientEvent,
  type ClientEventData,
  type ClientEventReply,
} from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import type { Connection } from '../../application/realtime/realtime';
import { validate } from '../validate';

type FeatureEvent = Exclude<ClientEvent, 'auth'>;
type Handler<E extends ClientEvent> = (
  connection: Connection,
  data: ClientEventData<E>,
) => [ClientEventReply<E>] extends [null] ? Promise<void> : Promise<ClientEventReply<E>>;
type AnyHandler = (connection: Connection, data: unknown) => Promise<unknown>;
type Listener = (connection: Connection) => Promise<void>;

/** Where features hook into sockets, from a constructor. One socket's calls never overlap. */
@Injectable()
export class SocketEvents {
  private readonly handlers = new Map<ClientEvent, AnyHandler>();
  private readonly listeners: Record<'connect' | 'disconnect', Listener[]> = {
    connect: [],
    disconnect: [],
  };

  on<E extends FeatureEvent>(event: E, handler: Handler<E>): void {
    this.handlers.set(event, handler as AnyHandler);
  }

  /** Runs before `auth` is answered. */
  onConnect(listener: Listener): void {
    this.listeners.connect.push(listener);
  }

  /** Runs after the socket's last frame, also at shutdown. */
  onDisconnect(listener: Listener): void {
    this.listeners.disconnect.push(listener);
  }

  handle(connection: Connection, event: ClientEvent, data: unknown): Promise<unknown> {
    const handler = this.handlers.get(event);
    if (!handler) throw new ApiError('not_found');
    return handler(connection, validate<unknown>(CLIENT_EVENTS[event].data, data));
  }

  async tell(moment: 'connect' | 'disconnect', connection: Connection): Promise<void> {
    for (const listener of this.listeners[moment]) await listener(connection);
  }
}
