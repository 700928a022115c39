import { useWindowDimensions } from 'react-native';

/** True on a narrow phone or with large text, where parts that sit side by side should stack. */
export function useCramped(minWidth = 350): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}

/** True when text is so large that a line holds a word or two, and decoration should give way. */
export function useLargeText(): boolean {
  return useCramped(280);
}
