import { listDrafts } from '@/lib/drafts/list-drafts';
import { MAX_BODY_LENGTH } from '@/lib/limits';
import type { IncomingShare } from '@/services/share-inbox';

import { createScanContext } from '../../../test/create-scan-context';
import { FIXED_PAGE_TEXT } from '../../../test/fakes/fake-local-ai';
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
      {
        source: 'scan',
        pageCount: 1,
        pendingPageCount: 0,
        bodyStart: `Caption\n\n${FIXED_PAGE_TEXT}`,
      },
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

    expect(await scan.services.shareInbox.readShare()).toBeNull();
  });

  it('keeps the imported pages pending after an abort', async () => {
    const scan = await createScan();
    scan.options.onProgress.mockImplementation(() => scan.controller.abort());

    const { isComplete } = await scan.receiveShare({
      files: [createCachedPhoto(scan.fileStore, 'board')],
    });

    expect(isComplete).toBe(false);
    expect(await listDrafts(scan.library.database)).toMatchObject([{ pendingPageCount: 1 }]);
  });
});
