import { useLocalSearchParams } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { HeldThread } from '../../storage/chat/chat-tables';
import { EmptyState } from '../../ui/empty-state';
import { Loadable } from '../../ui/loadable';
import { Screen } from '../../ui/screen/screen';
import { useThreads } from './use-threads';

/** Draws `screen` for the thread that the route names, for as long as that thread is open. */
export function RoutedThread(props: { screen: ComponentType<{ thread: HeldThread }> }): ReactNode {
  const { t } = useTranslation();
  const { threadId } = useLocalSearchParams<{ threadId: string }>();
  const threads = useThreads();
  const thread = threads.data?.find(({ id }) => id === threadId);
  if (thread) return <props.screen key={thread.id} thread={thread} />;
  return (
    <Screen title={t('chat.title')} back>
      <Loadable query={threads}>
        {() => (
          <EmptyState
            icon={Unlink}
            title={t('chat.thread.closedTitle')}
            message={t('chat.thread.closedMessage')}
          />
        )}
      </Loadable>
    </Screen>
  );
}
