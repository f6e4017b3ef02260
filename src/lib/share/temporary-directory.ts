import type { Library } from '@/lib/library';
import { TEMPORARY_DIRECTORY } from '@/lib/media/media-files';

/** A receiving app may open a shared file well after the share sheet has closed. */
export const SHARED_FILE_LIFETIME_MS = 10 * 60_000;

export function createTemporaryDirectoryPath(library: Library): string {
  return `${TEMPORARY_DIRECTORY}/${library.createId()}`;
}

/** Never rejects, because the next launch removes whatever is left. */
export function deleteTemporaryDirectory(library: Library, directory: string): Promise<void> {
  return library.fileStore.deleteDirectory(directory).catch(() => undefined);
}

export function scheduleSharedDirectoryDeletion(library: Library, directory: string): void {
  setTimeout(() => void deleteTemporaryDirectory(library, directory), SHARED_FILE_LIFETIME_MS);
}
