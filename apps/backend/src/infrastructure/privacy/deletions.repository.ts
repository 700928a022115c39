import { toInstant, type Instant } from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import { and, eq, inArray, isNotNull, ne } from 'drizzle-orm';
import { users } from '../accounts/accounts.schema';
import { SessionsRepository } from '../accounts/sessions.repository';
import { threads } from '../chat/chat.schema';
import { Database } from '../database/database';
import { LinksRepository, type LinkChange } from '../links/links.repository';
import { doctorLinks } from '../links/links.schema';
import { assessments } from '../patients/patients.schema';
import { records } from '../records/records.schema';

/** Takes over a purged doctor's threads, so that their patients keep what they wrote and sent. */
const NOBODY = {
  id: '00000000-0000-0000-0000-000000000000',
  role: 'doctor',
  email: '',
  passwordHash: '',
  displayName: '',
  creatinineUnit: 'mgdl',
  locale: 'en',
  timeZone: 'UTC',
  createdAt: toInstant(0),
  deletedAt: toInstant(0),
} satisfies typeof users.$inferInsert;

@Injectable()
export class DeletionsRepository {
  constructor(
    private readonly database: Database,
    private readonly sessions: SessionsRepository,
    private readonly links: LinksRepository,
  ) {}

  /** Marks the account for the purge and ends its sign-ins and links, all or nothing. */
  close(userId: string, now: Instant): Promise<LinkChange[]> {
    return this.database.transaction(async (transaction) => {
      await transaction.orm.update(users).set({ deletedAt: now }).where(eq(users.id, userId));
      await this.sessions.revoke({ userId }, transaction);
      return this.links.end({ userId }, transaction);
    });
  }

  awaitingPurge(): Promise<{ id: string }[]> {
    return this.database.orm
      .select({ id: users.id })
      .from(users)
      .where(and(isNotNull(users.deletedAt), ne(users.id, NOBODY.id)));
  }

  /** Every row of the user's, but for their records, cascades from theirs. */
  purge(userId: string): Promise<void> {
    return this.database.transaction(async ({ orm }) => {
      const hasThread = inArray(doctorLinks.id, orm.select({ id: threads.id }).from(threads));
      const theirThreads = and(eq(doctorLinks.doctorId, userId), hasThread);
      if ((await orm.$count(doctorLinks, theirThreads)) > 0) {
        const kept = orm.select({ id: doctorLinks.id }).from(doctorLinks).where(theirThreads);
        // Flags quote the titles of instructions.
        await orm.delete(assessments).where(inArray(assessments.linkId, kept));
        await orm.insert(users).values(NOBODY).onConflictDoNothing();
        await orm.update(doctorLinks).set({ doctorId: NOBODY.id }).where(theirThreads);
      }
      await orm.delete(users).where(eq(users.id, userId));
      // Last, because deleting the user waits for writes under way and refuses later ones.
      await orm.delete(records).where(eq(records.patientId, userId));
    });
  }
}
