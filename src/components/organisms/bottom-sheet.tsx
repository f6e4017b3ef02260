import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Easing, Keyboard, StyleSheet, View } from 'react-native';
import { Modalize } from 'react-native-modalize';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOTION, RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface BottomSheetProps {
  isOpen: boolean;
  /** The user dragged the sheet down, tapped outside it or pressed Back. Set `isOpen` to false. */
  onDismiss(): void;
  /** The closing animation has ended. */
  onClosed?(): void;
  children: ReactNode;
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
  const modalize = useRef<Modalize>(null);
  const isShown = useRef(false);
  const duration = useReducedMotion() ? 0 : MOTION.durationMs.normal;
  const animation = { timing: { duration, easing: Easing.bezier(...MOTION.bezier) } };

  useEffect(() => {
    if (isOpen === isShown.current) return;
    isShown.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) modalize.current?.open();
    else modalize.current?.close();
  }, [isOpen]);

  function handleClose(): void {
    if (!isShown.current) return;
    isShown.current = false;
    Keyboard.dismiss();
    onDismiss();
  }

  return (
    <View
      aria-modal={isOpen}
      aria-hidden={!isOpen}
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, { pointerEvents: isOpen ? 'auto' : 'none' }]}
    >
      <Modalize
        ref={modalize}
        adjustToContentHeight
        avoidKeyboardLikeIOS
        handlePosition="inside"
        modalTopOffset={insets.top}
        openAnimationConfig={animation}
        closeAnimationConfig={animation}
        onClose={handleClose}
        onClosed={onClosed}
        scrollViewProps={{ keyboardShouldPersistTaps: 'handled' }}
        modalStyle={[styles.sheet, { backgroundColor: colors.surface }]}
        handleStyle={[styles.handle, { backgroundColor: colors.track }]}
        overlayStyle={{ backgroundColor: colors.scrim }}
      >
        <View style={[styles.content, { paddingBottom: Math.max(insets.bottom, SPACING.xl) }]}>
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
