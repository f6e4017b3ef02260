import type { FileStore } from '@/services/file-store';
import type { TransferServices } from '@/services/transfer-services';

import { createDeviceArchivePicker } from './device-archive-picker';
import { createDeviceShareService } from './device-share-service';

export function createTransferServices(fileStore: FileStore): TransferServices {
  return {
    shareService: createDeviceShareService(fileStore),
    archivePicker: createDeviceArchivePicker(fileStore),
  };
}
