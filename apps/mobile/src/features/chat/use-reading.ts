import { use, useEffect, useState, useSyncExternalStore } from 'react';
import { useAccount, usePorts, useUser } from '../../session/app-context';
import type { ThreadWindow } from '../../storage/chat/chat-history';
import { LayersWait } from '../../ui/overlay/layer';
import { useToast } from '../../ui/overlay/toast';
import { useIsOnTop } from '../../ui/screen/use-is-on-top';

function useIsInSight(): boolean {
  const { device } = usePorts();
  const inForeground = useSyncExternalStore(device.onForegroundChange, device.isInForeground);
  const isLocked = use(LayersWait);
  return useIsOnTop() && inForeground && !isLocked;
}

/**
 * Marks messages read once the end of their thread is really before the user's eyes.
 * Gives the id of the first one that came while they were not looking.
 */
export function useReading(window: ThreadWindow, showsEnd: boolean): string | undefined {
  const { id, unread, lastSeenId } = window.thread;
  const { chat } = useAccount();
  const user = useUser();
  const toast = useToast();
  const isInSight = useIsInSight();
  const isReading = isInSight && showsEnd;

  useEffect(() => {
    if (isReading && unread > 0) chat.markRead(id, lastSeenId).catch(toast.error);
  }, [chat, toast, isReading, id, unread, lastSeenId]);

  const firstUnreadId = window.messages.find(
    ({ senderId, readAt }) => unread > 0 && senderId !== user.id && !readAt,
  )?.id;
  const [firstNewId, setFirstNewId] = useState(firstUnreadId);
  const mayMove = !isInSight || (!isReading && firstUnreadId);
  if (mayMove && firstNewId !== firstUnreadId) setFirstNewId(firstUnreadId);
  return firstNewId;
}
