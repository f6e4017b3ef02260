import type { SqlExecutor } from '@/lib/database/serialized-database';
import type { Library } from '@/lib/library';
import { markRecordChanged } from '@/lib/sync/record-changes';

import type { ItemContent } from './item-content';
import { readItemContent } from './read-item';
import { writeItemContent } from './write-item';

/** Stores a change made on this device. `updatedAt` always grows, even when the clock is set back. */
export async function writeLocalChange(
  transaction: SqlExecutor,
  content: ItemContent,
  currentTime: number,
): Promise<ItemContent> {
  const changed = { ...content, updatedAt: Math.max(currentTime, content.updatedAt + 1) };
  await writeItemContent(transaction, changed, currentTime);
  await markRecordChanged(transaction, 'item', content.id, changed.updatedAt);
  return changed;
}

export function setItemPinned(library: Library, id: string, isPinned: boolean): Promise<void> {
  return library.database.runTransaction(async (transaction) => {
    const row = await transaction.queryFirst(
      'UPDATE items SET is_pinned = ? WHERE id = ? RETURNING id',
      [Number(isPinned), id],
    );
    if (row) await markRecordChanged(transaction, 'pin', id, library.getCurrentTime());
  });
}

/** Turns a conflict copy into an ordinary item. */
export function clearConflictMark(library: Library, id: string): Promise<void> {
  return library.database.runTransaction(async (transaction) => {
    const content = await readItemContent(transaction, id);
    if (!content) return;
    const changed = { ...content, conflictOfId: null };
    await writeLocalChange(transaction, changed, library.getCurrentTime());
  });
}
