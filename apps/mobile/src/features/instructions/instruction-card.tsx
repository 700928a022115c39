import { awaitsAcknowledgement, type Instruction } from '@glomera/shared';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { useUser } from '../../session/app-context';
import type { InstructionMessage } from '../../storage/chat/instructions';
import { Card } from '../../ui/card';
import { cx } from '../../ui/cx';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { MessageFailure, MessageStatus } from '../chat/message-status';
import { DoseTable } from './dose-table';
import { InstructionStanding } from './instruction-standing';

interface Props {
  message: InstructionMessage;
  dated?: boolean;
  onMenu: (message: InstructionMessage) => void;
}

const ICONS = { general: ClipboardList, dose_change: Pill, test_order: FlaskConical };
const STRUCK = { textDecorationLine: 'line-through' } as const;

export function InstructionCard({ message, dated, onMenu }: Props): ReactNode {
  const { t } = useTranslation();
  const { instruction } = message;
  const { type, title, withdrawnAt } = instruction;
  const isOpen = awaitsAcknowledgement(instruction);
  const accent = withdrawnAt ? 'muted' : 'brand';
  const isOwn = message.senderId === useUser().id;
  // A bare time fits beside the heading.
  const isBrief = !isOwn && !dated && !message.editedAt && !message.unsent;
  const status = <MessageStatus message={message} dated={dated} onMenu={() => onMenu(message)} />;
  return (
    <Card
      role="group"
      aria-label={title}
      raised={isOpen}
      className={cx('gap-2 border-2', isOpen ? 'border-brand' : 'border-divider')}
    >
      <View className="flex-row items-center gap-2">
        <Icon icon={ICONS[type]} size={18} color={accent} />
        <Text variant="label" color={accent} className="flex-1">
          {t(type === 'general' ? 'instructions.one' : `instructions.type.${type}`)}
        </Text>
        {isBrief && status}
      </View>
      {withdrawnAt ? (
        <Text variant="strong" color="muted" style={STRUCK}>
          {title}
        </Text>
      ) : (
        <Content instruction={instruction} />
      )}
      <InstructionStanding instruction={instruction} />
      {!isBrief && status}
      <MessageFailure message={message} />
    </Card>
  );
}

function Content({ instruction }: { instruction: Instruction }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { title, body, doseChange, testDate, isTacrolimusTest } = instruction;
  return (
    <>
      <View className="gap-0.5">
        <Text variant="strong">{title}</Text>
        {!!body && <Text>{body}</Text>}
      </View>
      {doseChange && <DoseTable change={doseChange} />}
      {!!testDate && (
        <View className="flex-row items-center gap-2 rounded-control bg-page px-3 py-2.5">
          <Icon icon={CalendarDays} color="brand" />
          <Text variant="strong" className="flex-1">
            {t('instructions.testOn', { day: format.dayLong(testDate) })}
          </Text>
        </View>
      )}
      {isTacrolimusTest && <Text variant="detail">{t('instructions.tacrolimusTest')}</Text>}
    </>
  );
}
