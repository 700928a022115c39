import CloudOff from 'lucide-react-native/icons/cloud-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useUser } from '../../session/app-context';
import { EmptyState } from '../../ui/empty-state';
import { Footnote } from '../../ui/notice';
import { useColors } from '../../ui/theme/theme';
import { useIsReachable } from './use-threads';

/** What stands above the earliest message shown. */
export function ThreadStart({ hasOlder }: { hasOlder: boolean }): ReactNode {
  const { t } = useTranslation();
  const { role } = useUser();
  const { brand } = useColors();
  const isReachable = useIsReachable();
  if (!hasOlder) return role === 'patient' && <Footnote text={t('chat.notForEmergencies')} />;
  if (!isReachable) return <Footnote icon={CloudOff} text={t('chat.thread.olderWhenOnline')} />;
  return <ActivityIndicator aria-label={t('chat.thread.loadingOlder')} color={brand} />;
}

export function EmptyThread(): ReactNode {
  const { t } = useTranslation();
  const { role } = useUser();
  return (
    <>
      <EmptyState
        icon={MessageCircle}
        title={t('chat.thread.emptyTitle')}
        message={t(`chat.thread.empty.${role}`)}
      />
      <ThreadStart hasOlder={false} />
    </>
  );
}
