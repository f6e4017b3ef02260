import type { SqlExecutor } from '@/lib/database/serialized-database';
import { deleteJob, enqueueJob } from '@/lib/jobs/job-rows';
import { deleteUnusedAITags, insertLabelIfMissing } from '@/lib/labels/label-rows';
import { updateAIStatus } from '@/lib/organise/ai-status';
import { indexItem } from '@/lib/search/index-item';

import type { AIResult, ItemContent, TagLink } from './item-content';
import { createPreview, getOrganiseInputHash, hasText } from './item-text';
import { readAIResult } from './read-item';

async function replaceMediaRows(transaction: SqlExecutor, content: ItemContent): Promise<void> {
  await transaction.run('DELETE FROM pages WHERE item_id = ?', [content.id]);
  for (const [position, page] of content.pages.entries()) {
    await transaction.run(
      `INSERT INTO pages (id, item_id, position, image_path, width, height, ocr_text)
       VALUES (?, ?, ?, ?, ?, ?, ?)`,
      [page.id, content.id, position, page.imagePath, page.width, page.height, page.ocrText],
    );
  }
  await transaction.run('DELETE FROM audio_clips WHERE item_id = ?', [content.id]);
  for (const [position, clip] of content.clips.entries()) {
    const levels = JSON.stringify(clip.levels);
    await transaction.run(
      `INSERT INTO audio_clips (id, item_id, position, file_path, duration_sec, language, levels)
       VALUES (?, ?, ?, ?, ?, ?, ?)`,
      [clip.id, content.id, position, clip.filePath, clip.durationSec, clip.language, levels],
    );
  }
}

export async function replaceTagLinks(
  transaction: SqlExecutor,
  itemId: string,
  links: readonly TagLink[],
  currentTime: number,
): Promise<void> {
  const previousLinks = await transaction.query<{ tag_id: string }>(
    'DELETE FROM item_tags WHERE item_id = ? RETURNING tag_id',
    [itemId],
  );
  for (const [position, { tag, isFromAI }] of links.entries()) {
    await insertLabelIfMissing(transaction, 'tag', tag);
    await transaction.run(
      'INSERT OR IGNORE INTO item_tags (item_id, tag_id, position, from_ai) VALUES (?, ?, ?, ?)',
      [itemId, tag.id, position, Number(isFromAI)],
    );
  }
  const previousTagIds = previousLinks.map((link) => link.tag_id);
  await deleteUnusedAITags(transaction, previousTagIds, currentTime);
}

/** Stores the summary, category and tags that are shown: the user's where set, else the model's. */
async function writeOrganisedFields(
  transaction: SqlExecutor,
  { id, edits }: ItemContent,
  aiResult: AIResult | null,
  currentTime: number,
): Promise<void> {
  const category = edits.category === undefined ? aiResult?.category : edits.category;
  if (category) await insertLabelIfMissing(transaction, 'category', category);
  await transaction.run(
    `UPDATE items SET summary = ?, category_id = ?,
       is_summary_edited = ?, is_category_edited = ?, are_tags_edited = ? WHERE id = ?`,
    [
      edits.summary ?? aiResult?.summary ?? null,
      category?.id ?? null,
      Number(edits.summary !== undefined),
      Number(edits.category !== undefined),
      Number(edits.tags !== undefined),
      id,
    ],
  );
  const aiTagLinks = (aiResult?.tags ?? []).map((tag) => ({ tag, isFromAI: true }));
  await replaceTagLinks(transaction, id, edits.tags ?? aiTagLinks, currentTime);
}

function needsOrganising(content: ItemContent, aiResult: AIResult | null): boolean {
  const { summary, category, tags } = content.edits;
  const hasOpenField = [summary, category, tags].includes(undefined);
  return hasOpenField && hasText(content) && aiResult?.inputHash !== getOrganiseInputHash(content);
}

/** Brings everything that derives from `content` and `aiResult` up to date. */
async function updateDerivedRows(
  transaction: SqlExecutor,
  content: ItemContent,
  aiResult: AIResult | null,
  currentTime: number,
): Promise<void> {
  await writeOrganisedFields(transaction, content, aiResult, currentTime);
  await indexItem(transaction, content);
  await enqueueJob(transaction, content.id, 'embed', content.updatedAt);
  if (needsOrganising(content, aiResult)) {
    await enqueueJob(transaction, content.id, 'organise', content.updatedAt);
  } else {
    await deleteJob(transaction, content.id, 'organise');
  }
  await updateAIStatus(transaction, content.id);
}

function storeAIResult(
  transaction: SqlExecutor,
  itemId: string,
  aiResult: AIResult,
): Promise<void> {
  return transaction.run('INSERT OR REPLACE INTO ai_results (item_id, result) VALUES (?, ?)', [
    itemId,
    JSON.stringify(aiResult),
  ]);
}

/**
 * Inserts or replaces an item with its index rows and jobs. Its media files must exist already.
 * Without `newAIResult` it keeps its stored one. A local change must also call `markRecordChanged`.
 */
export async function writeItemContent(
  transaction: SqlExecutor,
  content: ItemContent,
  currentTime: number,
  newAIResult?: AIResult | null,
): Promise<void> {
  const { id, source, conflictOfId, createdAt, updatedAt, title, body } = content;
  await transaction.run(
    `INSERT INTO items
       (id, source, ai_status, conflict_of_id, created_at, updated_at, title, preview, body)
     VALUES (?, ?, 'pending', ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET conflict_of_id = excluded.conflict_of_id,
       created_at = excluded.created_at, updated_at = excluded.updated_at,
       title = excluded.title, preview = excluded.preview, body = excluded.body`,
    [id, source, conflictOfId, createdAt, updatedAt, title, createPreview(content), body],
  );
  await replaceMediaRows(transaction, content);
  if (newAIResult) await storeAIResult(transaction, id, newAIResult);
  const aiResult = newAIResult ?? (await readAIResult(transaction, id));
  await updateDerivedRows(transaction, content, aiResult, currentTime);
}

/** Stores `aiResult` for the stored item `content`, and fills the fields that the user left open. */
export async function writeAIResult(
  transaction: SqlExecutor,
  content: ItemContent,
  aiResult: AIResult,
  currentTime: number,
): Promise<void> {
  await storeAIResult(transaction, content.id, aiResult);
  await updateDerivedRows(transaction, content, aiResult, currentTime);
}
