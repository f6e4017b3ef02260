import appConfig from '../../app.json';
import { createAIFeature } from '../ai/create-ai-feature';
import { createChoice } from '../dev-control';
import type { ControlGroup, DevEnvironment } from '../dev-environment';
import { createLockFeature } from '../lock/create-lock-feature';
import { createRecordingFeature } from '../recording/create-recording-feature';
import { createScanFeature } from '../scan/create-scan-feature';
import { createStoreFeature } from '../store/create-store-feature';
import { createSyncFeature } from '../sync/create-sync-feature';
import { createTransferFeature } from '../transfer/create-transfer-feature';
import { BrowserFileStore } from './browser-file-store';
import { BrowserLifecycle } from './browser-lifecycle';
import { openDeviceStorage } from './device-storage';
import { openBrowserDatabase } from './open-browser-database';
import { DATABASE_STATES, DISK_STATES, type StorageFaults } from './storage-faults';

export async function createBrowserEnvironment(deviceName: string): Promise<DevEnvironment> {
  const storage = await openDeviceStorage(deviceName);
  const faults: StorageFaults = { disk: 'has space', database: 'opens' };
  const { keyValueStore } = storage;
  const fileStore = await BrowserFileStore.open(storage.fileDirectory, faults);
  const appLifecycle = new BrowserLifecycle();

  const context = { fileStore, keyValueStore };
  const ai = createAIFeature(context, () => appLifecycle.emitState('active'));
  const scan = createScanFeature(context);
  const recording = createRecordingFeature(context);
  const lock = createLockFeature();
  const store = createStoreFeature(keyValueStore);
  const sync = createSyncFeature(context);
  const transfer = createTransferFeature(context);
  const { speechRecognizer, ...recordingServices } = recording.services;

  const phone: ControlGroup = {
    title: 'Phone',
    controls: [
      createChoice('Disk', faults, 'disk', DISK_STATES),
      createChoice('Database', faults, 'database', DATABASE_STATES),
      { label: 'Background for 5 s', run: () => appLifecycle.simulateBackground(5_000) },
      { label: 'Background for 61 s', run: () => appLifecycle.simulateBackground(61_000) },
      {
        label: 'Return with the clock set back',
        run: () => appLifecycle.simulateBackground(-3_600_000),
      },
      { label: 'Show app switcher', run: () => appLifecycle.emitState('inactive') },
      { label: 'Return to the app', run: () => appLifecycle.emitState('active') },
      { label: 'Relaunch', run: () => location.reload() },
      { label: 'Reset this device', run: storage.reset },
    ],
  };

  return {
    services: {
      openDatabase: () => openBrowserDatabase(storage.databaseDirectory, faults),
      appVersion: appConfig.expo.version,
      createId: () => crypto.randomUUID(),
      appLifecycle,
      keyValueStore,
      fileStore,
      localAI: { ...ai.services, ...speechRecognizer },
      // A page has no system controls to restyle.
      systemAppearance: { setColorScheme() {} },
      systemSettings: {
        async openAppSettings() {
          alert('A phone opens Settings here. Use the site settings or the dev panel instead.');
          appLifecycle.emitState('active');
        },
      },
      ...scan.services,
      ...recordingServices,
      ...lock.services,
      ...store.services,
      ...sync.services,
      ...transfer.services,
    },
    controlGroups: [phone, ai, scan, recording, lock, store, sync, transfer],
  };
}
