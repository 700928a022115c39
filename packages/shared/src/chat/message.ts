import { z } from 'zod';
import { problem } from '../input/problem';
import { LIMITS } from '../limits';
import { idSchema, instantSchema, textSchema } from '../primitives';
import { instructionSchema } from './instruction';
import { trendsSchema } from './trends';

export const messageBodySchema = textSchema(LIMITS.messageCharacters);

/** What a sender writes. The kind follows from what it carries. */
export const messageContentSchema = z
  .object({
    body: messageBodySchema.default(''),
    attachmentId: idSchema.nullable().default(null),
    trends: trendsSchema.nullable().default(null),
  })
  .superRefine(({ body, attachmentId, trends }, context) => {
    if (attachmentId && trends)
      context.addIssue({ code: 'custom', path: ['trends'], message: problem('invalid') });
    if (!body && !attachmentId && !trends)
      context.addIssue({ code: 'custom', path: ['body'], message: problem('required') });
  });

export const messageSchema = z.object({
  ...messageContentSchema.shape,
  id: idSchema,
  threadId: idSchema,
  senderId: idSchema,
  kind: z.enum(['text', 'attachment', 'trends', 'instruction']),
  instructionId: idSchema.nullable(),
  instruction: instructionSchema.nullable(),
  sentAt: instantSchema,
  readAt: instantSchema.nullable(),
  editedAt: instantSchema.nullable(),
  deletedAt: instantSchema.nullable(),
  /** Rises with each edit. */
  revision: z.int(),
  /** Its place in the thread. */
  position: z.int(),
  /** The last change to it. A thread numbers its changes 1, 2, 3… in the order they commit. */
  changeId: z.int(),
});

export type MessageContent = z.infer<typeof messageContentSchema>;
export type MessageInput = z.input<typeof messageContentSchema>;
export type Message = z.infer<typeof messageSchema>;
export type MessageKind = Message['kind'];
