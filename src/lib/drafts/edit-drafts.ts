import type { SqlExecutor } from '@/lib/database/serialized-database';
import { eraseDeletedContent } from '@/lib/items/delete-item';
import type { ItemSource } from '@/lib/items/item-content';
import { readItemDetail, type ItemDetail } from '@/lib/items/item-detail';
import type { Library } from '@/lib/library';
import { CodedError } from '@/services/coded-error';

import { EMPTY_FIELDS, UNCATEGORISED_NAME, type DraftFields } from './draft';
import { deleteDraftRows, findEditDraftId, readDraft, writeDraftFields } from './draft-rows';

/** Returns the id of a new draft. Home lists it once it holds text, a page or a clip. */
export function createDraft(
  library: Library,
  source: ItemSource,
  initialFields: Partial<DraftFields> = {},
): Promise<string> {
  return library.database.runTransaction(async (transaction) => {
    const id = library.createId();
    const currentTime = library.getCurrentTime();
    await transaction.run(
      'INSERT INTO drafts (id, source, created_at, updated_at) VALUES (?, ?, ?, ?)',
      [id, source, currentTime, currentTime],
    );
    const fields = { ...EMPTY_FIELDS, ...initialFields };
    await writeDraftFields(transaction, { id, fields, baseFields: EMPTY_FIELDS }, currentTime);
    return id;
  });
}

function getEditableFields(item: ItemDetail): DraftFields {
  const emptyCategoryName = item.edits.category === undefined ? null : UNCATEGORISED_NAME;
  return {
    title: item.title,
    body: item.body,
    summary: item.summary ?? '',
    categoryName: item.category?.name ?? emptyCategoryName,
    tagNames: item.tags.map((link) => link.tag.name),
  };
}

/** The draft names the item's media too, so the files outlive a deletion that arrives by sync. */
async function copyMediaRows(
  transaction: SqlExecutor,
  itemId: string,
  draftId: string,
): Promise<void> {
  await transaction.run(
    `INSERT INTO draft_pages (id, draft_id, position, image_path, width, height, ocr_status, ocr_text)
     SELECT id, ?, position, image_path, width, height, 'done', ocr_text FROM pages WHERE item_id = ?`,
    [draftId, itemId],
  );
  await transaction.run(
    `INSERT INTO draft_clips (id, draft_id, position, file_path, duration_sec, language, levels)
     SELECT id, ?, position, file_path, duration_sec, language, levels
     FROM audio_clips WHERE item_id = ?`,
    [draftId, itemId],
  );
}

/** Returns the id of the draft that edits the item: its unsaved edit if it has one, else a new one. */
export function openEditDraft(library: Library, itemId: string): Promise<string> {
  return library.database.runTransaction(async (transaction) => {
    await transaction.run('DELETE FROM drafts WHERE item_id = ? AND NOT has_field_changes', [
      itemId,
    ]);
    const existingId = await findEditDraftId(transaction, itemId);
    if (existingId !== null) return existingId;

    const item = await readItemDetail(transaction, itemId);
    if (!item) throw new CodedError('itemMissing', `Item ${itemId} does not exist`);
    const id = library.createId();
    const currentTime = library.getCurrentTime();
    const fields = getEditableFields(item);
    await transaction.run(
      'INSERT INTO drafts (id, item_id, source, created_at, updated_at, base) VALUES (?, ?, ?, ?, ?, ?)',
      [id, itemId, item.source, item.createdAt, currentTime, JSON.stringify(fields)],
    );
    await writeDraftFields(transaction, { id, fields, baseFields: fields }, currentTime);
    await copyMediaRows(transaction, itemId, id);
    return id;
  });
}

/** Does nothing when the draft has been saved or discarded. */
export function updateDraftFields(
  library: Library,
  id: string,
  changes: Partial<DraftFields>,
): Promise<void> {
  return library.database.runTransaction(async (transaction) => {
    const draft = await readDraft(transaction, id);
    if (!draft) return;
    const fields = { ...draft.fields, ...changes };
    await writeDraftFields(transaction, { ...draft, fields }, library.getCurrentTime());
  });
}

export async function discardDraft(library: Library, id: string): Promise<void> {
  const mediaPaths = await library.database.runTransaction((transaction) =>
    deleteDraftRows(transaction, id),
  );
  await eraseDeletedContent(library, mediaPaths);
}
