import type { FileStore } from '@/services/file-store';

export function createScanFakes(_fileStore: FileStore) {
  return {};
}
