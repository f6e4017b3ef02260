import type { Library } from '@/lib/library';

/** Page images and audio. A file never changes once it is complete, and rows may share one. */
export const MEDIA_DIRECTORY = 'media';

/** Scratch files, such as a PDF that is being imported or shared. Emptied at each launch. */
export const TEMPORARY_DIRECTORY = 'temporary';

export function createMediaPath(library: Library, extension: string): string {
  return `${MEDIA_DIRECTORY}/${library.createId()}.${extension}`;
}

/** Deletes those of `paths` that no item, draft or writer refers to. */
export async function deleteUnreferencedFiles(
  library: Library,
  paths: readonly string[],
): Promise<void> {
  if (paths.length === 0) return;
  // The transaction keeps a row that names one of the files from being inserted meanwhile.
  await library.database.runTransaction(async (transaction) => {
    const rows = await transaction.query<{ path: string }>(
      `SELECT DISTINCT value AS path FROM json_each(?)
       WHERE value NOT IN (SELECT image_path FROM pages)
         AND value NOT IN (SELECT file_path FROM audio_clips)
         AND value NOT IN (SELECT image_path FROM draft_pages)
         AND value NOT IN (SELECT file_path FROM draft_clips)`,
      [JSON.stringify(paths)],
    );
    for (const { path } of rows) {
      if (!library.reservedPaths.has(path)) await library.fileStore.deleteFile(path);
    }
  });
}

function changeReservations(
  { reservedPaths }: Library,
  paths: readonly string[],
  step: 1 | -1,
): void {
  for (const path of paths) {
    const writerCount = (reservedPaths.get(path) ?? 0) + step;
    if (writerCount > 0) reservedPaths.set(path, writerCount);
    else reservedPaths.delete(path);
  }
}

/**
 * Runs `task`, which writes the files at `paths` and then the rows that name them. The files are
 * safe from orphan removal meanwhile, and those that no row names afterwards are deleted.
 */
export async function runWithReservedFiles<Result>(
  library: Library,
  paths: readonly string[],
  task: () => Promise<Result>,
): Promise<Result> {
  changeReservations(library, paths, 1);
  try {
    return await task();
  } finally {
    changeReservations(library, paths, -1);
    // A failure here must not hide the outcome of `task`; `deleteOrphanFiles` repeats the work.
    await deleteUnreferencedFiles(library, paths).catch(() => undefined);
  }
}

export async function deleteOrphanFiles(library: Library): Promise<void> {
  await deleteUnreferencedFiles(library, await library.fileStore.listFiles(MEDIA_DIRECTORY));
}
