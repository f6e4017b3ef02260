import { z } from 'zod';

/**
 * A label is a category or a tag.
 *
 * Its id derives from its name, so two devices that create the same name create the same label.
 * Renaming, merging and deleting retire the row and leave items untouched: an item keeps the id
 * that it was given, and queries follow that row's `resolved_id` to the label that is shown. An
 * active label resolves to itself, and a deleted one to null.
 */
export type LabelKind = 'category' | 'tag';

export const LABEL_TABLES = { category: 'categories', tag: 'tags' } as const;

export const labelSchema = z.object({
  id: z.string(),
  name: z.string(),
  isCreatedByAI: z.boolean(),
});

export type Label = z.infer<typeof labelSchema>;

export interface LabelRow {
  id: string;
  name: string;
  created_by_ai: number;
}

export function toLabel(row: LabelRow): Label {
  return { id: row.id, name: row.name, isCreatedByAI: row.created_by_ai === 1 };
}
