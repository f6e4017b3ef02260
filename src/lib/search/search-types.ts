import type { ItemSource } from '@/lib/items/item-content';
import type { ItemListEntry } from '@/lib/items/list-items';
import type { Passage } from '@/lib/items/passage';

import type { TextRange } from './sentences';

export type { TextRange };

export const SEARCH_PAGE_SIZE = 20;

export type SearchMode = 'keyword' | 'meaning';

export interface SearchFilters {
  /** Null selects the uncategorised items. */
  categoryId?: string | null;
  tagId?: string;
  source?: ItemSource;
  /** Milliseconds since the Unix epoch, included. */
  createdFrom?: number;
  /** Milliseconds since the Unix epoch, excluded. */
  createdBefore?: number;
}

export interface SearchRequest {
  /** A blank text lists the items that pass `filters`, newest first. */
  text: string;
  mode: SearchMode;
  filters: SearchFilters;
}

export interface Snippet {
  /** One line, with an ellipsis where it is cut. */
  text: string;
  highlights: TextRange[];
}

export interface SearchHit {
  item: ItemListEntry;
  titleHighlights: TextRange[];
  /** The text around the match, or the item's preview when its text has no match. */
  snippet: Snippet;
  /** What the item's screen scrolls to, or null when the item's text has no match. */
  passage: Passage | null;
  /** The scanned page that shows the match, from 1, in an item of several pages. */
  pageNumber: number | null;
}

export interface SearchPage {
  totalCount: number;
  hits: SearchHit[];
}
