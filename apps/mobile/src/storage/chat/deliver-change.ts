import { instructionRoutes, messageRoutes, threadRoutes, type Message } from '@glomera/shared';
import type { ApiClient } from '../../api/api-client';
import type { SocketClient } from '../../api/socket-client';
import type { ThreadChange } from './unsent-changes';

/**
 * Sends one change, and resolves with the message as the server now has it. REST takes over while
 * the socket is closed, so what was written just before the app was left still goes out.
 */
export async function deliverChange(
  { api, socket }: { api: ApiClient; socket: SocketClient },
  threadId: string,
  change: ThreadChange,
): Promise<Message | null> {
  const isOpen = socket.connected.getState();
  if (change.action === 'read') {
    const body = { lastSeenId: change.lastSeenId };
    await (isOpen
      ? socket.send('message.read', { threadId, ...body })
      : api.call(threadRoutes.read, { params: { threadId }, body }));
    return null;
  }

  const params = { threadId, id: change.id };
  switch (change.action) {
    case 'send':
      return isOpen
        ? socket.send('message.send', { ...params, ...change.content })
        : api.call(messageRoutes.send, { params, body: { id: change.id, ...change.content } });
    case 'instruct':
      return isOpen
        ? socket.send('instruction.new', { ...params, ...change.content })
        : api.call(instructionRoutes.issue, { params, body: { id: change.id, ...change.content } });
    case 'acknowledge':
      return isOpen
        ? socket.send('instruction.ack', { ...params, revision: change.revision })
        : api.call(instructionRoutes.acknowledge, { params, body: { revision: change.revision } });
    case 'edit':
      return api.call(messageRoutes.edit, {
        params,
        body: { revision: change.revision, body: change.body },
      });
    case 'amend':
      return api.call(instructionRoutes.amend, {
        params,
        body: { revision: change.revision, ...change.content },
      });
    case 'delete':
      return api.call(messageRoutes.remove, { params });
  }
}
