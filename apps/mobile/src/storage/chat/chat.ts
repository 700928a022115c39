import {
  instructionContentSchema,
  messageContentSchema,
  type InstructionInput,
  type Message,
  type MessageChange,
  type MessageInput,
} from '@glomera/shared';
import type { CorePorts } from '../../platform/ports';
import type { Transaction } from '../vault';
import { ChatFetcher } from './chat-fetcher';
import { ChatHistory } from './chat-history';
import { ChatSender, type SenderParts } from './chat-sender';
import { drafts } from './chat-settings';
import { PresenceTracker } from './presence';

type Parts = Pick<SenderParts, 'api' | 'socket' | 'vault' | 'profile'>;
type Target = Pick<Message, 'threadId' | 'id' | 'revision'>;

/** What the user does in their threads. Each action is saved at once and sent when it can be. */
export class Chat {
  readonly history: ChatHistory;
  readonly presence = new PresenceTracker();
  readonly fetcher: ChatFetcher;
  readonly sender: ChatSender;

  constructor(
    private readonly parts: Parts,
    private readonly ports: Pick<CorePorts, 'clock' | 'cryptography'>,
  ) {
    const history = new ChatHistory(parts.vault, parts.profile.user.getState());
    const fetcher = new ChatFetcher(parts.api, history, this.presence);
    this.history = history;
    this.fetcher = fetcher;
    this.sender = new ChatSender({ ...parts, history, fetcher, clock: ports.clock });
  }

  /** Sends the outbox and catches up. Resolves with whether both got through. */
  async run(): Promise<boolean> {
    const isSent = await this.sender.task.run();
    return (await this.fetcher.threads()) && isSent;
  }

  /** Resolves with the message's id. What `alongside` writes is saved with it, or not at all. */
  send(
    threadId: string,
    input: MessageInput,
    alongside?: (transaction: Transaction) => Promise<void>,
  ): Promise<string> {
    return this.parts.vault.write(async (transaction) => {
      const id = this.ports.cryptography.randomId();
      const content = messageContentSchema.parse(input);
      await this.sender.queue(transaction, threadId, { action: 'send', id, content });
      await alongside?.(transaction);
      return id;
    });
  }

  instruct(threadId: string, input: InstructionInput): Promise<string> {
    const id = this.ports.cryptography.randomId();
    const content = instructionContentSchema.parse(input);
    return this.queue(threadId, { action: 'instruct', id, content });
  }

  edit({ threadId, id, revision }: Target, body: string): Promise<string> {
    return this.queue(threadId, { action: 'edit', id, revision: revision + 1, body });
  }

  amend({ threadId, id, revision }: Target, input: InstructionInput): Promise<string> {
    const content = instructionContentSchema.parse(input);
    return this.queue(threadId, { action: 'amend', id, revision: revision + 1, content });
  }

  acknowledge({ threadId, id, revision }: Target): Promise<string> {
    return this.queue(threadId, { action: 'acknowledge', id, revision });
  }

  /** Deletes a message, or withdraws an instruction. */
  remove({ threadId, id }: Target): Promise<string> {
    return this.queue(threadId, { action: 'delete', id });
  }

  /** Marks what the thread held as of `lastSeenId`, which is what the reader had on screen. */
  markRead(threadId: string, lastSeenId: number): Promise<void> {
    return this.parts.vault.write(async (transaction) => {
      const thread = await this.history.tables.thread(transaction, threadId);
      if (!thread?.unread) return;
      await this.sender.queue(transaction, threadId, { action: 'read', lastSeenId });
      if (lastSeenId >= thread.lastChangeId)
        await this.history.tables.putThreads(transaction, [{ ...thread, unread: 0 }]);
    });
  }

  async saveDraft(transaction: Transaction, threadId: string, text: string): Promise<void> {
    if (!(await this.history.tables.thread(transaction, threadId))) return;
    await drafts.updateIn(this.parts.vault, transaction, ({ [threadId]: old, ...others }) =>
      text ? { ...others, [threadId]: text } : others,
    );
  }

  private async queue(threadId: string, change: MessageChange): Promise<string> {
    await this.parts.vault.write((transaction) => this.sender.queue(transaction, threadId, change));
    return change.id;
  }
}
