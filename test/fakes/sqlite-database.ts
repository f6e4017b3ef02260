import Sqlite from 'better-sqlite3';

import type { Database, SqlValue } from '@/services/database';

/** The `Database` service over a better-sqlite3 connection, which keeps its prepared statements. */
export function createSqliteDatabase(connection = new Sqlite(':memory:')): Database {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    async execute(sql) {
      connection.exec(sql);
    },
    async query<Row>(sql: string, parameters: readonly SqlValue[]) {
      const statement = statements.get(sql) ?? connection.prepare(sql);
      statements.set(sql, statement);
      if (statement.reader) return statement.all(parameters) as Row[];
      statement.run(parameters);
      return [];
    },
    async close() {
      connection.close();
    },
  };
}

/** A connection to `database` whose `close` keeps the data, as closing a file does. */
export function openDatabaseHandle(database: Database): Database {
  let isClosed = false;
  function getOpenDatabase(): Database {
    if (isClosed) throw new Error('The database connection is closed');
    return database;
  }
  return {
    execute: async (sql) => getOpenDatabase().execute(sql),
    query: async (sql, parameters) => getOpenDatabase().query(sql, parameters),
    async close() {
      isClosed = true;
    },
  };
}
