import type { FileStore } from '@/services/file-store';
import type { TransferServices } from '@/services/transfer-services';

export function createTransferServices(_fileStore: FileStore): TransferServices {
  return {};
}
