import { vitalText, type Vital } from '@glomera/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocale } from '../../i18n/locale';
import { useFormat } from '../../i18n/use-format';
import { useToday } from '../../ui/clock';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { useLargeText } from '../../ui/use-cramped';

interface Props {
  vital: Vital;
  /** Leads with the kind of reading, for a list that mixes them. */
  named?: boolean;
  onPress?: () => unknown;
}

export function VitalRow({ vital, named, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { value, unit } = vitalText(vital, useLocale());
  const when = `${useFormat().dayRelative(vital.day, useToday())}, ${vital.time}`;
  const pulse =
    vital.type === 'pressure' && vital.pulse && t('vitals.pulse', { pulse: vital.pulse });
  const isLarge = useLargeText();
  return (
    <Row
      title={named ? t(`vitals.type.${vital.type}`) : when}
      detail={[named && when, pulse].filter(Boolean).join(' · ')}
      onPress={onPress}
      trailing={null}
      accessory={
        <View className={isLarge ? 'flex-row flex-wrap items-baseline gap-x-2' : 'items-end'}>
          <Text variant="value">{value}</Text>
          <Text variant="caption">{unit}</Text>
        </View>
      }
    />
  );
}
