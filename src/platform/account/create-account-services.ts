import type { FileStore } from '@/services/file-store';
import type { AccountServices } from '@/services/account-services';

export function createAccountServices(_fileStore: FileStore): AccountServices {
  return {};
}
