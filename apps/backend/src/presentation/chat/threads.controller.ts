import { threadRoutes } from '@glomera/shared';
import { Controller } from '@nestjs/common';
import { MessagingService } from '../../application/chat/messaging.service';
import { ThreadsService } from '../../application/chat/threads.service';
import { Endpoint, Input, type Call, type Reply } from '../http/endpoint';

const { list, changes, markRead, presence } = threadRoutes;

@Controller()
export class ThreadsController {
  constructor(
    private readonly threads: ThreadsService,
    private readonly messaging: MessagingService,
  ) {}

  @Endpoint(list)
  list(@Input() { caller, query }: Call<typeof list>): Reply<typeof list> {
    return this.threads.list(caller, query);
  }

  @Endpoint(changes)
  changes(@Input() { caller, params, query }: Call<typeof changes>): Reply<typeof changes> {
    return this.threads.changes(caller, params.threadId, query);
  }

  @Endpoint(markRead)
  markRead(@Input() { caller, params, body }: Call<typeof markRead>): Reply<typeof markRead> {
    return this.messaging.markRead(caller, params.threadId, body.lastSeenId);
  }

  @Endpoint(presence)
  async presence(@Input() { caller, params }: Call<typeof presence>): Reply<typeof presence> {
    return (await this.threads.read(caller, params.threadId)).presence;
  }
}
