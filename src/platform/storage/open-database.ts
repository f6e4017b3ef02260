import { Directory } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { Database, SqlValue } from '@/services/database';

import { getLibraryDirectory, prepareLibraryDirectory } from './library-directory';

const DATABASE_NAME = 'sheaf.db';

export async function openDatabase(): Promise<Database> {
  await prepareLibraryDirectory();
  const directory = new Directory(getLibraryDirectory(), 'database');
  const connection = await openDatabaseAsync(
    DATABASE_NAME,
    // The default also finalises FTS5's own statements, which crashes on close (expo/expo#38168).
    { finalizeUnusedStatementsBeforeClosing: false },
    directory.uri,
  );
  return {
    execute: (sql) => connection.execAsync(sql),
    query: <Row>(sql: string, parameters: readonly SqlValue[]) =>
      connection.getAllAsync<Row>(sql, [...parameters]),
    close: () => connection.closeAsync(),
  };
}
