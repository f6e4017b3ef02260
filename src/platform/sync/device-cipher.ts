import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import type { Cipher } from '@/services/cipher';

export const deviceCipher: Cipher = {
  async generateKey() {
    // The default size is 256 bits.
    return (await AESEncryptionKey.generate()).bytes();
  },

  async encrypt(key, plaintext, additionalData) {
    const encryptionKey = await AESEncryptionKey.import(key);
    return (await aesEncryptAsync(plaintext, encryptionKey, { additionalData })).combined();
  },

  async decrypt(key, sealed, additionalData) {
    const encryptionKey = await AESEncryptionKey.import(key);
    return aesDecryptAsync(AESSealedData.fromCombined(sealed), encryptionKey, { additionalData });
  },
};
