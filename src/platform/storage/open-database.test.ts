import { File } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { excludeFromBackup } from '../../../modules/backup-exclusion';
import { getLibraryDirectory, getStagingDirectory } from './library-directory';
import { openDatabase } from './open-database';

jest.mock('../../../modules/backup-exclusion');
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const connection = { getAllAsync: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(openDatabaseAsync).mockResolvedValue(connection);
});

it('opens the database in the library directory, without finalising FTS5 statements', async () => {
  await openDatabase();

  expect(openDatabaseAsync).toHaveBeenCalledWith(
    'sheaf.db',
    { finalizeUnusedStatementsBeforeClosing: false },
    expect.stringMatching(/\/document\/library\/database\/?$/),
  );
});

it('sets the backup exclusion on iOS only', async () => {
  await openDatabase();

  const expectedCalls = Platform.OS === 'ios' ? [[getLibraryDirectory().uri]] : [];
  expect(jest.mocked(excludeFromBackup).mock.calls).toEqual(expectedCalls);
});

it('deletes the partial files of a killed process', async () => {
  const partialFile = new File(getStagingDirectory(), 'partial');
  partialFile.create({ intermediates: true });

  await openDatabase();

  expect(partialFile.exists).toBe(false);
});

it('binds the parameters as one array and returns the rows', async () => {
  connection.getAllAsync.mockResolvedValue([{ id: 'a' }]);
  const database = await openDatabase();

  const rows = await database.query('SELECT ?, ?', [Uint8Array.of(1), null]);

  expect(connection.getAllAsync).toHaveBeenCalledWith('SELECT ?, ?', [Uint8Array.of(1), null]);
  expect(rows).toEqual([{ id: 'a' }]);
});
