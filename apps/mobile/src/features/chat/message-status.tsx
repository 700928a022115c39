import Clock from 'lucide-react-native/icons/clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { errorText } from '../../i18n/error-text';
import { useFormat } from '../../i18n/use-format';
import { useAccount, useUser } from '../../session/app-context';
import type { ShownMessage } from '../../storage/chat/unsent-changes';
import { Button } from '../../ui/button';
import { useToday } from '../../ui/clock';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { useConfirm } from '../../ui/overlay/confirm';
import { useToast } from '../../ui/overlay/toast';
import { Text } from '../../ui/text';

interface Props {
  message: ShownMessage;
  /** Names the day too, where no separator does. */
  dated?: boolean;
  /** Adds a button for the sender. */
  onMenu?: () => void;
}

function deliveryOf({ unsent, readAt }: ShownMessage): 'failed' | 'sending' | 'read' | 'sent' {
  if (unsent) return unsent.refusal ? 'failed' : 'sending';
  return readAt ? 'read' : 'sent';
}

export function MessageStatus({ message, dated, onMenu }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { sentAt, editedAt, deletedAt, unsent, instruction } = message;
  const isOwn = message.senderId === useUser().id;
  const delivery = deliveryOf(message);
  const parts = [
    editedAt && !deletedAt && t('chat.status.edited'),
    dated ? format.instant(sentAt, today) : format.time(sentAt),
    (unsent ?? (isOwn && (instruction ?? !deletedAt))) && t(`chat.status.${delivery}`),
  ];
  return (
    <View className="flex-row items-center justify-end gap-1">
      <Text
        variant="caption"
        color={delivery === 'failed' ? 'urgent' : 'muted'}
        className="shrink text-right"
      >
        {parts.filter(Boolean).join(' · ')}
      </Text>
      {delivery === 'sending' && <Icon icon={Clock} size={14} color="muted" />}
      {onMenu && isOwn && !deletedAt && (
        <IconButton
          icon={Ellipsis}
          label={t(instruction ? 'instructions.actions' : 'chat.message.actions')}
          onPress={onMenu}
          className="-mb-2.5 -mr-3 -mt-1"
        />
      )}
    </View>
  );
}

/** Why the server refused a change, and the two ways on. */
export function MessageFailure({ message: { unsent } }: { message: ShownMessage }): ReactNode {
  const { t } = useTranslation();
  const { sender } = useAccount().chat;
  const toast = useToast();
  const confirm = useConfirm();
  if (!unsent?.refusal) return null;

  const { key, refusal } = unsent;
  async function discard(): Promise<void> {
    const question = { title: t('sync.discard.title'), confirmLabel: t('chat.message.discard') };
    if (await confirm({ ...question, danger: true })) await sender.discard(key);
  }
  return (
    <View className="items-end pt-1">
      <Text role="alert" variant="detail" color="urgent" className="text-right">
        {errorText(t, { code: refusal })}
      </Text>
      <View className="flex-row flex-wrap justify-end gap-x-6">
        <Button
          variant="dangerText"
          label={t('chat.message.discard')}
          onPress={() => discard().catch(toast.error)}
        />
        <Button
          variant="text"
          label={t('common.retry')}
          onPress={() => sender.retry(key).catch(toast.error)}
        />
      </View>
    </View>
  );
}
