import { FORMAT_VERSION } from '@/lib/sync/envelope';
import {
  deriveUploadId,
  formatMarkerName,
  formatSegmentName,
  isMarkerName,
  parseFingerprint,
} from '@/lib/sync/object-names';
import type { CloudStorage } from '@/services/cloud-storage';

/** Adds a record object, under the key in use, whose envelope has `version` and does not decrypt. */
async function addUnreadableObject(cloudStorage: CloudStorage, version: number): Promise<void> {
  const markerName = (await cloudStorage.listObjects()).find(isMarkerName);
  const fingerprint = markerName && parseFingerprint(markerName);
  if (!fingerprint) throw new Error('The cloud has no key marker; turn sync on first');

  const uploadId = deriveUploadId(String(Math.random()));
  const segment = { objectId: `r${uploadId.repeat(4)}`, uploadId, index: 0, count: 1 };
  const envelope = Uint8Array.of(
    ...new TextEncoder().encode('SHF'),
    version,
    ...new Uint8Array(64),
  );
  await cloudStorage.writeObject(formatSegmentName(fingerprint, segment), envelope);
}

export function addDamagedObject(cloudStorage: CloudStorage): Promise<void> {
  return addUnreadableObject(cloudStorage, FORMAT_VERSION);
}

export function addNewerObject(cloudStorage: CloudStorage): Promise<void> {
  return addUnreadableObject(cloudStorage, FORMAT_VERSION + 1);
}

/** Does what a device with the lowest possible fingerprint does when it turns sync on. */
export function addCompetingMarker(cloudStorage: CloudStorage): Promise<void> {
  return cloudStorage.writeObject(formatMarkerName('0'.repeat(16)), Uint8Array.of(0));
}

export async function emptyCloud(cloudStorage: CloudStorage): Promise<void> {
  for (const name of await cloudStorage.listObjects()) await cloudStorage.deleteObject(name);
}
