import AsyncStorage from '@react-native-async-storage/async-storage';
import { nativeApplicationVersion } from 'expo-application';
import { randomUUID } from 'expo-crypto';
import { Appearance, Linking } from 'react-native';

import type { Services } from '@/services/services';

import { deviceBilling } from './device-billing';
import { deviceLifecycle } from './device-lifecycle';
import { createPdfRenderer } from './device-pdf-renderer';
import { HouseAdService } from './house-ad-service';
import { deviceEmbedder } from './local-ai/device-embedder';
import { deviceLanguageModel } from './local-ai/device-language-model';
import { createTextRecognizer } from './local-ai/device-text-recognizer';
import { deviceAppSwitcherCover } from './lock/device-app-switcher-cover';
import { deviceAuthenticator } from './lock/device-authenticator';
import { createRecordingServices } from './recording/create-recording-services';
import { createScanServices } from './scan/create-scan-services';
import { deviceFileStore } from './storage/device-file-store';
import { openDatabase } from './storage/open-database';
import { createSyncServices } from './sync/create-sync-services';
import { createTransferServices } from './transfer/create-transfer-services';

export function createDeviceServices(): Services {
  const { speechRecognizer, ...recordingServices } = createRecordingServices(deviceFileStore);
  return {
    ...recordingServices,
    ...createScanServices(),
    ...createSyncServices(deviceFileStore),
    ...createTransferServices(deviceFileStore),
    openDatabase,
    createId: randomUUID,
    appVersion: nativeApplicationVersion ?? '',
    appLifecycle: deviceLifecycle,
    keyValueStore: AsyncStorage,
    fileStore: deviceFileStore,
    localAI: {
      ...deviceLanguageModel,
      ...deviceEmbedder,
      ...createTextRecognizer(deviceFileStore),
      ...speechRecognizer,
    },
    authenticator: deviceAuthenticator,
    appSwitcherCover: deviceAppSwitcherCover,
    ads: new HouseAdService(),
    billing: deviceBilling,
    pdfRenderer: createPdfRenderer(deviceFileStore),
    systemAppearance: Appearance,
    systemSettings: { openAppSettings: () => Linking.openSettings() },
  };
}
