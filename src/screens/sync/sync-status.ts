import type { SyncState } from '@/store/sync/sync-slice';

/** `waiting` is for another device's changes, and `queued` for the provider to upload this one's. */
export type SyncStatus =
  | 'checking'
  | 'download'
  | 'upload'
  | 'offline'
  | 'failed'
  | 'incomplete'
  | 'waiting'
  | 'queued'
  | 'upToDate';

/** Summarises the state of sync that is on. */
export function getSyncStatus({ isRunning, progress, errorCode, report }: SyncState): SyncStatus {
  if (isRunning) return progress?.direction ?? 'checking';
  if (errorCode) return errorCode === 'offline' ? 'offline' : 'failed';
  if (!report) return 'checking';
  if (report.damagedCount + report.newerCount > 0) return 'incomplete';
  if (report.waitingCount > 0) return 'waiting';
  return report.isUploading ? 'queued' : 'upToDate';
}
