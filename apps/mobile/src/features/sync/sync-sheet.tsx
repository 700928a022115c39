import { useTransition, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { UnreachableError } from '../../api/http-client';
import { useAccount } from '../../session/app-context';
import { useSetting, useUnsentCount } from '../../session/use-local-query';
import { overruledEdits } from '../../storage/sync/push';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/overlay/sheet';
import { useToast } from '../../ui/overlay/toast';
import { Text } from '../../ui/text';
import { RefusedMessages } from '../chat/refused-messages';
import { FailedUploads } from '../files/failed-uploads';
import { RefusedChanges } from './refused-changes';
import { useRecordTitle } from './use-record-title';

export function SyncSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { sync, socket, chat } = useAccount();
  const toast = useToast();
  const count = useUnsentCount().data?.total ?? 0;
  const [isSyncing, startSyncing] = useTransition();

  async function syncNow(): Promise<void> {
    socket.open();
    void chat.run();
    if (!(await sync.run())) toast.error(new UnreachableError());
  }

  return (
    <Sheet
      title={count > 0 ? t('sync.unsent', { count }) : t('sync.allSent')}
      onClose={onClose}
      footer={
        <Button label={t('sync.now')} busy={isSyncing} onPress={() => startSyncing(syncNow)} />
      }
    >
      <View className="gap-2.5">
        <RefusedChanges />
        <RefusedMessages onLeave={onClose} />
        <FailedUploads />
        <OverruledEdits />
        <Text color="muted">{t('sync.explanation')}</Text>
      </View>
    </Sheet>
  );
}

function OverruledEdits(): ReactNode {
  const { t } = useTranslation();
  const { vault } = useAccount();
  const toast = useToast();
  const titleOf = useRecordTitle();
  const edits = useSetting(overruledEdits).data ?? [];
  if (edits.length === 0) return null;
  return (
    <Notice
      tone="neutral"
      title={edits.map(titleOf).join('\n')}
      message={t('sync.overruledMessage')}
      action={{
        label: t('common.dismiss'),
        onPress: () => overruledEdits.set(vault, []).catch(toast.error),
      }}
    />
  );
}
