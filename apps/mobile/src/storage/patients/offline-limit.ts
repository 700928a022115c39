import { DAY_MS, MINUTE_MS, type Clock } from '@glomera/shared';
import { Setting } from '../setting';
import type { Vault } from '../vault';

const KEPT_OFFLINE_MS = 7 * DAY_MS;

const lastContact = new Setting<number | null>('last-contact', null);

/** A device that cannot hear of a link's end keeps its patients for a limited time only. */
export class OfflineLimit {
  private constructor(
    private readonly vault: Vault,
    private readonly clock: Clock,
    private reachedAt: number,
  ) {}

  static async open(vault: Vault, clock: Clock): Promise<OfflineLimit> {
    const reachedAt = await lastContact.get(vault);
    if (reachedAt === null) await lastContact.set(vault, clock.now());
    return new OfflineLimit(vault, clock, reachedAt ?? clock.now());
  }

  isPassed(): boolean {
    return this.clock.now() - this.reachedAt >= KEPT_OFFLINE_MS;
  }

  /** Call it when the server has answered. */
  async restart(): Promise<void> {
    const now = this.clock.now();
    if (Math.abs(now - this.reachedAt) < MINUTE_MS) return;
    this.reachedAt = now;
    await lastContact.set(this.vault, now);
  }
}
