import Sqlite from 'better-sqlite3';

import { createSqliteDatabase, openDatabaseHandle } from '../../../test/fakes/sqlite-database';
import { migrateDatabase } from './migrations';
import { prepareDatabase } from './prepare-database';
import { serializeDatabase } from './serialized-database';

async function createNoteDatabase() {
  const database = serializeDatabase(createSqliteDatabase());
  await database.execute('CREATE TABLE notes (text TEXT)');
  return database;
}

it('stores a null character as a space, since the phones would end the text there', async () => {
  const database = await createNoteDatabase();

  await database.run('INSERT INTO notes VALUES (?)', ['before\0after']);

  expect(await database.query('SELECT text FROM notes')).toEqual([{ text: 'before after' }]);
});

describe('runTransaction', () => {
  it('keeps an unrelated statement out of a transaction that rolls back', async () => {
    const database = await createNoteDatabase();
    const failure = database.runTransaction(async (transaction) => {
      await transaction.run("INSERT INTO notes VALUES ('rolled back')");
      throw new Error('task failed');
    });
    await Promise.allSettled([failure, database.run("INSERT INTO notes VALUES ('kept')")]);

    expect(await database.query('SELECT text FROM notes')).toEqual([{ text: 'kept' }]);
  });

  it('reports a full disk by its code', async () => {
    const database = await createNoteDatabase();
    await database.execute('PRAGMA max_page_count = 2');

    const write = database.runTransaction((transaction) =>
      transaction.run('INSERT INTO notes VALUES (zeroblob(100000))'),
    );

    await expect(write).rejects.toMatchObject({ code: 'diskFull' });
  });
});

describe('migrateDatabase', () => {
  const FIRST = 'CREATE TABLE notes (text TEXT)';

  it('runs only the migrations after the stored version', async () => {
    const database = serializeDatabase(createSqliteDatabase());
    await migrateDatabase(database, [FIRST]);

    await migrateDatabase(database, [FIRST, "INSERT INTO notes VALUES ('second')"]);

    expect(await database.query('SELECT text FROM notes')).toEqual([{ text: 'second' }]);
  });

  it('rolls back a migration that fails halfway', async () => {
    const database = serializeDatabase(createSqliteDatabase());
    await migrateDatabase(database, [FIRST]);

    await migrateDatabase(database, [FIRST, 'DROP TABLE notes; NOT SQL']).catch(() => undefined);

    expect(
      await database.query(
        'SELECT user_version, (SELECT count(*) FROM notes) AS count FROM pragma_user_version',
      ),
    ).toEqual([{ user_version: 1, count: 0 }]);
  });
});

describe('prepareDatabase', () => {
  it('enforces foreign keys', async () => {
    const connection = new Sqlite(':memory:');
    connection.pragma('foreign_keys = OFF');
    const database = await prepareDatabase(createSqliteDatabase(connection));

    expect(await database.query('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
  });

  it('refuses a database from a newer release', async () => {
    const connection = createSqliteDatabase();
    await connection.execute('PRAGMA user_version = 99');

    await expect(prepareDatabase(openDatabaseHandle(connection))).rejects.toMatchObject({
      code: 'databaseTooNew',
    });
  });
});
