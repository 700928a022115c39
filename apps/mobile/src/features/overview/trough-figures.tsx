import { TROUGH_WINDOW_DAYS } from '@glomera/shared';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/button';
import { Divider } from '../../ui/divider';
import { DASH, Text } from '../../ui/text';
import type { PatientProps } from './routed-patient';

/** Variability and time in range. They carry no colour: what is too much is the doctor's call. */
export function TroughFigures(props: PatientProps & { onSetTarget: () => void }): ReactNode {
  const { troughs, variability, timeInRange, targets } = props.patient.tacrolimus;
  const { t } = useTranslation('translation', { keyPrefix: 'overview' });
  return (
    <View className="gap-2.5 pt-1">
      <Divider />
      <View className="flex-row flex-wrap gap-2.5">
        <Percent label={t('troughs.variability')} value={variability} />
        <Percent label={t('troughs.timeInRange')} value={timeInRange} />
      </View>
      <Text variant="caption">
        {t('troughs.window', { number: troughs, days: TROUGH_WINDOW_DAYS })}
        {(variability === null || timeInRange === null) && ` ${t('troughs.needs')}`}
      </Text>
      <Button
        variant="secondary"
        icon={Target}
        label={t(targets.length > 0 ? 'target.change' : 'target.set')}
        onPress={props.onSetTarget}
      />
    </View>
  );
}

function Percent({ label, value }: { label: string; value: number | null }): ReactNode {
  const format = useFormat();
  return (
    <View accessible className="grow">
      <Text variant="detail">{label}</Text>
      <Text variant="value" color={value === null ? 'muted' : 'ink'}>
        {value === null ? DASH : format.percent(value)}
      </Text>
    </View>
  );
}
