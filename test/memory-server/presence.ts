import type { Caller } from '@glomera/dev/stand-ins/in-process-sockets';
import { OFFLINE_AFTER_MS, type Presence } from '@glomera/shared';
import type { World } from './world';

/** Who is online. It keeps no timer: silence is noticed by `sweep`. */
export class PresenceBoard {
  private readonly heardAt = new Map<Caller, number>();
  private readonly known = new Map<string, Presence>();

  constructor(private readonly world: World) {
    const { sockets, clock } = world;
    const hear = (caller: Caller): null => {
      this.heardAt.set(caller, clock.now());
      this.see(caller);
      return null;
    };
    sockets.on('presence.heartbeat', hear);
    sockets.callers.on('arrived', hear);
    sockets.callers.on('left', (caller) => {
      this.heardAt.delete(caller);
      if (this.of(caller.userId).online) this.see(caller);
    });
  }

  of(userId: string): Presence {
    return this.known.get(userId) ?? { userId, online: false, lastSeenAt: null, revision: 0 };
  }

  sweep(): void {
    const { clock, sockets } = this.world;
    const heard = [...this.heardAt].filter(([, at]) => clock.now() - at < OFFLINE_AFTER_MS);
    for (const [userId, before] of this.known) {
      const online = heard.some(([caller]) => caller.userId === userId);
      if (online === before.online) continue;
      this.known.set(userId, { ...before, online, revision: before.revision + 1 });
      sockets.emit(this.world.peerIds(userId), 'presence.changed', this.of(userId));
    }
  }

  private see({ userId }: Caller): void {
    this.known.set(userId, { ...this.of(userId), lastSeenAt: this.world.now() });
    this.sweep();
  }
}
