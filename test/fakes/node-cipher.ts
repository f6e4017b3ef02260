import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import type { Cipher } from '@/services/cipher';

const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

/** Real AES-256-GCM. It uses no thread pool, so it works under fake timers and in a fixed order. */
export const nodeCipher: Cipher = {
  async generateKey() {
    return new Uint8Array(randomBytes(32));
  },

  async encrypt(key, plaintext, additionalData) {
    const nonce = randomBytes(NONCE_BYTE_COUNT);
    const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(additionalData);
    const parts = [nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
    return new Uint8Array(Buffer.concat(parts));
  },

  async decrypt(key, sealed, additionalData) {
    const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, NONCE_BYTE_COUNT))
      .setAAD(additionalData)
      .setAuthTag(sealed.subarray(-TAG_BYTE_COUNT));
    const ciphertext = sealed.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT);
    return new Uint8Array(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
  },
};
