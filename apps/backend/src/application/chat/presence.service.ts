import { HEARTBEAT_EVERY_MS, OFFLINE_AFTER_MS, SECOND_MS } from '@glomera/shared';
import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { Clock } from '../../domain/clock';
import { Log } from '../../domain/log';
import { PresenceRepository } from '../../infrastructure/chat/presence.repository';
import { Realtime, type Connection } from '../realtime/realtime';

const ROUND_EVERY_MS = SECOND_MS / 2;
/** A round looks this far ahead, so that nobody stays online past the limit until the next one. */
const LOOK_AHEAD_MS = 1.5 * ROUND_EVERY_MS;

/**
 * A heartbeat only touches memory. Each round stores those of this process in one statement, then
 * announces everyone who came or went, also on a process that has died.
 */
@Injectable()
export class PresenceService implements OnModuleDestroy {
  /** By user and socket: the last heartbeat. */
  private readonly heard = new Map<string, Map<Connection, number>>();
  /** By user: when they were last seen, until that is stored. */
  private unstored = new Map<string, number>();
  private latestRound = Promise.resolve();
  private isRoundWaiting = false;
  private isStopped = false;
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly presence: PresenceRepository,
    private readonly realtime: Realtime,
    private readonly clock: Clock,
    private readonly log: Log,
  ) {}

  arrive(connection: Connection): Promise<void> {
    this.hear(connection);
    return this.runRound();
  }

  hear(connection: Connection): void {
    const { userId } = connection.caller;
    const now = this.clock.now();
    this.heard.set(userId, (this.heard.get(userId) ?? new Map()).set(connection, now));
    this.unstored.set(userId, now);
  }

  async leave(connection: Connection): Promise<void> {
    const { userId } = connection.caller;
    const sockets = this.heard.get(userId);
    if (!sockets) return;
    const [now, heardAt] = [this.clock.now(), Math.max(...sockets.values())];
    sockets.delete(connection);
    if (sockets.size === 0) this.heard.delete(userId);
    // Someone whose socket went silent was last seen then, not when it was given up.
    this.unstored.set(userId, now - heardAt > HEARTBEAT_EVERY_MS ? heardAt : now);
    await this.runRound();
  }

  onModuleDestroy(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.timer);
    return this.latestRound;
  }

  /** Those who ask while a round runs share the next one. */
  private runRound(): Promise<void> {
    if (!this.isRoundWaiting) {
      this.isRoundWaiting = true;
      this.latestRound = this.latestRound.then(() => this.round());
    }
    return this.latestRound;
  }

  private async round(): Promise<void> {
    this.isRoundWaiting = false;
    clearTimeout(this.timer);
    const silentBefore = this.clock.now() + LOOK_AHEAD_MS - OFFLINE_AFTER_MS;
    try {
      if (this.unstored.size > 0) await this.store(silentBefore);
      await this.presence.turnOver(silentBefore, ({ peerIds, ...presence }) =>
        this.realtime.publish(peerIds, 'presence.changed', presence),
      );
    } catch (error) {
      this.log.failure('Presence could not be updated', error);
    }
    if (!this.isStopped && this.heard.size + this.unstored.size > 0)
      this.timer = setTimeout(() => void this.runRound(), ROUND_EVERY_MS);
  }

  private async store(silentBefore: number): Promise<void> {
    const batch = this.unstored;
    this.unstored = new Map();
    const sightings = [...batch].map(([userId, seenAt]) => {
      const sockets = this.heard.get(userId);
      return { userId, seenAt, heardAt: sockets ? Math.max(...sockets.values()) : null };
    });
    await this.presence.record(sightings, silentBefore).catch((error: unknown) => {
      this.unstored = new Map([...batch, ...this.unstored]);
      throw error;
    });
  }
}
