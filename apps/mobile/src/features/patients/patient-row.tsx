import { adherencePercent, type PatientSummary } from '@glomera/shared';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Avatar } from '../../ui/avatar';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { cx } from '../../ui/cx';
import { Icon } from '../../ui/icon';
import { DASH, Text } from '../../ui/text';
import { useCramped } from '../../ui/use-cramped';
import { useFlagText } from '../flags/use-flag-text';
import { usePatientToday } from './use-patient-today';

const MOST_CONCERNS_SHOWN = 3;

export const PatientRow = memo(function PatientRow({ patient }: { patient: PatientSummary }) {
  const { patientId, displayName, level, concerns, wellbeing, egfr, week } = patient;
  const { t } = useTranslation();
  const format = useFormat();
  const today = usePatientToday(patient);
  const text = useFlagText(today);
  const isCramped = useCramped();
  const percent = adherencePercent(week);
  const unshown = concerns.length - MOST_CONCERNS_SHOWN;

  return (
    <Card
      testID="patient-row"
      stripe={level ?? undefined}
      onPress={() => router.push(`/patients/${patientId}`)}
      className="gap-2"
    >
      <View className="flex-row gap-2.5">
        {!isCramped && <Avatar name={displayName} />}
        <View className="flex-1 justify-center gap-1">
          <View className="flex-row items-center gap-2">
            <Text variant="strong" className="min-w-0 flex-1">
              {displayName}
            </Text>
            <Icon icon={ChevronRight} />
          </View>
          {concerns.slice(0, MOST_CONCERNS_SHOWN).map((concern) => (
            <Badge key={concern.kind} tone={concern.level} label={text.brief(concern)} />
          ))}
          {unshown > 0 && <Text variant="caption">{t('patients.more', { count: unshown })}</Text>}
        </View>
      </View>
      <View className={cx('flex-row flex-wrap gap-x-4', !isCramped && 'justify-between')}>
        <Text variant="detail" className={cx(isCramped && 'w-full')}>
          {text.lastMark(wellbeing)}
        </Text>
        <Figure label={t('egfr.name')} value={egfr && String(egfr.egfr)} />
        <Figure
          label={t('common.days', { count: 7 })}
          value={percent === null ? null : format.percent(percent)}
        />
      </View>
    </Card>
  );
});

function Figure({ label, value }: { label: string; value: string | null }): ReactNode {
  return (
    <View className="flex-row gap-1.5">
      <Text variant="detail">{label}</Text>
      <Text variant={value === null ? 'detail' : 'detailStrong'}>{value ?? DASH}</Text>
    </View>
  );
}
