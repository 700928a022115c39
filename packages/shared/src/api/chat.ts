import { z } from 'zod';
import { instructionContentSchema } from '../chat/instruction';
import {
  messageBodySchema,
  messageContentSchema,
  messageSchema,
  type Message,
} from '../chat/message';
import { presenceSchema, threadSchema, type Presence } from '../chat/thread';
import { idSchema } from '../primitives';
import { patientParamsSchema } from './records';
import { pageQuerySchema, pageSchema, type Route } from './route';

const LARGEST_NUMBER = 1_000_000_000;

const byThread = z.object({ threadId: idSchema });
const byMessage = byThread.extend({ id: idSchema });
const revision = z.int().min(1).max(LARGEST_NUMBER);
const changeId = z.int().min(0).max(LARGEST_NUMBER);

/** The sender makes the id, so that a repeated request is recognised. */
const newMessageSchema = messageContentSchema.safeExtend({ id: idSchema });
const newInstructionSchema = instructionContentSchema.safeExtend({ id: idSchema });

const readReceiptSchema = byThread.extend({ readerId: idSchema, lastChangeId: z.int() });
export type ReadReceipt = z.infer<typeof readReceiptSchema>;

export const threadRoutes = {
  list: {
    method: 'GET',
    path: '/threads',
    summary: 'List the threads of your active links',
    query: pageQuerySchema.extend({ cursor: idSchema.optional() }),
    reply: pageSchema(threadSchema),
  },
  changes: {
    method: 'GET',
    path: '/threads/:threadId/changes',
    summary: 'Read the messages that were sent or changed after the last change you saw',
    params: byThread,
    query: pageQuerySchema
      .pick({ limit: true })
      .extend({ lastSeenId: z.coerce.number<number>().pipe(changeId).default(0) }),
    reply: z.object({
      thread: threadSchema,
      messages: z.array(messageSchema),
      /** The next `lastSeenId`. You are up to date once it reaches `thread.lastChangeId`. */
      lastSeenId: z.int(),
    }),
  },
  markRead: {
    method: 'POST',
    path: '/threads/:threadId/read',
    summary: 'Mark the other side’s messages as read, up to the last change you saw',
    params: byThread,
    body: z.object({ lastSeenId: changeId }),
    reply: readReceiptSchema,
  },
  presence: {
    method: 'GET',
    path: '/threads/:threadId/presence',
    summary: 'See whether the other side is online',
    params: byThread,
    reply: presenceSchema,
  },
} satisfies Record<string, Route>;

export const messageRoutes = {
  list: {
    method: 'GET',
    path: '/threads/:threadId/messages',
    summary: 'List messages, newest first',
    params: byThread,
    /** The cursor is a position: the page holds the messages before it. */
    query: pageQuerySchema.extend({
      cursor: z
        .string()
        .regex(/^\d{1,9}$/)
        .optional(),
    }),
    reply: pageSchema(messageSchema),
  },
  send: {
    method: 'POST',
    path: '/threads/:threadId/messages',
    summary: 'Send text, a file or a trends card',
    status: 201,
    params: byThread,
    body: newMessageSchema,
    reply: messageSchema,
  },
  edit: {
    method: 'PATCH',
    path: '/threads/:threadId/messages/:id',
    summary: 'Edit your message, giving it a higher revision',
    params: byMessage,
    body: z.object({ revision, body: messageBodySchema.min(1) }),
    reply: messageSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/threads/:threadId/messages/:id',
    summary: 'Delete your message, or withdraw your instruction',
    params: byMessage,
    reply: messageSchema,
  },
} satisfies Record<string, Route>;

/** An instruction always travels inside the message that shows it in the thread. */
export const instructionRoutes = {
  list: {
    method: 'GET',
    path: '/patients/:patientId/instructions',
    summary: 'List instructions, newest first: all of them, or for a doctor those of this link',
    params: patientParamsSchema,
    query: pageQuerySchema,
    reply: pageSchema(messageSchema),
  },
  issue: {
    method: 'POST',
    path: '/threads/:threadId/instructions',
    summary: 'Issue an instruction',
    access: 'doctor',
    status: 201,
    params: byThread,
    body: newInstructionSchema,
    reply: messageSchema,
  },
  amend: {
    method: 'PUT',
    path: '/threads/:threadId/instructions/:id',
    summary: 'Replace an instruction with a higher revision, which reopens it',
    access: 'doctor',
    params: byMessage,
    body: instructionContentSchema.safeExtend({ revision }),
    reply: messageSchema,
  },
  acknowledge: {
    method: 'POST',
    path: '/threads/:threadId/instructions/:id/ack',
    summary: 'Acknowledge the revision that you read. It counts for no other',
    access: 'patient',
    params: byMessage,
    body: z.object({ revision }),
    reply: messageSchema,
  },
} satisfies Record<string, Route>;

export const CHAT_CLIENT_EVENTS = {
  'message.send': { data: newMessageSchema.safeExtend(byThread.shape), reply: messageSchema },
  'message.read': { data: byThread.extend({ lastSeenId: changeId }), reply: readReceiptSchema },
  'instruction.new': {
    data: newInstructionSchema.safeExtend(byThread.shape),
    reply: messageSchema,
  },
  'instruction.ack': { data: byMessage.extend({ revision }), reply: messageSchema },
  'presence.heartbeat': { data: z.object({}), reply: z.null() },
};

export interface ChatServerEvents {
  'message.new': Message;
  /** Edited, deleted, amended or withdrawn. */
  'message.changed': Message;
  'message.read': ReadReceipt;
  'instruction.new': Message;
  'instruction.ack': Message;
  /** To whoever the user is actively linked with. */
  'presence.changed': Presence;
}
