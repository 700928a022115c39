import { ApiError, toInstant, type Flag, type Page, type ReviewedFlag } from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../../domain/access';
import { Clock } from '../../domain/clock';
import type { PageQuery } from '../../domain/paging';
import { ReviewsRepository } from '../../infrastructure/patients/reviews.repository';
import { AccessService } from '../access/access.service';
import { Assessor } from './assessor';

@Injectable()
export class ReviewsService {
  constructor(
    private readonly access: AccessService,
    private readonly assessor: Assessor,
    private readonly reviews: ReviewsRepository,
    private readonly clock: Clock,
  ) {}

  /** A flag that is no longer open is let pass, so that a review can be repeated. */
  async review(
    caller: Caller,
    patientId: string,
    seen: Pick<Flag, 'id' | 'revision'>,
  ): Promise<void> {
    const scope = await this.access.linked(caller, patientId);
    await this.assessor.after(scope, async (transaction) => {
      const memory = await this.reviews.memory(scope, transaction);
      const flag = memory?.flags.find(({ id }) => id === seen.id);
      if (!memory || !flag) return;
      if (flag.revision !== seen.revision) throw new ApiError('flag_changed');
      const reviewedAt = toInstant(this.clock.now());
      await this.reviews.close(scope, { memory, flag, reviewedAt }, transaction);
    });
  }

  async list(caller: Caller, patientId: string, query: PageQuery): Promise<Page<ReviewedFlag>> {
    return this.reviews.list(await this.access.read(caller, patientId, 'overview'), query);
  }
}
