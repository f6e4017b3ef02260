import { Mutex } from 'async-mutex';

import { prepareDatabase } from '@/lib/database/prepare-database';
import type { SerializedDatabase } from '@/lib/database/serialized-database';
import type { FileStore } from '@/services/file-store';
import type { LocalAI } from '@/services/local-ai';
import type { Services } from '@/services/services';

/** One device's saved content, with the services that `lib/` needs to work on it. */
export interface Library {
  database: SerializedDatabase;
  fileStore: FileStore;
  localAI: LocalAI;
  deviceId: string;
  /** Held during each use of the generator or the embedder, which serve one request at a time. */
  modelMutex: Mutex;
  /** Files that are being written and that no row names yet, with a count of their writers. */
  reservedPaths: Map<string, number>;
  createId(): string;
  /** Returns milliseconds since the Unix epoch. */
  getCurrentTime(): number;
}

export type LibraryServices = Pick<Services, 'openDatabase' | 'createId' | 'fileStore' | 'localAI'>;

/** The device id lives in the database, so a new database is always a new device to sync. */
async function loadDeviceId(database: SerializedDatabase, createId: () => string): Promise<string> {
  const row = await database.queryFirst<{ id: string }>('SELECT id FROM device');
  if (row) return row.id;
  const deviceId = createId();
  await database.run('INSERT INTO device (id) VALUES (?)', [deviceId]);
  return deviceId;
}

export async function openLibrary(
  { openDatabase, createId, fileStore, localAI }: LibraryServices,
  getCurrentTime: () => number = () => Date.now(),
): Promise<Library> {
  const database = await prepareDatabase(await openDatabase());
  const deviceId = await loadDeviceId(database, createId).catch(async (error: unknown) => {
    // A retry opens a new connection.
    await database.close();
    throw error;
  });
  return {
    database,
    fileStore,
    localAI,
    deviceId,
    modelMutex: new Mutex(),
    reservedPaths: new Map(),
    createId,
    getCurrentTime,
  };
}
