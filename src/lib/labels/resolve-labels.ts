import type { SqlExecutor } from '@/lib/database/serialized-database';

import { LABEL_TABLES, type LabelKind } from './label';

interface MergeRow {
  id: string;
  name_key: string;
  is_retired: number;
  merged_into_id: string | null;
  resolved_id: string | null;
}

/** Follows merges to their end. Two devices can merge labels into each other: the lowest id stays. */
function findRoot(start: MergeRow, rowsById: Map<string, MergeRow>): MergeRow | undefined {
  const path: MergeRow[] = [];
  let row: MergeRow | undefined = start;
  while (row?.is_retired) {
    if (path.includes(row)) {
      const cycle = path.slice(path.indexOf(row));
      return cycle.reduce((lowest, member) => (member.id < lowest.id ? member : lowest));
    }
    path.push(row);
    row = row.merged_into_id === null ? undefined : rowsById.get(row.merged_into_id);
  }
  return row;
}

/** Recomputes `resolved_id` from the merges alone, so the order of their arrival has no effect. */
export async function resolveLabels(transaction: SqlExecutor, kind: LabelKind): Promise<void> {
  const table = LABEL_TABLES[kind];
  const rows = await transaction.query<MergeRow>(
    `SELECT id, name_key, is_retired, merged_into_id, resolved_id FROM ${table} ORDER BY id`,
  );
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const roots = rows.map((row) => findRoot(row, rowsById));

  const activeIdsByKey = new Map<string, string>();
  for (const root of roots) {
    if (root && !activeIdsByKey.has(root.name_key)) activeIdsByKey.set(root.name_key, root.id);
  }

  for (const [index, row] of rows.entries()) {
    const root = roots[index];
    const resolvedId = (root && activeIdsByKey.get(root.name_key)) ?? null;
    if (resolvedId === row.resolved_id) continue;
    await transaction.run(`UPDATE ${table} SET resolved_id = ? WHERE id = ?`, [resolvedId, row.id]);
  }
}
