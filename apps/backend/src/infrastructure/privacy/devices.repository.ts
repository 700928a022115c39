import type { Instant, Page, SignedInDevice } from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Caller } from '../../domain/access';
import { readCursor, toPage, type PageQuery } from '../../domain/paging';
import { sessions } from '../accounts/accounts.schema';
import { olderThan } from '../database/columns';
import { Database } from '../database/database';

@Injectable()
export class DevicesRepository {
  constructor(private readonly database: Database) {}

  async list(caller: Caller, query: PageQuery, now: Instant): Promise<Page<SignedInDevice>> {
    const { id, userId, deviceName, createdAt, refreshedAt, locked, expiresAt } = sessions;
    const rows = await this.database.orm
      .select({
        id,
        name: deviceName,
        signedInAt: createdAt,
        lastActiveAt: refreshedAt,
        isExpired: sql<boolean>`${locked} or ${expiresAt} <= ${now}`,
        isCurrent: sql<boolean>`${id} = ${caller.sessionId}`,
      })
      .from(sessions)
      .where(and(eq(userId, caller.userId), olderThan(createdAt, id, readCursor(query.cursor))))
      .orderBy(desc(createdAt), desc(id))
      .limit(query.limit + 1);
    return toPage(rows, query.limit, (device) => [device.signedInAt, device.id]);
  }
}
