import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import type { DevSession } from '../dev-session';
import { DevPanel } from './dev-panel';
import { PanelButton } from './panel-button';
import { PANEL_COLORS } from './panel-colors';

interface DevPanelOverlayProps {
  session: DevSession;
  onClose(): void;
}

/** Covers the app with the panel, on a screen that has no room beside it. */
export function DevPanelOverlay({ session, onClose }: DevPanelOverlayProps): ReactElement {
  return (
    <SafeAreaProvider style={StyleSheet.absoluteFill}>
      <SafeAreaView style={styles.overlay}>
        <DevPanel session={session} />
        <View style={styles.footer}>
          <PanelButton label="Close the panel" onPress={onClose} />
        </View>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, backgroundColor: PANEL_COLORS.background },
  footer: { alignItems: 'flex-end', paddingHorizontal: 16, paddingVertical: 8 },
});
