import { clearChatThread, writeChatMessage } from '@/lib/chat/chat-messages';
import { deleteItem } from '@/lib/items/delete-item';
import { setItemPinned } from '@/lib/items/update-item';
import { EMPTY_WORK_PROFILE, saveWorkProfile } from '@/lib/profile/work-profile';
import { CodedError } from '@/services/coded-error';

import { addNewerObject } from '../../../dev/sync/cloud-faults';
import { runQueuedJobs } from '../../../test/create-test-library';
import type { MemoryCloud } from '../../../test/fakes/sync-fakes';
import { editItem, seedItem } from '../../../test/seed-item';
import {
  createDevicePair,
  DAY_MS,
  readSyncedContent,
  type SyncDevice,
} from '../../../test/sync-device';
import { openEnvelope } from './envelope';
import { SEGMENT_BYTE_COUNT } from './object-names';
import { markRecordChanged } from './record-changes';
import { parseRecoveryCode } from './recovery-code';

const COMPLETE_REPORT = { waitingCount: 0, damagedCount: 0, newerCount: 0 };

function listPaths(cloud: MemoryCloud, type: 'r' | 'm'): string[] {
  return [...cloud.keys()].filter((path) => path.includes(`-${type}`));
}

function spyOnTransfers({ services: { cloudStorage } }: SyncDevice) {
  return {
    read: jest.spyOn(cloudStorage, 'readObject'),
    write: jest.spyOn(cloudStorage, 'writeObject'),
  };
}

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

function addChatMessage({ library }: SyncDevice, text: string): Promise<void> {
  const message = { id: 'question', text, isNotFound: false, scopeItemId: null, createdAt: 1 };
  return library.database.runTransaction(async (transaction) => {
    await writeChatMessage(transaction, { ...message, role: 'user', citations: [] });
    await markRecordChanged(transaction, 'chatMessage', message.id, 1);
  });
}

/** Saves an item whose audio fills three segments, and returns the audio's path and bytes. */
async function seedLongRecording(device: SyncDevice) {
  await seedItem(device.library, { clipDurationsSec: [600] });
  const path = (await device.readItems())[0]!.clips[0]!.filePath;
  const bytes = Buffer.alloc(2 * SEGMENT_BYTE_COUNT + 5, 'abcdefg');
  await device.library.fileStore.writeBytes(path, bytes);
  return { path, bytes };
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
    await addChatMessage(deviceA, 'When is the drill?');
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
    await addChatMessage(deviceA, text);

    await deviceA.sync();
    await deviceB.sync();

    expect(listPaths(cloud, 'r')).toHaveLength(3);
    expect((await readSyncedContent(deviceB.library)).messages[0]?.text === text).toBe(true);
  });

  it('deletes nothing on the device when the listing omits its objects', async () => {
    const { cloud, deviceA, deviceB, syncBoth } = await createDevicePair();
    await seedItem(deviceA.library, { pageTexts: ['Page'] });
    await syncBoth();
    for (const path of [...listPaths(cloud, 'r'), ...listPaths(cloud, 'm')]) cloud.delete(path);

    await deviceB.sync();

    expect(await deviceB.readItems()).toHaveLength(1);
    expect([listPaths(cloud, 'r').length, listPaths(cloud, 'm').length]).toEqual([1, 1]);
  });
});

describe('deleted content', () => {
  it('leaves only tombstones in the cloud', async () => {
    const { cloud, deviceA, deviceB, recoveryCode, syncBoth } = await createDevicePair();
    const itemId = await seedItem(deviceA.library, { pageTexts: ['Page'], categoryName: '' });
    await runQueuedJobs(deviceA.library);
    await setItemPinned(deviceA.library, itemId, true);
    await addChatMessage(deviceA, 'When is the drill?');
    await syncBoth();

    await deleteItem(deviceB.library, itemId);
    await clearChatThread(deviceB.library);
    await syncBoth();

    const records = await decryptRecords(deviceA, recoveryCode);
    expect(records.map((record) => record.data.value)).toEqual([null, null, null, null]);
    expect(listPaths(cloud, 'm')).toEqual([]);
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

    expect(listPaths(cloud, 'm')).toEqual([]);
  });
});

describe('media', () => {
  it('resumes an upload at the segment that failed', async () => {
    const { cloud, deviceA } = await createDevicePair();
    await seedLongRecording(deviceA);
    const { write } = spyOnTransfers(deviceA);
    write.mockImplementationOnce(async (name, bytes) => void cloud.set(`first/${name}`, bytes));
    write.mockRejectedValueOnce(new CodedError('offline', 'Connection lost'));
    await expect(deviceA.sync()).rejects.toMatchObject({ code: 'offline' });
    write.mockClear();

    await deviceA.sync();

    expect(write.mock.calls.map(([name]) => name.slice(-3))).toEqual(['1-3', '2-3', '0-1']);
  });

  it('resumes a download at the segment that had not arrived', async () => {
    const { cloud, deviceA, deviceB } = await createDevicePair();
    const { path, bytes } = await seedLongRecording(deviceA);
    await deviceA.sync();
    const { read } = spyOnTransfers(deviceB);
    read.mockImplementation(async (name) =>
      name.endsWith('2-3') ? null : cloud.get(`first/${name}`)!,
    );
    await deviceB.sync();
    read.mockImplementation(async (name) => cloud.get(`first/${name}`)!).mockClear();

    await deviceB.sync();

    expect(read.mock.calls.map(([name]) => name.slice(-3))).toEqual(['0-1', '2-3']);
    expect(bytes.equals(await deviceB.library.fileStore.readBytes(path))).toBe(true);
  });

  it('holds an item back until its files have arrived', async () => {
    const { cloud, deviceA, deviceB } = await createDevicePair();
    await seedItem(deviceA.library, { pageTexts: ['Page'] });
    await deviceA.sync();
    cloud.delete(listPaths(cloud, 'm')[0]!);

    expect(await deviceB.sync()).toEqual({ ...COMPLETE_REPORT, waitingCount: 1 });
    expect(await deviceB.readItems()).toEqual([]);
  });

  it('that the first device has lost does not hold its item back', async () => {
    const { deviceA, deviceB, syncBoth } = await createDevicePair();
    await seedItem(deviceA.library, { pageTexts: ['Page'] });
    deviceA.library.fileStore.files.clear();

    await syncBoth();

    expect(await deviceB.readItems()).toMatchObject([{ pages: [{ ocrText: 'Page' }] }]);
  });

  it('arrives once a full phone has room again', async () => {
    const { deviceA, deviceB } = await createDevicePair();
    await seedItem(deviceA.library, { pageTexts: ['Page'] });
    await deviceA.sync();
    deviceB.library.fileStore.freeBytes = 0;
    await expect(deviceB.sync()).rejects.toMatchObject({ code: 'diskFull' });

    deviceB.library.fileStore.freeBytes = 1_000;
    await deviceB.sync();

    expect(deviceB.library.fileStore.files).toEqual(deviceA.library.fileStore.files);
  });
});

describe.each(['r', 'm'] as const)('a damaged object of type %s', (type) => {
  async function createPairWithDamage() {
    const pair = await createDevicePair();
    await seedItem(pair.deviceA.library, { pageTexts: ['One'] });
    await seedItem(pair.deviceA.library, { pageTexts: ['Two'] });
    await pair.deviceA.sync();
    pair.cloud.get(listPaths(pair.cloud, type)[0]!)!.fill(0, 20);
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

  expect(listPaths(cloud, 'r')).toHaveLength(1);
});
