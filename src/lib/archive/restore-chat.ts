import {
  readChatMessage,
  writeChatMessage,
  type ChatMessage,
  type StoredCitation,
} from '@/lib/chat/chat-messages';
import type { SqlExecutor } from '@/lib/database/serialized-database';
import { markRecordChanged } from '@/lib/sync/record-changes';

import { resolveItemId } from './restore-item';

/** Adds the message unless it is here. Its citations follow items that return under new ids. */
export async function restoreChatMessage(
  transaction: SqlExecutor,
  message: ChatMessage,
): Promise<void> {
  if (await readChatMessage(transaction, message.id)) return;

  const citations: StoredCitation[] = [];
  for (const citation of message.citations) {
    citations.push({ ...citation, itemId: await resolveItemId(transaction, citation.itemId) });
  }
  const scopeItemId =
    message.scopeItemId && (await resolveItemId(transaction, message.scopeItemId));
  await writeChatMessage(transaction, { ...message, citations, scopeItemId });
  await markRecordChanged(transaction, 'chatMessage', message.id, message.createdAt);
}
