import { use, useEffect, useSyncExternalStore } from 'react';
import { useAccount, usePorts } from '../../session/app-context';
import type { HeldThread } from '../../storage/chat/chat-tables';
import { LayersWait } from '../../ui/overlay/layer';
import { useToast } from '../../ui/overlay/toast';
import { useIsOnTop } from '../../ui/screen/use-is-on-top';

/** A message counts as read only once the end of its thread is really before the user's eyes. */
export function useMarkRead({ id, unread, lastSeenId }: HeldThread, isAtEnd: boolean): void {
  const { chat } = useAccount();
  const { device } = usePorts();
  const toast = useToast();
  const inForeground = useSyncExternalStore(device.onForegroundChange, device.isInForeground);
  const isLocked = use(LayersWait);
  const isReading = useIsOnTop() && inForeground && !isLocked && isAtEnd;

  useEffect(() => {
    if (isReading && unread > 0) chat.markRead(id, lastSeenId).catch(toast.error);
  }, [chat, toast, isReading, id, unread, lastSeenId]);
}
