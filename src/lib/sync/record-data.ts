import { deleteChatMessage, readChatMessage, writeChatMessage } from '@/lib/chat/chat-messages';
import type { SqlExecutor } from '@/lib/database/serialized-database';
import { deleteItemRows } from '@/lib/items/delete-item';
import { readAIResult, readItemContent } from '@/lib/items/read-item';
import { writeAIResult, writeItemContent } from '@/lib/items/write-item';
import { LABEL_TABLES, type Label, type LabelKind } from '@/lib/labels/label';
import {
  deleteUnusedAITags,
  insertLabelIfMissing,
  readLabel,
  retireLabel,
} from '@/lib/labels/label-rows';
import { readWorkProfile, WORK_PROFILE_FIELDS, writeWorkProfile } from '@/lib/profile/work-profile';

import type { LabelMerge, RecordData, RecordKey, SyncRecord } from './sync-record';

const MERGED_LABEL_KINDS = { categoryMerge: 'category', tagMerge: 'tag' } as const;

async function readLabelMerge(
  executor: SqlExecutor,
  kind: LabelKind,
  id: string,
): Promise<LabelMerge | null> {
  const row = await executor.queryFirst<{ targetId: string | null }>(
    `SELECT merged_into_id AS targetId FROM ${LABEL_TABLES[kind]} WHERE id = ? AND is_retired`,
    [id],
  );
  const label = await readLabel(executor, kind, id);
  if (!row || !label) return null;
  const target = row.targetId === null ? null : await readLabel(executor, kind, row.targetId);
  return { label, target };
}

/** Returns null when there is no such record, as for the pin of a deleted item. */
export async function readRecordData(
  executor: SqlExecutor,
  { kind, id }: RecordKey,
): Promise<RecordData | null> {
  switch (kind) {
    case 'item':
      return { kind, value: await readItemContent(executor, id) };
    case 'aiResult': {
      const value = await readAIResult(executor, id);
      return value && { kind, value };
    }
    case 'pin': {
      const row = await executor.queryFirst<{ is_pinned: number }>(
        'SELECT is_pinned FROM items WHERE id = ?',
        [id],
      );
      return row && { kind, value: row.is_pinned === 1 };
    }
    case 'category':
    case 'tag':
      return { kind, value: await readLabel(executor, kind, id) };
    case 'categoryMerge':
    case 'tagMerge': {
      const value = await readLabelMerge(executor, MERGED_LABEL_KINDS[kind], id);
      return value && { kind, value };
    }
    case 'chatMessage':
      return { kind, value: await readChatMessage(executor, id) };
    case 'profile': {
      const field = WORK_PROFILE_FIELDS.find((name) => name === id);
      return field ? { kind, value: (await readWorkProfile(executor))[field] } : null;
    }
  }
}

async function writeLabel(transaction: SqlExecutor, kind: LabelKind, label: Label): Promise<void> {
  await insertLabelIfMissing(transaction, kind, label);
  await transaction.run(
    `UPDATE ${LABEL_TABLES[kind]} SET name = ?, created_by_ai = ? WHERE id = ?`,
    [label.name, Number(label.isCreatedByAI), label.id],
  );
}

async function writeLabelMerge(
  transaction: SqlExecutor,
  kind: LabelKind,
  { label, target }: LabelMerge,
): Promise<void> {
  await insertLabelIfMissing(transaction, kind, label);
  if (target) await insertLabelIfMissing(transaction, kind, target);
  await retireLabel(transaction, kind, label.id, target?.id ?? null);
}

/** Writes the value to the content tables. Returns the media paths of an item that it deleted. */
export async function writeRecordData(
  transaction: SqlExecutor,
  { id, version, data }: SyncRecord,
  currentTime: number,
): Promise<string[]> {
  switch (data.kind) {
    case 'item':
      if (!data.value) return deleteItemRows(transaction, id, version.updatedAt);
      await writeItemContent(transaction, data.value, currentTime);
      break;
    case 'aiResult': {
      const content = await readItemContent(transaction, id);
      if (content) await writeAIResult(transaction, content, data.value, currentTime);
      break;
    }
    case 'pin':
      await transaction.run('UPDATE items SET is_pinned = ? WHERE id = ?', [
        Number(data.value),
        id,
      ]);
      break;
    case 'category':
    case 'tag':
      if (data.value) await writeLabel(transaction, data.kind, data.value);
      else await deleteUnusedAITags(transaction, [id], currentTime);
      break;
    case 'categoryMerge':
    case 'tagMerge':
      await writeLabelMerge(transaction, MERGED_LABEL_KINDS[data.kind], data.value);
      break;
    case 'chatMessage':
      if (data.value) await writeChatMessage(transaction, data.value);
      else await deleteChatMessage(transaction, id);
      break;
    case 'profile': {
      const profile = await readWorkProfile(transaction);
      await writeWorkProfile(transaction, { ...profile, [id]: data.value });
      break;
    }
  }
  return [];
}
