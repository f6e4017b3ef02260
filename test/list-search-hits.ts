import type { Library } from '@/lib/library';
import { searchItems } from '@/lib/search/search-items';
import type { SearchHit, SearchRequest, TextRange } from '@/lib/search/search-types';

type SearchOptions = Partial<Omit<SearchRequest, 'text'>>;

export async function listHits(
  library: Library,
  text: string,
  { mode = 'keyword', filters = {} }: SearchOptions = {},
): Promise<SearchHit[]> {
  return (await searchItems(library, { text, mode, filters }, 0)).hits;
}

export async function listHitTitles(library: Library, text: string, options?: SearchOptions) {
  return (await listHits(library, text, options)).map((hit) => hit.item.title);
}

export function sliceRanges(text: string, ranges: readonly TextRange[]): string[] {
  return ranges.map(({ start, end }) => text.slice(start, end));
}
