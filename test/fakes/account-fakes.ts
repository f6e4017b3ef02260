import type { FileStore } from '@/services/file-store';

import { FakeAppSwitcherCover } from '../../dev/account/fake-app-switcher-cover';
import { FakeAuthenticator } from '../../dev/account/fake-authenticator';
import { FakeAdService } from '../../dev/FakeAdService';
import { FakeBilling } from '../../dev/FakeBilling';
import { MemoryKeyValueStore } from './memory-key-value-store';

export function createAccountFakes(_fileStore: FileStore) {
  return {
    ads: new FakeAdService(),
    appSwitcherCover: new FakeAppSwitcherCover(),
    appVersion: '1.2.3',
    authenticator: new FakeAuthenticator(),
    billing: new FakeBilling(new MemoryKeyValueStore()),
  };
}
