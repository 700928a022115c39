import type { HeldRecord, RecordData, RecordKind } from '@glomera/shared';
import { bigint, index, integer, json, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { userReference } from '../accounts/accounts.schema';
import { identifier, instant } from '../database/columns';

/** Patients' records of every kind. */
export const records = pgTable(
  'records',
  {
    /**
     * No foreign key, whose check on each row is a sixth of a large write. A row is written only
     * under the lock on its patient's head, and the purge deletes the rows once the head is gone.
     */
    patientId: uuid().notNull(),
    /** The place of its last change among the patient's changes. */
    seq: bigint({ mode: 'number' }).notNull(),
    updatedAt: instant().notNull(),
    /** Null once deleted, as are `status` and `data`. */
    sortTime: instant(),
    undoneAt: instant(),
    version: integer().notNull(),
    kind: identifier().$type<RecordKind>().notNull(),
    id: identifier().notNull(),
    /** A dose's or medication's status, so that counting needs only the index. */
    status: identifier(),
    /** Kept as text, which replies take as it is. */
    data: json().$type<RecordData<RecordKind>>(),
    writers: json().$type<HeldRecord['writers']>().notNull(),
  },
  (table) => [
    primaryKey({ name: 'records_pkey', columns: [table.patientId, table.kind, table.id] }),
    index('records_changes').on(table.patientId, table.seq),
    index('records_window').on(table.patientId, table.kind, table.sortTime, table.status),
  ],
);

/** One row per patient. Every write locks it, so changes commit in the order of their `seq`. */
export const recordHeads = pgTable('record_heads', {
  patientId: userReference().primaryKey(),
  seq: bigint({ mode: 'number' }).notNull().default(0),
  /** The last push or pull. */
  lastSyncAt: instant(),
  /** Set while record listeners have yet to see the changes after this one. */
  unheardAfter: bigint({ mode: 'number' }),
});
