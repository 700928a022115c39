import { Module } from '@nestjs/common';
import { MessagingService } from '../application/chat/messaging.service';
import { PresenceService } from '../application/chat/presence.service';
import { ThreadsService } from '../application/chat/threads.service';
import { MessageWritesRepository } from '../infrastructure/chat/message-writes.repository';
import { MessagesRepository } from '../infrastructure/chat/messages.repository';
import { PresenceRepository } from '../infrastructure/chat/presence.repository';
import { ThreadsRepository } from '../infrastructure/chat/threads.repository';
import { ChatEvents } from '../presentation/chat/chat-events';
import { InstructionsController } from '../presentation/chat/instructions.controller';
import { MessagesController } from '../presentation/chat/messages.controller';
import { ThreadsController } from '../presentation/chat/threads.controller';

@Module({
  controllers: [InstructionsController, MessagesController, ThreadsController],
  providers: [
    ChatEvents,
    MessagesRepository,
    MessageWritesRepository,
    MessagingService,
    PresenceRepository,
    PresenceService,
    ThreadsRepository,
    ThreadsService,
  ],
})
export class ChatModule {}
