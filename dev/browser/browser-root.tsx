import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

import { App } from '@/app';

import type { DevSession } from '../dev-session';
import { DevPanelOverlay } from '../panel/dev-panel-overlay';
import { PANEL_COLORS } from '../panel/panel-colors';

interface BrowserRootProps {
  session: DevSession;
  hasPanelButton: boolean;
}

/** The panel's button sits in the status bar, where the app has no controls. */
export function BrowserRoot({ session, hasPanelButton }: BrowserRootProps): ReactElement {
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  return (
    <>
      <App services={session.environment.services} onReady={session.setRuntime} />
      {hasPanelButton && (
        <Pressable
          role="button"
          aria-label="Open the dev panel"
          style={styles.button}
          onPress={() => setIsPanelOpen(true)}
        >
          <Text style={styles.label}>Dev</Text>
        </Pressable>
      )}
      {isPanelOpen && <DevPanelOverlay session={session} onClose={() => setIsPanelOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: 0,
    right: 24,
    paddingHorizontal: 16,
    paddingVertical: 3,
    borderBottomLeftRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: PANEL_COLORS.control,
  },
  label: { color: PANEL_COLORS.text, fontSize: 12, lineHeight: 14, fontWeight: '600' },
});
