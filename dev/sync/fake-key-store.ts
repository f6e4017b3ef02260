import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import type { KeyStore } from '@/services/key-store';
import type { KeyValueStore } from '@/services/key-value-store';

/** Keeps the keys in ordinary storage, because only a phone has secure storage. */
export function createFakeKeyStore(keyValueStore: KeyValueStore): KeyStore {
  return {
    async getKey(name) {
      const hex = await keyValueStore.getItem(`sync-key.${name}`);
      return hex === null ? null : hexToBytes(hex);
    },
    setKey: (name, key) => keyValueStore.setItem(`sync-key.${name}`, bytesToHex(key)),
    deleteKey: (name) => keyValueStore.removeItem(`sync-key.${name}`),
  };
}
