import type { MessageKind } from '@glomera/shared';
import type { Unsubscribe } from './ports';

/** It names nobody and holds no content, since an alert may show on a locked screen. */
export interface ChatAlert {
  threadId: string;
  kind: MessageKind;
}

/** Tells of messages that others send. Unread badges do not depend on it. */
export interface PushGateway {
  register(userId: string): Promise<void>;
  onMessage(listener: (alert: ChatAlert) => void): Unsubscribe;
}
