import assert from 'node:assert/strict';

import { getMediaPaths } from '@/lib/items/item-content';
import { deriveMediaObjectId, parseSegmentName } from '@/lib/sync/object-names';

import { readSyncedContent } from '../sync-device';
import type { SimulatedDevice, Simulation } from './simulated-device';
import { PLAINTEXT_PREFIX, readTokens } from './test-oracle';

export async function assertConvergence(devices: readonly SimulatedDevice[]): Promise<void> {
  const contents = await Promise.all(devices.map((device) => readSyncedContent(device.library)));
  // Jest's sandbox gives rows and parsed JSON different prototypes.
  const [expected, ...others] = JSON.parse(JSON.stringify(contents));
  for (const content of others) {
    try {
      assert.deepEqual(content, expected);
    } catch (error) {
      throw new Error(`Devices diverged. ${(error as Error).message}`);
    }
  }
}

export async function assertNothingLost(
  { oracle }: Simulation,
  device: SimulatedDevice,
): Promise<void> {
  const tokens = new Set([...(await readTokens(device.library.database)).values()].flat());
  const lostTokens = oracle.getExpectedTokens().filter((token) => !tokens.has(token));
  assert(lostTokens.length === 0, `Lost text or media: ${lostTokens.join(', ')}`);
}

export async function assertMediaIntact(
  { oracle }: Simulation,
  device: SimulatedDevice,
): Promise<void> {
  const tokens = [...(await readTokens(device.library.database)).values()].flat();
  for (const path of tokens.filter((token) => token.startsWith('media/'))) {
    const bytes = device.fileStore.files.get(path);
    assert(bytes, `Lost media file: ${path}`);
    assert(
      Buffer.compare(bytes, oracle.mediaFiles.get(path)!) === 0,
      `Changed media file: ${path}`,
    );
  }
}

export async function assertNothingRevived(
  { oracle }: Simulation,
  device: SimulatedDevice,
): Promise<void> {
  const ids = [...(await readTokens(device.library.database)).keys()];
  const revivedIds = ids.filter(
    (id) => oracle.deletedIds.has(id) && !oracle.restoredMessageIds.has(id),
  );
  assert(revivedIds.length === 0, `Revived deleted ids: ${revivedIds.join(', ')}`);
}

/** Such a copy would duplicate an item, or bring a deleted one back under another id. */
export async function assertNoCopyWithoutEdit(
  { oracle }: Simulation,
  device: SimulatedDevice,
): Promise<void> {
  const { items } = await readSyncedContent(device.library);
  const copy = items.find(({ conflictOfId }) => oracle.uneditedIds.has(conflictOfId ?? ''));
  assert(!copy, `Conflict copy of an unedited item: ${copy?.conflictOfId}`);
}

export function assertNoPlaintext(name: string, bytes: Uint8Array): void {
  const hasPlaintext = Buffer.concat([Buffer.from(name), bytes]).includes(PLAINTEXT_PREFIX);
  assert(!hasPlaintext, `Plaintext in the cloud: ${name}`);
}

/** The cloud may hold only current versions, and the media of items that exist. */
export async function assertNoObsoleteObjects(device: SimulatedDevice): Promise<void> {
  const { items } = await readSyncedContent(device.library);
  const rows = await device.library.database.query<{ object_id: string }>(
    `SELECT object_id FROM sync_records
     WHERE kind NOT IN ('item', 'aiResult', 'pin') OR id IN (SELECT id FROM items) OR is_deleted`,
  );
  const expectedIds = new Set([
    ...rows.map((row) => row.object_id),
    ...items.flatMap(getMediaPaths).map(deriveMediaObjectId),
  ]);
  for (const name of await device.cloudStorage.listObjects()) {
    const objectId = parseSegmentName(name)?.objectId;
    assert(!objectId || expectedIds.has(objectId), `Obsolete object in the cloud: ${objectId}`);
  }
}
