import { addDays, localDay, startOfDay, type Page, type ViewDay } from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../../domain/access';
import type { PageQuery } from '../../domain/paging';
import { toViewDays } from '../../domain/privacy/view-days';
import { RecordViewsRepository } from '../../infrastructure/privacy/record-views.repository';
import { AccessService } from '../access/access.service';
import { ProfileService } from '../accounts/profile.service';

const DAYS_PER_BATCH = 30;

@Injectable()
export class RecordViewsService {
  constructor(
    private readonly views: RecordViewsRepository,
    private readonly access: AccessService,
    private readonly profiles: ProfileService,
  ) {}

  /** A page covers `limit` days, back from the latest read before the cursor, which is a day. */
  async list(caller: Caller, { cursor, limit }: PageQuery): Promise<Page<ViewDay>> {
    const scope = this.access.own(caller);
    const { timeZone } = await this.profiles.read(caller);
    const latest = await this.views.latest(scope, cursor && startOfDay(cursor, timeZone));
    if (!latest) return { items: [], next: null };

    const firstDay = addDays(localDay(latest, timeZone), 1 - limit);
    const from = startOfDay(firstDay, timeZone);
    const [reads, earlier] = await Promise.all([
      this.views.between(scope, from, latest),
      this.views.latest(scope, from),
    ]);
    return { items: toViewDays(reads, timeZone), next: earlier && firstDay };
  }

  async *all(caller: Caller): AsyncIterable<ViewDay[]> {
    let cursor: string | undefined;
    do {
      const { items, next } = await this.list(caller, { cursor, limit: DAYS_PER_BATCH });
      yield items;
      cursor = next ?? undefined;
    } while (cursor);
  }
}
