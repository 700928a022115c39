import type { CreatinineUnit, Locale, Organ, Role, Sex, User } from '@glomera/shared';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';
import type { PendingSignUp } from '../../domain/accounts/sign-up';
import { instant } from '../database/columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull(),
    passwordHash: text().notNull(),
    role: text().$type<Role>().notNull(),
    displayName: text().notNull(),
    birthDate: date(),
    sex: text().$type<Sex>(),
    creatinineUnit: text().$type<CreatinineUnit>().notNull(),
    locale: text().$type<Locale>().notNull(),
    timeZone: text().notNull(),
    organ: text().$type<Organ>(),
    transplantDate: date(),
    allergies: text(),
    clinicPhone: text(),
    emailAlerts: boolean().notNull().default(true),
    fieldUpdatedAt: jsonb().$type<User['fieldUpdatedAt']>().notNull().default({}),
    createdAt: instant().notNull(),
    /** Set from the request for deletion until the purge. The address is free meanwhile. */
    deletedAt: instant(),
  },
  (table) => [
    uniqueIndex('users_email')
      .on(table.email)
      .where(sql`deleted_at is null`),
  ],
);

/** A column that names a user. Its row is purged with them. */
export function userReference(): PgUUIDBuilderInitial<''> {
  return uuid().references(() => users.id, { onDelete: 'cascade' });
}

/** One signed-in device. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userReference().notNull(),
    deviceName: text().notNull(),
    /** Of the part that all refresh tokens of this sign-in share. */
    familyHash: text().notNull().unique('sessions_family'),
    tokenHash: text().notNull(),
    /** How often the tokens have rotated. */
    generation: integer().notNull().default(0),
    /** When the newest tokens were first used, which shows that the device received them. */
    receivedAt: instant(),
    /** The device must sign in again, but keeps its data. */
    locked: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    refreshedAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('sessions_user').on(table.userId)],
);

/** Devices that must wipe themselves. It names no user, so that it can outlive a purge. */
export const revokedSessions = pgTable('revoked_sessions', { familyHash: text().primaryKey() });

/** An emailed code, for an account or for a sign-up that waits on it. */
export const challenges = pgTable('challenges', {
  id: uuid().primaryKey(),
  email: text().notNull(),
  userId: userReference(),
  signUp: jsonb().$type<PendingSignUp>(),
  codeHash: text().notNull(),
  tries: integer().notNull().default(0),
  expiresAt: instant().notNull(),
});

export const attempts = pgTable('attempts', {
  /** A keyed hash, so that no address is kept. */
  key: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: instant().notNull(),
});
