import { z } from 'zod';
import { LIMITS } from '../limits';
import { instantSchema } from '../primitives';
import { syncRecordSchema } from '../records/sync-record';
import { failureSchema } from './errors';
import { userSchema } from './profile';
import type { Route } from './route';

/** When `head` rises by this much between two pulls, the server was restored from a backup. */
export const RESTORE_HEAD_JUMP = 1_000_000;

const writeResultSchema = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.literal('saved') }),
  z.object({ outcome: z.enum(['adjusted', 'superseded']), record: syncRecordSchema }),
  z.object({ outcome: z.literal('refused'), error: failureSchema }),
]);

export type WriteResult = z.infer<typeof writeResultSchema>;

export const syncRoutes = {
  push: {
    method: 'POST',
    path: '/sync',
    summary: 'Write a batch of your records. Each gets its own result, in order',
    access: 'patient',
    body: z.object({
      /** Random, and the same for as long as the device's revisions keep rising. */
      writerId: z.string().regex(/^[0-9a-f]{8,32}$/),
      // Records are checked one by one, so that a refused one blocks nothing behind it.
      writes: z
        .array(z.object({ revision: z.int().min(0), record: z.unknown() }))
        .max(LIMITS.syncBatchRecords),
    }),
    reply: z.object({ results: z.array(writeResultSchema) }),
  },
  pull: {
    method: 'GET',
    path: '/sync',
    summary: 'Read your records that changed after a cursor, deletions included',
    access: 'patient',
    query: z.object({
      after: z.coerce.number<number>().int().min(0).default(0),
      /** Leaves out deletions, and daily records older than this: a new phone's first pass. */
      since: instantSchema.optional(),
      limit: z.coerce.number<number>().int().min(1).max(LIMITS.syncBatchRecords).default(500),
    }),
    reply: z.object({
      records: z.array(syncRecordSchema),
      /** The next `after`. */
      cursor: z.int(),
      /** The newest change there is. The pull is complete when `cursor` has reached it. */
      head: z.int(),
      /** Never older than the records, so that doses and the zone they follow arrive together. */
      user: userSchema,
    }),
  },
} satisfies Record<string, Route>;
