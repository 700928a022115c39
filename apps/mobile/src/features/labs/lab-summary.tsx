import type { LabLine } from '@glomera/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../ui/text';

const MOST_LINES = 4;

/** A result's first values as a small table, to be compared with those of the rows around it. */
export function LabSummary({ lines }: { lines: readonly LabLine[] }): ReactNode {
  const { t } = useTranslation();
  const left = lines.length - MOST_LINES;
  return (
    <>
      {lines.slice(0, MOST_LINES).map(({ name, value, unit }) => (
        <View key={name} className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="detail" color="ink" className="max-w-full">
            {name}
          </Text>
          <Text variant="detailStrong" color="ink" className="max-w-full">
            {value}
            {!!unit && <Text variant="detail">{`\u00a0${unit}`}</Text>}
          </Text>
        </View>
      ))}
      {left > 0 && <Text variant="detail">{t('labs.moreValues', { number: left })}</Text>}
    </>
  );
}
