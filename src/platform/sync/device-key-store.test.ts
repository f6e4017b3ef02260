import * as SecureStore from 'expo-secure-store';

import { deviceKeyStore } from './device-key-store';

const KEY = Uint8Array.of(0, 1, 254, 255);

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (name) => items.get(name) ?? null,
    setItemAsync: jest.fn(async (name, value) => void items.set(name, value)),
    deleteItemAsync: async (name) => void items.delete(name),
  };
});

describe('deviceKeyStore', () => {
  it('deletes one key and keeps the other', async () => {
    await deviceKeyStore.setKey('current', KEY);
    await deviceKeyStore.setKey('previous', Uint8Array.of(9));

    await deviceKeyStore.deleteKey('previous');

    expect(await deviceKeyStore.getKey('current')).toEqual(KEY);
    expect(await deviceKeyStore.getKey('previous')).toBeNull();
  });

  it('stores a key under a valid name and outside backups', async () => {
    await deviceKeyStore.setKey('current', KEY);

    expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(
      expect.stringMatching(/^[\w.-]+$/),
      '0001feff',
      {
        keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      },
    );
  });
});
