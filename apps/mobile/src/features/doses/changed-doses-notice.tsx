import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { changesToday } from '../../domain/doses/remaining-today';
import { useAccount } from '../../session/app-context';
import { useSetting } from '../../session/use-local-query';
import { seenDoses } from '../../storage/doses/schedule-state';
import { Button } from '../../ui/button';
import { useClock, useNow, useToday } from '../../ui/clock';
import { Notice } from '../../ui/notice';
import { useToast } from '../../ui/overlay/toast';
import { RemainingDoses } from './remaining-doses';

/** Shows what another device did to the rest of today, until the patient confirms it. */
export function ChangedDosesNotice(): ReactNode {
  const { t } = useTranslation();
  const { schedule } = useAccount();
  const toast = useToast();
  const [now, today, { timeZone }] = [useNow(), useToday(), useClock()];
  const plan = useSetting(seenDoses).data;
  const rows = plan?.day === today ? changesToday(plan.seen, plan.current, today, now) : [];
  if (rows.length === 0) return null;
  return (
    <Notice
      tone="watch"
      icon={RefreshCw}
      title={t('doses.rest.changedTitle')}
      message={t('doses.rest.changedMessage')}
    >
      <View className="rounded-control bg-card px-3 pt-2.5">
        <RemainingDoses rows={rows} zone={timeZone} />
      </View>
      <Button
        label={t('doses.rest.confirm')}
        onPress={() => schedule.confirmToday().catch(toast.error)}
      />
    </Notice>
  );
}
