import type { FileStore } from '@/services/file-store';
import type { SyncServices } from '@/services/sync-services';

export function createSyncServices(_fileStore: FileStore): SyncServices {
  return {};
}
