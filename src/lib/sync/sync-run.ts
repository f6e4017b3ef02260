import type { Library } from '@/lib/library';

import type { EncryptedObjects } from './encrypted-objects';

export interface SyncProgress {
  direction: 'download' | 'upload';
  completedCount: number;
  totalCount: number;
}

export interface SyncListener {
  onProgress(progress: SyncProgress): void;
  /** A download has changed the content tables. */
  onLibraryChange(): void;
}

/** What the steps of one sync share. */
export interface SyncRun {
  library: Library;
  objects: EncryptedObjects;
  /** This device's entry in version vectors. */
  deviceId: string;
  listener: SyncListener;
  /** Whether an item is merged although the cloud lacks some of its files. */
  acceptsMissingMedia: boolean;
}

/** Reports the start of a step, if it has work. Returns a function that reports one unit of it. */
export function startProgress(
  { listener }: SyncRun,
  direction: SyncProgress['direction'],
  totalCount: number,
): () => void {
  let completedCount = 0;
  if (totalCount > 0) listener.onProgress({ direction, completedCount, totalCount });
  return () => {
    completedCount += 1;
    listener.onProgress({ direction, completedCount, totalCount });
  };
}
