import { createConflictCopy } from './conflict-copy';
import type { SyncRecord } from './sync-record';
import { isLater, isSuccessor, joinVectors } from './version';

export interface Resolution {
  /** The argument whose value stays. */
  winner: SyncRecord;
  /** The winner's value, in a version that includes the changes of both. */
  merged: SyncRecord;
  /** A new item that keeps the loser's text. */
  conflictCopy: SyncRecord | null;
}

/** Among concurrent versions a user's label outranks a deletion, and a deletion all else. */
function getRank({ data }: SyncRecord): number {
  if (data.value === null) return 1;
  const isUserLabel =
    (data.kind === 'category' || data.kind === 'tag') && !data.value.isCreatedByAI;
  return isUserLabel ? 2 : 0;
}

function isDeletedItem({ data }: SyncRecord): boolean {
  return data.kind === 'item' && data.value === null;
}

function hasHigherPriority(record: SyncRecord, other: SyncRecord): boolean {
  if (isDeletedItem(record) !== isDeletedItem(other)) return isDeletedItem(record);
  if (isSuccessor(record.version, other.version)) return true;
  if (isSuccessor(other.version, record.version)) return false;
  if (getRank(record) !== getRank(other)) return getRank(record) > getRank(other);
  // Of two tombstones the earlier stays, so a purged one is not replaced by its original.
  if (record.data.value === null) return isLater(other.version, record.version);
  return isLater(record.version, other.version);
}

/** Merges two versions of one record. The order of the arguments has no effect on the result. */
export function resolveConflict(local: SyncRecord, remote: SyncRecord): Resolution {
  const [winner, loser] = hasHigherPriority(remote, local) ? [remote, local] : [local, remote];
  const vector = joinVectors(winner.version.vector, loser.version.vector);
  return {
    winner,
    merged: { ...winner, version: { ...winner.version, vector } },
    conflictCopy: createConflictCopy(winner, loser),
  };
}
