import { ApiError, type Instant, type Message } from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import type { Caller, LinkScope } from '../../domain/access';
import { Database, type Queries } from '../database/database';
import { messages, threads } from './chat.schema';

interface Appended {
  patientId: string;
  doctorId: string;
  changeId: number;
}

interface Turn {
  lastChangeId: number;
  actorName: string;
}

const APPEND = {
  name: 'append_message',
  text: `
    with link as (
      select id, patient_id, doctor_id from doctor_links
      where id = $1 and status = 'active' and $3 in (patient_id, doctor_id)
        and exists (select from sessions where id = $4 and not locked and expires_at > $5)
        and not exists (select from messages where thread_id = $1 and id = $2)
    ), thread as (
      insert into threads select id, 1 from link
      on conflict (id) do update set last_change_id = threads.last_change_id + 1
      returning last_change_id as change_id
    ), written as (
      insert into messages (thread_id, id, sender_id, sent_at, kind, body, attachment_id, trends,
                            position, change_id)
      select $1, $2, $3, $5, $6, $7, $8, $9, change_id, change_id from thread
      on conflict do nothing returning change_id
    )
    select patient_id as "patientId", doctor_id as "doctorId", change_id as "changeId"
    from link, written`,
};

const TAKE_TURN = {
  name: 'take_thread_turn',
  text: `
    insert into threads select id, 0 from doctor_links where id = $1 and status = 'active'
    on conflict (id) do update set last_change_id = threads.last_change_id
    returning last_change_id as "lastChangeId",
      (select display_name from users where id = $2) as "actorName"`,
};

const MARK_READ = {
  name: 'mark_messages_read',
  text: `
    with unread as (
      select id, row_number() over (order by position) as number from messages
      where thread_id = $1 and read_at is null and sender_id <> $2 and change_id <= $3
    ), marked as (
      update messages set read_at = $4, change_id = $5 + number
      from unread where thread_id = $1 and messages.id = unread.id
    )
    update threads set last_change_id = $5 + (select count(*) from unread) where id = $1
    returning last_change_id as "lastChangeId"`,
};

/** Changes are numbered under the thread's row lock, so their numbers follow their commits. */
@Injectable()
export class MessageWritesRepository {
  constructor(private readonly database: Database) {}

  /** Checks the sign-in and the link and writes, in one round trip. Gives nothing if it didn't. */
  async append({ sessionId }: Caller, message: Message): Promise<Appended | undefined> {
    const { threadId, id, senderId, sentAt, kind, body, attachmentId, trends } = message;
    const values = [threadId, id, senderId, sessionId, sentAt, kind, body, attachmentId, trends];
    return (await this.database.query<Appended>(APPEND, values))[0];
  }

  /** Stores what `apply` makes of a message, unless it returns the held one. */
  change(
    scope: LinkScope,
    { actorId, id }: { actorId: string; id: string },
    apply: (held: Message | null, turn: Turn) => Message,
  ): Promise<{ held: Message | null; message: Message }> {
    return this.inTurn(scope, actorId, async ({ orm }, turn) => {
      const isIt = and(eq(messages.threadId, scope.linkId), eq(messages.id, id));
      const [held = null] = await orm.select().from(messages).where(isIt);
      const message = apply(held, turn);
      if (message !== held) {
        await (held
          ? orm.update(messages).set(message).where(isIt)
          : orm.insert(messages).values(message));
        await orm
          .update(threads)
          .set({ lastChangeId: message.changeId })
          .where(eq(threads.id, scope.linkId));
      }
      return { held, message };
    });
  }

  /** Gives the thread's last change afterwards. */
  markRead(scope: LinkScope, readerId: string, lastSeenId: number, at: Instant): Promise<number> {
    return this.inTurn(scope, readerId, async (transaction, turn) => {
      const values = [scope.linkId, readerId, lastSeenId, at, turn.lastChangeId];
      const [thread = turn] = await transaction.query<Pick<Turn, 'lastChangeId'>>(
        MARK_READ,
        values,
      );
      return thread.lastChangeId;
    });
  }

  private inTurn<T>(
    { linkId }: LinkScope,
    actorId: string,
    work: (transaction: Queries, turn: Turn) => Promise<T>,
  ): Promise<T> {
    return this.database.transaction(async (transaction) => {
      const [turn] = await transaction.query<Turn>(TAKE_TURN, [linkId, actorId]);
      if (!turn) throw new ApiError('not_linked');
      return work(transaction, turn);
    });
  }
}
