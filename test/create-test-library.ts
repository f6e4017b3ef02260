import { randomUUID } from 'node:crypto';

import { JobQueue } from '@/lib/jobs/job-queue';
import { openLibrary, type Library } from '@/lib/library';
import { storeAIAvailability } from '@/lib/organise/ai-status';
import type { Database } from '@/services/database';
import type { LocalAI } from '@/services/local-ai';

import { createFakeEngines } from './fakes/fake-local-ai';
import { MemoryFileStore } from './fakes/memory-file-store';
import { createSqliteDatabase } from './fakes/sqlite-database';

export interface TestLibrary extends Library {
  fileStore: MemoryFileStore;
  localAI: LocalAI & ReturnType<typeof createFakeEngines>;
}

interface TestLibraryOptions {
  database?: Database;
  fileStore?: MemoryFileStore;
  createId?: () => string;
  getCurrentTime?: () => number;
}

/** Opens a library on real SQLite with AI available, for tests of `lib/`. It has no speech engine. */
export async function createTestLibrary({
  database = createSqliteDatabase(),
  fileStore = new MemoryFileStore(),
  createId = randomUUID,
  getCurrentTime,
}: TestLibraryOptions = {}): Promise<TestLibrary> {
  const localAI = createFakeEngines() as TestLibrary['localAI'];
  const services = { openDatabase: async () => database, createId, fileStore, localAI };
  const library = await openLibrary(services, getCurrentTime);
  await storeAIAvailability(library, true);
  return { ...library, fileStore, localAI };
}

/** Runs the queued jobs until none is left that can run now. */
export async function runQueuedJobs(library: Library): Promise<void> {
  const queue = new JobQueue(library, { onJobComplete() {}, onModelUnavailable() {} });
  queue.resume();
  await queue.waitUntilIdle();
  queue.pause();
}
