import type { SerializedDatabase, SqlExecutor } from '@/lib/database/serialized-database';

import { createItemCondition, createRowIdCondition, type SqlCondition } from './filters';
import { findLabelTerms } from './label-terms';
import { formatClause, type Clause } from './parse-query';
import { SEARCH_PAGE_SIZE, type SearchFilters } from './search-types';

export interface RankedPage {
  totalCount: number;
  itemIds: string[];
}

/** BM25 with weights for the columns title, labels, summary and text. Lower is better. */
export const ITEM_RANK = 'bm25(item_index, 10, 3, 2, 1)';

/** Returns the `FROM` and `WHERE` of the rows that match `expression` and pass `filters`. */
function createMatchSource(expression: string, filters: SearchFilters): SqlCondition {
  // The unary plus keeps SQLite from running the full-text query once for each listed row.
  const filter = createRowIdCondition('+rowid', filters);
  return {
    sql: `FROM item_index WHERE item_index MATCH ? AND ${filter.sql}`,
    parameters: [expression, ...filter.parameters],
  };
}

/** Cuts to `limit` before the join, so that only those rows of `items` are read. */
async function listBestItemIds(
  executor: SqlExecutor,
  source: SqlCondition,
  limit: number,
  offset: number,
): Promise<string[]> {
  const rows = await executor.query<{ id: string }>(
    `SELECT id FROM (
       SELECT rowid AS row_id, ${ITEM_RANK} AS score ${source.sql}
       ORDER BY score, row_id DESC LIMIT ? OFFSET ?
     ) CROSS JOIN items USING (row_id) ORDER BY score, row_id DESC`,
    [...source.parameters, limit, offset],
  );
  return rows.map((row) => row.id);
}

/**
 * Ranks the items that match every clause: first those whose title does, then the others, each by
 * BM25. A common word fills its first page from the titles, and no other match is scored.
 */
export async function rankByKeyword(
  database: SerializedDatabase,
  clauses: readonly Clause[],
  filters: SearchFilters,
  pageIndex: number,
): Promise<RankedPage> {
  if (clauses.length === 0) return { totalCount: 0, itemIds: [] };
  const labelTerms = await findLabelTerms(database, clauses);
  const expression = clauses
    .map(
      (clause, index) => `(${[formatClause(clause), ...(labelTerms[index] ?? [])].join(' OR ')})`,
    )
    .join(' AND ');
  const all = createMatchSource(expression, filters);
  const inTitle = createMatchSource(
    clauses.map((clause) => `title:(${formatClause(clause)})`).join(' AND '),
    filters,
  );
  const counts = await database.queryFirst<{ totalCount: number; titleCount: number }>(
    `SELECT (SELECT count(*) ${all.sql}) AS totalCount, (SELECT count(*) ${inTitle.sql}) AS titleCount`,
    [...all.parameters, ...inTitle.parameters],
  );
  const { totalCount = 0, titleCount = 0 } = counts ?? {};

  const offset = pageIndex * SEARCH_PAGE_SIZE;
  const itemIds =
    offset < titleCount ? await listBestItemIds(database, inTitle, SEARCH_PAGE_SIZE, offset) : [];
  const freeCount = SEARCH_PAGE_SIZE - itemIds.length;
  if (freeCount > 0 && totalCount > titleCount) {
    const elsewhere = {
      sql: `${all.sql} AND +rowid NOT IN (SELECT rowid ${inTitle.sql})`,
      parameters: [...all.parameters, ...inTitle.parameters],
    };
    const elsewhereOffset = Math.max(offset - titleCount, 0);
    itemIds.push(...(await listBestItemIds(database, elsewhere, freeCount, elsewhereOffset)));
  }
  return { totalCount, itemIds };
}

export async function rankByDate(
  executor: SqlExecutor,
  filters: SearchFilters,
  pageIndex: number,
): Promise<RankedPage> {
  const { sql, parameters } = createItemCondition(filters) ?? { sql: 'TRUE', parameters: [] };
  const row = await executor.queryFirst<{ totalCount: number; itemIds: string }>(
    `SELECT (SELECT count(*) FROM items WHERE ${sql}) AS totalCount,
       json_group_array(id ORDER BY created_at DESC, id DESC) AS itemIds
     FROM (SELECT id, created_at FROM items WHERE ${sql}
           ORDER BY created_at DESC, id DESC LIMIT ? OFFSET ?)`,
    [...parameters, ...parameters, SEARCH_PAGE_SIZE, pageIndex * SEARCH_PAGE_SIZE],
  );
  return {
    totalCount: row?.totalCount ?? 0,
    itemIds: JSON.parse(row?.itemIds ?? '[]') as string[],
  };
}
