import AesModule from 'expo-crypto/build/aes/ExpoCryptoAES';

import { nodeCipher } from '../../../test/fakes/node-cipher';
import { deviceCipher } from './device-cipher';

// The package's Web Crypto implementation has the interface of its native one.
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () =>
  jest.requireActual('expo-crypto/build/aes/ExpoCryptoAES.web'),
);

const PLAINTEXT = Uint8Array.of(1, 2, 3);
const NAME = Uint8Array.of(4, 5);

describe('deviceCipher', () => {
  it('generates a 256-bit key', async () => {
    expect(await deviceCipher.generateKey()).toHaveLength(32);
  });

  it('writes the layout that another AES-GCM implementation reads', async () => {
    const key = await deviceCipher.generateKey();

    const sealed = await deviceCipher.encrypt(key, PLAINTEXT, NAME);

    expect([...(await nodeCipher.decrypt(key, sealed, NAME))]).toEqual([...PLAINTEXT]);
  });

  it('decrypts only with the same additional data', async () => {
    const key = await nodeCipher.generateKey();
    const sealed = await nodeCipher.encrypt(key, PLAINTEXT, NAME);

    expect([...(await deviceCipher.decrypt(key, sealed, NAME))]).toEqual([...PLAINTEXT]);
    await expect(deviceCipher.decrypt(key, sealed, Uint8Array.of(4, 6))).rejects.toBeDefined();
  });

  it('drops the 16 zero bytes that follow the plaintext on Android 8', async () => {
    const key = await nodeCipher.generateKey();
    const sealed = await nodeCipher.encrypt(key, PLAINTEXT, NAME);
    const paddedOutput = Uint8Array.of(...PLAINTEXT, ...new Uint8Array(16));
    jest.spyOn(AesModule, 'decryptAsync').mockResolvedValueOnce(paddedOutput);

    expect([...(await deviceCipher.decrypt(key, sealed, NAME))]).toEqual([...PLAINTEXT]);
  });
});
