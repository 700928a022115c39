import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import type { Caller } from '../../domain/access';
import { Log } from '../../domain/log';
import { LinksRepository } from '../../infrastructure/links/links.repository';
import { Realtime } from '../realtime/realtime';

const GATHER_MS = 50;

/** Sends one `records.changed` for a patient's burst of writes, after they are committed. */
@Injectable()
export class RecordAnnouncer implements OnApplicationShutdown {
  /** By patient: the one device that wrote, and so needs no telling, if it was only one. */
  private readonly soleWriters = new Map<string, string | undefined>();
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly links: LinksRepository,
    private readonly realtime: Realtime,
    private readonly log: Log,
  ) {}

  note({ userId, sessionId }: Caller): void {
    const isSole = !this.soleWriters.has(userId) || this.soleWriters.get(userId) === sessionId;
    this.soleWriters.set(userId, isSole ? sessionId : undefined);
    this.timer ??= setTimeout(() => void this.flush(), GATHER_MS);
  }

  onApplicationShutdown(): Promise<void> {
    return this.flush();
  }

  private async flush(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    const announced = [...this.soleWriters].map(async ([patientId, writer]) => {
      const audience = [patientId, ...(await this.links.activePeerIds(patientId))];
      await this.realtime.publish(audience, 'records.changed', { patientId }, writer);
    });
    this.soleWriters.clear();
    await Promise.all(announced).catch((error: unknown) =>
      this.log.failure('Changed records could not be announced', error),
    );
  }
}
