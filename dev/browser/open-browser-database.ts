import type { Database, SqlValue } from '@/services/database';

import type { StorageFaults } from './storage-faults';
import { createWorkerClient } from './worker-client';

const GROWING_STATEMENT = /^\s*(INSERT|UPDATE)\b/i;

/** Opens SQLite WASM in a worker, on `directory` of the origin private file system. */
export async function openBrowserDatabase(
  directory: string,
  faults: StorageFaults,
): Promise<Database> {
  if (faults.database === 'fails to open') throw new Error('unable to open database file');

  const worker = new Worker('/database-worker.mjs', { type: 'module' });
  const callWorker = createWorkerClient(worker);
  try {
    await callWorker('open', directory);
  } catch (error) {
    worker.terminate();
    throw error;
  }

  return {
    execute: (sql) => callWorker('execute', sql),
    async query<Row>(sql: string, parameters: readonly SqlValue[]) {
      if (faults.disk === 'full' && GROWING_STATEMENT.test(sql)) {
        throw new Error('database or disk is full');
      }
      return callWorker<Row[]>('query', sql, parameters);
    },
    async close() {
      await callWorker('close');
      worker.terminate();
    },
  };
}
