import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useTheme } from '@/hooks/use-theme';

interface ScreenBodyProps {
  children: ReactNode;
  /** Buttons that stay at the bottom, above the keyboard and the home bar. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The scrolling content of a stack screen, within the gutters. It keeps the focused input in view. */
export function ScreenBody({ children, footer, contentStyle }: ScreenBodyProps): ReactElement {
  const { colors } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.lg);
  const [footerHeight, setFooterHeight] = useState(0);
  // At large text a footer can be taller than the screen, so it scrolls with the content.
  const isFooterPinned = !useIsLargeText() && Boolean(footer);

  return (
    <View style={styles.fill}>
      <KeyboardAwareScrollView
        bottomOffset={(isFooterPinned ? footerHeight : 0) + SPACING.lg}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.scroll, !isFooterPinned && { paddingBottom }]}
      >
        <View style={[styles.content, contentStyle]}>{children}</View>
        {!isFooterPinned && footer && (
          <View style={[styles.footer, styles.inlineFooter]}>{footer}</View>
        )}
      </KeyboardAwareScrollView>
      {isFooterPinned && (
        <KeyboardStickyView
          // The keyboard covers the home bar, so the padding for it goes behind the keyboard.
          offset={{ opened: paddingBottom - SPACING.sm }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom, backgroundColor: colors.background }]}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scroll: { flexGrow: 1, paddingBottom: SPACING.lg },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: GUTTER, paddingTop: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: SPACING.sm },
  inlineFooter: { paddingTop: SPACING.xxl },
});
