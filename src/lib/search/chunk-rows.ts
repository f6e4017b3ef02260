import type { SqlExecutor } from '@/lib/database/serialized-database';

import { listContentStems } from './content-terms';
import { deleteIndexRows } from './delete-index-rows';
import { detectLanguage } from './detect-language';
import { getEmbeddingInput, type Chunk } from './split-chunks';

export interface StoredChunk extends Chunk {
  id: number;
}

export interface ItemChunk extends StoredChunk {
  itemId: string;
  title: string;
}

/** Small enough that tokenising one batch delays no frame for long. */
const INSERT_BATCH_SIZE = 12;

const CHUNK_COLUMNS = `chunks.id, page_index AS pageIndex, start_offset AS start,
  end_offset AS "end", heading, text`;

/** Returns the chunks in the order of `ids`, leaving out those that no longer exist. */
export function readChunks(executor: SqlExecutor, ids: readonly number[]): Promise<ItemChunk[]> {
  return executor.query<ItemChunk>(
    `SELECT ${CHUNK_COLUMNS}, items.id AS itemId, title FROM json_each(?) AS requested
     JOIN chunks ON chunks.id = requested.value JOIN items ON row_id = item_row_id
     ORDER BY requested.key`,
    [JSON.stringify(ids)],
  );
}

async function insertChunks(
  transaction: SqlExecutor,
  itemRowId: number,
  titleTerms: string,
  chunks: readonly Chunk[],
): Promise<void> {
  const rows = chunks.map((chunk) => ({
    ...chunk,
    language: detectLanguage(getEmbeddingInput(chunk)),
  }));
  const insertedRows = await transaction.query<{ id: number }>(
    `INSERT INTO chunks (item_row_id, page_index, start_offset, end_offset, language, heading, text)
     SELECT ?, value ->> 'pageIndex', value ->> 'start', value ->> 'end', value ->> 'language',
       value ->> 'heading', value ->> 'text'
     FROM json_each(?) ORDER BY key RETURNING id`,
    [itemRowId, JSON.stringify(rows)],
  );
  const firstId = Math.min(...insertedRows.map((row) => row.id));
  const terms = chunks.map((chunk) => listContentStems(chunk.text).join(' '));
  await transaction.run(
    'INSERT INTO chunk_index (rowid, title, text) SELECT ? + key, ?, value FROM json_each(?)',
    [firstId, titleTerms, JSON.stringify(terms)],
  );
}

async function deleteChunks(transaction: SqlExecutor, ids: readonly number[]): Promise<void> {
  if (ids.length === 0) return;
  await deleteIndexRows(transaction, 'chunk_index', ids);
  await transaction.run('DELETE FROM chunks WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
}

async function updateTitleTerms(
  transaction: SqlExecutor,
  itemRowId: number,
  titleTerms: string,
): Promise<void> {
  const rows = await transaction.query<{ id: number; text: string }>(
    `SELECT rowid AS id, text FROM chunk_index
     WHERE title <> ? AND rowid IN (SELECT id FROM chunks WHERE item_row_id = ?)`,
    [titleTerms, itemRowId],
  );
  if (rows.length === 0) return;
  const ids = rows.map((row) => row.id);
  await deleteIndexRows(transaction, 'chunk_index', ids);
  await transaction.run(
    `INSERT INTO chunk_index (rowid, title, text)
     SELECT value ->> 'id', ?, value ->> 'text' FROM json_each(?)`,
    [titleTerms, JSON.stringify(rows)],
  );
}

/** Pairs each chunk with a stored one of the same text, which keeps its row and its vector. */
function compareChunks(
  storedChunks: readonly StoredChunk[],
  chunks: readonly Chunk[],
): { added: Chunk[]; moved: StoredChunk[]; removedIds: number[] } {
  const unmatched = new Map<string, StoredChunk[]>();
  for (const stored of storedChunks) {
    const group = unmatched.get(stored.text) ?? [];
    group.push(stored);
    unmatched.set(stored.text, group);
  }
  const added: Chunk[] = [];
  const moved: StoredChunk[] = [];
  for (const chunk of chunks) {
    const group = unmatched.get(chunk.text) ?? [];
    const index = group.findIndex(({ heading }) => heading === chunk.heading);
    const [stored] = index === -1 ? [] : group.splice(index, 1);
    if (!stored) added.push(chunk);
    else if (stored.start !== chunk.start || stored.pageIndex !== chunk.pageIndex) {
      moved.push({ ...chunk, id: stored.id });
    }
  }
  return { added, moved, removedIds: [...unmatched.values()].flat().map(({ id }) => id) };
}

/** Makes the item's rows equal to `chunks`. Returns false when they already were. */
export async function replaceChunks(
  transaction: SqlExecutor,
  itemRowId: number,
  title: string,
  chunks: readonly Chunk[],
): Promise<boolean> {
  const storedChunks = await transaction.query<StoredChunk>(
    `SELECT ${CHUNK_COLUMNS} FROM chunks WHERE item_row_id = ? ORDER BY page_index, start_offset`,
    [itemRowId],
  );
  const { added, moved, removedIds } = compareChunks(storedChunks, chunks);
  if (added.length + moved.length + removedIds.length === 0) return false;

  await deleteChunks(transaction, removedIds);
  const titleTerms = listContentStems(title).join(' ');
  if (added.length < chunks.length) {
    await transaction.run(
      `UPDATE chunks SET page_index = value ->> 1, start_offset = value ->> 2, end_offset = value ->> 3
       FROM json_each(?) WHERE chunks.id = value ->> 0`,
      [JSON.stringify(moved.map(({ id, pageIndex, start, end }) => [id, pageIndex, start, end]))],
    );
    await updateTitleTerms(transaction, itemRowId, titleTerms);
  }
  for (let start = 0; start < added.length; start += INSERT_BATCH_SIZE) {
    const batch = added.slice(start, start + INSERT_BATCH_SIZE);
    await insertChunks(transaction, itemRowId, titleTerms, batch);
  }
  return true;
}
