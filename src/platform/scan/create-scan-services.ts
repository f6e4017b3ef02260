import type { FileStore } from '@/services/file-store';
import type { ScanServices } from '@/services/scan-services';

export function createScanServices(_fileStore: FileStore): ScanServices {
  return {};
}
