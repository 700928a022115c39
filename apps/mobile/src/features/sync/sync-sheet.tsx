import { sortTimeOf, type SyncRecord } from '@glomera/shared';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTransition, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { UnreachableError } from '../../api/http-client';
import { errorText } from '../../i18n/error-text';
import { useFormat } from '../../i18n/use-format';
import { useAccount } from '../../session/app-context';
import { useLocalQuery, useSetting, useUnsentCount } from '../../session/use-local-query';
import { OUTBOX_TOPIC } from '../../storage/outbox';
import { overruledEdits } from '../../storage/sync/push';
import { discardRecordChange, retryChange } from '../../storage/sync/refused-changes';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useConfirm } from '../../ui/overlay/confirm';
import { Sheet } from '../../ui/overlay/sheet';
import { useToast } from '../../ui/overlay/toast';
import { Text } from '../../ui/text';
import { FailedUploads } from '../files/failed-uploads';

const MOST_REFUSALS_LISTED = 20;

export function SyncSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { sync, socket } = useAccount();
  const toast = useToast();
  const count = useUnsentCount().data?.total ?? 0;
  const [isSyncing, startSyncing] = useTransition();

  async function syncNow(): Promise<void> {
    socket.open();
    if (!(await sync.run())) toast.error(new UnreachableError());
  }

  return (
    <Sheet
      title={count > 0 ? t('sync.unsent', { count }) : t('sync.allSent')}
      onClose={onClose}
      footer={
        <Button
          icon={RefreshCw}
          label={t('sync.now')}
          busy={isSyncing}
          onPress={() => startSyncing(syncNow)}
        />
      }
    >
      <View className="gap-2.5">
        <RefusedChanges />
        <FailedUploads />
        <OverruledEdits />
        <Text color="muted">{t('sync.explanation')}</Text>
      </View>
    </Sheet>
  );
}

function useRecordTitle(): (record: SyncRecord) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return (record) => {
    const { kind, data } = record;
    const at = sortTimeOf(record);
    // A record that has only a day sorts at its UTC midnight, which is another day in the west.
    const when = at && format.day(data && 'dueAt' in data ? at : at.replace('T00:00:00.000Z', ''));
    const name = data && 'name' in data ? data.name : null;
    return [t(`sync.kinds.${kind}`), name, kind !== 'medication' && when]
      .filter(Boolean)
      .join(' · ');
  };
}

function RefusedChanges(): ReactNode {
  const { t } = useTranslation();
  const { vault, records } = useAccount();
  const confirm = useConfirm();
  const toast = useToast();
  const titleOf = useRecordTitle();
  const changes = useLocalQuery([OUTBOX_TOPIC], ['records'], () =>
    records.outbox.madeByUser(MOST_REFUSALS_LISTED),
  );

  async function discard(key: string): Promise<void> {
    const question = {
      title: t('sync.discard.title'),
      message: t('sync.discard.message'),
      confirmLabel: t('sync.discard.action'),
      danger: true,
    };
    if (await confirm(question)) await discardRecordChange(vault, records, key);
  }

  return changes.data
    ?.filter(({ refusal }) => refusal)
    .map(({ key, refusal, payload }) => (
      <Notice
        key={key}
        tone="neutral"
        title={titleOf(payload.record)}
        message={errorText(t, { code: refusal })}
      >
        <View className="flex-row flex-wrap gap-x-6">
          <Button
            variant="text"
            label={t('common.retry')}
            onPress={() => retryChange(vault, records.outbox, key).catch(toast.error)}
          />
          <Button
            variant="dangerText"
            label={t('sync.discard.action')}
            onPress={() => discard(key).catch(toast.error)}
          />
        </View>
      </Notice>
    ));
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
