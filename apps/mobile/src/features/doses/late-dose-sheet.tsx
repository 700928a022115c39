import { localDay, type Instant } from '@glomera/shared';
import AlarmClockCheck from 'lucide-react-native/icons/alarm-clock-check';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { typedPastTime } from '../../domain/doses/time-taken';
import { useFormat } from '../../i18n/use-format';
import { useClock } from '../../ui/clock';
import { FormSheet } from '../../ui/form/form-sheet';
import { TimeField } from '../../ui/form/time-field';
import { useZodForm } from '../../ui/form/use-zod-form';
import { Notice } from '../../ui/notice';
import { Sheet, SheetOption } from '../../ui/overlay/sheet';
import { Row } from '../../ui/row';

interface Props {
  names: string;
  dueAt: Instant;
  /** Without a time, it was taken just now. */
  onTaken: (actedAt?: Instant) => unknown;
  onClose: () => void;
}

export function LateDoseSheet({ names, dueAt, onTaken, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const clock = useClock();
  const [isTyping, setTyping] = useState(false);
  const schema = z.object({ time: typedPastTime(localDay(dueAt, clock.timeZone), clock) });
  const form = useZodForm(schema, { time: '' });
  const frame = { title: t('doses.late.title'), subtitle: names, onClose };
  const advice = <Notice tone="watch" icon={TriangleAlert} message={t('doses.late.advice')} />;

  return isTyping ? (
    <FormSheet {...frame} form={form} onSave={({ time }) => onTaken(time)}>
      {advice}
      <TimeField control={form.control} name="time" label={t('doses.late.time')} />
    </FormSheet>
  ) : (
    <Sheet {...frame}>
      {advice}
      <SheetOption
        icon={AlarmClockCheck}
        title={t('doses.late.onTime', { time: format.time(dueAt) })}
        onPress={() => onTaken(dueAt)}
      />
      <SheetOption icon={Check} title={t('doses.late.now')} onPress={() => onTaken()} />
      <Row icon={Clock} title={t('doses.late.other')} onPress={() => setTyping(true)} />
    </Sheet>
  );
}
