import type { SqlExecutor } from '@/lib/database/serialized-database';
import type { ItemSource } from '@/lib/items/item-content';

import { LABEL_TABLES, toLabel, type Label, type LabelKind, type LabelRow } from './label';

export interface ItemCounts {
  itemCount: number;
  countsBySource: Record<ItemSource, number>;
}

export type LabelUsage = Label & ItemCounts;

type CountRow = Record<ItemSource | 'item_count', number>;

const COUNT_COLUMNS = `
  count(source) AS item_count,
  count(*) FILTER (WHERE source = 'scan') AS scan,
  count(*) FILTER (WHERE source = 'voice') AS voice,
  count(*) FILTER (WHERE source = 'manual') AS manual`;

/** One row for each pair of an active label and an item that shows it. */
const LINK_QUERIES = {
  category: `SELECT resolved_id, source FROM items JOIN categories ON categories.id = category_id`,
  tag: `SELECT DISTINCT resolved_id, item_id, source
        FROM item_tags JOIN tags ON tags.id = tag_id JOIN items ON items.id = item_id`,
};

function toItemCounts({ item_count, scan, voice, manual }: CountRow): ItemCounts {
  return { itemCount: item_count, countsBySource: { scan, voice, manual } };
}

/** Returns the active labels, most used first. */
export async function listLabels(executor: SqlExecutor, kind: LabelKind): Promise<LabelUsage[]> {
  const rows = await executor.query<LabelRow & CountRow>(
    `SELECT label.id, label.name, label.created_by_ai, ${COUNT_COLUMNS}
     FROM ${LABEL_TABLES[kind]} AS label
     LEFT JOIN (${LINK_QUERIES[kind]}) AS link ON link.resolved_id = label.id
     WHERE label.resolved_id = label.id
     GROUP BY label.id ORDER BY item_count DESC, label.name_key`,
  );
  return rows.map((row) => ({ ...toLabel(row), ...toItemCounts(row) }));
}

export async function countUncategorisedItems(executor: SqlExecutor): Promise<ItemCounts> {
  const [row] = await executor.query<CountRow>(
    `SELECT ${COUNT_COLUMNS} FROM items LEFT JOIN categories ON categories.id = category_id
     WHERE resolved_id IS NULL`,
  );
  return toItemCounts(row ?? { item_count: 0, scan: 0, voice: 0, manual: 0 });
}
