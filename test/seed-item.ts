import { EMPTY_FIELDS, type DraftFields } from '@/lib/drafts/draft';
import { readDraft } from '@/lib/drafts/draft-rows';
import { createDraft, openEditDraft } from '@/lib/drafts/edit-drafts';
import { saveDraft } from '@/lib/drafts/save-draft';
import type { ItemSource } from '@/lib/items/item-content';
import type { Library } from '@/lib/library';
import { createMediaPath } from '@/lib/media/media-files';

export interface ItemSeed extends Partial<DraftFields> {
  source?: ItemSource;
  createdAt?: number;
  /** Each text becomes a page whose image file holds that text as bytes. */
  pageTexts?: string[];
  /** Each duration becomes an audio clip. */
  clipDurationsSec?: number[];
}

const FALLBACK_TITLE = 'Untitled item';

/** Creates a draft as capture does, and returns its id. */
export async function seedDraft(library: Library, seed: ItemSeed = {}): Promise<string> {
  const { source = 'manual', createdAt, pageTexts = [], clipDurationsSec = [], ...fields } = seed;
  const { database, fileStore } = library;
  const draftId = await createDraft(library, source, fields);
  if (createdAt)
    await database.run('UPDATE drafts SET created_at = ? WHERE id = ?', [createdAt, draftId]);

  for (const [position, text] of pageTexts.entries()) {
    const path = createMediaPath(library, 'jpg');
    await fileStore.writeBytes(path, new TextEncoder().encode(`image of ${text}`));
    await database.run(
      `INSERT INTO draft_pages (id, draft_id, position, image_path, width, height, ocr_status, ocr_text)
       VALUES (?, ?, ?, ?, 1500, 2000, 'done', ?)`,
      [library.createId(), draftId, position, path, text],
    );
  }
  for (const [position, durationSec] of clipDurationsSec.entries()) {
    const path = createMediaPath(library, 'wav');
    await fileStore.writeBytes(path, new TextEncoder().encode(`audio of ${path}`));
    await database.run(
      `INSERT INTO draft_clips (id, draft_id, position, file_path, duration_sec, language)
       VALUES (?, ?, ?, ?, ?, 'en-US')`,
      [library.createId(), draftId, position, path, durationSec],
    );
  }
  return draftId;
}

/** Saves the stored draft with `changes` applied, and returns the item's id. */
export async function saveStoredDraft(
  library: Library,
  draftId: string,
  changes: Partial<DraftFields> = {},
): Promise<string> {
  const draft = await readDraft(library.database, draftId);
  const fields = { ...EMPTY_FIELDS, ...draft?.fields, ...changes };
  return saveDraft(library, { draftId, fields, fallbackTitle: FALLBACK_TITLE });
}

/** Saves an item as the editor does, and returns its id. Its jobs are queued but have not run. */
export async function seedItem(library: Library, seed: ItemSeed = {}): Promise<string> {
  return saveStoredDraft(library, await seedDraft(library, { body: 'Body text.', ...seed }));
}

/** Edits an item as the editor does. */
export async function editItem(
  library: Library,
  itemId: string,
  changes: Partial<DraftFields>,
): Promise<string> {
  return saveStoredDraft(library, await openEditDraft(library, itemId), changes);
}
