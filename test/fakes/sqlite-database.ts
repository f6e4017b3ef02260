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
