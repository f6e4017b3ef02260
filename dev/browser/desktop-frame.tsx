import { useEffect, useRef, useState, type CSSProperties, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DevSession } from '../dev-session';
import { DevPanel } from '../panel/dev-panel';
import { PANEL_COLORS } from '../panel/panel-colors';

const SESSION_POLL_INTERVAL_MS = 250;

function getAppUrl(): string {
  const url = new URL(location.href);
  url.searchParams.set('panel', 'off');
  return url.href;
}

/** Shows the app in an iframe, whose window has a phone's dimensions, with the panel beside it. */
export function DesktopFrame(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [session, setSession] = useState<DevSession>();

  useEffect(() => {
    // The frame has a new session after each relaunch.
    const timer = setInterval(
      () => setSession(frameRef.current?.contentWindow?.devSession),
      SESSION_POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <View style={styles.desktop}>
      <View style={styles.phone}>
        <iframe ref={frameRef} title="Sheaf" src={getAppUrl()} style={frameStyle} />
        <View style={styles.bezel} />
      </View>
      <View style={styles.panel}>{session && <DevPanel session={session} />}</View>
    </View>
  );
}

const frameStyle: CSSProperties = { width: '100%', height: '100%', border: 0 };

const styles = StyleSheet.create({
  desktop: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 40,
    padding: 20,
    backgroundColor: PANEL_COLORS.desktop,
  },
  phone: { width: 390, height: '100%', maxHeight: 844 },
  // Covers the frame's corners, because Chromium without a GPU clips them only in part.
  bezel: {
    position: 'absolute',
    inset: 0,
    borderRadius: 36,
    boxShadow: `0 0 0 8px ${PANEL_COLORS.background}, 0 0 0 16px ${PANEL_COLORS.desktop}`,
    pointerEvents: 'none',
  },
  panel: {
    flexShrink: 1,
    width: 360,
    height: '100%',
    maxHeight: 844,
    borderRadius: 14,
    overflow: 'hidden',
    backgroundColor: PANEL_COLORS.background,
  },
});
