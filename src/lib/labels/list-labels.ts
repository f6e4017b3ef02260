import type { SqlExecutor } from '@/lib/database/serialized-database';
import type { ItemSource } from '@/lib/items/item-content';

import { LABEL_TABLES, toLabel, type Label, type LabelKind, type LabelRow } from './label';

export interface ItemCounts {
  itemCount: number;
  countsBySource: Record<ItemSource, number>;
}

export type LabelCount = Label & Pick<ItemCounts, 'itemCount'>;
export type LabelUsage = Label & ItemCounts;

type CountRow = Record<ItemSource | 'item_count', number>;

/** An item counts once, although several of its tags can have been merged into one. */
const COUNT_COLUMNS = `
  count(DISTINCT row_id) AS item_count,
  count(DISTINCT row_id) FILTER (WHERE source = 'scan') AS scan,
  count(DISTINCT row_id) FILTER (WHERE source = 'voice') AS voice,
  count(DISTINCT row_id) FILTER (WHERE source = 'manual') AS manual`;

/** Joins each item to its labels. `CROSS JOIN` makes SQLite scan a covering index of `items`. */
const ITEM_LABEL_JOINS = {
  category: 'items CROSS JOIN categories ON categories.id = category_id',
  tag: 'items CROSS JOIN item_tags ON item_id = items.id CROSS JOIN tags ON tags.id = tag_id',
};

/** Counts the items that show the row `label`, and reads no row of `items`. */
const ITEM_COUNT_QUERIES = {
  category: `SELECT count(*) FROM categories JOIN items ON category_id = categories.id
             WHERE categories.resolved_id = label.id`,
  tag: `SELECT count(DISTINCT item_id) FROM tags JOIN item_tags ON tag_id = tags.id
        WHERE tags.resolved_id = label.id`,
};

function toItemCounts({ item_count, scan, voice, manual }: CountRow): ItemCounts {
  return { itemCount: item_count, countsBySource: { scan, voice, manual } };
}

/** Returns the active labels, most used first. */
export async function listLabels(executor: SqlExecutor, kind: LabelKind): Promise<LabelUsage[]> {
  const rows = await executor.query<LabelRow & CountRow>(
    `SELECT id, name, created_by_ai, coalesce(item_count, 0) AS item_count,
       coalesce(scan, 0) AS scan, coalesce(voice, 0) AS voice, coalesce(manual, 0) AS manual
     FROM ${LABEL_TABLES[kind]} AS label LEFT JOIN (
       SELECT resolved_id, ${COUNT_COLUMNS} FROM ${ITEM_LABEL_JOINS[kind]} GROUP BY resolved_id
     ) AS counts ON counts.resolved_id = label.id
     WHERE label.resolved_id = label.id ORDER BY item_count DESC, name_key`,
  );
  return rows.map((row) => ({ ...toLabel(row), ...toItemCounts(row) }));
}

/** Like `listLabels` without the counts by source, which are most of its cost. */
export async function listLabelCounts(
  executor: SqlExecutor,
  kind: LabelKind,
): Promise<LabelCount[]> {
  const rows = await executor.query<LabelRow & { item_count: number }>(
    `SELECT id, name, created_by_ai, (${ITEM_COUNT_QUERIES[kind]}) AS item_count
     FROM ${LABEL_TABLES[kind]} AS label WHERE resolved_id = id ORDER BY item_count DESC, name_key`,
  );
  return rows.map((row) => ({ ...toLabel(row), itemCount: row.item_count }));
}

export async function countUncategorisedItems(executor: SqlExecutor): Promise<ItemCounts> {
  const [row] = await executor.query<CountRow>(
    `SELECT ${COUNT_COLUMNS} FROM items LEFT JOIN categories ON categories.id = category_id
     WHERE resolved_id IS NULL`,
  );
  return toItemCounts(row ?? { item_count: 0, scan: 0, voice: 0, manual: 0 });
}
