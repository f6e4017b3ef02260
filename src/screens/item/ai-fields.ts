import type { ItemDetail } from '@/lib/items/item-detail';

export type AIFields = Record<'summary' | 'category' | 'tags', boolean>;

/** Returns true for each field that AI has filled and the user has not edited. */
export function getAIFields({ summary, category, tags, edits }: ItemDetail): AIFields {
  return {
    summary: Boolean(summary) && edits.summary === undefined,
    category: category !== null && edits.category === undefined,
    tags: tags.length > 0 && edits.tags === undefined,
  };
}
