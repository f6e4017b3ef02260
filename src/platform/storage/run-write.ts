import { Paths } from 'expo-file-system';

import { CodedError } from '@/services/coded-error';

/** A failed write with less free space than its size plus this margin counts as a full disk. */
const FULL_DISK_MARGIN_BYTES = 8 * 2 ** 20;

/** Android's free space includes blocks that apps cannot use, but its message is not localised. */
const ENOSPC_MESSAGE = 'No space left on device';

/** Rejects with code `diskFull` when `write` does not fit. expo-file-system has no such code. */
export async function runWrite(
  byteCount: number,
  write: () => Promise<void> | void,
): Promise<void> {
  const message = `A write of ${byteCount} bytes exceeds the free disk space`;
  if (byteCount > Paths.availableDiskSpace) throw new CodedError('diskFull', message);
  try {
    await write();
  } catch (error) {
    const isDiskFull =
      byteCount + FULL_DISK_MARGIN_BYTES > Paths.availableDiskSpace ||
      String(error).includes(ENOSPC_MESSAGE);
    throw isDiskFull ? new CodedError('diskFull', message, { cause: error }) : error;
  }
}
