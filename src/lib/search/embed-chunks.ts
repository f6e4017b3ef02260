import type { SqlExecutor } from '@/lib/database/serialized-database';
import type { Library } from '@/lib/library';

import { getEmbedder, listLibraryEmbedders, type LanguageEmbedder } from './embedder-status';
import { updateSignBits } from './sign-bits';
import { getEmbeddingInput } from './split-chunks';
import { encodeVector, quantizeVector, type Vector } from './vectors';

/** A question waits for the running batch. */
const BATCH_SIZE = 4;

const LACKS_VECTOR = `NOT EXISTS (
  SELECT 1 FROM chunk_embeddings WHERE chunk_id = chunks.id AND model_id = ?)`;

export async function storeVectors(
  transaction: SqlExecutor,
  { modelId, language }: Pick<LanguageEmbedder, 'modelId' | 'language'>,
  vectorsByChunkId: ReadonlyMap<number, Vector>,
): Promise<void> {
  if (vectorsByChunkId.size === 0) return;
  await transaction.run('INSERT OR IGNORE INTO embedding_models (id, language) VALUES (?, ?)', [
    modelId,
    language,
  ]);
  // Selecting from chunks skips any that an edit removed while the model was running.
  await transaction.run(
    `INSERT OR REPLACE INTO chunk_embeddings (chunk_id, item_row_id, model_id)
     SELECT id, item_row_id, ? FROM chunks WHERE id IN (SELECT value FROM json_each(?))`,
    [modelId, JSON.stringify([...vectorsByChunkId.keys()])],
  );
  await transaction.run(
    `INSERT OR REPLACE INTO chunk_vectors (chunk_id, vector)
     SELECT id, column2 FROM (VALUES ${Array(vectorsByChunkId.size).fill('(?, ?)').join(', ')})
     JOIN chunks ON id = column1`,
    [...vectorsByChunkId].flatMap(([chunkId, vector]) => [chunkId, encodeVector(vector)]),
  );
}

/** Returns true when another batch can make progress. */
async function embedBatch(
  { database, localAI }: Library,
  itemRowId: number,
  embedder: LanguageEmbedder,
): Promise<boolean> {
  const chunks = await database.query<{ id: number; heading: string; text: string }>(
    `SELECT id, heading, text FROM chunks
     WHERE item_row_id = ? AND language = ? AND ${LACKS_VECTOR} LIMIT ?`,
    [itemRowId, embedder.language, embedder.modelId, BATCH_SIZE],
  );
  const vectors = new Map<number, Vector>();
  for (const chunk of chunks) {
    // A chunk that the model rejects must not block the rest. The next launch tries it again.
    const values = await localAI
      .embed(getEmbeddingInput(chunk), embedder.language, 'document')
      .catch(() => null);
    if (values) vectors.set(chunk.id, quantizeVector(values));
  }
  const hasMoreSignBits = await database.runTransaction(async (transaction) => {
    await storeVectors(transaction, embedder, vectors);
    return updateSignBits(transaction, embedder.modelId);
  });
  return hasMoreSignBits || (chunks.length === BATCH_SIZE && vectors.size > 0);
}

/**
 * Embeds a small batch of the item's chunks. Returns true while more of them can be embedded.
 * It skips the chunks whose embedder is not on the device, and reports their language.
 */
export async function embedNextChunks(
  library: Library,
  itemId: string,
  onEmbedderMissing?: (language: string) => void,
): Promise<boolean> {
  const rows = await library.database.query<{ itemRowId: number; language: string }>(
    `SELECT DISTINCT row_id AS itemRowId, language FROM items JOIN chunks ON item_row_id = row_id
     WHERE items.id = ?`,
    [itemId],
  );
  for (const { itemRowId, language } of rows) {
    const embedder = await getEmbedder(library, language);
    if (!embedder) continue;
    if (!embedder.isReady) onEmbedderMissing?.(language);
    else if (await embedBatch(library, itemRowId, embedder)) return true;
  }
  return false;
}

function enqueueItems({ database }: Library, embedder: LanguageEmbedder): Promise<void> {
  return database.run(
    `INSERT OR IGNORE INTO jobs (item_id, kind, priority)
     SELECT id, 'embed', updated_at FROM items
     WHERE row_id IN (SELECT item_row_id FROM chunks WHERE language = ? AND ${LACKS_VECTOR})`,
    [embedder.language, embedder.modelId],
  );
}

/** Asks the OS for the embedder of `language`, and queues the items that waited for it. */
export async function downloadEmbedder(library: Library, language: string): Promise<void> {
  await library.localAI.prepareEmbedder(language);
  const embedder = await getEmbedder(library, language);
  if (!embedder?.isReady) return;
  // A running job that found the embedder missing must end first, or it would delete the new job.
  await library.modelMutex.runExclusive(() => enqueueItems(library, embedder));
}

/** Queues an embed job for each item with a chunk that lacks a vector of the current embedder. */
export async function enqueueStaleEmbeddings(library: Library): Promise<void> {
  const embedders = await listLibraryEmbedders(library);
  for (const embedder of embedders.filter(({ isReady }) => isReady)) {
    await enqueueItems(library, embedder);
  }
  for (const { language } of embedders.filter(({ isReady }) => !isReady)) {
    // The download fails while offline, and the next foreground asks again.
    await downloadEmbedder(library, language).catch(() => undefined);
  }
}
