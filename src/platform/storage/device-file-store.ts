import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';

import { CodedError } from '@/services/coded-error';
import type { FileStore } from '@/services/file-store';

import { commitFile } from '../../../modules/atomic-file';
import { clearCacheDirectories } from './cache-directories';
import { deleteIfExists, getLibraryDirectory, getStagingDirectory } from './library-directory';
import { runWrite } from './run-write';

function getFile(path: string): File {
  return new File(getLibraryDirectory(), path);
}

function requireFile(file: File): File {
  if (!file.exists) throw new CodedError('fileMissing', 'The file does not exist');
  return file;
}

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

function runWithHandle<Result>(
  file: File,
  mode: FileMode,
  task: (handle: FileHandle) => Result,
): Result {
  const handle = file.open(mode);
  try {
    return task(handle);
  } finally {
    handle.close();
  }
}

/** On a full disk `File.write` can crash on iOS and stop short on Android. A handle throws. */
function appendToFile(file: File, bytes: Uint8Array): void {
  if (!file.exists) file.create({ intermediates: true });
  runWithHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes));
}

async function moveIntoStore(source: File, path: string): Promise<void> {
  const destination = getFile(path);
  createParentDirectory(destination);
  await commitFile(source.uri, destination.uri);
}

/** Writes a staging file and renames it, so that `path` never holds a partial file. */
async function replaceFile(
  path: string,
  writeContent: (stagingFile: File) => Promise<void> | void,
): Promise<void> {
  const stagingFile = new File(getStagingDirectory(), randomUUID());
  createParentDirectory(stagingFile);
  try {
    await writeContent(stagingFile);
    await moveIntoStore(stagingFile, path);
  } finally {
    deleteIfExists(stagingFile);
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
    if (!range) return file.bytes();
    return runWithHandle(file, FileMode.ReadOnly, (handle) => {
      handle.offset = range.offset;
      return handle.readBytes(range.length);
    });
  },
  writeBytes: (path, bytes) =>
    runWrite(bytes.length, () => replaceFile(path, (file) => appendToFile(file, bytes))),
  appendBytes: (path, bytes) => runWrite(bytes.length, () => appendToFile(getFile(path), bytes)),
  async overwriteBytes(path, offset, bytes) {
    const file = requireFile(getFile(path));
    await runWrite(0, () =>
      runWithHandle(file, FileMode.ReadWrite, (handle) => {
        handle.offset = offset;
        handle.writeBytes(bytes);
      }),
    );
  },
  async copyFromUri(sourceUri, path) {
    const source = requireFile(new File(sourceUri));
    await runWrite(source.size, () => replaceFile(path, (file) => source.copy(file)));
  },
  async moveFile(sourcePath, destinationPath) {
    const source = requireFile(getFile(sourcePath));
    await runWrite(0, () => moveIntoStore(source, destinationPath));
  },
  deleteFile: async (path) => deleteIfExists(getFile(path)),
  async listFiles(path) {
    const directory = new Directory(getLibraryDirectory(), path);
    const entries = directory.exists ? directory.list() : [];
    return entries.filter((entry) => entry instanceof File).map((file) => `${path}/${file.name}`);
  },
  deleteDirectory: async (path) => deleteIfExists(new Directory(getLibraryDirectory(), path)),
  clearCaches: async () => clearCacheDirectories(),
  getFreeBytes: async () => Paths.availableDiskSpace,
};
