import type { Attachment, AttachmentMime, Instant } from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, inArray, lt, not, or, sql, type SQL } from 'drizzle-orm';
import type { PatientScope } from '../../domain/access';
import { Database } from '../database/database';
import { attachments } from './attachments.schema';
import { FileStore, type ReceivedFile } from './file-store';

const { wasListed, announcedAt, ...columns } = getTableColumns(attachments);
const { id, ownerId, labId, threadId, uploadState, objectKey } = columns;

const itsLab = sql`
  select from records
  where patient_id = ${ownerId} and kind = 'lab' and records.id = ${labId}::text`;
const isLabDeleted = sql`exists (${itsLab} and data is null)`;
const isListed = sql`exists (${itsLab} and (data -> 'attachmentIds')::jsonb ? ${id}::text)`;
const isInMessage = sql`exists (
  select from messages where messages.thread_id = ${threadId} and attachment_id = ${id}
)`;

export type Announcement = Omit<Attachment, 'objectKey' | 'uploadState'>;

/** Rows and their files, which change together under the row's lock. */
@Injectable()
export class AttachmentsRepository {
  constructor(
    private readonly database: Database,
    private readonly store: FileStore,
  ) {}

  /** Gives the earlier row for a repeat, and nothing if the id is someone else's. */
  async announce(file: Announcement, now: Instant): Promise<Attachment | undefined> {
    const [row] = await this.database.orm
      .insert(attachments)
      .values({ ...file, objectKey: `${file.ownerId}/${file.id}`, announcedAt: now })
      .onConflictDoUpdate({
        target: id,
        set: { announcedAt: now },
        setWhere: eq(ownerId, file.ownerId),
      })
      .returning(columns);
    if (row?.labId) await this.noteListed(eq(id, row.id));
    return row;
  }

  /** Unscoped, since only the row tells who may read it. */
  async find(attachmentId: string): Promise<Attachment | undefined> {
    const { orm } = this.database;
    return (await orm.select(columns).from(attachments).where(eq(id, attachmentId)))[0];
  }

  /** The first whole upload wins. Gives nothing if the file was deleted meanwhile. */
  async complete(
    attachmentId: string,
    file: ReceivedFile & { mime: AttachmentMime },
  ): Promise<Attachment | undefined> {
    const completed = await this.database.transaction(async ({ orm }) => {
      const [row] = await orm
        .update(attachments)
        .set({ uploadState: 'done', mime: file.mime })
        .where(and(eq(id, attachmentId), eq(uploadState, 'queued')))
        .returning(columns);
      if (row) await file.keepAs(row.objectKey);
      return row;
    });
    return completed ?? this.find(attachmentId);
  }

  /** With `inThread`, only if the file belongs to that thread. */
  remove(userId: string, attachmentId: string, inThread?: string): Promise<void> {
    const isOfThread = inThread === undefined ? undefined : eq(threadId, inThread);
    return this.removeWhere(and(eq(ownerId, userId), eq(id, attachmentId), isOfThread));
  }

  /** Deletes the files that these labs have dropped, or that went with them. */
  async followLabs(scope: PatientScope, labIds: string[]): Promise<void> {
    const ofLabs = and(eq(ownerId, scope.patientId), inArray(sql`${labId}::text`, labIds));
    await this.noteListed(ofLabs);
    await this.removeWhere(and(ofLabs, or(isLabDeleted, and(sql`${wasListed}`, not(isListed)))));
  }

  /** Deletes files that no lab or message holds. `before` has the cut-off for each state. */
  removeAbandoned(before: Record<'queued' | 'done', Instant>): Promise<void> {
    const isOld = or(
      lt(announcedAt, before.done),
      and(eq(uploadState, 'queued'), lt(announcedAt, before.queued)),
    );
    return this.removeWhere(and(not(wasListed), isOld, not(isListed), not(isInMessage)));
  }

  /** Deletes a user's files and, since a patient's threads go with them, those in their threads. */
  async purge(userId: string): Promise<void> {
    const theirThreads = sql`(select link.id from doctor_links link where patient_id = ${userId})`;
    await this.removeWhere(or(eq(ownerId, userId), inArray(threadId, theirThreads)));
    await this.store.remove(userId);
  }

  private async noteListed(among: SQL | undefined): Promise<void> {
    await this.database.orm
      .update(attachments)
      .set({ wasListed: true })
      .where(and(among, not(wasListed), isListed));
  }

  /** Commits after the files are gone, so a crash leaves no file without a row. */
  private removeWhere(condition: SQL | undefined): Promise<void> {
    return this.database.transaction(async ({ orm }) => {
      const rows = await orm.delete(attachments).where(condition).returning({ objectKey });
      for (const row of rows) await this.store.remove(row.objectKey);
    });
  }
}
