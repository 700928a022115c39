import { HEARTBEAT_EVERY_MS, type Presence } from '@glomera/shared';
import { createStore } from 'zustand/vanilla';
import type { SocketClient } from '../../api/socket-client';
import type { Unsubscribe } from '../../platform/ports';

/** Tells the server that this device is here, and keeps who else is. */
export class PresenceTracker {
  /** By user. Emptied when the socket drops, since nothing is known from then on. */
  readonly peers = createStore<Record<string, Presence | undefined>>(() => ({}));

  report(reports: Presence[]): void {
    const known = this.peers.getState();
    const news = reports.filter(
      ({ userId, revision }) => revision >= (known[userId]?.revision ?? 0),
    );
    this.peers.setState(Object.fromEntries(news.map((each) => [each.userId, each])));
  }

  follow(socket: SocketClient): Unsubscribe[] {
    let heartbeats: ReturnType<typeof setInterval> | undefined;
    // An unanswered heartbeat makes the socket reconnect by itself.
    const beat = (): void => void socket.send('presence.heartbeat', {}).catch(() => undefined);
    return [
      socket.on('presence.changed', (presence) => this.report([presence])),
      socket.connected.subscribe((connected) => {
        clearInterval(heartbeats);
        if (connected) heartbeats = setInterval(beat, HEARTBEAT_EVERY_MS);
        else this.peers.setState({}, true);
      }),
      () => clearInterval(heartbeats),
    ];
  }
}
