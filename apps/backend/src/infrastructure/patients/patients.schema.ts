import type { Flag, PatientSummary } from '@glomera/shared';
import {
  bigint,
  date,
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Memory } from '../../domain/patients/assessment';
import { userReference } from '../accounts/accounts.schema';
import { identifier, instant } from '../database/columns';
import { doctorLinks } from '../links/links.schema';

/** The last assessment of each linked patient: their open flags and their row in the worklist. */
export const assessments = pgTable('assessments', {
  linkId: uuid()
    .primaryKey()
    .references(() => doctorLinks.id, { onDelete: 'cascade' }),
  validUntil: instant().notNull(),
  /** The last of the patient's changes that it covers. */
  seq: bigint({ mode: 'number' }).notNull(),
  weekFrom: instant().notNull(),
  weekTo: instant().notNull(),
  nextDueAt: instant(),
  raisedAt: instant(),
  version: integer().notNull(),
  rank: smallint().notNull(),
  inputs: text().notNull(),
  nameKey: identifier().notNull(),
  /** Kept as text, which the worklist takes as it is. */
  summary: json().$type<PatientSummary>().notNull(),
  memory: json().$type<Memory>().notNull(),
  evidence: text().array().notNull(),
});

export const reviewedFlags = pgTable(
  'reviewed_flags',
  {
    id: uuid().primaryKey(),
    linkId: uuid()
      .notNull()
      .references(() => assessments.linkId, { onDelete: 'cascade' }),
    reviewedAt: instant().notNull(),
    flag: json().$type<Flag>().notNull(),
  },
  (table) => [index('reviewed_flags_link').on(table.linkId, table.reviewedAt)],
);

/** Part of the patient's record, so a target outlasts the link under which it was set. */
export const tacrolimusTargets = pgTable(
  'tacrolimus_targets',
  {
    patientId: userReference().notNull(),
    from: date().notNull(),
    min: doublePrecision().notNull(),
    max: doublePrecision().notNull(),
  },
  (table) => [
    primaryKey({ name: 'tacrolimus_targets_pkey', columns: [table.patientId, table.from] }),
  ],
);
