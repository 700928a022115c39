import {
  applyMessageChange,
  CHANGE_EVENTS,
  newMessage,
  toInstant,
  type Message,
  type MessageChange,
  type MessageContent,
  type ReadReceipt,
  ApiError,
} from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import type { Caller, LinkScope } from '../../domain/access';
import { Clock } from '../../domain/clock';
import { AttachmentsRepository } from '../../infrastructure/attachments/attachments.repository';
import { MessageWritesRepository } from '../../infrastructure/chat/message-writes.repository';
import { AccessService } from '../access/access.service';
import { SessionsService } from '../accounts/sessions.service';
import { Realtime } from '../realtime/realtime';

/**
 * Changes threads and tells both members. A repeat is announced again, because the process that
 * stored the first attempt may have died before it could.
 */
@Injectable()
export class MessagingService {
  constructor(
    private readonly access: AccessService,
    private readonly sessions: SessionsService,
    private readonly writes: MessageWritesRepository,
    private readonly attachments: AttachmentsRepository,
    private readonly realtime: Realtime,
    private readonly clock: Clock,
  ) {}

  async send(
    caller: Caller,
    threadId: string,
    id: string,
    content: MessageContent,
  ): Promise<Message> {
    const context = { threadId, actorId: caller.userId, at: toInstant(this.clock.now()) };
    const appended = await this.writes.append(
      caller,
      newMessage(id, content, { ...context, changeId: 0 }),
    );
    // Nothing was stored. `change` finds out whether this is a repeat or must be refused.
    if (!appended) return this.change(caller, threadId, { action: 'send', id, content });
    const { patientId, doctorId, changeId } = appended;
    const message = newMessage(id, content, { ...context, changeId });
    const recipientFirst =
      caller.userId === patientId ? [doctorId, patientId] : [patientId, doctorId];
    await this.realtime.publish(recipientFirst, CHANGE_EVENTS.send, message);
    return message;
  }

  async change(caller: Caller, threadId: string, change: MessageChange): Promise<Message> {
    const scope = await this.enter(caller, threadId);
    const { patientId, doctorId } = scope;
    const actorId = caller.userId;
    const { held, message } = await this.writes.change(
      scope,
      { actorId, id: change.id },
      (stored, { lastChangeId, actorName }) => {
        const at = toInstant(this.clock.now());
        const context = { threadId, patientId, actorId, actorName, at, changeId: lastChangeId + 1 };
        return applyMessageChange(stored, change, context);
      },
    );
    await this.realtime.publish([patientId, doctorId], CHANGE_EVENTS[change.action], message);
    if (held?.attachmentId && message.deletedAt)
      await this.attachments.remove(actorId, held.attachmentId, threadId);
    return message;
  }

  async markRead(caller: Caller, threadId: string, lastSeenId: number): Promise<ReadReceipt> {
    const scope = await this.enter(caller, threadId);
    const readerId = caller.userId;
    const at = toInstant(this.clock.now());
    const lastChangeId = await this.writes.markRead(scope, readerId, lastSeenId, at);
    const receipt = { threadId, readerId, lastChangeId };
    await this.realtime.publish([scope.patientId, scope.doctorId], 'message.read', receipt);
    return receipt;
  }

  /** A socket's frames carry no token, so the sign-in is checked here as well as the link. */
  private async enter(caller: Caller, threadId: string): Promise<LinkScope> {
    if (!(await this.sessions.isSignedIn(caller))) throw new ApiError('unauthenticated');
    return this.access.thread(caller, threadId);
  }
}
