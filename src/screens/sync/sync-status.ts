import type { SyncState } from '@/store/sync/sync-slice';

export type SyncStatus =
  'checking' | 'download' | 'upload' | 'offline' | 'failed' | 'incomplete' | 'waiting' | 'upToDate';

/** Summarises the state of sync that is on. */
export function getSyncStatus({ isRunning, progress, errorCode, report }: SyncState): SyncStatus {
  if (isRunning) return progress?.direction ?? 'checking';
  if (errorCode) return errorCode === 'offline' ? 'offline' : 'failed';
  if (!report) return 'checking';
  if (report.damagedCount + report.newerCount > 0) return 'incomplete';
  return report.waitingCount > 0 ? 'waiting' : 'upToDate';
}
