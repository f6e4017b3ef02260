import type { CacheFiles } from './cache-files';
import type { Camera } from './camera';
import type { ImageProcessor } from './image-processor';
import type { ImportPicker } from './import-picker';
import type { ShareInbox } from './share-inbox';

export interface ScanServices {
  cacheFiles: CacheFiles;
  camera: Camera;
  imageProcessor: ImageProcessor;
  importPicker: ImportPicker;
  shareInbox: ShareInbox;
}
