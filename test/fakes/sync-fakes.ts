import type { FileStore } from '@/services/file-store';

export function createSyncFakes(_fileStore: FileStore) {
  return {};
}
