import { utf8ToBytes } from '@noble/hashes/utils.js';
import dayjs from 'dayjs';

import { listChatMessages } from '@/lib/chat/chat-messages';
import type { ItemDetail } from '@/lib/items/item-detail';
import type { Library } from '@/lib/library';
import { toSafeFileName } from '@/lib/share/file-name';
import { formatItemMarkdown } from '@/lib/share/item-markdown';
import { measureEntry, ZipWriter, type NewFileEntry } from '@/lib/zip/zip-writer';

import {
  ARCHIVE_FORMAT,
  ARCHIVE_VERSION,
  getRecordName,
  LIBRARY_RECORD_NAME,
  MANIFEST_NAME,
  MARKDOWN_DIRECTORY,
  sumItemCounts,
  type ItemCounts,
  type ItemRecord,
  type Manifest,
  type PartLimits,
} from './archive-format';
import type { ProgressTracker } from './progress-tracker';
import { readLibraryRecord } from './read-records';

const MESSAGES_PER_CHAT_RECORD = 500;
/** Covers the manifest, and the headers and names of an item's record and Markdown file. */
const RESERVED_BYTES = 2_000;
const RESERVED_ENTRY_COUNT = 3;

export interface EncodedItem {
  detail: ItemDetail;
  recordBytes: Uint8Array;
  markdownBytes: Uint8Array;
  mediaFiles: NewFileEntry[];
}

function encodeJson(value: unknown): Uint8Array {
  return utf8ToBytes(`${JSON.stringify(value)}\n`);
}

export function encodeItem(
  record: ItemRecord,
  detail: ItemDetail,
  mediaFiles: NewFileEntry[],
): EncodedItem {
  const markdown = formatItemMarkdown(detail, (mediaPath) => `../${mediaPath}`);
  return {
    detail,
    recordBytes: encodeJson(record),
    markdownBytes: utf8ToBytes(markdown),
    mediaFiles,
  };
}

/** Writes one ZIP file that restores alone: it has every label, the profile and the chat. */
export class PartWriter {
  private readonly zip: ZipWriter;
  private readonly itemCounts: ItemCounts = { scan: 0, voice: 0, manual: 0 };
  private readonly mediaPaths = new Set<string>();
  private readonly markdownNameKeys = new Set<string>();
  private chatMessageCount = 0;
  private chatRecordCount = 0;

  constructor(
    private readonly library: Library,
    readonly path: string,
    private readonly exportedAt: number,
  ) {
    this.zip = new ZipWriter(library.fileStore, path);
  }

  get size(): number {
    return this.zip.finishedSize;
  }

  /** The transaction keeps a new message from shifting the chat's pages. */
  addSharedRecords(): Promise<void> {
    return this.library.database.runTransaction(async (transaction) => {
      await this.addJson(LIBRARY_RECORD_NAME, await readLibraryRecord(transaction));
      for (let index = 0; ; index += 1) {
        const messages = await listChatMessages(transaction, index, MESSAGES_PER_CHAT_RECORD);
        if (messages.length === 0) return;
        await this.addJson(getRecordName('chat', index), messages);
        this.chatMessageCount += messages.length;
        this.chatRecordCount += 1;
      }
    });
  }

  /** An item is never split, so a part without items takes any item. */
  canAddItem({ recordBytes, markdownBytes, mediaFiles }: EncodedItem, limits: PartLimits): boolean {
    if (sumItemCounts(this.itemCounts) === 0) return true;
    const mediaSize = mediaFiles.reduce((sum, { name, size }) => sum + measureEntry(name, size), 0);
    const itemSize = recordBytes.length + markdownBytes.length + mediaSize;
    return (
      this.size + itemSize + RESERVED_BYTES <= limits.maxSize &&
      this.zip.entryCount + mediaFiles.length + RESERVED_ENTRY_COUNT <= limits.maxEntryCount
    );
  }

  async addItem(item: EncodedItem, tracker: ProgressTracker): Promise<void> {
    const { updatedAt: modifiedAt, source } = item.detail;
    const recordName = getRecordName('items', sumItemCounts(this.itemCounts));
    const markdownName = this.allocateMarkdownName(item.detail);
    await this.zip.addBytes({ name: recordName, modifiedAt }, item.recordBytes);
    await this.zip.addBytes({ name: markdownName, modifiedAt }, item.markdownBytes);
    for (const file of item.mediaFiles) {
      if (this.mediaPaths.has(file.name)) continue;
      this.mediaPaths.add(file.name);
      await this.zip.addFile(file, (byteCount) => tracker.advance(byteCount));
    }
    this.itemCounts[source] += 1;
  }

  async finish(partNumber: number, partCount: number): Promise<void> {
    const manifest: Manifest = {
      format: ARCHIVE_FORMAT,
      version: ARCHIVE_VERSION,
      exportedAt: this.exportedAt,
      partNumber,
      partCount,
      itemCounts: this.itemCounts,
      chatMessageCount: this.chatMessageCount,
      chatRecordCount: this.chatRecordCount,
    };
    await this.addJson(MANIFEST_NAME, manifest);
    await this.zip.finish();
  }

  private addJson(name: string, value: unknown): Promise<void> {
    return this.zip.addBytes({ name, modifiedAt: this.exportedAt }, encodeJson(value));
  }

  /** Names stay distinct on the case-insensitive file systems of Windows and macOS. */
  private allocateMarkdownName({ createdAt, title }: ItemDetail): string {
    const baseName = `${dayjs(createdAt).format('YYYY-MM-DD')} ${toSafeFileName(title)}`;
    let name = baseName;
    for (let suffix = 2; this.markdownNameKeys.has(name.toUpperCase()); suffix += 1) {
      name = `${baseName} (${suffix})`;
    }
    this.markdownNameKeys.add(name.toUpperCase());
    return `${MARKDOWN_DIRECTORY}/${name}.md`;
  }
}
