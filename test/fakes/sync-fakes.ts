import { FakeCloudStorage } from '../../dev/sync/fake-cloud-storage';
import { createFakeKeyStore } from '../../dev/sync/fake-key-store';
import { MemoryKeyValueStore } from './memory-key-value-store';
import { nodeCipher } from './node-cipher';

/** The objects of a cloud by `<account>/<name>`. Devices that share one sync with each other. */
export type MemoryCloud = Map<string, Uint8Array>;

export function createSyncServices(cloud: MemoryCloud = new Map()) {
  return {
    cloudStorage: new FakeCloudStorage(cloud),
    cipher: nodeCipher,
    keyStore: createFakeKeyStore(new MemoryKeyValueStore()),
  };
}
