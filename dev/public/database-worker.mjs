import './serve-requests.js';

// SQLite warns that its other OPFS file system, which this worker does not use, lacks HTTP headers.
self.sqlite3ApiConfig = { warn: () => undefined };

let pool;
let database;
const statementsBySql = new Map();

/** Waits for the worker of a previous page to end, because it keeps the files open until then. */
function acquireLock(lockName) {
  return new Promise((resolve) => {
    navigator.locks.request(lockName, () => new Promise(() => resolve()));
  });
}

self.serveRequests({
  async open(directory) {
    await acquireLock(directory);
    const { default: initializeSqlite } = await import('./vendor/sqlite3.mjs');
    const sqlite = await initializeSqlite();
    pool = await sqlite.installOpfsSAHPoolVfs({ directory });
    database = new pool.OpfsSAHPoolDb('/library.db');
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
