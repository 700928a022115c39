import type { Message, Page } from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import { and, between, desc, eq, inArray, lt, sql, type SQL } from 'drizzle-orm';
import type { LinkScope, PatientScope } from '../../domain/access';
import { readCursor, toPage, type PageQuery } from '../../domain/paging';
import { olderThan } from '../database/columns';
import { Database } from '../database/database';
import { doctorLinks } from '../links/links.schema';
import { messages } from './chat.schema';

const { threadId, id, position, changeId, sentAt } = messages;

@Injectable()
export class MessagesRepository {
  constructor(private readonly database: Database) {}

  /** The messages whose last change is after `afterId` and no later than `upToId`. */
  changed(
    { linkId }: LinkScope,
    { afterId, upToId, limit }: { afterId: number; upToId: number; limit: number },
  ): Promise<Message[]> {
    const wanted = and(eq(threadId, linkId), between(changeId, afterId + 1, upToId));
    return this.database.orm.select().from(messages).where(wanted).orderBy(changeId).limit(limit);
  }

  async page({ linkId }: LinkScope, { cursor, limit }: PageQuery): Promise<Page<Message>> {
    const rows = await this.database.orm
      .select()
      .from(messages)
      .where(and(eq(threadId, linkId), cursor ? lt(position, Number(cursor)) : undefined))
      .orderBy(desc(position))
      .limit(limit + 1);
    const items = rows.slice(0, limit);
    return { items, next: rows.length > limit ? String(items.at(-1)?.position) : null };
  }

  /** Those of one link, or with the patient's own scope those of every link they ever had. */
  async instructions(scope: PatientScope | LinkScope, query: PageQuery): Promise<Page<Message>> {
    const isInstruction = sql`${messages.kind} = 'instruction'`;
    const rows = await this.database.orm
      .select()
      .from(messages)
      .where(
        and(isInstruction, this.within(scope), olderThan(sentAt, id, readCursor(query.cursor))),
      )
      .orderBy(desc(sentAt), desc(id))
      .limit(query.limit + 1);
    return toPage(rows, query.limit, (message) => [message.sentAt, message.id]);
  }

  private within(scope: PatientScope | LinkScope): SQL {
    if ('linkId' in scope) return eq(threadId, scope.linkId);
    const links = this.database.orm.select({ id: doctorLinks.id }).from(doctorLinks);
    return inArray(threadId, links.where(eq(doctorLinks.patientId, scope.patientId)));
  }
}
