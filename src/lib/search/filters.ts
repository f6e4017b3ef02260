import type { SqlValue } from '@/services/database';

import type { SearchFilters } from './search-types';

export interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

export interface ItemFilters extends SearchFilters {
  itemId?: string;
  excludedItemId?: string;
}

const CONDITIONS: Record<keyof ItemFilters, string> = {
  // An item whose category was deleted keeps a category_id that resolves to null.
  categoryId: '(SELECT resolved_id FROM categories WHERE categories.id = category_id) IS ?',
  tagId: `items.id IN (
    SELECT item_id FROM tags JOIN item_tags ON tag_id = tags.id WHERE resolved_id = ?)`,
  source: 'source = ?',
  createdFrom: 'created_at >= ?',
  createdBefore: 'created_at < ?',
  itemId: 'items.id = ?',
  excludedItemId: 'items.id <> ?',
};

/** Returns a condition on the table `items`, or null when no filter is set. */
export function createItemCondition(filters: ItemFilters): SqlCondition | null {
  const names = Object.keys(CONDITIONS) as (keyof ItemFilters)[];
  const setNames = names.filter((name) => filters[name] !== undefined);
  if (setNames.length === 0) return null;
  return {
    sql: setNames.map((name) => CONDITIONS[name]).join(' AND '),
    parameters: setNames.map((name) => filters[name] ?? null),
  };
}

/** Returns a condition on `column`, which holds an `items.row_id`. */
export function createRowIdCondition(column: string, filters: ItemFilters): SqlCondition {
  const condition = createItemCondition(filters);
  if (!condition) return { sql: 'TRUE', parameters: [] };
  return { ...condition, sql: `${column} IN (SELECT row_id FROM items WHERE ${condition.sql})` };
}
