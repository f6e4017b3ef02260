import { Platform } from 'react-native';

import type { FileStore } from '@/services/file-store';
import type { SyncServices } from '@/services/sync-services';

import { authorize, clearToken } from '../../../modules/drive-authorization';
import { deviceCipher } from './device-cipher';
import { deviceKeyStore } from './device-key-store';
import { DriveStorage } from './drive-storage';
import { ICloudStorage } from './icloud-storage';

const DRIVE_BASE_URL = 'https://www.googleapis.com';

export function createSyncServices(fileStore: FileStore): SyncServices {
  const cloudStorage =
    Platform.OS === 'ios'
      ? new ICloudStorage(fileStore)
      : new DriveStorage({ baseUrl: DRIVE_BASE_URL, authorize, clearToken });
  return { cloudStorage, cipher: deviceCipher, keyStore: deviceKeyStore };
}
