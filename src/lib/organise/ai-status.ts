import type { SqlExecutor } from '@/lib/database/serialized-database';
import type { ItemContent } from '@/lib/items/item-content';
import { hasText } from '@/lib/items/item-text';
import { readItemContent } from '@/lib/items/read-item';
import { enqueueJob } from '@/lib/jobs/job-rows';
import type { Library } from '@/lib/library';
import { markRecordChanged } from '@/lib/sync/record-changes';
import { CodedError } from '@/services/coded-error';

/** Derives `ai_status` from the item's organise job, its edits and the availability of AI. */
export async function updateAIStatus(transaction: SqlExecutor, itemId: string): Promise<void> {
  await transaction.run(
    `UPDATE items SET ai_status = CASE
       WHEN EXISTS (SELECT 1 FROM jobs WHERE item_id = items.id AND kind = 'organise')
         THEN iif((SELECT is_ai_available FROM device), 'pending', 'unsupported')
       WHEN is_summary_edited OR is_category_edited OR are_tags_edited THEN 'edited'
       ELSE 'done' END
     WHERE id = ?`,
    [itemId],
  );
}

/**
 * Moves the items that wait to be organised between `pending` and `unsupported`.
 * Returns false when `isAvailable` was stored already.
 */
export function storeAIAvailability(library: Library, isAvailable: boolean): Promise<boolean> {
  const statuses = isAvailable ? ['pending', 'unsupported'] : ['unsupported', 'pending'];
  return library.database.runTransaction(async (transaction) => {
    const changedRow = await transaction.queryFirst(
      'UPDATE device SET is_ai_available = ? WHERE is_ai_available <> ? RETURNING 1',
      [Number(isAvailable), Number(isAvailable)],
    );
    if (!changedRow) return false;
    await transaction.run('UPDATE items SET ai_status = ? WHERE ai_status = ?', statuses);
    return true;
  });
}

/** Queues the item ahead of all others. The user's edits stay until a result replaces them. */
export function requestOrganising(library: Library, itemId: string): Promise<void> {
  return library.database.runTransaction(async (transaction) => {
    const content = await readItemContent(transaction, itemId);
    if (!content) throw new CodedError('itemMissing', `Item ${itemId} does not exist`);
    if (!hasText(content)) throw new CodedError('itemHasNoText', `Item ${itemId} has no text`);
    await enqueueJob(transaction, itemId, 'organise', library.getCurrentTime(), {
      overwritesEdits: true,
    });
    await updateAIStatus(transaction, itemId);
  });
}

/**
 * A result has no category if the user had set one. Clearing its `inputHash` makes the next write
 * of the item queue it again, so that AI can fill a category that the user hands back.
 */
export async function expireResultWithoutCategory(
  transaction: SqlExecutor,
  { id, updatedAt }: ItemContent,
): Promise<void> {
  const expiredRow = await transaction.queryFirst(
    `UPDATE ai_results SET result = json_set(result, '$.inputHash', '')
     WHERE item_id = ? AND result ->> 'category' IS NULL RETURNING 1`,
    [id],
  );
  if (expiredRow) await markRecordChanged(transaction, 'aiResult', id, updatedAt);
}
