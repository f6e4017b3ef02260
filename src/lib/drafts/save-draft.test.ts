import { deleteItemRows, eraseDeletedContent } from '@/lib/items/delete-item';
import { readItemDetail } from '@/lib/items/item-detail';
import { countItems, listRecentItems } from '@/lib/items/list-items';
import { readItemContent } from '@/lib/items/read-item';
import { writeItemContent } from '@/lib/items/write-item';

import { createTestLibrary, runQueuedJobs } from '../../../test/create-test-library';
import { editItem, saveStoredDraft, seedDraft, seedItem } from '../../../test/seed-item';
import { readDraft } from './draft-rows';
import { discardDraft, openEditDraft, updateDraftFields } from './edit-drafts';
import { deleteEmptyDrafts, listDrafts } from './list-drafts';

let library;

beforeEach(async () => {
  library = await createTestLibrary();
});

function readItem(itemId) {
  return readItemDetail(library.database, itemId);
}

/** Changes the item as sync does, while an edit of it is open. */
async function applyRemoteChange(itemId, changes) {
  const content = { ...(await readItemContent(library.database, itemId)), ...changes };
  await library.database.runTransaction((transaction) => writeItemContent(transaction, content, 1));
}

describe('a new item', () => {
  it.each([
    ['itemEmpty', { body: ' \n\u200B' }],
    ['titleTooLong', { body: 'Text', title: 'x'.repeat(121) }],
    ['summaryTooLong', { body: 'Text', summary: 'x'.repeat(401) }],
    ['bodyTooLong', { body: 'x'.repeat(1_000_001) }],
    ['tooManyPages', { pageTexts: Array(101).fill('') }],
  ])('is refused with %s, and its draft is kept', async (code, seed) => {
    const draftId = await seedDraft(library, seed);
    await expect(saveStoredDraft(library, draftId)).rejects.toMatchObject({ code });
    expect(await readDraft(library.database, draftId)).not.toBeNull();
  });

  it('saves whole at the limits', async () => {
    const seed = {
      title: '😀'.repeat(120),
      body: 'Ten chars '.repeat(100_000),
      pageTexts: Array(100).fill('Page'),
    };
    const { title, body, pages } = await readItem(await seedItem(library, seed));
    expect([title, body.length, pages.length]).toEqual([seed.title, 1_000_000, 100]);
  });

  it('saves audio that has no transcript', async () => {
    const item = await readItem(
      await seedItem(library, { body: '', source: 'voice', clipDurationsSec: [300] }),
    );
    expect(item.clips).toMatchObject([{ durationSec: 300 }]);
  });

  it('takes the fallback title when it has no words', async () => {
    expect((await readItem(await seedItem(library, { body: '', pageTexts: [''] }))).title).toBe(
      'Untitled item',
    );
  });

  it('takes a title from its body when the typed one is invisible', async () => {
    const itemId = await seedItem(library, { title: '\u200B\u200E', body: 'Fire drill' });
    expect((await readItem(itemId)).title).toBe('Fire drill');
  });

  it('has no null character in its chunks', async () => {
    await seedItem(library, { body: 'Fire\0drill' });
    expect(await library.database.query('SELECT text FROM chunks')).toEqual([
      { text: 'Fire drill' },
    ]);
  });

  it('is saved once when it is saved twice at the same time', async () => {
    const draftId = await seedDraft(library, { body: 'Text' });
    await Promise.allSettled([
      saveStoredDraft(library, draftId),
      saveStoredDraft(library, draftId),
    ]);
    expect(await countItems(library.database)).toBe(1);
  });
});

describe('an edit', () => {
  it('keeps an AI result that arrived while it was open', async () => {
    const itemId = await seedItem(library);
    const draftId = await openEditDraft(library, itemId);
    await runQueuedJobs(library);
    await saveStoredDraft(library, draftId, { title: 'New title' });
    expect((await readItem(itemId)).category.name).toBe('Meetings');
  });

  it('keeps a change to another field that arrived while it was open', async () => {
    const itemId = await seedItem(library);
    const draftId = await openEditDraft(library, itemId);
    await applyRemoteChange(itemId, { body: 'Remote body' });
    await saveStoredDraft(library, draftId, { title: 'Local title' });
    expect(await listRecentItems(library.database, 0)).toMatchObject([
      { title: 'Local title', preview: 'Remote body' },
    ]);
  });

  it('keeps the other text as a conflict copy when both changed the body', async () => {
    const itemId = await seedItem(library);
    const draftId = await openEditDraft(library, itemId);
    await applyRemoteChange(itemId, { body: 'Remote body' });
    await saveStoredDraft(library, draftId, { body: 'Local body' });

    const entries = await listRecentItems(library.database, 0);
    expect(
      Object.fromEntries(entries.map((entry) => [entry.preview, entry.isConflictCopy])),
    ).toEqual({ 'Local body': false, 'Remote body': true });
  });

  it('saves a new item with the pages when its item was deleted', async () => {
    const itemId = await seedItem(library, { pageTexts: ['Page'] });
    const draftId = await openEditDraft(library, itemId);
    await eraseDeletedContent(
      library,
      await library.database.runTransaction((transaction) =>
        deleteItemRows(transaction, itemId, 1),
      ),
    );

    const item = await readItem(await saveStoredDraft(library, draftId, { body: 'Edited' }));

    expect(item.id).not.toBe(itemId);
    expect(library.fileStore.files.has(item.pages[0].imagePath)).toBe(true);
  });

  it('raises updatedAt when the clock has been set back', async () => {
    const itemId = await seedItem(library);
    const { updatedAt } = await readItem(itemId);
    await editItem({ ...library, getCurrentTime: () => 1 }, itemId, { body: 'Edited' });
    expect((await readItem(itemId)).updatedAt).toBe(updatedAt + 1);
  });

  it('reopens its unsaved changes', async () => {
    const itemId = await seedItem(library);
    await updateDraftFields(library, await openEditDraft(library, itemId), { body: 'Unsaved' });
    const draft = await readDraft(library.database, await openEditDraft(library, itemId));
    expect(draft.fields.body).toBe('Unsaved');
  });

  it('leaves the files of its item when it is discarded', async () => {
    const itemId = await seedItem(library, { pageTexts: ['Page'] });
    await discardDraft(library, await openEditDraft(library, itemId));
    expect(library.fileStore.files.size).toBe(1);
  });
});

describe('drafts', () => {
  it('are listed only when they hold something', async () => {
    await seedDraft(library);
    await openEditDraft(library, await seedItem(library, { pageTexts: ['Page'] }));
    const draftId = await seedDraft(library, { pageTexts: [''] });
    expect(await listDrafts(library.database)).toMatchObject([{ id: draftId }]);
  });

  it('survive the removal of empty drafts when they hold only a photo', async () => {
    await seedDraft(library);
    const draftId = await seedDraft(library, { pageTexts: [''] });
    await deleteEmptyDrafts(library.database);
    expect(await library.database.query('SELECT id FROM drafts')).toEqual([{ id: draftId }]);
  });

  it('take their files with them when they are discarded', async () => {
    await discardDraft(
      library,
      await seedDraft(library, { pageTexts: ['Page'], clipDurationsSec: [5] }),
    );
    expect(library.fileStore.files.size).toBe(0);
  });
});
