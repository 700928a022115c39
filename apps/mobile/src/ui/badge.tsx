import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { cx } from './cx';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { useColors } from './theme/theme';
import { tones, type Tone } from './theme/tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: Glyph;
  className?: string;
}

/** A state in a word or a short phrase. It is as wide as its text. */
export const Badge = memo(function Badge(props: BadgeProps): ReactNode {
  const { label, tone = 'neutral', icon, className } = props;
  const { text, fill } = tones[tone];
  return (
    <View className={cx('max-w-full flex-row', className)}>
      <View
        className="shrink flex-row items-center gap-1 rounded-card px-2.5 py-[3px]"
        style={{ backgroundColor: useColors()[fill] }}
      >
        {icon && <Icon icon={icon} size={14} color={text} />}
        <Text variant="captionStrong" color={text} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
});

interface CountProps {
  count: number;
  /** On the header or the tab bar. */
  onGreen?: boolean;
  className?: string;
}

/** An unread count. Zero draws nothing. */
export function CountBadge({ count, onGreen, className }: CountProps): ReactNode {
  if (count === 0) return null;
  return (
    <View
      className={cx(
        'min-h-5 min-w-5 items-center justify-center rounded-full px-1.5',
        onGreen ? 'bg-on-header' : 'bg-brand',
        className,
      )}
    >
      <Text
        variant="captionStrong"
        color={onGreen ? 'tabBar' : 'onBrand'}
        maxFontSizeMultiplier={1.2}
      >
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
