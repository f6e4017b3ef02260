import { deleteItem } from '@/lib/items/delete-item';
import { deleteOrphanFiles, TEMPORARY_DIRECTORY } from '@/lib/media/media-files';
import { CodedError } from '@/services/coded-error';

import { createTestLibrary } from '../../../test/create-test-library';
import { exportBytes, restoreBytes } from '../../../test/export-and-restore';
import { MemoryFileStore } from '../../../test/fakes/memory-file-store';
import { createSqliteDatabase } from '../../../test/fakes/sqlite-database';
import { readLibraryState } from '../../../test/library-state';
import { seedItem } from '../../../test/seed-item';
import { SimulatedProcess } from '../../../test/sync-simulation/simulated-process';

/** A library with an item of its own, and the export of an item that it has deleted. */
async function createLibraryWithExport() {
  const storage = { database: createSqliteDatabase(), fileStore: new MemoryFileStore() };
  const library = await createTestLibrary(storage);
  const itemId = await seedItem(library, { pageTexts: ['One', 'Two'], tagNames: ['q3'] });
  const archive = await exportBytes(library);
  await deleteItem(library, itemId);
  await seedItem(library, { pageTexts: ['Own'] });
  return { ...storage, library, archive, initialState: await readLibraryState(library) };
}

it('restores nothing or everything, whichever call the app is killed at', async () => {
  const { database, fileStore, library, archive, initialState } = await createLibraryWithExport();

  let state = initialState;
  let killCount = 0;
  for (; state.userData.items.length === 1; killCount += 1) {
    expect(state).toEqual(initialState);
    const appProcess = new SimulatedProcess();
    const killedLibrary = await createTestLibrary({
      database: appProcess.attachService(database),
      fileStore: appProcess.attachService(fileStore),
    });
    await appProcess.runUntilKilled(killCount, () => restoreBytes(killedLibrary, archive));

    // SQLite rolls back the open transaction, and the next launch removes stray files.
    await database.execute('ROLLBACK').catch(() => undefined);
    await fileStore.deleteDirectory(TEMPORARY_DIRECTORY);
    await deleteOrphanFiles(library);
    state = await readLibraryState(library);
  }

  expect(killCount).toBeGreaterThan(50);
  expect(Object.keys(state.userData.media)).toHaveLength(3);
  expect(await restoreBytes(library, archive)).toEqual({ added: 0, conflict: 0, existing: 1 });
});

describe('a disk that fills during a restore changes nothing', () => {
  it.each(['appendBytes', 'moveFile'] as const)('at the second %s', async (methodName) => {
    const { fileStore, library, archive, initialState } = await createLibraryWithExport();
    jest
      .spyOn(fileStore, methodName)
      .mockImplementationOnce(MemoryFileStore.prototype[methodName].bind(fileStore))
      .mockRejectedValueOnce(new CodedError('diskFull', 'No space is left'));

    await expect(restoreBytes(library, archive)).rejects.toMatchObject({ code: 'diskFull' });
    expect(await readLibraryState(library)).toEqual(initialState);
  });

  it('when SQLite cannot grow', async () => {
    const { library, initialState } = await createLibraryWithExport();
    const source = await createTestLibrary();
    await seedItem(source, { body: 'word '.repeat(20_000), pageTexts: ['Page'] });
    const archive = await exportBytes(source);
    await library.database.execute('PRAGMA max_page_count = 1');

    await expect(restoreBytes(library, archive)).rejects.toMatchObject({ code: 'diskFull' });
    expect(await readLibraryState(library)).toEqual(initialState);
  });
});

it('leaves no file when the disk fills during an export', async () => {
  const { fileStore, library, initialState } = await createLibraryWithExport();
  jest.spyOn(fileStore, 'moveFile').mockRejectedValue(new CodedError('diskFull', 'No space'));

  await expect(exportBytes(library)).rejects.toMatchObject({ code: 'diskFull' });
  expect(await readLibraryState(library)).toEqual(initialState);
});
