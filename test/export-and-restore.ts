import { exportLibrary } from '@/lib/archive/export-library';
import { openArchive } from '@/lib/archive/open-archive';
import type { TaskOptions } from '@/lib/archive/progress-tracker';
import { restoreArchive } from '@/lib/archive/restore-archive';
import type { Library } from '@/lib/library';

import { createTestLibrary, type TestLibrary } from './create-test-library';
import { createPickedArchive } from './fakes/transfer-fakes';

/** Returns the bytes of each part, and leaves no temporary file. */
export async function exportParts(
  library: Library,
  options?: Parameters<typeof exportLibrary>[1],
): Promise<Uint8Array[]> {
  const { directory, parts } = await exportLibrary(library, options);
  const files = await Promise.all(parts.map(({ path }) => library.fileStore.readBytes(path)));
  await library.fileStore.deleteDirectory(directory);
  return files;
}

export async function exportBytes(library: Library): Promise<Uint8Array> {
  const [bytes] = await exportParts(library);
  return bytes!;
}

export async function restoreBytes(library: Library, bytes: Uint8Array, options?: TaskOptions) {
  const archive = await openArchive(library, createPickedArchive(library.fileStore, bytes));
  try {
    return await restoreArchive(library, archive, options);
  } finally {
    await library.fileStore.deleteDirectory(archive.directory);
  }
}

/** Returns a new library that holds only the export in `bytes`. */
export async function createRestoredLibrary(
  bytes: Uint8Array,
  getCurrentTime?: () => number,
): Promise<TestLibrary> {
  const library = await createTestLibrary({ getCurrentTime });
  await restoreBytes(library, bytes);
  return library;
}
