import type { ReactElement } from 'react';

import { DevSession } from '../dev-session';
import { DEFAULT_DEVICE_NAME } from '../storage-keys';
import { BrowserRoot } from './browser-root';
import { createBrowserEnvironment } from './create-browser-environment';
import { DesktopFrame } from './desktop-frame';
import { LaunchError } from './launch-error';

const MAX_PHONE_WIDTH = 600;

/** A wide window shows a frame that loads this entry again, at the size of a phone. */
export async function loadBrowserRoot(): Promise<ReactElement> {
  if (window.innerWidth > MAX_PHONE_WIDTH) return <DesktopFrame />;

  const parameters = new URLSearchParams(location.search);
  const deviceName = encodeURIComponent(parameters.get('device') || DEFAULT_DEVICE_NAME);
  try {
    const session = await DevSession.create(await createBrowserEnvironment(deviceName));
    window.devSession = session;
    document.body.classList.add('phone');
    return <BrowserRoot session={session} hasPanelButton={parameters.get('panel') !== 'off'} />;
  } catch (error) {
    return <LaunchError message={error instanceof Error ? error.message : String(error)} />;
  }
}
