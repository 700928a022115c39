import { messageRoutes } from '@glomera/shared';
import { Controller } from '@nestjs/common';
import { MessagingService } from '../../application/chat/messaging.service';
import { ThreadsService } from '../../application/chat/threads.service';
import { Endpoint, Input, type Call, type Reply } from '../http/endpoint';

const { list, send, edit, remove } = messageRoutes;

@Controller()
export class MessagesController {
  constructor(
    private readonly threads: ThreadsService,
    private readonly messaging: MessagingService,
  ) {}

  @Endpoint(list)
  list(@Input() { caller, params, query }: Call<typeof list>): Reply<typeof list> {
    return this.threads.page(caller, params.threadId, query);
  }

  @Endpoint(send)
  send(@Input() { caller, params, body }: Call<typeof send>): Reply<typeof send> {
    const { id, ...content } = body;
    return this.messaging.send(caller, params.threadId, id, content);
  }

  @Endpoint(edit)
  edit(@Input() { caller, params: { threadId, id }, body }: Call<typeof edit>): Reply<typeof edit> {
    return this.messaging.change(caller, threadId, { action: 'edit', id, ...body });
  }

  @Endpoint(remove)
  remove(@Input() { caller, params: { threadId, id } }: Call<typeof remove>): Reply<typeof remove> {
    return this.messaging.change(caller, threadId, { action: 'delete', id });
  }
}
