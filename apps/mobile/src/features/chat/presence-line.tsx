import { peerOf } from '@glomera/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useAccount, useUser } from '../../session/app-context';
import type { HeldThread } from '../../storage/chat/chat-tables';
import { cx } from '../../ui/cx';
import { Text } from '../../ui/text';
import { useShortTime } from './use-short-time';

/** `online` is missing while this device is not connected itself. */
export function usePeerPresence(thread: HeldThread): { online?: boolean; text: string } {
  const { t } = useTranslation();
  const { chat, socket } = useAccount();
  const shortTime = useShortTime();
  const peerId = peerOf(thread, useUser().id);
  const presence = useStore(chat.presence.peers, (peers) => peers[peerId]);
  if (!useStore(socket.connected) || !presence) return { text: t('chat.presence.unknown') };

  const { online, lastSeenAt } = presence;
  if (online || !lastSeenAt)
    return { online, text: t(`chat.presence.${online ? 'online' : 'offline'}`) };
  return { online, text: t('chat.presence.lastSeen', { when: shortTime(lastSeenAt) }) };
}

/** For the header. */
export function PresenceLine({ thread }: { thread: HeldThread }): ReactNode {
  const { online, text } = usePeerPresence(thread);
  return (
    <View className="flex-row items-center gap-1.5">
      <View
        className={cx(
          'h-2.5 w-2.5 rounded-full border border-on-header',
          online && 'bg-steady-mark',
        )}
      />
      <Text
        variant="detail"
        color="onHeaderMuted"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        className="shrink"
      >
        {text}
      </Text>
    </View>
  );
}
