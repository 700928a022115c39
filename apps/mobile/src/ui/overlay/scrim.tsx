import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { FadeIn } from '../fade-in';
import { isStrayTap } from '../stray-tap';

/** Dims the screen under a sheet or dialog. Screen readers use that one's own close button. */
export function Scrim({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <FadeIn style={StyleSheet.absoluteFill}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={(event) => isStrayTap(event) || onPress()}
        className="flex-1 bg-scrim web:cursor-default web:outline-none"
      />
    </FadeIn>
  );
}
