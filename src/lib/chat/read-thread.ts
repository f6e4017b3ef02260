import type { SqlExecutor } from '@/lib/database/serialized-database';
import { readItemTexts } from '@/lib/search/read-item-texts';

import { listChatMessages, type ChatMessage } from './chat-messages';
import { resolveCitation, type Citation } from './citations';

export interface ThreadMessage extends Omit<ChatMessage, 'citations'> {
  citations: Citation[];
  /** The title of the item that `scopeItemId` names, or null when there is none or it is deleted. */
  scopeTitle: string | null;
}

/** Returns one page of the thread, newest first. */
export async function readThreadPage(
  executor: SqlExecutor,
  pageIndex: number,
): Promise<ThreadMessage[]> {
  const messages = await listChatMessages(executor, pageIndex);
  const itemIds = messages.flatMap(({ citations, scopeItemId }) => [
    ...citations.map((citation) => citation.itemId),
    ...(scopeItemId === null ? [] : [scopeItemId]),
  ]);
  const items = await readItemTexts(executor, itemIds);
  return messages.map((message) => ({
    ...message,
    citations: message.citations.map((citation) =>
      resolveCitation(citation, items.get(citation.itemId)),
    ),
    scopeTitle: items.get(message.scopeItemId ?? '')?.title ?? null,
  }));
}
