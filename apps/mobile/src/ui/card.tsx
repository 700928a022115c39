import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { cx } from './cx';
import { Press } from './press';
import { useColors } from './theme/theme';
import { shadows } from './theme/tokens';
import { tones, type Tone } from './theme/tones';

interface Props extends Pick<
  ViewProps,
  'children' | 'className' | 'role' | 'aria-label' | 'testID'
> {
  /** The one card that matters most on its screen. */
  raised?: boolean;
  stripe?: Tone;
  fill?: Tone;
  /** No padding, for content that brings its own. */
  flush?: boolean;
  onPress?: () => unknown;
}

export function Card(props: Props): ReactNode {
  const { raised, stripe, fill, flush, onPress, className, ...rest } = props;
  const colors = useColors();
  const look = {
    className: cx('rounded-card', !flush && 'p-3.5', className),
    style: {
      ...(raised ? shadows.raised : shadows.flat),
      backgroundColor: colors[fill ? tones[fill].fill : 'card'],
      ...(stripe && { borderLeftWidth: 4, borderLeftColor: colors[tones[stripe].mark] }),
    },
  };
  return onPress ? <Press {...rest} {...look} onPress={onPress} /> : <View {...rest} {...look} />;
}
