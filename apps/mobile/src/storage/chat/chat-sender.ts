import { API_ERRORS, ApiError, toInstant, type Clock } from '@glomera/shared';
import type { ApiClient } from '../../api/api-client';
import type { SocketClient } from '../../api/socket-client';
import { RetryingTask } from '../../domain/retrying-task';
import type { Outbox, OutboxEntry } from '../outbox';
import type { ProfileStore } from '../profile-store';
import type { Transaction, Vault } from '../vault';
import type { ChatFetcher } from './chat-fetcher';
import type { ChatHistory } from './chat-history';
import { INSTRUCTIONS_TOPIC, threadTopic } from './chat-tables';
import { deliverChange } from './deliver-change';
import {
  changeKey,
  chatOutbox,
  rebased,
  type ThreadChange,
  type UnsentChange,
} from './unsent-changes';

export interface SenderParts {
  api: ApiClient;
  socket: SocketClient;
  vault: Vault;
  profile: ProfileStore;
  history: ChatHistory;
  fetcher: ChatFetcher;
  clock: Clock;
}

const FINAL_STATUSES = [400, 403, 404, 409, 413];

function isFinal(error: unknown): error is ApiError {
  return error instanceof ApiError && FINAL_STATUSES.includes(API_ERRORS[error.code][0]);
}

/** The chat's lane of the outbox. Changes go out one at a time, so they arrive in order. */
export class ChatSender {
  readonly task = new RetryingTask(() => this.sendWaiting());
  private readonly outbox: Outbox<UnsentChange>;

  constructor(private readonly parts: SenderParts) {
    this.outbox = chatOutbox(parts.vault);
    parts.vault.onChange((topics) => {
      if (topics.has(this.outbox.queuedTopic)) void this.task.run();
    });
  }

  async queue(transaction: Transaction, threadId: string, wanted: ThreadChange): Promise<void> {
    const { history, profile, clock } = this.parts;
    const thread = await history.tables.thread(transaction, threadId);
    if (!thread) throw new ApiError('not_linked');
    const { id: actorId, displayName: actorName } = profile.user.getState();
    const context = {
      threadId,
      patientId: thread.patientId,
      actorId,
      actorName,
      at: toInstant(clock.now()),
    };

    let change = wanted;
    if (wanted.action !== 'read') {
      change = rebased(wanted, await history.tables.message(transaction, threadId, wanted.id));
      this.showChange(transaction, { change, context });
    }
    // A send may be on its way already, so the deletion goes out even if it cancels one.
    if (wanted.action === 'delete') await this.clearUnder(transaction, `${threadId}/${wanted.id}/`);
    await this.outbox.queue(transaction, [
      {
        key: changeKey(threadId, change),
        payload: { change, context },
        byUser: change.action !== 'read',
      },
    ]);
  }

  retry(key: string): Promise<void> {
    return this.parts.vault.write(async (transaction) => {
      for (const { payload } of await this.outbox.under(transaction, key))
        await this.queue(transaction, payload.context.threadId, payload.change);
    });
  }

  discard(key: string): Promise<void> {
    return this.parts.vault.write((transaction) => this.clearUnder(transaction, key));
  }

  private async sendWaiting(): Promise<void> {
    for (;;) {
      const [entry] = await this.outbox.waiting(1);
      if (!entry) return;
      await this.send(entry).catch((error: unknown) => {
        if (!isFinal(error)) throw error;
        return this.settleRefusal(entry, error);
      });
    }
  }

  private async send(entry: OutboxEntry<UnsentChange>): Promise<void> {
    const { vault, history, fetcher } = this.parts;
    const { threadId } = entry.payload.context;
    const message = await deliverChange(this.parts, threadId, entry.payload.change);
    const isCurrent = await vault.write(async (transaction) => {
      await this.clear(transaction, [entry]);
      return !message || history.receive(transaction, message);
    });
    if (!isCurrent) void fetcher.changes(threadId);
  }

  private settleRefusal(entry: OutboxEntry<UnsentChange>, { code }: ApiError): Promise<void> {
    const { change, context } = entry.payload;
    if (code === 'not_linked') return this.parts.fetcher.drop(context.threadId);
    return this.parts.vault.write(async (transaction) => {
      if (change.action === 'read') return this.clear(transaction, [entry]);
      await this.outbox.refuse(transaction, entry.revision, code);
      this.showChange(transaction, entry.payload);
    });
  }

  private async clearUnder(transaction: Transaction, keyStart: string): Promise<void> {
    await this.clear(transaction, await this.outbox.under(transaction, keyStart));
  }

  private async clear(
    transaction: Transaction,
    entries: OutboxEntry<UnsentChange>[],
  ): Promise<void> {
    await this.outbox.clear(
      transaction,
      entries.map(({ revision }) => revision),
    );
    entries.forEach(({ payload }) => this.showChange(transaction, payload));
  }

  private showChange(transaction: Transaction, { change, context }: UnsentChange): void {
    transaction.touch(threadTopic(context.threadId));
    if (!['send', 'edit', 'read'].includes(change.action)) transaction.touch(INSTRUCTIONS_TOPIC);
  }
}
