import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { PageImage } from '@/components/molecules/page-image';
import { MOTION } from '@/constants/theme';

import { clampZoom, getMaxOffset, scaleZoom, type Size, type Zoom } from './zoom';

const DOUBLE_TAP_SCALE = 2.5;
const TIMING = { duration: MOTION.durationMs.normal };

interface ZoomablePageProps {
  uri: string;
  label: string;
  pageSize: Size;
  viewport: Size;
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
}

export function ZoomablePage({
  uri,
  label,
  pageSize,
  viewport,
  isZoomed,
  onZoomChange,
}: ZoomablePageProps): ReactElement {
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  useEffect(() => {
    if (isZoomed) return;
    scale.set(withTiming(1, TIMING));
    x.set(withTiming(0, TIMING));
    y.set(withTiming(0, TIMING));
  }, [isZoomed, scale, x, y]);

  function getZoom(): Zoom {
    'worklet';
    return { scale: scale.get(), x: x.get(), y: y.get() };
  }

  function setZoom(zoom: Zoom, isAnimated: boolean): void {
    'worklet';
    const target = clampZoom(zoom, pageSize, viewport);
    scale.set(isAnimated ? withTiming(target.scale, TIMING) : target.scale);
    x.set(isAnimated ? withTiming(target.x, TIMING) : target.x);
    y.set(isAnimated ? withTiming(target.y, TIMING) : target.y);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) =>
      setZoom(scaleZoom(getZoom(), scaleChange, { x: focalX, y: focalY }, viewport), false),
    )
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      setZoom({ scale: scale.get(), x: x.get() + changeX, y: y.get() + changeY }, false),
    )
    .onEnd(({ velocityX, velocityY }) => {
      const maxOffset = getMaxOffset(scale.get(), pageSize, viewport);
      x.set(withDecay({ velocity: velocityX, clamp: [-maxOffset.x, maxOffset.x] }));
      y.set(withDecay({ velocity: velocityY, clamp: [-maxOffset.y, maxOffset.y] }));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd((event) => {
      const zoom = scaleZoom(getZoom(), scale.get() > 1 ? 0 : DOUBLE_TAP_SCALE, event, viewport);
      setZoom(zoom, true);
      scheduleOnRN(onZoomChange, zoom.scale > 1);
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));

  return (
    // The race keeps two quick pans from counting as a double tap.
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan), doubleTap)}>
      <View accessible role="img" aria-label={label} style={[styles.viewport, viewport]}>
        <Animated.View style={[styles.page, zoomStyle]}>
          <PageImage uri={uri} variant="full" style={viewport} />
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
