import { createTestLibrary } from '../../../test/create-test-library';
import { seedDraft, seedItem } from '../../../test/seed-item';
import { deleteOrphanFiles, runWithReservedFiles } from './media-files';

const PATH = 'media/new.jpg';

let library;

beforeEach(async () => {
  library = await createTestLibrary();
});

it('removes only the files that no item or draft names', async () => {
  await seedItem(library, { pageTexts: ['Saved'], clipDurationsSec: [1] });
  await seedDraft(library, { pageTexts: ['Draft'], clipDurationsSec: [1] });
  const expectedPaths = [...library.fileStore.files.keys()];
  await library.fileStore.writeBytes(PATH, new Uint8Array(1));

  await deleteOrphanFiles(library);

  expect([...library.fileStore.files.keys()]).toEqual(expectedPaths);
});

it('keeps a reserved file whose row is not written yet', async () => {
  const size = await runWithReservedFiles(library, [PATH], async () => {
    await library.fileStore.writeBytes(PATH, new Uint8Array(1));
    await deleteOrphanFiles(library);
    return library.fileStore.getSize(PATH);
  });
  expect(size).toBe(1);
});

it('deletes a reserved file when writing its row fails', async () => {
  await runWithReservedFiles(library, [PATH], async () => {
    await library.fileStore.writeBytes(PATH, new Uint8Array(1));
    throw new Error('insert failed');
  }).catch(() => undefined);
  expect(library.fileStore.files.size).toBe(0);
});
