import type { SqlExecutor } from '@/lib/database/serialized-database';
import { readItemDetail, type ItemDetail } from '@/lib/items/item-detail';
import { readAIResult } from '@/lib/items/read-item';
import { LABEL_TABLES, toLabel, type LabelKind, type LabelRow } from '@/lib/labels/label';
import { readWorkProfile } from '@/lib/profile/work-profile';

import type { ArchivedLabel, ItemRecord, LibraryRecord } from './archive-format';

interface ArchivedLabelRow extends LabelRow {
  is_retired: number;
  merged_into_id: string | null;
  resolved_id: string | null;
}

export interface ItemSnapshot {
  record: Omit<ItemRecord, 'missingMediaPaths'>;
  detail: ItemDetail;
}

async function listAllLabels(executor: SqlExecutor, kind: LabelKind): Promise<ArchivedLabel[]> {
  const rows = await executor.query<ArchivedLabelRow>(
    `SELECT id, name, created_by_ai, is_retired, merged_into_id, resolved_id
     FROM ${LABEL_TABLES[kind]} ORDER BY rowid`,
  );
  return rows.map((row) => ({
    ...toLabel(row),
    isRetired: row.is_retired === 1,
    mergedIntoId: row.merged_into_id,
    resolvedId: row.resolved_id,
  }));
}

export async function readLibraryRecord(executor: SqlExecutor): Promise<LibraryRecord> {
  return {
    profile: await readWorkProfile(executor),
    labels: {
      category: await listAllLabels(executor, 'category'),
      tag: await listAllLabels(executor, 'tag'),
    },
  };
}

export async function readItemSnapshot(
  transaction: SqlExecutor,
  id: string,
): Promise<ItemSnapshot | null> {
  const detail = await readItemDetail(transaction, id);
  if (!detail) return null;
  const { summary, category, tags, aiStatus, isPinned, ...content } = detail;
  return { detail, record: { content, aiResult: await readAIResult(transaction, id), isPinned } };
}
