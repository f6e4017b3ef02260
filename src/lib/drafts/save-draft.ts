import type { SqlExecutor } from '@/lib/database/serialized-database';
import type { ItemContent, TagLink } from '@/lib/items/item-content';
import { readItemDetail } from '@/lib/items/item-detail';
import { readItemContent } from '@/lib/items/read-item';
import { writeLocalChange } from '@/lib/items/update-item';
import { ensureLabel } from '@/lib/labels/label-rows';
import type { Library } from '@/lib/library';
import { expireResultWithoutCategory } from '@/lib/organise/ai-status';
import { collapseWhitespace, isBlank } from '@/lib/text/length';
import { replaceNullCharacters } from '@/lib/text/null-characters';
import { CodedError } from '@/services/coded-error';

import { deriveTitle } from './derive-title';
import {
  EMPTY_FIELDS,
  getChangedFields,
  hasFieldChanges,
  UNCATEGORISED_NAME,
  validateDraft,
  type Draft,
  type DraftFields,
} from './draft';
import { deleteDraftRows, readDraft } from './draft-rows';

export interface SaveRequest {
  draftId: string;
  fields: DraftFields;
  /** The source and date in the user's language, for an item with no title and no words. */
  fallbackTitle: string;
}

function createEmptyContent({ id, source, createdAt, pages, clips }: Draft): ItemContent {
  return {
    id,
    source,
    title: '',
    body: '',
    createdAt,
    updatedAt: 0,
    conflictOfId: null,
    pages: pages.map(({ ocrStatus, ...page }) => page),
    clips,
    edits: {},
  };
}

/** A tag that the model added stays marked as such when the user keeps it. */
async function createTagLinks(
  transaction: SqlExecutor,
  itemId: string,
  tagNames: readonly string[],
  currentTime: number,
): Promise<TagLink[]> {
  const currentLinks = (await readItemDetail(transaction, itemId))?.tags ?? [];
  const links: TagLink[] = [];
  for (const name of tagNames) {
    const tag = await ensureLabel(transaction, 'tag', { name, isCreatedByAI: false }, currentTime);
    links.push(currentLinks.find((link) => link.tag.id === tag.id) ?? { tag, isFromAI: false });
  }
  return links;
}

async function applyEdits(
  transaction: SqlExecutor,
  content: ItemContent,
  { summary, categoryName, tagNames }: Partial<DraftFields>,
  currentTime: number,
): Promise<ItemContent['edits']> {
  const edits = { ...content.edits };
  if (summary !== undefined) edits.summary = summary.trim();
  if (tagNames) edits.tags = await createTagLinks(transaction, content.id, tagNames, currentTime);

  if (categoryName === null) {
    delete edits.category;
  } else if (categoryName === UNCATEGORISED_NAME) {
    edits.category = null;
  } else if (categoryName !== undefined) {
    const category = { name: categoryName, isCreatedByAI: false };
    edits.category = await ensureLabel(transaction, 'category', category, currentTime);
  }
  return edits;
}

/** Returns true when the draft would replace text that changed in the item after the edit began. */
function overwritesNewerText({ fields, baseFields }: Draft, stored: ItemContent): boolean {
  return (['title', 'body'] as const).some(
    (name) => new Set([baseFields[name], fields[name], stored[name]]).size === 3,
  );
}

async function writeDraftAsItem(
  library: Library,
  transaction: SqlExecutor,
  draft: Draft,
  fallbackTitle: string,
): Promise<string> {
  const currentTime = library.getCurrentTime();
  const stored = draft.itemId === null ? null : await readItemContent(transaction, draft.itemId);
  if (stored && !hasFieldChanges(draft.fields, draft.baseFields)) return stored.id;
  if (stored && overwritesNewerText(draft, stored)) {
    const conflictCopy = { ...stored, id: library.createId(), conflictOfId: stored.id };
    await writeLocalChange(transaction, conflictCopy, currentTime);
  }

  const content = stored ?? createEmptyContent(draft);
  const changes = getChangedFields(draft.fields, stored ? draft.baseFields : EMPTY_FIELDS);
  // Chunks reach SQLite inside JSON, where the database cannot replace the character itself.
  const body = replaceNullCharacters(changes.body ?? content.body);
  const typedTitle = collapseWhitespace(changes.title ?? content.title);
  const title = isBlank(typedTitle) ? (deriveTitle(body) ?? fallbackTitle) : typedTitle;
  const edits = await applyEdits(transaction, content, changes, currentTime);
  if (changes.categoryName === null) await expireResultWithoutCategory(transaction, content);
  await writeLocalChange(transaction, { ...content, title, body, edits }, currentTime);
  return content.id;
}

/** Turns the draft into an item in one transaction and returns its id. A failure keeps the draft. */
export function saveDraft(
  library: Library,
  { draftId, fields, fallbackTitle }: SaveRequest,
): Promise<string> {
  return library.database.runTransaction(async (transaction) => {
    const storedDraft = await readDraft(transaction, draftId);
    if (!storedDraft) throw new CodedError('draftMissing', `Draft ${draftId} does not exist`);

    const draft = { ...storedDraft, fields };
    const [errorCode] = Object.values(validateDraft(draft)) as string[];
    if (errorCode) throw new CodedError(errorCode, `Draft ${draftId} is invalid: ${errorCode}`);

    const itemId = await writeDraftAsItem(library, transaction, draft, fallbackTitle);
    await deleteDraftRows(transaction, draftId);
    return itemId;
  });
}
