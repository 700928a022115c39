import { doseText, orderedDoses, type DoseChange } from '@glomera/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocale } from '../../i18n/locale';
import { Text } from '../../ui/text';

/** Each time of day with its new amount beside the old. */
export function DoseTable({ change }: { change: DoseChange }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const spell = (amount: number): string => doseText(amount, change.doseUnit, locale);
  return (
    <View className="gap-1 rounded-control bg-page px-3 py-2.5">
      <Text variant="detailStrong">{change.name}</Text>
      {orderedDoses(change).map(({ time, amount, previousAmount }) => (
        <View key={time} accessible className="flex-row flex-wrap items-baseline gap-x-3">
          <Text className="min-w-12">{time}</Text>
          <Text variant={amount === previousAmount ? 'body' : 'strong'} className="grow">
            {spell(amount)}
          </Text>
          <Text variant="detail">
            {amount === previousAmount
              ? t('instructions.dose.same')
              : t('instructions.dose.was', { amount: spell(previousAmount) })}
          </Text>
        </View>
      ))}
    </View>
  );
}
