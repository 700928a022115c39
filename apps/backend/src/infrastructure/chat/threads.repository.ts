import { PREVIEW_CHARACTERS, type Page, type Thread } from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import type { Caller, LinkScope } from '../../domain/access';
import type { PageQuery } from '../../domain/paging';
import { instantText } from '../database/columns';
import { Database, type Statement } from '../database/database';

const NIL_ID = '00000000-0000-0000-0000-000000000000';

/** `$1` is the member who asks, and `$2` the time before which a heartbeat no longer counts. */
function threadsWhere(name: string, condition: string): Statement {
  const text = `
    select link.id, patient_id as "patientId", doctor_id as "doctorId",
      peer.display_name as "peerName",
      json_build_object(
        'userId', peer.id,
        'online', coalesce(online and heard_at > $2, false),
        'lastSeenAt', ${instantText('last_seen_at')},
        'revision', coalesce(presence.revision, 0)
      ) as presence,
      coalesce(last_change_id, 0) as "lastChangeId",
      (select json_build_object(
          'senderId', sender_id, 'kind', kind, 'body', left(body, ${PREVIEW_CHARACTERS}),
          'sentAt', ${instantText('sent_at')}, 'deletedAt', ${instantText('deleted_at')})
        from messages where thread_id = link.id order by position desc limit 1) as "lastMessage",
      (select count(*) from messages
        where thread_id = link.id and read_at is null and sender_id <> $1
          and (deleted_at is null or kind = 'instruction')) as unread
    from (select * from doctor_links where status = 'active' and ${condition}) link
    join users peer on peer.id = case when patient_id = $1 then doctor_id else patient_id end
    left join threads on threads.id = link.id
    left join presence on presence.user_id = peer.id
    order by link.id`;
  return { name, text };
}

const ONE = threadsWhere('one_thread', 'id = $3');
const LISTS = {
  patient: threadsWhere('patient_threads', 'patient_id = $1 and id > $3 order by id limit $4'),
  doctor: threadsWhere('doctor_threads', 'doctor_id = $1 and id > $3 order by id limit $4'),
};

@Injectable()
export class ThreadsRepository {
  constructor(private readonly database: Database) {}

  async find(
    { linkId }: LinkScope,
    userId: string,
    silentBefore: number,
  ): Promise<Thread | undefined> {
    return (await this.database.query<Thread>(ONE, [userId, silentBefore, linkId]))[0];
  }

  /** Ordered by id, which no new message can change between two pages. */
  async list(
    { userId, role }: Caller,
    { cursor = NIL_ID, limit }: PageQuery,
    silentBefore: number,
  ): Promise<Page<Thread>> {
    const rows = await this.database.query<Thread>(LISTS[role], [
      userId,
      silentBefore,
      cursor,
      limit + 1,
    ]);
    const last = rows.length > limit ? rows[limit - 1] : undefined;
    return { items: rows.slice(0, limit), next: last?.id ?? null };
  }
}
