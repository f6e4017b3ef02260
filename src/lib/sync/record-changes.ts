import type { SqlExecutor } from '@/lib/database/serialized-database';

/**
 * `item`, `aiResult` and `pin` use the item's id. `category` and `tag` hold a label's name, and
 * `categoryMerge` and `tagMerge` hold its merge or deletion. A `profile` id is a field name.
 */
export type RecordKind =
  | 'item'
  | 'aiResult'
  | 'pin'
  | 'category'
  | 'tag'
  | 'categoryMerge'
  | 'tagMerge'
  | 'chatMessage'
  | 'profile';

/** Every local write or deletion of synced data calls this in the same transaction. */
export async function markRecordChanged(
  transaction: SqlExecutor,
  kind: RecordKind,
  id: string,
  changedAt: number,
): Promise<void> {
  await transaction.run(
    `INSERT INTO record_changes (kind, id, changed_at) VALUES (?, ?, ?)
     ON CONFLICT DO UPDATE SET changed_at = max(excluded.changed_at, changed_at + 1)`,
    [kind, id, changedAt],
  );
}

export async function hasRecordChanges(executor: SqlExecutor): Promise<boolean> {
  return (await executor.queryFirst('SELECT 1 FROM record_changes LIMIT 1')) !== null;
}
