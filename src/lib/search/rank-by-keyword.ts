import type { SqlExecutor } from '@/lib/database/serialized-database';

import { createItemCondition, createRowIdCondition } from './filters';
import { findLabelTerms } from './label-terms';
import { formatClause, type Clause } from './parse-query';
import { SEARCH_PAGE_SIZE, type SearchFilters } from './search-types';

export interface RankedPage {
  totalCount: number;
  itemIds: string[];
}

/** BM25 with weights for the columns title, labels, summary and text. Lower is better. */
export const ITEM_RANK = 'bm25(item_index, 10, 3, 2, 1)';

type PageRow = { totalCount: number; itemIds: string };

function toRankedPage(row: PageRow | null): RankedPage {
  return {
    totalCount: row?.totalCount ?? 0,
    itemIds: JSON.parse(row?.itemIds ?? '[]') as string[],
  };
}

/** Ranks the items that match every clause: first those whose title does, then by BM25. */
export async function rankByKeyword(
  executor: SqlExecutor,
  clauses: readonly Clause[],
  filters: SearchFilters,
  pageIndex: number,
): Promise<RankedPage> {
  if (clauses.length === 0) return { totalCount: 0, itemIds: [] };
  const labelTerms = await findLabelTerms(executor, clauses);
  const expression = clauses
    .map(
      (clause, index) => `(${[formatClause(clause), ...(labelTerms[index] ?? [])].join(' OR ')})`,
    )
    .join(' AND ');
  const titleExpression = clauses.map((clause) => `title:(${formatClause(clause)})`).join(' AND ');
  // The unary plus keeps SQLite from running the full-text query once for each listed row.
  const filter = createRowIdCondition('+rowid', filters);
  const matches = `FROM item_index WHERE item_index MATCH ? AND ${filter.sql}`;
  const matchParameters = [expression, ...filter.parameters];

  const row = await executor.queryFirst<PageRow>(
    `SELECT (SELECT count(*) ${matches}) AS totalCount,
       json_group_array(items.id ORDER BY is_title_match DESC, score, row_id DESC) AS itemIds
     FROM (
       SELECT rowid AS row_id, ${ITEM_RANK} AS score,
         +rowid IN (SELECT rowid FROM item_index WHERE item_index MATCH ?) AS is_title_match
       ${matches} ORDER BY is_title_match DESC, score, row_id DESC LIMIT ? OFFSET ?
     ) JOIN items USING (row_id)`,
    [
      ...matchParameters,
      titleExpression,
      ...matchParameters,
      SEARCH_PAGE_SIZE,
      pageIndex * SEARCH_PAGE_SIZE,
    ],
  );
  return toRankedPage(row);
}

export async function rankByDate(
  executor: SqlExecutor,
  filters: SearchFilters,
  pageIndex: number,
): Promise<RankedPage> {
  const { sql, parameters } = createItemCondition(filters) ?? { sql: 'TRUE', parameters: [] };
  const row = await executor.queryFirst<PageRow>(
    `SELECT (SELECT count(*) FROM items WHERE ${sql}) AS totalCount,
       json_group_array(id ORDER BY created_at DESC, id DESC) AS itemIds
     FROM (SELECT id, created_at FROM items WHERE ${sql}
           ORDER BY created_at DESC, id DESC LIMIT ? OFFSET ?)`,
    [...parameters, ...parameters, SEARCH_PAGE_SIZE, pageIndex * SEARCH_PAGE_SIZE],
  );
  return toRankedPage(row);
}
