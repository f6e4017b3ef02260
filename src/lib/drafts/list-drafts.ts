import type { SqlExecutor } from '@/lib/database/serialized-database';
import type { ItemSource } from '@/lib/items/item-content';

export interface DraftListEntry {
  id: string;
  itemId: string | null;
  source: ItemSource;
  title: string;
  bodyStart: string;
  createdAt: number;
  updatedAt: number;
  pageCount: number;
  /** Pages that text recognition has not reached. */
  pendingPageCount: number;
  durationSec: number;
}

/** The SQL form of `hasUnsavedContent`. */
const HAS_UNSAVED_CONTENT = `(has_field_changes OR (item_id IS NULL AND (
  EXISTS (SELECT 1 FROM draft_pages WHERE draft_id = drafts.id) OR
  EXISTS (SELECT 1 FROM draft_clips WHERE draft_id = drafts.id))))`;

/** Returns the drafts that hold something, newest first. */
export function listDrafts(executor: SqlExecutor): Promise<DraftListEntry[]> {
  return executor.query<DraftListEntry>(
    `SELECT id, item_id AS itemId, source, title, substr(body, 1, 500) AS bodyStart,
       created_at AS createdAt, updated_at AS updatedAt,
       (SELECT count(*) FROM draft_pages WHERE draft_id = drafts.id) AS pageCount,
       (SELECT count(*) FROM draft_pages WHERE draft_id = drafts.id AND ocr_status = 'pending')
         AS pendingPageCount,
       (SELECT total(duration_sec) FROM draft_clips WHERE draft_id = drafts.id) AS durationSec
     FROM drafts WHERE ${HAS_UNSAVED_CONTENT} ORDER BY updated_at DESC, rowid DESC`,
  );
}

/** Must run while no screen has a draft open. */
export async function deleteEmptyDrafts(executor: SqlExecutor): Promise<void> {
  await executor.run(`DELETE FROM drafts WHERE NOT ${HAS_UNSAVED_CONTENT}`);
}
