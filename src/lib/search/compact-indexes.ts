import { truncateWriteAheadLog } from '@/lib/database/prepare-database';
import type { SerializedDatabase, SqlExecutor } from '@/lib/database/serialized-database';

const INDEX_TABLES = ['item_index', 'chunk_index'] as const;

export type IndexTable = (typeof INDEX_TABLES)[number];

/** About 400 kB, so a statement that waits behind one step is not noticeably late. */
const PAGE_COUNT_PER_STEP = 100;

/** Starts to merge all segments into one. FTS5 skips a lone segment, so a temporary row adds one. */
function startFullMerge(transaction: SqlExecutor, table: IndexTable): Promise<void> {
  return transaction.execute(`
    INSERT INTO ${table} (rowid, text) VALUES (0, '0');
    INSERT INTO ${table} (${table}, rank) VALUES ('merge', -1);
    DELETE FROM ${table} WHERE rowid = 0;
  `);
}

async function readChangeCount(transaction: SqlExecutor): Promise<number> {
  const row = await transaction.queryFirst<{ count: number }>('SELECT total_changes() AS count');
  return row?.count ?? 0;
}

/** Returns false when nothing was left to merge, which FTS5 reports as fewer than 2 changes. */
async function continueMerge(transaction: SqlExecutor, table: IndexTable): Promise<boolean> {
  const previousCount = await readChangeCount(transaction);
  await transaction.run(
    `INSERT INTO ${table} (${table}, rank) VALUES ('merge', ${PAGE_COUNT_PER_STEP})`,
  );
  return (await readChangeCount(transaction)) - previousCount >= 2;
}

/** Writes every page and page key of the index again, from the terms that it holds now. */
export async function rewriteIndex(transaction: SqlExecutor, table: IndexTable): Promise<void> {
  await startFullMerge(transaction, table);
  while (await continueMerge(transaction, table));
}

export function requestIndexCompaction(transaction: SqlExecutor): Promise<void> {
  return transaction.run(
    'UPDATE device SET uncompacted_deletion_count = uncompacted_deletion_count + 1',
  );
}

/**
 * If an item has been deleted, rewrites both indexes in short transactions, which drops every page
 * key that came from its text. A run that fails or is killed is repeated by the next call.
 * Calls must not overlap.
 */
export async function compactIndexes(database: SerializedDatabase): Promise<void> {
  const deletions = await database.queryFirst<{ count: number }>(
    'SELECT uncompacted_deletion_count AS count FROM device',
  );
  if (!deletions?.count) return;

  for (const table of INDEX_TABLES) {
    await database.runTransaction((transaction) => startFullMerge(transaction, table));
    while (await database.runTransaction((transaction) => continueMerge(transaction, table)));
  }
  // An item that was deleted meanwhile stays counted, as its keys can be in the new segment.
  await database.run(
    'UPDATE device SET uncompacted_deletion_count = uncompacted_deletion_count - ?',
    [deletions.count],
  );
  await truncateWriteAheadLog(database);
}
