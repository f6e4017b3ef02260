import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { MOTION } from '@/constants/theme';

/** Fades its content in when it mounts. Reanimated skips the fade under reduced motion. */
export function FadeIn({ style, ...props }: ViewProps): ReactElement {
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const easing = Easing.bezier(...MOTION.bezier);
    opacity.set(withTiming(1, { duration: MOTION.durationMs.slow, easing }));
  }, [opacity]);

  return <Animated.View style={[style, fadeStyle]} {...props} />;
}
