import { randomUUID } from 'node:crypto';

import { createAccountFakes } from './fakes/account-fakes';
import { FakeAppLifecycle } from './fakes/fake-app-lifecycle';
import { createFakeEngines } from './fakes/fake-local-ai';
import { MemoryFileStore } from './fakes/memory-file-store';
import { MemoryKeyValueStore } from './fakes/memory-key-value-store';
import { createRecordingFakes } from './fakes/recording-fakes';
import { createScanFakes } from './fakes/scan-fakes';
import { createSqliteDatabase, openDatabaseHandle } from './fakes/sqlite-database';
import { createSyncFakes } from './fakes/sync-fakes';
import { createTransferFakes } from './fakes/transfer-fakes';

/** One phone. Its storage outlives an app, so rendering again with it is a relaunch. */
export function createTestServices() {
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
    systemAppearance: { setColorScheme: jest.fn() },
    systemSettings: { openAppSettings: jest.fn(async () => {}) },
    ...recordingFakes,
    ...createAccountFakes(fileStore),
    ...createScanFakes(fileStore),
    ...createSyncFakes(fileStore),
    ...createTransferFakes(fileStore),
  };
}

export type TestServices = ReturnType<typeof createTestServices>;
