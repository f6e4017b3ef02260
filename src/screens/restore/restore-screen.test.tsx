import { screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';

import { createAppRuntime } from '@/store/create-store';
import { selectIsOnlyCopy } from '@/store/transfer-api';

import { createTestLibrary } from '../../../test/create-test-library';
import { createTestServices } from '../../../test/create-test-services';
import { editZipJson } from '../../../test/edit-zip';
import { exportBytes } from '../../../test/export-and-restore';
import { listItems, listTemporaryPaths } from '../../../test/library-state';
import { renderInStack } from '../../../test/render-in-stack';
import { seedItem } from '../../../test/seed-item';
import { RestoreScreen } from './restore-screen';

async function createExport() {
  const source = await createTestLibrary();
  await seedItem(source, { source: 'scan', pageTexts: ['Receipts'] });
  return exportBytes(source);
}

async function renderAndChooseFile(bytes: Uint8Array) {
  const services = createTestServices();
  services.archivePicker.pickedBytes = bytes;
  const runtime = await createAppRuntime(services);
  const { pressButton } = await renderInStack(runtime, RestoreScreen);
  await pressButton('Choose a file');
  return {
    pressButton,
    store: runtime.store,
    fileStore: services.fileStore,
    archivePicker: services.archivePicker,
    library: runtime.dependencies.library,
  };
}

it('shows what the file holds before it adds anything', async () => {
  const { library } = await renderAndChooseFile(await createExport());

  expect(screen.getByText('Scan')).toBeOnTheScreen();
  expect(await listItems(library)).toEqual([]);
});

it('deletes its copy of the file when the user leaves the preview', async () => {
  const { pressButton, fileStore } = await renderAndChooseFile(await createExport());

  await pressButton('Back');

  expect(listTemporaryPaths(fileStore)).toEqual([]);
});

it('stops calling an empty phone the only copy once it is restored from a file', async () => {
  const { pressButton, store } = await renderAndChooseFile(await createExport());

  await pressButton('Restore');

  expect(selectIsOnlyCopy(store.getState())).toBe(false);
});

it('still calls the phone the only copy when it has items of its own', async () => {
  const { pressButton, store, library } = await renderAndChooseFile(await createExport());
  await seedItem(library);

  await pressButton('Restore');

  expect(selectIsOnlyCopy(store.getState())).toBe(true);
});

it('does not call the restore complete after one part of three', async () => {
  const part = editZipJson(await createExport(), 'manifest.json', { partNumber: 2, partCount: 3 });
  const { pressButton } = await renderAndChooseFile(part);

  await pressButton('Restore');

  expect(screen.getByRole('heading', { name: 'Part 2 of 3 restored' })).toBeOnTheScreen();
});

it('names the cause of a refusal', async () => {
  await renderAndChooseFile(strToU8('Some notes'));

  expect(screen.getByText("This isn't a Sheaf export")).toBeOnTheScreen();
});

it('names damage that is found only while restoring', async () => {
  const bytes = Buffer.from(await createExport());
  bytes.write('IMAGE', bytes.indexOf('image of'));
  const { pressButton } = await renderAndChooseFile(bytes);

  await pressButton('Restore');

  expect(screen.getByText('This file is damaged')).toBeOnTheScreen();
});

it('opens no file picker after a double tap on Cancel', async () => {
  const { pressButton, fileStore, archivePicker } = await renderAndChooseFile(await createExport());
  const pickArchive = jest.spyOn(archivePicker, 'pickArchive');
  jest
    .spyOn(fileStore, 'getFreeBytes')
    .mockImplementation(() => new Promise((resolve) => setTimeout(() => resolve(1e9), 600)));
  await pressButton('Restore', 500);
  await pressButton('Cancel', 150);

  await pressButton('Choose another file');

  expect(pickArchive).not.toHaveBeenCalled();
});

it('restores the same file once space has been freed', async () => {
  const { pressButton, fileStore } = await renderAndChooseFile(await createExport());
  fileStore.freeBytes = 0;
  await pressButton('Restore');
  expect(screen.getByText('Nothing was restored')).toBeOnTheScreen();

  fileStore.freeBytes = 1e9;
  await pressButton('Restore');

  expect(screen.getByText('Restore complete')).toBeOnTheScreen();
});
