import {
  adherencePercent,
  medicationStatusOn,
  regimenText,
  type Day,
  type DoseCounts,
  type Prescription,
} from '@glomera/shared';
import Pill from 'lucide-react-native/icons/pill';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocale } from '../../i18n/locale';
import { useFormat } from '../../i18n/use-format';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { cx } from '../../ui/cx';
import { IconTile } from '../../ui/icon';
import { ProgressBar } from '../../ui/progress-bar';
import { DASH, Text } from '../../ui/text';
import { useCramped } from '../../ui/use-cramped';

interface Props {
  medication: Prescription;
  /** The patient's day, which picks the step of a taper. */
  today: Day;
  /** The doses of the last `days` days. */
  counts: DoseCounts;
  days: number;
  onPress?: () => unknown;
  /** Further badges. */
  children?: ReactNode;
}

export function MedicationRow(props: Props): ReactNode {
  const { medication, today, counts, days, onPress, children } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const locale = useLocale();
  const isNarrow = useCramped();
  const isLarge = useCramped(300);
  const percent = adherencePercent(counts);
  const status = medicationStatusOn(medication, today);
  const isCriticalPause = medication.critical && status === 'paused';

  return (
    <Card onPress={onPress} className="gap-2.5">
      <View className={cx('gap-2.5', !isLarge && 'flex-row items-center')}>
        {!isNarrow && <IconTile icon={medication.critical ? ShieldPlus : Pill} />}
        <View className={cx(!isLarge && 'flex-1')}>
          <Text variant="strong">{medication.name}</Text>
          <Text variant="detail">{regimenText(medication, today, locale)}</Text>
        </View>
        <View className={isLarge ? 'flex-row items-baseline justify-between' : 'items-end'}>
          <Text variant="title" color={percent === null ? 'muted' : 'ink'}>
            {percent === null ? DASH : format.percent(percent)}
          </Text>
          <Text variant="detail">{t('common.days', { count: days })}</Text>
        </View>
      </View>
      <ProgressBar value={percent === null ? null : percent / 100} />
      {status !== 'active' && (
        <Badge
          label={t(isCriticalPause ? 'meds.criticalPaused' : `meds.status.${status}`)}
          tone={isCriticalPause ? 'watch' : 'neutral'}
        />
      )}
      {children}
    </Card>
  );
}
