import { LIMITS } from '@glomera/shared';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../ui/icon-button';
import { Input } from '../../ui/input';
import { Text } from '../../ui/text';
import { AttachButton } from './attach-button';
import { useDraft } from './use-draft';

/** A phone's field grows with its text by itself, and a browser's needs to be told. */
const GROWS = { lineHeight: 22, maxHeight: 136, fieldSizing: 'content' };

export function Composer({ threadId }: { threadId: string }): ReactNode {
  const { t } = useTranslation();
  const { text, type, send } = useDraft(threadId);
  const { length } = text.trim();
  const isTooLong = length > LIMITS.messageCharacters;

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
