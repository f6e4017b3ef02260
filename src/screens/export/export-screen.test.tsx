import { screen } from '@testing-library/react-native';

import { SHARED_FILE_LIFETIME_MS } from '@/lib/share/temporary-directory';
import { createAppRuntime } from '@/store/create-store';
import { selectIsOnlyCopy } from '@/store/transfer-api';

import { advanceTime } from '../../../test/advance-time';
import { createTestServices } from '../../../test/create-test-services';
import { listTemporaryPaths } from '../../../test/library-state';
import { renderInStack } from '../../../test/render-in-stack';
import { seedItem } from '../../../test/seed-item';
import { ExportScreen } from './export-screen';

async function renderExportScreen() {
  const services = createTestServices();
  const runtime = await createAppRuntime(services);
  await seedItem(runtime.dependencies.library, { source: 'scan', pageTexts: ['Receipts'] });
  const { pressButton } = await renderInStack(runtime, ExportScreen);
  return {
    ...services,
    pressButton,
    async pressButtons(...names: string[]) {
      for (const name of names) await pressButton(name);
    },
    isOnlyCopy: () => selectIsOnlyCopy(runtime.store.getState()),
  };
}

it('says that the file is not encrypted before it starts', async () => {
  await renderExportScreen();

  expect(screen.getByText('The file is not encrypted')).toBeOnTheScreen();
});

it('records an export that was saved to a folder', async () => {
  const { pressButtons, isOnlyCopy } = await renderExportScreen();

  await pressButtons('Create export', 'Save to a folder');

  expect(isOnlyCopy()).toBe(false);
});

it.each(['cancels', 'fails'] as const)('records no export when saving %s', async (outcome) => {
  const { pressButtons, isOnlyCopy, shareService } = await renderExportScreen();
  shareService.saveOutcome = outcome;

  await pressButtons('Create export', 'Save to a folder');

  expect(isOnlyCopy()).toBe(true);
});

it('records no export when the share sheet sent nothing', async () => {
  const { pressButtons, isOnlyCopy } = await renderExportScreen();

  await pressButtons('Create export', 'Send to another app', 'Not yet');

  expect(isOnlyCopy()).toBe(true);
});

it('deletes an unsaved file when the user confirms leaving', async () => {
  const { pressButtons, fileStore } = await renderExportScreen();

  await pressButtons('Create export', 'Back', 'Leave');

  expect(listTemporaryPaths(fileStore)).toEqual([]);
});

it('keeps a shared file for the receiving app after the screen has closed', async () => {
  const { pressButtons, fileStore } = await renderExportScreen();

  await pressButtons('Create export', 'Send to another app', "Yes, it's saved", 'Done');

  expect(listTemporaryPaths(fileStore)).toHaveLength(1);
  await advanceTime(SHARED_FILE_LIFETIME_MS);
  expect(listTemporaryPaths(fileStore)).toEqual([]);
});

it('says how much space a full phone needs', async () => {
  const { pressButtons, fileStore } = await renderExportScreen();
  fileStore.freeBytes = 5_000_000;

  await pressButtons('Create export');

  expect(screen.getByText(/needs about 15 MB more free storage/)).toBeOnTheScreen();
});

it('returns to the start without an error on Cancel', async () => {
  const { pressButtons, fileStore } = await renderExportScreen();
  jest
    .spyOn(fileStore, 'getFreeBytes')
    .mockImplementation(() => new Promise((resolve) => setTimeout(() => resolve(1e9), 5_000)));

  await pressButtons('Create export', 'Cancel');
  await advanceTime(5_000);

  expect(screen.getByRole('button', { name: 'Create export' })).toBeOnTheScreen();
  expect(screen.queryByText("The export wasn't created")).not.toBeOnTheScreen();
});

it('finishes the export after a double tap, whose second tap lands on Cancel', async () => {
  const { pressButton, fileStore } = await renderExportScreen();
  jest
    .spyOn(fileStore, 'getFreeBytes')
    .mockImplementation(() => new Promise((resolve) => setTimeout(() => resolve(1e9), 1_000)));
  await pressButton('Create export', 150);

  await pressButton('Cancel', 5_000);

  expect(screen.getByText('Your export is ready')).toBeOnTheScreen();
});
