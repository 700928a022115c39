import type { Attachment, Entity, Instant, RecordData, RecordKind } from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, gt, inArray, or } from 'drizzle-orm';
import type { PatientScope } from '../../domain/access';
import type { ExportedMessage } from '../../domain/export/export-source';
import { users } from '../accounts/accounts.schema';
import { attachments } from '../attachments/attachments.schema';
import { messages } from '../chat/chat.schema';
import { instantText } from '../database/columns';
import { Database } from '../database/database';
import { doctorLinks } from '../links/links.schema';

const BATCH_ROWS = 500;

// Without the upper bound, PostgreSQL may sort all that is left for each batch.
const RECORDS = {
  name: 'exported_records',
  text: `
    select id, data, ${instantText('updated_at')} as "updatedAt", sort_time::text as "sortTime"
    from records
    where patient_id = $1 and kind = $2 and sort_time >= $3 and (sort_time > $3 or id > $4)
      and sort_time <= (select coalesce(max(sort_time), $3) from (
        select sort_time from records where patient_id = $1 and kind = $2 and sort_time > $3
        order by sort_time limit ${BATCH_ROWS}) ahead)
    order by sort_time, id limit ${BATCH_ROWS}`,
};

/** No connection is held between batches, so a slow download costs the database nothing. */
async function* inBatches<Row>(readAfter: (last?: Row) => Promise<Row[]>): AsyncIterable<Row[]> {
  let rows: Row[] = [];
  do {
    rows = await readAfter(rows.at(-1));
    yield rows;
  } while (rows.length === BATCH_ROWS);
}

@Injectable()
export class ExportRepository {
  constructor(private readonly database: Database) {}

  async *records<K extends RecordKind>(
    { patientId }: PatientScope,
    kind: K,
  ): AsyncIterable<Entity<K>[]> {
    type Row = { id: string; updatedAt: Instant; sortTime: string; data: RecordData<K> };
    const batches = inBatches<Row>((last) =>
      this.database.query(RECORDS, [
        patientId,
        kind,
        last?.sortTime ?? '-infinity',
        last?.id ?? '',
      ]),
    );
    for await (const rows of batches)
      yield rows.map(({ id, updatedAt, data }) => Object.assign(data, { id, updatedAt }));
  }

  /** The whole of the open thread. Of closed ones, the patient's messages and the instructions. */
  async *messages(
    { patientId }: PatientScope,
    only?: 'instruction',
  ): AsyncIterable<ExportedMessage[]> {
    const { orm } = this.database;
    const { threadId, senderId, kind, position } = messages;
    const links = await orm
      .select()
      .from(doctorLinks)
      .where(eq(doctorLinks.patientId, patientId))
      .orderBy(doctorLinks.createdAt);
    for (const link of links) {
      const wanted = and(
        eq(threadId, link.id),
        only && eq(kind, only),
        link.status === 'active' ? undefined : or(eq(senderId, patientId), eq(kind, 'instruction')),
      );
      yield* inBatches<ExportedMessage>((last) =>
        orm
          .select({ ...getTableColumns(messages), senderName: users.displayName })
          .from(messages)
          .innerJoin(users, eq(users.id, senderId))
          .where(and(wanted, last && gt(position, last.position)))
          .orderBy(position)
          .limit(BATCH_ROWS),
      );
    }
  }

  /** The patient's own, and those that the doctor has sent in the open thread. */
  files({ patientId }: PatientScope): Promise<Attachment[]> {
    const { orm } = this.database;
    const own = orm
      .select({ id: attachments.id })
      .from(attachments)
      .where(eq(attachments.ownerId, patientId));
    const isOpen = and(eq(doctorLinks.patientId, patientId), eq(doctorLinks.status, 'active'));
    const sent = orm
      .select({ id: messages.attachmentId })
      .from(messages)
      .innerJoin(doctorLinks, eq(doctorLinks.id, messages.threadId))
      .innerJoin(
        attachments,
        and(eq(attachments.id, messages.attachmentId), eq(attachments.threadId, messages.threadId)),
      )
      .where(isOpen);
    return orm
      .select()
      .from(attachments)
      .where(inArray(attachments.id, sent.union(own)))
      .orderBy(attachments.announcedAt, attachments.id);
  }
}
