import { clearChatThread } from '@/lib/chat/chat-messages';
import { deleteItem } from '@/lib/items/delete-item';
import { createLabel } from '@/lib/labels/edit-labels';
import { EMPTY_WORK_PROFILE, saveWorkProfile } from '@/lib/profile/work-profile';

import {
  createTestLibrary,
  runQueuedJobs,
  type TestLibrary,
} from '../../../test/create-test-library';
import { exportBytes, restoreBytes } from '../../../test/export-and-restore';
import { readLibraryState } from '../../../test/library-state';
import { seedAnswer } from '../../../test/seed-answer';
import { editItem, seedItem } from '../../../test/seed-item';
import { createDevicePair, DAY_MS, readSyncedContent } from '../../../test/sync-device';

it('sends everything that was restored to the other device', async () => {
  const source = await createTestLibrary();
  const itemId = await seedItem(source, { pageTexts: ['Agenda'], tagNames: ['q3'] });
  await runQueuedJobs(source);
  await createLabel(source, 'category', 'Training');
  await saveWorkProfile(source, { ...EMPTY_WORK_PROFILE, role: 'Buyer' });
  await seedAnswer(source, 'Answer', [itemId]);
  const { deviceA, deviceB, syncBoth } = await createDevicePair();

  await restoreBytes(deviceA.library, await exportBytes(source));
  await syncBoth();

  expect(await readSyncedContent(deviceB.library)).toEqual(await readSyncedContent(source));
});

it('keeps a restored item and its image, although its deletion has synced', async () => {
  const { deviceA, deviceB, syncBoth } = await createDevicePair();
  const itemId = await seedItem(deviceA.library, { body: 'Agenda', pageTexts: ['Agenda'] });
  const archive = await exportBytes(deviceA.library);
  await syncBoth();
  await deleteItem(deviceA.library, itemId);
  await syncBoth();

  await restoreBytes(deviceA.library, archive);
  await syncBoth();

  expect(await deviceB.readItems()).toMatchObject([{ body: 'Agenda' }]);
  expect(await deviceB.library.fileStore.listFiles('media')).toHaveLength(1);
});

it('keeps a restored chat, although its deletion has synced', async () => {
  const { deviceA, deviceB, syncBoth } = await createDevicePair();
  await seedAnswer(deviceA.library, 'Answer', [await seedItem(deviceA.library)]);
  const archive = await exportBytes(deviceA.library);
  await syncBoth();
  deviceA.clock.currentTime += DAY_MS;
  await clearChatThread(deviceA.library);
  await syncBoth();

  await restoreBytes(deviceA.library, archive);
  await syncBoth();

  expect((await readSyncedContent(deviceB.library)).messages).toMatchObject([{ text: 'Answer' }]);
});

it('does not let an old export replace newer text that has yet to arrive', async () => {
  const { deviceA, deviceB, syncBoth } = await createDevicePair();
  const itemId = await seedItem(deviceA.library, { body: 'First' });
  const archive = await exportBytes(deviceA.library);
  deviceA.clock.currentTime += DAY_MS;
  await editItem(deviceA.library, itemId, { body: 'Second' });
  deviceB.clock.currentTime += 2 * DAY_MS;

  await restoreBytes(deviceB.library, archive);
  await syncBoth();

  expect((await deviceB.readItems()).find(({ id }) => id === itemId)?.body).toBe('Second');
});

it('makes one item when two devices restore the same export', async () => {
  const source = await createTestLibrary();
  await seedItem(source);
  const archive = await exportBytes(source);
  const { deviceA, deviceB, syncBoth } = await createDevicePair();

  await restoreBytes(deviceA.library, archive);
  await restoreBytes(deviceB.library, archive);
  await syncBoth();

  expect(await deviceA.readItems()).toHaveLength(1);
});

describe.each<[string, (library: TestLibrary, itemId: string) => Promise<unknown>, string[]]>([
  ['unchanged', async () => {}, ['First']],
  [
    'edited',
    (library, itemId) => editItem(library, itemId, { body: 'Second' }),
    ['First', 'Second'],
  ],
  ['deleted', deleteItem, ['First']],
])(
  'an empty phone that restores and then syncs an item %s since',
  (_name, change, expectedBodies) => {
    async function restoreAndSync() {
      const { deviceA, deviceB, syncBoth } = await createDevicePair();
      const itemId = await seedItem(deviceA.library, { body: 'First', pageTexts: ['Page'] });
      const archive = await exportBytes(deviceA.library);
      await deviceA.sync();
      deviceA.clock.currentTime += DAY_MS;
      await change(deviceA.library, itemId);
      await deviceA.sync();
      await restoreBytes(deviceB.library, archive);
      await syncBoth();
      return { deviceA, deviceB, archive };
    }

    it.each(['deviceA', 'deviceB'] as const)('gives %s each text once', async (deviceName) => {
      const device = (await restoreAndSync())[deviceName];

      const bodies = (await device.readItems()).map((item) => item.body);
      expect(bodies.sort()).toEqual(expectedBodies);
    });

    it('changes nothing in a second restore', async () => {
      const { deviceB, archive } = await restoreAndSync();
      const expectedState = await readLibraryState(deviceB.library);

      await restoreBytes(deviceB.library, archive);

      expect(await readLibraryState(deviceB.library)).toEqual(expectedState);
    });
  },
);
