import { discardDraft } from '@/lib/drafts/edit-drafts';
import type { ScanContext } from '@/lib/scan/edit-pages';
import type { PageTaskOptions } from '@/lib/scan/page-task';
import { recognisePendingPages, type RecognitionProgress } from '@/lib/scan/recognise-pages';
import type { IncomingShare } from '@/services/share-inbox';

import { areDraftsEqual } from './compare-drafts';
import type { ImportFailure, ImportProgress } from './import-files';
import { importShare, type ShareResult } from './import-share';

export interface QueueResult extends ShareResult {
  /** False after an abort, which leaves pages pending. */
  isComplete: boolean;
}

/**
 * The outcome of the shares that the user has not seen yet, such as those that arrived while the
 * app was locked. Their content is in drafts from the start, so a kill loses none of it.
 */
export class ShareQueue {
  private readonly context: ScanContext;
  private readonly draftIds: string[] = [];
  private readonly failures: ImportFailure[] = [];

  constructor(context: ScanContext) {
    this.context = context;
  }

  get isEmpty(): boolean {
    return this.draftIds.length === 0 && this.failures.length === 0;
  }

  /** Stores `share` as drafts, and discards any that repeats a draft in the queue. */
  async addShare(share: IncomingShare, options: PageTaskOptions<ImportProgress>): Promise<void> {
    const { draftIds, failures } = await importShare(this.context, share, options);
    this.failures.push(...failures);
    for (const draftId of draftIds) {
      if (await this.hasEqualDraft(draftId)) await discardDraft(this.context.library, draftId);
      else this.draftIds.push(draftId);
    }
  }

  /** Empties the queue and recognises the pages of its drafts. */
  async drainShares(options: PageTaskOptions<RecognitionProgress>): Promise<QueueResult> {
    const draftIds = this.draftIds.splice(0);
    const failures = this.failures.splice(0);
    let isComplete = true;
    for (const draftId of draftIds) {
      isComplete &&= await recognisePendingPages(this.context.library, draftId, options);
    }
    return { draftIds, failures, isComplete };
  }

  private async hasEqualDraft(draftId: string): Promise<boolean> {
    for (const queuedId of this.draftIds) {
      if (await areDraftsEqual(this.context.library, queuedId, draftId)) return true;
    }
    return false;
  }
}
