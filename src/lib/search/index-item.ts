import type { SqlExecutor } from '@/lib/database/serialized-database';
import type { ItemContent } from '@/lib/items/item-content';
import { CodedError } from '@/services/coded-error';

import { replaceChunks } from './chunk-rows';
import { requestIndexCompaction } from './compact-indexes';
import { deleteIndexRows, eraseIndexRows } from './delete-index-rows';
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

interface IndexRow {
  labels: string;
  summary: string;
  text: string;
}

/** SQLite runs on another thread, so the UI gets a turn while a statement is awaited. */
function yieldToUI(transaction: SqlExecutor): Promise<void> {
  return transaction.run('SELECT 1');
}

function readIndexRow(transaction: SqlExecutor, rowId: number): Promise<IndexRow | null> {
  return transaction.queryFirst<IndexRow>(
    'SELECT labels, summary, text FROM item_index WHERE rowid = ?',
    [rowId],
  );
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

  const summaryTerms = createKeywordTerms(item.summary ?? '');
  const stored = hasTextChanged ? null : await readIndexRow(transaction, item.rowId);
  if (stored?.labels === item.labelTerms && stored.summary === summaryTerms) return;

  const textTerms =
    stored?.text ??
    (await createKeywordTermsInSlices(
      sections.map((section) => section.text),
      () => yieldToUI(transaction),
    ));
  await deleteIndexRows(transaction, 'item_index', [item.rowId]);
  await transaction.run(
    'INSERT INTO item_index (rowid, title, labels, summary, text) VALUES (?, ?, ?, ?, ?)',
    [item.rowId, createKeywordTerms(content.title), item.labelTerms, summaryTerms, textTerms],
  );
}

/** Erases the item's terms. Its chunks and vectors go with its row in `items`. */
export async function removeItemFromIndex(transaction: SqlExecutor, id: string): Promise<void> {
  const chunks = await transaction.query<{ itemRowId: number; chunkId: number }>(
    `SELECT row_id AS itemRowId, chunks.id AS chunkId FROM items JOIN chunks ON item_row_id = row_id
     WHERE items.id = ?`,
    [id],
  );
  const itemRowIds = [...new Set(chunks.map((chunk) => chunk.itemRowId))];
  const chunkIds = chunks.map((chunk) => chunk.chunkId);
  await eraseIndexRows(transaction, 'item_index', itemRowIds);
  await eraseIndexRows(transaction, 'chunk_index', chunkIds);
  await requestIndexCompaction(transaction);
}
