import { updateDraftFields } from '@/lib/drafts/edit-drafts';

import { createScanContext } from '../../../test/create-scan-context';
import { readImageLabel } from '../../../test/fakes/scan-fakes';
import { removePage, rotatePage } from './edit-pages';
import { recognisePendingPages } from './recognise-pages';

/** The engine reads a page's label as its text. It fails on `failing` and finds none on `blank`. */
async function createScan(pageLabels: string[]) {
  const scan = await createScanContext(pageLabels);
  const recognise = jest
    .spyOn(scan.library.localAI, 'recognise')
    .mockImplementation(async (imagePath) => {
      const text = readImageLabel(scan.fileStore, imagePath);
      if (text === 'failing') throw new Error('The engine failed');
      return text === 'blank' ? [] : [{ text, x: 0.1, y: 0.1, width: 0.5, height: 0.02 }];
    });

  return {
    ...scan,
    recognise,
    recogniseAll: () => recognisePendingPages(scan.library, scan.draftId, scan.options),
    recogniseFirstPageAndAbort() {
      const controller = new AbortController();
      const options = { signal: controller.signal, onProgress: () => controller.abort() };
      return recognisePendingPages(scan.library, scan.draftId, options);
    },
  };
}

describe('recognisePendingPages', () => {
  it('puts the text of the pages in the body, in page order', async () => {
    const scan = await createScan(['First', 'Second']);

    expect(await scan.recogniseAll()).toBe(true);
    expect((await scan.loadDraft()).fields.body).toBe('First\n\nSecond');
  });

  it('keeps text that the draft already has', async () => {
    const scan = await createScan(['First']);
    await updateDraftFields(scan.library, scan.draftId, { body: 'From the workshop' });

    await scan.recogniseAll();

    expect((await scan.loadDraft()).fields.body).toBe('From the workshop\n\nFirst');
  });

  it('keeps a failed and a blank page beside the others', async () => {
    const scan = await createScan(['failing', 'blank', 'Third']);

    await scan.recogniseAll();

    expect((await scan.loadDraft()).pages).toMatchObject([
      { ocrStatus: 'failed', ocrText: '' },
      { ocrStatus: 'done', ocrText: '' },
      { ocrStatus: 'done', ocrText: 'Third' },
    ]);
  });

  it('reports each page with the unread pages before it', async () => {
    const scan = await createScan(['failing', 'blank', 'Third']);

    await scan.recogniseAll();

    expect(scan.options.onProgress.mock.calls.flat()).toMatchObject([
      { number: 1, count: 3, unreadPageNumbers: [] },
      { number: 2, count: 3, unreadPageNumbers: [1] },
      { number: 3, count: 3, unreadPageNumbers: [1, 2] },
    ]);
  });

  it('does not append the text again on a second run', async () => {
    const scan = await createScan(['First']);

    await scan.recogniseAll();
    await scan.recogniseAll();

    expect((await scan.loadDraft()).fields.body).toBe('First');
  });

  describe('after an abort', () => {
    it('leaves every page pending and the body empty', async () => {
      const scan = await createScan(['First', 'Second']);

      expect(await scan.recogniseFirstPageAndAbort()).toBe(false);
      expect(await scan.loadDraft()).toMatchObject({
        fields: { body: '' },
        pages: [{ ocrStatus: 'pending' }, { ocrStatus: 'pending' }],
      });
    });

    it('skips the page that was read', async () => {
      const scan = await createScan(['First', 'Second']);
      await scan.recogniseFirstPageAndAbort();

      await scan.recogniseAll();

      expect(scan.recognise).toHaveBeenCalledTimes(2);
      expect((await scan.loadDraft()).fields.body).toBe('First\n\nSecond');
    });

    it('reads a page again once it has been rotated', async () => {
      const scan = await createScan(['First']);
      await scan.recogniseFirstPageAndAbort();
      await rotatePage(scan, scan.pageKeys[0]!);

      await scan.recogniseAll();

      expect(scan.recognise).toHaveBeenLastCalledWith((await scan.loadDraft()).pages[0]!.imagePath);
    });

    it('omits the text of a page that was removed', async () => {
      const scan = await createScan(['First', 'Second']);
      await scan.recogniseFirstPageAndAbort();
      await removePage(scan.library, scan.pageKeys[0]!);

      await scan.recogniseAll();

      expect((await scan.loadDraft()).fields.body).toBe('Second');
    });
  });
});
