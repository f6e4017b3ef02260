import { ARCHIVE_ERROR_CODES, type ArchiveErrorCode } from '@/lib/archive/archive-reader';
import { getErrorCode } from '@/services/coded-error';

/** Returns the code of an error whose cause is the file itself. */
export function getRefusalCode(error: unknown): ArchiveErrorCode | undefined {
  return ARCHIVE_ERROR_CODES.find((code) => code === getErrorCode(error));
}
