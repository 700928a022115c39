import {
  ApiError,
  type DoctorLink,
  type Instant,
  type LinkStatus,
  type Page,
  type ServerEvents,
} from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, ne, or, sql, type SQL } from 'drizzle-orm';
import { readCursor, toPage, type PageQuery } from '../../domain/paging';
import { users } from '../accounts/accounts.schema';
import { batched } from '../database/batched';
import { olderThan } from '../database/columns';
import { Database, type Queries } from '../database/database';
import { InvitesRepository, peerColumns } from './invites.repository';
import { doctorLinks, inviteCodes } from './links.schema';

export type LinkChange = ServerEvents['link.changed'];
export type LinkQuery = PageQuery & { status?: LinkStatus };

const { id, patientId, doctorId, status, createdAt } = doctorLinks;
const changeColumns = { id, patientId, doctorId, status };
const isCurrent = ne(status, 'ended');

const PEERS = {
  name: 'active_peers',
  text: `
    select array(
      select doctor_id::text from doctor_links where patient_id = asked.id and status = 'active'
      union all
      select patient_id::text from doctor_links where doctor_id = asked.id and status = 'active'
    ) as ids
    from unnest($1::uuid[]) with ordinality asked(id, position) order by position`,
};

function involves(userId: string): SQL | undefined {
  return or(eq(patientId, userId), eq(doctorId, userId));
}

@Injectable()
export class LinksRepository {
  constructor(
    private readonly database: Database,
    private readonly invites: InvitesRepository,
  ) {}

  /** A patient's doctor, or a doctor's patients. */
  readonly activePeerIds = batched(async (userIds: readonly string[]) => {
    const rows = await this.database.query<{ ids: string[] }>(PEERS, [userIds]);
    return rows.map((row) => row.ids);
  });

  /** Uses up the code only if the link is made. */
  request(userId: string, code: string, now: Instant): Promise<DoctorLink> {
    return this.database.transaction(async (transaction) => {
      const { orm } = transaction;
      const peer = await this.invites.findDoctor(code, now, transaction);
      if (!peer) throw new ApiError('invite_invalid');
      const [link] = await orm
        .insert(doctorLinks)
        .values({ patientId: userId, doctorId: peer.id, status: 'pending', createdAt: now })
        .onConflictDoNothing()
        .returning({ ...changeColumns, createdAt });
      if (!link) throw new ApiError('already_linked');
      await orm.update(inviteCodes).set({ usedBy: userId }).where(eq(inviteCodes.code, code));
      return { ...link, peer };
    });
  }

  async find(userId: string, linkId: string): Promise<DoctorLink | undefined> {
    const [link] = await this.seenBy(userId, eq(id, linkId), 1);
    return link;
  }

  async list(userId: string, query: LinkQuery): Promise<Page<DoctorLink>> {
    const wanted = and(
      query.status ? eq(status, query.status) : isCurrent,
      olderThan(createdAt, id, readCursor(query.cursor)),
    );
    const rows = await this.seenBy(userId, wanted, query.limit + 1);
    return toPage(rows, query.limit, (link) => [link.createdAt, link.id]);
  }

  accept(userId: string, linkId: string, now: Instant): Promise<LinkChange[]> {
    return this.database.orm
      .update(doctorLinks)
      .set({ status: 'active', acceptedAt: now })
      .where(and(eq(id, linkId), eq(doctorId, userId), eq(status, 'pending')))
      .returning(changeColumns);
  }

  /** Ends one link of the user's, or all of them. */
  end(
    { userId, only }: { userId: string; only?: string },
    { orm }: Queries = this.database,
  ): Promise<LinkChange[]> {
    return orm
      .update(doctorLinks)
      .set({ status: 'ended' })
      .where(and(involves(userId), isCurrent, only === undefined ? undefined : eq(id, only)))
      .returning(changeColumns);
  }

  private seenBy(userId: string, wanted: SQL | undefined, limit: number): Promise<DoctorLink[]> {
    const peerId = sql`case when ${patientId} = ${userId} then ${doctorId} else ${patientId} end`;
    return this.database.orm
      .select({ ...changeColumns, createdAt, peer: peerColumns })
      .from(doctorLinks)
      .innerJoin(users, eq(users.id, peerId))
      .where(and(involves(userId), wanted))
      .orderBy(desc(createdAt), desc(id))
      .limit(limit);
  }
}
