import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../session/app-context';
import type { HeldThread } from '../../storage/chat/chat-tables';
import { Screen } from '../../ui/screen/screen';
import { useCramped } from '../../ui/use-cramped';
import { Composer } from './composer';
import { MessageList } from './message-list';
import { PresenceLine } from './presence-line';
import { RoutedThread } from './routed-thread';
import { useChatNews } from './use-chat-news';
import { useThreadPath } from './use-thread-path';

export function ThreadRoute(): ReactNode {
  return <RoutedThread screen={ThreadScreen} />;
}

export function ThreadScreen({ thread }: { thread: HeldThread }): ReactNode {
  const { t } = useTranslation();
  const isDoctor = useUser().role === 'doctor';
  const path = useThreadPath(thread.id);
  const instructions = {
    icon: ClipboardList,
    label: t('instructions.title'),
    badge: useChatNews().instructions,
    onPress: () => router.push(isDoctor ? `${path}/instructions` : '/chat/instructions'),
  };
  const overview = {
    icon: UserRound,
    label: t('chat.thread.overview'),
    onPress: () => router.navigate(`/patients/${thread.patientId}`, { withAnchor: true }),
  };
  // Two buttons would squeeze the name, and the overview leads to the instructions too.
  const fromList = useCramped() ? [overview] : [overview, instructions];
  return (
    <Screen
      title={thread.peerName}
      subtitle={<PresenceLine thread={thread} />}
      back={isDoctor}
      actions={isDoctor && path.startsWith('/chat') ? fromList : [instructions]}
      scroll={false}
      footer={<Composer threadId={thread.id} />}
    >
      <MessageList threadId={thread.id} />
    </Screen>
  );
}
