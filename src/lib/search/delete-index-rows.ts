import type { SqlExecutor } from '@/lib/database/serialized-database';

import { rewriteIndex, type IndexTable } from './compact-indexes';

const TEXT_COLUMNS = {
  item_index: `title || ' ' || summary || ' ' || text`,
  chunk_index: `title || ' ' || text`,
};

const MIN_WORD_BYTE_COUNT = 4;

/**
 * Deletes the rows and applies the deletion at once, so that their ids can be inserted again.
 *
 * Never `UPDATE` or `REPLACE` a row of an index. With `secure-delete`, SQLite 3.50.3 can keep
 * the old entry of a term that has 128 or more positions in the new row. That entry outlives the
 * row, and ranking the term then fails with SQLITE_CORRUPT.
 */
export async function deleteIndexRows(
  transaction: SqlExecutor,
  table: IndexTable,
  rowIds: readonly number[],
): Promise<void> {
  if (rowIds.length === 0) return;
  await transaction.run(`DELETE FROM ${table} WHERE rowid IN (SELECT value FROM json_each(?))`, [
    JSON.stringify(rowIds),
  ]);
  await transaction.run(`INSERT INTO ${table} (${table}) VALUES ('flush')`);
}

/**
 * Like `deleteIndexRows`, and leaves none of the rows' whole words behind.
 *
 * `secure-delete` erases a term from the index pages, but FTS5 also keys each page by a prefix of
 * its first term, in the table `%_idx`, and keeps that key. Where a key spells a whole word that
 * only the deleted rows had, the index is rewritten now. `compactIndexes` drops the other keys.
 */
export async function eraseIndexRows(
  transaction: SqlExecutor,
  table: IndexTable,
  rowIds: readonly number[],
): Promise<void> {
  // Terms hold no quotation mark or backslash, so replacing the spaces gives a JSON array.
  const pageKeys = await transaction.query<{ word: string }>(
    `SELECT DISTINCT CAST(substr(term, 2) AS TEXT) AS word FROM ${table}_idx
     WHERE length(term) > ${MIN_WORD_BYTE_COUNT} AND word IN (
       SELECT value FROM ${table}, json_each('["' || replace(${TEXT_COLUMNS[table]}, ' ', '","') || '"]')
       WHERE ${table}.rowid IN (SELECT value FROM json_each(?)))`,
    [JSON.stringify(rowIds)],
  );
  await deleteIndexRows(transaction, table, rowIds);
  if (pageKeys.length === 0) return;

  const orphanKey = await transaction.queryFirst(
    `SELECT 1 FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM ${table} WHERE ${table} MATCH value) LIMIT 1`,
    [JSON.stringify(pageKeys.map(({ word }) => `"${word}"*`))],
  );
  if (orphanKey) await rewriteIndex(transaction, table);
}
