import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';

interface Tap {
  x: number;
  y: number;
  at: number;
}

const WITHIN_MS = 400;
const WITHIN_POINTS = 24;

let last: Tap | undefined;

function fingerTap({ nativeEvent, timeStamp }: GestureResponderEvent): Tap | undefined {
  // A browser reports a click with its kind of pointer. A screen reader's press has no place.
  const press: Partial<NativeTouchEvent> & { pointerType?: string } = nativeEvent;
  const { pageX: x, pageY: y, timestamp: at = timeStamp, pointerType = 'touch' } = press;
  return pointerType === 'touch' && x !== undefined && y !== undefined ? { x, y, at } : undefined;
}

/**
 * Whether this is the second half of a double tap. Tacrolimus makes hands shake, and that tap
 * would land on whatever the first one opened, such as "Skip anyway" under an unread warning.
 */
export function isStrayTap(event?: GestureResponderEvent): boolean {
  const tap = event && fingerTap(event);
  if (!tap) return false;
  const isStray =
    !!last &&
    Math.abs(tap.at - last.at) < WITHIN_MS &&
    Math.hypot(tap.x - last.x, tap.y - last.y) < WITHIN_POINTS;
  if (!isStray) last = tap;
  return isStray;
}
