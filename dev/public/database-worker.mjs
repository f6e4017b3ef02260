import './serve-requests.js';

// SQLite warns that its other OPFS file system, which this worker does not use, lacks HTTP headers.
self.sqlite3ApiConfig = { warn: () => undefined };

const DATABASE_PATH = '/library.db';
const FILE_RELEASE_TIMEOUT_MS = 30_000;
const FILE_POLL_INTERVAL_MS = 50;

let pool;
let database;
const statementsBySql = new Map();

async function waitUntilFileClosed(file) {
  const deadline = Date.now() + FILE_RELEASE_TIMEOUT_MS;
  for (;;) {
    try {
      return (await file.createSyncAccessHandle()).close();
    } catch (error) {
      if (error.name !== 'NoModificationAllowedError' || Date.now() > deadline) throw error;
      await new Promise((resolve) => setTimeout(resolve, FILE_POLL_INTERVAL_MS));
    }
  }
}

async function waitUntilFilesClosed(directory) {
  for await (const entry of directory.values()) {
    await (entry.kind === 'file' ? waitUntilFileClosed(entry) : waitUntilFilesClosed(entry));
  }
}

/**
 * The worker of a previous page keeps the files open for a moment after a reload. SQLite responds
 * to a file that it cannot open by deleting the pool's directory, so it must never meet one.
 */
async function openPool(directoryPath) {
  let directory = await navigator.storage.getDirectory();
  for (const name of directoryPath.split('/')) {
    directory = await directory.getDirectoryHandle(name, { create: true });
  }
  await waitUntilFilesClosed(directory);
  const { default: initializeSqlite } = await import('./vendor/sqlite3.mjs');
  const sqlite = await initializeSqlite();
  return sqlite.installOpfsSAHPoolVfs({ directory: directoryPath });
}

self.serveRequests({
  /** Replaces a closed database with the SQLite file `file`. */
  async replace(directoryPath, file) {
    pool = await openPool(directoryPath);
    pool.importDb(DATABASE_PATH, await file.arrayBuffer());
    pool.pauseVfs();
  },
  async open(directoryPath) {
    pool = await openPool(directoryPath);
    database = new pool.OpfsSAHPoolDb(DATABASE_PATH);
    // This file system has no shared memory, which WAL needs in the normal locking mode.
    database.exec('PRAGMA locking_mode = EXCLUSIVE');
  },
  execute(sql) {
    database.exec(sql);
  },
  query(sql, parameters) {
    const statement = statementsBySql.get(sql) ?? database.prepare(sql);
    statementsBySql.set(sql, statement);
    try {
      if (parameters.length > 0) statement.bind(parameters);
      const rows = [];
      while (statement.step()) rows.push(statement.get({}));
      return rows;
    } finally {
      statement.reset(true);
    }
  },
  close() {
    for (const statement of statementsBySql.values()) statement.finalize();
    database.close();
    pool.pauseVfs();
  },
});
