import type { SerializedDatabase, SqlExecutor } from '@/lib/database/serialized-database';

import { createKeywordTerms } from './keyword-terms';
import type { Clause } from './parse-query';

/**
 * Items are indexed under the labels that they were given, as terms such as `§12`, and a query is
 * expanded with the labels whose shown name it matches. Renaming or merging reindexes no item.
 */
const LABEL_TERM = `'§' || assigned.row_id`;

/** An SQL expression for the `labels` column of the row `items`. */
export const ITEM_LABEL_TERMS = `(
  SELECT coalesce(group_concat(${LABEL_TERM}, ' ' ORDER BY assigned.row_id), '')
  FROM (SELECT 'category' AS kind, items.category_id AS id
        UNION ALL SELECT 'tag', tag_id FROM item_tags WHERE item_id = items.id) AS link
  CROSS JOIN label_terms AS assigned ON assigned.kind = link.kind AND assigned.label_id = link.id)`;

function selectAssignedTerms(table: string, kind: string): string {
  return `
    SELECT clause_index AS clauseIndex, ${LABEL_TERM} AS term FROM shown
    CROSS JOIN ${table} AS label ON shown.kind = '${kind}' AND label.resolved_id = shown.label_id
    CROSS JOIN label_terms AS assigned ON assigned.kind = '${kind}' AND assigned.label_id = label.id`;
}

/** A row of nulls reports that a name has not been tokenised yet. */
const MATCH_LABELS = `
  WITH pattern AS MATERIALIZED (
    SELECT value ->> 0 AS clause_index, value ->> 1 AS text FROM json_each(?)
  ), shown AS MATERIALIZED (
    SELECT DISTINCT clause_index, kind, label_id FROM pattern JOIN label_terms ON instr(terms, text)
  )
  ${selectAssignedTerms('categories', 'category')}
  UNION ALL ${selectAssignedTerms('tags', 'tag')}
  UNION ALL SELECT NULL, NULL WHERE EXISTS (SELECT 1 FROM label_terms WHERE terms IS NULL)`;

const LABEL_NAME = `iif(kind = 'tag',
  (SELECT name FROM tags WHERE id = label_id), (SELECT name FROM categories WHERE id = label_id))`;

/** Tokenises the names of the labels that were added or renamed since the last call. */
export async function updateLabelTerms(transaction: SqlExecutor): Promise<void> {
  const labels = await transaction.query<{ rowId: number; name: string }>(
    `SELECT row_id AS rowId, ${LABEL_NAME} AS name FROM label_terms WHERE terms IS NULL`,
  );
  if (labels.length === 0) return;
  const rows = labels.map(({ rowId, name }) => [rowId, ` ${createKeywordTerms(name)} `]);
  await transaction.run(
    'UPDATE label_terms SET terms = value ->> 1 FROM json_each(?) WHERE row_id = value ->> 0',
    [JSON.stringify(rows)],
  );
}

/** Returns, for each clause, the terms of the labels that it matches. */
export async function findLabelTerms(
  database: SerializedDatabase,
  clauses: readonly Clause[],
): Promise<string[][]> {
  const patterns = clauses.flatMap(({ phrases, isPrefix }, clauseIndex) =>
    phrases.map((terms) => {
      const text = terms.join(' ');
      // One letter starts hundreds of tags, and each would slow the ranking of every item.
      return [clauseIndex, isPrefix && !/^[a-z]$/.test(text) ? ` ${text}` : ` ${text} `];
    }),
  );
  const rows = await database.query<{ clauseIndex: number | null; term: string }>(MATCH_LABELS, [
    JSON.stringify(patterns),
  ]);
  if (rows.some((row) => row.clauseIndex === null)) {
    await database.runTransaction(updateLabelTerms);
    return findLabelTerms(database, clauses);
  }
  return clauses.map((_, index) =>
    rows.filter((row) => row.clauseIndex === index).map((row) => row.term),
  );
}
