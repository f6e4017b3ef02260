import { Mutex } from 'async-mutex';

import { CodedError } from '@/services/coded-error';
import type { ByteRange, FileStore } from '@/services/file-store';

import type { StorageFaults } from './storage-faults';

/** Fails to load as an image or as audio, without a request. */
const MISSING_FILE_URI = 'data:,';

/**
 * Keeps each file in one directory of the origin private file system, named by its encoded path.
 * Every file has an object URL from launch on, so that `getUri` is synchronous.
 */
export class BrowserFileStore implements FileStore {
  private readonly entries = new Map<string, { file: File; uri: string }>();
  /** A `File` is unreadable once its file has changed, so reads wait for writes. */
  private readonly mutex = new Mutex();

  private constructor(
    private readonly directory: FileSystemDirectoryHandle,
    private readonly faults: StorageFaults,
  ) {}

  static async open(
    directory: FileSystemDirectoryHandle,
    faults: StorageFaults,
  ): Promise<BrowserFileStore> {
    const store = new BrowserFileStore(directory, faults);
    for await (const handle of directory.values()) {
      if (handle.kind === 'file') await store.addEntry(handle as FileSystemFileHandle);
    }
    return store;
  }

  getUri(path: string): string {
    return this.entries.get(path)?.uri ?? MISSING_FILE_URI;
  }

  async getSize(path: string): Promise<number | null> {
    return this.mutex.runExclusive(() => this.entries.get(path)?.file.size ?? null);
  }

  readBytes(path: string, range?: ByteRange): Promise<Uint8Array> {
    return this.mutex.runExclusive(async () => {
      const file = this.getFile(path);
      const blob = range ? file.slice(range.offset, range.offset + range.length) : file;
      return new Uint8Array(await blob.arrayBuffer());
    });
  }

  async writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    this.assertFreeSpace();
    const blob = new Blob([new Uint8Array(bytes)]);
    await this.mutex.runExclusive(() => this.writeBlob(path, blob));
  }

  async appendBytes(path: string, bytes: Uint8Array): Promise<void> {
    this.assertFreeSpace();
    const blob = new Blob([new Uint8Array(bytes)]);
    await this.mutex.runExclusive(() =>
      this.writeBlob(path, blob, this.entries.get(path)?.file.size),
    );
  }

  overwriteBytes(path: string, offset: number, bytes: Uint8Array): Promise<void> {
    const blob = new Blob([new Uint8Array(bytes)]);
    return this.mutex.runExclusive(() => {
      this.getFile(path);
      return this.writeBlob(path, blob, offset);
    });
  }

  async copyFromUri(sourceUri: string, path: string): Promise<void> {
    this.assertFreeSpace();
    const response = sourceUri !== MISSING_FILE_URI && (await fetch(sourceUri).catch(() => null));
    if (!response || !response.ok) {
      throw new CodedError('fileMissing', `The sourceUri for ${path} does not exist`);
    }
    const blob = await response.blob();
    await this.mutex.runExclusive(() => this.writeBlob(path, blob));
  }

  moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.writeBlob(destinationPath, this.getFile(sourcePath));
      await this.removeFile(sourcePath);
    });
  }

  deleteFile(path: string): Promise<void> {
    return this.mutex.runExclusive(() => this.removeFile(path));
  }

  async listFiles(directory: string): Promise<string[]> {
    return this.listDescendants(directory).filter(
      (path) => path.lastIndexOf('/') === directory.length,
    );
  }

  async deleteDirectory(directory: string): Promise<void> {
    for (const path of this.listDescendants(directory)) await this.deleteFile(path);
  }

  /** A browser's camera, pickers and image tools return data in memory and leave no files. */
  async clearCaches(): Promise<void> {}

  async getFreeBytes(): Promise<number> {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return this.faults.disk === 'full' ? 0 : quota - usage;
  }

  private assertFreeSpace(): void {
    if (this.faults.disk === 'full') throw new CodedError('diskFull', 'The Disk switch is "full"');
  }

  private listDescendants(directory: string): string[] {
    return [...this.entries.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  private getFile(path: string): File {
    const entry = this.entries.get(path);
    if (!entry) throw new CodedError('fileMissing', `${path} does not exist`);
    return entry.file;
  }

  /** Replaces the file, or with a `position`, writes into it. */
  private async writeBlob(path: string, data: Blob, position?: number): Promise<void> {
    const handle = await this.directory.getFileHandle(encodeURIComponent(path), { create: true });
    const stream = await handle.createWritable({ keepExistingData: position !== undefined });
    await stream.write({ type: 'write', position, data });
    await stream.close();
    await this.addEntry(handle);
  }

  private async addEntry(handle: FileSystemFileHandle): Promise<void> {
    const path = decodeURIComponent(handle.name);
    const file = await handle.getFile();
    URL.revokeObjectURL(this.getUri(path));
    this.entries.set(path, { file, uri: URL.createObjectURL(file) });
  }

  private async removeFile(path: string): Promise<void> {
    URL.revokeObjectURL(this.getUri(path));
    if (this.entries.delete(path)) await this.directory.removeEntry(encodeURIComponent(path));
  }
}
