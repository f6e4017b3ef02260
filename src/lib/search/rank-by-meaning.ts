import type { Library } from '@/lib/library';
import { CodedError } from '@/services/coded-error';

import { readChunks, type ItemChunk } from './chunk-rows';
import { embedQuery } from './embed-query';
import { findNearestChunks } from './nearest-chunks';
import type { SearchFilters } from './search-types';

const MEANING_CHUNK_COUNT = 20;

/** Returns the chunks nearest to `text`, best first. */
export async function rankChunksByMeaning(
  library: Library,
  text: string,
  filters: SearchFilters,
): Promise<ItemChunk[]> {
  const queries = await library.modelMutex.runExclusive(() => embedQuery(library, text));
  if (queries.length === 0) {
    throw new CodedError('embedderUnavailable', 'No ready embedder covers the language of text');
  }
  const nearest = await findNearestChunks(library.database, queries, filters, MEANING_CHUNK_COUNT);
  return readChunks(
    library.database,
    nearest.filter(({ cosine }) => cosine > 0).map(({ chunkId }) => chunkId),
  );
}

/** Returns the best of the nearest chunks of each item, best first. */
export async function rankByMeaning(
  library: Library,
  text: string,
  filters: SearchFilters,
): Promise<ItemChunk[]> {
  const chunks = await rankChunksByMeaning(library, text, filters);
  return chunks.filter(
    (chunk, index) => chunks.findIndex(({ itemId }) => itemId === chunk.itemId) === index,
  );
}
