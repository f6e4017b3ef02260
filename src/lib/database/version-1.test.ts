import Sqlite from 'better-sqlite3';
import { readFileSync } from 'node:fs';

import { readThreadPage } from '@/lib/chat/read-thread';
import { listDrafts } from '@/lib/drafts/list-drafts';
import { readItemDetail } from '@/lib/items/item-detail';
import { listRecentItems } from '@/lib/items/list-items';
import { findLabelByName } from '@/lib/labels/label-rows';
import { readWorkProfile } from '@/lib/profile/work-profile';
import { searchItems } from '@/lib/search/search-items';

import { createTestLibrary } from '../../../test/create-test-library';
import { createSqliteDatabase } from '../../../test/fakes/sqlite-database';
import { editItem } from '../../../test/seed-item';

/** Written by the first release. It is never regenerated: later schemas must migrate it. */
const FIXTURE_PATH = require.resolve('../../../test/fixtures/database-v1.db');

let library;

beforeEach(async () => {
  const database = createSqliteDatabase(new Sqlite(readFileSync(FIXTURE_PATH)));
  library = await createTestLibrary({ database });
});

async function searchTitles(text, mode = 'keyword') {
  const { hits } = await searchItems(library, { text, mode, filters: {} }, 0);
  return hits.map((hit) => hit.item.title);
}

describe('a version 1 database', () => {
  it('keeps its items with their media, labels and AI results', async () => {
    const entries = await listRecentItems(library.database, 0);
    const items = await Promise.all(entries.map(({ id }) => readItemDetail(library.database, id)));

    expect(items).toMatchObject([
      {
        title: 'Expense policy',
        body: 'Hotels are reimbursed up to $180 a night.',
        isPinned: true,
        pages: [{ width: 1500 }, { ocrText: '予算会議は三階です' }],
        category: { name: 'Policies' },
        tags: [{ tag: { name: 'travel' }, isFromAI: false }],
        aiStatus: 'edited',
      },
      {
        title: 'Budget review',
        summary: 'A short summary from the model.',
        clips: [{ durationSec: 134 }],
        aiStatus: 'done',
      },
    ]);
  });

  it('keeps its drafts', async () => {
    expect(await listDrafts(library.database)).toMatchObject([
      { title: 'Fire drill', pageCount: 1 },
    ]);
  });

  it('keeps its work profile', async () => {
    expect(await readWorkProfile(library.database)).toMatchObject({ department: 'Purchasing' });
  });

  it('keeps its answers with their quotes', async () => {
    const [answer] = await readThreadPage(library.database, 0);
    expect(answer.citations).toMatchObject([{ quote: 'The budget review moved to Friday.' }]);
  });

  it.each([
    ['hotels', 'keyword'],
    ['予算', 'keyword'],
    ['hotels reimbursed', 'meaning'],
  ])('finds "%s" by %s', async (text, mode) => {
    expect((await searchTitles(text, mode))[0]).toBe('Expense policy');
  });

  it('loses an index entry that outlived its row', async () => {
    const connection = new Sqlite(readFileSync(FIXTURE_PATH));
    connection.exec(`
      INSERT INTO item_index (rowid, text) VALUES (99, '${'hotels '.repeat(150)}');
      UPDATE item_index SET summary = 'changed' WHERE rowid = 99;
      DELETE FROM item_index WHERE rowid = 99;
    `);

    library = await createTestLibrary({ database: createSqliteDatabase(connection) });

    expect(await searchTitles('hotels')).toEqual(['Expense policy']);
  });

  it('finds a label that has a curly apostrophe', async () => {
    const connection = new Sqlite(readFileSync(FIXTURE_PATH));
    connection.exec(`UPDATE tags SET name = 'o’clock', name_key = 'o’clock' WHERE name = 'travel'`);

    library = await createTestLibrary({ database: createSqliteDatabase(connection) });

    expect(await findLabelByName(library.database, 'tag', 'o’clock')).not.toBeNull();
  });

  it('accepts an edit', async () => {
    const [{ id }] = await listRecentItems(library.database, 0);
    await editItem(library, id, { body: 'Taxis need a receipt.' });
    expect(await searchTitles('taxis')).toEqual(['Expense policy']);
  });
});
