import type { SqlExecutor } from '@/lib/database/serialized-database';
import type { ItemSource } from '@/lib/items/item-content';

export interface StoredItemText {
  id: string;
  title: string;
  source: ItemSource;
  summary: string | null;
  body: string;
  pageTexts: string[];
}

/** Reads the text of several items in one statement. Deleted items are absent from the map. */
export async function readItemTexts(
  executor: SqlExecutor,
  ids: readonly string[],
): Promise<Map<string, StoredItemText>> {
  const rows = await executor.query<Omit<StoredItemText, 'pageTexts'> & { pageTexts: string }>(
    `SELECT id, title, source, summary, body,
       (SELECT json_group_array(ocr_text ORDER BY position) FROM pages WHERE item_id = items.id)
         AS pageTexts
     FROM items WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
  return new Map(
    rows.map((row) => [row.id, { ...row, pageTexts: JSON.parse(row.pageTexts) as string[] }]),
  );
}
