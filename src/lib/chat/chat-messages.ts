import { z } from 'zod';

import { truncateWriteAheadLog } from '@/lib/database/prepare-database';
import type { SqlExecutor } from '@/lib/database/serialized-database';
import type { Library } from '@/lib/library';
import { markRecordChanged } from '@/lib/sync/record-changes';

/** Locates a sentence of an item without holding any of its text. */
const storedCitationSchema = z.object({
  itemId: z.string(),
  pageIndex: z.int().nonnegative().nullable(),
  start: z.int().nonnegative(),
  end: z.int().nonnegative(),
  /** `getChecksum` of the sentence, which finds it again after an edit has moved it. */
  checksum: z.int(),
});

/** Sync objects and exports store this shape. A message never changes once it is stored. */
export const chatMessageSchema = z.object({
  id: z.string(),
  role: z.enum(['user', 'assistant']),
  /** Empty when `isNotFound` is true. */
  text: z.string(),
  isNotFound: z.boolean(),
  citations: z.array(storedCitationSchema),
  /** The one item that the question was about, or null for the whole library. */
  scopeItemId: z.string().nullable(),
  createdAt: z.int(),
});

export type StoredCitation = z.infer<typeof storedCitationSchema>;
export type ChatMessage = z.infer<typeof chatMessageSchema>;

type MessageRow = Omit<ChatMessage, 'isNotFound' | 'citations'> & {
  isNotFound: number;
  citations: string;
};

export const CHAT_PAGE_SIZE = 30;

const MESSAGE_COLUMNS = `id, role, text, is_not_found AS isNotFound, citations,
  scope_item_id AS scopeItemId, created_at AS createdAt`;

function toChatMessage(row: MessageRow): ChatMessage {
  const citations = JSON.parse(row.citations) as StoredCitation[];
  return { ...row, isNotFound: row.isNotFound === 1, citations };
}

export async function readChatMessage(
  executor: SqlExecutor,
  id: string,
): Promise<ChatMessage | null> {
  const row = await executor.queryFirst<MessageRow>(
    `SELECT ${MESSAGE_COLUMNS} FROM chat_messages WHERE id = ?`,
    [id],
  );
  return row && toChatMessage(row);
}

/** Returns one page of the thread, newest first. */
export async function listChatMessages(
  executor: SqlExecutor,
  pageIndex: number,
  pageSize: number = CHAT_PAGE_SIZE,
): Promise<ChatMessage[]> {
  const rows = await executor.query<MessageRow>(
    `SELECT ${MESSAGE_COLUMNS} FROM chat_messages
     ORDER BY created_at DESC, id DESC LIMIT ? OFFSET ?`,
    [pageSize, pageIndex * pageSize],
  );
  return rows.map(toChatMessage);
}

/** Inserts or replaces a message. A local change must also call `markRecordChanged`. */
export async function writeChatMessage(
  transaction: SqlExecutor,
  { id, role, text, isNotFound, citations, scopeItemId, createdAt }: ChatMessage,
): Promise<void> {
  await transaction.run(
    `INSERT OR REPLACE INTO chat_messages
       (id, role, text, is_not_found, citations, scope_item_id, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [id, role, text, Number(isNotFound), JSON.stringify(citations), scopeItemId, createdAt],
  );
}

/** A local change must also call `markRecordChanged`. */
export async function deleteChatMessage(transaction: SqlExecutor, id: string): Promise<void> {
  await transaction.run('DELETE FROM chat_messages WHERE id = ?', [id]);
}

export async function clearChatThread(library: Library): Promise<void> {
  await library.database.runTransaction(async (transaction) => {
    const currentTime = library.getCurrentTime();
    const rows = await transaction.query<{ id: string }>('DELETE FROM chat_messages RETURNING id');
    for (const { id } of rows) await markRecordChanged(transaction, 'chatMessage', id, currentTime);
  });
  await truncateWriteAheadLog(library.database);
}
