import { truncateWriteAheadLog } from '@/lib/database/prepare-database';
import { serializeDatabase, type SqlExecutor } from '@/lib/database/serialized-database';
import { MEDIA_DIRECTORY, TEMPORARY_DIRECTORY } from '@/lib/media/media-files';
import { DOWNLOAD_DIRECTORY } from '@/lib/sync/media-transfer';
import { CodedError } from '@/services/coded-error';
import type { Database } from '@/services/database';
import type { KeyValueStore } from '@/services/key-value-store';
import type { Services } from '@/services/services';

/** Present from the user's confirmation until the last step, so a launch after a kill finishes. */
const ERASURE_REQUEST_KEY = 'erasureRequested';

const CONTENT_DIRECTORIES = [MEDIA_DIRECTORY, DOWNLOAD_DIRECTORY, TEMPORARY_DIRECTORY];

type ErasureServices = Pick<Services, 'openDatabase' | 'fileStore' | 'keyValueStore'>;

async function dropAllTables(transaction: SqlExecutor): Promise<void> {
  // Virtual tables come first, because each drops its own shadow tables.
  const objects = await transaction.query<{ type: string; name: string }>(
    `SELECT type, name FROM sqlite_schema
     WHERE type IN ('table', 'view') AND name NOT GLOB 'sqlite_*'
     ORDER BY sql GLOB 'CREATE VIRTUAL TABLE*' DESC`,
  );
  for (const { type, name } of objects) {
    await transaction.execute(`DROP ${type} IF EXISTS "${name}"`);
  }
  await transaction.execute('PRAGMA user_version = 0');
}

/** The next `openLibrary` creates the schema again, with a new device id and no tombstones. */
async function eraseDatabase(connection: Database): Promise<void> {
  const database = serializeDatabase(connection);
  try {
    await database.execute('PRAGMA foreign_keys = OFF');
    await database.runTransaction(dropAllTables);
    // Dropped rows stay in the file's free pages until it is rebuilt.
    await database.execute('VACUUM');
    await truncateWriteAheadLog(database);
  } finally {
    await database.close();
  }
}

export function requestErasure(keyValueStore: KeyValueStore): Promise<void> {
  return keyValueStore.setItem(ERASURE_REQUEST_KEY, 'true');
}

/** Runs before the library opens, when nothing else can write. Every step can be repeated. */
export async function eraseAllDataIfRequested(
  { openDatabase, fileStore, keyValueStore }: ErasureServices,
  erasedKeys: readonly string[],
): Promise<void> {
  if ((await keyValueStore.getItem(ERASURE_REQUEST_KEY)) === null) return;

  try {
    // Files go first, which makes room for the database's journal on a full disk.
    for (const directory of CONTENT_DIRECTORIES) await fileStore.deleteDirectory(directory);
    await fileStore.clearCaches();
    await eraseDatabase(await openDatabase());
    for (const key of erasedKeys) await keyValueStore.removeItem(key);
    await keyValueStore.removeItem(ERASURE_REQUEST_KEY);
  } catch (error) {
    throw new CodedError('erasureFailed', 'A step of the erasure failed', { cause: error });
  }
}
