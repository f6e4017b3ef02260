import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { PANEL_COLORS } from '../panel/panel-colors';

interface LaunchErrorProps {
  message: string;
}

export function LaunchError({ message }: LaunchErrorProps): ReactElement {
  return (
    <View role="alert" style={styles.root}>
      <Text style={styles.title}>Sheaf cannot start in this tab</Text>
      <Text style={styles.message}>{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  root: {
    flex: 1,
    justifyContent: 'center',
    gap: 12,
    padding: 32,
    backgroundColor: PANEL_COLORS.background,
  },
  title: { color: PANEL_COLORS.text, fontSize: 20, fontWeight: '700' },
  message: { color: PANEL_COLORS.secondaryText, fontSize: 16, lineHeight: 24 },
});
