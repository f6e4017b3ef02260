import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, SPACING } from '@/constants/theme';

interface ScreenBodyProps {
  children: ReactNode;
  /** Buttons that stay at the bottom, above the keyboard and the home bar. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The scrolling content of a stack screen, within the gutters. It shrinks for the keyboard. */
export function ScreenBody({ children, footer, contentStyle }: ScreenBodyProps): ReactElement {
  const bottomPadding = { paddingBottom: Math.max(useSafeAreaInsets().bottom, SPACING.lg) };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !footer && bottomPadding, contentStyle]}
      >
        {children}
      </ScrollView>
      {footer && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  footer: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: SPACING.sm },
});
