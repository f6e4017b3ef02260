import { listDrafts } from '@/lib/drafts/list-drafts';
import type { IncomingShare } from '@/services/share-inbox';

import { createScanContext } from '../../../test/create-scan-context';
import { FIXED_PAGE_TEXT } from '../../../test/fakes/fake-local-ai';
import { createCachedFile, createCachedPhoto } from '../../../test/fakes/scan-fakes';
import { ShareQueue } from './share-queue';

async function createQueue() {
  const scan = await createScanContext();
  const queue = new ShareQueue(scan);
  return {
    ...scan,
    queue,
    async addShare(content: Partial<IncomingShare>) {
      scan.services.shareInbox.deliverShare(content);
      await queue.addShare((await scan.services.shareInbox.readShare())!, scan.options);
    },
    drainShares: () => queue.drainShares(scan.options),
    listStoredDrafts: async () => (await listDrafts(scan.library.database)).reverse(),
  };
}

describe('addShare', () => {
  it('stores each share as a draft at once', async () => {
    const { addShare, listStoredDrafts, fileStore } = await createQueue();

    await addShare({ texts: ['Agenda'] });
    await addShare({ files: [createCachedPhoto(fileStore, 'board')] });

    expect(await listStoredDrafts()).toMatchObject([{ bodyStart: 'Agenda' }, { pageCount: 1 }]);
  });

  it('stores text that is delivered again once', async () => {
    const { addShare, listStoredDrafts } = await createQueue();

    for (const text of ['Agenda', 'Minutes', 'Agenda']) await addShare({ texts: [text] });

    expect(await listStoredDrafts()).toMatchObject([
      { bodyStart: 'Agenda' },
      { bodyStart: 'Minutes' },
    ]);
  });

  it('stores an image that is delivered again once', async () => {
    const { addShare, listStoredDrafts, fileStore } = await createQueue();

    await addShare({ files: [createCachedPhoto(fileStore, 'board')] });
    await addShare({ files: [createCachedPhoto(fileStore, 'board')] });

    expect(await listStoredDrafts()).toHaveLength(1);
  });

  it.each([
    { name: 'notes.txt', contents: ['Room 4', 'Room 5'] },
    {
      name: 'image.jpg',
      contents: ['page 1', 'page 2'].map((label) => ({ label, width: 800, height: 600 })),
    },
  ])('keeps two files named $name that have one size and differ', async ({ name, contents }) => {
    const { addShare, listStoredDrafts, fileStore } = await createQueue();

    for (const content of contents) {
      await addShare({ files: [createCachedFile(fileStore, name, content)] });
    }

    expect(await listStoredDrafts()).toHaveLength(2);
  });
});

describe('drainShares', () => {
  it('appends the text of the pages to their caption', async () => {
    const { addShare, drainShares, listStoredDrafts, fileStore } = await createQueue();
    await addShare({ texts: ['Caption'], files: [createCachedPhoto(fileStore, 'board')] });

    await drainShares();

    expect(await listStoredDrafts()).toMatchObject([
      { pendingPageCount: 0, bodyStart: `Caption\n\n${FIXED_PAGE_TEXT}` },
    ]);
  });

  it('leaves the pages pending after an abort', async () => {
    const { addShare, drainShares, listStoredDrafts, controller, fileStore } = await createQueue();
    await addShare({ files: [createCachedPhoto(fileStore, 'board')] });
    controller.abort();

    expect(await drainShares()).toMatchObject({ isComplete: false });
    expect(await listStoredDrafts()).toMatchObject([{ pendingPageCount: 1 }]);
  });

  it('reports an unreadable file with the draft of the share after it', async () => {
    const { addShare, drainShares } = await createQueue();
    await addShare({ files: [{ uri: 'cache://missing', name: 'a.txt', mimeType: null }] });
    await addShare({ texts: ['Agenda'] });

    expect(await drainShares()).toMatchObject({
      draftIds: [expect.any(String)],
      failures: [{ fileName: 'a.txt', code: 'fileMissing' }],
    });
  });

  it('empties the queue', async () => {
    const { addShare, drainShares, queue } = await createQueue();
    await addShare({ texts: ['Agenda'] });

    await drainShares();

    expect(queue.isEmpty).toBe(true);
  });
});
