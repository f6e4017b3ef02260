import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { FileWriter, readChunks } from '@/lib/media/file-streams';
import type { FileStore } from '@/services/file-store';

import { computeCrc32 } from './crc32';
import {
  CENTRAL_HEADER,
  END_RECORD,
  FLAG_UTF8_NAME,
  LOCAL_HEADER,
  METHOD_STORE,
} from './zip-format';

const ZIP_VERSION = 20;
/** Info-ZIP's `unzip` ignores the UTF-8 flag of an entry that claims to come from MS-DOS. */
const MADE_BY_UNIX = (3 << 8) | ZIP_VERSION;
const REGULAR_FILE_ATTRIBUTES = 0o100644 * 2 ** 16;

export interface NewEntry {
  name: string;
  modifiedAt: number;
}

export interface NewFileEntry extends NewEntry {
  sourcePath: string;
  size: number;
}

function encodeUint16(value: number): number[] {
  return [value & 0xff, (value >>> 8) & 0xff];
}

function encodeUint32(value: number): number[] {
  return [...encodeUint16(value), ...encodeUint16(value >>> 16)];
}

/** MS-DOS times are local, count seconds in twos and cover 1980 to 2107. */
function encodeDosTime(time: number): number[] {
  const date = new Date(time);
  const year = Math.min(Math.max(date.getFullYear(), 1980), 2107);
  return [
    ...encodeUint16((date.getHours() << 11) | (date.getMinutes() << 5) | (date.getSeconds() >> 1)),
    ...encodeUint16(((year - 1980) << 9) | ((date.getMonth() + 1) << 5) | date.getDate()),
  ];
}

/** Returns the number of bytes that an entry adds to a finished archive. */
export function measureEntry(name: string, size: number): number {
  return LOCAL_HEADER.size + CENTRAL_HEADER.size + 2 * utf8ToBytes(name).length + size;
}

/**
 * Streams uncompressed entries into a ZIP file. The caller keeps it under 4 GiB and 65,535 entries.
 *
 * fflate's streaming writer puts sizes after the data, which `java.util.zip.ZipInputStream`
 * rejects for uncompressed entries. Here each header comes first and is complete.
 */
export class ZipWriter {
  /** The size that the file would have if `finish` were called now. */
  finishedSize = END_RECORD.size;
  private readonly centralHeaders: Uint8Array[] = [];
  private readonly output: FileWriter;

  constructor(
    private readonly fileStore: FileStore,
    path: string,
  ) {
    this.output = new FileWriter(fileStore, path);
  }

  get entryCount(): number {
    return this.centralHeaders.length;
  }

  async addBytes(entry: NewEntry, bytes: Uint8Array): Promise<void> {
    await this.writeHeader(entry, bytes.length, computeCrc32(bytes));
    await this.output.write(bytes);
  }

  /** Reads the file twice, for its checksum and then its data. `onProgress` gets byte counts. */
  async addFile(
    entry: NewFileEntry,
    onProgress?: (byteCount: number) => Promise<void>,
  ): Promise<void> {
    const range = { offset: 0, length: entry.size };
    let crc = 0;
    await readChunks(this.fileStore, entry.sourcePath, range, (chunk) => {
      crc = computeCrc32(chunk, crc);
      return onProgress?.(chunk.length);
    });
    await this.writeHeader(entry, entry.size, crc);
    await readChunks(this.fileStore, entry.sourcePath, range, (chunk) => this.output.write(chunk));
  }

  async finish(): Promise<void> {
    const directoryOffset = this.output.size;
    for (const header of this.centralHeaders) await this.output.write(header);
    await this.output.write(
      Uint8Array.of(
        ...encodeUint32(END_RECORD.signature),
        ...encodeUint32(0), // Disk numbers
        ...encodeUint16(this.entryCount), // On this disk
        ...encodeUint16(this.entryCount),
        ...encodeUint32(this.output.size - directoryOffset),
        ...encodeUint32(directoryOffset),
        ...encodeUint16(0), // Comment length
      ),
    );
    await this.output.flush();
  }

  private async writeHeader(entry: NewEntry, size: number, crc: number): Promise<void> {
    const name = utf8ToBytes(entry.name);
    const commonFields = [
      ...encodeUint16(ZIP_VERSION),
      ...encodeUint16(FLAG_UTF8_NAME),
      ...encodeUint16(METHOD_STORE),
      ...encodeDosTime(entry.modifiedAt),
      ...encodeUint32(crc),
      ...encodeUint32(size), // Compressed
      ...encodeUint32(size),
      ...encodeUint16(name.length),
      ...encodeUint16(0), // Extra field length
    ];
    const centralHeader = Uint8Array.of(
      ...encodeUint32(CENTRAL_HEADER.signature),
      ...encodeUint16(MADE_BY_UNIX),
      ...commonFields,
      ...encodeUint16(0), // Comment length
      ...encodeUint16(0), // Disk number
      ...encodeUint16(0), // Internal attributes
      ...encodeUint32(REGULAR_FILE_ATTRIBUTES),
      ...encodeUint32(this.output.size),
    );
    const localHeader = Uint8Array.of(...encodeUint32(LOCAL_HEADER.signature), ...commonFields);
    this.centralHeaders.push(concatBytes(centralHeader, name));
    this.finishedSize += measureEntry(entry.name, size);
    await this.output.write(concatBytes(localHeader, name));
  }
}
