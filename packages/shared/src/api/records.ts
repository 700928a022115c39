import { z } from 'zod';
import { DOSE_STATUSES, type DoseStatus } from '../doses/dose-status';
import { idSchema, instantSchema } from '../primitives';
import {
  RECORD_KINDS,
  RECORD_RULES,
  RECORD_SCHEMAS,
  type Entity,
  type RecordInput,
  type RecordKind,
} from '../records/kinds';
import { recordIdSchema } from '../records/sync-record';
import type { Instant } from '../time/clock';
import { pageQuerySchema, pageSchema, type Page, type Route } from './route';

/** A record as REST reports it: with its owner, and a dose with `missed` worked out. */
export type Resource<K extends RecordKind> = { patientId: string } & (K extends 'dose'
  ? Omit<Entity<K>, 'status'> & { status: DoseStatus }
  : Entity<K>);

export const patientParamsSchema = z.object({ patientId: idSchema });
const recordParamsSchema = patientParamsSchema.extend({ id: recordIdSchema });

const windowQuerySchema = pageQuerySchema.extend({
  /** Inclusive. */
  from: instantSchema.optional(),
  /** Exclusive. */
  to: instantSchema.optional(),
  /** Dose events only. */
  medicationId: idSchema.optional(),
});

type Basics = Pick<Route, 'method' | 'path' | 'summary' | 'access'>;
type OneRecord<Reply> = Basics & { params: typeof recordParamsSchema; reply: z.ZodType<Reply> };

export interface ResourceRoutes<K extends RecordKind> {
  list: Basics & {
    params: typeof patientParamsSchema;
    query: typeof windowQuerySchema;
    reply: z.ZodType<Page<Resource<K>>>;
  };
  read: OneRecord<Resource<K>>;
  /** Replies with the copy that won, or null if that is a deletion. */
  write: OneRecord<Resource<K> | null> & {
    body: z.ZodType<{ updatedAt?: Instant }, RecordInput<K> & { updatedAt?: Instant }>;
  };
  remove: OneRecord<null>;
}

function routesOf(kind: RecordKind): Record<keyof ResourceRoutes<RecordKind>, Route> {
  const { resource } = RECORD_RULES[kind];
  const collection = `/patients/:patientId/${resource}`;
  const one = { path: `${collection}/:id`, params: recordParamsSchema };
  const written: z.ZodType = RECORD_SCHEMAS[kind];
  const reported =
    kind === 'dose'
      ? z.object({ ...RECORD_SCHEMAS.dose.shape, status: z.enum(DOSE_STATUSES) })
      : written;
  const reply = reported.and(recordParamsSchema.extend({ updatedAt: instantSchema }));
  return {
    list: {
      method: 'GET',
      path: collection,
      summary: `List ${resource}, newest first`,
      params: patientParamsSchema,
      query: windowQuerySchema,
      reply: pageSchema(reply),
    },
    read: { ...one, method: 'GET', summary: `Read one of ${resource}`, reply },
    write: {
      ...one,
      method: 'PUT',
      summary: `Create or replace one of ${resource}`,
      access: 'patient',
      body: written.and(z.object({ updatedAt: instantSchema.optional() })),
      reply: reply.nullable(),
    },
    remove: {
      ...one,
      method: 'DELETE',
      summary: `Delete one of ${resource}`,
      access: 'patient',
      reply: z.null(),
    },
  };
}

export const recordRoutes = Object.fromEntries(
  RECORD_KINDS.map((kind) => [kind, routesOf(kind)]),
) as {
  [K in RecordKind]: ResourceRoutes<K>;
};
