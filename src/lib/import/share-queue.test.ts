import { listDrafts } from '@/lib/drafts/list-drafts';
import type { IncomingShare } from '@/services/share-inbox';

import { createScanContext } from '../../../test/create-scan-context';
import { createCachedFile, createCachedPhoto } from '../../../test/fakes/scan-fakes';
import { ShareQueue } from './share-queue';

async function createQueue() {
  const scan = await createScanContext();
  const queue = new ShareQueue(scan);
  return {
    fileStore: scan.fileStore,
    queue,
    async addShare(content: Partial<IncomingShare>) {
      scan.services.shareInbox.deliverShare(content);
      await queue.addShare((await scan.services.shareInbox.readShare())!);
    },
    importShares: () => queue.importShares(scan.options),
    listBodies: async () =>
      (await listDrafts(scan.library.database)).map((draft) => draft.bodyStart).reverse(),
  };
}

describe('ShareQueue', () => {
  it('makes a draft of each share, in order of arrival', async () => {
    const { addShare, importShares, listBodies } = await createQueue();
    await addShare({ texts: ['Agenda'] });
    await addShare({ texts: ['Minutes'] });

    await importShares();

    expect(await listBodies()).toEqual(['Agenda', 'Minutes']);
  });

  it('makes one draft of a file that is delivered again under a new URI', async () => {
    const { addShare, importShares, fileStore } = await createQueue();
    await addShare({ files: [createCachedPhoto(fileStore, 'board')] });
    await addShare({ files: [createCachedPhoto(fileStore, 'board')] });

    expect((await importShares()).draftIds).toHaveLength(1);
  });

  it('keeps files of the same name that differ in size', async () => {
    const { addShare, importShares, listBodies, fileStore } = await createQueue();
    await addShare({ files: [createCachedFile(fileStore, 'notes.txt', 'Agenda')] });
    await addShare({ files: [createCachedFile(fileStore, 'notes.txt', 'Minutes')] });

    await importShares();

    expect(await listBodies()).toEqual(['Agenda', 'Minutes']);
  });

  it('imports a repeated share last', async () => {
    const { addShare, importShares, listBodies } = await createQueue();
    for (const text of ['Agenda', 'Minutes', 'Agenda']) await addShare({ texts: [text] });

    await importShares();

    expect(await listBodies()).toEqual(['Minutes', 'Agenda']);
  });

  it('reports an unreadable file and imports the share after it', async () => {
    const { addShare, importShares } = await createQueue();
    await addShare({ files: [{ uri: 'cache://missing', name: 'a.txt', mimeType: null }] });
    await addShare({ texts: ['Agenda'] });

    expect(await importShares()).toMatchObject({
      draftIds: [expect.any(String)],
      failures: [{ fileName: 'a.txt', code: 'fileMissing' }],
      inputCount: 2,
    });
  });

  it('is empty after an import', async () => {
    const { addShare, importShares, queue } = await createQueue();
    await addShare({ texts: ['Agenda'] });

    await importShares();

    expect(queue.isEmpty).toBe(true);
  });
});
