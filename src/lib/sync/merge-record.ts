import type { SqlExecutor } from '@/lib/database/serialized-database';
import { isItemDeleted } from '@/lib/items/delete-item';

import { loadLocalRecord, markObjectSuperseded, storeRecordVersion } from './local-records';
import { deriveRecordObjectId } from './object-names';
import { writeRecordData } from './record-data';
import { resolveConflict } from './resolve-conflict';
import { getRecordKey, type SyncRecord } from './sync-record';

interface MergeOptions {
  deviceId: string;
  currentTime: number;
  /** Whether the files that the remote record names are on this device. */
  hasMedia: boolean;
}

export type MergeOutcome =
  { status: 'needsMedia' | 'unchanged' } | { status: 'changed'; deletedMediaPaths: string[] };

async function hasItem(executor: SqlExecutor, id: string): Promise<boolean> {
  return (await executor.queryFirst('SELECT 1 FROM items WHERE id = ?', [id])) !== null;
}

/** Merges a downloaded record into the library. `needsMedia` leaves it for a later attempt. */
export async function mergeRecord(
  transaction: SqlExecutor,
  remote: SyncRecord,
  { deviceId, currentTime, hasMedia }: MergeOptions,
): Promise<MergeOutcome> {
  const key = getRecordKey(remote);
  const remoteObjectId = deriveRecordObjectId(key, remote.version);

  if ((key.kind === 'aiResult' || key.kind === 'pin') && !(await hasItem(transaction, key.id))) {
    // Each sync reads the record again until its item arrives, which from a lost phone is never.
    if (await isItemDeleted(transaction, key.id)) {
      await markObjectSuperseded(transaction, remoteObjectId);
    }
    return { status: 'unchanged' };
  }

  const local = await loadLocalRecord(transaction, key, deviceId);
  const { winner, merged, conflictCopy } = local
    ? resolveConflict(local, remote)
    : { winner: remote, merged: remote, conflictCopy: null };
  // A copy that was made earlier may have been edited or deleted since.
  const isNewCopy =
    conflictCopy !== null &&
    !(await loadLocalRecord(transaction, getRecordKey(conflictCopy), deviceId));
  const isChanged = winner === remote || isNewCopy;
  if (isChanged && !hasMedia) return { status: 'needsMedia' };

  if (isNewCopy) {
    await writeRecordData(transaction, conflictCopy, currentTime);
    await storeRecordVersion(transaction, conflictCopy);
  }
  const deletedMediaPaths =
    winner === remote ? await writeRecordData(transaction, remote, currentTime) : [];
  if ((await storeRecordVersion(transaction, merged)) !== remoteObjectId) {
    await markObjectSuperseded(transaction, remoteObjectId);
  }
  return isChanged ? { status: 'changed', deletedMediaPaths } : { status: 'unchanged' };
}
