import { createConflictCopy, DUTIES_RECORD_ID } from './conflict-copy';
import type { SyncRecord } from './sync-record';

function createFirstVersion(deviceId: string, value: string): SyncRecord {
  const version = { vector: { [deviceId]: 1 }, updatedAt: 1, deviceId };
  return { id: DUTIES_RECORD_ID, version, data: { kind: 'profile', value } };
}

it('gives a copy a version that no device can repeat by restoring the copy from an export', () => {
  const winner = createFirstVersion('deviceA', 'Plan budgets');
  const loser = createFirstVersion('deviceB', 'Audit suppliers');

  const { id, version } = createConflictCopy(winner, loser)!;

  expect(version).toEqual({ vector: { [id]: 1 }, updatedAt: 1, deviceId: id });
});
