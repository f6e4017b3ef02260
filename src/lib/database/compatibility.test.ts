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

let library;

/** A fixture is never regenerated: later schemas must migrate it. `setupSql` runs before they do. */
async function openFixture(version, setupSql = '') {
  const filePath = require.resolve(`../../../test/fixtures/database-v${version}.db`);
  const connection = new Sqlite(readFileSync(filePath));
  connection.exec(setupSql);
  library = await createTestLibrary({ database: createSqliteDatabase(connection) });
}

async function searchTitles(text, mode = 'keyword') {
  const { hits } = await searchItems(library, { text, mode, filters: {} }, 0);
  return hits.map((hit) => hit.item.title);
}

describe.each([1, 2])('a version %i database', (version) => {
  beforeEach(() => openFixture(version));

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

  it('accepts an edit', async () => {
    const [{ id }] = await listRecentItems(library.database, 0);
    await editItem(library, id, { body: 'Taxis need a receipt.' });
    expect(await searchTitles('taxis')).toEqual(['Expense policy']);
  });
});

describe('the migration to version 2', () => {
  it('drops an index entry that outlived its row', async () => {
    await openFixture(
      1,
      `INSERT INTO item_index (rowid, text) VALUES (99, '${'hotels '.repeat(150)}');
       UPDATE item_index SET summary = 'changed' WHERE rowid = 99;
       DELETE FROM item_index WHERE rowid = 99;`,
    );

    expect(await searchTitles('hotels')).toEqual(['Expense policy']);
  });

  it('keeps a label with a curly apostrophe findable by its name', async () => {
    await openFixture(
      1,
      `UPDATE tags SET name = 'o’clock', name_key = 'o’clock' WHERE name = 'travel'`,
    );

    expect(await findLabelByName(library.database, 'tag', 'o’clock')).not.toBeNull();
  });
});
