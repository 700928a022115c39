import { toInstant, type Instant, type Role } from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, lte, ne, not, sql, type SQL } from 'drizzle-orm';
import { REFRESH_TOKEN_MS } from '../../domain/accounts/lifetimes';
import { Clock } from '../../domain/clock';
import { batched } from '../database/batched';
import { Database, type Queries } from '../database/database';
import { revokedSessions, sessions, users } from './accounts.schema';
import type { RefreshToken } from './signer';
import type { Account } from './users.repository';

export type Session = typeof sessions.$inferSelect & { role: Role };

/** Some of one user's devices: all of them, unless narrowed. */
export interface Devices {
  userId: string;
  only?: string;
  except?: string;
}

interface LiveSession {
  id: string;
  /** The generation of tokens that the device is not yet known to hold. */
  awaited: number | null;
}

const LIVE = {
  name: 'live_sessions',
  text: `
    select id, case when received_at is null then generation end as awaited
    from sessions where id = any($1) and not locked and expires_at > $2`,
};

// The share lock orders this against a change of password or a deletion, which end sign-ins.
const OPEN = {
  name: 'open_session',
  text: `
    insert into sessions (user_id, device_name, family_hash, token_hash,
                          received_at, created_at, refreshed_at, expires_at)
    select id, $3, $4, $5, $6, $6, $6, $7 from users
    where id = $1 and password_hash = $2 and deleted_at is null for share
    returning id`,
};

function among({ userId, only, except }: Devices): SQL | undefined {
  return and(
    eq(sessions.userId, userId),
    only === undefined ? undefined : eq(sessions.id, only),
    except === undefined ? undefined : ne(sessions.id, except),
  );
}

@Injectable()
export class SessionsRepository {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  readonly findLive = batched(async (ids: readonly string[]) => {
    const rows = await this.database.query<LiveSession>(LIVE, [ids, toInstant(this.clock.now())]);
    const byId = new Map(rows.map((row) => [row.id, row]));
    return ids.map((id) => byId.get(id));
  });

  /** Gives the id, unless the account was deleted or its password changed since it was read. */
  async open(
    account: Account,
    deviceName: string,
    token: RefreshToken,
  ): Promise<string | undefined> {
    const { refreshedAt, expiresAt } = this.freshTerm();
    const [session] = await this.database.query<{ id: string }>(OPEN, [
      account.user.id,
      account.passwordHash,
      deviceName,
      token.familyHash,
      token.hash,
      refreshedAt,
      expiresAt,
    ]);
    return session?.id;
  }

  /** Swaps `token` for `next` if it is the live one, and gives the session as it then stands. */
  async rotate(token: RefreshToken, next: RefreshToken): Promise<Session | undefined> {
    const { orm } = this.database;
    const term = this.freshTerm();
    const ofFamily = eq(sessions.familyHash, token.familyHash);
    const isLive = and(not(sessions.locked), gt(sessions.expiresAt, term.refreshedAt));
    const generation = sql`${sessions.generation} + 1`;
    await orm
      .update(sessions)
      .set({ ...term, tokenHash: next.hash, generation, receivedAt: null })
      .where(and(ofFamily, eq(sessions.tokenHash, token.hash), isLive));
    const [found] = await orm
      .select({ session: sessions, role: users.role })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(ofFamily);
    return found && { ...found.session, role: found.role };
  }

  async markReceived(id: string, generation: number): Promise<void> {
    await this.database.orm
      .update(sessions)
      .set({ receivedAt: toInstant(this.clock.now()) })
      .where(and(eq(sessions.id, id), eq(sessions.generation, generation)));
  }

  async lock(devices: Devices): Promise<void> {
    await this.database.orm.update(sessions).set({ locked: true }).where(among(devices));
  }

  async remove(devices: Devices): Promise<void> {
    await this.database.orm.delete(sessions).where(among(devices));
  }

  async removeEarlier(devices: Devices, { familyHash }: RefreshToken): Promise<void> {
    await this.database.orm
      .delete(sessions)
      .where(and(among(devices), eq(sessions.familyHash, familyHash)));
  }

  /** Gives the number of devices that were revoked. */
  async revoke(devices: Devices, { orm }: Queries = this.database): Promise<number> {
    const { rowCount } = await orm.execute(sql`
      with ended as (delete from ${sessions} where ${among(devices)} returning family_hash)
      insert into ${revokedSessions} select family_hash from ended`);
    return rowCount ?? 0;
  }

  async isRevoked({ familyHash }: RefreshToken): Promise<boolean> {
    const ofFamily = eq(revokedSessions.familyHash, familyHash);
    return (await this.database.orm.$count(revokedSessions, ofFamily)) > 0;
  }

  async removeExpired(before: Instant): Promise<void> {
    await this.database.orm.delete(sessions).where(lte(sessions.expiresAt, before));
  }

  private freshTerm(): Pick<Session, 'refreshedAt' | 'expiresAt'> {
    const now = this.clock.now();
    return { refreshedAt: toInstant(now), expiresAt: toInstant(now + REFRESH_TOKEN_MS) };
  }
}
