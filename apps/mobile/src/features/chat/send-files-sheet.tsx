import Send from 'lucide-react-native/icons/send';
import { useTransition, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../session/app-context';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/overlay/sheet';
import { useToast } from '../../ui/overlay/toast';
import { FileGrid } from '../files/file-grid';

interface Props {
  threadId: string;
  /** The picked files that are not sent yet. */
  ids: string[];
  onChange: (ids: string[]) => void;
}

/** A last look before the files go out, as a message each. */
export function SendFilesSheet({ threadId, ids, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { chat, files } = useAccount();
  const toast = useToast();
  const [isSending, startSending] = useTransition();

  function drop(dropped: string[]): void {
    onChange(ids.filter((id) => !dropped.includes(id)));
    files.discard(dropped).catch(toast.error);
  }

  async function send(): Promise<void> {
    for (const [index, attachmentId] of ids.entries()) {
      await chat.send(threadId, { attachmentId }, (transaction) =>
        files.queue(transaction, [attachmentId], { threadId }),
      );
      onChange(ids.slice(index + 1));
    }
  }

  return (
    <Sheet
      title={t('chat.composer.sendFiles')}
      onClose={() => !isSending && drop(ids)}
      footer={
        <Button
          icon={Send}
          label={t('chat.composer.send')}
          busy={isSending}
          onPress={() => startSending(() => send().catch(toast.error))}
        />
      }
    >
      <FileGrid ids={ids} onRemove={isSending ? undefined : (id) => drop([id])} />
    </Sheet>
  );
}
