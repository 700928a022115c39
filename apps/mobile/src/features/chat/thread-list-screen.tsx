import { compareText, nameMatcher, searchKey } from '@glomera/shared';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { HeldThread } from '../../storage/chat/chat-tables';
import { EmptyState } from '../../ui/empty-state';
import { Loadable } from '../../ui/loadable';
import { List } from '../../ui/screen/list';
import { Screen } from '../../ui/screen/screen';
import { SearchField } from '../../ui/search-field';
import { InviteCodeButton } from '../links/invite-code-button';
import { ThreadRow } from './thread-row';
import { useChatNews } from './use-chat-news';
import { useThreads } from './use-threads';

function latestFirst(threads: HeldThread[], search: string): HeldThread[] {
  const isMatch = nameMatcher(search);
  return threads
    .filter(({ peerName }) => isMatch(peerName))
    .sort(
      (one, other) =>
        compareText(other.lastMessage?.sentAt ?? '', one.lastMessage?.sentAt ?? '') ||
        compareText(searchKey(one.peerName), searchKey(other.peerName)),
    );
}

export function ThreadListScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useThreads();
  const { messages } = useChatNews();
  const [search, setSearch] = useState('');
  const hasNone = query.data?.length === 0;
  const empty = hasNone ? (
    <EmptyState
      icon={MessagesSquare}
      title={t('chat.list.emptyTitle')}
      message={t('chat.list.emptyMessage')}
    />
  ) : (
    <EmptyState icon={Search} title={t('chat.list.noMatch')} />
  );

  return (
    <Screen
      title={t('chat.list.title')}
      subtitle={messages > 0 && t('chat.unread', { count: messages })}
      scroll={false}
      footer={hasNone && <InviteCodeButton />}
    >
      <Loadable query={query} skeleton={[48, 240]}>
        {(threads) => (
          <List
            joined
            data={latestFirst(threads, search)}
            keyExtractor={({ id }) => id}
            renderItem={(thread) => <ThreadRow thread={thread} />}
            header={
              !hasNone && (
                <SearchField label={t('chat.list.search')} value={search} onChange={setSearch} />
              )
            }
            empty={empty}
          />
        )}
      </Loadable>
    </Screen>
  );
}
