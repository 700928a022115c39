import type { MessagePreview } from '@glomera/shared';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUser } from '../../session/app-context';
import { useSetting } from '../../session/use-local-query';
import { drafts } from '../../storage/chat/chat-settings';
import type { HeldThread } from '../../storage/chat/chat-tables';
import { Avatar } from '../../ui/avatar';
import { CountBadge } from '../../ui/badge';
import { Press } from '../../ui/press';
import { Text } from '../../ui/text';
import { useLargeText } from '../../ui/use-cramped';
import { usePeerPresence } from './presence-line';
import { useShortTime } from './use-short-time';

function summary(t: TFunction, { kind, body, deletedAt }: MessagePreview): string {
  if (kind === 'instruction')
    return deletedAt
      ? t('instructions.status.withdrawn')
      : t('chat.kind.instruction', { title: body });
  if (deletedAt) return t('chat.message.deleted');
  return kind === 'text' ? body : t(`chat.kind.${kind}`);
}

function useLastLine({ id, lastMessage }: HeldThread): string {
  const { t } = useTranslation();
  const user = useUser();
  const draft = useSetting(drafts).data?.[id];
  if (draft) return t('chat.list.draft', { text: draft });
  if (!lastMessage) return t('chat.list.noMessages');
  const text = summary(t, lastMessage);
  const isOwn = lastMessage.senderId === user.id && lastMessage.kind !== 'instruction';
  return isOwn ? t('chat.list.own', { text }) : text;
}

export function ThreadRow({ thread }: { thread: HeldThread }): ReactNode {
  const { t } = useTranslation();
  const { id, peerName, lastMessage, unread } = thread;
  const presence = usePeerPresence(thread);
  const line = useLastLine(thread);
  const shortTime = useShortTime();
  const isLargeText = useLargeText();
  const when = lastMessage && shortTime(lastMessage.sentAt);
  const spoken = [
    peerName,
    unread > 0 && t('chat.unread', { count: unread }),
    line,
    when,
    presence.text,
  ];
  return (
    <Press
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => router.push(`/chat/${id}`)}
      className="flex-row items-center gap-3 py-3"
    >
      {!isLargeText && <Avatar name={peerName} online={presence.online} />}
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="strong" numberOfLines={2} className="flex-1">
            {peerName}
          </Text>
          <Text variant="caption">{when}</Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Text
            variant={unread > 0 ? 'detailStrong' : 'detail'}
            numberOfLines={1}
            className="flex-1"
          >
            {line}
          </Text>
          <CountBadge count={unread} />
        </View>
        <Text variant="caption" color={presence.online ? 'brand' : 'muted'} numberOfLines={1}>
          {presence.text}
        </Text>
      </View>
    </Press>
  );
}
