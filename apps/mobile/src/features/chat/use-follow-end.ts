import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent } from 'react-native';

const NEAR_END = 48;

interface Following<Item> {
  isAtEnd: boolean;
  toEnd: () => void;
  listProps: Partial<FlashListProps<Item>> & { ref: RefObject<FlashListRef<Item> | null> };
}

/**
 * Holds a list at its end until the reader scrolls away. FlashList's own option goes by distance
 * alone, so it lets go when the keyboard or a growing card takes much room at once.
 */
export function useFollowEnd<Item>(): Following<Item> {
  const ref = useRef<FlashListRef<Item>>(null);
  const last = useRef({ offset: 0, range: 0, isAtEnd: true });
  const isDragged = useRef(false);
  const [isAtEnd, setIsAtEnd] = useState(true);

  const toEnd = useCallback(() => {
    last.current.isAtEnd = true;
    setIsAtEnd(true);
    // Android runs a scroll command before it mounts a waiting layout, and would stop short.
    requestAnimationFrame(() =>
      ref.current?.getNativeScrollRef()?.scrollToEnd({ animated: false }),
    );
  }, []);

  function onScroll({ nativeEvent }: { nativeEvent: NativeScrollEvent }): void {
    const offset = nativeEvent.contentOffset.y;
    const range = nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height;
    const before = last.current;
    // Rows that come or go change the range, and only the reader moves up without doing so.
    const isLeaving = range === before.range && offset <= before.offset;
    const stays = range - offset <= NEAR_END || (before.isAtEnd && !isLeaving);
    last.current = { offset, range, isAtEnd: stays };
    setIsAtEnd(stays);
  }

  function hold(): void {
    if (last.current.isAtEnd && !isDragged.current) toEnd();
  }

  return {
    isAtEnd,
    toEnd,
    listProps: {
      ref,
      onScroll,
      onScrollBeginDrag: () => (isDragged.current = true),
      onScrollEndDrag: () => (isDragged.current = false),
      onLayout: hold,
      onContentSizeChange: hold,
    },
  };
}
