import type { AttachmentMime } from '@glomera/shared';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { userReference } from '../accounts/accounts.schema';
import { instant } from '../database/columns';
import { doctorLinks } from '../links/links.schema';

export const attachments = pgTable(
  'attachments',
  {
    id: uuid().primaryKey(),
    ownerId: userReference().notNull(),
    /** No reference, because the file may arrive before its lab. */
    labId: uuid(),
    threadId: uuid().references(() => doctorLinks.id, { onDelete: 'cascade' }),
    objectKey: text().notNull(),
    mime: text().$type<AttachmentMime>().notNull(),
    sizeBytes: integer().notNull(),
    name: text(),
    uploadState: text().$type<'queued' | 'done'>().notNull().default('queued'),
    /** Tells a file that its lab has dropped from one that its lab has yet to list. */
    wasListed: boolean().notNull().default(false),
    announcedAt: instant().notNull(),
  },
  (table) => [
    index('attachments_owner').on(table.ownerId, table.labId),
    index('attachments_thread').on(table.threadId),
  ],
);
