import type { SqlExecutor } from '@/lib/database/serialized-database';
import { getMediaPaths, type ItemSource } from '@/lib/items/item-content';
import { CLIP_COLUMNS, PAGE_COLUMNS, toAudioClip, type ClipRow } from '@/lib/items/read-item';

import {
  EMPTY_FIELDS,
  hasFieldChanges,
  type Draft,
  type DraftFields,
  type DraftPage,
} from './draft';

interface DraftRow {
  item_id: string | null;
  source: ItemSource;
  created_at: number;
  title: string;
  summary: string;
  category_name: string | null;
  tag_names: string;
  body: string;
  base: string | null;
}

export async function readDraft(executor: SqlExecutor, id: string): Promise<Draft | null> {
  const row = await executor.queryFirst<DraftRow>('SELECT * FROM drafts WHERE id = ?', [id]);
  if (!row) return null;
  const pages = await executor.query<DraftPage>(
    `SELECT ${PAGE_COLUMNS}, ocr_status AS ocrStatus FROM draft_pages
     WHERE draft_id = ? ORDER BY position`,
    [id],
  );
  const clipRows = await executor.query<ClipRow>(
    `SELECT ${CLIP_COLUMNS} FROM draft_clips WHERE draft_id = ? ORDER BY position`,
    [id],
  );
  return {
    id,
    itemId: row.item_id,
    source: row.source,
    createdAt: row.created_at,
    fields: {
      title: row.title,
      body: row.body,
      summary: row.summary,
      categoryName: row.category_name,
      tagNames: JSON.parse(row.tag_names) as string[],
    },
    baseFields: row.base === null ? EMPTY_FIELDS : (JSON.parse(row.base) as DraftFields),
    pages,
    clips: clipRows.map(toAudioClip),
  };
}

export async function writeDraftFields(
  transaction: SqlExecutor,
  { id, fields, baseFields }: Pick<Draft, 'id' | 'fields' | 'baseFields'>,
  currentTime: number,
): Promise<void> {
  await transaction.run(
    `UPDATE drafts SET title = ?, body = ?, summary = ?, category_name = ?, tag_names = ?,
       has_field_changes = ?, updated_at = ? WHERE id = ?`,
    [
      fields.title,
      fields.body,
      fields.summary,
      fields.categoryName,
      JSON.stringify(fields.tagNames),
      Number(hasFieldChanges(fields, baseFields)),
      currentTime,
      id,
    ],
  );
}

export async function findEditDraftId(
  executor: SqlExecutor,
  itemId: string,
): Promise<string | null> {
  const row = await executor.queryFirst<{ id: string }>('SELECT id FROM drafts WHERE item_id = ?', [
    itemId,
  ]);
  return row?.id ?? null;
}

/** Returns the media paths that the deleted rows named. */
export async function deleteDraftRows(transaction: SqlExecutor, id: string): Promise<string[]> {
  const draft = await readDraft(transaction, id);
  await transaction.run('DELETE FROM drafts WHERE id = ?', [id]);
  return draft ? getMediaPaths(draft) : [];
}
