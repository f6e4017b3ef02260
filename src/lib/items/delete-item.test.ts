import Sqlite from 'better-sqlite3';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { answerQuestion } from '@/lib/ask/answer-question';
import { openEditDraft, updateDraftFields } from '@/lib/drafts/edit-drafts';

import { createTestLibrary, runQueuedJobs } from '../../../test/create-test-library';
import { createSqliteDatabase } from '../../../test/fakes/sqlite-database';
import { editItem, seedItem } from '../../../test/seed-item';
import { deleteItem, isItemDeleted, purgeExpiredTombstones } from './delete-item';

const DAY_MS = 86_400_000;

describe('the bytes of the database', () => {
  const WORDS = [
    'zanzibar',
    'quokka',
    'xylophon',
    'vermouth',
    'juggernaut',
    'kumquat',
    'obelisk',
    'wombat',
  ];
  let directory;

  beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), 'sheaf-delete-'));
  });
  afterEach(() => rmSync(directory, { recursive: true }));

  function findStoredWords() {
    const text = readdirSync(directory)
      .map((name) => readFileSync(join(directory, name), 'latin1'))
      .join()
      .toLowerCase();
    return WORDS.filter((word) => text.includes(word));
  }

  it('hold no word of an item that was edited, organised, cited and deleted', async () => {
    const library = await createTestLibrary({
      database: createSqliteDatabase(new Sqlite(join(directory, 'library.db'))),
    });
    await seedItem(library, { body: 'An item that stays.' });
    await runQueuedJobs(library);
    library.localAI.organise = async () =>
      JSON.stringify({ summary: 'About juggernaut.', category: 'Meetings', tags: ['kumquat'] });
    library.localAI.answerQuestion = async () =>
      JSON.stringify({ found: true, answer: 'It is noted.', sources: [1] });
    const itemId = await seedItem(library, {
      title: 'Zanzibar',
      body: 'First obelisk.',
      pageTexts: ['Xylophon page'],
    });
    await editItem(library, itemId, {
      body: `The budget has a quokka. ${'Vermouth filler text. '.repeat(500)}`,
    });
    await runQueuedJobs(library);
    expect(await answerQuestion(library, { question: 'What is the budget?' })).toBe('answered');
    await updateDraftFields(library, await openEditDraft(library, itemId), { title: 'Wombat' });
    expect(findStoredWords()).toEqual(WORDS);

    await deleteItem(library, itemId);

    expect(findStoredWords()).toEqual([]);
    await library.database.close();
  });
});

it('deletes the pages and audio of the item', async () => {
  const library = await createTestLibrary();
  await deleteItem(
    library,
    await seedItem(library, { pageTexts: ['Page'], clipDurationsSec: [5] }),
  );
  expect(library.fileStore.files.size).toBe(0);
});

describe('a tombstone', () => {
  async function purgeAfterDays(dayCount) {
    let currentTime = Date.UTC(2027, 0, 1);
    const library = await createTestLibrary({ getCurrentTime: () => currentTime });
    const itemId = await seedItem(library);
    await deleteItem(library, itemId);
    currentTime += dayCount * DAY_MS;
    await purgeExpiredTombstones(library);
    return { database: library.database, itemId };
  }

  it.each([
    [30, 1],
    [31, 0],
  ])('after %i days has %i rows', async (dayCount, expectedRowCount) => {
    const { database } = await purgeAfterDays(dayCount);
    expect(await database.query('SELECT * FROM tombstones')).toHaveLength(expectedRowCount);
  });

  it('leaves its id known as deleted when it is purged', async () => {
    const { database, itemId } = await purgeAfterDays(31);
    expect(await isItemDeleted(database, itemId)).toBe(true);
  });
});
