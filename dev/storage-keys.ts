export const DEFAULT_DEVICE_NAME = 'a';

/** The key of the dev panel's switch values in a device's `KeyValueStore`. */
export const CHOICES_KEY = 'devChoices';

/** The localStorage key of the embedder's cached vectors, which all devices share. */
export const VECTOR_CACHE_KEY = 'vector-cache';

/** Returns the localStorage key under which a browser device stores `key`. */
export function getDeviceStorageKey(deviceName: string, key: string): string {
  return `device-${deviceName}/${key}`;
}

/** Returns a browser device's directory in the origin private file system. */
export function getDeviceDirectoryName(deviceName: string): string {
  return `device-${deviceName}`;
}

export function getDatabaseDirectoryPath(deviceName: string): string {
  return `${getDeviceDirectoryName(deviceName)}/database`;
}
