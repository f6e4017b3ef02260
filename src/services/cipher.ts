/** AES-256-GCM. Sealed bytes are a random 12-byte nonce, the ciphertext and a 16-byte tag. */
export interface Cipher {
  /** Returns 32 random bytes. */
  generateKey(): Promise<Uint8Array>;
  encrypt(key: Uint8Array, plaintext: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
  /** Rejects when `key`, `sealed` or `additionalData` differs from what `encrypt` used. */
  decrypt(key: Uint8Array, sealed: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
}
