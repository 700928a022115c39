import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from './theme/theme';
import type { ColorName } from './theme/tokens';
import { tones, type Tone } from './theme/tones';

export type Glyph = LucideIcon;

interface Props {
  icon: Glyph;
  size?: number;
  color?: ColorName;
}

const NO_SHRINK_STYLE = { flexShrink: 0 };

/** Decoration only: the text or control beside it carries the meaning. */
export const Icon = memo(function Icon(props: Props): ReactNode {
  const { icon: SvgIcon, size = 20, color = 'ink' } = props;
  return <SvgIcon aria-hidden size={size} color={useColors()[color]} style={NO_SHRINK_STYLE} />;
});

export function IconTile({ icon, tone = 'brand' }: { icon: Glyph; tone?: Tone }): ReactNode {
  return (
    <View
      className="h-11 w-11 items-center justify-center rounded-[10px]"
      style={{ backgroundColor: useColors()[tones[tone].fill] }}
    >
      <Icon icon={icon} size={22} color={tones[tone].text} />
    </View>
  );
}
