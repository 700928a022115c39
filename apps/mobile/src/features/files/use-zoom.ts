import { useMemo } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MOST_ZOOM = 8;
const DOUBLE_TAP_ZOOM = 3;
const LEAST_SWIPE = 64;

interface Zoom {
  gesture: ComposedGesture;
  style: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  onLayout(event: LayoutChangeEvent): void;
  zoomBy(factor: number): void;
}

/** Pinch, drag and double tap keep the picture in its frame. Unzoomed, a swipe turns the page. */
export function useZoom(onTurn: (pages: number) => void): Zoom {
  const frame = useSharedValue({ width: 0, height: 0 });
  const view = useSharedValue({ scale: 1, x: 0, y: 0, isSmooth: false });

  const style = useAnimatedStyle<ViewStyle>(() => {
    const { scale, x, y, isSmooth } = view.get();
    const timing = { duration: isSmooth ? 180 : 0 };
    return {
      transform: [
        { translateX: withTiming(x, timing) },
        { translateY: withTiming(y, timing) },
        { scale: withTiming(scale, timing) },
      ],
    };
  });

  const controls = useMemo(() => {
    const show = (scale: number, x: number, y: number, isSmooth: boolean): void => {
      'worklet';
      const across = (frame.get().width * (scale - 1)) / 2;
      const down = (frame.get().height * (scale - 1)) / 2;
      view.set({ scale, x: clamp(x, -across, across), y: clamp(y, -down, down), isSmooth });
    };
    /** Keeps the point under the fingers where it is. */
    const zoomAt = (factor: number, pointX: number, pointY: number, isSmooth: boolean): void => {
      'worklet';
      const { scale, x, y } = view.get();
      const next = clamp(scale * factor, 1, MOST_ZOOM);
      const fromCentreX = pointX - frame.get().width / 2;
      const fromCentreY = pointY - frame.get().height / 2;
      const growth = next / scale;
      show(
        next,
        fromCentreX + (x - fromCentreX) * growth,
        fromCentreY + (y - fromCentreY) * growth,
        isSmooth,
      );
    };
    const gesture = Gesture.Simultaneous(
      Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
        zoomAt(scaleChange, focalX, focalY, false);
      }),
      Gesture.Pan()
        .averageTouches(true)
        .onChange(({ changeX, changeY }) => {
          const { scale, x, y } = view.get();
          show(scale, x + changeX, y + changeY, false);
        }),
      Gesture.Pan()
        .maxPointers(1)
        .onEnd(({ translationX, translationY }, isComplete) => {
          const isSideways = Math.abs(translationX) > Math.max(LEAST_SWIPE, Math.abs(translationY));
          if (isComplete && isSideways && view.get().scale === 1)
            scheduleOnRN(onTurn, -Math.sign(translationX));
        }),
      Gesture.Tap()
        .numberOfTaps(2)
        .maxDistance(24)
        .onEnd(({ x, y }) => {
          zoomAt(view.get().scale > 1 ? 0 : DOUBLE_TAP_ZOOM, x, y, true);
        }),
    );
    return {
      gesture,
      onLayout: ({ nativeEvent }: LayoutChangeEvent) =>
        frame.set({ width: nativeEvent.layout.width, height: nativeEvent.layout.height }),
      zoomBy: (factor: number) =>
        zoomAt(factor, frame.get().width / 2, frame.get().height / 2, true),
    };
  }, [frame, view, onTurn]);

  return { ...controls, style };
}
