import type { SqlExecutor } from '@/lib/database/serialized-database';
import type { ItemContent } from '@/lib/items/item-content';
import { CodedError } from '@/services/coded-error';

import { replaceChunks } from './chunk-rows';
import { deleteIndexRows } from './delete-index-rows';
import { createKeywordTerms, createKeywordTermsInSlices } from './keyword-terms';
import { ITEM_LABEL_TERMS, updateLabelTerms } from './label-terms';
import { listSections } from './sections';
import { splitIntoChunks, type Chunk } from './split-chunks';

const CHUNK_COUNT_PER_PAUSE = 100;

interface IndexedItem {
  rowId: number;
  summary: string | null;
  labelTerms: string;
}

/** SQLite runs on another thread, so the UI gets a turn while a statement is awaited. */
function yieldToUI(transaction: SqlExecutor): Promise<void> {
  return transaction.run('SELECT 1');
}

/** Brings the keyword index and the chunks up to date with the stored item `content`. */
export async function indexItem(transaction: SqlExecutor, content: ItemContent): Promise<void> {
  const item = await transaction.queryFirst<IndexedItem>(
    `SELECT row_id AS rowId, summary, ${ITEM_LABEL_TERMS} AS labelTerms FROM items WHERE id = ?`,
    [content.id],
  );
  if (!item) throw new CodedError('itemMissing', `Item ${content.id} does not exist`);
  if (item.labelTerms !== '') await updateLabelTerms(transaction);

  const sections = listSections(content);
  const chunks: Chunk[] = [];
  for (const chunk of splitIntoChunks(content.title, sections)) {
    chunks.push(chunk);
    if (chunks.length % CHUNK_COUNT_PER_PAUSE === 0) await yieldToUI(transaction);
  }
  const hasTextChanged = await replaceChunks(transaction, item.rowId, content.title, chunks);

  const organisedTerms = [item.labelTerms, createKeywordTerms(item.summary ?? '')];
  if (!hasTextChanged) {
    await transaction.run(
      `UPDATE item_index SET labels = ?, summary = ?
       WHERE rowid = ? AND (labels, summary) <> (?, ?)`,
      [...organisedTerms, item.rowId, ...organisedTerms],
    );
    return;
  }
  const textTerms = await createKeywordTermsInSlices(
    sections.map((section) => section.text),
    () => yieldToUI(transaction),
  );
  await transaction.run(
    'INSERT OR REPLACE INTO item_index (rowid, labels, summary, title, text) VALUES (?, ?, ?, ?, ?)',
    [item.rowId, ...organisedTerms, createKeywordTerms(content.title), textTerms],
  );
}

/** Erases the item's terms. Its chunks and vectors go with its row in `items`. */
export async function removeItemFromIndex(transaction: SqlExecutor, id: string): Promise<void> {
  await deleteIndexRows(transaction, 'item_index', 'SELECT row_id FROM items WHERE id = ?', id);
  await deleteIndexRows(
    transaction,
    'chunk_index',
    'SELECT chunks.id FROM items JOIN chunks ON item_row_id = row_id WHERE items.id = ?',
    id,
  );
}
