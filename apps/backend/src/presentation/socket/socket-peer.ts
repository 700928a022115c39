import { ApiError, CLIENT_EVENTS, clientFrameSchema, SECOND_MS } from '@glomera/shared';
import type { WebSocket } from 'ws';
import type { SessionsService } from '../../application/accounts/sessions.service';
import type { Connection, Realtime } from '../../application/realtime/realtime';
import type { Log } from '../../domain/log';
import { failureJson, successJson, toFailure } from '../envelope';
import { validate } from '../validate';
import type { SocketEvents } from './socket-events';

const AUTH_WITHIN_MS = 10 * SECOND_MS;
/** Past this many frames in waiting, the socket is not read until they are handled. */
const MOST_WAITING_FRAMES = 32;
/** Past this, the peer is not reading. It is dropped, and catches up when it reconnects. */
const MOST_UNSENT_BYTES = 1024 * 1024;

const CLOSE_CODES = { unauthenticated: 4401, unavailable: 1013, shutdown: 1001 };
const refSchema = clientFrameSchema.pick({ ref: true });

export interface PeerServices {
  sessions: SessionsService;
  realtime: Realtime;
  events: SocketEvents;
  log: Log;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** One socket, from its `auth` frame to its close. Its frames are handled strictly in order. */
export class SocketPeer {
  /** Resolves once the socket has closed and its disconnect listeners have run. */
  readonly finished: Promise<void>;
  private readonly authDeadline = setTimeout(() => this.close('unauthenticated'), AUTH_WITHIN_MS);
  private connection?: Connection;
  private turn = Promise.resolve();
  private waiting = 0;
  private hasAnsweredPing = true;
  private isDismissed = false;

  constructor(
    private readonly socket: WebSocket,
    private readonly services: PeerServices,
  ) {
    socket.on('message', (frame: Buffer) => this.enqueue(frame.toString()));
    socket.on('pong', () => (this.hasAnsweredPing = true));
    // An oversized or broken frame: ws closes the socket with the fitting code.
    socket.on('error', () => undefined);
    this.finished = new Promise((resolve) => socket.once('close', () => resolve(this.leave())));
  }

  close(reason: keyof typeof CLOSE_CODES): void {
    this.isDismissed = true;
    this.socket.close(CLOSE_CODES[reason], reason);
  }

  /** Drops a peer that ignored the last ping, or whose sign-in has ended unannounced. */
  async inspect(): Promise<void> {
    if (!this.hasAnsweredPing) return this.socket.terminate();
    this.hasAnsweredPing = false;
    this.socket.ping();
    const caller = this.connection?.caller;
    if (caller && !(await this.services.sessions.isSignedIn(caller))) this.close('unauthenticated');
  }

  private send(frame: string): void {
    if (this.socket.bufferedAmount > MOST_UNSENT_BYTES) this.socket.terminate();
    else this.socket.send(frame);
  }

  private enqueue(text: string): void {
    if (++this.waiting === MOST_WAITING_FRAMES) this.socket.pause();
    this.turn = this.turn.then(async () => {
      if (!this.isDismissed) await this.answer(parseJson(text));
      if (--this.waiting === 0 && this.socket.isPaused) this.socket.resume();
    });
  }

  private async answer(frame: unknown): Promise<void> {
    const ref = refSchema.safeParse(frame).data?.ref;
    const reply = (envelope: string): void =>
      this.send(`{"event":"reply",${ref === undefined ? '' : `"ref":${ref},`}"data":${envelope}}`);
    const isFirst = !this.connection;
    try {
      reply(successJson(await this.handle(frame)));
    } catch (error) {
      const failure = toFailure(error, this.services.log);
      reply(failureJson(failure));
      const isOurFault = failure.code === 'unavailable' || failure.code === 'internal';
      if (isFirst) this.close(isOurFault ? 'unavailable' : 'unauthenticated');
    }
  }

  private handle(frame: unknown): Promise<unknown> {
    const { event, data } = validate(clientFrameSchema, frame);
    if (event === 'auth') return this.join(validate(CLIENT_EVENTS.auth.data, data).accessToken);
    if (!this.connection) throw new ApiError('unauthenticated');
    return this.services.events.handle(this.connection, event, data);
  }

  /** The socket belongs to the sign-in from here on, so it outlives the token that opened it. */
  private async join(accessToken: string): Promise<void> {
    const { sessions, realtime, events } = this.services;
    if (this.connection) throw new ApiError('invalid_input');
    const caller = await sessions.authenticate(accessToken);
    if (!realtime.isListening) throw new ApiError('unavailable');
    clearTimeout(this.authDeadline);
    this.connection = {
      caller,
      send: (frame) => this.send(frame),
      close: (reason) => this.close(reason),
    };
    realtime.add(this.connection);
    // A sign-out that was announced during the first check found no socket to close.
    if (!(await sessions.isSignedIn(caller))) throw new ApiError('unauthenticated');
    await events.tell('connect', this.connection);
  }

  private async leave(): Promise<void> {
    const { realtime, events, log } = this.services;
    clearTimeout(this.authDeadline);
    await this.turn;
    if (!this.connection) return;
    realtime.remove(this.connection);
    await events
      .tell('disconnect', this.connection)
      .catch((error: unknown) => log.failure('A disconnect listener failed', error));
  }
}
