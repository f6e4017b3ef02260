import type { ArchivePicker, PickedArchive } from '@/services/archive-picker';
import { CodedError } from '@/services/coded-error';
import type { FileStore } from '@/services/file-store';
import type { ShareService } from '@/services/share-service';

export interface ReceivedFile {
  name: string;
  bytes: Uint8Array;
}

export class FakeShareService implements ShareService {
  readonly sharedFiles: ReceivedFile[] = [];
  readonly savedFiles: ReceivedFile[] = [];
  saveOutcome: 'saves' | 'cancels' | 'fails' = 'saves';

  constructor(private readonly fileStore: FileStore) {}

  async shareFile(path: string): Promise<void> {
    this.sharedFiles.push(await this.readFile(path));
  }

  async saveFiles(paths: readonly string[]): Promise<boolean> {
    if (this.saveOutcome === 'fails') throw new CodedError('saveFailed', 'saveOutcome is "fails"');
    if (this.saveOutcome === 'cancels') return false;
    for (const path of paths) this.savedFiles.push(await this.readFile(path));
    return true;
  }

  private async readFile(path: string): Promise<ReceivedFile> {
    const name = path.slice(path.lastIndexOf('/') + 1);
    return { name, bytes: await this.fileStore.readBytes(path) };
  }
}

export function createPickedArchive(fileStore: FileStore, bytes: Uint8Array): PickedArchive {
  return {
    name: 'Sheaf.zip',
    size: bytes.length,
    copyToStore: (path) => fileStore.writeBytes(path, bytes),
    release() {},
  };
}

class FakeArchivePicker implements ArchivePicker {
  /** What the user picks, or null when they cancel. */
  pickedBytes: Uint8Array | null = null;

  constructor(private readonly fileStore: FileStore) {}

  async pickArchive(): Promise<PickedArchive | null> {
    return this.pickedBytes && createPickedArchive(this.fileStore, this.pickedBytes);
  }
}

export function createTransferFakes(fileStore: FileStore) {
  return {
    shareService: new FakeShareService(fileStore),
    archivePicker: new FakeArchivePicker(fileStore),
  };
}
