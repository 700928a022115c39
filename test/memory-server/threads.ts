import type { Caller } from '@glomera/dev/stand-ins/in-process-sockets';
import {
  applyMessageChange,
  CHANGE_EVENTS,
  peerOf,
  previewOf,
  type Message,
  type MessageChange,
  type ReadReceipt,
  type Thread,
} from '@glomera/shared';
import type { PresenceBoard } from './presence';
import type { World } from './world';

/** Every thread's messages, changed by the same rule as on the real server. */
export class Threads {
  /** By thread, in the order of their last change. */
  private readonly messages = new Map<string, Message[]>();

  constructor(
    private readonly world: World,
    private readonly presence: PresenceBoard,
  ) {}

  byChange(threadId: string): Message[] {
    return this.messages.get(threadId) ?? [];
  }

  newestFirst(threadId: string): Message[] {
    return [...this.byChange(threadId)].sort((one, other) => other.position - one.position);
  }

  summary(caller: Caller, id: string): Thread {
    const { patientId, doctorId } = this.world.activeLink(caller, 'id', id);
    const peerId = peerOf({ patientId, doctorId }, caller.userId);
    const [last] = this.newestFirst(id);
    const unread = this.unread(caller, id).filter((each) => each.instruction ?? !each.deletedAt);
    return {
      id,
      patientId,
      doctorId,
      peerName: this.world.user(peerId).displayName,
      presence: this.presence.of(peerId),
      lastChangeId: this.lastChangeId(id),
      lastMessage: last ? previewOf(last) : null,
      unread: unread.length,
    };
  }

  change(caller: Caller, threadId: string, change: MessageChange): Message {
    const { patientId, doctorId } = this.world.activeLink(caller, 'id', threadId);
    const held = this.byChange(threadId).find(({ id }) => id === change.id) ?? null;
    const message = applyMessageChange(held, change, {
      threadId,
      patientId,
      actorId: caller.userId,
      actorName: this.world.user(caller.userId).displayName,
      at: this.world.now(),
      changeId: this.lastChangeId(threadId) + 1,
    });
    if (message !== held) this.store(message);
    this.world.sockets.emit([patientId, doctorId], CHANGE_EVENTS[change.action], message);
    return message;
  }

  markRead(caller: Caller, threadId: string, lastSeenId: number): ReadReceipt {
    const { patientId, doctorId } = this.world.activeLink(caller, 'id', threadId);
    const readAt = this.world.now();
    for (const message of this.unread(caller, threadId))
      if (message.changeId <= lastSeenId)
        this.store({ ...message, readAt, changeId: this.lastChangeId(threadId) + 1 });
    const lastChangeId = this.lastChangeId(threadId);
    const receipt = { threadId, readerId: caller.userId, lastChangeId };
    this.world.sockets.emit([patientId, doctorId], 'message.read', receipt);
    return receipt;
  }

  private unread({ userId }: Caller, threadId: string): Message[] {
    return this.byChange(threadId).filter(({ senderId, readAt }) => senderId !== userId && !readAt);
  }

  private lastChangeId(threadId: string): number {
    return this.byChange(threadId).at(-1)?.changeId ?? 0;
  }

  private store(message: Message): void {
    const others = this.byChange(message.threadId).filter(({ id }) => id !== message.id);
    this.messages.set(message.threadId, [...others, message]);
  }
}
