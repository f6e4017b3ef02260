/** `previous` holds a replaced key until the objects that it encrypted have left the cloud. */
export type KeyName = 'current' | 'previous';

/** Secure storage for the sync key. It never leaves the device, and on iOS it outlives the app. */
export interface KeyStore {
  getKey(name: KeyName): Promise<Uint8Array | null>;
  setKey(name: KeyName, key: Uint8Array): Promise<void>;
  deleteKey(name: KeyName): Promise<void>;
}
