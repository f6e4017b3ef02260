import dayjs from 'dayjs';

import { getMediaPaths } from '@/lib/items/item-content';
import type { Library } from '@/lib/library';
import { runWithReservedFiles } from '@/lib/media/media-files';
import {
  createTemporaryDirectoryPath,
  deleteTemporaryDirectory,
} from '@/lib/share/temporary-directory';
import type { NewFileEntry } from '@/lib/zip/zip-writer';
import type { FileStore } from '@/services/file-store';

import { PART_LIMITS, sumItemCounts, type PartLimits } from './archive-format';
import { requireFreeSpace } from './free-space';
import { measureLibrary } from './measure-library';
import { encodeItem, PartWriter, type EncodedItem } from './part-writer';
import { ITEM_WORK_BYTES, ProgressTracker, type TaskOptions } from './progress-tracker';
import { readItemSnapshot, type ItemSnapshot } from './read-records';

export interface ExportPart {
  path: string;
  name: string;
  size: number;
}

export interface ExportResult {
  /** The temporary directory that holds the parts. The caller deletes it. */
  directory: string;
  exportedAt: number;
  parts: ExportPart[];
  /** Page images and recordings that an item names and the phone no longer has. */
  missingFileCount: number;
}

interface ExportOptions extends TaskOptions {
  partLimits?: PartLimits;
}

/** Android finds no media type for a name that has spaces. */
function getPartName(exportedAt: number, partNumber: number, partCount: number): string {
  const suffix = partCount > 1 ? `-part-${partNumber}-of-${partCount}` : '';
  return `Sheaf-${dayjs(exportedAt).format('YYYY-MM-DD-HHmmss')}${suffix}.zip`;
}

/** A lost file is recorded and left out, so that it cannot block the export of everything else. */
async function encodeSnapshot(
  fileStore: FileStore,
  { record, detail }: ItemSnapshot,
  allMissingPaths: Set<string>,
): Promise<EncodedItem> {
  const mediaFiles: NewFileEntry[] = [];
  const missingMediaPaths: string[] = [];
  for (const path of getMediaPaths(detail)) {
    const size = await fileStore.getSize(path);
    if (size === null) missingMediaPaths.push(path);
    else mediaFiles.push({ name: path, sourcePath: path, size, modifiedAt: detail.createdAt });
  }
  for (const path of missingMediaPaths) allMissingPaths.add(path);
  return encodeItem({ ...record, missingMediaPaths }, detail, mediaFiles);
}

async function writeParts(
  library: Library,
  directory: string,
  partLimits: PartLimits,
  tracker: ProgressTracker,
): Promise<ExportResult> {
  const { database, fileStore } = library;
  const exportedAt = library.getCurrentTime();
  const missingPaths = new Set<string>();
  const writers: PartWriter[] = [];

  async function startPart(): Promise<PartWriter> {
    const writer = new PartWriter(library, `${directory}/${writers.length}.partial`, exportedAt);
    writers.push(writer);
    await writer.addSharedRecords();
    return writer;
  }

  let writer = await startPart();
  const rows = await database.query<{ id: string }>('SELECT id FROM items ORDER BY created_at, id');
  for (const { id } of rows) {
    // Sync can delete an item at any time: before this read, or while its files are copied.
    const snapshot = await database.runTransaction((executor) => readItemSnapshot(executor, id));
    if (!snapshot) continue;
    await runWithReservedFiles(library, getMediaPaths(snapshot.detail), async () => {
      const item = await encodeSnapshot(fileStore, snapshot, missingPaths);
      if (!writer.canAddItem(item, partLimits)) writer = await startPart();
      await writer.addItem(item, tracker);
    });
    await tracker.advance(ITEM_WORK_BYTES);
  }

  const parts: ExportPart[] = [];
  for (const [index, partWriter] of writers.entries()) {
    const name = getPartName(exportedAt, index + 1, writers.length);
    const path = `${directory}/${name}`;
    await partWriter.finish(index + 1, writers.length);
    await fileStore.moveFile(partWriter.path, path);
    parts.push({ path, name, size: partWriter.size });
  }
  return { directory, exportedAt, parts, missingFileCount: missingPaths.size };
}

/** Writes the whole library to temporary ZIP files. A failure or a cancellation leaves none. */
export async function exportLibrary(
  library: Library,
  { partLimits = PART_LIMITS, ...options }: ExportOptions = {},
): Promise<ExportResult> {
  const { itemCounts, mediaSize, exportSize } = await measureLibrary(library, options.signal);
  await requireFreeSpace(library.fileStore, exportSize);

  const totalWork = mediaSize + sumItemCounts(itemCounts) * ITEM_WORK_BYTES;
  const directory = createTemporaryDirectoryPath(library);
  try {
    return await writeParts(
      library,
      directory,
      partLimits,
      new ProgressTracker(totalWork, options),
    );
  } catch (error) {
    await deleteTemporaryDirectory(library, directory);
    throw error;
  }
}
