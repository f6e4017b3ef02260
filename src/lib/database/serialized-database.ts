import { Mutex } from 'async-mutex';

import { replaceNullCharacters } from '@/lib/text/null-characters';
import { CodedError } from '@/services/coded-error';
import type { Database, SqlValue } from '@/services/database';

/** Runs SQL, inside or outside a transaction. */
export interface SqlExecutor {
  query<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  /** Returns the first row, or null when there is none. */
  queryFirst<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row | null>;
  run(sql: string, parameters?: readonly SqlValue[]): Promise<void>;
  /** Runs several statements that take no parameters. */
  execute(sql: string): Promise<void>;
}

export interface SerializedDatabase extends SqlExecutor {
  /** `task` must use only `transaction`: other calls wait until the transaction has ended. */
  runTransaction<Result>(task: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

type StatementRunner = <Result>(statement: () => Promise<Result>) => Promise<Result>;

/** SQLite reports a full disk only in the message text on iOS and Android. */
async function runStatement<Result>(statement: () => Promise<Result>): Promise<Result> {
  try {
    return await statement();
  } catch (error) {
    if (String(error).includes('database or disk is full')) {
      throw new CodedError('diskFull', 'SQLite reported SQLITE_FULL', { cause: error });
    }
    throw error;
  }
}

function createExecutor(connection: Database, runner: StatementRunner): SqlExecutor {
  function query<Row>(sql: string, parameters: readonly SqlValue[] = []): Promise<Row[]> {
    const values = parameters.map((value) =>
      typeof value === 'string' ? replaceNullCharacters(value) : value,
    );
    return runner(() => connection.query<Row>(sql, values));
  }
  return {
    query,
    async queryFirst<Row>(sql: string, parameters?: readonly SqlValue[]) {
      const [row] = await query<Row>(sql, parameters);
      return row ?? null;
    },
    async run(sql, parameters) {
      await query(sql, parameters);
    },
    execute: (sql) => runner(() => connection.execute(sql)),
  };
}

/** Queues all work on the one connection, so that no statement joins an unrelated transaction. */
export function serializeDatabase(connection: Database): SerializedDatabase {
  const mutex = new Mutex();
  const transaction = createExecutor(connection, runStatement);

  return {
    ...createExecutor(connection, (statement) => mutex.runExclusive(() => runStatement(statement))),
    runTransaction: (task) =>
      mutex.runExclusive(async () => {
        try {
          await transaction.execute('BEGIN IMMEDIATE');
          const result = await task(transaction);
          await transaction.execute('COMMIT');
          return result;
        } catch (error) {
          // After SQLITE_FULL, SQLite has rolled back already and ROLLBACK would hide the cause.
          await transaction.execute('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
    close: () => mutex.runExclusive(() => connection.close()),
  };
}
