import { listChatMessages } from '@/lib/chat/chat-messages';
import { deleteItem } from '@/lib/items/delete-item';
import { deleteLabel, renameLabel } from '@/lib/labels/edit-labels';
import { EMPTY_WORK_PROFILE, readWorkProfile, saveWorkProfile } from '@/lib/profile/work-profile';

import {
  createTestLibrary,
  runQueuedJobs,
  type TestLibrary,
} from '../../../test/create-test-library';
import { createRestoredLibrary, exportBytes, restoreBytes } from '../../../test/export-and-restore';
import { listItems, readLibraryState } from '../../../test/library-state';
import { seedAnswer } from '../../../test/seed-answer';
import { editItem, seedItem } from '../../../test/seed-item';

let currentTime: number;
let library: TestLibrary;
let itemId: string;
let archive: Uint8Array;

function advanceClock() {
  return (currentTime += 1_000);
}

async function listDetails(source: TestLibrary) {
  const details = (await listItems(source)).map(({ detail }) => detail);
  return details.sort((first, second) => second.updatedAt - first.updatedAt);
}

beforeEach(async () => {
  currentTime = Date.UTC(2027, 0, 1);
  library = await createTestLibrary({ getCurrentTime: advanceClock });
  itemId = await seedItem(library, { body: 'First', categoryName: 'Travel', pageTexts: ['Page'] });
  await runQueuedJobs(library);
  await seedAnswer(library, 'Answer', [itemId]);
  archive = await exportBytes(library);
});

it('changes nothing in the library that the export came from', async () => {
  const expectedState = await readLibraryState(library);

  const result = await restoreBytes(library, archive);

  expect(result).toEqual({ added: 0, conflict: 0, existing: 1 });
  expect(await readLibraryState(library)).toEqual(expectedState);
});

it('does not organise an item again when its AI result is current', async () => {
  const otherLibrary = await createRestoredLibrary(archive, advanceClock);

  expect(await otherLibrary.database.query('SELECT kind FROM jobs')).toEqual([{ kind: 'embed' }]);
});

it('brings back a page image that was lost here', async () => {
  const [imagePath] = await library.fileStore.listFiles('media');
  await library.fileStore.deleteFile(imagePath!);

  await restoreBytes(library, archive);

  expect(await library.fileStore.listFiles('media')).toEqual([imagePath]);
});

describe('an item that was deleted here', () => {
  beforeEach(() => deleteItem(library, itemId));

  it('returns under a new id, with its image', async () => {
    await restoreBytes(library, archive);

    const [item] = await listDetails(library);
    expect(item?.id).not.toBe(itemId);
    expect(await library.fileStore.listFiles('media')).toEqual([item?.pages[0]?.imagePath]);
  });

  it('returns under the same id on another phone', async () => {
    const otherLibrary = await createRestoredLibrary(archive, advanceClock);
    await deleteItem(otherLibrary, itemId);

    await restoreBytes(library, archive);
    await restoreBytes(otherLibrary, archive);

    expect((await listDetails(otherLibrary))[0]?.id).toBe((await listDetails(library))[0]?.id);
  });

  it('returns again after a second deletion', async () => {
    await restoreBytes(library, archive);
    await deleteItem(library, (await listDetails(library))[0]!.id);

    await restoreBytes(library, archive);

    expect(await listDetails(library)).toMatchObject([{ body: 'First' }]);
  });

  it('is cited under its new id by restored answers', async () => {
    await library.database.run('DELETE FROM chat_messages');

    await restoreBytes(library, archive);

    const [message] = await listChatMessages(library.database, 0);
    expect(message?.citations[0]?.itemId).toBe((await listDetails(library))[0]?.id);
  });

  it('brings back its category when that was deleted too', async () => {
    const [row] = await library.database.query<{ id: string }>(
      `SELECT id FROM categories WHERE name = 'Travel'`,
    );
    await deleteLabel(library, 'category', row!.id);

    await restoreBytes(library, archive);

    expect(await listDetails(library)).toMatchObject([{ category: { name: 'Travel' } }]);
  });
});

describe('an item whose text differs', () => {
  it('keeps a later edit here, and adds the exported text as a conflict copy', async () => {
    await editItem(library, itemId, { body: 'Second' });

    await restoreBytes(library, archive);

    expect(await listDetails(library)).toMatchObject([
      { id: itemId, body: 'Second', conflictOfId: null },
      { body: 'First', conflictOfId: itemId },
    ]);
  });

  it('takes a later edit from the export, and keeps the text here as a conflict copy', async () => {
    const otherLibrary = await createRestoredLibrary(archive, advanceClock);
    await editItem(library, itemId, { body: 'Second' });

    await restoreBytes(otherLibrary, await exportBytes(library));

    expect(await listDetails(otherLibrary)).toMatchObject([
      { id: itemId, body: 'Second', conflictOfId: null },
      { body: 'First', conflictOfId: itemId },
    ]);
  });

  it('keeps both summaries when the user wrote both', async () => {
    const otherLibrary = await createRestoredLibrary(archive, advanceClock);
    await editItem(otherLibrary, itemId, { summary: 'Written here' });
    await editItem(library, itemId, { summary: 'Written there' });

    await restoreBytes(otherLibrary, await exportBytes(library));

    expect((await listDetails(otherLibrary)).map((item) => item.summary)).toEqual([
      'Written there',
      'Written here',
    ]);
  });
});

it('adds tags that were set after the version here, without a conflict copy', async () => {
  const otherLibrary = await createRestoredLibrary(archive, advanceClock);
  await editItem(library, itemId, { tagNames: ['q3'] });

  await restoreBytes(otherLibrary, await exportBytes(library));

  expect(await listDetails(otherLibrary)).toMatchObject([{ tags: [{ tag: { name: 'q3' } }] }]);
});

it('keeps a category renamed as it is here', async () => {
  const [item] = await listDetails(library);
  await renameLabel(library, 'category', item!.category!.id, 'Trips');

  await restoreBytes(library, archive);

  expect(await listDetails(library)).toMatchObject([{ category: { name: 'Trips' } }]);
});

it('fills only the empty fields of the work profile', async () => {
  const otherLibrary = await createTestLibrary();
  await saveWorkProfile(otherLibrary, { ...EMPTY_WORK_PROFILE, role: 'Buyer' });
  await saveWorkProfile(library, { ...EMPTY_WORK_PROFILE, role: 'Lead', department: 'Finance' });

  await restoreBytes(otherLibrary, await exportBytes(library));

  expect(await readWorkProfile(otherLibrary.database)).toMatchObject({
    role: 'Buyer',
    department: 'Finance',
  });
});

it('needs no space for media that is here already', async () => {
  const [imagePath] = await library.fileStore.listFiles('media');
  await library.fileStore.writeBytes(imagePath!, new Uint8Array(1_000_000));
  const largeArchive = await exportBytes(library);
  jest
    .spyOn(library.fileStore, 'getFreeBytes')
    .mockResolvedValueOnce(30_000_000)
    .mockResolvedValueOnce(20_500_000);

  await expect(restoreBytes(library, largeArchive)).resolves.toMatchObject({ existing: 1 });
});

describe('an interrupted restore changes nothing', () => {
  it('when the file fits but its contents do not', async () => {
    const otherLibrary = await createTestLibrary();
    const expectedState = await readLibraryState(otherLibrary);
    jest
      .spyOn(otherLibrary.fileStore, 'getFreeBytes')
      .mockResolvedValueOnce(30_000_000)
      .mockResolvedValueOnce(20_000_000);

    await expect(restoreBytes(otherLibrary, archive)).rejects.toMatchObject({ code: 'diskFull' });
    expect(await readLibraryState(otherLibrary)).toEqual(expectedState);
  });

  it('when it is cancelled after the rows are written', async () => {
    const otherLibrary = await createTestLibrary();
    const expectedState = await readLibraryState(otherLibrary);
    const controller = new AbortController();
    const moveFile = otherLibrary.fileStore.moveFile.bind(otherLibrary.fileStore);
    jest
      .spyOn(otherLibrary.fileStore, 'moveFile')
      .mockImplementation((sourcePath, destinationPath) => {
        controller.abort();
        return moveFile(sourcePath, destinationPath);
      });

    const restoration = restoreBytes(otherLibrary, archive, { signal: controller.signal });

    await expect(restoration).rejects.toMatchObject({ code: 'cancelled' });
    expect(await readLibraryState(otherLibrary)).toEqual(expectedState);
  });
});
