import { runWithReservedFiles } from '@/lib/media/media-files';

import { forEachConcurrently } from './concurrency';
import { loadLocalRecord } from './local-records';
import { uploadMedia } from './media-transfer';
import { deriveRecordObjectId } from './object-names';
import { uploadRecord } from './record-transfer';
import { getRecordMediaPaths, type RecordKey } from './sync-record';
import { startProgress, type SyncRun } from './sync-run';

/**
 * A conflict copy is uploaded before the merged version, which lets other devices drop the losing
 * text. Deletions follow, so that they pass when the cloud has no room for new items.
 */
const UPLOAD_STAGES = ['conflictCopy', 'deletion', 'other'] as const;

interface PendingUpload extends RecordKey {
  stage: (typeof UPLOAD_STAGES)[number];
}

/** Returns the changed records and those whose current version the listing lacks, newest first. */
async function listPendingUploads({ library, objects }: SyncRun): Promise<PendingUpload[]> {
  const rows = await library.database.query<{ object_id: string }>(
    'SELECT object_id FROM sync_records',
  );
  const missingIds = rows.map((row) => row.object_id).filter((id) => !objects.hasObject(id));
  return library.database.query<PendingUpload>(
    `SELECT kind, pending.id, CASE
       WHEN kind <> 'item' THEN 'other'
       WHEN items.id IS NULL THEN 'deletion'
       WHEN conflict_of_id IS NOT NULL THEN 'conflictCopy'
       ELSE 'other' END AS stage
     FROM (
       SELECT kind, id FROM record_changes
       UNION SELECT kind, id FROM sync_records WHERE object_id IN (SELECT value FROM json_each(?))
     ) AS pending LEFT JOIN items ON items.id = pending.id
     ORDER BY items.created_at DESC, pending.id, kind`,
    [JSON.stringify(missingIds)],
  );
}

/** Returns the paths that neither this device nor the cloud has. */
async function uploadMediaFiles(run: SyncRun, paths: readonly string[]): Promise<string[]> {
  if (paths.length === 0) return [];
  // The reservation keeps the files while the user deletes the item.
  return runWithReservedFiles(run.library, paths, async () => {
    const unavailablePaths: string[] = [];
    for (const path of paths) if (!(await uploadMedia(run, path))) unavailablePaths.push(path);
    return unavailablePaths;
  });
}

async function pushRecord(run: SyncRun, key: RecordKey): Promise<void> {
  const record = await run.library.database.runTransaction((transaction) =>
    loadLocalRecord(transaction, key, run.deviceId),
  );
  if (!record) return;
  const objectId = deriveRecordObjectId(key, record.version);
  if (run.objects.hasObject(objectId)) return;
  const unavailablePaths = await uploadMediaFiles(run, getRecordMediaPaths(record));
  await uploadRecord(run, objectId, { ...record, unavailablePaths });
}

/** Another device removes the media of an item that it deleted, which a conflict copy may share. */
async function uploadMissingMedia(run: SyncRun): Promise<void> {
  const rows = await run.library.database.query<{ path: string; object_id: string }>(
    `SELECT path, object_id FROM sync_media
     WHERE path IN (SELECT image_path FROM pages) OR path IN (SELECT file_path FROM audio_clips)`,
  );
  const missingRows = rows.filter((row) => !run.objects.hasObject(row.object_id));
  await forEachConcurrently(missingRows, async ({ path }) => {
    await uploadMediaFiles(run, [path]);
  });
}

/** Resolves once the cloud holds the current version of every record, and its media. */
export async function pushRecords(run: SyncRun): Promise<void> {
  const uploads = await listPendingUploads(run);
  const advanceProgress = startProgress(run, 'upload', uploads.length);
  for (const stage of UPLOAD_STAGES) {
    const stageUploads = uploads.filter((upload) => upload.stage === stage);
    await forEachConcurrently(stageUploads, async ({ kind, id }) => {
      await pushRecord(run, { kind, id });
      advanceProgress();
    });
  }
  await uploadMissingMedia(run);
}
