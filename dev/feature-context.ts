import type { FileStore } from '@/services/file-store';
import type { KeyValueStore } from '@/services/key-value-store';

/** What each feature's stand-ins are built on. */
export interface FeatureContext {
  fileStore: FileStore;
  keyValueStore: KeyValueStore;
}
