import type { SqlExecutor } from '@/lib/database/serialized-database';
import { deriveId } from '@/lib/identifiers';
import { isItemDeleted } from '@/lib/items/delete-item';
import type { AIResult, ItemContent } from '@/lib/items/item-content';
import { readAIResult, readItemContent } from '@/lib/items/read-item';
import { writeItemContent } from '@/lib/items/write-item';
import { markRecordChanged } from '@/lib/sync/record-changes';

import type { ItemRecord } from './archive-format';
import type { LabelRestorer } from './restore-labels';

/** `conflict` means that the texts differed, and that the older one is now a conflict copy. */
export type ItemOutcome = 'added' | 'conflict' | 'existing';

export interface RestoreContext {
  transaction: SqlExecutor;
  labelRestorer: LabelRestorer;
  /** The result of `listConflictCopyIds` before the first item was restored. */
  conflictCopyIds: ReadonlyMap<string, readonly string[]>;
  currentTime: number;
}

interface ItemVersion {
  content: ItemContent;
  aiResult: AIResult | null;
}

/** A deleted id never returns, because sync would delete it again. Every device derives the same. */
export async function resolveItemId(executor: SqlExecutor, archivedId: string): Promise<string> {
  let id = archivedId;
  while (await isItemDeleted(executor, id)) id = deriveId('restored', id);
  return id;
}

/** Returns the ids of the conflict copies, by the id that their original has or would return as. */
export async function listConflictCopyIds(executor: SqlExecutor): Promise<Map<string, string[]>> {
  const rows = await executor.query<{ id: string; conflict_of_id: string }>(
    'SELECT id, conflict_of_id FROM items WHERE conflict_of_id IS NOT NULL',
  );
  const copyIds = new Map<string, string[]>();
  for (const row of rows) {
    const originalId = await resolveItemId(executor, row.conflict_of_id);
    copyIds.set(originalId, [...(copyIds.get(originalId) ?? []), row.id]);
  }
  return copyIds;
}

/** A summary is text when the user wrote it on both sides. */
function hasSameText(first: ItemContent, second: ItemContent): boolean {
  const summaries = new Set([first.edits.summary, second.edits.summary]);
  const hasSameSummary = summaries.size === 1 || summaries.has(undefined);
  return first.title === second.title && first.body === second.body && hasSameSummary;
}

/** Sync turns a restored item into a conflict copy when it meets a later edit or a deletion. */
async function hasCopyWithText(
  { transaction, conflictCopyIds }: RestoreContext,
  content: ItemContent,
): Promise<boolean> {
  for (const id of conflictCopyIds.get(content.id) ?? []) {
    const copy = await readItemContent(transaction, id);
    if (copy && hasSameText(copy, content)) return true;
  }
  return false;
}

/** Marks the version with its own time, so that an old export never outranks newer synced text. */
async function writeVersion(
  { transaction, currentTime }: RestoreContext,
  { content, aiResult }: ItemVersion,
): Promise<void> {
  await writeItemContent(transaction, content, currentTime, aiResult);
  await markRecordChanged(transaction, 'item', content.id, content.updatedAt);
  if (aiResult) await markRecordChanged(transaction, 'aiResult', content.id, content.updatedAt);
}

/** Returns the id for a conflict copy of `content`, or null when that copy exists already. */
async function findConflictCopyId(
  executor: SqlExecutor,
  content: ItemContent,
): Promise<string | null> {
  let id = deriveId('restoreConflict', content.id, content.updatedAt);
  for (;;) {
    id = await resolveItemId(executor, id);
    const copy = await readItemContent(executor, id);
    if (!copy) return id;
    if (hasSameText(copy, content)) return null;
    id = deriveId('restoreConflict', id);
  }
}

function toConflictCopy({ content, aiResult }: ItemVersion, id: string): ItemVersion {
  return { content: { ...content, id, conflictOfId: content.id }, aiResult };
}

async function addItem(context: RestoreContext, record: ItemRecord): Promise<ItemOutcome> {
  const { transaction, labelRestorer } = context;
  const { id, updatedAt } = record.content;
  await writeVersion(context, await labelRestorer.restoreItemLabels(record));
  if (record.isPinned) {
    await transaction.run('UPDATE items SET is_pinned = 1 WHERE id = ?', [id]);
    await markRecordChanged(transaction, 'pin', id, updatedAt);
  }
  return 'added';
}

/** The text is the same, so a later version in the export only fills the fields that are unset here. */
async function fillUnsetFields(
  context: RestoreContext,
  record: ItemRecord,
  local: ItemContent,
): Promise<ItemOutcome> {
  const edits = { ...record.content.edits, ...local.edits };
  const hasNewEdits = Object.keys(edits).length > Object.keys(local.edits).length;
  if (hasNewEdits && record.content.updatedAt > local.updatedAt) {
    const content = { ...local, edits, updatedAt: record.content.updatedAt };
    const filledRecord = { ...record, content, aiResult: null };
    await writeVersion(context, await context.labelRestorer.restoreItemLabels(filledRecord));
  }
  return 'existing';
}

async function keepBothVersions(
  context: RestoreContext,
  record: ItemRecord,
  local: ItemContent,
): Promise<ItemOutcome> {
  const { transaction, labelRestorer } = context;
  if (record.content.updatedAt > local.updatedAt) {
    const copyId = await findConflictCopyId(transaction, local);
    const localVersion = { content: local, aiResult: await readAIResult(transaction, local.id) };
    if (copyId) await writeVersion(context, toConflictCopy(localVersion, copyId));
    await writeVersion(context, await labelRestorer.restoreItemLabels(record));
    return 'conflict';
  }

  const copyId = await findConflictCopyId(transaction, record.content);
  if (!copyId) return 'existing';
  await writeVersion(
    context,
    toConflictCopy(await labelRestorer.restoreItemLabels(record), copyId),
  );
  return 'conflict';
}

export async function restoreItem(
  context: RestoreContext,
  archivedRecord: ItemRecord,
): Promise<ItemOutcome> {
  const { transaction } = context;
  const { id, conflictOfId } = archivedRecord.content;
  const content = {
    ...archivedRecord.content,
    id: await resolveItemId(transaction, id),
    conflictOfId: conflictOfId && (await resolveItemId(transaction, conflictOfId)),
  };
  const record = { ...archivedRecord, content };

  const local = await readItemContent(transaction, content.id);
  if (local && hasSameText(local, content)) return fillUnsetFields(context, record, local);
  const isKnownId = local !== null || content.id !== id;
  if (isKnownId && (await hasCopyWithText(context, content))) return 'existing';
  return local ? keepBothVersions(context, record, local) : addItem(context, record);
}
