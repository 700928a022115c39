import type { Instant, ProfileUpdate, User } from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, isNull, sql } from 'drizzle-orm';
import { USUAL_CREATININE_UNIT, type PendingSignUp } from '../../domain/accounts/sign-up';
import { Database } from '../database/database';
import { recordHeads } from '../records/records.schema';
import { challenges, users } from './accounts.schema';

const { passwordHash, deletedAt, ...userColumns } = getTableColumns(users);
const accountColumns = { user: userColumns, passwordHash };
const isLive = isNull(deletedAt);

export interface Account {
  user: User;
  passwordHash: string;
}

/** An account that awaits its purge is found by nothing here. */
@Injectable()
export class UsersRepository {
  private readonly byId;

  constructor(private readonly database: Database) {
    this.byId = database.orm
      .select(userColumns)
      .from(users)
      .where(and(eq(users.id, sql.placeholder('id')), isLive))
      .prepare('user_by_id');
  }

  async find(id: string): Promise<User | undefined> {
    const [user] = await this.byId.execute({ id });
    return user;
  }

  async findAccount(email: string): Promise<Account | undefined> {
    const [account] = await this.database.orm
      .select(accountColumns)
      .from(users)
      .where(and(eq(users.email, email), isLive));
    return account;
  }

  /** Does nothing if the address has an account. Other sign-ups that wait on it are dropped. */
  create(email: string, signUp: PendingSignUp, createdAt: Instant): Promise<void> {
    const creatinineUnit = USUAL_CREATININE_UNIT[signUp.locale];
    return this.database.transaction(async ({ orm }) => {
      const [user] = await orm
        .insert(users)
        .values({ ...signUp, email, creatinineUnit, createdAt })
        .onConflictDoNothing()
        .returning({ id: users.id });
      if (!user) return;
      if (signUp.role === 'patient') await orm.insert(recordHeads).values({ patientId: user.id });
      await orm.delete(challenges).where(eq(challenges.email, email));
    });
  }

  async setPasswordHash(id: string, passwordHash: string): Promise<void> {
    await this.database.orm
      .update(users)
      .set({ passwordHash })
      .where(and(eq(users.id, id), isLive));
  }

  /** Stores what `resolveUpdate` returns for the stored user, under a lock on the row. */
  updateProfile(
    id: string,
    resolveUpdate: (stored: User) => ProfileUpdate,
  ): Promise<User | undefined> {
    const isUser = and(eq(users.id, id), isLive);
    return this.database.transaction(async ({ orm }) => {
      const [stored] = await orm.select(userColumns).from(users).where(isUser).for('no key update');
      if (!stored) return undefined;
      const [user] = await orm
        .update(users)
        .set(resolveUpdate(stored))
        .where(isUser)
        .returning(userColumns);
      return user;
    });
  }
}
