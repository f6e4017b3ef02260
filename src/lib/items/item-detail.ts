import type { SqlExecutor } from '@/lib/database/serialized-database';
import { toLabel, type Label, type LabelRow } from '@/lib/labels/label';

import type { AIStatus, ItemContent, TagLink } from './item-content';
import { readItemContent } from './read-item';

/** An item as it is shown: user edits over AI output, with merges followed. */
export interface ItemDetail extends ItemContent {
  summary: string | null;
  category: Label | null;
  tags: TagLink[];
  aiStatus: AIStatus;
  isPinned: boolean;
}

export async function readItemDetail(
  executor: SqlExecutor,
  id: string,
): Promise<ItemDetail | null> {
  const content = await readItemContent(executor, id);
  const row = await executor.queryFirst<{
    summary: string | null;
    ai_status: AIStatus;
    is_pinned: number;
  }>('SELECT summary, ai_status, is_pinned FROM items WHERE id = ?', [id]);
  if (!content || !row) return null;

  const categoryRow = await executor.queryFirst<LabelRow>(
    `SELECT active.id, active.name, active.created_by_ai FROM items
     JOIN categories AS assigned ON assigned.id = category_id
     JOIN categories AS active ON active.id = assigned.resolved_id
     WHERE items.id = ?`,
    [id],
  );
  const tagRows = await executor.query<LabelRow & { from_ai: number }>(
    `SELECT active.id, active.name, active.created_by_ai, min(from_ai) AS from_ai FROM item_tags
     JOIN tags AS assigned ON assigned.id = tag_id
     JOIN tags AS active ON active.id = assigned.resolved_id
     WHERE item_id = ? GROUP BY active.id ORDER BY min(position)`,
    [id],
  );
  return {
    ...content,
    summary: row.summary,
    category: categoryRow && toLabel(categoryRow),
    tags: tagRows.map((tagRow) => ({ tag: toLabel(tagRow), isFromAI: tagRow.from_ai === 1 })),
    aiStatus: row.ai_status,
    isPinned: row.is_pinned === 1,
  };
}
