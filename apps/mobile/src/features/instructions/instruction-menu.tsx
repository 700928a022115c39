import type { Message } from '@glomera/shared';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../session/app-context';
import { useConfirm } from '../../ui/overlay/confirm';
import { Sheet, SheetOption } from '../../ui/overlay/sheet';
import { useToast } from '../../ui/overlay/toast';
import { useThreadPath } from '../chat/use-thread-path';

export function InstructionMenu({
  message,
  onClose,
}: {
  message: Message;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { chat } = useAccount();
  const confirm = useConfirm();
  const toast = useToast();
  const path = useThreadPath(message.threadId);

  async function withdraw(): Promise<void> {
    const isSure = await confirm({
      title: t('instructions.withdraw.title'),
      message: t('instructions.withdraw.message'),
      confirmLabel: t('instructions.withdraw.action'),
      cancelLabel: t('instructions.withdraw.keep'),
      danger: true,
    });
    if (isSure) await chat.remove(message);
  }

  return (
    <Sheet title={t('instructions.actions')} subtitle={message.body} onClose={onClose}>
      <SheetOption
        icon={Pencil}
        title={t('common.edit')}
        detail={t('instructions.form.reopens')}
        onPress={() => router.push(`${path}/new-instruction?amend=${message.id}`)}
      />
      <SheetOption
        danger
        icon={Undo}
        title={t('instructions.withdraw.action')}
        onPress={() => withdraw().catch(toast.error)}
      />
    </Sheet>
  );
}
