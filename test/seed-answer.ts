import { writeChatMessage } from '@/lib/chat/chat-messages';
import type { Library } from '@/lib/library';
import { markRecordChanged } from '@/lib/sync/record-changes';

/** Stores an answer as Ask does. It cites the start of each item in `citedItemIds`. */
export function seedAnswer(library: Library, text: string, citedItemIds: string[] = []) {
  const [id, createdAt] = [library.createId(), library.getCurrentTime()];
  const location = { pageIndex: null, start: 0, end: 4, checksum: 1 };
  return library.database.runTransaction(async (transaction) => {
    await writeChatMessage(transaction, {
      id,
      role: 'assistant',
      text,
      isNotFound: false,
      citations: citedItemIds.map((itemId) => ({ itemId, ...location })),
      scopeItemId: null,
      createdAt,
    });
    await markRecordChanged(transaction, 'chatMessage', id, createdAt);
  });
}
