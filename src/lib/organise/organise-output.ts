import { z } from 'zod';

import type { LabelKind } from '@/lib/labels/label';
import { normalizeLabelName, removeDuplicateNames } from '@/lib/labels/label-names';
import { MAX_LABEL_LENGTH, MAX_SUMMARY_LENGTH } from '@/lib/limits';
import { abbreviateText, collapseWhitespace, truncateText } from '@/lib/text/length';

export const MAX_AI_TAG_COUNT = 5;

function repairLabelName(kind: LabelKind, name: string): string {
  return truncateText(normalizeLabelName(kind, name), MAX_LABEL_LENGTH[kind]).trimEnd();
}

function repairTagNames(tags: string | string[]): string[] {
  const names = typeof tags === 'string' ? tags.split(/[,、]/) : tags;
  const repairedNames = names.map((name) => repairLabelName('tag', name));
  return removeDuplicateNames(repairedNames).slice(0, MAX_AI_TAG_COUNT);
}

/** Repairs fields that are too long, and rejects an output that lacks one. */
export const organiseOutputSchema = z
  .object({
    summary: z.string(),
    category: z.string(),
    tags: z.union([z.array(z.coerce.string()), z.string()]),
  })
  .transform(({ summary, category, tags }) => ({
    summary: abbreviateText(collapseWhitespace(summary), MAX_SUMMARY_LENGTH),
    category: repairLabelName('category', category),
    tags: repairTagNames(tags),
  }))
  .refine(({ summary, category, tags }) => summary !== '' && category !== '' && tags.length > 0);

export type OrganiseOutput = z.infer<typeof organiseOutputSchema>;
