import { CodedError } from '@/services/coded-error';
import type { FileStore } from '@/services/file-store';

/** Left free, so that the library can still save and the estimates may be a little low. */
const MARGIN_BYTES = 20_000_000;

export class InsufficientSpaceError extends CodedError<'diskFull'> {
  constructor(readonly missingBytes: number) {
    super('diskFull', `The task needs ${missingBytes} more free bytes`);
  }
}

export async function requireFreeSpace(fileStore: FileStore, byteCount: number): Promise<void> {
  const missingBytes = byteCount + MARGIN_BYTES - (await fileStore.getFreeBytes());
  if (missingBytes > 0) throw new InsufficientSpaceError(missingBytes);
}
