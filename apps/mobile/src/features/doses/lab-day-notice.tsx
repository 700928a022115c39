import { daySortTime, HOUR_MS, toInstant, type LabDay } from '@glomera/shared';
import TestTube from 'lucide-react-native/icons/test-tube';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isWaitingAt } from '../../domain/doses/dose-groups';
import { usualTimeOf } from '../../domain/doses/lab-hold';
import { useAccount } from '../../session/app-context';
import { Button } from '../../ui/button';
import { useClock, useNow, useToday } from '../../ui/clock';
import { haptics } from '../../ui/haptics';
import { Notice } from '../../ui/notice';
import { useToast } from '../../ui/overlay/toast';
import { useNearbyDoses } from './use-doses';

/** From the evening before, so that the morning dose is not taken out of habit. */
const TOLD_AHEAD_MS = 15 * HOUR_MS;

export function LabDayNotice(): ReactNode {
  const { t } = useTranslation();
  const { records } = useAccount();
  const [now, today, clock, toast] = [useNow(), useToday(), useClock(), useToast()];
  const waiting = (useNearbyDoses().data ?? []).filter(
    (dose) => isWaitingAt(dose, now) && Date.parse(usualTimeOf(dose)) - now < TOLD_AHEAD_MS,
  );
  if (waiting.length === 0) return null;
  const isToday = waiting.some(({ day }) => day <= today);

  const updateTests = (change: Partial<LabDay>): Promise<void> =>
    records.edit(async (editor) => {
      const tests = await editor.list('labDay', { from: daySortTime(today) });
      await editor.write(
        tests
          .filter(({ day }) => day === today)
          .map((test) => ({ kind: 'labDay', id: test.id, data: { ...test, ...change } })),
      );
    });

  const record = (change: Partial<LabDay>, message: string): Promise<void> =>
    updateTests(change).then(() => {
      haptics.save();
      toast.show(message, {
        label: t('common.undo'),
        onPress: () => updateTests({ drawnAt: null, cancelled: false }).catch(toast.error),
      });
    }, toast.error);

  return (
    <Notice
      tone="watch"
      icon={TestTube}
      title={t(isToday ? 'doses.lab.today' : 'doses.lab.tomorrow')}
      message={t('doses.lab.waits', { names: waiting.map(({ name }) => name).join(', ') })}
    >
      {isToday && (
        <View className="flex-row flex-wrap gap-2.5">
          <Button
            variant="secondary"
            label={t('doses.lab.noTest')}
            onPress={() => record({ cancelled: true }, t('doses.lab.cancelled'))}
            className="grow"
          />
          <Button
            label={t('doses.lab.drawn')}
            onPress={() => record({ drawnAt: toInstant(clock.now()) }, t('doses.lab.drawRecorded'))}
            className="grow"
          />
        </View>
      )}
    </Notice>
  );
}
