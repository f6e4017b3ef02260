import Sqlite from 'better-sqlite3';

import { deleteItem } from '@/lib/items/delete-item';

import { createTestLibrary, runQueuedJobs } from '../../../test/create-test-library';
import { createSqliteDatabase } from '../../../test/fakes/sqlite-database';
import { listHitTitles } from '../../../test/list-search-hits';
import { editItem, seedItem } from '../../../test/seed-item';
import { compactIndexes } from './compact-indexes';

let connection;
let library;

beforeEach(async () => {
  connection = new Sqlite(':memory:');
  library = await createTestLibrary({ database: createSqliteDatabase(connection) });
  await seedItem(library, { title: 'Kept', body: 'Alpha and zzz stay.' });
});

/** Distinct words that differ only in their last letters, as those of FTS5 page keys do. */
function listSecretWords(count) {
  return Array.from({ length: count }, (_, index) =>
    String(index)
      .replace(/\d/g, (digit) => 'bcdfghjklm'[Number(digit)])
      .padStart(10, 'zqxjzqxjzq'),
  );
}

function hasSecretBytes() {
  return connection.serialize().includes('zqxj');
}

/** Until they are merged, the segments of a few items fit on a page each and have no page keys. */
function mergeSegments() {
  return library.database.execute(`
    INSERT INTO item_index (item_index) VALUES ('optimize');
    INSERT INTO chunk_index (chunk_index) VALUES ('optimize');
  `);
}

describe('deleting an item', () => {
  it.each([3, 4_000])('leaves none of %i words in the bytes of the database', async (wordCount) => {
    const body = listSecretWords(wordCount).join(' ');
    const id = await seedItem(library, { title: 'zqxjtitle', body });
    await mergeSegments();
    expect(hasSecretBytes()).toBe(true);

    await deleteItem(library, id);

    expect(hasSecretBytes()).toBe(false);
  });

  it('leaves no page key that spells a word which sat between the words of other items', async () => {
    const keptWords = listSecretWords(4_000);
    const secretWords = keptWords.map((word) => `${word}x`);
    await seedItem(library, { body: keptWords.join(' ') });
    const id = await seedItem(library, { title: 'Secret', body: secretWords.join(' ') });
    await mergeSegments();

    await deleteItem(library, id);

    expect(
      connection
        .serialize()
        .toString('latin1')
        .match(/zqxjzq[a-z]{4}x/g),
    ).toBeNull();
  });

  it('removes its chunks and their vectors', async () => {
    await runQueuedJobs(library);
    const { id } = await library.database.queryFirst('SELECT id FROM items');

    await deleteItem(library, id);

    expect(
      await library.database.query(
        `SELECT id FROM chunks UNION ALL SELECT chunk_id FROM chunk_vectors
         UNION ALL SELECT chunk_id FROM chunk_embeddings UNION ALL SELECT rowid FROM chunk_index`,
      ),
    ).toEqual([]);
  });
});

describe('an item that has one word in hundreds of positions', () => {
  it.each([
    ['organised', () => runQueuedJobs(library)],
    ['edited', (id) => editItem(library, id, { body: 'zzz '.repeat(151) })],
    ['renamed', (id) => editItem(library, id, { title: 'Renamed' })],
  ])('leaves both indexes intact when it is %s and deleted', async (_name, changeItem) => {
    const id = await seedItem(library, { title: 'Long', body: 'zzz '.repeat(310) });
    await changeItem(id);

    await deleteItem(library, id);

    expect(await library.database.query('PRAGMA integrity_check')).toEqual([
      { integrity_check: 'ok' },
    ]);
  });
});

describe('compactIndexes', () => {
  /** The page keys of the removed words are no word of the item when it is deleted. */
  async function deleteEditedItem() {
    const id = await seedItem(library, { title: 'Memo', body: listSecretWords(2_000).join(' ') });
    await seedItem(library, { body: listSecretWords(2_000).join(' ').replaceAll('zqxj', 'zzzz') });
    await mergeSegments();
    await editItem(library, id, { body: 'Replaced.' });
    await deleteItem(library, id);
  }

  it('removes the page keys of words that an earlier edit removed', async () => {
    await deleteEditedItem();
    expect(hasSecretBytes()).toBe(true);

    await compactIndexes(library.database);

    expect(hasSecretBytes()).toBe(false);
  });

  it('keeps the other items findable', async () => {
    await deleteEditedItem();

    await compactIndexes(library.database);

    expect(await listHitTitles(library, 'alpha')).toEqual(['Kept']);
  });

  it('completes the work of a call that failed', async () => {
    await deleteEditedItem();
    jest.spyOn(library.database, 'runTransaction').mockRejectedValueOnce(new Error('disk is full'));
    await compactIndexes(library.database).catch(() => undefined);

    await compactIndexes(library.database);

    expect(hasSecretBytes()).toBe(false);
  });

  it('writes nothing until another item is deleted', async () => {
    await deleteItem(library, await seedItem(library));
    await compactIndexes(library.database);
    const runTransaction = jest.spyOn(library.database, 'runTransaction');

    await compactIndexes(library.database);

    expect(runTransaction).not.toHaveBeenCalled();
  });
});
