import type { SqlExecutor } from '@/lib/database/serialized-database';
import type { Library } from '@/lib/library';

/** The errors after which sync does not continue until the user acts. */
const STOP_REASONS = [
  'accountMissing',
  'keyMissing',
  'markerMissing',
  'markerChanged',
  'keyConflict',
] as const;

export type StopReason = (typeof STOP_REASONS)[number];

export function isStopReason(errorCode: string): errorCode is StopReason {
  return STOP_REASONS.some((reason) => reason === errorCode);
}

/** Returns this device's entry in version vectors, which it creates on first use. */
export async function loadSyncDeviceId({ database, createId }: Library): Promise<string> {
  return database.runTransaction(async (transaction) => {
    const row = await transaction.queryFirst<{ device_id: string }>(
      'SELECT device_id FROM sync_state',
    );
    if (row) return row.device_id;
    const deviceId = createId();
    await transaction.run('INSERT INTO sync_state (id, device_id) VALUES (1, ?)', [deviceId]);
    return deviceId;
  });
}

export async function readStopReason(executor: SqlExecutor): Promise<StopReason | null> {
  const row = await executor.queryFirst<{ stop_reason: StopReason | null }>(
    'SELECT stop_reason FROM sync_state',
  );
  return row?.stop_reason ?? null;
}

export async function writeStopReason(library: Library, reason: StopReason | null): Promise<void> {
  await loadSyncDeviceId(library);
  await library.database.run('UPDATE sync_state SET stop_reason = ?', [reason]);
}
