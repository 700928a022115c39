import type { Instruction, MessageKind, Trends } from '@glomera/shared';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { userReference } from '../accounts/accounts.schema';
import { instant } from '../database/columns';
import { doctorLinks } from '../links/links.schema';

/** Made with a link's first message. A writer holds this row until it commits. */
export const threads = pgTable('threads', {
  id: uuid()
    .primaryKey()
    .references(() => doctorLinks.id, { onDelete: 'cascade' }),
  lastChangeId: integer().notNull(),
});

export const messages = pgTable(
  'messages',
  {
    threadId: uuid()
      .notNull()
      .references(() => threads.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    senderId: userReference().notNull(),
    kind: text().$type<MessageKind>().notNull(),
    body: text().notNull(),
    attachmentId: uuid(),
    trends: jsonb().$type<Trends>(),
    instructionId: uuid(),
    instruction: jsonb().$type<Instruction>(),
    sentAt: instant().notNull(),
    readAt: instant(),
    editedAt: instant(),
    deletedAt: instant(),
    revision: integer().notNull().default(1),
    position: integer().notNull(),
    changeId: integer().notNull(),
  },
  (table) => [
    primaryKey({ name: 'messages_pkey', columns: [table.threadId, table.id] }),
    index('messages_position').on(table.threadId, table.position),
    index('messages_change').on(table.threadId, table.changeId),
    index('messages_sender').on(table.senderId),
    index('messages_unread')
      .on(table.threadId)
      .where(sql`read_at is null`),
    index('messages_instructions')
      .on(table.threadId, table.sentAt)
      .where(sql`kind = 'instruction'`),
  ],
);

export const presence = pgTable(
  'presence',
  {
    userId: userReference().primaryKey(),
    /** For each process that holds a socket of the user's: its last heartbeat, in epoch ms. */
    heardBy: jsonb().$type<Record<string, number>>().notNull(),
    /** The latest of those, or zero. */
    heardAt: bigint({ mode: 'number' }).notNull(),
    lastSeenAt: instant().notNull(),
    /** What the user's peers were last told. */
    online: boolean().notNull().default(false),
    revision: integer().notNull().default(0),
  },
  (table) => [index('presence_heard').on(table.online, table.heardAt)],
);
