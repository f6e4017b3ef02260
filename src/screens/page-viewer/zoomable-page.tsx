import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { PageImage } from '@/components/molecules/page-image';
import { MOTION } from '@/constants/theme';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const INITIAL_ZOOM = { scale: 1, x: 0, y: 0 };

interface ZoomablePageProps {
  uri: string;
  label: string;
  width: number;
  height: number;
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
}

export function ZoomablePage({
  uri,
  label,
  width,
  height,
  isZoomed,
  onZoomChange,
}: ZoomablePageProps): ReactElement {
  const zoom = useSharedValue(INITIAL_ZOOM);

  useEffect(() => {
    if (!isZoomed) zoom.set(withTiming(INITIAL_ZOOM, { duration: MOTION.durationMs.normal }));
  }, [isZoomed, zoom]);

  /** Scales about the point (`focalX`, `focalY`), moves by the deltas, and keeps the page in view. */
  function getNextZoom(
    factor: number,
    focalX: number,
    focalY: number,
    deltaX = 0,
    deltaY = 0,
  ): typeof INITIAL_ZOOM {
    'worklet';
    const current = zoom.get();
    const scale = clamp(current.scale * factor, 1, MAX_SCALE);
    const ratio = scale / current.scale;
    const maxX = (width * (scale - 1)) / 2;
    const maxY = (height * (scale - 1)) / 2;
    return {
      scale,
      x: clamp(current.x * ratio + (focalX - width / 2) * (1 - ratio) + deltaX, -maxX, maxX),
      y: clamp(current.y * ratio + (focalY - height / 2) * (1 - ratio) + deltaY, -maxY, maxY),
    };
  }

  const pinch = Gesture.Pinch()
    .onChange((event) => zoom.set(getNextZoom(event.scaleChange, event.focalX, event.focalY)))
    .onEnd(() => scheduleOnRN(onZoomChange, zoom.get().scale > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange((event) => zoom.set(getNextZoom(1, 0, 0, event.changeX, event.changeY)));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd((event) => {
      const target = getNextZoom(zoom.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE, event.x, event.y);
      zoom.set(withTiming(target, { duration: MOTION.durationMs.normal }));
      scheduleOnRN(onZoomChange, target.scale > 1);
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View accessible role="img" aria-label={label} style={[styles.viewport, { width, height }]}>
        <Animated.View style={[styles.page, zoomStyle]}>
          <PageImage uri={uri} variant="full" style={{ width, height }} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  // The viewport takes every touch, so the image cannot start a drag of its own.
  page: { pointerEvents: 'none' },
});
