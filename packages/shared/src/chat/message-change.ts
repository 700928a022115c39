import { dequal } from 'dequal/lite';
import { ApiError } from '../api/errors';
import type { Instant } from '../time/clock';
import type { Instruction, InstructionContent } from './instruction';
import type { Message, MessageContent } from './message';

/** One thing that a member of a thread does to the message `id`. */
export type MessageChange = { id: string } & (
  | { action: 'send'; content: MessageContent }
  | { action: 'edit'; revision: number; body: string }
  | { action: 'instruct'; content: InstructionContent }
  | { action: 'amend'; revision: number; content: InstructionContent }
  | { action: 'acknowledge'; revision: number }
  | { action: 'delete' }
);

export interface ChangeContext {
  threadId: string;
  patientId: string;
  actorId: string;
  actorName: string;
  at: Instant;
  /** The number that this change takes, if it changes anything. */
  changeId: number;
}

type Change<A extends MessageChange['action']> = Extract<MessageChange, { action: A }>;

const BLANK: MessageContent = { body: '', attachmentId: null, trends: null };

export function newMessage(
  id: string,
  { body, attachmentId, trends }: MessageContent,
  { threadId, actorId, at, changeId }: Omit<ChangeContext, 'patientId' | 'actorName'>,
): Message {
  return {
    id,
    threadId,
    senderId: actorId,
    kind: (trends && 'trends') ?? (attachmentId ? 'attachment' : 'text'),
    body,
    attachmentId,
    trends,
    instructionId: null,
    instruction: null,
    sentAt: at,
    readAt: null,
    editedAt: null,
    deletedAt: null,
    revision: 1,
    position: changeId,
    changeId,
  };
}

/** Puts an instruction at the end of the thread, unread, so that no change to one goes unseen. */
function post(message: Message, instruction: Instruction, context: ChangeContext): Message {
  return {
    ...message,
    kind: 'instruction',
    body: instruction.title,
    instructionId: instruction.id,
    instruction,
    revision: instruction.revision,
    sentAt: context.at,
    readAt: null,
    position: context.changeId,
  };
}

function instruct({ id, content }: Change<'instruct'>, context: ChangeContext): Message {
  const { threadId, patientId, actorId, actorName, at } = context;
  if (actorId === patientId) throw new ApiError('wrong_role');
  const instruction: Instruction = {
    ...content,
    id,
    threadId,
    doctorId: actorId,
    doctorName: actorName,
    patientId,
    status: 'open',
    revision: 1,
    createdAt: at,
    revisedAt: at,
    ackAt: null,
    withdrawnAt: null,
  };
  return post(newMessage(id, BLANK, context), instruction, context);
}

/** An edit that the held copy has overtaken is a repeat, or lost to another device's. */
function overtaken(held: Message, isSameContent: boolean): Message {
  if (!isSameContent) throw new ApiError('message_changed');
  return held;
}

function edit(held: Message, { revision, body }: Change<'edit'>, at: Instant): Message {
  if (held.instruction || held.deletedAt) throw new ApiError('not_found');
  if (revision <= held.revision) return overtaken(held, body === held.body);
  return { ...held, body, revision, editedAt: at };
}

function amend(held: Message, change: Change<'amend'>, context: ChangeContext): Message {
  if (!held.instruction || held.deletedAt) throw new ApiError('not_found');
  const { revision } = change;
  const amended = { ...held.instruction, ...change.content };
  if (revision <= held.revision) return overtaken(held, dequal(amended, held.instruction));
  return post(
    { ...held, editedAt: context.at },
    { ...amended, revision, revisedAt: context.at, status: 'open', ackAt: null },
    context,
  );
}

function remove(held: Message, context: ChangeContext): Message {
  if (held.deletedAt) return held;
  const deleted = { ...held, body: '', attachmentId: null, trends: null, deletedAt: context.at };
  if (!held.instruction) return deleted;
  const withdrawn = { ...held.instruction, revision: held.revision + 1, withdrawnAt: context.at };
  return post(deleted, withdrawn, context);
}

function acknowledge(held: Message, revision: number, context: ChangeContext): Message {
  const { instruction } = held;
  if (context.actorId !== context.patientId) throw new ApiError('wrong_role');
  if (!instruction) throw new ApiError('not_found');
  if (revision !== instruction.revision || instruction.ackAt || held.deletedAt) return held;
  return {
    ...held,
    readAt: held.readAt ?? context.at,
    instruction: { ...instruction, status: 'acknowledged', ackAt: context.at },
  };
}

function resolve(held: Message | null, change: MessageChange, context: ChangeContext): Message {
  if (held && change.action !== 'acknowledge' && held.senderId !== context.actorId)
    throw new ApiError('not_your_message');
  if (change.action === 'send') return held ?? newMessage(change.id, change.content, context);
  if (change.action === 'instruct') return held ?? instruct(change, context);
  // A deletion can overtake its message. It takes the id, so the message then counts as a repeat.
  if (change.action === 'delete')
    return remove(held ?? newMessage(change.id, BLANK, context), context);
  if (!held) throw new ApiError('not_found');
  if (change.action === 'acknowledge') return acknowledge(held, change.revision, context);
  return change.action === 'edit' ? edit(held, change, context.at) : amend(held, change, context);
}

/**
 * The message after a change, as the server stores it and as a phone shows it meanwhile.
 * A change with no effect, such as a repeat, returns `held` itself. A refusal throws.
 */
export function applyMessageChange(
  held: Message | null,
  change: MessageChange,
  context: ChangeContext,
): Message {
  const message = resolve(held, change, context);
  return message === held ? message : { ...message, changeId: context.changeId };
}

/** The event that tells both members of each kind of change. */
export const CHANGE_EVENTS = {
  send: 'message.new',
  instruct: 'instruction.new',
  acknowledge: 'instruction.ack',
  edit: 'message.changed',
  amend: 'message.changed',
  delete: 'message.changed',
} as const satisfies Record<MessageChange['action'], string>;
