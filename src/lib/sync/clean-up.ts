import { purgeExpiredTombstones } from '@/lib/items/delete-item';
import { deleteUnusedAITags } from '@/lib/labels/label-rows';
import type { Library } from '@/lib/library';

import { forEachConcurrently } from './concurrency';
import { readStoredVersion, storeVersion } from './local-records';
import { markRecordChanged } from './record-changes';
import type { RecordKey } from './sync-record';
import type { SyncRun } from './sync-run';
import { PURGED_AUTHOR } from './version';

/** Drops the time and device of expired tombstones. The vector tells old copies from new edits. */
export async function purgeTombstoneRecords(library: Library): Promise<void> {
  await purgeExpiredTombstones(library);
  await library.database.runTransaction(async (transaction) => {
    const keys = await transaction.query<RecordKey>(
      `SELECT kind, id FROM sync_records
       WHERE kind = 'item' AND is_deleted AND updated_at <> ?
         AND id IN (SELECT id FROM purged_item_ids)`,
      [PURGED_AUTHOR.updatedAt],
    );
    for (const key of keys) {
      const stored = await readStoredVersion(transaction, key);
      if (!stored) continue;
      const version = { ...stored.version, ...PURGED_AUTHOR };
      await storeVersion(transaction, key, { version, isDeleted: true });
    }
  });
}

/** Deletes AI tags that arrived without a use, and republishes deleted ones that have one. */
export function reconcileAITags(library: Library): Promise<void> {
  return library.database.runTransaction(async (transaction) => {
    const currentTime = library.getCurrentTime();
    const aiTags = await transaction.query<{ id: string }>(
      'SELECT id FROM tags WHERE created_by_ai',
    );
    const aiTagIds = aiTags.map((tag) => tag.id);
    await deleteUnusedAITags(transaction, aiTagIds, currentTime);

    const usedTags = await transaction.query<{ id: string }>(
      `SELECT id FROM sync_records WHERE kind = 'tag' AND is_deleted AND id IN (SELECT id FROM tags)`,
    );
    for (const { id } of usedTags) await markRecordChanged(transaction, 'tag', id, currentTime);
  });
}

/** The item's tombstone stands for its AI result and its pin, too. */
export function supersedeRecordsOfDeletedItems({ database }: Library): Promise<void> {
  const condition = `kind IN ('aiResult', 'pin') AND id NOT IN (SELECT id FROM items)`;
  return database.runTransaction((transaction) =>
    transaction.execute(`
      INSERT OR IGNORE INTO sync_superseded_objects SELECT object_id FROM sync_records WHERE ${condition};
      DELETE FROM sync_records WHERE ${condition};
    `),
  );
}

/** Call it only after a complete push has reached the provider with what replaces these objects. */
export async function deleteSupersededObjects({ library, objects }: SyncRun): Promise<void> {
  const rows = await library.database.query<{ object_id: string }>(
    `SELECT object_id FROM sync_superseded_objects
     WHERE object_id NOT IN (SELECT object_id FROM sync_records)`,
  );
  await forEachConcurrently(rows, (row) => objects.deleteObject(row.object_id));
  // An object that the listing omitted is downloaded later, and found to be superseded again.
  await library.database.run('DELETE FROM sync_superseded_objects');
}

/** Deletes the media objects that this device's items once named and no longer do. */
export async function deleteUnusedMedia(
  { library, objects }: SyncRun,
  retainedPaths: ReadonlySet<string>,
): Promise<void> {
  const rows = await library.database.query<{ path: string; object_id: string }>(
    `SELECT path, object_id FROM sync_media
     WHERE path NOT IN (SELECT image_path FROM pages)
       AND path NOT IN (SELECT file_path FROM audio_clips)`,
  );
  const unusedRows = rows.filter((row) => !retainedPaths.has(row.path));
  await forEachConcurrently(unusedRows, (row) => objects.deleteObject(row.object_id));
}
