import type { SqlExecutor } from '@/lib/database/serialized-database';

import type { AIStatus, ItemSource } from './item-content';

export const ITEM_PAGE_SIZE = 30;

/** What a list row shows of an item. */
export interface ItemListEntry {
  id: string;
  source: ItemSource;
  title: string;
  /** The summary, or the start of the body while there is none. */
  preview: string;
  categoryName: string | null;
  aiStatus: AIStatus;
  createdAt: number;
  pageCount: number;
  durationSec: number;
  isPinned: boolean;
  isConflictCopy: boolean;
}

type EntryRow = Omit<ItemListEntry, 'isPinned' | 'isConflictCopy'> &
  Record<'isPinned' | 'isConflictCopy', number>;

const ENTRY_COLUMNS = `
  items.id, source, title, coalesce(nullif(summary, ''), preview) AS preview,
  (SELECT active.name FROM categories AS assigned
   JOIN categories AS active ON active.id = assigned.resolved_id
   WHERE assigned.id = category_id) AS categoryName,
  ai_status AS aiStatus, created_at AS createdAt,
  (SELECT count(*) FROM pages WHERE item_id = items.id) AS pageCount,
  (SELECT total(duration_sec) FROM audio_clips WHERE item_id = items.id) AS durationSec,
  is_pinned AS isPinned, conflict_of_id IS NOT NULL AS isConflictCopy`;

function toEntry(row: EntryRow): ItemListEntry {
  return { ...row, isPinned: row.isPinned === 1, isConflictCopy: row.isConflictCopy === 1 };
}

/** Returns one page of items: pinned ones first, then newest first. */
export async function listRecentItems(
  executor: SqlExecutor,
  pageIndex: number,
): Promise<ItemListEntry[]> {
  const rows = await executor.query<EntryRow>(
    `SELECT ${ENTRY_COLUMNS} FROM items
     ORDER BY is_pinned DESC, created_at DESC, id DESC LIMIT ? OFFSET ?`,
    [ITEM_PAGE_SIZE, pageIndex * ITEM_PAGE_SIZE],
  );
  return rows.map(toEntry);
}

/** Returns the entries in the order of `ids`, leaving out items that no longer exist. */
export async function listItemsByIds(
  executor: SqlExecutor,
  ids: readonly string[],
): Promise<ItemListEntry[]> {
  const rows = await executor.query<EntryRow>(
    `SELECT ${ENTRY_COLUMNS} FROM json_each(?) AS requested
     JOIN items ON items.id = requested.value ORDER BY requested.key`,
    [JSON.stringify(ids)],
  );
  return rows.map(toEntry);
}

export async function countItems(executor: SqlExecutor): Promise<number> {
  const row = await executor.queryFirst<{ count: number }>('SELECT count(*) AS count FROM items');
  return row?.count ?? 0;
}
