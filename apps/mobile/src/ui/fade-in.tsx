import { useEffect, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

interface Props {
  /** How far below its place the content starts. */
  rise?: number;
  style?: ViewStyle;
  children: ReactNode;
}

/** Fades in on mount. Reanimated skips the motion when the system asks for less. */
export function FadeIn({ rise = 0, style, children }: Props): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: 180 })), [progress]);
  const motion = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * rise }],
  }));
  return <Animated.View style={[style, motion]}>{children}</Animated.View>;
}
