import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Easing, Keyboard, StyleSheet, View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import { Modalize } from 'react-native-modalize';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DOUBLE_TAP_INTERVAL_MS, MOTION, RADII, SPACING } from '@/constants/theme';
import { useIsCovered } from '@/hooks/use-is-covered';
import { useTheme } from '@/hooks/use-theme';

interface BottomSheetProps {
  isOpen: boolean;
  /** The user dragged the sheet down, tapped outside it or pressed Back. Set `isOpen` to false. */
  onDismiss(): void;
  /** The closing animation has ended. */
  onClosed?(): void;
  children: ReactNode;
}

/** Modalize's own avoidance misses a keyboard that was already open when the sheet mounted. */
function KeyboardSpacer(): ReactElement {
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({ height: Math.abs(keyboardOffset.get()) }));
  return <Animated.View style={style} />;
}

/** Covers its parent, so it is mounted at the root. Screens open one with `useOverlays`. */
export function BottomSheet({
  isOpen,
  onDismiss,
  onClosed,
  children,
}: BottomSheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isCovered = useIsCovered();
  const modalize = useRef<Modalize>(null);
  const isShown = useRef(false);
  const duration = useReducedMotion() ? 0 : MOTION.durationMs.normal;
  const animation = { timing: { duration, easing: Easing.bezier(...MOTION.bezier) } };

  useEffect(() => {
    // A sheet that opened under the lock would take Android's Back and close unseen.
    if (isOpen === isShown.current || (isOpen && isCovered)) return;
    isShown.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) modalize.current?.open();
    else modalize.current?.close();
  }, [isOpen, isCovered]);

  // The second tap of a double tap would close the sheet, or press what slides under the finger.
  const [acceptsTaps, setAcceptsTaps] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setAcceptsTaps(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  function handleClose(): void {
    if (!isShown.current) return;
    isShown.current = false;
    Keyboard.dismiss();
    onDismiss();
  }

  return (
    <View
      // A flattened view would lose the escape gesture.
      collapsable={false}
      accessibilityViewIsModal={isOpen}
      aria-hidden={!isOpen}
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, { pointerEvents: isOpen ? 'auto' : 'none' }]}
    >
      <Modalize
        ref={modalize}
        adjustToContentHeight
        disableScrollIfPossible={false}
        avoidKeyboardLikeIOS={false}
        FooterComponent={<KeyboardSpacer />}
        closeOnOverlayTap={acceptsTaps}
        handlePosition="inside"
        modalTopOffset={insets.top}
        openAnimationConfig={animation}
        closeAnimationConfig={animation}
        onClose={handleClose}
        onClosed={onClosed}
        scrollViewProps={{ keyboardShouldPersistTaps: 'handled', alwaysBounceVertical: false }}
        modalStyle={[styles.sheet, { backgroundColor: colors.surface }]}
        handleStyle={[styles.handle, { backgroundColor: colors.track }]}
        overlayStyle={{ backgroundColor: colors.scrim }}
      >
        <View
          style={[
            styles.content,
            {
              paddingBottom: Math.max(insets.bottom, SPACING.xl),
              pointerEvents: acceptsTaps ? 'auto' : 'none',
            },
          ]}
        >
          {children}
        </View>
      </Modalize>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    overflow: 'hidden',
  },
  handle: { width: 36, height: 4 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingTop: SPACING.xxxl },
});
