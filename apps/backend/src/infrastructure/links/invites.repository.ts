import {
  inviteCodeSchema,
  type Instant,
  type InviteCode,
  type Page,
  type Peer,
} from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, gt, isNull, lte, type SQL } from 'drizzle-orm';
import { readCursor, toPage, type PageQuery } from '../../domain/paging';
import { users } from '../accounts/accounts.schema';
import { olderThan } from '../database/columns';
import { Database, type Queries } from '../database/database';
import { inviteCodes } from './links.schema';

export const peerColumns = {
  id: users.id,
  displayName: users.displayName,
  email: users.email,
  clinicPhone: users.clinicPhone,
};

function isUsable(now: Instant): SQL | undefined {
  return and(isNull(inviteCodes.usedBy), gt(inviteCodes.expiresAt, now));
}

@Injectable()
export class InvitesRepository {
  constructor(private readonly database: Database) {}

  /** Gives nothing if the code is taken. */
  async add(invite: Omit<InviteCode, 'usedBy'>): Promise<InviteCode | undefined> {
    const { orm } = this.database;
    const [added] = await orm.insert(inviteCodes).values(invite).onConflictDoNothing().returning();
    return added;
  }

  async list(doctorId: string, query: PageQuery, now: Instant): Promise<Page<InviteCode>> {
    const { expiresAt, code } = inviteCodes;
    const onPage = olderThan(expiresAt, code, readCursor(query.cursor, inviteCodeSchema));
    const rows = await this.database.orm
      .select()
      .from(inviteCodes)
      .where(and(eq(inviteCodes.doctorId, doctorId), isUsable(now), onPage))
      .orderBy(desc(expiresAt), desc(code))
      .limit(query.limit + 1);
    return toPage(rows, query.limit, (invite) => [invite.expiresAt, invite.code]);
  }

  /** In a transaction, the code stays usable and its doctor undeleted until that ends. */
  async findDoctor(
    code: string,
    now: Instant,
    { orm }: Queries = this.database,
  ): Promise<Peer | undefined> {
    const [doctor] = await orm
      .select(peerColumns)
      .from(users)
      .innerJoin(inviteCodes, eq(users.id, inviteCodes.doctorId))
      .where(and(eq(inviteCodes.code, code), isUsable(now), isNull(users.deletedAt)))
      .for('no key update');
    return doctor;
  }

  /** False if the doctor has no such unused code. */
  async remove(doctorId: string, code: string): Promise<boolean> {
    const isOwn = and(eq(inviteCodes.doctorId, doctorId), eq(inviteCodes.code, code));
    const { rowCount } = await this.database.orm
      .delete(inviteCodes)
      .where(and(isOwn, isNull(inviteCodes.usedBy)));
    return Boolean(rowCount);
  }

  async removeExpired(now: Instant): Promise<void> {
    await this.database.orm.delete(inviteCodes).where(lte(inviteCodes.expiresAt, now));
  }
}
