import { Directory } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import type { Database, SqlValue } from '@/services/database';

import { getLibraryDirectory, prepareLibraryDirectory } from './library-directory';

const DATABASE_NAME = 'sheaf.db';

/** iOS binds text as a C string, which ends at the first NUL. Text pasted from a PDF can hold one. */
function replaceNulCharacters(value: SqlValue): SqlValue {
  const isCString = Platform.OS === 'ios' && typeof value === 'string';
  return isCString ? value.replaceAll('\0', '\uFFFD') : value;
}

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
      connection.getAllAsync<Row>(sql, parameters.map(replaceNulCharacters)),
    close: () => connection.closeAsync(),
  };
}
