import { randomUUID } from 'node:crypto';
import { toInstant, type Presence } from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';

interface Sighting {
  userId: string;
  /** The last heartbeat on this process, or null once it holds no socket of the user's. */
  heardAt: number | null;
  seenAt: number;
}

type PresenceNews = Presence & { peerIds: string[] };

// The next heartbeat rewrites whatever a database crash loses, so these commits skip the disk.
const ASYNC_COMMIT = `(select set_config('synchronous_commit', 'off', true)) async_commit`;

// Rows are locked in order, so that two processes' batches cannot deadlock.
const RECORD = {
  name: 'record_sightings',
  text: `
    insert into presence as held (user_id, heard_by, heard_at, last_seen_at)
    select id, jsonb_strip_nulls(jsonb_build_object($1::text, heard)), coalesce(heard, 0), seen
    from unnest($2::uuid[], $3::bigint[], $4::timestamptz[]) sighting(id, heard, seen)
      join users using (id), ${ASYNC_COMMIT}
    order by id
    on conflict (user_id) do update set
      last_seen_at = greatest(held.last_seen_at, excluded.last_seen_at),
      (heard_by, heard_at) = (
        select coalesce(jsonb_object_agg(key, value), '{}'), coalesce(max(value::bigint), 0)
        from jsonb_each((held.heard_by - $1::text) || excluded.heard_by) where value::bigint > $5)`,
};

const TURN_OVER = {
  name: 'turn_presence_over',
  text: `
    update presence set online = not online, revision = revision + 1 from ${ASYNC_COMMIT}
    where user_id = any(array(
      select user_id from presence
      where (online and heard_at <= $1) or (not online and heard_at > $1)
      for update skip locked))
    returning user_id as "userId", online, last_seen_at as "lastSeenAt", revision, array(
      select (case when patient_id = user_id then doctor_id else patient_id end)::text
      from doctor_links where status = 'active' and (patient_id = user_id or doctor_id = user_id)
    ) as "peerIds"`,
};

@Injectable()
export class PresenceRepository {
  private readonly processId = randomUUID();

  constructor(private readonly database: Database) {}

  async record(sightings: Sighting[], silentBefore: number): Promise<void> {
    await this.database.query(RECORD, [
      this.processId,
      sightings.map(({ userId }) => userId),
      sightings.map(({ heardAt }) => heardAt),
      sightings.map(({ seenAt }) => toInstant(seenAt)),
      silentBefore,
    ]);
  }

  /** Finds who came or went. If this process dies before `announce` ends, another does it again. */
  turnOver(silentBefore: number, announce: (news: PresenceNews) => Promise<void>): Promise<void> {
    return this.database.transaction(async (transaction) => {
      const news = await transaction.query<PresenceNews>(TURN_OVER, [silentBefore]);
      await Promise.all(news.map(announce));
    });
  }
}
