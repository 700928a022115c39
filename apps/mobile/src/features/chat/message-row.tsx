import { localDay, type Instant } from '@glomera/shared';
import { dequal } from 'dequal/lite';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { useUser } from '../../session/app-context';
import { isInstruction } from '../../storage/chat/instructions';
import type { ShownMessage } from '../../storage/chat/unsent-changes';
import { useClock, useToday } from '../../ui/clock';
import { cx } from '../../ui/cx';
import { Text } from '../../ui/text';
import { InstructionCard } from '../instructions/instruction-card';
import { MessageBubble } from './message-bubble';

interface Props {
  message: ShownMessage;
  /** When the message above was sent. */
  previousAt: Instant | undefined;
  /** It is the first that came while the user was not looking. */
  startsNews: boolean;
  onMenu: (message: ShownMessage) => void;
}

/** Compared by content, since each new message makes new objects of the whole window. */
export const MessageRow = memo(Row, dequal);

function Row(props: Props): ReactNode {
  const { message, previousAt, startsNews, onMenu } = props;
  const format = useFormat();
  const today = useToday();
  const { timeZone } = useClock();
  const isOwn = message.senderId === useUser().id;
  const day = localDay(message.sentAt, timeZone);
  const startsDay = !previousAt || localDay(previousAt, timeZone) !== day;
  const isCard = message.instruction ?? message.trends;
  return (
    <View className="gap-2.5">
      {startsDay && (
        <Text variant="detail" role="heading" aria-level={2} className="text-center">
          {format.dayRelative(day, today)}
        </Text>
      )}
      {startsNews && <NewsLine />}
      <View className={cx(isCard ? 'w-[92%]' : 'max-w-[85%]', isOwn ? 'self-end' : 'self-start')}>
        {isInstruction(message) ? (
          <InstructionCard message={message} onMenu={onMenu} />
        ) : (
          <MessageBubble message={message} isOwn={isOwn} onMenu={onMenu} />
        )}
      </View>
    </View>
  );
}

function NewsLine(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2.5">
      <View className="h-px flex-1 bg-brand" />
      <Text variant="captionStrong" color="brand" role="heading" aria-level={2}>
        {t('chat.thread.news')}
      </Text>
      <View className="h-px flex-1 bg-brand" />
    </View>
  );
}
