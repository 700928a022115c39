import { cssInterop } from 'nativewind';
import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { haptics } from './haptics';
import { isStrayTap } from './stray-tap';

type Replaced = 'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut';

interface Props extends Omit<PressableProps, Replaced> {
  onPress?: () => unknown;
  /** Counts every quick tap, as an arrow that pages must. Otherwise a double tap counts once. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const AT_REST = {
  transform: [{ scale: 1 }],
  transitionProperty: 'transform',
  transitionDuration: 120,
} as const;
const SHRUNK = { transform: [{ scale: 0.97 }] };
const DIMMED = { opacity: 0.7 };

/** The base of everything that can be tapped. A button, unless given another role. */
export function Press({ style, onPress, repeats, ...props }: Props): ReactNode {
  const [pressed, setPressed] = useState(false);
  const feedback = useReducedMotion() ? DIMMED : SHRUNK;
  return (
    <AnimatedPressable
      role="button"
      {...props}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      onPress={(event) => {
        if (!repeats && isStrayTap(event)) return;
        if (props['aria-checked'] !== undefined) haptics.select();
        onPress?.();
      }}
      style={[style, AT_REST, pressed && feedback]}
    />
  );
}

cssInterop(Press, { className: 'style' });
