import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';
import { Platform } from 'react-native';

/** Each root loads only on its own platform: device adapters throw on import in a browser. */
async function loadRoot(): Promise<ReactElement> {
  if (Platform.OS === 'web') {
    const { loadBrowserRoot } = await import('./browser/load-browser-root');
    return loadBrowserRoot();
  }
  const { loadPhoneRoot } = await import('./phone/load-phone-root');
  return loadPhoneRoot();
}

const rootPromise = loadRoot();

function PlatformRoot(): ReactElement {
  return use(rootPromise);
}

function DevRoot(): ReactElement {
  return (
    <Suspense>
      <PlatformRoot />
    </Suspense>
  );
}

registerRootComponent(DevRoot);
