import { Injectable } from '@nestjs/common';
import { MessagingService } from '../../application/chat/messaging.service';
import { PresenceService } from '../../application/chat/presence.service';
import { SocketEvents } from '../socket/socket-events';

@Injectable()
export class ChatEvents {
  constructor(events: SocketEvents, messaging: MessagingService, presence: PresenceService) {
    events.on('message.send', ({ caller }, { threadId, id, ...content }) =>
      messaging.send(caller, threadId, id, content),
    );
    events.on('message.read', ({ caller }, { threadId, lastSeenId }) =>
      messaging.markRead(caller, threadId, lastSeenId),
    );
    events.on('instruction.new', ({ caller }, { threadId, id, ...content }) =>
      messaging.change(caller, threadId, { action: 'instruct', id, content }),
    );
    events.on('instruction.ack', ({ caller }, { threadId, id, revision }) =>
      messaging.change(caller, threadId, { action: 'acknowledge', id, revision }),
    );
    events.on('presence.heartbeat', async (connection) => presence.hear(connection));
    events.onConnect((connection) => presence.arrive(connection));
    events.onDisconnect((connection) => presence.leave(connection));
  }
}
