import type { SqlExecutor } from '@/lib/database/serialized-database';
import type { Page } from '@/lib/items/item-content';
import { MAX_PAGE_COUNT } from '@/lib/limits';
import { CodedError } from '@/services/coded-error';

export type PageImage = Pick<Page, 'imagePath' | 'width' | 'height'>;

export interface PageKey {
  draftId: string;
  pageId: string;
}

export async function listPageIds(executor: SqlExecutor, draftId: string): Promise<string[]> {
  const rows = await executor.query<{ id: string }>(
    'SELECT id FROM draft_pages WHERE draft_id = ? ORDER BY position',
    [draftId],
  );
  return rows.map((row) => row.id);
}

/** Throws unless the draft can take `addedCount` more pages. */
export async function assertPageCapacity(
  executor: SqlExecutor,
  draftId: string,
  addedCount: number,
): Promise<void> {
  const pageCount = (await listPageIds(executor, draftId)).length + addedCount;
  if (pageCount > MAX_PAGE_COUNT) {
    throw new CodedError('tooManyPages', `pageCount ${pageCount} exceeds ${MAX_PAGE_COUNT}`);
  }
}

export async function readImagePath(
  executor: SqlExecutor,
  { draftId, pageId }: PageKey,
): Promise<string> {
  const row = await executor.queryFirst<{ image_path: string }>(
    'SELECT image_path FROM draft_pages WHERE draft_id = ? AND id = ?',
    [draftId, pageId],
  );
  if (!row) throw new CodedError('pageMissing', `Draft ${draftId} has no page ${pageId}`);
  return row.image_path;
}

export async function insertPageRow(
  transaction: SqlExecutor,
  { draftId, pageId }: PageKey,
  { imagePath, width, height }: PageImage,
): Promise<void> {
  await transaction.run(
    `INSERT INTO draft_pages (id, draft_id, position, image_path, width, height)
     SELECT ?, ?, coalesce(max(position) + 1, 0), ?, ?, ? FROM draft_pages WHERE draft_id = ?`,
    [pageId, draftId, imagePath, width, height, draftId],
  );
}

/** The text of the previous image no longer applies, so the page is pending again. */
export async function updatePageImage(
  executor: SqlExecutor,
  { draftId, pageId }: PageKey,
  { imagePath, width, height }: PageImage,
): Promise<void> {
  await executor.run(
    `UPDATE draft_pages SET image_path = ?, width = ?, height = ?, ocr_status = 'pending',
       ocr_text = '' WHERE draft_id = ? AND id = ?`,
    [imagePath, width, height, draftId, pageId],
  );
}

export async function deletePageRow(
  executor: SqlExecutor,
  { draftId, pageId }: PageKey,
): Promise<void> {
  await executor.run('DELETE FROM draft_pages WHERE draft_id = ? AND id = ?', [draftId, pageId]);
}

export async function writePageOrder(
  executor: SqlExecutor,
  draftId: string,
  pageIds: readonly string[],
): Promise<void> {
  await executor.run(
    `UPDATE draft_pages SET position = ordered.key FROM json_each(?) AS ordered
     WHERE draft_id = ? AND draft_pages.id = ordered.value`,
    [JSON.stringify(pageIds), draftId],
  );
}
