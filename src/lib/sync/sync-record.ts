import { z } from 'zod';

import { chatMessageSchema } from '@/lib/chat/chat-messages';
import { aiResultSchema, getMediaPaths, itemContentSchema } from '@/lib/items/item-content';
import { labelSchema } from '@/lib/labels/label';

import type { RecordKind } from './record-changes';
import { versionSchema, type Version } from './version';

/** A null `target` deletes the label. */
const labelMergeSchema = z.object({ label: labelSchema, target: labelSchema.nullable() });

/** A null `value` is a tombstone. */
const recordDataSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('item'), value: itemContentSchema.nullable() }),
  z.object({ kind: z.literal('aiResult'), value: aiResultSchema }),
  z.object({ kind: z.literal('pin'), value: z.boolean() }),
  z.object({ kind: z.literal(['category', 'tag']), value: labelSchema.nullable() }),
  z.object({ kind: z.literal(['categoryMerge', 'tagMerge']), value: labelMergeSchema }),
  z.object({ kind: z.literal('chatMessage'), value: chatMessageSchema.nullable() }),
  z.object({ kind: z.literal('profile'), value: z.string() }),
]);

/** The plaintext of a record object, as JSON. */
export const recordObjectSchema = z.object({
  id: z.string(),
  version: versionSchema,
  data: recordDataSchema,
  /** Media that the uploading device has lost, which no device waits for. */
  unavailablePaths: z.array(z.string()),
});

export type LabelMerge = z.infer<typeof labelMergeSchema>;
export type RecordData = z.infer<typeof recordDataSchema>;
export type RecordObject = z.infer<typeof recordObjectSchema>;

export interface RecordKey {
  kind: RecordKind;
  id: string;
}

/** One version of the smallest unit that syncs. */
export interface SyncRecord {
  id: string;
  version: Version;
  data: RecordData;
}

export function getRecordKey({ id, data }: SyncRecord): RecordKey {
  return { kind: data.kind, id };
}

/** Returns true for the kinds whose id is an item's id. */
export function isItemKind(kind: RecordKind): boolean {
  return kind === 'item' || kind === 'aiResult' || kind === 'pin';
}

export function getRecordMediaPaths({ data }: SyncRecord): string[] {
  return data.kind === 'item' && data.value ? getMediaPaths(data.value) : [];
}
