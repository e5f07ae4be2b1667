import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const DISMISS_DISTANCE = 120;

interface Size {
  width: number;
  height: number;
}

interface ZoomOptions {
  /** The content's size at scale 1, centered in `viewport`. */
  contentSize: Size;
  viewport: Size;
  /** Called by a vertical swipe at scale 1. */
  onDismiss: () => void;
}

interface Zoom {
  gesture: ComposedGesture;
  style: AnimatedStyle<ViewStyle>;
  toggleZoom: () => void;
}

/** Limits `offset` so that scaled content never uncovers an edge of the viewport. */
function clampOffset(offset: number, contentLength: number, viewportLength: number): number {
  'worklet';
  const maxOffset = Math.max(0, (contentLength - viewportLength) / 2);
  return clamp(offset, -maxOffset, maxOffset);
}

export function useZoomGesture({ contentSize, viewport, onDismiss }: ZoomOptions): Zoom {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const animateTo = (targetScale: number, x: number, y: number): void => {
    'worklet';
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming(clampOffset(x, contentSize.width * targetScale, viewport.width)));
    offsetY.set(withTiming(clampOffset(y, contentSize.height * targetScale, viewport.height)));
  };

  /** Zooms out, or in around the point (`x`, `y`), measured from the viewport's center. */
  const toggleZoomAt = (x: number, y: number): void => {
    'worklet';
    const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
    animateTo(targetScale, x * (1 - targetScale), y * (1 - targetScale));
  };

  const pinch = Gesture.Pinch()
    .onChange((event) => {
      const nextScale = clamp(scale.get() * event.scaleChange, 1, MAX_SCALE);
      const ratio = nextScale / scale.get();
      const focalX = event.focalX - viewport.width / 2;
      const focalY = event.focalY - viewport.height / 2;
      offsetX.set(focalX + (offsetX.get() - focalX) * ratio);
      offsetY.set(focalY + (offsetY.get() - focalY) * ratio);
      scale.set(nextScale);
    })
    .onEnd(() => animateTo(scale.get(), offsetX.get(), offsetY.get()));

  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange((event) => {
      offsetX.set(offsetX.get() + event.changeX);
      offsetY.set(offsetY.get() + event.changeY);
    })
    .onEnd((event, isCompleted) => {
      if (!isCompleted) return;
      if (scale.get() === 1 && Math.abs(event.translationY) > DISMISS_DISTANCE) {
        scheduleOnRN(onDismiss);
      } else {
        animateTo(scale.get(), offsetX.get(), offsetY.get());
      }
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd((event) => toggleZoomAt(event.x - viewport.width / 2, event.y - viewport.height / 2));

  const style = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
    style,
    toggleZoom: () => toggleZoomAt(0, 0),
  };
}
