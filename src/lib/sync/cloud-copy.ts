import type { CloudStorage } from '@/services/cloud-storage';
import { CodedError } from '@/services/coded-error';
import type { SyncServices } from '@/services/sync-services';

import { forEachConcurrently } from './concurrency';
import { sealEnvelope } from './envelope';
import { formatMarkerName, isMarkerName, parseFingerprint } from './object-names';
import { formatRecoveryCode, getKeyFingerprint, parseRecoveryCode } from './recovery-code';
import type { StopReason } from './sync-state';

/**
 * - `resume`: the cloud copy is encrypted with this device's key.
 * - `join`: the cloud copy is encrypted with another key.
 * - `create`: there is no cloud copy, and `recoveryCode` is the key to create one with.
 */
export type SetupStep = { action: 'resume' | 'join' } | { action: 'create'; recoveryCode: string };

/** Returns why `key` cannot sync with this cloud, or null when it can. */
export async function findMarkerProblem(
  cloudStorage: CloudStorage,
  listing: readonly string[],
  key: Uint8Array,
): Promise<StopReason | null> {
  const markerName = formatMarkerName(getKeyFingerprint(key));
  const markerNames = listing.filter(isMarkerName);
  // A listing can be partial, so only a read shows that the marker is gone.
  if (!markerNames.includes(markerName) && !(await cloudStorage.readObject(markerName))) {
    return markerNames.length > 0 ? 'markerChanged' : 'markerMissing';
  }
  return markerNames.some((name) => name < markerName) ? 'keyConflict' : null;
}

/** Any object counts, because iCloud can deliver a copy's objects before its marker. */
function hasCopyWithOtherKey(listing: readonly string[], key: Uint8Array): boolean {
  const ownFingerprint = getKeyFingerprint(key);
  return listing.some((name) => (parseFingerprint(name) ?? ownFingerprint) !== ownFingerprint);
}

/** Signs in and reads the cloud. It changes nothing. */
export async function chooseSetupStep(services: SyncServices): Promise<SetupStep> {
  const { cloudStorage, keyStore, cipher } = services;
  await cloudStorage.signIn();
  const listing = await cloudStorage.listObjects();
  const storedKey = await keyStore.getKey('current');
  if (storedKey && !(await findMarkerProblem(cloudStorage, listing, storedKey))) {
    return { action: 'resume' };
  }
  // Keeping the key keeps the code that the user has written down valid.
  const key = storedKey ?? (await cipher.generateKey());
  if (hasCopyWithOtherKey(listing, key)) return { action: 'join' };
  return { action: 'create', recoveryCode: formatRecoveryCode(key) };
}

/** Stores the key and writes its marker. Returns false when another device's copy came first. */
export async function createCloudCopy(
  services: SyncServices,
  recoveryCode: string,
): Promise<boolean> {
  const { cloudStorage, keyStore, cipher } = services;
  const key = parseRecoveryCode(recoveryCode);
  if (hasCopyWithOtherKey(await cloudStorage.listObjects(), key)) return false;
  await keyStore.setKey('current', key);
  const name = formatMarkerName(getKeyFingerprint(key));
  await cloudStorage.writeObject(name, await sealEnvelope(cipher, key, name, Uint8Array.of(0)));
  return true;
}

/** Adopts the key of the cloud copy. A code that is mistyped or is not its key changes nothing. */
export async function joinCloudCopy(services: SyncServices, recoveryCode: string): Promise<void> {
  const { cloudStorage, keyStore } = services;
  const key = parseRecoveryCode(recoveryCode);
  const fingerprint = getKeyFingerprint(key);
  const listing = await cloudStorage.listObjects();
  if (!listing.some((name) => parseFingerprint(name) === fingerprint)) {
    throw new CodedError('codeUnknown', `No object has the key fingerprint ${fingerprint}`);
  }
  const storedKey = await keyStore.getKey('current');
  if (storedKey && getKeyFingerprint(storedKey) !== fingerprint) {
    await keyStore.setKey('previous', storedKey);
  } else if (storedKey && (await findMarkerProblem(cloudStorage, listing, key))) {
    throw new CodedError('codeReplaced', `Key ${fingerprint} is not the key of the cloud copy`);
  }
  await keyStore.setKey('current', key);
}

export async function readRecoveryCode({ keyStore }: SyncServices): Promise<string | null> {
  const key = await keyStore.getKey('current');
  return key && formatRecoveryCode(key);
}

/** Markers go first, which stops other devices from uploading what they find missing. */
async function deleteObjects(cloudStorage: CloudStorage, names: readonly string[]): Promise<void> {
  for (const name of names.filter(isMarkerName)) await cloudStorage.deleteObject(name);
  const segmentNames = names.filter((name) => !isMarkerName(name));
  await forEachConcurrently(segmentNames, (name) => cloudStorage.deleteObject(name));
}

async function listObjectsOfKey(cloudStorage: CloudStorage, key: Uint8Array): Promise<string[]> {
  const fingerprint = getKeyFingerprint(key);
  const listing = await cloudStorage.listObjects();
  return listing.filter((name) => parseFingerprint(name) === fingerprint);
}

/** Deletes the previous key and its objects, unless `pulledListing` omitted one of them. */
export async function deletePreviousCloudCopy(
  { cloudStorage, keyStore }: SyncServices,
  previousKey: Uint8Array,
  pulledListing: readonly string[],
): Promise<void> {
  const pulledNames = new Set(pulledListing);
  const names = await listObjectsOfKey(cloudStorage, previousKey);
  if (names.some((name) => !pulledNames.has(name))) return;
  await deleteObjects(cloudStorage, names);
  await keyStore.deleteKey('previous');
}

/** Deletes the objects that this device's keys encrypted, and no others. */
export async function deleteOwnCloudCopy({ cloudStorage, keyStore }: SyncServices): Promise<void> {
  await cloudStorage.signIn();
  for (const name of ['previous', 'current'] as const) {
    const key = await keyStore.getKey(name);
    if (key) await deleteObjects(cloudStorage, await listObjectsOfKey(cloudStorage, key));
  }
}

export async function deleteKeys({ keyStore }: SyncServices): Promise<void> {
  await keyStore.deleteKey('previous');
  await keyStore.deleteKey('current');
}

/** Deletes the objects of every key, for a user who has lost the recovery code. */
export async function eraseCloudCopy(services: SyncServices): Promise<void> {
  const listing = await services.cloudStorage.listObjects();
  await deleteObjects(services.cloudStorage, listing.filter(parseFingerprint));
}
