import { truncateWriteAheadLog } from '@/lib/database/prepare-database';
import type { SqlExecutor } from '@/lib/database/serialized-database';
import { getMediaPaths } from '@/lib/items/item-content';
import type { Library } from '@/lib/library';
import { FileWriter } from '@/lib/media/file-streams';
import { runWithReservedFiles } from '@/lib/media/media-files';
import { readWorkProfile, WORK_PROFILE_FIELDS, writeWorkProfile } from '@/lib/profile/work-profile';
import { deleteTemporaryDirectory } from '@/lib/share/temporary-directory';
import { markRecordChanged } from '@/lib/sync/record-changes';
import type { FileStore } from '@/services/file-store';

import { chatRecordSchema, itemRecordSchema } from './archive-format';
import { requireFreeSpace } from './free-space';
import type { OpenedArchive } from './open-archive';
import { ITEM_WORK_BYTES, ProgressTracker, type TaskOptions } from './progress-tracker';
import { restoreChatMessage } from './restore-chat';
import { listConflictCopyIds, restoreItem, type ItemOutcome } from './restore-item';
import { LabelRestorer } from './restore-labels';

/** Text is stored in its rows, in the search index, and once more of each in the write-ahead log. */
const DATABASE_BYTES_PER_RECORD_BYTE = 5;

/** The number of the export's items that had each outcome. */
export type RestoreResult = Record<ItemOutcome, number>;

function getStagingDirectory(archive: OpenedArchive): string {
  return `${archive.directory}/staged`;
}

/** A media file never changes, so one that is here under the same path is the same file. */
async function listAbsentFiles(
  fileStore: FileStore,
  paths: readonly string[],
  signal?: AbortSignal,
): Promise<string[]> {
  const tracker = new ProgressTracker(paths.length, { signal });
  const absentPaths: string[] = [];
  for (const path of paths) {
    if ((await fileStore.getSize(path)) === null) absentPaths.push(path);
    await tracker.advance(1);
  }
  return absentPaths;
}

async function stageFile(
  fileStore: FileStore,
  archive: OpenedArchive,
  path: string,
  tracker: ProgressTracker,
): Promise<void> {
  const output = new FileWriter(fileStore, `${getStagingDirectory(archive)}/${path}`);
  await archive.reader.extractFile(path, async (chunk) => {
    await output.write(chunk);
    await tracker.advance(chunk.length);
  });
  await output.flush();
}

async function fillEmptyProfileFields(
  transaction: SqlExecutor,
  { libraryRecord, manifest }: OpenedArchive,
): Promise<void> {
  const profile = { ...(await readWorkProfile(transaction)) };
  for (const field of WORK_PROFILE_FIELDS) {
    if (profile[field] || !libraryRecord.profile[field]) continue;
    profile[field] = libraryRecord.profile[field];
    await writeWorkProfile(transaction, profile);
    await markRecordChanged(transaction, 'profile', field, manifest.exportedAt);
  }
}

async function writeRecords(
  transaction: SqlExecutor,
  archive: OpenedArchive,
  currentTime: number,
  tracker: ProgressTracker,
): Promise<RestoreResult> {
  const { reader, libraryRecord, manifest } = archive;
  const labelRestorer = new LabelRestorer(transaction, libraryRecord.labels, manifest.exportedAt);
  await labelRestorer.restoreLabels('category');
  await labelRestorer.restoreLabels('tag');
  await fillEmptyProfileFields(transaction, archive);

  const conflictCopyIds = await listConflictCopyIds(transaction);
  const context = { transaction, labelRestorer, conflictCopyIds, currentTime };
  const result = { added: 0, conflict: 0, existing: 0 };
  for (const name of archive.itemRecordNames) {
    const record = await reader.readRecord(name, itemRecordSchema);
    for (const path of getMediaPaths(record.content)) {
      if (!record.missingMediaPaths.includes(path)) reader.requireEntry(path);
    }
    result[await restoreItem(context, record)] += 1;
    await tracker.advance(ITEM_WORK_BYTES);
  }
  for (const name of archive.chatRecordNames) {
    for (const message of await reader.readRecord(name, chatRecordSchema)) {
      await restoreChatMessage(transaction, message);
      await tracker.advance(0);
    }
  }
  return result;
}

async function stageAndCommit(
  library: Library,
  archive: OpenedArchive,
  mediaPaths: readonly string[],
  options: TaskOptions,
): Promise<RestoreResult> {
  const { database, fileStore } = library;
  const { reader, itemRecordNames, chatRecordNames } = archive;
  const newPaths = await listAbsentFiles(fileStore, mediaPaths, options.signal);
  const mediaSize = reader.sumSizes(newPaths);
  const recordSize = reader.sumSizes([...itemRecordNames, ...chatRecordNames]);
  await requireFreeSpace(fileStore, mediaSize + recordSize * DATABASE_BYTES_PER_RECORD_BYTE);

  const tracker = new ProgressTracker(
    mediaSize + itemRecordNames.length * ITEM_WORK_BYTES,
    options,
  );
  for (const path of newPaths) await stageFile(fileStore, archive, path, tracker);

  return database.runTransaction(async (transaction) => {
    const result = await writeRecords(transaction, archive, library.getCurrentTime(), tracker);
    for (const path of newPaths) {
      await fileStore.moveFile(`${getStagingDirectory(archive)}/${path}`, path);
      await tracker.advance(0);
    }
    return result;
  });
}

/**
 * Adds what the library lacks. Files are verified in a staging directory and all rows are written
 * in one transaction, so a refusal, a failure or a cancellation changes nothing.
 */
export async function restoreArchive(
  library: Library,
  archive: OpenedArchive,
  options: TaskOptions = {},
): Promise<RestoreResult> {
  const mediaPaths = archive.reader.listMediaPaths();
  try {
    return await runWithReservedFiles(library, mediaPaths, () =>
      stageAndCommit(library, archive, mediaPaths, options),
    );
  } finally {
    await deleteTemporaryDirectory(library, getStagingDirectory(archive));
    // The log has grown to the size of the transaction. Start-up maintenance repeats this step.
    await truncateWriteAheadLog(library.database).catch(() => undefined);
  }
}
