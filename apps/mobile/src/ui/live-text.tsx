import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { Text } from './text';

/** For phones: iOS has no live regions, and Android ignores `aria-live` on a text. */
export function useAnnouncement(text: string | false): void {
  useEffect(() => {
    if (text && Platform.OS !== 'web')
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
}

/** A text that a screen reader says when it appears or changes. */
export function LiveText(props: ComponentProps<typeof Text> & { children: string }): ReactNode {
  useAnnouncement(props.children);
  return <Text aria-live="polite" {...props} />;
}
