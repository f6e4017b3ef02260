import type { SyncDevice } from './sync-device';

export function spyOnTransfers({ services: { cloudStorage } }: SyncDevice) {
  return {
    read: jest.spyOn(cloudStorage, 'readObject'),
    write: jest.spyOn(cloudStorage, 'writeObject'),
  };
}
