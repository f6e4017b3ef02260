import { skipToken } from '@reduxjs/toolkit/query';

import { getChangedFields, type Draft } from '@/lib/drafts/draft';
import { getAIFields, type AIFields } from '@/screens/item/ai-fields';
import { useGetItemQuery } from '@/store/items-api';

/** Returns true for each field of `draft` that still holds what AI gave its item. */
export function useAIFields({ itemId, fields, baseFields }: Draft): AIFields {
  const { currentData: item } = useGetItemQuery(itemId ?? skipToken);
  if (!item) return { summary: false, category: false, tags: false };

  const { summary, category, tags } = getAIFields(item);
  const changes = getChangedFields(fields, baseFields);
  // A field is empty when AI finished after the draft began.
  return {
    summary: summary && changes.summary === undefined && fields.summary !== '',
    category: category && changes.categoryName === undefined && fields.categoryName !== null,
    tags: tags && changes.tagNames === undefined && fields.tagNames.length > 0,
  };
}
