import { listDrafts } from '@/lib/drafts/list-drafts';
import { MAX_BODY_LENGTH } from '@/lib/limits';
import type { IncomingShare } from '@/services/share-inbox';

import { createScanContext } from '../../../test/create-scan-context';
import { createCachedFile, createCachedPhoto } from '../../../test/fakes/scan-fakes';
import { importShare } from './import-share';

async function createScan() {
  const scan = await createScanContext();
  return {
    ...scan,
    async receiveShare(content: Partial<IncomingShare>) {
      scan.services.shareInbox.deliverShare(content);
      return importShare(scan, (await scan.services.shareInbox.readShare())!, scan.options);
    },
  };
}

describe('importShare', () => {
  it('makes one note of shared text and a link', async () => {
    const scan = await createScan();

    await scan.receiveShare({ texts: ['Agenda', 'https://example.com/agenda'] });

    expect(await listDrafts(scan.library.database)).toMatchObject([
      { source: 'manual', bodyStart: 'Agenda\n\nhttps://example.com/agenda' },
    ]);
  });

  it('makes one scan of an image and its caption', async () => {
    const scan = await createScan();

    await scan.receiveShare({
      texts: ['Caption'],
      files: [createCachedPhoto(scan.fileStore, 'board')],
    });

    expect(await listDrafts(scan.library.database)).toMatchObject([
      { source: 'scan', pendingPageCount: 1, bodyStart: 'Caption' },
    ]);
  });

  it('reports over-long text and makes no draft', async () => {
    const scan = await createScan();

    const result = await scan.receiveShare({ texts: ['a'.repeat(MAX_BODY_LENGTH + 1)] });

    expect(result).toMatchObject({ draftIds: [], failures: [{ code: 'textTooLong' }] });
  });

  it('empties the inbox when the share cannot be imported', async () => {
    const scan = await createScan();

    await scan.receiveShare({ files: [createCachedFile(scan.fileStore, 'a.pdf', 'damaged')] });

    expect(scan.services.shareInbox.content).toBeNull();
  });

  it('keeps the caption when the app is killed during the import of the files', async () => {
    const scan = await createScan();
    const importStarted = new Promise((resolve) =>
      scan.options.onProgress.mockImplementation(resolve),
    );
    jest.spyOn(scan.services.imageProcessor, 'createJpeg').mockReturnValue(new Promise(() => {}));

    void scan.receiveShare({
      texts: ['Caption'],
      files: [createCachedPhoto(scan.fileStore, 'board')],
    });
    await importStarted;

    expect(await listDrafts(scan.library.database)).toMatchObject([{ bodyStart: 'Caption' }]);
  });
});
