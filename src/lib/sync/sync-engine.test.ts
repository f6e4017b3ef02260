import { clearChatThread } from '@/lib/chat/chat-messages';
import { deleteItem } from '@/lib/items/delete-item';
import { setItemPinned } from '@/lib/items/update-item';
import { EMPTY_WORK_PROFILE, saveWorkProfile } from '@/lib/profile/work-profile';

import { addNewerObject } from '../../../dev/sync/cloud-faults';
import { runQueuedJobs } from '../../../test/create-test-library';
import { seedAnswer } from '../../../test/seed-answer';
import { editItem, seedItem } from '../../../test/seed-item';
import { spyOnTransfers } from '../../../test/spy-on-transfers';
import {
  createDevicePair,
  DAY_MS,
  listObjectPaths,
  readSyncedContent,
  type SyncDevice,
} from '../../../test/sync-device';
import { openEnvelope } from './envelope';
import { SEGMENT_BYTE_COUNT } from './object-names';
import { parseRecoveryCode } from './recovery-code';

const COMPLETE_REPORT = {
  waitingCount: 0,
  hasMissingMedia: false,
  damagedCount: 0,
  newerCount: 0,
  isUploading: false,
};

async function decryptRecords({ services }: SyncDevice, recoveryCode: string) {
  const records = [];
  for (const name of await services.cloudStorage.listObjects()) {
    if (!name.includes('-r')) continue;
    const envelope = (await services.cloudStorage.readObject(name))!;
    const bytes = await openEnvelope(
      services.cipher,
      parseRecoveryCode(recoveryCode),
      name,
      envelope,
    );
    records.push(JSON.parse(new TextDecoder().decode(bytes)));
  }
  return records;
}

describe('a sync', () => {
  it('copies items, media, labels, pins, chat and the profile', async () => {
    const { deviceA, deviceB, syncBoth } = await createDevicePair();
    const itemId = await seedItem(deviceA.library, {
      pageTexts: ['One', 'Two'],
      clipDurationsSec: [4],
    });
    await runQueuedJobs(deviceA.library);
    await setItemPinned(deviceA.library, itemId, true);
    await seedAnswer(deviceA.library, 'The drill is on Friday.');
    await saveWorkProfile(deviceA.library, { ...EMPTY_WORK_PROFILE, role: 'Buyer' });
    const expectedContent = await readSyncedContent(deviceA.library);

    await syncBoth();

    expect(await readSyncedContent(deviceB.library)).toEqual(expectedContent);
    expect(deviceB.library.fileStore.files).toEqual(deviceA.library.fileStore.files);
  });

  it('keeps the dates of items on a new device', async () => {
    const { deviceA, deviceB, syncBoth } = await createDevicePair();
    const dates = [Date.UTC(2027, 2, 3), Date.UTC(2027, 2, 9)];
    for (const date of dates) {
      deviceA.clock.currentTime = date;
      await seedItem(deviceA.library);
    }

    await syncBoth();

    const storedDates = (await deviceB.readItems()).map((item) => [item.createdAt, item.updatedAt]);
    expect(storedDates.sort()).toEqual(dates.map((date) => [date, date]));
  });

  it('transfers nothing when nothing has changed, also after indexing what arrived', async () => {
    const { deviceA, deviceB } = await createDevicePair();
    await seedItem(deviceA.library, { pageTexts: ['One'] });
    await runQueuedJobs(deviceA.library);
    await deviceA.sync();
    await deviceB.sync();
    await runQueuedJobs(deviceB.library);
    const { read, write } = spyOnTransfers(deviceB);

    await deviceB.sync();

    expect([read.mock.calls, write.mock.calls]).toEqual([[], []]);
  });

  it('moves one record and no media for one edit, and removes the old record', async () => {
    const { cloud, deviceA, deviceB, syncBoth } = await createDevicePair();
    const itemIds = [];
    for (let count = 0; count < 20; count += 1) {
      itemIds.push(await seedItem(deviceA.library, { pageTexts: ['Page'] }));
    }
    await syncBoth();
    const objectCount = cloud.size;
    const [transfersA, transfersB] = [spyOnTransfers(deviceA), spyOnTransfers(deviceB)];

    await editItem(deviceA.library, itemIds[7]!, { body: 'Edited' });
    await syncBoth();

    expect(transfersA.write).toHaveBeenCalledTimes(1);
    expect(transfersB.read.mock.calls).toEqual([[transfersA.write.mock.calls[0]![0]]]);
    expect(cloud.size).toBe(objectCount);
  });

  it('splits a large record into segments, also within a character', async () => {
    const { deviceA, deviceB, cloud } = await createDevicePair();
    const text = '語'.repeat(SEGMENT_BYTE_COUNT * 0.75);
    await seedAnswer(deviceA.library, text);

    await deviceA.sync();
    await deviceB.sync();

    expect(listObjectPaths(cloud, 'r')).toHaveLength(3);
    expect((await readSyncedContent(deviceB.library)).messages[0]?.text === text).toBe(true);
  });

  it('does not wait for a pin whose item was never uploaded', async () => {
    const { deviceA, deviceB } = await createDevicePair();
    const itemId = await seedItem(deviceA.library, { pageTexts: ['Page'] });
    await setItemPinned(deviceA.library, itemId, true);
    jest.spyOn(deviceA.library.fileStore, 'readBytes').mockRejectedValue(new Error('Read failed'));
    await expect(deviceA.sync()).rejects.toThrow('Read failed');

    expect(await deviceB.sync()).toEqual(COMPLETE_REPORT);
  });

  it('deletes nothing on the device when the listing omits its objects', async () => {
    const { cloud, deviceA, deviceB, syncBoth } = await createDevicePair();
    await seedItem(deviceA.library, { pageTexts: ['Page'] });
    await syncBoth();
    for (const path of [...listObjectPaths(cloud, 'r'), ...listObjectPaths(cloud, 'm')])
      cloud.delete(path);

    await deviceB.sync();

    expect(await deviceB.readItems()).toHaveLength(1);
    expect([listObjectPaths(cloud, 'r').length, listObjectPaths(cloud, 'm').length]).toEqual([
      1, 1,
    ]);
  });
});

describe('a cloud that has yet to upload an edit', () => {
  async function syncEdit() {
    const { cloud, deviceA } = await createDevicePair();
    const itemId = await seedItem(deviceA.library);
    await deviceA.sync();
    const [oldPath] = listObjectPaths(cloud, 'r');
    await editItem(deviceA.library, itemId, { body: 'Edited' });
    deviceA.services.cloudStorage.condition = 'uploading';
    return { deviceA, report: await deviceA.sync(), hasOldRecord: () => cloud.has(oldPath!) };
  }

  it('is reported', async () => {
    expect((await syncEdit()).report.isUploading).toBe(true);
  });

  it('keeps the old record, also through a sync that writes nothing', async () => {
    const { deviceA, hasOldRecord } = await syncEdit();

    await deviceA.sync();

    expect(hasOldRecord()).toBe(true);
  });

  it('has the old record deleted after the upload', async () => {
    const { deviceA, hasOldRecord } = await syncEdit();
    deviceA.services.cloudStorage.condition = 'online';

    await deviceA.sync();

    expect(hasOldRecord()).toBe(false);
  });
});

describe('deleted content', () => {
  it('leaves only tombstones in the cloud', async () => {
    const { cloud, deviceA, deviceB, recoveryCode, syncBoth } = await createDevicePair();
    const itemId = await seedItem(deviceA.library, { pageTexts: ['Page'], categoryName: '' });
    await runQueuedJobs(deviceA.library);
    await setItemPinned(deviceA.library, itemId, true);
    await seedAnswer(deviceA.library, 'The drill is on Friday.');
    await syncBoth();

    await deleteItem(deviceB.library, itemId);
    await clearChatThread(deviceB.library);
    await syncBoth();

    const records = await decryptRecords(deviceA, recoveryCode);
    expect(records.map((record) => record.data.value)).toEqual([null, null, null, null]);
    expect(listObjectPaths(cloud, 'm')).toEqual([]);
    expect(deviceA.library.fileStore.files.size).toBe(0);
  });

  it.each([
    [29, Date.UTC(2027, 2, 10)],
    [31, 0],
  ])('has a tombstone whose time after %i days is %i', async (dayCount, updatedAt) => {
    const { deviceA, recoveryCode } = await createDevicePair();
    const id = await seedItem(deviceA.library);
    await deviceA.sync();
    await deleteItem(deviceA.library, id);
    await deviceA.sync();

    deviceA.clock.currentTime += dayCount * DAY_MS;
    await deviceA.sync();

    expect(await decryptRecords(deviceA, recoveryCode)).toMatchObject([
      { id, version: { updatedAt } },
    ]);
  });

  it('frees its media in a full cloud', async () => {
    const { cloud, deviceA } = await createDevicePair();
    const itemId = await seedItem(deviceA.library, { pageTexts: ['Page'] });
    await deviceA.sync();
    deviceA.services.cloudStorage.condition = 'full';
    await deleteItem(deviceA.library, itemId);

    await expect(deviceA.sync()).rejects.toMatchObject({ code: 'cloudFull' });

    expect(listObjectPaths(cloud, 'm')).toEqual([]);
  });
});

describe.each(['r', 'm'] as const)('a damaged object of type %s', (type) => {
  async function createPairWithDamage() {
    const pair = await createDevicePair();
    await seedItem(pair.deviceA.library, { pageTexts: ['One'] });
    await seedItem(pair.deviceA.library, { pageTexts: ['Two'] });
    await pair.deviceA.sync();
    pair.cloud.get(listObjectPaths(pair.cloud, type)[0]!)!.fill(0, 20);
    return pair;
  }

  it('is skipped and reported', async () => {
    const { deviceB } = await createPairWithDamage();

    expect(await deviceB.sync()).toMatchObject({ damagedCount: 1 });
    expect(await deviceB.readItems()).toHaveLength(1);
  });

  it('is uploaded again by its device once it has been removed', async () => {
    const { deviceA, deviceB } = await createPairWithDamage();
    await deviceB.sync();

    await deviceB.engine.deleteDamagedObjects();
    await deviceA.sync();

    expect(await deviceB.sync()).toEqual(COMPLETE_REPORT);
    expect(await deviceB.readItems()).toHaveLength(2);
  });
});

it('reports an object in a newer format and leaves it in the cloud', async () => {
  const { cloud, deviceA } = await createDevicePair();
  await addNewerObject(deviceA.services.cloudStorage);

  expect(await deviceA.sync()).toMatchObject({ newerCount: 1, damagedCount: 0 });
  await deviceA.engine.deleteDamagedObjects();

  expect(listObjectPaths(cloud, 'r')).toHaveLength(1);
});
