import { deleteItem } from '@/lib/items/delete-item';
import { CodedError } from '@/services/coded-error';

import { seedItem } from '../../../test/seed-item';
import { spyOnTransfers } from '../../../test/spy-on-transfers';
import { createDevicePair, listObjectPaths, type SyncDevice } from '../../../test/sync-device';
import { SEGMENT_BYTE_COUNT } from './object-names';

/** Saves an item whose audio fills three segments, and returns the audio's path and bytes. */
async function seedLongRecording(device: SyncDevice) {
  await seedItem(device.library, { clipDurationsSec: [600] });
  const path = (await device.readItems())[0]!.clips[0]!.filePath;
  const bytes = Buffer.alloc(2 * SEGMENT_BYTE_COUNT + 5, 'abcdefg');
  await device.library.fileStore.writeBytes(path, bytes);
  return { path, bytes };
}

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

  it('arrives in two syncs from a cloud that fetches each segment on its first read', async () => {
    const { cloud, deviceA, deviceB } = await createDevicePair();
    const { path, bytes } = await seedLongRecording(deviceA);
    await deviceA.sync();
    const unfetchedPaths = new Set(listObjectPaths(cloud, 'm'));
    spyOnTransfers(deviceB).read.mockImplementation(async (name) =>
      unfetchedPaths.delete(`first/${name}`) ? null : cloud.get(`first/${name}`)!,
    );

    await deviceB.sync();
    await deviceB.sync();

    expect(bytes.equals(await deviceB.library.fileStore.readBytes(path))).toBe(true);
  });

  it('skips no segment when a later one arrives first', async () => {
    const { cloud, deviceA, deviceB } = await createDevicePair();
    const { path, bytes } = await seedLongRecording(deviceA);
    await deviceA.sync();
    const { read } = spyOnTransfers(deviceB);
    read.mockImplementation(async (name) =>
      /-[02]-3$/.test(name) ? null : cloud.get(`first/${name}`)!,
    );
    await deviceB.sync();
    read.mockRestore();

    await deviceB.sync();

    expect(bytes.equals(await deviceB.library.fileStore.readBytes(path))).toBe(true);
  });

  it('holds an item back until its files have arrived', async () => {
    const { cloud, deviceA, deviceB } = await createDevicePair();
    await seedItem(deviceA.library, { pageTexts: ['Page'] });
    await deviceA.sync();
    cloud.delete(listObjectPaths(cloud, 'm')[0]!);

    expect(await deviceB.sync()).toMatchObject({ waitingCount: 1, hasMissingMedia: true });
    expect(await deviceB.readItems()).toEqual([]);
  });

  it('follows an item that the user accepted without it', async () => {
    const { cloud, deviceA, deviceB } = await createDevicePair();
    await seedItem(deviceA.library, { pageTexts: ['One', 'Two'] });
    await deviceA.sync();
    cloud.delete(listObjectPaths(cloud, 'm')[0]!);
    deviceB.engine.acceptMissingMedia();
    await deviceB.sync();
    expect(await deviceB.readItems()).toHaveLength(1);
    expect(deviceB.library.fileStore.files.size).toBe(1);

    await deviceA.sync();
    await deviceB.sync();

    expect(deviceB.library.fileStore.files).toEqual(deviceA.library.fileStore.files);
  });

  it('that the first device has lost does not hold its item back', async () => {
    const { deviceA, deviceB, syncBoth } = await createDevicePair();
    await seedItem(deviceA.library, { pageTexts: ['Page'] });
    deviceA.library.fileStore.files.clear();

    await syncBoth();

    expect(await deviceB.readItems()).toMatchObject([{ pages: [{ ocrText: 'Page' }] }]);
  });
});

describe('a phone with little free space', () => {
  async function createPairWithFullPhone() {
    const pair = await createDevicePair();
    await seedItem(pair.deviceA.library, { pageTexts: ['Page'] });
    await pair.deviceA.sync();
    pair.deviceB.library.fileStore.freeBytes = 10_000_000;
    return pair;
  }

  it('keeps that space for what the user saves', async () => {
    const { deviceB } = await createPairWithFullPhone();

    await expect(deviceB.sync()).rejects.toMatchObject({ code: 'diskFull' });

    expect(deviceB.library.fileStore.files.size).toBe(0);
  });

  it('uploads its own changes, although it cannot download', async () => {
    const { deviceA, deviceB } = await createPairWithFullPhone();
    await seedItem(deviceB.library, { title: 'Only here' });
    deviceB.library.fileStore.freeBytes = 0;

    await expect(deviceB.sync()).rejects.toMatchObject({ code: 'diskFull' });
    await deviceA.sync();

    expect((await deviceA.readItems()).map((item) => item.title)).toContain('Only here');
  });

  it('receives a deletion, which frees space', async () => {
    const { deviceA, deviceB, syncBoth } = await createDevicePair();
    const itemId = await seedItem(deviceA.library, { pageTexts: ['Page'] });
    await syncBoth();
    for (let count = 0; count < 10; count += 1) {
      await seedItem(deviceA.library, { pageTexts: ['Page'] });
    }
    await deviceA.sync();
    await deleteItem(deviceA.library, itemId);
    await deviceA.sync();
    deviceB.library.fileStore.freeBytes = 0;

    await expect(deviceB.sync()).rejects.toMatchObject({ code: 'diskFull' });

    expect(deviceB.library.fileStore.files.size).toBe(0);
  });

  it('downloads the media once it has room again', async () => {
    const { deviceA, deviceB } = await createPairWithFullPhone();
    await expect(deviceB.sync()).rejects.toMatchObject({ code: 'diskFull' });

    deviceB.library.fileStore.freeBytes = 100_000_000;
    await deviceB.sync();

    expect(deviceB.library.fileStore.files).toEqual(deviceA.library.fileStore.files);
  });
});
