import type { Library } from '@/lib/library';
import { CodedError } from '@/services/coded-error';
import type { SyncServices } from '@/services/sync-services';

import {
  deleteSupersededObjects,
  deleteUnusedMedia,
  purgeTombstoneRecords,
  reconcileAITags,
  supersedeRecordsOfDeletedItems,
} from './clean-up';
import { deletePreviousCloudCopy, findMarkerProblem } from './cloud-copy';
import { EncryptedObjects, type UnreadableSegments } from './encrypted-objects';
import type { EnvelopeError } from './envelope';
import { DOWNLOAD_DIRECTORY } from './media-transfer';
import { pullRecords, type PullResult } from './pull-records';
import { pushRecords } from './push-records';
import { getKeyFingerprint } from './recovery-code';
import type { SyncListener, SyncRun } from './sync-run';
import { loadSyncDeviceId, type StopReason } from './sync-state';

/** What a completed sync left unfinished. */
export interface SyncReport {
  /** Records that a later sync can complete. */
  waitingCount: number;
  /** Whether any of those records is an item that waits for its files. */
  hasMissingMedia: boolean;
  damagedCount: number;
  /** Objects that a later release of the app wrote. */
  newerCount: number;
  /** Whether the provider has accepted objects that it has yet to upload. */
  isUploading: boolean;
}

function countWaitingRecords({ unreadCount, deferredCount }: PullResult): number {
  return unreadCount + deferredCount;
}

/** Makes the library and the cloud copy equal. Two calls of `sync` must not overlap. */
export class SyncEngine {
  /** Held in memory, so each launch, and so each app update, tries these segments again. */
  private readonly unreadableSegments: UnreadableSegments = new Map();
  private acceptsMissingMedia = false;

  constructor(
    private readonly library: Library,
    private readonly services: SyncServices,
  ) {}

  /** Safe to interrupt at any point. Rejects with a `StopReason`, `CloudErrorCode` or `diskFull`. */
  async sync(listener: SyncListener, signal: AbortSignal): Promise<SyncReport> {
    const { library, services, unreadableSegments } = this;
    const key = await services.keyStore.getKey('current');
    if (!key) throw new CodedError<StopReason>('keyMissing', 'keyStore has no current key');
    const listing = await services.cloudStorage.listObjects();
    const problem = await findMarkerProblem(services.cloudStorage, listing, key);
    if (problem) throw new CodedError(problem, `Key ${getKeyFingerprint(key)}: ${problem}`);
    this.evictUnlistedSegments(listing);

    const deviceId = await loadSyncDeviceId(library);
    const { acceptsMissingMedia } = this;
    this.acceptsMissingMedia = false;
    function createRun(key: Uint8Array): SyncRun {
      const objects = new EncryptedObjects({ services, key, listing, unreadableSegments, signal });
      return { library, objects, deviceId, listener, acceptsMissingMedia };
    }

    const previousKey = await this.getPreviousKey(key);
    const previousPull = previousKey && (await pullRecords(createRun(previousKey)));
    const run = createRun(key);
    const currentPull = await this.exchangeRecords(run);
    // iCloud uploads later, and not at all while it is full. What is replaced stays until then.
    const isUploading = await services.cloudStorage.hasPendingUploads();
    if (!isUploading) await deleteSupersededObjects(run);

    const pulls = previousPull ? [previousPull, currentPull] : [currentPull];
    if (pulls.some((pull) => pull.isDiskFull)) {
      throw new CodedError('diskFull', 'A download exceeds the free space');
    }
    if (previousKey && previousPull && countWaitingRecords(previousPull) === 0 && !isUploading) {
      await deletePreviousCloudCopy(services, previousKey, listing);
    }

    return {
      waitingCount: pulls.reduce((sum, pull) => sum + countWaitingRecords(pull), 0),
      hasMissingMedia: pulls.some((pull) => pull.deferredPaths.size > 0),
      damagedCount: this.listUnreadableSegments('objectDamaged').length,
      newerCount: this.listUnreadableSegments('objectTooNew').length,
      isUploading,
    };
  }

  /** Lets the next sync merge items without their files, which a lost phone never uploads. */
  acceptMissingMedia(): void {
    this.acceptsMissingMedia = true;
  }

  /** A device that holds the content finds these objects missing, and uploads them again. */
  async deleteDamagedObjects(): Promise<void> {
    for (const name of this.listUnreadableSegments('objectDamaged')) {
      await this.services.cloudStorage.deleteObject(name);
      this.unreadableSegments.delete(name);
    }
  }

  private async exchangeRecords(run: SyncRun): Promise<PullResult> {
    const { library } = this;
    const pullResult = await pullRecords(run);
    if (countWaitingRecords(pullResult) === 0) {
      await reconcileAITags(library);
      await library.fileStore.deleteDirectory(DOWNLOAD_DIRECTORY);
    }
    await purgeTombstoneRecords(library);
    await supersedeRecordsOfDeletedItems(library);

    // This precedes the push, so that deleting items makes room in a full cloud.
    if (pullResult.unreadCount === 0) await deleteUnusedMedia(run, pullResult.deferredPaths);
    await pushRecords(run);
    return pullResult;
  }

  /** A kill while joining can leave the current key stored as the previous one, too. */
  private async getPreviousKey(currentKey: Uint8Array): Promise<Uint8Array | null> {
    const key = await this.services.keyStore.getKey('previous');
    return key && getKeyFingerprint(key) !== getKeyFingerprint(currentKey) ? key : null;
  }

  private listUnreadableSegments(error: EnvelopeError): string[] {
    const names = [...this.unreadableSegments.keys()];
    return names.filter((name) => this.unreadableSegments.get(name) === error);
  }

  private evictUnlistedSegments(listing: readonly string[]): void {
    const listedNames = new Set(listing);
    for (const name of this.unreadableSegments.keys()) {
      if (!listedNames.has(name)) this.unreadableSegments.delete(name);
    }
  }
}
