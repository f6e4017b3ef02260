import type { Database } from '@/services/database';

import { migrateDatabase } from './migrations';
import { serializeDatabase, type SerializedDatabase } from './serialized-database';

/** Configures and migrates `connection`. A failure closes it and leaves the stored data as it is. */
export async function prepareDatabase(connection: Database): Promise<SerializedDatabase> {
  const database = serializeDatabase(connection);
  try {
    await database.execute(`
      PRAGMA journal_mode = WAL;
      PRAGMA synchronous = FULL;
      PRAGMA foreign_keys = ON;
      PRAGMA secure_delete = ON;
    `);
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** Empties the write-ahead log, which holds earlier copies of deleted rows. */
export async function truncateWriteAheadLog(database: SerializedDatabase): Promise<void> {
  await database.run('PRAGMA wal_checkpoint(TRUNCATE)');
}
