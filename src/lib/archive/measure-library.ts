import type { Library } from '@/lib/library';

import {
  sumItemCounts,
  summariseLibraryRecord,
  type Contents,
  type ItemCounts,
} from './archive-format';
import { ProgressTracker } from './progress-tracker';
import { readLibraryRecord } from './read-records';

/** ZIP headers, JSON keys, ids, the summary and labels. */
const ITEM_OVERHEAD_BYTES = 2_000;
const CHAT_MESSAGE_BYTES = 600;

export interface LibrarySize extends Contents {
  mediaSize: number;
  /** An estimate of the export's size in bytes. */
  exportSize: number;
}

interface Totals extends ItemCounts {
  textSize: number;
  chatMessageCount: number;
}

async function measureMedia(
  { database, fileStore }: Library,
  signal?: AbortSignal,
): Promise<number> {
  const rows = await database.query<{ path: string }>(
    'SELECT image_path AS path FROM pages UNION SELECT file_path FROM audio_clips',
  );
  const tracker = new ProgressTracker(rows.length, { signal });
  let mediaSize = 0;
  for (const { path } of rows) {
    mediaSize += (await fileStore.getSize(path)) ?? 0;
    await tracker.advance(1);
  }
  return mediaSize;
}

export async function measureLibrary(library: Library, signal?: AbortSignal): Promise<LibrarySize> {
  // A body is exported twice, as JSON and as Markdown.
  const [totals] = await library.database.query<Totals>(
    `SELECT count(*) FILTER (WHERE source = 'scan') AS scan,
       count(*) FILTER (WHERE source = 'voice') AS voice,
       count(*) FILTER (WHERE source = 'manual') AS manual,
       2 * total(octet_length(body)) + (SELECT total(octet_length(ocr_text)) FROM pages) AS textSize,
       (SELECT count(*) FROM chat_messages) AS chatMessageCount
     FROM items`,
  );
  const { textSize, chatMessageCount, ...itemCounts } = totals!;
  const mediaSize = await measureMedia(library, signal);
  const overheadSize =
    sumItemCounts(itemCounts) * ITEM_OVERHEAD_BYTES + chatMessageCount * CHAT_MESSAGE_BYTES;
  return {
    ...summariseLibraryRecord(await readLibraryRecord(library.database)),
    itemCounts,
    chatMessageCount,
    mediaSize,
    exportSize: mediaSize + textSize + overheadSize,
  };
}
