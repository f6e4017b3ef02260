import { CodedError } from '@/services/coded-error';
import type { ByteRange, FileStore } from '@/services/file-store';

export class MemoryFileStore implements FileStore {
  readonly files = new Map<string, Uint8Array>();
  /** Files outside the store by URI, such as a picker's results. `clearCaches` deletes `cache://`. */
  readonly externalFiles = new Map<string, Uint8Array>();
  freeBytes = 64 * 2 ** 30;

  getUri(path: string): string {
    return `memory://${path}`;
  }

  async getSize(path: string): Promise<number | null> {
    return this.files.get(path)?.length ?? null;
  }

  async readBytes(path: string, range?: ByteRange): Promise<Uint8Array> {
    const bytes = this.files.get(path);
    if (!bytes) throw new CodedError('fileMissing', `${path} does not exist`);
    return range ? bytes.slice(range.offset, range.offset + range.length) : bytes.slice();
  }

  async writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    if (bytes.length > this.freeBytes) {
      throw new CodedError('diskFull', `${bytes.length} bytes exceed freeBytes ${this.freeBytes}`);
    }
    this.files.set(path, Uint8Array.from(bytes));
  }

  async appendBytes(path: string, bytes: Uint8Array): Promise<void> {
    await this.writeBytes(path, Buffer.concat([this.files.get(path) ?? new Uint8Array(), bytes]));
  }

  async overwriteBytes(path: string, offset: number, bytes: Uint8Array): Promise<void> {
    const file = await this.readBytes(path);
    file.set(bytes, offset);
    this.files.set(path, file);
  }

  async copyFromUri(sourceUri: string, path: string): Promise<void> {
    const bytes =
      this.externalFiles.get(sourceUri) ?? this.files.get(sourceUri.replace('memory://', ''));
    if (!bytes) throw new CodedError('fileMissing', `${sourceUri} does not exist`);
    await this.writeBytes(path, bytes);
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    const bytes = await this.readBytes(sourcePath);
    this.files.delete(sourcePath);
    this.files.set(destinationPath, bytes);
  }

  async deleteFile(path: string): Promise<void> {
    this.files.delete(path);
  }

  async listFiles(directory: string): Promise<string[]> {
    return [...this.files.keys()].filter(
      (path) => path.slice(0, path.lastIndexOf('/')) === directory,
    );
  }

  async deleteDirectory(directory: string): Promise<void> {
    for (const path of this.files.keys()) {
      if (path.startsWith(`${directory}/`)) this.files.delete(path);
    }
  }

  async clearCaches(): Promise<void> {
    for (const uri of this.externalFiles.keys()) {
      if (uri.startsWith('cache://')) this.externalFiles.delete(uri);
    }
  }

  async getFreeBytes(): Promise<number> {
    return this.freeBytes;
  }
}
