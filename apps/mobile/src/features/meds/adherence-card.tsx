import {
  ADHERENCE_PERIODS,
  adherencePercent,
  adherenceWindow,
  countDoses,
  DOSE_OUTCOMES,
  doseEventIdPrefix,
  type PeriodCounts,
} from '@glomera/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { useRecords } from '../../session/use-local-query';
import { Card } from '../../ui/card';
import { useClock, useNow, useToday } from '../../ui/clock';
import { ProgressBar } from '../../ui/progress-bar';
import { Segmented } from '../../ui/segmented';
import { DASH, Text } from '../../ui/text';
import { useDayCountOptions } from '../../ui/use-day-count-options';

export function AdherenceCard({ medicationId }: { medicationId: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [days, setDays] = useState<keyof PeriodCounts>(30);
  const periodOptions = useDayCountOptions(ADHERENCE_PERIODS);
  const window = adherenceWindow(days, useToday(), useClock().timeZone);
  const { data } = useRecords('dose', { ...window, idPrefix: doseEventIdPrefix(medicationId) });
  const counts = countDoses(data ?? [], useNow());
  const percent = adherencePercent(counts);

  return (
    <Card role="group" aria-label={t('meds.adherence')} className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label">{t('meds.adherence')}</Text>
        <Text variant="value" color={percent === null ? 'muted' : 'ink'}>
          {percent === null ? DASH : format.percent(percent)}
        </Text>
      </View>
      <ProgressBar value={percent === null ? null : percent / 100} />
      <View className="flex-row flex-wrap gap-2">
        {DOSE_OUTCOMES.map((status) => (
          <View key={status} accessible className="grow">
            <Text variant="detail">{t(`doses.status.${status}`)}</Text>
            <Text variant="title">{data ? counts[status] : DASH}</Text>
          </View>
        ))}
      </View>
      <Segmented
        label={t('common.range.label')}
        options={periodOptions}
        value={days}
        onChange={setDays}
      />
    </Card>
  );
}
