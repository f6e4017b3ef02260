import { randomUUID } from 'node:crypto';

import { FakeAdService } from '../dev/FakeAdService';
import { FakeBilling } from '../dev/FakeBilling';
import { FakeAppSwitcherCover } from '../dev/lock/fake-app-switcher-cover';
import { FakeAuthenticator } from '../dev/lock/fake-authenticator';
import { FakeAppLifecycle } from './fakes/fake-app-lifecycle';
import { createFakeEngines } from './fakes/fake-local-ai';
import { MemoryFileStore } from './fakes/memory-file-store';
import { MemoryKeyValueStore } from './fakes/memory-key-value-store';
import { createRecordingFakes } from './fakes/recording-fakes';
import { createScanFakes } from './fakes/scan-fakes';
import { createSqliteDatabase, openDatabaseHandle } from './fakes/sqlite-database';
import { createSyncServices, type MemoryCloud } from './fakes/sync-fakes';
import { createTransferFakes } from './fakes/transfer-fakes';

/** One phone. Its storage outlives an app, so rendering again with it is a relaunch. Phones with the same `cloud` can sync. */
export function createTestServices(cloud?: MemoryCloud) {
  const database = createSqliteDatabase();
  const fileStore = new MemoryFileStore();
  const { speechRecognizer, ...recordingFakes } = createRecordingFakes(fileStore);
  return {
    database,
    openDatabase: async () => openDatabaseHandle(database),
    createId: () => randomUUID(),
    appLifecycle: new FakeAppLifecycle(),
    keyValueStore: new MemoryKeyValueStore(),
    fileStore,
    localAI: Object.assign(speechRecognizer, createFakeEngines()),
    appVersion: '1.2.3',
    authenticator: new FakeAuthenticator(),
    appSwitcherCover: new FakeAppSwitcherCover(),
    ads: new FakeAdService(),
    billing: new FakeBilling(new MemoryKeyValueStore()),
    systemAppearance: { setColorScheme: jest.fn() },
    systemSettings: { openAppSettings: jest.fn(async () => {}) },
    ...recordingFakes,
    ...createScanFakes(fileStore),
    ...createSyncServices(cloud),
    ...createTransferFakes(fileStore),
  };
}

export type TestServices = ReturnType<typeof createTestServices>;
