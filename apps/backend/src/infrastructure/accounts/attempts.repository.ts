import type { Instant } from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import { lte } from 'drizzle-orm';
import { Database } from '../database/database';
import { attempts } from './accounts.schema';

const TAKE = {
  name: 'take_attempt',
  text: `
    insert into attempts as held (key, count, expires_at) values ($1, 1, $4)
    on conflict (key) do update set
      count = case when held.expires_at <= $3 then 1 else held.count + 1 end,
      expires_at = case when held.expires_at <= $3 then $4 else held.expires_at end
    where held.count < $2 or held.expires_at <= $3
    returning key`,
};

const GIVE_BACK = {
  name: 'give_back_attempt',
  text: 'update attempts set count = count - 1 where key = $1 and count > 0',
};

@Injectable()
export class AttemptsRepository {
  constructor(private readonly database: Database) {}

  /** False if `most` are used up. A count that has expired starts over, to last until `until`. */
  async take(key: string, most: number, now: Instant, until: Instant): Promise<boolean> {
    return (await this.database.query(TAKE, [key, most, now, until])).length > 0;
  }

  async giveBack(key: string): Promise<void> {
    await this.database.query(GIVE_BACK, [key]);
  }

  async removeExpired(now: Instant): Promise<void> {
    await this.database.orm.delete(attempts).where(lte(attempts.expiresAt, now));
  }
}
