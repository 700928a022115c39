import type { Server } from '@glomera/mobile/src/platform/ports';
import type { ChatAlert, PushGateway } from '@glomera/mobile/src/platform/push-gateway';
import type { ServerFrame } from '@glomera/shared';

/** Delivers chat alerts while the socket is open, by listening in on it. */
export class LocalPushGateway implements PushGateway {
  private readonly listeners = new Set<(alert: ChatAlert) => void>();
  private userId: string | null = null;

  async register(userId: string): Promise<void> {
    this.userId = userId;
  }

  onMessage(listener: (alert: ChatAlert) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** The same server, with its sockets overheard. */
  overhear(server: Server): Server {
    return {
      ...server,
      connect: (listener) =>
        server.connect({
          ...listener,
          onFrame: (text) => {
            listener.onFrame(text);
            this.deliver(JSON.parse(text) as ServerFrame);
          },
        }),
    };
  }

  private deliver(frame: ServerFrame): void {
    const { event, data } = frame;
    if (event !== 'message.new' && event !== 'instruction.new' && event !== 'message.changed')
      return;
    const { senderId, threadId, kind } = data;
    // An amended or withdrawn instruction is news, and an edited message is not.
    if (event === 'message.changed' && kind !== 'instruction') return;
    if (this.userId && senderId !== this.userId)
      this.listeners.forEach((listener) => listener({ threadId, kind }));
  }
}
