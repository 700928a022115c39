import type { FlashListRef } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type NativeScrollEvent } from 'react-native';
import type { ThreadWindow } from '../../storage/chat/chat-history';
import type { ShownMessage } from '../../storage/chat/unsent-changes';
import { IconButton } from '../../ui/icon-button';
import { Loadable } from '../../ui/loadable';
import { GUTTERS } from '../../ui/screen/gutters';
import { List } from '../../ui/screen/list';
import { MessageMenu } from './message-menu';
import { MessageRow } from './message-row';
import { EmptyThread, ThreadStart } from './thread-start';
import { useMarkRead } from './use-mark-read';
import { useThreadWindow } from './use-thread-window';

const NEAR_END = 0.25;
const FOLLOW_THE_END = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: NEAR_END,
  animateAutoScrollToBottom: false,
};
const CONTENT = { ...GUTTERS, paddingBottom: 0 };

function isNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  return contentSize.height - contentOffset.y <= layoutMeasurement.height * (1 + NEAR_END);
}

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

function Messages(props: ThreadWindow & { hasOlder: boolean; showOlder: () => void }): ReactNode {
  const { thread, messages, hasOlder, showOlder } = props;
  const { t } = useTranslation();
  const list = useRef<FlashListRef<ShownMessage>>(null);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const [chosen, setChosen] = useState<ShownMessage | null>(null);
  useMarkRead(thread, isAtEnd);

  const last = messages.at(-1);
  const justWritten = last?.unsent?.key;
  useEffect(() => {
    if (justWritten) list.current?.scrollToEnd({ animated: false });
  }, [justWritten]);

  return (
    <>
      <List
        ref={list}
        data={messages}
        keyExtractor={({ id }) => id}
        getItemType={({ kind }) => kind}
        renderItem={(message, index) => (
          <MessageRow
            message={message}
            previousAt={messages[index - 1]?.sentAt}
            onMenu={setChosen}
          />
        )}
        header={<ThreadStart hasOlder={hasOlder} />}
        contentContainerStyle={CONTENT}
        maintainVisibleContentPosition={FOLLOW_THE_END}
        keyboardDismissMode="interactive"
        onStartReached={showOlder}
        onStartReachedThreshold={1}
        onScroll={({ nativeEvent }) => setIsAtEnd(isNearEnd(nativeEvent))}
      />
      {!isAtEnd && (
        <View className="absolute bottom-2 right-4 rounded-control bg-card">
          <IconButton
            variant="outline"
            icon={ArrowDown}
            label={t('chat.thread.toLatest')}
            badge={thread.unread}
            onPress={() => list.current?.scrollToEnd({ animated: false })}
          />
        </View>
      )}
      <MessageMenu message={chosen} onClose={() => setChosen(null)} />
    </>
  );
}
