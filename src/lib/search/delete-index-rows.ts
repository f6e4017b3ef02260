import type { SqlExecutor } from '@/lib/database/serialized-database';

const TEXT_COLUMNS = {
  item_index: `title || ' ' || summary || ' ' || text`,
  chunk_index: `title || ' ' || text`,
};

type IndexTable = keyof typeof TEXT_COLUMNS;

const MIN_WORD_BYTE_COUNT = 4;

/** `optimize` leaves a single segment as it is, so a temporary row adds a second one. */
function rewriteIndex(transaction: SqlExecutor, table: IndexTable): Promise<void> {
  return transaction.execute(`
    INSERT INTO ${table} (rowid, text) VALUES (0, '0');
    INSERT INTO ${table} (${table}) VALUES ('optimize');
    DELETE FROM ${table} WHERE rowid = 0;
  `);
}

/**
 * Deletes the rows that `rowIdQuery` selects for `itemId`, and leaves none of their words behind.
 *
 * `secure-delete` erases a term from the index pages, but FTS5 also keys each page by a prefix of
 * its first term, in the table `%_idx`, and keeps that key. Where a key spells a whole word that
 * only the deleted rows had, the index is rewritten.
 */
export async function deleteIndexRows(
  transaction: SqlExecutor,
  table: IndexTable,
  rowIdQuery: string,
  itemId: string,
): Promise<void> {
  // Terms hold no quotation mark or backslash, so replacing the spaces gives a JSON array.
  const pageKeys = await transaction.query<{ word: string }>(
    `SELECT DISTINCT CAST(substr(term, 2) AS TEXT) AS word FROM ${table}_idx
     WHERE length(term) > ${MIN_WORD_BYTE_COUNT} AND word IN (
       SELECT value FROM ${table}, json_each('["' || replace(${TEXT_COLUMNS[table]}, ' ', '","') || '"]')
       WHERE ${table}.rowid IN (${rowIdQuery}))`,
    [itemId],
  );
  await transaction.run(`DELETE FROM ${table} WHERE rowid IN (${rowIdQuery})`, [itemId]);
  if (pageKeys.length === 0) return;

  const orphanKey = await transaction.queryFirst(
    `SELECT 1 FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM ${table} WHERE ${table} MATCH value) LIMIT 1`,
    [JSON.stringify(pageKeys.map(({ word }) => `"${word}"*`))],
  );
  if (orphanKey) await rewriteIndex(transaction, table);
}
