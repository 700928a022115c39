import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../../ui/row';
import { useChatNews } from './use-chat-news';

export function ChatNewsCard(): ReactNode {
  const { t } = useTranslation();
  const { messages, instructions } = useChatNews();
  if (messages + instructions === 0) return null;

  const unread = t('chat.unread', { count: messages });
  const news =
    instructions === 0
      ? { icon: MessageCircle, title: unread }
      : {
          icon: ClipboardList,
          title: t('instructions.waiting', { count: instructions }),
          detail: messages > 0 ? t('chat.andUnread', { unread }) : undefined,
        };
  // In the thread, later messages may have pushed an open instruction out of sight.
  const path = instructions > 0 ? '/chat/instructions' : '/chat';
  return (
    <RowGroup>
      <Row {...news} onPress={() => router.navigate(path, { withAnchor: true })} />
    </RowGroup>
  );
}
