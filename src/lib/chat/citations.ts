import type { ItemSource } from '@/lib/items/item-content';
import type { Passage } from '@/lib/items/passage';
import type { StoredItemText } from '@/lib/search/read-item-texts';
import { toPassage, type Section } from '@/lib/search/sections';
import { collapseWhitespace } from '@/lib/text/length';

import type { StoredCitation } from './chat-messages';
import { findByChecksum, getChecksum } from './checksum';

export type Citation =
  | { itemId: string; isDeleted: true }
  | {
      itemId: string;
      isDeleted: false;
      title: string;
      source: ItemSource;
      /** Null, like `passage`, when the item no longer holds the cited sentence. */
      quote: string | null;
      passage: Passage | null;
    };

export function createCitation(itemId: string, sentence: Section): StoredCitation {
  return { itemId, ...toPassage(sentence), checksum: getChecksum(sentence.text) };
}

function findCitedSentence(citation: StoredCitation, item: StoredItemText): Section | null {
  const { pageIndex, checksum } = citation;
  const text = pageIndex === null ? item.body : (item.pageTexts[pageIndex] ?? '');
  const length = citation.end - citation.start;
  if (length <= 0) return null;
  const isUnmoved = getChecksum(text.slice(citation.start, citation.end)) === checksum;
  const start = isUnmoved ? citation.start : findByChecksum(text, length, checksum);
  const end = start + length;
  return start === -1 ? null : { pageIndex, start, end, text: text.slice(start, end) };
}

/** Reads the quote from the item as it is now. */
export function resolveCitation(
  citation: StoredCitation,
  item: StoredItemText | undefined,
): Citation {
  if (!item) return { itemId: citation.itemId, isDeleted: true };
  const sentence = findCitedSentence(citation, item);
  return {
    itemId: item.id,
    isDeleted: false,
    title: item.title,
    source: item.source,
    quote: sentence && collapseWhitespace(sentence.text),
    passage: sentence && toPassage(sentence),
  };
}
