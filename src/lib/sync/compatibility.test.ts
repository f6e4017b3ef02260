import VERSION_1_CLOUD from '../../../test/fixtures/cloud-v1.json';
import { spyOnTransfers } from '../../../test/spy-on-transfers';
import { createSyncDevice, readSyncedContent } from '../../../test/sync-device';
import { joinCloudCopy } from './cloud-copy';

/** People keep a cloud copy for years. Never regenerate the fixture: add one for each new version. */
async function joinVersion1Cloud() {
  const device = await createSyncDevice(new Map());
  for (const [name, base64] of Object.entries(VERSION_1_CLOUD.objects)) {
    await device.services.cloudStorage.writeObject(name, Buffer.from(base64, 'base64'));
  }
  await joinCloudCopy(device.services, VERSION_1_CLOUD.recoveryCode);
  const transfers = spyOnTransfers(device);
  return { ...device, transfers, report: await device.sync() };
}

describe('a version 1 cloud copy', () => {
  it('has no object that is damaged or left waiting', async () => {
    const { report } = await joinVersion1Cloud();

    expect(report).toMatchObject({ waitingCount: 0, damagedCount: 0, newerCount: 0 });
  });

  it('gives a new device its items', async () => {
    const items = await (await joinVersion1Cloud()).readItems();

    expect(items.sort((left, right) => left.body.localeCompare(right.body))).toMatchObject([
      { title: '会議メモ', body: 'First draft', conflictOfId: expect.any(String) },
      {
        title: 'Expense policy',
        isPinned: true,
        category: { name: 'Policies' },
        tags: [{ tag: { name: 'travel' }, isFromAI: false }],
        pages: [{ ocrText: 'Receipts' }],
      },
      { title: '会議メモ', body: 'Second draft', summary: 'Written by hand.', conflictOfId: null },
      {
        title: 'Travel cap',
        summary: 'A short summary from the model.',
        clips: [{ durationSec: 4 }],
      },
    ]);
  });

  it('gives a new device its media, chat and profile', async () => {
    const { library } = await joinVersion1Cloud();

    const files = [...library.fileStore.files.values()].map((bytes) => `${Buffer.from(bytes)}`);
    expect(files.sort()).toEqual([expect.stringMatching(/^audio of /), 'image of Receipts']);
    expect(await readSyncedContent(library)).toMatchObject({
      messages: [{ text: 'Within 30 days.' }],
      profile: { role: 'Team lead', duties: 'Approve purchases' },
    });
  });

  it('gives a new device its recent and its purged deletion', async () => {
    const { library } = await joinVersion1Cloud();

    const rows = await library.database.query(
      'SELECT id FROM tombstones UNION ALL SELECT id FROM purged_item_ids',
    );
    expect(rows).toHaveLength(2);
  });

  it('needs no upload, because its names are those that this release derives', async () => {
    const { transfers } = await joinVersion1Cloud();

    expect(transfers.write).not.toHaveBeenCalled();
  });
});
