import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../i18n/error-text';
import { useAccount, useUser } from '../../session/app-context';
import { useLocalQuery } from '../../session/use-local-query';
import { chatOutbox } from '../../storage/chat/unsent-changes';
import { OUTBOX_TOPIC } from '../../storage/outbox';
import { Notice } from '../../ui/notice';
import { chatTabPath } from './use-thread-path';
import { useThreads } from './use-threads';

/** Leads to each thread that holds a refused change, where it can be retried or discarded. */
export function RefusedMessages({ onLeave }: { onLeave: () => void }): ReactNode {
  const { t } = useTranslation();
  const { vault } = useAccount();
  const { role } = useUser();
  const unsent = useLocalQuery([OUTBOX_TOPIC], ['chat'], () =>
    vault.read((sql) => chatOutbox(vault).under(sql, '')),
  );

  function open(threadId: string): void {
    onLeave();
    router.navigate(chatTabPath(role, threadId), { withAnchor: true });
  }

  return useThreads().data?.map(({ id, peerName }) => {
    const code = unsent.data?.find(({ key, refusal }) => refusal && key.startsWith(id))?.refusal;
    if (!code) return null;
    return (
      <Notice
        key={id}
        tone="neutral"
        title={`${t('chat.title')} · ${peerName}`}
        message={errorText(t, { code })}
        action={{ label: t('chat.alert.open'), onPress: () => open(id) }}
      />
    );
  });
}
