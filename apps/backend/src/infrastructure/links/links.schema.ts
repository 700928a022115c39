import type { LinkStatus } from '@glomera/shared';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { userReference } from '../accounts/accounts.schema';
import { identifier, instant } from '../database/columns';

export const doctorLinks = pgTable(
  'doctor_links',
  {
    id: uuid().primaryKey().defaultRandom(),
    patientId: userReference().notNull(),
    doctorId: userReference().notNull(),
    status: text().$type<LinkStatus>().notNull(),
    createdAt: instant().notNull(),
    acceptedAt: instant(),
  },
  (table) => [
    uniqueIndex('doctor_links_current')
      .on(table.patientId)
      .where(sql`status <> 'ended'`),
    index('doctor_links_patient').on(table.patientId),
    index('doctor_links_doctor').on(table.doctorId, table.status),
  ],
);

export const inviteCodes = pgTable(
  'invite_codes',
  {
    code: identifier().primaryKey(),
    doctorId: userReference().notNull(),
    expiresAt: instant().notNull(),
    usedBy: userReference(),
  },
  (table) => [index('invite_codes_doctor').on(table.doctorId, table.expiresAt)],
);
