import { CodedError } from '@/services/coded-error';
import type { ByteRange, FileStore } from '@/services/file-store';

import {
  CENTRAL_HEADER,
  END_RECORD,
  FLAG_ENCRYPTED,
  LOCAL_HEADER,
  ZIP64_END_RECORD,
  ZIP64_LOCATOR,
  type ZipErrorCode,
} from './zip-format';

const MAX_COMMENT_SIZE = 0xffff;
const MAX_DIRECTORY_SIZE = 64 * 2 ** 20;
const ZIP64_FIELD_ID = 1;
/** A 32-bit field holds this when its value is in the ZIP64 extra field. */
const ZIP64_MARKER = 0xffffffff;
const OUTSIDE_PATH = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

export interface ZipEntry {
  /** Uses `/` and has no leading `./`. It may be content, so error messages do not quote it. */
  name: string;
  isEncrypted: boolean;
  method: number;
  crc: number;
  size: number;
  compressedSize: number;
  headerOffset: number;
}

export function createZipError(code: ZipErrorCode, message: string): CodedError<ZipErrorCode> {
  return new CodedError(code, message);
}

export async function readView(
  fileStore: FileStore,
  path: string,
  range: ByteRange,
): Promise<DataView> {
  const bytes = await fileStore.readBytes(path, range);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

export function hasRecordAt(
  view: DataView,
  offset: number,
  record: { signature: number; size: number },
): boolean {
  const fitsInView = offset >= 0 && offset + record.size <= view.byteLength;
  return fitsInView && view.getUint32(offset, true) === record.signature;
}

function getUint64(view: DataView, offset: number): number {
  return Number(view.getBigUint64(offset, true));
}

async function createMissingEndError(fileStore: FileStore, path: string): Promise<CodedError> {
  const start = await readView(fileStore, path, { offset: 0, length: 4 });
  return start.byteLength < 4 || start.getUint32(0, true) === LOCAL_HEADER.signature
    ? createZipError('archiveTruncated', 'The file has no end of central directory record')
    : createZipError('archiveForeign', 'The file has no ZIP signature');
}

async function locateDirectory(
  fileStore: FileStore,
  path: string,
  fileSize: number,
): Promise<ByteRange> {
  const length = Math.min(fileSize, ZIP64_LOCATOR.size + END_RECORD.size + MAX_COMMENT_SIZE);
  const tail = await readView(fileStore, path, { offset: fileSize - length, length });
  let endOffset = tail.byteLength - END_RECORD.size;
  while (endOffset >= 0 && !hasRecordAt(tail, endOffset, END_RECORD)) endOffset -= 1;
  if (endOffset < 0) throw await createMissingEndError(fileStore, path);

  const locatorOffset = endOffset - ZIP64_LOCATOR.size;
  if (!hasRecordAt(tail, locatorOffset, ZIP64_LOCATOR)) {
    return {
      length: tail.getUint32(endOffset + 12, true),
      offset: tail.getUint32(endOffset + 16, true),
    };
  }
  const offset = Math.min(getUint64(tail, locatorOffset + 8), fileSize);
  const record = await readView(fileStore, path, { offset, length: ZIP64_END_RECORD.size });
  if (!hasRecordAt(record, 0, ZIP64_END_RECORD)) {
    throw createZipError('archiveDamaged', `No ZIP64 end record at offset ${offset}`);
  }
  return { length: getUint64(record, 40), offset: getUint64(record, 48) };
}

/** Some tools write ZIP64 fields for files of any size. */
function applyZip64Fields(entry: ZipEntry, extraFields: DataView): void {
  let offset = 0;
  while (offset + 4 <= extraFields.byteLength) {
    if (extraFields.getUint16(offset, true) === ZIP64_FIELD_ID) break;
    offset += 4 + extraFields.getUint16(offset + 2, true);
  }
  offset += 4;
  for (const field of ['size', 'compressedSize', 'headerOffset'] as const) {
    if (entry[field] !== ZIP64_MARKER || offset + 8 > extraFields.byteLength) continue;
    entry[field] = getUint64(extraFields, offset);
    offset += 8;
  }
}

function parseEntries(directory: DataView): ZipEntry[] {
  const { buffer, byteOffset, byteLength } = directory;
  const decoder = new TextDecoder();
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (hasRecordAt(directory, offset, CENTRAL_HEADER)) {
    const nameOffset = offset + CENTRAL_HEADER.size;
    const extraOffset = nameOffset + directory.getUint16(offset + 28, true);
    const commentOffset = extraOffset + directory.getUint16(offset + 30, true);
    if (commentOffset > byteLength) break;

    const name = new Uint8Array(buffer, byteOffset + nameOffset, extraOffset - nameOffset);
    const entry = {
      // PowerShell 5 writes backslashes, and `tar` a leading `./`.
      name: decoder.decode(name).replaceAll('\\', '/').replace(/^\.\//, ''),
      isEncrypted: (directory.getUint16(offset + 8, true) & FLAG_ENCRYPTED) !== 0,
      method: directory.getUint16(offset + 10, true),
      crc: directory.getUint32(offset + 16, true),
      compressedSize: directory.getUint32(offset + 20, true),
      size: directory.getUint32(offset + 24, true),
      headerOffset: directory.getUint32(offset + 42, true),
    };
    const extraFields = new DataView(buffer, byteOffset + extraOffset, commentOffset - extraOffset);
    applyZip64Fields(entry, extraFields);
    entries.push(entry);
    offset = commentOffset + directory.getUint16(offset + 32, true);
  }
  if (offset !== byteLength) {
    throw createZipError(
      'archiveDamaged',
      `Invalid central header after ${entries.length} entries`,
    );
  }
  return entries;
}

/** Lists the entries from the central directory, without reading their data. */
export async function readZipEntries(fileStore: FileStore, path: string): Promise<ZipEntry[]> {
  const fileSize = (await fileStore.getSize(path)) ?? 0;
  const range = await locateDirectory(fileStore, path, fileSize);
  if (range.offset + range.length > fileSize) {
    throw createZipError('archiveTruncated', `The central directory ends after byte ${fileSize}`);
  }
  if (range.length > MAX_DIRECTORY_SIZE) {
    throw createZipError('archiveOversized', `The central directory has ${range.length} bytes`);
  }

  const entries = parseEntries(await readView(fileStore, path, range));
  for (const [index, entry] of entries.entries()) {
    if (OUTSIDE_PATH.test(entry.name)) {
      throw createZipError('archiveUnsafePath', `Entry ${index} has a path outside the archive`);
    }
    if (entry.headerOffset + entry.compressedSize > range.offset) {
      throw createZipError('archiveDamaged', `Entry ${index} overlaps the central directory`);
    }
  }
  return entries;
}
