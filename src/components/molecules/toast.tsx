import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/atoms/app-text';
import { FadeIn } from '@/components/atoms/fade-in';
import { FLOATING_SHADOW, GUTTER, RADII, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useTheme } from '@/hooks/use-theme';

/** Clears the tallest stack of bottom controls: Home's tab bar, banner and capture bar. */
const BOTTOM_CLEARANCE = 180;
const LARGE_TEXT_BOTTOM_CLEARANCE = 200;
/** Clears a button or the composer above the keyboard. */
const KEYBOARD_CLEARANCE = 80;

export function Toast({ message }: { message: string }): ReactElement {
  const { colors } = useTheme();
  const clearance = useIsLargeText() ? LARGE_TEXT_BOTTOM_CLEARANCE : BOTTOM_CLEARANCE;
  const bottom = useSafeAreaInsets().bottom + clearance;
  useAnnouncement(message);

  return (
    <KeyboardStickyView
      offset={{ opened: bottom - KEYBOARD_CLEARANCE }}
      style={[styles.container, { bottom }]}
    >
      <FadeIn role="alert" style={[styles.toast, { backgroundColor: colors.primary }]}>
        <AppText variant="label" color="onPrimary" isCentered>
          {message}
        </AppText>
      </FadeIn>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    boxShadow: FLOATING_SHADOW,
  },
});
