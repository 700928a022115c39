import { allPages, instructionRoutes, LIMITS, messageRoutes, threadRoutes } from '@glomera/shared';
import type { ApiClient } from '../../api/api-client';
import { isRefusal } from '../../api/http-client';
import { RetryingTask } from '../../domain/retrying-task';
import type { ChatHistory } from './chat-history';
import type { HeldThread } from './chat-tables';
import type { PresenceTracker } from './presence';

const MESSAGES_PER_PAGE = 100;

/** Fetches what the device lacks, until it has it. Each call resolves with whether it got through. */
export class ChatFetcher {
  readonly task = new RetryingTask(() => this.runWanted());
  private readonly wanted = new Map<string, () => Promise<void>>();
  private drops = 0;
  private stockedThreadId: string | null | undefined;

  constructor(
    private readonly api: ApiClient,
    private readonly history: ChatHistory,
    private readonly presence: PresenceTracker,
  ) {}

  /** The open threads, then the changes in each one that has moved. */
  threads(): Promise<boolean> {
    return this.want('threads', async () => {
      const { drops } = this;
      const threads = await allPages((cursor) =>
        this.api.call(threadRoutes.list, { query: { cursor, limit: LIMITS.pageItems } }),
      );
      // This list may be older than a link's end, and would bring its thread back.
      if (drops !== this.drops) return void this.threads();
      this.presence.report(threads.map((thread) => thread.presence));
      const held = await this.history.mergeList(threads);
      for (const { id, lastSeenId, lastChangeId } of held)
        if (lastSeenId < lastChangeId) void this.changes(id);
      if (this.history.user.role === 'patient') this.stockUp(held[0]);
    });
  }

  changes(threadId: string): Promise<boolean> {
    return this.wantOfThread('changes', threadId, async ({ lastSeenId }) => {
      const page = await this.api.call(threadRoutes.changes, {
        params: { threadId },
        query: { lastSeenId, limit: MESSAGES_PER_PAGE },
      });
      this.presence.report([page.thread.presence]);
      await this.history.mergeChanges(page);
      if (page.lastSeenId < page.thread.lastChangeId) void this.changes(threadId);
    });
  }

  older(threadId: string): Promise<boolean> {
    return this.wantOfThread('older', threadId, async ({ heldFrom }) => {
      if (heldFrom === 0) return;
      const page = await this.api.call(messageRoutes.list, {
        params: { threadId },
        query: { cursor: String(heldFrom), limit: MESSAGES_PER_PAGE },
      });
      await this.history.mergeOlder(threadId, page);
    });
  }

  /** Every instruction, however far back in its thread. */
  instructions(patientId: string): Promise<boolean> {
    return this.want(`instructions/${patientId}`, async () => {
      const messages = await allPages((cursor) =>
        this.api.call(instructionRoutes.list, { params: { patientId }, query: { cursor } }),
      );
      await this.history.mergeInstructions(messages);
    });
  }

  drop(threadId: string): Promise<void> {
    this.drops += 1;
    return this.history.drop(threadId);
  }

  /** A patient's instructions and latest messages are fetched before any screen asks for them. */
  private stockUp(thread: HeldThread | undefined): void {
    if (thread && thread.heldFrom > thread.lastSeenId) void this.older(thread.id);
    const threadId = thread?.id ?? null;
    if (threadId !== this.stockedThreadId) void this.instructions(this.history.user.id);
    this.stockedThreadId = threadId;
  }

  private wantOfThread(
    name: string,
    threadId: string,
    fetch: (thread: HeldThread) => Promise<void>,
  ): Promise<boolean> {
    return this.want(`${name}/${threadId}`, async () => {
      const thread = await this.history.thread(threadId);
      if (!thread) return void this.threads();
      await fetch(thread).catch((error: unknown) => {
        if (!isRefusal(error, 'not_linked')) throw error;
        return this.drop(threadId);
      });
    });
  }

  private want(key: string, fetch: () => Promise<void>): Promise<boolean> {
    this.wanted.set(key, fetch);
    return this.task.run();
  }

  /** Also runs what is added on the way. What fails goes to the back. */
  private async runWanted(): Promise<void> {
    for (const [key, fetch] of this.wanted) {
      this.wanted.delete(key);
      try {
        await fetch();
      } catch (error) {
        if (isRefusal(error, 'not_linked')) continue;
        this.wanted.set(key, fetch);
        throw error;
      }
    }
  }
}
