import type { SqlExecutor } from '@/lib/database/serialized-database';
import { isItemDeleted } from '@/lib/items/delete-item';

import { deriveMediaObjectId, deriveRecordObjectId } from './object-names';
import { readRecordData } from './record-data';
import {
  getRecordKey,
  getRecordMediaPaths,
  type RecordData,
  type RecordKey,
  type SyncRecord,
} from './sync-record';
import { incrementVector, PURGED_AUTHOR, type Version, type VersionVector } from './version';

interface StoredVersion {
  version: Version;
  isDeleted: boolean;
}

export async function readStoredVersion(
  executor: SqlExecutor,
  { kind, id }: RecordKey,
): Promise<StoredVersion | null> {
  const row = await executor.queryFirst<{
    vector: string;
    updated_at: number;
    device_id: string;
    is_deleted: number;
  }>(
    'SELECT vector, updated_at, device_id, is_deleted FROM sync_records WHERE kind = ? AND id = ?',
    [kind, id],
  );
  if (!row) return null;
  const vector = JSON.parse(row.vector) as VersionVector;
  return {
    version: { vector, updatedAt: row.updated_at, deviceId: row.device_id },
    isDeleted: row.is_deleted === 1,
  };
}

export async function markObjectSuperseded(
  transaction: SqlExecutor,
  objectId: string,
): Promise<void> {
  await transaction.run('INSERT OR IGNORE INTO sync_superseded_objects VALUES (?)', [objectId]);
}

/** Makes `version` the current one and returns its object id. The one before it is superseded. */
export async function storeVersion(
  transaction: SqlExecutor,
  key: RecordKey,
  { version, isDeleted }: StoredVersion,
): Promise<string> {
  const objectId = deriveRecordObjectId(key, version);
  const { vector, updatedAt, deviceId } = version;
  await transaction.run(
    `INSERT OR IGNORE INTO sync_superseded_objects
     SELECT object_id FROM sync_records WHERE kind = ? AND id = ? AND object_id <> ?`,
    [key.kind, key.id, objectId],
  );
  await transaction.run(
    `INSERT OR REPLACE INTO sync_records
       (kind, id, object_id, vector, updated_at, device_id, is_deleted)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [key.kind, key.id, objectId, JSON.stringify(vector), updatedAt, deviceId, Number(isDeleted)],
  );
  return objectId;
}

/** Stores the record's version and registers its media. Returns its object id. */
export async function storeRecordVersion(
  transaction: SqlExecutor,
  record: SyncRecord,
): Promise<string> {
  for (const path of getRecordMediaPaths(record)) {
    await transaction.run('INSERT OR IGNORE INTO sync_media (path, object_id) VALUES (?, ?)', [
      path,
      deriveMediaObjectId(path),
    ]);
  }
  const isDeleted = record.data.value === null;
  return storeVersion(transaction, getRecordKey(record), { version: record.version, isDeleted });
}

/** Only a deleted item needs a tombstone without ever having synced: its id must not return. */
async function needsFirstVersion(
  executor: SqlExecutor,
  id: string,
  { kind, value }: RecordData,
): Promise<boolean> {
  return value !== null || (kind === 'item' && (await isItemDeleted(executor, id)));
}

function createNextVersion(
  previous: Version | undefined,
  { kind, value }: RecordData,
  deviceId: string,
  changedAt: number,
): Version {
  const vector = incrementVector(previous?.vector ?? {}, deviceId);
  if (value !== null) {
    // An edit is later than the version that it replaces, whatever the two clocks said.
    return { vector, updatedAt: Math.max(changedAt, (previous?.updatedAt ?? 0) + 1), deviceId };
  }
  // Only an item's tombstone holds a time, so the others need no purge.
  return kind === 'item'
    ? { vector, updatedAt: changedAt, deviceId }
    : { vector, ...PURGED_AUTHOR };
}

/**
 * Returns this device's record. A change that has no version yet gets one here, in the transaction
 * that reads the value, so a version always names exactly one value.
 */
export async function loadLocalRecord(
  transaction: SqlExecutor,
  key: RecordKey,
  deviceId: string,
): Promise<SyncRecord | null> {
  const change = await transaction.queryFirst<{ changed_at: number }>(
    'DELETE FROM record_changes WHERE kind = ? AND id = ? RETURNING changed_at',
    [key.kind, key.id],
  );
  const stored = await readStoredVersion(transaction, key);
  const data = change || stored ? await readRecordData(transaction, key) : null;
  if (!data || !(stored || (await needsFirstVersion(transaction, key.id, data)))) return null;

  const isDeleted = data.value === null;
  if (stored?.isDeleted === isDeleted && (isDeleted || !change)) {
    return { id: key.id, version: stored.version, data };
  }

  const version = createNextVersion(stored?.version, data, deviceId, change?.changed_at ?? 0);
  const record = { id: key.id, version, data };
  await storeRecordVersion(transaction, record);
  return record;
}
