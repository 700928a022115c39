import type { RecordKind, SyncRecord } from '@glomera/shared';
import {
  Injectable,
  type OnApplicationBootstrap,
  type OnApplicationShutdown,
} from '@nestjs/common';
import type { PatientScope } from '../../domain/access';
import { Log } from '../../domain/log';
import { Jobs } from '../../infrastructure/jobs/jobs';
import { RecordBacklogRepository } from '../../infrastructure/records/record-backlog.repository';
import { AccessService } from '../access/access.service';

interface RecordListener {
  kinds: readonly RecordKind[];
  /** Narrows the writes that are worth a call. Others of its kinds may still come along. */
  wakesOn?(record: SyncRecord, before: SyncRecord | undefined): boolean;
  /** Gets records as they now stand, at least once. A patient's calls never overlap. */
  handle(scope: PatientScope, records: SyncRecord[]): Promise<void>;
}

/**
 * Lets features react to written records. The write itself notes that listeners are owed a call,
 * so a process that dies after the commit leaves the call to the next sweep.
 */
@Injectable()
export class RecordListeners implements OnApplicationBootstrap, OnApplicationShutdown {
  private readonly listeners: RecordListener[] = [];
  private readonly queued = new Set<string>();
  private idle = Promise.resolve();

  constructor(
    private readonly backlog: RecordBacklogRepository,
    private readonly access: AccessService,
    private readonly log: Log,
    jobs: Jobs,
  ) {
    jobs.every('minute', 'sweep_record_backlog', () => this.catchUp());
  }

  add(listener: RecordListener): void {
    this.listeners.push(listener);
  }

  areWokenBy(record: SyncRecord, before: SyncRecord | undefined): boolean {
    return this.listeners.some(
      (listener) =>
        listener.kinds.includes(record.kind) && (listener.wakesOn?.(record, before) ?? true),
    );
  }

  /** Patients take turns, since a turn holds a connection while its listeners need others. */
  wake(patientId: string): void {
    if (this.queued.has(patientId)) return;
    this.queued.add(patientId);
    this.idle = this.idle
      .then(() => (this.queued.delete(patientId) ? this.deliver(patientId) : undefined))
      .catch((error: unknown) => this.log.failure('A record listener failed', error));
  }

  /** Resolves when all that is owed so far has been tried. */
  async catchUp(): Promise<void> {
    await this.wakeAll();
    await this.idle;
  }

  onApplicationBootstrap(): Promise<void> {
    return this.wakeAll();
  }

  onApplicationShutdown(): Promise<void> {
    this.queued.clear();
    return this.idle;
  }

  private async wakeAll(): Promise<void> {
    for (const patientId of await this.backlog.patientIds()) this.wake(patientId);
  }

  private async deliver(patientId: string): Promise<void> {
    const scope = this.access.system(patientId);
    const kinds = this.listeners.flatMap((listener) => listener.kinds);
    const hasMore = await this.backlog.take(patientId, kinds, (changed) =>
      this.call(scope, changed),
    );
    // A patient who has written again meanwhile waits for their next turn.
    if (hasMore && !this.queued.has(patientId)) await this.deliver(patientId);
  }

  /** One listener's failure keeps the records owed, but does not keep them from the others. */
  private async call(scope: PatientScope, changed: SyncRecord[]): Promise<void> {
    const results = await Promise.allSettled(
      this.listeners.map(async (listener) => {
        const records = changed.filter((record) => listener.kinds.includes(record.kind));
        if (records.length > 0) await listener.handle(scope, records);
      }),
    );
    const failed = results.find((result) => result.status === 'rejected');
    if (failed) throw failed.reason;
  }
}
