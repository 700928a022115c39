import {
  ApiError,
  OFFLINE_AFTER_MS,
  type Message,
  type Page,
  type RouteReply,
  type Thread,
  type threadRoutes,
} from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import type { Caller, LinkScope } from '../../domain/access';
import { Clock } from '../../domain/clock';
import type { PageQuery } from '../../domain/paging';
import { MessagesRepository } from '../../infrastructure/chat/messages.repository';
import { ThreadsRepository } from '../../infrastructure/chat/threads.repository';
import { AccessService } from '../access/access.service';

/** Reads threads and what they hold. */
@Injectable()
export class ThreadsService {
  constructor(
    private readonly access: AccessService,
    private readonly threads: ThreadsRepository,
    private readonly messages: MessagesRepository,
    private readonly clock: Clock,
  ) {}

  list(caller: Caller, query: PageQuery): Promise<Page<Thread>> {
    return this.threads.list(caller, query, this.silentBefore());
  }

  async read(caller: Caller, threadId: string): Promise<Thread> {
    return this.summarise(caller, await this.access.thread(caller, threadId));
  }

  async changes(
    caller: Caller,
    threadId: string,
    { lastSeenId, limit }: { lastSeenId: number; limit: number },
  ): Promise<RouteReply<typeof threadRoutes.changes>> {
    const scope = await this.access.thread(caller, threadId);
    const thread = await this.summarise(caller, scope);
    const upToId = thread.lastChangeId;
    const messages = await this.messages.changed(scope, { afterId: lastSeenId, upToId, limit });
    return { thread, messages, lastSeenId: messages[limit - 1]?.changeId ?? upToId };
  }

  async page(caller: Caller, threadId: string, query: PageQuery): Promise<Page<Message>> {
    return this.messages.page(await this.access.thread(caller, threadId), query);
  }

  async instructions(caller: Caller, patientId: string, query: PageQuery): Promise<Page<Message>> {
    const scope =
      caller.role === 'patient'
        ? this.access.own(caller, patientId)
        : await this.access.linked(caller, patientId);
    return this.messages.instructions(scope, query);
  }

  private async summarise({ userId }: Caller, scope: LinkScope): Promise<Thread> {
    const thread = await this.threads.find(scope, userId, this.silentBefore());
    if (!thread) throw new ApiError('not_linked');
    return thread;
  }

  private silentBefore(): number {
    return this.clock.now() - OFFLINE_AFTER_MS;
  }
}
