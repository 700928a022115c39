import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { errorText } from '../../i18n/error-text';
import { useAccount } from '../../session/app-context';
import { useLocalQuery } from '../../session/use-local-query';
import { OUTBOX_TOPIC, type Outbox, type OutboxEntry } from '../../storage/outbox';
import { discardRecordChange } from '../../storage/sync/refused-changes';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useConfirm } from '../../ui/overlay/confirm';
import { useToast } from '../../ui/overlay/toast';
import { useRecordTitle } from './use-record-title';

const MOST_LISTED = 20;

export function RefusedChanges(): ReactNode {
  const { t } = useTranslation();
  const { vault, records, profile, sync } = useAccount();
  const titleOf = useRecordTitle();
  return (
    <>
      <Refusals
        outbox={records.outbox}
        titleOf={({ record }) => titleOf(record)}
        onDiscard={({ key }) => discardRecordChange(vault, records, key)}
      />
      <Refusals
        outbox={profile.outbox}
        titleOf={() => t('account.tabs.profile')}
        onDiscard={async ({ revision }) => {
          await vault.write((transaction) => profile.outbox.clear(transaction, [revision]));
          await sync.run();
        }}
      />
    </>
  );
}

interface RefusalsProps<Payload> {
  outbox: Outbox<Payload>;
  titleOf: (payload: Payload) => string;
  onDiscard: (entry: OutboxEntry<Payload>) => Promise<void>;
}

function Refusals<Payload>({ outbox, titleOf, onDiscard }: RefusalsProps<Payload>): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const changes = useLocalQuery([OUTBOX_TOPIC], [outbox.queuedTopic], () =>
    outbox.madeByUser(MOST_LISTED),
  );

  async function discard(entry: OutboxEntry<Payload>): Promise<void> {
    const question = {
      title: t('sync.discard.title'),
      message: t('sync.discard.message'),
      confirmLabel: t('sync.discard.action'),
      danger: true,
    };
    if (await confirm(question)) await onDiscard(entry);
  }

  return changes.data
    ?.filter(({ refusal }) => refusal)
    .map((entry) => (
      <Notice
        key={entry.key}
        tone="neutral"
        title={titleOf(entry.payload)}
        message={errorText(t, { code: entry.refusal })}
      >
        <View className="flex-row flex-wrap gap-x-6">
          <Button
            variant="text"
            label={t('common.retry')}
            onPress={() => outbox.retry([entry.key]).catch(toast.error)}
          />
          <Button
            variant="dangerText"
            label={t('sync.discard.action')}
            onPress={() => discard(entry).catch(toast.error)}
          />
        </View>
      </Notice>
    ));
}
