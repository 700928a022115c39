import type { Instant } from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import { EMAIL_CODE_TRIES } from '../../domain/accounts/lifetimes';
import { Database } from '../database/database';
import { challenges } from './accounts.schema';

export type Challenge = typeof challenges.$inferSelect;

@Injectable()
export class ChallengesRepository {
  constructor(private readonly database: Database) {}

  async add(challenge: typeof challenges.$inferInsert): Promise<void> {
    await this.database.orm.insert(challenges).values(challenge);
  }

  /** The try is counted before the code is compared, so guesses made at once gain nothing. */
  async redeem(id: string, codeHash: string, now: Instant): Promise<Challenge | undefined> {
    const { orm } = this.database;
    const isOpen = and(gt(challenges.expiresAt, now), lt(challenges.tries, EMAIL_CODE_TRIES));
    const { rowCount } = await orm
      .update(challenges)
      .set({ tries: sql`${challenges.tries} + 1` })
      .where(and(eq(challenges.id, id), isOpen));
    if (!rowCount) return undefined;
    const [challenge] = await orm
      .delete(challenges)
      .where(and(eq(challenges.id, id), eq(challenges.codeHash, codeHash)))
      .returning();
    return challenge;
  }

  async removeExpired(now: Instant): Promise<void> {
    await this.database.orm.delete(challenges).where(lte(challenges.expiresAt, now));
  }
}
