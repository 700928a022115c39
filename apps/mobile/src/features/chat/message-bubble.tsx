import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ShownMessage } from '../../storage/chat/unsent-changes';
import { cx } from '../../ui/cx';
import { Icon } from '../../ui/icon';
import { Press } from '../../ui/press';
import { Text } from '../../ui/text';
import { FileThumbnail } from '../files/file-thumbnail';
import { MessageFailure, MessageStatus } from './message-status';
import { TrendsCard } from './trends/trends-card';

interface Props {
  message: ShownMessage;
  isOwn: boolean;
  onMenu: (message: ShownMessage) => void;
}

export function MessageBubble({ message, isOwn, onMenu }: Props): ReactNode {
  const { t } = useTranslation();
  const { id, body, attachmentId, trends, deletedAt } = message;
  const look = cx('gap-1 rounded-card px-3.5 py-2.5', isOwn ? 'bg-brand-tint' : 'bg-card');
  const openMenu = (): void => onMenu(message);
  const text = !!body && <Text>{body}</Text>;

  return (
    <>
      {attachmentId || trends || deletedAt ? (
        <View className={look}>
          {!!attachmentId && <FileThumbnail key={id} id={attachmentId} size={208} snug />}
          {trends && <TrendsCard key={id} trends={trends} />}
          {!!deletedAt && (
            <View className="flex-row items-center gap-2">
              <Icon icon={Ban} size={16} color="muted" />
              <Text color="muted" className="shrink">
                {t('chat.message.deleted')}
              </Text>
            </View>
          )}
          {text}
          <MessageStatus message={message} onMenu={openMenu} />
        </View>
      ) : (
        <Press onPress={openMenu} onLongPress={openMenu} className={look}>
          {text}
          <MessageStatus message={message} />
        </Press>
      )}
      <MessageFailure message={message} />
    </>
  );
}
