import { registerDevMenuItems } from 'expo-dev-client';
import { useEffect, useState, type ReactElement } from 'react';

import { App } from '@/app';
import { createDeviceServices } from '@/platform/create-device-services';

import { DevSession } from '../dev-session';
import { DevPanelOverlay } from '../panel/dev-panel-overlay';
import { createStoreFeature } from '../store/create-store-feature';

interface PhoneRootProps {
  session: DevSession;
}

function PhoneRoot({ session }: PhoneRootProps): ReactElement {
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  useEffect(() => {
    void registerDevMenuItems([
      { name: 'Sheaf dev panel', shouldCollapse: true, callback: () => setIsPanelOpen(true) },
    ]);
  }, []);

  return (
    <>
      <App services={session.environment.services} onReady={session.setRuntime} />
      {isPanelOpen && <DevPanelOverlay session={session} onClose={() => setIsPanelOpen(false)} />}
    </>
  );
}

/** Runs the app on the phone's own adapters, with stand-ins for billing and ads only. */
export async function loadPhoneRoot(): Promise<ReactElement> {
  const deviceServices = createDeviceServices();
  const store = createStoreFeature(deviceServices.keyValueStore);
  const session = await DevSession.create({
    services: { ...deviceServices, ...store.services },
    controlGroups: [store],
  });
  return <PhoneRoot session={session} />;
}
