import type { Day, Flag } from '@glomera/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { useFlagText } from './use-flag-text';

const ENTRIES_AT_FIRST = 3;

/** A flag's name and level, over the readings that have joined it. */
export function FlagDetails({ flag, today }: { flag: Flag; today: Day }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useFlagText(today);
  const [showsAll, setShowsAll] = useState(false);
  const entries = flag.entries.filter(
    ({ level }, index) => showsAll || index < ENTRIES_AT_FIRST || level === 'urgent',
  );
  const unshown = flag.entries.length - entries.length;

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="strong" role="heading" aria-level={3}>
          {t(`flags.kind.${flag.kind}`)}
        </Text>
        <Badge tone={flag.level} label={t(`flags.level.${flag.level}`)} />
      </View>
      {entries.map((entry, index) => {
        const fate = text.fate(entry);
        return (
          <View key={index} className="gap-0.5">
            <Text variant="caption">{format.dayRelative(entry.day, today)}</Text>
            <Text color={fate ? 'muted' : 'ink'}>{text.full(entry)}</Text>
            {fate !== null && <Badge label={fate} />}
          </View>
        );
      })}
      {unshown > 0 && (
        <Button
          variant="text"
          label={t('flags.earlier', { number: unshown })}
          onPress={() => setShowsAll(true)}
          alignStart
          className="-my-2"
        />
      )}
    </View>
  );
}
