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
  /** Held during each use of the generator or the embedder, which serve one request at a time. */
  modelMutex: Mutex;
  /** Files that are being written and that no row names yet, with a count of their writers. */
  reservedPaths: Map<string, number>;
  createId(): string;
  /** Returns milliseconds since the Unix epoch. */
  getCurrentTime(): number;
}

export type LibraryServices = Pick<Services, 'openDatabase' | 'createId' | 'fileStore' | 'localAI'>;

export async function openLibrary(
  { openDatabase, createId, fileStore, localAI }: LibraryServices,
  getCurrentTime: () => number = () => Date.now(),
): Promise<Library> {
  return {
    database: await prepareDatabase(await openDatabase()),
    fileStore,
    localAI,
    modelMutex: new Mutex(),
    reservedPaths: new Map(),
    createId,
    getCurrentTime,
  };
}
