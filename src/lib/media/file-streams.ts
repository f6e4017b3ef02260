import { concatBytes } from '@noble/hashes/utils.js';

import type { ByteRange, FileStore } from '@/services/file-store';

const DEFAULT_CHUNK_SIZE = 2 ** 20;
const BUFFER_SIZE = 2 ** 16;

export type ChunkHandler = (chunk: Uint8Array) => Promise<void> | void;

/** Passes `range` of the file to `onChunk`, one chunk at a time. */
export async function readChunks(
  fileStore: FileStore,
  path: string,
  range: ByteRange,
  onChunk: ChunkHandler,
  chunkSize = DEFAULT_CHUNK_SIZE,
): Promise<void> {
  const end = range.offset + range.length;
  for (let offset = range.offset; offset < end; offset += chunkSize) {
    const length = Math.min(chunkSize, end - offset);
    await onChunk(await fileStore.readBytes(path, { offset, length }));
  }
}

/** Appends to a new file. It gathers small writes, because each append opens the file. */
export class FileWriter {
  /** The number of bytes written so far, buffered ones included. */
  size = 0;
  private bufferedChunks: Uint8Array[] = [];
  private flushedSize = 0;

  constructor(
    private readonly fileStore: FileStore,
    private readonly path: string,
  ) {}

  async write(bytes: Uint8Array): Promise<void> {
    this.bufferedChunks.push(bytes);
    this.size += bytes.length;
    if (this.size - this.flushedSize >= BUFFER_SIZE) await this.flush();
  }

  async flush(): Promise<void> {
    await this.fileStore.appendBytes(this.path, concatBytes(...this.bufferedChunks));
    this.bufferedChunks = [];
    this.flushedSize = this.size;
  }
}
