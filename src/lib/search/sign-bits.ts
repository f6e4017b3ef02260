import { bytesToHex } from '@noble/hashes/utils.js';

import type { SqlExecutor } from '@/lib/database/serialized-database';

import {
  averageVectors,
  decodeVector,
  encodeVector,
  getAlignedBuffer,
  getSignBits,
  type Vector,
} from './vectors';

/** Up to this many vectors are ranked exactly, and need no sign bits. */
export const MAX_EXACT_VECTOR_COUNT = 2_000;

const CENTRE_SAMPLE_SIZE = 500;
const SIGN_BITS_BATCH_SIZE = 250;

/** The sign bits of one model's vectors: 72 bytes for each chunk of 512 dimensions. */
export interface SignIndex {
  centre: Vector;
  chunkIds: Int32Array;
  itemRowIds: Int32Array;
  bits: Int32Array;
}

export interface ModelState {
  centre: Uint8Array | null;
  centreVectorCount: number;
  revision: number;
  vectorCount: number;
}

export function readModelState(executor: SqlExecutor, modelId: string): Promise<ModelState | null> {
  return executor.queryFirst<ModelState>(
    `SELECT centre, centre_vector_count AS centreVectorCount, revision,
       (SELECT count(*) FROM chunk_embeddings WHERE model_id = embedding_models.id) AS vectorCount
     FROM embedding_models WHERE id = ?`,
    [modelId],
  );
}

/** Stores the mean of a sample as the centre, and clears the bits that the old centre gave. */
async function replaceCentre(
  transaction: SqlExecutor,
  modelId: string,
  vectorCount: number,
): Promise<Vector> {
  // A multiplicative hash of the id spreads the sample over the library, and is repeatable.
  const rows = await transaction.query<{ vector: Uint8Array }>(
    `SELECT vector FROM chunk_vectors WHERE chunk_id IN (
       SELECT chunk_id FROM chunk_embeddings WHERE model_id = ?
       ORDER BY chunk_id * 2654435761 % 4294967296 LIMIT ?)`,
    [modelId, CENTRE_SAMPLE_SIZE],
  );
  const centre = Int16Array.from(averageVectors(rows.map((row) => decodeVector(row.vector))));
  await transaction.run(
    'UPDATE embedding_models SET centre = ?, centre_vector_count = ? WHERE id = ?',
    [encodeVector(centre), vectorCount, modelId],
  );
  await transaction.run('UPDATE chunk_embeddings SET sign_bits = NULL WHERE model_id = ?', [
    modelId,
  ]);
  return centre;
}

/**
 * Computes a batch of missing sign bits, and returns true while more are missing. The centre is
 * replaced each time the number of vectors doubles, so it follows the library's subjects.
 */
export async function updateSignBits(transaction: SqlExecutor, modelId: string): Promise<boolean> {
  const state = await readModelState(transaction, modelId);
  if (!state || state.vectorCount <= MAX_EXACT_VECTOR_COUNT) return false;
  const centre =
    state.centre && state.vectorCount < 2 * state.centreVectorCount
      ? decodeVector(state.centre)
      : await replaceCentre(transaction, modelId, state.vectorCount);

  const rows = await transaction.query<{ chunkId: number; vector: Uint8Array }>(
    `SELECT chunk_id AS chunkId, vector FROM chunk_embeddings JOIN chunk_vectors USING (chunk_id)
     WHERE model_id = ? AND sign_bits IS NULL LIMIT ?`,
    [modelId, SIGN_BITS_BATCH_SIZE],
  );
  if (rows.length === 0) return false;
  const updates = rows.map(({ chunkId, vector }) => [
    chunkId,
    bytesToHex(encodeVector(getSignBits(decodeVector(vector), centre))),
  ]);
  await transaction.run(
    `UPDATE chunk_embeddings SET sign_bits = unhex(value ->> 1)
     FROM json_each(?) WHERE chunk_id = value ->> 0`,
    [JSON.stringify(updates)],
  );
  await transaction.run('UPDATE embedding_models SET revision = revision + 1 WHERE id = ?', [
    modelId,
  ]);
  return rows.length === SIGN_BITS_BATCH_SIZE;
}

interface CachedIndex {
  key: string;
  index: SignIndex;
}

const cachedIndexes = new WeakMap<SqlExecutor, Map<string, CachedIndex>>();

/** Reads all bits as one value, since a row for each chunk would take seconds to reach JavaScript. */
async function readSignIndex(executor: SqlExecutor, modelId: string): Promise<SignIndex | null> {
  const row = await executor.queryFirst<{
    centre: Uint8Array;
    chunkIds: string;
    itemRowIds: string;
    bits: Uint8Array | null;
  }>(
    `SELECT (SELECT centre FROM embedding_models WHERE id = ?) AS centre,
       json_group_array(chunk_id) AS chunkIds, json_group_array(item_row_id) AS itemRowIds,
       unhex(group_concat(hex(sign_bits), '')) AS bits
     FROM chunk_embeddings WHERE +model_id = ? AND sign_bits IS NOT NULL`,
    [modelId, modelId],
  );
  if (!row?.bits) return null;
  return {
    centre: decodeVector(row.centre),
    chunkIds: new Int32Array(JSON.parse(row.chunkIds) as number[]),
    itemRowIds: new Int32Array(JSON.parse(row.itemRowIds) as number[]),
    bits: new Int32Array(getAlignedBuffer(row.bits)),
  };
}

/** Returns the model's index from memory, unless its bits or its vector count have changed. */
export async function loadSignIndex(
  executor: SqlExecutor,
  modelId: string,
  { revision, vectorCount }: ModelState,
): Promise<SignIndex | null> {
  const indexesByModel = cachedIndexes.get(executor) ?? new Map<string, CachedIndex>();
  cachedIndexes.set(executor, indexesByModel);
  const key = `${revision}:${vectorCount}`;
  const cached = indexesByModel.get(modelId);
  if (cached?.key === key) return cached.index;
  const index = await readSignIndex(executor, modelId);
  if (index) indexesByModel.set(modelId, { key, index });
  return index;
}
