import type { AuditArea } from '@glomera/shared';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { userReference, users } from '../accounts/accounts.schema';
import { instant } from '../database/columns';

/** A doctor's read of a patient. It holds no clinical content. */
export const auditEntries = pgTable(
  'audit_entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    patientId: userReference().notNull(),
    /** Null once that doctor is purged: the patient still sees that someone looked. */
    doctorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    area: text().$type<AuditArea>().notNull(),
    readAt: instant().notNull(),
  },
  (table) => [
    index('audit_entries_patient').on(table.patientId, table.readAt),
    index('audit_entries_listed')
      .on(table.doctorId, table.readAt, table.patientId)
      .where(sql`area = 'list'`),
  ],
);
