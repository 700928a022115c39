import type { Flag, Instant, Page, ReviewedFlag } from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import { and, desc, eq } from 'drizzle-orm';
import type { LinkScope, PatientScope } from '../../domain/access';
import { readCursor, toPage, type PageQuery } from '../../domain/paging';
import type { Memory } from '../../domain/patients/assessment';
import { olderThan } from '../database/columns';
import { Database, type Queries } from '../database/database';
import { doctorLinks } from '../links/links.schema';
import { assessments, reviewedFlags } from './patients.schema';

@Injectable()
export class ReviewsRepository {
  constructor(private readonly database: Database) {}

  async memory({ linkId }: LinkScope, { orm }: Queries): Promise<Memory | undefined> {
    const [row] = await orm
      .select({ memory: assessments.memory })
      .from(assessments)
      .where(eq(assessments.linkId, linkId));
    return row?.memory;
  }

  /** Moves a flag from the open ones in `memory` to the reviewed ones. */
  async close(
    { linkId }: LinkScope,
    { memory, flag, reviewedAt }: { memory: Memory; flag: Flag; reviewedAt: Instant },
    { orm }: Queries,
  ): Promise<void> {
    const flags = memory.flags.filter(({ id }) => id !== flag.id);
    await orm
      .update(assessments)
      .set({ memory: { ...memory, flags } })
      .where(eq(assessments.linkId, linkId));
    await orm.insert(reviewedFlags).values({ id: flag.id, linkId, reviewedAt, flag });
  }

  /** Those reviewed under the patient's active link. */
  async list({ patientId }: PatientScope, query: PageQuery): Promise<Page<ReviewedFlag>> {
    const { id, linkId, flag, reviewedAt } = reviewedFlags;
    const rows = await this.database.orm
      .select({ flag, reviewedAt })
      .from(reviewedFlags)
      .innerJoin(doctorLinks, eq(doctorLinks.id, linkId))
      .where(
        and(
          eq(doctorLinks.patientId, patientId),
          eq(doctorLinks.status, 'active'),
          olderThan(reviewedAt, id, readCursor(query.cursor)),
        ),
      )
      .orderBy(desc(reviewedAt), desc(id))
      .limit(query.limit + 1);
    const flags = rows.map((row) => ({ ...row.flag, reviewedAt: row.reviewedAt }));
    return toPage(flags, query.limit, (each) => [each.reviewedAt, each.id]);
  }
}
