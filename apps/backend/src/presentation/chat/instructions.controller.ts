import { instructionRoutes } from '@glomera/shared';
import { Controller } from '@nestjs/common';
import { MessagingService } from '../../application/chat/messaging.service';
import { ThreadsService } from '../../application/chat/threads.service';
import { Endpoint, Input, type Call, type Reply } from '../http/endpoint';

const { list, issue, amend, acknowledge: ack } = instructionRoutes;

@Controller()
export class InstructionsController {
  constructor(
    private readonly threads: ThreadsService,
    private readonly messaging: MessagingService,
  ) {}

  @Endpoint(list)
  list(@Input() { caller, params, query }: Call<typeof list>): Reply<typeof list> {
    return this.threads.instructions(caller, params.patientId, query);
  }

  @Endpoint(issue)
  issue(@Input() { caller, params, body }: Call<typeof issue>): Reply<typeof issue> {
    const { id, ...content } = body;
    return this.messaging.change(caller, params.threadId, { action: 'instruct', id, content });
  }

  @Endpoint(amend)
  amend(@Input() { caller, params, body }: Call<typeof amend>): Reply<typeof amend> {
    const [{ threadId, id }, { revision, ...content }] = [params, body];
    return this.messaging.change(caller, threadId, { action: 'amend', id, revision, content });
  }

  @Endpoint(ack)
  acknowledge(@Input() { caller, params, body }: Call<typeof ack>): Reply<typeof ack> {
    const { threadId, id } = params;
    return this.messaging.change(caller, threadId, { action: 'acknowledge', id, ...body });
  }
}
