import type { KeyValueStore } from '@/services/key-value-store';

import {
  getDatabaseDirectoryPath,
  getDeviceDirectoryName,
  getDeviceStorageKey,
} from '../storage-keys';

const RESET_REQUEST_KEY = 'devResetRequest';
/** After a reload, the previous page can hold the lock for a moment. */
const LOCK_TIMEOUT_MS = 3_000;

export interface DeviceStorage {
  keyValueStore: KeyValueStore;
  databaseDirectory: string;
  fileDirectory: FileSystemDirectoryHandle;
  /** Reloads the page as a device on which Sheaf has never run. */
  reset(): void;
}

/** Holds the lock until the page closes, because SQLite WASM allows one connection a database. */
function acquireLock(lockName: string): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(lockName, { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        resolve();
        return new Promise<never>(() => undefined);
      })
      .catch(reject);
  });
}

export async function openDeviceStorage(deviceName: string): Promise<DeviceStorage> {
  if (!isSecureContext) throw new Error('Browser storage needs a secure origin. Use localhost.');

  const directoryName = getDeviceDirectoryName(deviceName);
  await acquireLock(directoryName).catch(() => {
    throw new Error(
      `Device "${deviceName}" is open in another tab. Close that tab and reload this one, or add ?device=${deviceName === 'b' ? 'c' : 'b'} to the address for another device.`,
    );
  });

  const getKey = (key: string): string => getDeviceStorageKey(deviceName, key);
  const root = await navigator.storage.getDirectory();
  // A reset runs at the next launch, when the database's files are no longer open.
  if (localStorage.getItem(getKey(RESET_REQUEST_KEY))) {
    await root.removeEntry(directoryName, { recursive: true });
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith(getKey(''))) localStorage.removeItem(key);
    }
  }

  const directory = await root.getDirectoryHandle(directoryName, { create: true });
  return {
    keyValueStore: {
      getItem: async (key) => localStorage.getItem(getKey(key)),
      setItem: async (key, value) => localStorage.setItem(getKey(key), value),
      removeItem: async (key) => localStorage.removeItem(getKey(key)),
    },
    databaseDirectory: getDatabaseDirectoryPath(deviceName),
    fileDirectory: await directory.getDirectoryHandle('files', { create: true }),
    reset() {
      localStorage.setItem(getKey(RESET_REQUEST_KEY), 'true');
      location.reload();
    },
  };
}
