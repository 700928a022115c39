import { toInstant, type Proof } from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../../domain/access';
import { Clock } from '../../domain/clock';
import { Log } from '../../domain/log';
import { AttachmentsRepository } from '../../infrastructure/attachments/attachments.repository';
import { Jobs } from '../../infrastructure/jobs/jobs';
import { DeletionsRepository } from '../../infrastructure/privacy/deletions.repository';
import { LinksService } from '../links/links.service';
import { Realtime } from '../realtime/realtime';
import { OwnerCheck } from './owner-check';

@Injectable()
export class DeletionService {
  constructor(
    private readonly deletions: DeletionsRepository,
    private readonly attachments: AttachmentsRepository,
    private readonly owner: OwnerCheck,
    private readonly links: LinksService,
    private readonly realtime: Realtime,
    private readonly clock: Clock,
    private readonly log: Log,
    jobs: Jobs,
  ) {
    // The user's row is deleted last, so a purge that was cut short is found again.
    jobs.every('minute', 'purge_accounts', () => this.purgeAll());
  }

  async request(caller: Caller, proof: Proof, address: string): Promise<void> {
    const { userId } = caller;
    await this.owner.demand(caller, proof, address);
    const ended = await this.deletions.close(userId, toInstant(this.clock.now()));
    await Promise.all([this.realtime.disconnect({ userId }), this.links.announce(ended)]);
  }

  private async purgeAll(): Promise<void> {
    for (const { id } of await this.deletions.awaitingPurge()) {
      try {
        await this.attachments.purge(id);
        await this.deletions.purge(id);
      } catch (error) {
        this.log.failure('An account could not be purged yet', error);
      }
    }
  }
}
