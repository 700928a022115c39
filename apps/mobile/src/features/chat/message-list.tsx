import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { ThreadWindow } from '../../storage/chat/chat-history';
import type { ShownMessage } from '../../storage/chat/unsent-changes';
import { IconButton } from '../../ui/icon-button';
import { Loadable } from '../../ui/loadable';
import { GUTTERS } from '../../ui/screen/gutters';
import { List } from '../../ui/screen/list';
import { MessageMenu } from './message-menu';
import { MessageRow } from './message-row';
import { EmptyThread, ThreadStart } from './thread-start';
import { useFollowEnd } from './use-follow-end';
import { useReading } from './use-reading';
import { useThreadWindow, type Paging } from './use-thread-window';

const FROM_THE_END = { startRenderingFromBottom: true };
const CONTENT = { ...GUTTERS, paddingBottom: 0 };

export function MessageList({ threadId }: { threadId: string }): ReactNode {
  const { query, ...paging } = useThreadWindow(threadId);
  return (
    <Loadable query={query} skeleton={[56, 96, 56]}>
      {(window) =>
        window?.messages.length ? (
          <Messages {...window} {...paging} />
        ) : (
          <ScrollView contentContainerStyle={GUTTERS} tabIndex={0}>
            {paging.hasOlder ? <ThreadStart hasOlder /> : <EmptyThread />}
          </ScrollView>
        )
      }
    </Loadable>
  );
}

function Messages({ thread, messages, ...paging }: ThreadWindow & Paging): ReactNode {
  const { t } = useTranslation();
  const { isAtEnd, toEnd, listProps } = useFollowEnd<ShownMessage>();
  const [chosen, setChosen] = useState<ShownMessage | null>(null);
  const firstNewId = useReading({ thread, messages }, isAtEnd && !paging.lacksRows);

  const justWritten = messages.at(-1)?.unsent?.key;
  useEffect(() => {
    if (justWritten) toEnd();
  }, [justWritten, toEnd]);

  return (
    <>
      <List
        {...listProps}
        data={messages}
        keyExtractor={({ id }) => id}
        getItemType={({ kind }) => kind}
        renderItem={(message, index) => (
          <MessageRow
            message={message}
            previousAt={messages[index - 1]?.sentAt}
            startsNews={message.id === firstNewId}
            onMenu={setChosen}
          />
        )}
        header={<ThreadStart hasOlder={paging.hasOlder} />}
        contentContainerStyle={CONTENT}
        maintainVisibleContentPosition={FROM_THE_END}
        keyboardDismissMode="interactive"
        onStartReached={paging.showOlder}
        onStartReachedThreshold={1}
      />
      {!isAtEnd && (
        <View className="absolute bottom-2 right-4 rounded-control bg-card">
          <IconButton
            variant="outline"
            icon={ArrowDown}
            label={t('chat.thread.toLatest')}
            badge={thread.unread}
            onPress={toEnd}
          />
        </View>
      )}
      <MessageMenu message={chosen} onClose={() => setChosen(null)} />
    </>
  );
}
