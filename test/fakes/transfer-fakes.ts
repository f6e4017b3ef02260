import type { FileStore } from '@/services/file-store';

export function createTransferFakes(_fileStore: FileStore) {
  return {};
}
