import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/atoms/app-text';
import { FadeIn } from '@/components/atoms/fade-in';
import { FLOATING_SHADOW, GUTTER, RADII, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';

/** Sits below the header, where neither the keyboard nor a floating control can cover it. */
export function Toast({ message }: { message: string }): ReactElement {
  const { colors } = useTheme();
  const top = useSafeAreaInsets().top + 60;
  useAnnouncement(message);

  return (
    <FadeIn role="alert" style={[styles.toast, { top, backgroundColor: colors.primary }]}>
      <AppText variant="label" color="onPrimary" isCentered>
        {message}
      </AppText>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
});
