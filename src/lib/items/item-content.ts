import { z } from 'zod';

import { labelSchema } from '@/lib/labels/label';

export const ITEM_SOURCES = ['scan', 'voice', 'manual'] as const;

export type ItemSource = (typeof ITEM_SOURCES)[number];
export type AIStatus = 'pending' | 'done' | 'failed' | 'unsupported' | 'edited';

export const mediaPathSchema = z.string().regex(/^media\/[\w-]+\.\w+$/);

const pageSchema = z.object({
  id: z.string(),
  imagePath: mediaPathSchema,
  width: z.int(),
  height: z.int(),
  ocrText: z.string(),
});

const audioClipSchema = z.object({
  id: z.string(),
  filePath: mediaPathSchema,
  durationSec: z.number(),
  language: z.string(),
  /** Input levels in 0..1, evenly spaced over the clip. */
  levels: z.array(z.number()),
});

const tagLinkSchema = z.object({ tag: labelSchema, isFromAI: z.boolean() });

/** All that the user made of an item. Sync objects and exports store this shape. */
export const itemContentSchema = z.object({
  id: z.string(),
  source: z.enum(ITEM_SOURCES),
  title: z.string(),
  body: z.string(),
  createdAt: z.int(),
  updatedAt: z.int(),
  /** The item that this one is a conflict copy of. */
  conflictOfId: z.string().nullable(),
  pages: z.array(pageSchema),
  clips: z.array(audioClipSchema),
  /** The fields that the user set. AI fills those that are absent. */
  edits: z.object({
    summary: z.string().optional(),
    category: labelSchema.nullable().optional(),
    tags: z.array(tagLinkSchema).optional(),
  }),
});

/** The model's latest output for an item. Sync objects and exports store this shape. */
export const aiResultSchema = z.object({
  /** `getOrganiseInputHash` of the content that the result was computed for. */
  inputHash: z.string(),
  summary: z.string(),
  category: labelSchema.nullable(),
  tags: z.array(labelSchema),
});

export type Page = z.infer<typeof pageSchema>;
export type AudioClip = z.infer<typeof audioClipSchema>;
export type TagLink = z.infer<typeof tagLinkSchema>;
export type ItemContent = z.infer<typeof itemContentSchema>;
export type AIResult = z.infer<typeof aiResultSchema>;

export function getMediaPaths({ pages, clips }: Pick<ItemContent, 'pages' | 'clips'>): string[] {
  return [...pages.map((page) => page.imagePath), ...clips.map((clip) => clip.filePath)];
}
