import { deviceCipher } from '@/platform/sync/device-cipher';
import type { SyncServices } from '@/services/sync-services';

import { createChoice, type DevFeature } from '../dev-control';
import type { FeatureContext } from '../feature-context';
import { browserCloudBackend } from './browser-cloud-backend';
import { addCompetingMarker, addDamagedObject, addNewerObject, emptyCloud } from './cloud-faults';
import { CLOUD_ACCOUNTS, CLOUD_CONDITIONS, FakeCloudStorage } from './fake-cloud-storage';
import { createFakeKeyStore } from './fake-key-store';

export function createSyncFeature({ keyValueStore }: FeatureContext): DevFeature<SyncServices> {
  const cloudStorage = new FakeCloudStorage(browserCloudBackend);
  return {
    title: 'Sync',
    // expo-crypto runs on Web Crypto in a browser, so the encryption is real.
    services: { cloudStorage, cipher: deviceCipher, keyStore: createFakeKeyStore(keyValueStore) },
    controls: [
      createChoice('Cloud', cloudStorage, 'condition', CLOUD_CONDITIONS),
      createChoice('Cloud account', cloudStorage, 'account', CLOUD_ACCOUNTS),
      createChoice('Cloud provider', cloudStorage, 'provider', ['iCloud', 'googleDrive']),
      { label: 'Add a damaged object', run: () => addDamagedObject(cloudStorage) },
      { label: 'Add a newer object', run: () => addNewerObject(cloudStorage) },
      { label: 'Add a competing key', run: () => addCompetingMarker(cloudStorage) },
      { label: 'Empty the cloud', run: () => emptyCloud(cloudStorage) },
    ],
  };
}
