import { CodedError } from '@/services/coded-error';
import type { FileStore } from '@/services/file-store';
import type { ShareService } from '@/services/share-service';

export const SAVE_OUTCOMES = ['saves', 'cancels', 'fails'] as const;

/** Downloads the files that a phone would share or copy to a directory. */
export class BrowserShareService implements ShareService {
  saveOutcome: (typeof SAVE_OUTCOMES)[number] = 'saves';

  constructor(private readonly fileStore: FileStore) {}

  async shareFile(path: string): Promise<void> {
    const link = document.createElement('a');
    link.href = this.fileStore.getUri(path);
    link.download = path.slice(path.lastIndexOf('/') + 1);
    link.click();
  }

  async saveFiles(paths: readonly string[]): Promise<boolean> {
    if (this.saveOutcome === 'fails') throw new CodedError('saveFailed', 'saveOutcome is "fails"');
    if (this.saveOutcome === 'cancels') return false;
    for (const path of paths) await this.shareFile(path);
    return true;
  }
}
