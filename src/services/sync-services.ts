import type { Cipher } from './cipher';
import type { CloudStorage } from './cloud-storage';
import type { KeyStore } from './key-store';

export interface SyncServices {
  cloudStorage: CloudStorage;
  cipher: Cipher;
  keyStore: KeyStore;
}
