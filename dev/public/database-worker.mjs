import './serve-requests.js';

// SQLite warns that its other OPFS file system, which this worker does not use, lacks HTTP headers.
self.sqlite3ApiConfig = { warn: () => undefined };

let database;

self.serveRequests({
  async open(directory) {
    const { default: initializeSqlite } = await import('./vendor/sqlite3.mjs');
    const sqlite = await initializeSqlite();
    const pool = await sqlite.installOpfsSAHPoolVfs({ directory });
    database = new pool.OpfsSAHPoolDb('/library.db');
    // This file system has no shared memory, which WAL needs in the normal locking mode.
    database.exec('PRAGMA locking_mode = EXCLUSIVE');
  },
  execute(sql) {
    database.exec(sql);
  },
  query(sql, bind) {
    return database.exec({ sql, bind, rowMode: 'object', returnValue: 'resultRows' });
  },
  close() {
    database.close();
  },
});
