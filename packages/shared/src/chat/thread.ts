import { z } from 'zod';
import { idSchema, instantSchema } from '../primitives';
import { SECOND_MS } from '../time/clock';
import { messageSchema, type Message } from './message';

export const HEARTBEAT_EVERY_MS = 20 * SECOND_MS;
export const OFFLINE_AFTER_MS = 60 * SECOND_MS;

export const PREVIEW_CHARACTERS = 100;

export const presenceSchema = z.object({
  userId: idSchema,
  online: z.boolean(),
  lastSeenAt: instantSchema.nullable(),
  /** Of two reports on one user, the one with the higher revision is the newer. */
  revision: z.int(),
});

const previewSchema = messageSchema.pick({
  senderId: true,
  kind: true,
  body: true,
  sentAt: true,
  deletedAt: true,
});

/** A thread as one of its two members sees it. */
export const threadSchema = z.object({
  /** The id of its link. */
  id: idSchema,
  patientId: idSchema,
  doctorId: idSchema,
  peerName: z.string(),
  /** The other member's. */
  presence: presenceSchema,
  lastChangeId: z.int(),
  lastMessage: previewSchema.nullable(),
  unread: z.int(),
});

export type Presence = z.infer<typeof presenceSchema>;
export type MessagePreview = z.infer<typeof previewSchema>;
export type Thread = z.infer<typeof threadSchema>;

export function peerOf(pair: Pick<Thread, 'patientId' | 'doctorId'>, userId: string): string {
  return pair.patientId === userId ? pair.doctorId : pair.patientId;
}

export function previewOf(message: Pick<Message, keyof MessagePreview>): MessagePreview {
  const { senderId, kind, sentAt, deletedAt } = message;
  // By code points, so that no emoji is cut in half.
  const body = [...message.body.slice(0, 2 * PREVIEW_CHARACTERS)].slice(0, PREVIEW_CHARACTERS);
  return { senderId, kind, body: body.join(''), sentAt, deletedAt };
}
