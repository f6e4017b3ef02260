import type { SqlExecutor } from '@/lib/database/serialized-database';

import {
  createItemCondition,
  createRowIdCondition,
  type ItemFilters,
  type SqlCondition,
} from './filters';
import { loadSignIndex, MAX_EXACT_VECTOR_COUNT, readModelState, type SignIndex } from './sign-bits';
import { decodeVector, getCosine, getHammingDistances, getSignBits, type Vector } from './vectors';

export interface QueryVector {
  modelId: string;
  vector: Vector;
}

export interface ScoredChunk {
  chunkId: number;
  itemRowId: number;
  cosine: number;
}

const RERANK_COUNT = 400;
const EXCLUDED_DISTANCE = 0xffff;

/** Returns the exact cosine of each chunk of the query's model that satisfies `condition`. */
async function scoreChunksWhere(
  executor: SqlExecutor,
  { modelId, vector }: QueryVector,
  condition: SqlCondition,
  modelColumn: 'model_id' | '+model_id' = 'model_id',
): Promise<ScoredChunk[]> {
  const rows = await executor.query<{ chunkId: number; itemRowId: number; vector: Uint8Array }>(
    `SELECT chunk_id AS chunkId, item_row_id AS itemRowId, vector
     FROM chunk_embeddings JOIN chunk_vectors USING (chunk_id)
     WHERE ${modelColumn} = ? AND ${condition.sql}`,
    [modelId, ...condition.parameters],
  );
  return rows.map((row) => ({
    chunkId: row.chunkId,
    itemRowId: row.itemRowId,
    cosine: getCosine(vector, decodeVector(row.vector)),
  }));
}

/** Leaves out the chunks that have no vector of the query's model. */
export function scoreChunks(
  executor: SqlExecutor,
  query: QueryVector,
  chunkIds: readonly number[],
): Promise<ScoredChunk[]> {
  const condition = {
    sql: 'chunk_id IN (SELECT value FROM json_each(?))',
    parameters: [JSON.stringify(chunkIds)],
  };
  // The unary plus makes SQLite look up each id, and not scan all the chunks of the model.
  return scoreChunksWhere(executor, query, condition, '+model_id');
}

/** Returns the row ids of the items that pass `filters`, or null when no filter is set. */
async function readFilteredRowIds(
  executor: SqlExecutor,
  filters: ItemFilters,
): Promise<Set<number> | null> {
  const condition = createItemCondition(filters);
  if (!condition) return null;
  const row = await executor.queryFirst<{ rowIds: string }>(
    `SELECT json_group_array(row_id) AS rowIds FROM items WHERE ${condition.sql}`,
    condition.parameters,
  );
  return new Set(JSON.parse(row?.rowIds ?? '[]') as number[]);
}

/** Returns the chunks whose sign bits differ least from the query's, or all if there are few. */
function selectCandidates(index: SignIndex, vector: Vector, rowIds: Set<number> | null): number[] {
  const distances = getHammingDistances(getSignBits(vector, index.centre), index.bits);
  let includedCount = distances.length;
  if (rowIds) {
    index.itemRowIds.forEach((itemRowId, row) => {
      if (rowIds.has(itemRowId)) return;
      distances[row] = EXCLUDED_DISTANCE;
      includedCount -= 1;
    });
  }
  const candidateCount = includedCount > MAX_EXACT_VECTOR_COUNT ? RERANK_COUNT : includedCount;

  const idsByDistance: number[][] = Array.from({ length: vector.length + 1 }, () => []);
  const { chunkIds } = index;
  for (let row = 0, rowCount = chunkIds.length; row < rowCount; row += 1) {
    idsByDistance[distances[row]!]?.push(chunkIds[row]!);
  }
  const candidates: number[] = [];
  for (const ids of idsByDistance) {
    if (candidates.length < candidateCount) ids.forEach((id) => candidates.push(id));
  }
  return candidates.slice(0, candidateCount);
}

async function scoreCandidates(
  executor: SqlExecutor,
  query: QueryVector,
  filters: ItemFilters,
): Promise<ScoredChunk[]> {
  const state = await readModelState(executor, query.modelId);
  const isLarge = state !== null && state.vectorCount > MAX_EXACT_VECTOR_COUNT;
  const index = isLarge ? await loadSignIndex(executor, query.modelId, state) : null;
  const filter = createRowIdCondition('item_row_id', filters);
  if (!state || !index) return scoreChunksWhere(executor, query, filter);

  const chunkIds = selectCandidates(
    index,
    query.vector,
    await readFilteredRowIds(executor, filters),
  );
  const candidates = await scoreChunks(executor, query, chunkIds);
  if (index.chunkIds.length === state.vectorCount) return candidates;
  // The job queue has not computed the bits of these chunks yet.
  const unindexed = { ...filter, sql: `sign_bits IS NULL AND ${filter.sql}` };
  return [...candidates, ...(await scoreChunksWhere(executor, query, unindexed))];
}

/** Returns the `limit` chunks nearest to any of `queries`, best first. Filters apply before the cut. */
export async function findNearestChunks(
  executor: SqlExecutor,
  queries: readonly QueryVector[],
  filters: ItemFilters,
  limit: number,
): Promise<ScoredChunk[]> {
  const chunks = await Promise.all(
    queries.map((query) => scoreCandidates(executor, query, filters)),
  );
  return chunks
    .flat()
    .sort((left, right) => right.cosine - left.cosine || right.chunkId - left.chunkId)
    .slice(0, limit);
}
