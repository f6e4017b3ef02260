import dayjs from 'dayjs';

import { truncateWriteAheadLog } from '@/lib/database/prepare-database';
import type { SqlExecutor } from '@/lib/database/serialized-database';
import { deleteDraftRows, findEditDraftId } from '@/lib/drafts/draft-rows';
import type { Library } from '@/lib/library';
import { deleteUnreferencedFiles } from '@/lib/media/media-files';
import { removeItemFromIndex } from '@/lib/search/index-item';
import { markRecordChanged } from '@/lib/sync/record-changes';

import { getMediaPaths } from './item-content';
import { readItemContent } from './read-item';
import { replaceTagLinks } from './write-item';

const TOMBSTONE_RETENTION_DAYS = 30;

/** Replaces the item's rows with a tombstone. Returns the media paths that they named. */
export async function deleteItemRows(
  transaction: SqlExecutor,
  id: string,
  deletedAt: number,
): Promise<string[]> {
  await transaction.run('INSERT OR IGNORE INTO tombstones (id, deleted_at) VALUES (?, ?)', [
    id,
    deletedAt,
  ]);
  const content = await readItemContent(transaction, id);
  if (!content) return [];
  await removeItemFromIndex(transaction, id);
  await replaceTagLinks(transaction, id, [], deletedAt);
  await transaction.run('DELETE FROM items WHERE id = ?', [id]);
  return getMediaPaths(content);
}

/** Removes what deleted rows leave on disk: their copies in the log, and `mediaPaths`. */
export async function eraseDeletedContent(
  library: Library,
  mediaPaths: readonly string[],
): Promise<void> {
  // The rows are gone either way, and start-up maintenance repeats both steps.
  await Promise.allSettled([
    truncateWriteAheadLog(library.database),
    deleteUnreferencedFiles(library, mediaPaths),
  ]);
}

export async function deleteItem(library: Library, id: string): Promise<void> {
  const mediaPaths = await library.database.runTransaction(async (transaction) => {
    const deletedAt = library.getCurrentTime();
    const draftId = await findEditDraftId(transaction, id);
    const draftPaths = draftId === null ? [] : await deleteDraftRows(transaction, draftId);
    const itemPaths = await deleteItemRows(transaction, id, deletedAt);
    await markRecordChanged(transaction, 'item', id, deletedAt);
    return [...draftPaths, ...itemPaths];
  });
  await eraseDeletedContent(library, mediaPaths);
}

/** Returns true for every id that was deleted, before and after its tombstone is purged. */
export async function isItemDeleted(executor: SqlExecutor, id: string): Promise<boolean> {
  const row = await executor.queryFirst(
    'SELECT id FROM tombstones WHERE id = ? UNION ALL SELECT id FROM purged_item_ids WHERE id = ?',
    [id, id],
  );
  return row !== null;
}

/** Reduces tombstones older than 30 days to their ids, which keep a deleted item from returning. */
export function purgeExpiredTombstones(library: Library): Promise<void> {
  const cutoff = dayjs(library.getCurrentTime()).subtract(TOMBSTONE_RETENTION_DAYS, 'day');
  return library.database.runTransaction(async (transaction) => {
    await transaction.run(
      'INSERT OR IGNORE INTO purged_item_ids SELECT id FROM tombstones WHERE deleted_at < ?',
      [cutoff.valueOf()],
    );
    await transaction.run('DELETE FROM tombstones WHERE deleted_at < ?', [cutoff.valueOf()]);
  });
}
