import type { SqlExecutor } from '@/lib/database/serialized-database';
import { toLabel, type LabelRow } from '@/lib/labels/label';
import { readLabel } from '@/lib/labels/label-rows';

import type { AIResult, AudioClip, ItemContent, Page, TagLink } from './item-content';

interface ItemRow extends Omit<ItemContent, 'pages' | 'clips' | 'edits'> {
  summary: string | null;
  categoryId: string | null;
  isSummaryEdited: number;
  isCategoryEdited: number;
  areTagsEdited: number;
}

export const PAGE_COLUMNS = 'id, image_path AS imagePath, width, height, ocr_text AS ocrText';
export const CLIP_COLUMNS =
  'id, file_path AS filePath, coalesce(duration_sec, 0) AS durationSec, language, levels';

export type ClipRow = Omit<AudioClip, 'levels'> & { levels: string };

export function toAudioClip(row: ClipRow): AudioClip {
  return { ...row, levels: JSON.parse(row.levels) as number[] };
}

/** Returns the links as they were assigned, without following merges. */
async function readTagLinks(executor: SqlExecutor, itemId: string): Promise<TagLink[]> {
  const rows = await executor.query<LabelRow & { from_ai: number }>(
    `SELECT id, name, created_by_ai, from_ai FROM item_tags JOIN tags ON tags.id = tag_id
     WHERE item_id = ? ORDER BY position`,
    [itemId],
  );
  return rows.map((row) => ({ tag: toLabel(row), isFromAI: row.from_ai === 1 }));
}

export async function readItemContent(
  executor: SqlExecutor,
  id: string,
): Promise<ItemContent | null> {
  const row = await executor.queryFirst<ItemRow>(
    `SELECT id, source, title, body, created_at AS createdAt, updated_at AS updatedAt,
       conflict_of_id AS conflictOfId, summary, category_id AS categoryId,
       is_summary_edited AS isSummaryEdited, is_category_edited AS isCategoryEdited,
       are_tags_edited AS areTagsEdited
     FROM items WHERE id = ?`,
    [id],
  );
  if (!row) return null;
  const { summary, categoryId, isSummaryEdited, isCategoryEdited, areTagsEdited, ...fields } = row;

  const edits: ItemContent['edits'] = {};
  if (isSummaryEdited) edits.summary = summary ?? '';
  if (isCategoryEdited) {
    edits.category = categoryId === null ? null : await readLabel(executor, 'category', categoryId);
  }
  if (areTagsEdited) edits.tags = await readTagLinks(executor, id);

  const pages = await executor.query<Page>(
    `SELECT ${PAGE_COLUMNS} FROM pages WHERE item_id = ? ORDER BY position`,
    [id],
  );
  const clipRows = await executor.query<ClipRow>(
    `SELECT ${CLIP_COLUMNS} FROM audio_clips WHERE item_id = ? ORDER BY position`,
    [id],
  );
  return { ...fields, pages, clips: clipRows.map(toAudioClip), edits };
}

export async function readAIResult(
  executor: SqlExecutor,
  itemId: string,
): Promise<AIResult | null> {
  const row = await executor.queryFirst<{ result: string }>(
    'SELECT result FROM ai_results WHERE item_id = ?',
    [itemId],
  );
  return row && (JSON.parse(row.result) as AIResult);
}
