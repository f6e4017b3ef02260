import { Inflate } from 'fflate';

import { readChunks, type ChunkHandler } from '@/lib/media/file-streams';
import type { ByteRange, FileStore } from '@/services/file-store';

import { computeCrc32 } from './crc32';
import { createZipError, hasRecordAt, readView, type ZipEntry } from './zip-directory';
import { LOCAL_HEADER, METHOD_DEFLATE, METHOD_STORE } from './zip-format';

/** Deflate expands up to 1,032 times, so small input chunks are what bounds memory. */
const DEFLATED_CHUNK_SIZE = 2 ** 15;

async function locateData(fileStore: FileStore, path: string, entry: ZipEntry): Promise<ByteRange> {
  const offset = entry.headerOffset;
  const header = await readView(fileStore, path, { offset, length: LOCAL_HEADER.size });
  if (!hasRecordAt(header, 0, LOCAL_HEADER)) {
    throw createZipError('archiveDamaged', `No local header at offset ${offset}`);
  }
  const headerSize = LOCAL_HEADER.size + header.getUint16(26, true) + header.getUint16(28, true);
  return { offset: offset + headerSize, length: entry.compressedSize };
}

function createInflatingHandler(onChunk: ChunkHandler): ChunkHandler {
  const inflatedChunks: Uint8Array[] = [];
  const inflater = new Inflate((chunk) => inflatedChunks.push(chunk));
  return async (deflatedChunk) => {
    try {
      inflater.push(deflatedChunk);
    } catch {
      throw createZipError('archiveDamaged', 'An entry has invalid deflate data');
    }
    for (const chunk of inflatedChunks.splice(0)) await onChunk(chunk);
  };
}

/** Streams the entry's data to `onChunk`, and then rejects unless its size and checksum match. */
export async function extractEntry(
  fileStore: FileStore,
  path: string,
  entry: ZipEntry,
  onChunk: ChunkHandler,
): Promise<void> {
  const description = `The entry at offset ${entry.headerOffset}`;
  if (entry.isEncrypted) throw createZipError('archiveEncrypted', `${description} is encrypted`);
  if (entry.method !== METHOD_STORE && entry.method !== METHOD_DEFLATE) {
    throw createZipError('archiveCompression', `${description} uses method ${entry.method}`);
  }

  let size = 0;
  let crc = 0;
  const verifyChunk: ChunkHandler = (chunk) => {
    size += chunk.length;
    if (size > entry.size) {
      throw createZipError('archiveOversized', `${description} exceeds its size ${entry.size}`);
    }
    crc = computeCrc32(chunk, crc);
    return onChunk(chunk);
  };

  const range = await locateData(fileStore, path, entry);
  if (entry.method === METHOD_STORE) {
    await readChunks(fileStore, path, range, verifyChunk);
  } else {
    const inflateChunk = createInflatingHandler(verifyChunk);
    await readChunks(fileStore, path, range, inflateChunk, DEFLATED_CHUNK_SIZE);
  }
  if (size !== entry.size || crc !== entry.crc) {
    throw createZipError('archiveDamaged', `${description} does not match its size or CRC-32`);
  }
}
