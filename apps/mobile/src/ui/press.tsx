import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { cx } from './cx';
import { haptics } from './haptics';

interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const SHRINK = 'scale-100 transition-transform duration-[120ms] active:scale-[0.97]';

/** The base of everything that can be tapped. A button, unless given another role. */
export function Press({ className, onPress, ...props }: Props): ReactNode {
  const feedback = useReducedMotion() ? 'active:opacity-70' : SHRINK;
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => {
        if (props['aria-checked'] !== undefined) haptics.select();
        onPress?.();
      }}
      className={cx(feedback, className)}
    />
  );
}
