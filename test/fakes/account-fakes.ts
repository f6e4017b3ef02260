import type { FileStore } from '@/services/file-store';

export function createAccountFakes(_fileStore: FileStore) {
  return {};
}
