import type { SqlExecutor } from '@/lib/database/serialized-database';
import { listContentStems, listContentWords } from '@/lib/search/content-terms';
import { createItemCondition, type ItemFilters } from '@/lib/search/filters';
import { ITEM_RANK } from '@/lib/search/rank-by-keyword';
import { isUnspacedTerm } from '@/lib/search/tokenize';

export interface WordMatch {
  chunkId: number;
  itemRowId: number;
  /** BM25, higher is better. */
  score: number;
}

const CANDIDATE_COUNT = 100;
/** Japanese writes its grammar in hiragana, so such bigrams play the part of stop words. */
const HIRAGANA = /[\u3041-\u3096]/;

/** Matches any term, and scores again each two that are adjacent, as a phrase. */
function createExpression(terms: readonly string[]): string {
  // A bigram is a pair already.
  const pairs = terms.flatMap((term, index) =>
    index === 0 || isUnspacedTerm(term) ? [] : `${terms[index - 1]} ${term}`,
  );
  return [...new Set([...terms, ...pairs])].map((phrase) => `"${phrase}"`).join(' OR ');
}

/** Returns the chunks with the best BM25 over stems, best first. */
export async function findChunksByWords(
  executor: SqlExecutor,
  text: string,
  filters: ItemFilters,
): Promise<WordMatch[]> {
  const stems = listContentStems(text);
  if (stems.length === 0) return [];
  const condition = createItemCondition(filters);
  const filterSql = condition
    ? `+rowid IN (SELECT chunks.id FROM items JOIN chunks ON item_row_id = row_id
                  WHERE ${condition.sql})`
    : 'TRUE';
  return executor.query<WordMatch>(
    `SELECT id AS chunkId, item_row_id AS itemRowId, score FROM (
       SELECT rowid AS id, -bm25(chunk_index) AS score FROM chunk_index
       WHERE chunk_index MATCH ? AND ${filterSql} ORDER BY score DESC, rowid DESC LIMIT ?
     ) JOIN chunks USING (id) ORDER BY score DESC`,
    [createExpression(stems), ...(condition?.parameters ?? []), CANDIDATE_COUNT],
  );
}

/** Returns the BM25 of each whole item that has a word of `text`, by its row id. */
export async function scoreItemsByWords(
  executor: SqlExecutor,
  text: string,
  itemRowIds: readonly number[],
): Promise<Map<number, number>> {
  const words = listContentWords(text);
  if (words.length === 0) return new Map();
  const rows = await executor.query<{ rowId: number; score: number }>(
    `SELECT rowid AS rowId, -${ITEM_RANK} AS score FROM item_index
     WHERE item_index MATCH ? AND +rowid IN (SELECT value FROM json_each(?))`,
    [createExpression(words), JSON.stringify(itemRowIds)],
  );
  return new Map(rows.map(({ rowId, score }) => [rowId, score]));
}

export interface StemWeight {
  stem: string;
  /** The inverse document frequency. */
  weight: number;
  chunkCount: number;
}

/** Returns the distinct stems that name the subject of `text`. */
export async function computeStemWeights(
  executor: SqlExecutor,
  text: string,
): Promise<StemWeight[]> {
  const stems = [...new Set(listContentStems(text))];
  const subjectStems = stems.filter((stem) => !HIRAGANA.test(stem));
  const rows = await executor.query<{ stem: string; chunkCount: number; totalCount: number }>(
    `SELECT value AS stem, (SELECT count(*) FROM chunks) AS totalCount,
       (SELECT count(*) FROM chunk_index WHERE chunk_index MATCH '"' || value || '"') AS chunkCount
     FROM json_each(?)`,
    [JSON.stringify(subjectStems.length > 0 ? subjectStems : stems)],
  );
  return rows.map(({ stem, chunkCount, totalCount }) => ({
    stem,
    chunkCount,
    weight: Math.log(1 + totalCount / (1 + chunkCount)),
  }));
}

/** Returns the weighted share of the stems that are in `stems`, in 0..1. */
export function getCoverage(weights: readonly StemWeight[], stems: ReadonlySet<string>): number {
  let totalWeight = 0;
  let coveredWeight = 0;
  for (const { stem, weight } of weights) {
    totalWeight += weight;
    if (stems.has(stem)) coveredWeight += weight;
  }
  return totalWeight === 0 ? 0 : coveredWeight / totalWeight;
}
