import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import * as SecureStore from 'expo-secure-store';

import type { KeyName, KeyStore } from '@/services/key-store';

/** A sync can outlast the screen lock, and no OS backup may carry the key. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function getItemName(name: KeyName): string {
  return `sync-key.${name}`;
}

export const deviceKeyStore: KeyStore = {
  async getKey(name) {
    const hex = await SecureStore.getItemAsync(getItemName(name), OPTIONS);
    return hex === null ? null : hexToBytes(hex);
  },
  setKey: (name, key) => SecureStore.setItemAsync(getItemName(name), bytesToHex(key), OPTIONS),
  deleteKey: (name) => SecureStore.deleteItemAsync(getItemName(name), OPTIONS),
};
