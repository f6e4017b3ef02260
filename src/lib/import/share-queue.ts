import type { Library } from '@/lib/library';
import type { ScanContext } from '@/lib/scan/edit-pages';
import type { RecognitionProgress, TaskOptions } from '@/lib/scan/recognise-pages';
import type { ExternalFile } from '@/services/import-picker';
import type { IncomingShare } from '@/services/share-inbox';

import { runWithTemporaryCopy, type ImportProgress } from './import-files';
import { importShare, type ShareResult } from './import-share';

export interface QueueResult extends ShareResult {
  /** The number of texts and files in all the shares. */
  inputCount: number;
}

/** Returns null for a file that cannot be read, which its import then reports. */
function readFileSize(library: Library, file: ExternalFile): Promise<number | null> {
  return runWithTemporaryCopy(library, file, 'bin', (path) =>
    library.fileStore.getSize(path),
  ).catch(() => null);
}

/** Each delivery of a file has a new URI, so its name and size identify it. */
async function createShareKey(library: Library, { texts, files }: IncomingShare): Promise<string> {
  const fileKeys: unknown[] = [];
  for (const file of files) fileKeys.push([file.name, await readFileSize(library, file)]);
  return JSON.stringify([texts, fileKeys]);
}

/**
 * Holds shares in memory until they can be imported. The inbox holds only the latest, so one that
 * waits for an unlock would be replaced by the next.
 */
export class ShareQueue {
  private readonly context: ScanContext;
  private shares: IncomingShare[] = [];

  constructor(context: ScanContext) {
    this.context = context;
  }

  get isEmpty(): boolean {
    return this.shares.length === 0;
  }

  /** Drops an earlier delivery of the same content. */
  async addShare(share: IncomingShare): Promise<void> {
    const { library } = this.context;
    const key = this.isEmpty ? null : await createShareKey(library, share);
    const otherShares: IncomingShare[] = [];
    for (const queuedShare of this.shares) {
      if ((await createShareKey(library, queuedShare)) !== key) otherShares.push(queuedShare);
    }
    // The inbox's current share must be last: acknowledging it deletes the files of all of them.
    this.shares = [...otherShares, share];
  }

  /** Imports the shares in order of arrival, and empties the queue. */
  async importShares(
    options: TaskOptions<ImportProgress | RecognitionProgress>,
  ): Promise<QueueResult> {
    const total: QueueResult = { draftIds: [], failures: [], isComplete: true, inputCount: 0 };
    for (const share of this.shares.splice(0)) {
      const { draftIds, failures, isComplete } = await importShare(this.context, share, options);
      total.draftIds.push(...draftIds);
      total.failures.push(...failures);
      total.isComplete &&= isComplete;
      total.inputCount += share.texts.length + share.files.length;
    }
    return total;
  }
}
