import type { SqlExecutor } from '@/lib/database/serialized-database';
import type { Library } from '@/lib/library';
import { markRecordChanged } from '@/lib/sync/record-changes';
import { CodedError } from '@/services/coded-error';

import { LABEL_TABLES, type Label, type LabelKind } from './label';
import { normalizeLabelName, validateLabelName } from './label-names';
import { ensureLabel, findLabelByName, retireLabel } from './label-rows';

function parseLabelName(kind: LabelKind, input: string): string {
  const name = normalizeLabelName(kind, input);
  const errorCode = validateLabelName(kind, name);
  if (errorCode) throw new CodedError(errorCode, `${kind} name is invalid: ${errorCode}`);
  return name;
}

/** Sync and restore can leave several active rows with one name. They show as one, and go as one. */
async function recordMerge(
  transaction: SqlExecutor,
  kind: LabelKind,
  id: string,
  targetId: string | null,
  currentTime: number,
): Promise<void> {
  const rows = await transaction.query<{ id: string }>(
    `SELECT id FROM ${LABEL_TABLES[kind]} WHERE id = ? OR (resolved_id = ? AND NOT is_retired)`,
    [id, id],
  );
  for (const row of rows) {
    await retireLabel(transaction, kind, row.id, targetId);
    await markRecordChanged(transaction, `${kind}Merge`, row.id, currentTime);
  }
}

export function createLabel(library: Library, kind: LabelKind, input: string): Promise<Label> {
  return library.database.runTransaction(async (transaction) => {
    const name = parseLabelName(kind, input);
    if (await findLabelByName(transaction, kind, name)) {
      throw new CodedError('labelNameTaken', `An active ${kind} has the same name key`);
    }
    return ensureLabel(transaction, kind, { name, isCreatedByAI: false }, library.getCurrentTime());
  });
}

/** Returns the other label that has the new name, in which case nothing changes, or else null. */
export function renameLabel(
  library: Library,
  kind: LabelKind,
  id: string,
  input: string,
): Promise<Label | null> {
  return library.database.runTransaction(async (transaction) => {
    const name = parseLabelName(kind, input);
    const currentTime = library.getCurrentTime();
    const labelWithName = await findLabelByName(transaction, kind, name);
    if (labelWithName && labelWithName.id !== id) return labelWithName;

    if (labelWithName) {
      await transaction.run(
        `UPDATE ${LABEL_TABLES[kind]} SET name = ?, created_by_ai = 0 WHERE id = ?`,
        [name, id],
      );
      await markRecordChanged(transaction, kind, id, currentTime);
    } else {
      const target = await ensureLabel(
        transaction,
        kind,
        { name, isCreatedByAI: false },
        currentTime,
      );
      await recordMerge(transaction, kind, id, target.id, currentTime);
    }
    return null;
  });
}

export function mergeLabel(
  library: Library,
  kind: LabelKind,
  id: string,
  targetId: string,
): Promise<void> {
  return library.database.runTransaction((transaction) =>
    recordMerge(transaction, kind, id, targetId, library.getCurrentTime()),
  );
}

export function deleteLabel(library: Library, kind: LabelKind, id: string): Promise<void> {
  return library.database.runTransaction((transaction) =>
    recordMerge(transaction, kind, id, null, library.getCurrentTime()),
  );
}
