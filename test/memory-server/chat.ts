import { instructionRoutes, messageRoutes, threadRoutes } from '@glomera/shared';
import { pageOf } from './router';
import type { Threads } from './threads';
import type { World } from './world';

const idOf = ({ id }: { id: string }): string => id;

export function serveChatEvents({ sockets }: World, threads: Threads): void {
  sockets.on('message.send', (caller, { threadId, id, ...content }) =>
    threads.change(caller, threadId, { action: 'send', id, content }),
  );
  sockets.on('message.read', (caller, { threadId, lastSeenId }) =>
    threads.markRead(caller, threadId, lastSeenId),
  );
  sockets.on('instruction.new', (caller, { threadId, id, ...content }) =>
    threads.change(caller, threadId, { action: 'instruct', id, content }),
  );
  sockets.on('instruction.ack', (caller, { threadId, ...target }) =>
    threads.change(caller, threadId, { action: 'acknowledge', ...target }),
  );
}

export function serveChatWrites({ routes }: World, threads: Threads): void {
  routes.on(threadRoutes.markRead, ({ params, body }, caller) =>
    threads.markRead(caller, params.threadId, body.lastSeenId),
  );
  routes.on(messageRoutes.send, ({ params, body: { id, ...content } }, caller) =>
    threads.change(caller, params.threadId, { action: 'send', id, content }),
  );
  routes.on(messageRoutes.edit, ({ params: { threadId, id }, body }, caller) =>
    threads.change(caller, threadId, { action: 'edit', id, ...body }),
  );
  routes.on(messageRoutes.remove, ({ params: { threadId, id } }, caller) =>
    threads.change(caller, threadId, { action: 'delete', id }),
  );
  routes.on(instructionRoutes.issue, ({ params, body: { id, ...content } }, caller) =>
    threads.change(caller, params.threadId, { action: 'instruct', id, content }),
  );
  routes.on(instructionRoutes.amend, ({ params, body: { revision, ...content } }, caller) =>
    threads.change(caller, params.threadId, { action: 'amend', id: params.id, revision, content }),
  );
  routes.on(instructionRoutes.acknowledge, ({ params: { threadId, id }, body }, caller) =>
    threads.change(caller, threadId, { action: 'acknowledge', id, ...body }),
  );
}

export function serveChatReads(world: World, threads: Threads): void {
  const { routes, links } = world;
  routes.on(threadRoutes.list, ({ query }, caller) => {
    const listed = world.activeLinks(caller.userId).map(({ id }) => threads.summary(caller, id));
    return pageOf(listed, idOf, query);
  });
  routes.on(
    threadRoutes.presence,
    ({ params }, caller) => threads.summary(caller, params.threadId).presence,
  );
  routes.on(threadRoutes.changes, ({ params: { threadId }, query }, caller) => {
    const thread = threads.summary(caller, threadId);
    const news = threads.byChange(threadId).filter(({ changeId }) => changeId > query.lastSeenId);
    const messages = news.slice(0, query.limit);
    return { thread, messages, lastSeenId: messages.at(-1)?.changeId ?? thread.lastChangeId };
  });
  routes.on(messageRoutes.list, ({ params: { threadId }, query: { cursor, limit } }, caller) => {
    world.activeLink(caller, 'id', threadId);
    const before = Number(cursor ?? Infinity);
    const older = threads.newestFirst(threadId).filter(({ position }) => position < before);
    return pageOf(older, ({ position }) => String(position), { limit });
  });
  routes.on(instructionRoutes.list, ({ params: { patientId }, query }, caller) => {
    const readable =
      caller.userId === patientId
        ? links.filter((link) => link.patientId === patientId)
        : [world.activeLink(caller, 'patientId', patientId)];
    const messages = readable.flatMap(({ id }) => threads.newestFirst(id));
    return pageOf(
      messages.filter(({ instruction }) => instruction),
      idOf,
      query,
    );
  });
}
