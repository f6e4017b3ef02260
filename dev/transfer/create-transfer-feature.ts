import { createDeviceArchivePicker } from '@/platform/transfer/device-archive-picker';
import type { TransferServices } from '@/services/transfer-services';

import { createChoice, type DevFeature } from '../dev-control';
import type { FeatureContext } from '../feature-context';
import { BrowserShareService, SAVE_OUTCOMES } from './browser-share-service';

/** The document picker opens a browser's file chooser, so the phone's adapter serves here too. */
export function createTransferFeature({ fileStore }: FeatureContext): DevFeature<TransferServices> {
  const shareService = new BrowserShareService(fileStore);
  return {
    title: 'Export',
    services: { shareService, archivePicker: createDeviceArchivePicker(fileStore) },
    controls: [createChoice('Save to a folder', shareService, 'saveOutcome', SAVE_OUTCOMES)],
  };
}
