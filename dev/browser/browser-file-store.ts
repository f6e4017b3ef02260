import { Mutex } from 'async-mutex';

import { CodedError } from '@/services/coded-error';
import type { ByteRange, FileStore } from '@/services/file-store';

import type { StorageFaults } from './storage-faults';
import { createWorkerClient } from './worker-client';

/** Fails to load as an image or as audio, without a request. */
const MISSING_FILE_URI = 'data:,';
/** Receives a new file's bytes, so that a reload leaves no partial file under the real name. */
const STAGING_FILE_NAME = '.staging';

/** TypeScript's DOM types lack `move`. */
interface MovableFileHandle extends FileSystemFileHandle {
  move(name: string): Promise<void>;
}

/**
 * Keeps each file in one directory of the origin private file system, named by its encoded path.
 * Every file has an object URL from launch on, so that `getUri` is synchronous.
 */
export class BrowserFileStore implements FileStore {
  private readonly entries = new Map<string, { file: File; uri: string }>();
  /** A `File` is unreadable once its file has changed, so reads wait for writes. */
  private readonly mutex = new Mutex();
  private readonly callWorker = createWorkerClient(new Worker('/file-worker.js'));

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
      if (handle.name !== STAGING_FILE_NAME) await store.addEntry(handle as FileSystemFileHandle);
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
    await this.mutex.runExclusive(() => this.replaceFile(path, blob));
  }

  async appendBytes(path: string, bytes: Uint8Array): Promise<void> {
    this.assertFreeSpace();
    const bytesCopy = bytes.slice();
    await this.mutex.runExclusive(() =>
      this.writeInPlace(path, this.entries.get(path)?.file.size ?? 0, bytesCopy),
    );
  }

  overwriteBytes(path: string, offset: number, bytes: Uint8Array): Promise<void> {
    const bytesCopy = bytes.slice();
    return this.mutex.runExclusive(() => {
      this.assertFileExists(path);
      return this.writeInPlace(path, offset, bytesCopy);
    });
  }

  async copyFromUri(sourceUri: string, path: string): Promise<void> {
    this.assertFreeSpace();
    const response = sourceUri !== MISSING_FILE_URI && (await fetch(sourceUri).catch(() => null));
    if (!response || !response.ok) {
      throw new CodedError('fileMissing', `The sourceUri for ${path} does not exist`);
    }
    const blob = await response.blob();
    await this.mutex.runExclusive(() => this.replaceFile(path, blob));
  }

  moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.assertFileExists(sourcePath);
      await this.moveHandle(await this.openHandle(encodeURIComponent(sourcePath)), destinationPath);
      this.removeEntry(sourcePath);
    });
  }

  deleteFile(path: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (!this.entries.has(path)) return;
      this.removeEntry(path);
      await this.directory.removeEntry(encodeURIComponent(path));
    });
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

  private assertFileExists(path: string): void {
    this.getFile(path);
  }

  private listDescendants(directory: string): string[] {
    return [...this.entries.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  private getFile(path: string): File {
    const entry = this.entries.get(path);
    if (!entry) throw new CodedError('fileMissing', `${path} does not exist`);
    return entry.file;
  }

  private openHandle(name: string): Promise<FileSystemFileHandle> {
    return this.directory.getFileHandle(name, { create: true });
  }

  private async moveHandle(handle: FileSystemFileHandle, path: string): Promise<void> {
    await (handle as MovableFileHandle).move(encodeURIComponent(path));
    await this.addEntry(handle);
  }

  private async replaceFile(path: string, blob: Blob): Promise<void> {
    const handle = await this.openHandle(STAGING_FILE_NAME);
    await blob.stream().pipeTo(await handle.createWritable());
    await this.moveHandle(handle, path);
  }

  private async writeInPlace(path: string, position: number, bytes: Uint8Array): Promise<void> {
    const handle = await this.openHandle(encodeURIComponent(path));
    await this.callWorker('write', handle, position, bytes);
    await this.addEntry(handle);
  }

  private async addEntry(handle: FileSystemFileHandle): Promise<void> {
    const path = decodeURIComponent(handle.name);
    const file = await handle.getFile();
    URL.revokeObjectURL(this.getUri(path));
    this.entries.set(path, { file, uri: URL.createObjectURL(file) });
  }

  private removeEntry(path: string): void {
    URL.revokeObjectURL(this.getUri(path));
    this.entries.delete(path);
  }
}
