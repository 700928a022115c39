import {
  ApiError,
  applyMessageChange,
  type ChangeContext,
  type ErrorCode,
  type Message,
  type MessageChange,
} from '@glomera/shared';
import { Outbox, type OutboxEntry } from '../outbox';
import type { Transaction, Vault } from '../vault';

export type ThreadChange = MessageChange | { action: 'read'; lastSeenId: number };

export interface UnsentChange {
  change: ThreadChange;
  context: Omit<ChangeContext, 'changeId'>;
}

/** A message with this device's unsent changes laid over it. */
export interface ShownMessage extends Message {
  /** Set until the server has confirmed the last change. */
  unsent: { key: string; refusal: ErrorCode | null } | null;
}

/** Sorts after everything that the server has numbered. */
const UNNUMBERED = 2 ** 40;

export function chatOutbox(vault: Vault): Outbox<UnsentChange> {
  return new Outbox(vault, 'chat');
}

/** Clears what waits for closed threads. Resolves with the number of messages among it. */
export async function dropUnsent(
  vault: Vault,
  transaction: Transaction,
  isClosed: (threadId: string) => boolean,
): Promise<number> {
  const outbox = chatOutbox(vault);
  const entries = await outbox.under(transaction, '');
  const dropped = entries.filter(({ payload }) => isClosed(payload.context.threadId));
  const revisions = dropped.map(({ revision }) => revision);
  if (dropped.length > 0) await outbox.clear(transaction, revisions);
  return dropped.filter(({ payload }) => payload.change.action === 'send').length;
}

export function changeKey(threadId: string, change: { action: string; id?: string }): string {
  return [threadId, change.id, change.action].join('/');
}

/** The same change, made on top of the message as it now is. */
export function rebased<Change extends ThreadChange>(change: Change, held: Message | null): Change {
  if (!held || (change.action !== 'edit' && change.action !== 'amend')) return change;
  return { ...change, revision: Math.max(change.revision, held.revision + 1) };
}

function expected(
  held: Message | null,
  change: MessageChange,
  context: ChangeContext,
): Message | null {
  try {
    return applyMessageChange(held, rebased(change, held), context);
  } catch (error) {
    if (error instanceof ApiError) return held;
    throw error;
  }
}

/** What the thread will hold once the outbox is sent, in order. */
export function withUnsent(
  messages: Message[],
  entries: OutboxEntry<UnsentChange>[],
): ShownMessage[] {
  const shown = new Map<string, ShownMessage>(
    messages.map((message) => [message.id, { ...message, unsent: null }]),
  );
  for (const { key, refusal, revision, payload } of entries) {
    const { change, context } = payload;
    if (change.action === 'read') continue;
    const held = shown.get(change.id) ?? null;
    const message = expected(held, change, { ...context, changeId: UNNUMBERED + revision });
    // The first refusal is the one to deal with, since later changes build on it.
    const unsent = held?.unsent?.refusal ? held.unsent : { key, refusal };
    if (message) shown.set(change.id, { ...message, unsent });
  }
  return [...shown.values()].sort((one, other) => one.position - other.position);
}
