import type { SqlExecutor } from '@/lib/database/serialized-database';
import type { ItemContent } from '@/lib/items/item-content';

export async function indexItem(_transaction: SqlExecutor, _content: ItemContent): Promise<void> {}

export async function removeItemFromIndex(_transaction: SqlExecutor, _id: string): Promise<void> {}
