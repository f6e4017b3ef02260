import { utf8ToBytes } from '@noble/hashes/utils.js';

import { readItemDetail, type ItemDetail } from '@/lib/items/item-detail';
import type { Library } from '@/lib/library';
import { CodedError } from '@/services/coded-error';
import type { FileStore } from '@/services/file-store';
import type { SharedFileType, ShareService } from '@/services/share-service';

import { toSafeFileName } from './file-name';
import { formatItemMarkdown } from './item-markdown';
import { writeMemoAudio } from './memo-audio';
import { writePagesPdf } from './pages-pdf';
import {
  createTemporaryDirectoryPath,
  deleteTemporaryDirectory,
  scheduleSharedDirectoryDeletion,
} from './temporary-directory';

export type ItemFileType = Exclude<SharedFileType, 'zip'>;

type ItemWriter = (fileStore: FileStore, item: ItemDetail, path: string) => Promise<void>;

const ITEM_WRITERS: Record<ItemFileType, ItemWriter> = {
  md: (fileStore, item, path) => fileStore.writeBytes(path, utf8ToBytes(formatItemMarkdown(item))),
  pdf: writePagesPdf,
  wav: (fileStore, item, path) => writeMemoAudio(fileStore, item.clips, path),
};

export function listItemFileTypes({ pages, clips }: ItemDetail): ItemFileType[] {
  const types: ItemFileType[] = ['md'];
  if (pages.length > 0) types.unshift('pdf');
  if (clips.length > 0) types.push('wav');
  return types;
}

/** Writes a temporary file named after the item, and opens the system's share sheet with it. */
export async function shareItem(
  library: Library,
  shareService: ShareService,
  itemId: string,
  type: ItemFileType,
): Promise<void> {
  const item = await readItemDetail(library.database, itemId);
  if (!item) throw new CodedError('itemMissing', `Item ${itemId} does not exist`);

  const directory = createTemporaryDirectoryPath(library);
  const path = `${directory}/${toSafeFileName(item.title)}.${type}`;
  try {
    await ITEM_WRITERS[type](library.fileStore, item, path);
    await shareService.shareFile(path, type);
  } catch (error) {
    await deleteTemporaryDirectory(library, directory);
    throw error;
  }
  scheduleSharedDirectoryDeletion(library, directory);
}
