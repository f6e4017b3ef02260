import type { SqlExecutor } from '@/lib/database/serialized-database';
import type { Library } from '@/lib/library';
import { readChunks, type ItemChunk } from '@/lib/search/chunk-rows';
import { listContentStems } from '@/lib/search/content-terms';
import { embedQuery } from '@/lib/search/embed-query';
import type { ItemFilters } from '@/lib/search/filters';
import { findNearestChunks, scoreChunks, type ScoredChunk } from '@/lib/search/nearest-chunks';
import { CodedError } from '@/services/coded-error';

import {
  findChunksByWords,
  getCoverage,
  scoreItemsByWords,
  computeStemWeights,
} from './score-by-words';

interface RetrievedChunk extends ItemChunk {
  /** The higher of the chunk's cosine and its weighted share of one question's terms. */
  relevance: number;
}

interface Candidate {
  chunkId: number;
  itemRowId: number;
  chunkScore?: number;
  cosine?: number;
}

const RETRIEVED_CHUNK_COUNT = 8;
const MAX_CHUNK_COUNT_PER_ITEM = 2;
const NEAREST_CHUNK_COUNT = 20;
const COSINE_WEIGHT = 0.3;
const MIN_RELEVANCE = 0.3;

/** A question made of these asks about an item as a whole. */
const OVERVIEW_STEMS = new Set(
  listContentStems('main key important points facts actions overview item document memo need know'),
);

/** Returns the cosines of the nearest chunks and of `chunkIds`. Without an embedder there are none. */
async function scoreByMeaning(
  library: Library,
  text: string,
  filters: ItemFilters,
  chunkIds: readonly number[],
): Promise<ScoredChunk[]> {
  const { database } = library;
  const queries = await embedQuery(library, text).catch(() => []);
  const chunks = await findNearestChunks(database, queries, filters, NEAREST_CHUNK_COUNT);
  for (const query of queries) chunks.push(...(await scoreChunks(database, query, chunkIds)));
  return chunks;
}

async function findCandidates(
  library: Library,
  text: string,
  filters: ItemFilters,
): Promise<Candidate[]> {
  const candidates = new Map<number, Candidate>();
  for (const { score, ...ids } of await findChunksByWords(library.database, text, filters)) {
    candidates.set(ids.chunkId, { ...ids, chunkScore: score });
  }
  for (const chunk of await scoreByMeaning(library, text, filters, [...candidates.keys()])) {
    candidates.set(chunk.chunkId, { ...candidates.get(chunk.chunkId), ...chunk });
  }
  return [...candidates.values()];
}

/** Returns a function that maps `min`..`max` to 0..1. */
function createScale(min: number, max: number): (value?: number) => number {
  return (value = min) => (max > min ? (value - min) / (max - min) : 0);
}

/** Orders by the BM25 of the chunk and of its item in equal parts, mixed with the cosine. */
function sortCandidates(
  candidates: readonly Candidate[],
  itemScores: ReadonlyMap<number, number>,
): Candidate[] {
  const cosines = candidates.flatMap(({ cosine }) => cosine ?? []);
  const scaleCosine = createScale(Math.min(...cosines), Math.max(...cosines));
  const chunkScores = candidates.map(({ chunkScore }) => chunkScore ?? 0);
  const scaleChunkScore = createScale(0, Math.max(...chunkScores));
  const scaleItemScore = createScale(0, Math.max(...itemScores.values()));

  function getScore({ itemRowId, chunkScore, cosine }: Candidate): number {
    const wordScore = (scaleChunkScore(chunkScore) + scaleItemScore(itemScores.get(itemRowId))) / 2;
    // A chunk that still waits for its vector competes on its words alone.
    if (cosine === undefined) return wordScore;
    return (1 - COSINE_WEIGHT) * wordScore + COSINE_WEIGHT * scaleCosine(cosine);
  }
  return candidates
    .map((candidate) => ({ candidate, score: getScore(candidate) }))
    .sort((left, right) => right.score - left.score)
    .map(({ candidate }) => candidate);
}

/** Keeps one long item from crowding out the others, unless too few others match. */
function selectChunkIds(sortedCandidates: readonly Candidate[]): number[] {
  const countsByItem = new Map<number, number>();
  const preferredIds: number[] = [];
  const surplusIds: number[] = [];
  for (const { chunkId, itemRowId } of sortedCandidates) {
    const count = (countsByItem.get(itemRowId) ?? 0) + 1;
    countsByItem.set(itemRowId, count);
    (count <= MAX_CHUNK_COUNT_PER_ITEM ? preferredIds : surplusIds).push(chunkId);
  }
  return [...preferredIds, ...surplusIds].slice(0, RETRIEVED_CHUNK_COUNT);
}

/** Returns the 8 best chunks for `questions` together, best first. */
async function retrieveChunks(
  library: Library,
  questions: readonly string[],
  filters: ItemFilters,
): Promise<RetrievedChunk[]> {
  const { database } = library;
  const text = questions.join(' ');
  const candidates = await findCandidates(library, text, filters);
  const itemRowIds = candidates.map((candidate) => candidate.itemRowId);
  const itemScores = await scoreItemsByWords(database, text, itemRowIds);
  const chunks = await readChunks(database, selectChunkIds(sortCandidates(candidates, itemScores)));

  const weightLists = await Promise.all(
    questions.map((question) => computeStemWeights(database, question)),
  );
  return chunks.map((chunk) => {
    const cosine = candidates.find(({ chunkId }) => chunkId === chunk.id)?.cosine ?? 0;
    const stems = new Set(listContentStems(`${chunk.title}. ${chunk.text}`));
    const coverages = weightLists.map((weights) => getCoverage(weights, stems));
    return { ...chunk, relevance: Math.max(cosine, ...coverages) };
  });
}

/** Returns the first 8 chunks of an item, for a question that names no subject. */
async function readOpeningChunks(executor: SqlExecutor, itemId: string): Promise<ItemChunk[]> {
  const rows = await executor.query<{ id: number }>(
    `SELECT chunks.id FROM items JOIN chunks ON item_row_id = row_id WHERE items.id = ?
     ORDER BY page_index, start_offset LIMIT ?`,
    [itemId, RETRIEVED_CHUNK_COUNT],
  );
  return readChunks(
    executor,
    rows.map((row) => row.id),
  );
}

/**
 * Returns the chunks to answer from, or none when no chunk reaches `MIN_RELEVANCE`.
 * `questions` ends with the new question, after those that it follows up.
 * The caller holds `library.modelMutex`.
 */
export async function findEvidence(
  library: Library,
  questions: readonly string[],
  scopeItemId: string | null,
): Promise<ItemChunk[]> {
  if (scopeItemId !== null) {
    const openingChunks = await readOpeningChunks(library.database, scopeItemId);
    if (openingChunks.length === 0) {
      throw new CodedError('itemMissing', `Item ${scopeItemId} does not exist`);
    }
    const stems = listContentStems(questions.at(-1) ?? '');
    if (stems.every((stem) => OVERVIEW_STEMS.has(stem))) return openingChunks;
  }
  const chunks = await retrieveChunks(library, questions, { itemId: scopeItemId ?? undefined });
  return chunks.some(({ relevance }) => relevance >= MIN_RELEVANCE) ? chunks : [];
}
