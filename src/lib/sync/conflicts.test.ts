import { deleteItem } from '@/lib/items/delete-item';
import { setItemPinned } from '@/lib/items/update-item';
import { createLabel, mergeLabel } from '@/lib/labels/edit-labels';

import { runQueuedJobs } from '../../../test/create-test-library';
import { editItem, seedItem } from '../../../test/seed-item';
import {
  createDevicePair,
  createSyncDevice,
  DAY_MS,
  readSyncedContent,
  type SyncDevice,
} from '../../../test/sync-device';
import { joinCloudCopy } from './cloud-copy';

/** Two devices that both hold one item. B's clock is a minute ahead, so its edits are later. */
async function createPairWithItem() {
  const pair = await createDevicePair();
  const itemId = await seedItem(pair.deviceA.library, {
    title: 'Visit',
    body: 'Agenda',
    pageTexts: ['Map'],
  });
  await pair.syncBoth();
  pair.deviceA.clock.currentTime += 1_000;
  pair.deviceB.clock.currentTime += 60_000;

  /** Syncs, checks that the devices are equal, and returns what they hold. */
  async function syncAndReadContent() {
    await pair.syncBoth();
    const content = await readSyncedContent(pair.deviceA.library);
    expect(await readSyncedContent(pair.deviceB.library)).toEqual(content);
    const original = content.items.find((item) => item.id === itemId);
    return { ...content, original, otherItems: content.items.filter((item) => item !== original) };
  }
  return { ...pair, itemId, syncAndReadContent };
}

async function organiseItems({ library }: SyncDevice, summary: string, tags = ['visit']) {
  const output = JSON.stringify({ summary, category: 'Meetings', tags });
  jest.spyOn(library.localAI, 'organise').mockResolvedValue(output);
  await runQueuedJobs(library);
}

describe('concurrent edits', () => {
  it('keeps the later text in the item and the earlier in one conflict copy', async () => {
    const { deviceA, deviceB, itemId, syncAndReadContent } = await createPairWithItem();
    await editItem(deviceA.library, itemId, { body: 'Agenda room 4' });
    await editItem(deviceB.library, itemId, { body: 'Agenda bring badge' });

    const { original, otherItems } = await syncAndReadContent();

    expect(original?.body).toBe('Agenda bring badge');
    expect(otherItems).toMatchObject([{ body: 'Agenda room 4', conflictOfId: itemId }]);
  });

  it('makes one copy when both devices upload before either sees the other', async () => {
    const { deviceA, deviceB, itemId, syncAndReadContent } = await createPairWithItem();
    await editItem(deviceA.library, itemId, { body: 'Room 4' });
    await editItem(deviceB.library, itemId, { body: 'Bring badge' });

    await Promise.all([deviceA.sync(), deviceB.sync()]);
    await Promise.all([deviceA.sync(), deviceB.sync()]);

    expect((await syncAndReadContent()).otherItems).toHaveLength(1);
  });

  it('keeps each of three texts once, when a third device edits too', async () => {
    const { cloud, recoveryCode, deviceA, deviceB, itemId, syncAndReadContent } =
      await createPairWithItem();
    const deviceC = await createSyncDevice(cloud);
    await joinCloudCopy(deviceC.services, recoveryCode);
    await deviceC.sync();
    await editItem(deviceA.library, itemId, { body: 'From A' });
    await editItem(deviceB.library, itemId, { body: 'From B' });
    await editItem(deviceC.library, itemId, { body: 'From C' });
    await deviceA.sync();
    await deviceC.sync();

    const { original, otherItems } = await syncAndReadContent();

    expect(original?.body).toBe('From B');
    expect(otherItems.map((item) => item.body).sort()).toEqual(['From A', 'From C']);
  });

  it('breaks a tie in time the same way on both devices', async () => {
    const { deviceA, deviceB, itemId, syncAndReadContent } = await createPairWithItem();
    deviceB.clock.currentTime = deviceA.clock.currentTime;
    await editItem(deviceA.library, itemId, { body: 'Room 4' });
    await editItem(deviceB.library, itemId, { body: 'Bring badge' });
    await Promise.all([deviceA.sync(), deviceB.sync()]);

    const { items } = await syncAndReadContent();

    expect(items.map((item) => item.body).sort()).toEqual(['Bring badge', 'Room 4']);
  });

  it('makes no copy when only the tags differ', async () => {
    const { deviceA, deviceB, itemId, syncAndReadContent } = await createPairWithItem();
    await editItem(deviceA.library, itemId, { tagNames: ['earlier'] });
    await editItem(deviceB.library, itemId, { tagNames: ['later'] });

    expect((await syncAndReadContent()).items).toMatchObject([
      { tags: [{ tag: { name: 'later' } }] },
    ]);
  });

  it('keeps a typed summary that loses', async () => {
    const { deviceA, deviceB, itemId, syncAndReadContent } = await createPairWithItem();
    await editItem(deviceA.library, itemId, { summary: 'Earlier words' });
    await editItem(deviceB.library, itemId, { summary: 'Later words' });

    expect((await syncAndReadContent()).otherItems).toMatchObject([{ summary: 'Earlier words' }]);
  });

  it('keeps both an edit and a later pin', async () => {
    const { deviceA, deviceB, itemId, syncAndReadContent } = await createPairWithItem();
    await editItem(deviceA.library, itemId, { body: 'Room 4' });
    await setItemPinned(deviceB.library, itemId, true);

    expect((await syncAndReadContent()).items).toMatchObject([{ body: 'Room 4', isPinned: true }]);
  });

  it('accepts edits and new items after a device whose clock is a year ahead', async () => {
    const { deviceA, deviceB, itemId, syncBoth, syncAndReadContent } = await createPairWithItem();
    deviceA.clock.currentTime += 365 * DAY_MS;
    await editItem(deviceA.library, itemId, { body: 'From the future' });
    await syncBoth();

    await editItem(deviceB.library, itemId, { body: 'From the present' });
    await seedItem(deviceB.library, { title: 'New item' });
    const { original, otherItems } = await syncAndReadContent();

    expect(original?.body).toBe('From the present');
    expect(otherItems).toMatchObject([{ title: 'New item' }]);
  });
});

describe('AI results', () => {
  it('reach the other device, which then does not organise the item', async () => {
    const { deviceA, deviceB, syncAndReadContent } = await createPairWithItem();
    await organiseItems(deviceA, 'From A');
    await syncAndReadContent();

    await organiseItems(deviceB, 'From B');

    expect(await deviceB.readItems()).toMatchObject([{ summary: 'From A' }]);
  });

  it('do not outrank an earlier edit of the body', async () => {
    const { deviceA, deviceB, itemId, syncAndReadContent } = await createPairWithItem();
    await editItem(deviceA.library, itemId, { body: 'Agenda room 4' });
    await organiseItems(deviceB, 'Of the stale body');

    expect((await syncAndReadContent()).items).toMatchObject([{ body: 'Agenda room 4' }]);
  });

  it('do not outrank an earlier edit of the summary', async () => {
    const { deviceA, deviceB, itemId, syncAndReadContent } = await createPairWithItem();
    await editItem(deviceA.library, itemId, { summary: 'Typed' });
    await organiseItems(deviceB, 'Generated');

    expect((await syncAndReadContent()).items).toMatchObject([{ summary: 'Typed' }]);
  });

  it('for a stale body do not outrank an earlier result for the current body', async () => {
    const { deviceA, deviceB, itemId, syncAndReadContent } = await createPairWithItem();
    await editItem(deviceA.library, itemId, { body: 'Agenda room 4' });
    await organiseItems(deviceA, 'Of the current body');
    await organiseItems(deviceB, 'Of the stale body');

    expect((await syncAndReadContent()).items).toMatchObject([{ summary: 'Of the current body' }]);
  });
});

describe('labels', () => {
  it('become one when both devices create the same name', async () => {
    const { deviceA, deviceB, syncAndReadContent } = await createPairWithItem();
    await seedItem(deviceA.library, { categoryName: 'Field work' });
    await seedItem(deviceB.library, { categoryName: 'FIELD WORK' });

    expect((await syncAndReadContent()).categories).toMatchObject([
      { name: 'FIELD WORK', itemCount: 2 },
    ]);
  });

  it('leave one label when the devices merge two into each other', async () => {
    const { deviceA, deviceB, syncAndReadContent } = await createPairWithItem();
    const first = await createLabel(deviceA.library, 'tag', 'first');
    const second = await createLabel(deviceA.library, 'tag', 'second');
    await syncAndReadContent();

    await mergeLabel(deviceA.library, 'tag', first.id, second.id);
    await mergeLabel(deviceB.library, 'tag', second.id, first.id);

    expect((await syncAndReadContent()).tags).toHaveLength(1);
  });

  it('keep an AI tag that one device deleted with its item and the other still uses', async () => {
    const { deviceA, deviceB, itemId, syncAndReadContent } = await createPairWithItem();
    await organiseItems(deviceA, 'Summary', ['shared', 'private']);
    await syncAndReadContent();

    await deleteItem(deviceA.library, itemId);
    await seedItem(deviceB.library, { tagNames: ['shared'] });

    expect((await syncAndReadContent()).tags).toMatchObject([{ name: 'shared', itemCount: 1 }]);
  });
});

describe('deletions', () => {
  it('keep an unsynced edit and its page as a copy, and not under the deleted id', async () => {
    const { deviceA, deviceB, itemId, syncAndReadContent } = await createPairWithItem();
    await deleteItem(deviceA.library, itemId);
    await editItem(deviceB.library, itemId, { body: 'Bring badge' });

    const { original, otherItems } = await syncAndReadContent();

    expect(original).toBeUndefined();
    expect(otherItems).toMatchObject([{ body: 'Bring badge', conflictOfId: itemId }]);
    expect([...deviceA.library.fileStore.files.keys()]).toEqual([
      otherItems[0]?.pages[0]?.imagePath,
    ]);
  });

  it('reach a device that returns after the tombstone is purged', async () => {
    const { deviceA, deviceB, itemId, syncAndReadContent } = await createPairWithItem();
    await deleteItem(deviceA.library, itemId);
    await deviceA.sync();
    deviceA.clock.currentTime += 31 * DAY_MS;
    await deviceA.sync();

    await seedItem(deviceB.library, { title: 'New item' });

    expect((await syncAndReadContent()).items).toMatchObject([{ title: 'New item' }]);
  });

  it('keep an edit that a device uploaded while the deleting device was away for 31 days', async () => {
    const { deviceA, deviceB, itemId, syncAndReadContent } = await createPairWithItem();
    await deleteItem(deviceA.library, itemId);
    await editItem(deviceB.library, itemId, { body: 'Bring badge' });
    await deviceB.sync();
    deviceA.clock.currentTime += 31 * DAY_MS;

    expect((await syncAndReadContent()).otherItems).toMatchObject([{ body: 'Bring badge' }]);
  });

  it('do not bring back a conflict copy that the user deleted', async () => {
    const { deviceA, deviceB, itemId, syncAndReadContent } = await createPairWithItem();
    await editItem(deviceA.library, itemId, { body: 'Room 4' });
    await editItem(deviceB.library, itemId, { body: 'Bring badge' });
    const { otherItems } = await syncAndReadContent();

    await deleteItem(deviceB.library, otherItems[0]!.id);

    expect((await syncAndReadContent()).otherItems).toEqual([]);
  });
});
