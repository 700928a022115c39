import { previewOf, type Message, type Page, type Thread, type User } from '@glomera/shared';
import { dequal } from 'dequal/lite';
import { Setting } from '../setting';
import type { Transaction, Vault } from '../vault';
import { closedThread, drafts } from './chat-settings';
import { ChatTables, THREADS_TOPIC, type HeldThread } from './chat-tables';
import { chatOutbox, dropUnsent, withUnsent, type ShownMessage } from './unsent-changes';

export interface ThreadWindow {
  thread: HeldThread;
  /** Oldest first. */
  messages: ShownMessage[];
}

const hasThreadList = new Setting(THREADS_TOPIC, false);

/** A thread new to this device is followed from now on. Its past is fetched when it is read. */
function updated(held: HeldThread | null | undefined, { presence, ...thread }: Thread): HeldThread {
  const { lastChangeId, peerName } = thread;
  if (!held)
    return { ...thread, lastSeenId: lastChangeId, heldFrom: lastChangeId && lastChangeId + 1 };
  return lastChangeId > held.lastChangeId ? { ...held, ...thread } : { ...held, peerName };
}

/** This device's copy of the user's threads, and how the server's answers merge into it. */
export class ChatHistory {
  readonly tables: ChatTables;

  constructor(
    private readonly vault: Vault,
    readonly user: Pick<User, 'id' | 'role'>,
  ) {
    this.tables = new ChatTables(vault);
  }

  /** Null until the server has first been asked. */
  threads(): Promise<HeldThread[] | null> {
    return this.vault.read(async (sql) =>
      (await hasThreadList.getIn(this.vault, sql)) ? this.tables.threads(sql) : null,
    );
  }

  thread(threadId: string): Promise<HeldThread | null> {
    return this.vault.read((sql) => this.tables.thread(sql, threadId));
  }

  window(threadId: string, limit: number): Promise<ThreadWindow | null> {
    return this.vault.read(async (sql) => {
      const thread = await this.tables.thread(sql, threadId);
      if (!thread) return null;
      const held = await this.tables.latest(sql, thread, limit);
      return {
        thread,
        messages: withUnsent(held, await chatOutbox(this.vault).under(sql, threadId)),
      };
    });
  }

  /** Takes the whole list of open threads. Those that it lacks are dropped. */
  mergeList(listed: Thread[]): Promise<HeldThread[]> {
    return this.vault.write(async (transaction) => {
      const held = new Map((await this.tables.threads(transaction)).map((each) => [each.id, each]));
      const threads = listed.map((thread) => updated(held.get(thread.id), thread));
      const changed = threads.filter((thread) => !dequal(thread, held.get(thread.id)));
      await this.tables.putThreads(transaction, changed);
      const open = new Set(listed.map(({ id }) => id));
      await this.dropIn(transaction, [...held.values()], (id) => !open.has(id));
      await hasThreadList.updateIn(this.vault, transaction, () => true);
      return threads;
    });
  }

  mergeChanges(page: { thread: Thread; messages: Message[]; lastSeenId: number }): Promise<void> {
    return this.merge(page.thread.id, page.messages, (held) => ({
      ...updated(held, page.thread),
      lastSeenId: Math.max(held.lastSeenId, page.lastSeenId),
    }));
  }

  mergeOlder(threadId: string, { items, next }: Page<Message>): Promise<void> {
    return this.merge(threadId, items, (held) => ({ ...held, heldFrom: Number(next) }));
  }

  mergeInstructions(messages: Message[]): Promise<void> {
    return this.vault.write(async (transaction) => {
      await this.tables.putMessages(transaction, messages);
      const kept = this.user.role === 'patient' ? messages.map(({ id }) => id) : [];
      await this.tables.keepPastInstructions(transaction, kept);
    });
  }

  /** Takes a message from an event or a reply. Resolves with whether the thread is up to date. */
  async receive(transaction: Transaction, message: Message): Promise<boolean> {
    const { threadId, senderId, changeId, revision, deletedAt, readAt } = message;
    const held = await this.tables.thread(transaction, threadId);
    if (!held) return false;
    await this.tables.putMessages(transaction, [message]);
    const isFresh = revision === 1 && !deletedAt && !readAt;
    const isNext = held.lastSeenId === held.lastChangeId && changeId === held.lastSeenId + 1;
    if (!isFresh || !isNext) return changeId <= held.lastSeenId;
    const unread = held.unread + Number(senderId !== this.user.id);
    await this.tables.putThreads(transaction, [
      {
        ...held,
        unread,
        lastMessage: previewOf(message),
        lastChangeId: changeId,
        lastSeenId: changeId,
      },
    ]);
    return true;
  }

  /** Removes a thread with its messages, draft and outbox. A patient keeps the instructions. */
  drop(threadId: string): Promise<void> {
    return this.vault.write(async (transaction) =>
      this.dropIn(transaction, await this.tables.threads(transaction), (id) => id === threadId),
    );
  }

  /** Removes all that came from the server. What the user wrote and has not sent stays. */
  forget(): Promise<void> {
    return this.vault.write(async (transaction) => {
      const ids = (await this.tables.threads(transaction)).map(({ id }) => id);
      await this.tables.dropThreads(transaction, ids, { keepInstructions: false });
      await hasThreadList.updateIn(this.vault, transaction, () => false);
    });
  }

  private async dropIn(
    transaction: Transaction,
    held: HeldThread[],
    isClosed: (threadId: string) => boolean,
  ): Promise<void> {
    const closed = held.filter(({ id }) => isClosed(id));
    const ids = closed.map(({ id }) => id);
    const isPatient = this.user.role === 'patient';
    await this.tables.dropThreads(transaction, ids, { keepInstructions: isPatient });
    const unsent = await dropUnsent(this.vault, transaction, isClosed);
    await drafts.updateIn(this.vault, transaction, (all) =>
      Object.fromEntries(Object.entries(all).filter(([id]) => !isClosed(id))),
    );
    const peerName = isPatient && closed[0]?.peerName;
    if (peerName)
      await closedThread.updateIn(this.vault, transaction, () => ({ peerName, unsent }));
  }

  /** An answer about a thread that was dropped meanwhile must not bring it back. */
  private merge(
    threadId: string,
    messages: Message[],
    next: (held: HeldThread) => HeldThread,
  ): Promise<void> {
    return this.vault.write(async (transaction) => {
      const held = await this.tables.thread(transaction, threadId);
      if (!held) return;
      await this.tables.putMessages(transaction, messages);
      await this.tables.putThreads(transaction, [next(held)]);
    });
  }
}
