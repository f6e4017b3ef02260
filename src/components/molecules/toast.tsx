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
const CONTROLS_CLEARANCE = 180;
const LARGE_TEXT_CONTROLS_CLEARANCE = 200;
/** Clears a footer's button, or the composer above the keyboard. */
const BUTTON_CLEARANCE = 80;

interface ToastProps {
  message: string;
  /** The screen has tabs or capture controls at its bottom. */
  hasBottomControls: boolean;
}

export function Toast({ message, hasBottomControls }: ToastProps): ReactElement {
  const { colors } = useTheme();
  const controlsClearance = useIsLargeText() ? LARGE_TEXT_CONTROLS_CLEARANCE : CONTROLS_CLEARANCE;
  const bottom =
    useSafeAreaInsets().bottom + (hasBottomControls ? controlsClearance : BUTTON_CLEARANCE);
  useAnnouncement(message);

  return (
    <KeyboardStickyView
      offset={{ opened: bottom - BUTTON_CLEARANCE }}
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
