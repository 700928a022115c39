import { wellbeingLevelSchema, type WellbeingLevel } from '@glomera/shared';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { cx } from '../../ui/cx';
import { Icon } from '../../ui/icon';
import { Press } from '../../ui/press';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme/theme';
import { tones } from '../../ui/theme/tones';
import { useCramped } from '../../ui/use-cramped';
import { LEVELS } from './levels';

interface Props {
  value: WellbeingLevel | undefined;
  onChange: (level: WellbeingLevel) => void;
}

const SMALLER = { fontSize: 12, letterSpacing: -0.3 };

export function LevelButtons({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const narrow = useCramped();
  const stacked = useCramped(315);
  const onChoose = useLatestCallback(onChange);
  return (
    <View
      role="radiogroup"
      aria-label={t('wellbeing.question')}
      className={stacked ? undefined : cx('flex-row', narrow ? '-mx-2.5' : '-mx-1.5')}
    >
      {wellbeingLevelSchema.options.map((level) => (
        <LevelButton
          key={level}
          chosen={level === value}
          {...{ level, narrow, stacked, onChoose }}
        />
      ))}
    </View>
  );
}

interface LevelButtonProps {
  level: WellbeingLevel;
  chosen: boolean;
  narrow: boolean;
  stacked: boolean;
  onChoose: Props['onChange'];
}

const LevelButton = memo(function LevelButton(props: LevelButtonProps): ReactNode {
  const { level, chosen, narrow, stacked, onChoose } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const { text, fill } = tones[LEVELS[level].tone];
  const color = chosen ? text : 'muted';
  const isCompact = narrow && !stacked;
  return (
    <Press
      role="radio"
      aria-checked={chosen}
      onPress={() => onChoose(level)}
      className={cx(
        'min-h-12 min-w-12 items-center py-2',
        stacked ? 'flex-row gap-3 px-3' : 'grow gap-1',
      )}
    >
      {chosen && (
        <View
          className={cx('absolute inset-0 rounded-control', isCompact ? 'border' : 'border-2')}
          style={{ borderColor: colors[text], backgroundColor: colors[fill] }}
        />
      )}
      <View>
        <Icon icon={LEVELS[level].icon} size={28} color={color} />
      </View>
      <Text variant={stacked ? 'body' : 'caption'} color={color} style={isCompact && SMALLER}>
        {t(`wellbeing.level.${level}`)}
      </Text>
    </Press>
  );
});
