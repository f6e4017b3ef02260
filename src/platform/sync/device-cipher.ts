import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import type { Cipher } from '@/services/cipher';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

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
    const sealedData = AESSealedData.fromCombined(sealed);
    const output = await aesDecryptAsync(sealedData, encryptionKey, { additionalData });
    // expo-crypto returns its whole output buffer, which Android 8 makes longer than the plaintext.
    return output.subarray(0, sealed.length - NONCE_BYTES - TAG_BYTES);
  },
};
