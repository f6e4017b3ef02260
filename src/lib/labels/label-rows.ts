import type { SqlExecutor } from '@/lib/database/serialized-database';
import { deriveId } from '@/lib/identifiers';
import { markRecordChanged } from '@/lib/sync/record-changes';

import { LABEL_TABLES, toLabel, type Label, type LabelKind, type LabelRow } from './label';
import { getLabelKey } from './label-names';
import { resolveLabels } from './resolve-labels';

/** Returns the row with `id`, whether it is active or retired. */
export async function readLabel(
  executor: SqlExecutor,
  kind: LabelKind,
  id: string,
): Promise<Label | null> {
  const row = await executor.queryFirst<LabelRow>(
    `SELECT id, name, created_by_ai FROM ${LABEL_TABLES[kind]} WHERE id = ?`,
    [id],
  );
  return row && toLabel(row);
}

/** Returns the active label called `name`, or with `followsMerges`, the one it was merged into. */
export async function findLabelByName(
  executor: SqlExecutor,
  kind: LabelKind,
  name: string,
  { followsMerges = false } = {},
): Promise<Label | null> {
  const table = LABEL_TABLES[kind];
  const row = await executor.queryFirst<LabelRow>(
    `SELECT active.id, active.name, active.created_by_ai
     FROM ${table} AS named JOIN ${table} AS active ON active.id = named.resolved_id
     WHERE named.name_key = ? AND (named.id = active.id OR ?)
     ORDER BY named.id = active.id DESC, named.rowid DESC`,
    [getLabelKey(name), Number(followsMerges)],
  );
  return row && toLabel(row);
}

export async function insertLabelIfMissing(
  transaction: SqlExecutor,
  kind: LabelKind,
  label: Label,
): Promise<void> {
  const table = LABEL_TABLES[kind];
  const key = getLabelKey(label.name);
  // Sync and restore can deliver a merge before the label that is its target.
  const relatedRows = await transaction.query<{ id: string }>(
    `SELECT id FROM ${table} WHERE id = ? OR name_key = ? OR merged_into_id = ?`,
    [label.id, key, label.id],
  );
  if (relatedRows.some((row) => row.id === label.id)) return;

  await transaction.run(
    `INSERT INTO ${table} (id, name, name_key, created_by_ai, resolved_id) VALUES (?, ?, ?, ?, ?)`,
    [label.id, label.name, key, Number(label.isCreatedByAI), label.id],
  );
  if (relatedRows.length > 0) await resolveLabels(transaction, kind);
}

/** A retired id is never reused, so a name that returns takes the id of its next generation. */
async function deriveUnusedId(
  executor: SqlExecutor,
  kind: LabelKind,
  name: string,
): Promise<string> {
  for (let generation = 0; ; generation += 1) {
    const id = deriveId(kind, getLabelKey(name), generation);
    if (!(await readLabel(executor, kind, id))) return id;
  }
}

/** Returns the label called `name`, which it creates if needed. AI output follows earlier merges. */
export async function ensureLabel(
  transaction: SqlExecutor,
  kind: LabelKind,
  { name, isCreatedByAI }: Omit<Label, 'id'>,
  currentTime: number,
): Promise<Label> {
  const existing = await findLabelByName(transaction, kind, name, { followsMerges: isCreatedByAI });
  if (existing) return existing;

  const label = { id: await deriveUnusedId(transaction, kind, name), name, isCreatedByAI };
  await insertLabelIfMissing(transaction, kind, label);
  await markRecordChanged(transaction, kind, label.id, currentTime);
  return label;
}

/** Merges the label into `targetId`, or deletes it when `targetId` is null. */
export async function retireLabel(
  transaction: SqlExecutor,
  kind: LabelKind,
  id: string,
  targetId: string | null,
): Promise<void> {
  await transaction.run(
    `UPDATE ${LABEL_TABLES[kind]} SET is_retired = 1, merged_into_id = ? WHERE id = ?`,
    [targetId, id],
  );
  await resolveLabels(transaction, kind);
}

/** An AI tag is made of its item's words, so it goes when no item or merge refers to it. */
export async function deleteUnusedAITags(
  transaction: SqlExecutor,
  tagIds: readonly string[],
  currentTime: number,
): Promise<void> {
  if (tagIds.length === 0) return;
  const deletedRows = await transaction.query<{ id: string }>(
    `DELETE FROM tags
     WHERE id IN (SELECT value FROM json_each(?)) AND created_by_ai AND NOT is_retired
       AND NOT EXISTS (SELECT 1 FROM item_tags WHERE tag_id = tags.id)
       AND NOT EXISTS (SELECT 1 FROM tags AS merged WHERE merged.merged_into_id = tags.id)
       AND NOT EXISTS (
         SELECT 1 FROM tags AS other WHERE other.resolved_id = tags.id AND other.id <> tags.id)
     RETURNING id`,
    [JSON.stringify(tagIds)],
  );
  for (const { id } of deletedRows) await markRecordChanged(transaction, 'tag', id, currentTime);
}
