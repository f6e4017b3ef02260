import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

interface UnderlayProps {
  /** Hides `children` from screen readers. */
  hasOverlay: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fills its parent with the content that a sheet or a cover can be shown over. */
export function Underlay({ hasOverlay, style, children }: UnderlayProps): ReactElement {
  return (
    // A flattened view would move its native children each time `hasOverlay` changes.
    <View collapsable={false} aria-hidden={hasOverlay} style={[styles.fill, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
