import type { ServerEvent, ServerEvents } from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../../domain/access';
import type { Devices } from '../../infrastructure/accounts/sessions.repository';
import { ProcessBus } from '../../infrastructure/realtime/process-bus';

/** A signed-in socket on this process. */
export interface Connection {
  readonly caller: Caller;
  send(frame: string): void;
  close(reason: 'unauthenticated' | 'unavailable'): void;
}

type Delivery = { userIds: readonly string[]; frame: string; exceptSessionId?: string };
type Notice = Delivery | { disconnect: Devices };

/** Reaches users' open sockets, on whichever process they are. */
@Injectable()
export class Realtime {
  private readonly connections = new Map<string, Set<Connection>>();

  constructor(private readonly bus: ProcessBus) {
    bus.on('message', (notice) => this.apply(notice as Notice));
    // A client catches up when it reconnects, so closing its socket makes up for lost events.
    bus.on('gap', () => {
      for (const ofUser of this.connections.values()) {
        for (const connection of ofUser) connection.close('unavailable');
      }
    });
  }

  /** False while events from other processes would be missed. */
  get isListening(): boolean {
    return this.bus.isConnected;
  }

  /** Local sockets get it at once. Resolves when the other processes are told; never rejects. */
  publish<E extends ServerEvent>(
    userIds: readonly string[],
    event: E,
    data: ServerEvents[E],
    exceptSessionId?: string,
  ): Promise<void> {
    return this.spread({ userIds, frame: JSON.stringify({ event, data }), exceptSessionId });
  }

  disconnect(devices: Devices): Promise<void> {
    return this.spread({ disconnect: devices });
  }

  add(connection: Connection): void {
    const { userId } = connection.caller;
    this.connections.set(
      userId,
      (this.connections.get(userId) ?? new Set<Connection>()).add(connection),
    );
  }

  remove(connection: Connection): void {
    const { userId } = connection.caller;
    const ofUser = this.connections.get(userId);
    ofUser?.delete(connection);
    if (ofUser?.size === 0) this.connections.delete(userId);
  }

  private spread(notice: Notice): Promise<void> {
    this.apply(notice);
    return this.bus.send(notice);
  }

  private apply(notice: Notice): void {
    if ('disconnect' in notice) this.close(notice.disconnect);
    else this.deliver(notice);
  }

  private deliver({ userIds, frame, exceptSessionId }: Delivery): void {
    for (const userId of userIds) {
      for (const connection of this.connections.get(userId) ?? []) {
        if (connection.caller.sessionId !== exceptSessionId) connection.send(frame);
      }
    }
  }

  private close({ userId, only, except }: Devices): void {
    for (const connection of this.connections.get(userId) ?? []) {
      const { sessionId } = connection.caller;
      if (sessionId === (only ?? sessionId) && sessionId !== except)
        connection.close('unauthenticated');
    }
  }
}
