import { deviceImageProcessor } from '@/platform/scan/device-image-processor';
import { deviceImportPicker } from '@/platform/scan/device-import-picker';
import type { ScanServices } from '@/services/scan-services';
import type { Services } from '@/services/services';

import { createChoice, type DevFeature } from '../dev-control';
import type { FeatureContext } from '../feature-context';
import { CAMERA_MODES, createBrowserCamera } from './browser-camera';
import { createBrowserPdfRenderer } from './browser-pdf-renderer';
import { FakeShareInbox } from './fake-share-inbox';

const SAMPLE_SHARED_TEXT = 'Agenda for the quarterly planning day\nhttps://example.com/agenda';

/** The image manipulator and both pickers run in a browser, so the phone's adapters serve here too. */
export function createScanFeature({
  fileStore,
}: FeatureContext): DevFeature<ScanServices & Pick<Services, 'pdfRenderer'>> {
  const camera = createBrowserCamera();
  const shareInbox = new FakeShareInbox();

  return {
    title: 'Scan',
    services: {
      cacheFiles: { deleteFile: async (uri) => URL.revokeObjectURL(uri) },
      camera,
      imageProcessor: deviceImageProcessor,
      importPicker: deviceImportPicker,
      pdfRenderer: createBrowserPdfRenderer(fileStore),
      shareInbox,
    },
    controls: [
      createChoice('Camera', camera, 'mode', CAMERA_MODES),
      {
        label: 'Share text into Sheaf',
        run: () => shareInbox.deliverShare({ texts: [SAMPLE_SHARED_TEXT] }),
      },
      {
        label: 'Share files into Sheaf',
        run: async () => shareInbox.deliverShare({ files: await deviceImportPicker.pickFiles() }),
      },
    ],
  };
}
