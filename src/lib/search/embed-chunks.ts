import type { Library } from '@/lib/library';

/** Embeds a small batch of the item's chunks. Returns true while more of them can be embedded. */
export async function embedNextChunks(_library: Library, _itemId: string): Promise<boolean> {
  return false;
}

/** Queues an embed job for each item with a chunk that lacks a vector of the current embedder. */
export async function enqueueStaleEmbeddings(_library: Library): Promise<void> {}
