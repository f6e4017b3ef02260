import { requireFreeSpace } from '@/lib/archive/free-space';
import { runWithReservedFiles } from '@/lib/media/media-files';
import type { FileStore } from '@/services/file-store';

import {
  deriveMediaObjectId,
  deriveUploadId,
  getSegmentCount,
  SEGMENT_BYTE_COUNT,
} from './object-names';
import type { SyncRun } from './sync-run';

/** Media of items that have not arrived whole. It outlives a launch, so downloads resume. */
export const DOWNLOAD_DIRECTORY = 'sync-downloads';

function getDownloadPath(path: string): string {
  return `${DOWNLOAD_DIRECTORY}/${deriveMediaObjectId(path)}`;
}

export async function findMissingFiles(
  fileStore: FileStore,
  paths: readonly string[],
): Promise<string[]> {
  const sizes = await Promise.all(paths.map((path) => fileStore.getSize(path)));
  return paths.filter((_path, index) => sizes[index] === null);
}

/** Uploads the segments that the cloud lacks. Returns false when the file is in neither place. */
export async function uploadMedia(run: SyncRun, path: string): Promise<boolean> {
  const { library, objects, deviceId } = run;
  const objectId = deriveMediaObjectId(path);
  if (objects.hasObject(objectId)) return true;
  const byteCount = await library.fileStore.getSize(path);
  if (byteCount === null) return false;

  const uploadId = deriveUploadId(deviceId);
  const count = getSegmentCount(byteCount);
  for (let index = 0; index < count; index += 1) {
    const range = { offset: index * SEGMENT_BYTE_COUNT, length: SEGMENT_BYTE_COUNT };
    await objects.writeSegment({ objectId, uploadId, index, count }, () =>
      library.fileStore.readBytes(path, range),
    );
  }
  return true;
}

/** Returns true once the whole file is in the download directory. */
async function downloadFile({ library, objects }: SyncRun, path: string): Promise<boolean> {
  const { fileStore } = library;
  const downloadPath = getDownloadPath(path);
  if ((await fileStore.getSize(downloadPath)) !== null) return true;
  const segments = objects.findUpload(deriveMediaObjectId(path));
  if (!segments) return false;

  const partialPath = `${downloadPath}.partial`;
  const byteCount = (await fileStore.getSize(partialPath)) ?? 0;
  // A kill during an append can leave part of a segment.
  const isResumable = byteCount % SEGMENT_BYTE_COUNT === 0;
  if (!isResumable) await fileStore.deleteFile(partialPath);

  const missingSegments = segments.slice(isResumable ? byteCount / SEGMENT_BYTE_COUNT : 0);
  await requireFreeSpace(fileStore, missingSegments.length * SEGMENT_BYTE_COUNT);
  const isComplete = await objects.readSegments(missingSegments, (bytes) =>
    fileStore.appendBytes(partialPath, bytes),
  );
  if (isComplete) await fileStore.moveFile(partialPath, downloadPath);
  return isComplete;
}

/** Puts all of `paths` in the media directory and returns true, or none. The caller reserves them. */
export async function downloadMedia(run: SyncRun, paths: readonly string[]): Promise<boolean> {
  const { fileStore } = run.library;
  const missingPaths = await findMissingFiles(fileStore, [...new Set(paths)]);

  // Every file is requested, because iCloud starts to fetch an object when it is first read.
  let isComplete = true;
  for (const path of missingPaths) isComplete = (await downloadFile(run, path)) && isComplete;
  if (!isComplete) return false;

  for (const path of missingPaths) await fileStore.moveFile(getDownloadPath(path), path);
  return true;
}

export async function markMediaMissing(
  { library }: SyncRun,
  paths: readonly string[],
): Promise<void> {
  if (paths.length === 0) return;
  await library.database.run(
    'INSERT OR IGNORE INTO sync_missing_media SELECT value FROM json_each(?)',
    [JSON.stringify(paths)],
  );
}

/** Completes the items that were merged without some of their files. */
export async function downloadMissingMedia(run: SyncRun): Promise<void> {
  const { library, listener } = run;
  await library.database.run(
    `DELETE FROM sync_missing_media WHERE path NOT IN (SELECT image_path FROM pages)
       AND path NOT IN (SELECT file_path FROM audio_clips)`,
  );
  const rows = await library.database.query<{ path: string }>(
    'SELECT path FROM sync_missing_media',
  );
  for (const { path } of rows) {
    if (!(await runWithReservedFiles(library, [path], () => downloadMedia(run, [path])))) continue;
    await library.database.run('DELETE FROM sync_missing_media WHERE path = ?', [path]);
    listener.onLibraryChange();
  }
}
