import { z } from 'zod';

import { chatMessageSchema } from '@/lib/chat/chat-messages';
import { aiResultSchema, itemContentSchema } from '@/lib/items/item-content';
import { labelSchema } from '@/lib/labels/label';
import { workProfileSchema } from '@/lib/profile/work-profile';

/** docs/archive.md describes the format. Raise the version when an older app would lose data. */
export const ARCHIVE_FORMAT = 'sheaf-export';
export const ARCHIVE_VERSION = 1;

export const MANIFEST_NAME = 'manifest.json';
export const LIBRARY_RECORD_NAME = 'data/library.json';
export const MARKDOWN_DIRECTORY = 'items';

export interface PartLimits {
  maxSize: number;
  maxEntryCount: number;
}

/** Below what ZIP holds without ZIP64, and what a FAT32 drive holds in one file. */
export const PART_LIMITS: PartLimits = { maxSize: 4_000_000_000, maxEntryCount: 65_534 };

/** A record is parsed in memory. The largest item that the app can save takes under half of this. */
export const MAX_RECORD_SIZE = 32 * 2 ** 20;

const countSchema = z.int().nonnegative();

/** The fields that every version of the manifest keeps. */
export const manifestHeaderSchema = z.object({
  format: z.literal(ARCHIVE_FORMAT),
  version: z.int().positive(),
});

export const manifestSchema = manifestHeaderSchema.extend({
  exportedAt: z.int(),
  partNumber: z.int().positive(),
  partCount: z.int().positive(),
  itemCounts: z.object({ scan: countSchema, voice: countSchema, manual: countSchema }),
  chatMessageCount: countSchema,
  chatRecordCount: countSchema,
});

const archivedLabelSchema = labelSchema.extend({
  isRetired: z.boolean(),
  mergedIntoId: z.string().nullable(),
  /** The label that is shown in its place: itself when active, and null when deleted. */
  resolvedId: z.string().nullable(),
});

export const libraryRecordSchema = z.object({
  profile: workProfileSchema,
  labels: z.object({ category: z.array(archivedLabelSchema), tag: z.array(archivedLabelSchema) }),
});

export const itemRecordSchema = z.object({
  content: itemContentSchema,
  aiResult: aiResultSchema.nullable(),
  isPinned: z.boolean(),
  /** Files that `content` names and that the exporting phone no longer had. */
  missingMediaPaths: z.array(z.string()),
});

export const chatRecordSchema = z.array(chatMessageSchema);

export type Manifest = z.infer<typeof manifestSchema>;
export type ItemCounts = Manifest['itemCounts'];
export type ArchivedLabel = z.infer<typeof archivedLabelSchema>;
export type LibraryRecord = z.infer<typeof libraryRecordSchema>;
export type ItemRecord = z.infer<typeof itemRecordSchema>;

export function getRecordName(kind: 'items' | 'chat', index: number): string {
  return `data/${kind}/${String(index + 1).padStart(5, '0')}.json`;
}

export function sumItemCounts({ scan, voice, manual }: ItemCounts): number {
  return scan + voice + manual;
}

/** What an export or a library holds, as the screens list it. */
export interface Contents {
  itemCounts: ItemCounts;
  categoryCount: number;
  tagCount: number;
  chatMessageCount: number;
  hasProfile: boolean;
}

export function summariseLibraryRecord({
  profile,
  labels,
}: LibraryRecord): Omit<Contents, 'itemCounts' | 'chatMessageCount'> {
  const isActive = (label: ArchivedLabel): boolean => label.resolvedId === label.id;
  return {
    categoryCount: labels.category.filter(isActive).length,
    tagCount: labels.tag.filter(isActive).length,
    hasProfile: Object.values(profile).some((value) => value !== ''),
  };
}

export function hasNoContents(contents: Contents): boolean {
  const { itemCounts, categoryCount, tagCount, chatMessageCount, hasProfile } = contents;
  return (
    !hasProfile && sumItemCounts(itemCounts) + categoryCount + tagCount + chatMessageCount === 0
  );
}
