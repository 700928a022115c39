import { LIMITS } from '@glomera/shared';
import Send from 'lucide-react-native/icons/send';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '../../session/app-context';
import { drafts } from '../../storage/chat/chat-settings';
import { IconButton } from '../../ui/icon-button';
import { Input } from '../../ui/input';
import { useToast } from '../../ui/overlay/toast';
import { useIsOnTop } from '../../ui/screen/use-is-on-top';
import { Text } from '../../ui/text';
import { AttachButton } from './attach-button';

/** A phone's field grows with its text by itself, and a browser's needs to be told. */
const GROWS = { maxHeight: 136, fieldSizing: 'content' };

export function Composer({ threadId }: { threadId: string }): ReactNode {
  const { t } = useTranslation();
  const { chat, vault } = useAccount();
  const toast = useToast();
  const [text, setText] = useState('');
  const { length } = text.trim();
  const isTooLong = length > LIMITS.messageCharacters;
  const hasTyped = useRef(false);
  const isOnTop = useIsOnTop();

  // Read again on each return, since a doctor can have one thread open in two tabs.
  useEffect(() => {
    hasTyped.current = false;
    drafts.get(vault).then((all) => hasTyped.current || setText(all[threadId] ?? ''), toast.error);
  }, [vault, threadId, toast, isOnTop]);

  function type(typed: string): void {
    hasTyped.current = true;
    setText(typed);
    vault.write((transaction) => chat.saveDraft(transaction, threadId, typed)).catch(toast.error);
  }

  async function send(): Promise<void> {
    setText('');
    try {
      await chat.send(threadId, { body: text }, (transaction) =>
        chat.saveDraft(transaction, threadId, ''),
      );
    } catch (error) {
      setText((typedSince) => text + typedSince);
      toast.error(error);
    }
  }

  return (
    <View className="-mx-4 -my-2 gap-2 bg-card px-3 py-2">
      {isTooLong && (
        <Text role="alert" variant="detail" color="urgent">
          {t('chat.composer.tooLong', { max: LIMITS.messageCharacters, length })}
        </Text>
      )}
      <View className="flex-row items-end gap-2">
        <AttachButton threadId={threadId} />
        <Input
          multiline
          label={t('chat.composer.message')}
          placeholder={t('chat.composer.message')}
          value={text}
          onChangeText={type}
          invalid={isTooLong}
          style={GROWS}
          className="flex-1"
        />
        <IconButton
          variant="primary"
          icon={Send}
          label={t('chat.composer.send')}
          disabled={length === 0 || isTooLong}
          onPress={send}
        />
      </View>
    </View>
  );
}
