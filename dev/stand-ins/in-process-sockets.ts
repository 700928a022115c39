import type { SocketConnection, SocketListener } from '@glomera/mobile/src/platform/ports';
import {
  ApiError,
  CLIENT_EVENTS,
  clientFrameSchema,
  type ClientEvent,
  type ClientEventData,
  type ClientEventReply,
  type ServerEvent,
  type ServerEvents,
} from '@glomera/shared';
import mitt from 'mitt';
import { envelopeOf } from './envelope';

/** One signed-in device. */
export interface Caller {
  userId: string;
}

interface Socket {
  caller?: Caller;
  deliver(frame: object): void;
  close(): void;
}

type Handler<E extends ClientEvent> = (
  caller: Caller,
  data: ClientEventData<E>,
) => ClientEventReply<E>;

/** Stands in for the server's WebSockets: the same frames and event names, with no network. */
export class InProcessSockets {
  readonly callers = mitt<{ arrived: Caller; left: Caller }>();
  private readonly sockets = new Set<Socket>();
  private readonly handlers = new Map<ClientEvent, (caller: Caller, data: never) => unknown>();

  constructor(private readonly authenticate: (accessToken: string) => Caller) {}

  on<E extends Exclude<ClientEvent, 'auth'>>(event: E, handler: Handler<E>): void {
    this.handlers.set(event, handler);
  }

  emit<E extends ServerEvent>(userIds: string[], event: E, data: ServerEvents[E]): void {
    for (const { caller, deliver } of this.sockets)
      if (caller && userIds.includes(caller.userId)) deliver({ event, data });
  }

  disconnect(caller: Caller): void {
    for (const socket of this.sockets) if (socket.caller === caller) socket.close();
  }

  /** As on a network, the listener never hears anything before the call that caused it returns. */
  connect(listener: SocketListener): SocketConnection {
    const later = (tell: () => void): void => void Promise.resolve().then(tell);
    const socket: Socket = {
      deliver(frame) {
        const text = JSON.stringify(frame);
        later(() => listener.onFrame(text));
      },
      close: () => {
        if (!this.sockets.delete(socket)) return;
        if (socket.caller) this.callers.emit('left', socket.caller);
        later(listener.onClose);
      },
    };
    this.sockets.add(socket);
    later(listener.onOpen);
    return { send: (text) => this.answer(socket, text), close: socket.close };
  }

  private answer(socket: Socket, text: string): void {
    if (!this.sockets.has(socket)) return;
    const { event, data, ref } = clientFrameSchema.parse(JSON.parse(text));
    const reply = envelopeOf(() => this.handle(socket, event, data));
    socket.deliver({ event: 'reply', ref, data: reply });
    if (!socket.caller) socket.close();
  }

  private handle(socket: Socket, event: ClientEvent, data: unknown): unknown {
    if (event === 'auth') {
      socket.caller = this.authenticate(CLIENT_EVENTS.auth.data.parse(data).accessToken);
      return this.callers.emit('arrived', socket.caller);
    }
    const handler = this.handlers.get(event);
    if (!socket.caller) throw new ApiError('unauthenticated');
    if (!handler) throw new ApiError('not_found');
    return handler(socket.caller, CLIENT_EVENTS[event].data.parse(data) as never);
  }
}
