import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { CodedError } from '@/services/coded-error';
import type { ByteRange, FileStore } from '@/services/file-store';

import { commitFile } from '../../../modules/atomic-file';
import { clearCacheDirectories, createCacheFile } from './cache-directories';
import { getLibraryDirectory } from './library-directory';

/** A failed write with less free space than its size plus this margin counts as a full disk. */
const FULL_DISK_MARGIN_BYTES = 8 * 2 ** 20;

function getFile(path: string): File {
  return new File(getLibraryDirectory(), path);
}

function requireFile(file: File): File {
  if (!file.exists) throw new CodedError('fileMissing', 'The source file does not exist');
  return file;
}

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

/** expo-file-system has no error code for a full disk, so the free space identifies it. */
async function runWrite(byteCount: number, write: () => Promise<void> | void): Promise<void> {
  const message = `A write of ${byteCount} bytes exceeds the free disk space`;
  if (byteCount > Paths.availableDiskSpace) throw new CodedError('diskFull', message);
  try {
    await write();
  } catch (error) {
    if (byteCount + FULL_DISK_MARGIN_BYTES <= Paths.availableDiskSpace) throw error;
    throw new CodedError('diskFull', message, { cause: error });
  }
}

async function moveIntoStore(source: File, path: string): Promise<void> {
  const destination = getFile(path);
  createParentDirectory(destination);
  await commitFile(source.uri, destination.uri);
}

/** Fills a staging file and renames it, so that `path` never holds a partial file. */
async function replaceFile(
  path: string,
  fill: (stagingFile: File) => Promise<void> | void,
): Promise<void> {
  const stagingFile = createCacheFile('Staging', randomUUID());
  try {
    await fill(stagingFile);
    await moveIntoStore(stagingFile, path);
  } finally {
    if (stagingFile.exists) stagingFile.delete();
  }
}

function readRange(file: File, { offset, length }: ByteRange): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export const deviceFileStore: FileStore = {
  getUri: (path) => getFile(path).uri,
  async getSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },
  async readBytes(path, range) {
    const file = requireFile(getFile(path));
    return range ? readRange(file, range) : file.bytes();
  },
  writeBytes: (path, bytes) =>
    runWrite(bytes.length, () => replaceFile(path, (stagingFile) => stagingFile.write(bytes))),
  appendBytes: (path, bytes) =>
    runWrite(bytes.length, () => {
      const file = getFile(path);
      createParentDirectory(file);
      file.write(bytes, { append: true });
    }),
  async copyFromUri(sourceUri, path) {
    const source = requireFile(new File(sourceUri));
    await runWrite(source.size, () => replaceFile(path, (stagingFile) => source.copy(stagingFile)));
  },
  async moveFile(sourcePath, destinationPath) {
    await moveIntoStore(requireFile(getFile(sourcePath)), destinationPath);
  },
  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },
  async listFiles(path) {
    const directory = new Directory(getLibraryDirectory(), path);
    const entries = directory.exists ? directory.list() : [];
    return entries.filter((entry) => entry instanceof File).map((file) => `${path}/${file.name}`);
  },
  async deleteDirectory(path) {
    const directory = new Directory(getLibraryDirectory(), path);
    if (directory.exists) directory.delete();
  },
  clearCaches: async () => clearCacheDirectories(),
  getFreeBytes: async () => Paths.availableDiskSpace,
};
