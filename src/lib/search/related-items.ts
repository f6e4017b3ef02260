import type { SqlExecutor } from '@/lib/database/serialized-database';
import { listItemsByIds, type ItemListEntry } from '@/lib/items/list-items';

import { readChunks } from './chunk-rows';
import { findNearestChunks } from './nearest-chunks';
import { averageVectors, decodeVector, quantizeVector } from './vectors';

const MAX_RELATED_ITEM_COUNT = 3;
const MIN_RELATED_COSINE = 0.3;
const MAX_AVERAGED_CHUNK_COUNT = 32;
const NEAREST_CHUNK_COUNT = 50;

/** Returns the items nearest to the mean of this item's stored vectors, so it calls no model. */
export async function listRelatedItems(
  executor: SqlExecutor,
  itemId: string,
): Promise<ItemListEntry[]> {
  const rows = await executor.query<{ modelId: string; vector: Uint8Array }>(
    `SELECT model_id AS modelId, vector FROM items JOIN chunks ON chunks.item_row_id = row_id
     JOIN chunk_embeddings ON chunk_id = chunks.id JOIN chunk_vectors USING (chunk_id)
     WHERE items.id = ? ORDER BY chunks.id LIMIT ?`,
    [itemId, MAX_AVERAGED_CHUNK_COUNT],
  );
  const modelId = rows[0]?.modelId;
  if (modelId === undefined) return [];
  const vectors = rows
    .filter((row) => row.modelId === modelId)
    .map((row) => decodeVector(row.vector));
  const query = { modelId, vector: quantizeVector(averageVectors(vectors)) };

  const filters = { excludedItemId: itemId };
  const nearest = await findNearestChunks(executor, [query], filters, NEAREST_CHUNK_COUNT);
  const chunks = await readChunks(
    executor,
    nearest.filter(({ cosine }) => cosine >= MIN_RELATED_COSINE).map(({ chunkId }) => chunkId),
  );
  const itemIds = [...new Set(chunks.map((chunk) => chunk.itemId))];
  return listItemsByIds(executor, itemIds.slice(0, MAX_RELATED_ITEM_COUNT));
}
