export type SqlValue = string | number | Uint8Array | null;

/** One SQLite connection. `lib/database` adds serialisation, transactions and migrations. */
export interface Database {
  /** Runs one or more statements that take no parameters. */
  execute(sql: string): Promise<void>;
  /** Runs one statement with positional parameters and returns its rows, if it has any. */
  query<Row>(sql: string, parameters: readonly SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}
