import type { ScanServices } from '@/services/scan-services';

import { deviceCacheFiles } from './device-cache-files';
import { deviceCamera } from './device-camera';
import { deviceImageProcessor } from './device-image-processor';
import { deviceImportPicker } from './device-import-picker';
import { DeviceShareInbox } from './device-share-inbox';

export function createScanServices(): ScanServices {
  return {
    cacheFiles: deviceCacheFiles,
    camera: deviceCamera,
    imageProcessor: deviceImageProcessor,
    importPicker: deviceImportPicker,
    shareInbox: new DeviceShareInbox(),
  };
}
