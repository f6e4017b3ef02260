import { Mutex } from 'async-mutex';

import { eraseDeletedContent } from '@/lib/items/delete-item';
import { runWithReservedFiles } from '@/lib/media/media-files';
import { getErrorCode } from '@/services/coded-error';

import { forEachConcurrently } from './concurrency';
import {
  downloadMedia,
  downloadMissingMedia,
  findMissingFiles,
  markMediaMissing,
} from './media-transfer';
import { mergeRecord, type MergeOutcome } from './merge-record';
import { getGroupId, isRecordObjectId } from './object-names';
import { downloadRecord } from './record-transfer';
import { getRecordMediaPaths, type RecordObject } from './sync-record';
import { startProgress, type SyncRun } from './sync-run';
import { countChanges } from './version';

export interface PullResult {
  /** Records that could not be read yet or are in a newer format. Their media is unknown. */
  unreadCount: number;
  /** Records that were read and wait for their media, or for free space. */
  deferredCount: number;
  /** The media that deferred records name. */
  deferredPaths: Set<string>;
  isDiskFull: boolean;
}

/** Returns the ids of the record objects that this device has not merged, in their groups. */
async function listNewGroups({ library, objects }: SyncRun): Promise<string[][]> {
  const rows = await library.database.query<{ object_id: string }>(
    'SELECT object_id FROM sync_records UNION ALL SELECT object_id FROM sync_superseded_objects',
  );
  const mergedIds = new Set(rows.map((row) => row.object_id));
  const groups = new Map<string, string[]>();
  for (const objectId of objects.getObjectIds()) {
    if (!isRecordObjectId(objectId) || mergedIds.has(objectId)) continue;
    const groupId = getGroupId(objectId);
    groups.set(groupId, [...(groups.get(groupId) ?? []), objectId]);
  }
  return [...groups.values()];
}

/** An item precedes its AI result and pin, and a version precedes those that it supersedes. */
function compareMergeOrder(left: RecordObject, right: RecordObject): number {
  return (
    Number(right.data.kind === 'item') - Number(left.data.kind === 'item') ||
    countChanges(right.version) - countChanges(left.version)
  );
}

function runMerge(run: SyncRun, record: RecordObject, hasMedia: boolean): Promise<MergeOutcome> {
  const { library, deviceId } = run;
  return library.database.runTransaction((transaction) =>
    mergeRecord(transaction, record, { deviceId, currentTime: library.getCurrentTime(), hasMedia }),
  );
}

/** Downloads media only when the merge will keep the record's content. */
async function mergeWithMedia(run: SyncRun, record: RecordObject): Promise<MergeOutcome> {
  const missingPaths = await findMissingFiles(run.library.fileStore, getRecordMediaPaths(record));
  const outcome = await runMerge(run, record, missingPaths.length === 0);
  if (outcome.status !== 'needsMedia') return outcome;

  const awaitedPaths = missingPaths.filter((path) => !record.unavailablePaths.includes(path));
  if (!(await downloadMedia(run, awaitedPaths)) && !run.acceptsMissingMedia) return outcome;
  await markMediaMissing(run, await findMissingFiles(run.library.fileStore, missingPaths));
  return runMerge(run, record, true);
}

/** One item's media downloads at a time, because a conflict copy shares its original's files. */
function mergeExclusively(
  run: SyncRun,
  record: RecordObject,
  mediaMutex: Mutex,
): Promise<MergeOutcome> {
  const paths = getRecordMediaPaths(record);
  if (paths.length === 0) return runMerge(run, record, true);
  return mediaMutex.runExclusive(() =>
    runWithReservedFiles(run.library, paths, () => mergeWithMedia(run, record)),
  );
}

/** Downloads and merges every record that is new to this device. */
export async function pullRecords(run: SyncRun): Promise<PullResult> {
  const { library, objects, listener } = run;
  const result: PullResult = {
    unreadCount: 0,
    deferredCount: 0,
    deferredPaths: new Set(),
    isDiskFull: false,
  };
  const deletedMediaPaths: string[] = [];
  const mediaMutex = new Mutex();
  let hasDeletion = false;

  async function downloadGroup(objectIds: readonly string[]): Promise<RecordObject[]> {
    const records: RecordObject[] = [];
    for (const objectId of objectIds) {
      const record = await downloadRecord(objects, objectId);
      if (record) records.push(record);
      else if (!objects.hasUnreadableSegment(objectId, 'objectDamaged')) result.unreadCount += 1;
    }
    return records.sort(compareMergeOrder);
  }

  /** The sync continues, because deletions free space and this device's changes need none. */
  function handleDiskFull(error: unknown): null {
    if (getErrorCode(error) !== 'diskFull') throw error;
    result.isDiskFull = true;
    return null;
  }

  async function applyRecord(record: RecordObject): Promise<void> {
    const outcome = await mergeExclusively(run, record, mediaMutex).catch(handleDiskFull);
    if (outcome?.status === 'changed') {
      hasDeletion ||= record.data.value === null;
      deletedMediaPaths.push(...outcome.deletedMediaPaths);
      listener.onLibraryChange();
    } else if (outcome?.status !== 'unchanged') {
      result.deferredCount += 1;
      for (const path of getRecordMediaPaths(record)) result.deferredPaths.add(path);
    }
  }

  const groups = await listNewGroups(run);
  const advanceProgress = startProgress(run, 'download', groups.length);
  try {
    await forEachConcurrently(groups, async (objectIds) => {
      for (const record of await downloadGroup(objectIds)) await applyRecord(record);
      advanceProgress();
    });
  } finally {
    if (hasDeletion) await eraseDeletedContent(library, deletedMediaPaths);
  }
  await downloadMissingMedia(run).catch(handleDiskFull);
  return result;
}
