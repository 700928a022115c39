import { messageBodySchema } from '@glomera/shared';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAccount, usePorts, useUser } from '../../session/app-context';
import type { ShownMessage } from '../../storage/chat/unsent-changes';
import { FormSheet } from '../../ui/form/form-sheet';
import { TextField } from '../../ui/form/text-field';
import { useZodForm } from '../../ui/form/use-zod-form';
import { useConfirm } from '../../ui/overlay/confirm';
import { Sheet, SheetOption } from '../../ui/overlay/sheet';
import { useToast } from '../../ui/overlay/toast';
import { InstructionMenu } from '../instructions/instruction-menu';

interface Props {
  message: ShownMessage;
  onClose: () => void;
}

const editSchema = z.object({ body: messageBodySchema.min(1) });

/** What can be done with the chosen message, if there is one. */
export function MessageMenu({
  message,
  onClose,
}: {
  message: ShownMessage | null;
  onClose: () => void;
}): ReactNode {
  const [edited, setEdited] = useState<ShownMessage | null>(null);
  if (edited) return <EditSheet message={edited} onClose={() => setEdited(null)} />;
  if (!message) return null;
  if (message.instruction) return <InstructionMenu message={message} onClose={onClose} />;
  return <Options message={message} onClose={onClose} onEdit={() => setEdited(message)} />;
}

function Options({ message, onClose, onEdit }: Props & { onEdit: () => void }): ReactNode {
  const { t } = useTranslation();
  const { chat, files } = useAccount();
  const { device } = usePorts();
  const confirm = useConfirm();
  const toast = useToast();
  const isOwn = message.senderId === useUser().id;

  async function copy(): Promise<void> {
    await device.copyText(message.body);
    toast.show(t('chat.message.copied'));
  }

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: t('chat.message.deleteTitle'),
      message: t('chat.message.deleteMessage'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (!isSure) return;
    await chat.remove(message);
    if (message.attachmentId) await files.discard([message.attachmentId]);
  }

  return (
    <Sheet title={t('chat.message.actions')} onClose={onClose}>
      {!!message.body && (
        <SheetOption
          icon={Copy}
          title={t('chat.message.copy')}
          onPress={() => copy().catch(toast.error)}
        />
      )}
      {isOwn && !!message.body && (
        <SheetOption icon={Pencil} title={t('common.edit')} onPress={onEdit} />
      )}
      {isOwn && (
        <SheetOption
          danger
          icon={Trash}
          title={t('common.delete')}
          onPress={() => remove().catch(toast.error)}
        />
      )}
    </Sheet>
  );
}

function EditSheet({ message, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { chat } = useAccount();
  const form = useZodForm(editSchema, { body: message.body });
  return (
    <FormSheet
      form={form}
      title={t('chat.message.editTitle')}
      onSave={async ({ body }) => body === message.body || chat.edit(message, body)}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="body"
        label={t('chat.message.text')}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
