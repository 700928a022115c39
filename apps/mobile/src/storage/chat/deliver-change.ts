import { instructionRoutes, messageRoutes, threadRoutes, type Message } from '@glomera/shared';
import type { ApiClient } from '../../api/api-client';
import { UnreachableError } from '../../api/http-client';
import type { SocketClient } from '../../api/socket-client';
import type { ThreadChange } from './unsent-changes';

/**
 * REST takes over when the socket is closed or closes, so what was written just before the app was
 * left still goes out. The server recognises a repeat.
 */
function orElse<T>(bySocket: Promise<T>, byRest: () => Promise<T>): Promise<T> {
  return bySocket.catch((error: unknown) => {
    if (error instanceof UnreachableError) return byRest();
    throw error;
  });
}

/** Sends one change, and resolves with the message as the server now has it. */
export async function deliverChange(
  { api, socket }: { api: ApiClient; socket: SocketClient },
  threadId: string,
  change: ThreadChange,
): Promise<Message | null> {
  if (change.action === 'read') {
    const body = { lastSeenId: change.lastSeenId };
    await orElse(socket.send('message.read', { threadId, ...body }), () =>
      api.call(threadRoutes.markRead, { params: { threadId }, body }),
    );
    return null;
  }

  const { id } = change;
  const params = { threadId, id };
  switch (change.action) {
    case 'send':
      return orElse(socket.send('message.send', { ...params, ...change.content }), () =>
        api.call(messageRoutes.send, { params, body: { id, ...change.content } }),
      );
    case 'instruct':
      return orElse(socket.send('instruction.new', { ...params, ...change.content }), () =>
        api.call(instructionRoutes.issue, { params, body: { id, ...change.content } }),
      );
    case 'acknowledge':
      return orElse(socket.send('instruction.ack', { ...params, revision: change.revision }), () =>
        api.call(instructionRoutes.acknowledge, { params, body: { revision: change.revision } }),
      );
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
