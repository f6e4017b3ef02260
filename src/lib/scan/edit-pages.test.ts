import { discardDraft } from '@/lib/drafts/edit-drafts';
import { MAX_PAGE_COUNT } from '@/lib/limits';

import { createScanContext } from '../../../test/create-scan-context';
import { createCachedFile, createCachedPhoto } from '../../../test/fakes/scan-fakes';
import { addPage, movePage, removePage, retakePage, rotatePage } from './edit-pages';

describe('addPage', () => {
  it('stores a pending page of at most 2,000 px', async () => {
    const scan = await createScanContext(['first']);

    expect((await scan.loadDraft()).pages).toMatchObject([
      { width: 1500, height: 2000, ocrStatus: 'pending' },
    ]);
  });

  it('leaves no copy in the cache', async () => {
    const scan = await createScanContext(['first', 'second']);

    expect(scan.fileStore.externalFiles.size).toBe(0);
  });

  it('refuses a corrupt image and keeps the other pages', async () => {
    const scan = await createScanContext(['first']);
    const { uri } = createCachedFile(scan.fileStore, 'corrupt.jpg', 'not an image');

    await expect(addPage(scan, scan.draftId, uri)).rejects.toMatchObject({
      code: 'imageUnreadable',
    });
    expect(await scan.loadPageLabels()).toEqual(['first']);
  });

  it('refuses a page beyond the limit and leaves no file for it', async () => {
    const scan = await createScanContext(Array.from({ length: MAX_PAGE_COUNT }, () => 'page'));
    const { uri } = createCachedPhoto(scan.fileStore, 'extra');

    await expect(addPage(scan, scan.draftId, uri)).rejects.toMatchObject({ code: 'tooManyPages' });
    expect(scan.fileStore.files.size).toBe(MAX_PAGE_COUNT);
  });

  it('leaves no file when the draft was discarded meanwhile', async () => {
    const scan = await createScanContext();
    await discardDraft(scan.library, scan.draftId);

    await expect(
      addPage(scan, scan.draftId, createCachedPhoto(scan.fileStore, 'late').uri),
    ).rejects.toBeDefined();
    expect(scan.fileStore.files.size).toBe(0);
  });

  it('appends after a removal has left a gap in the positions', async () => {
    const scan = await createScanContext(['first', 'second', 'third']);
    await removePage(scan.library, scan.pageKeys[0]!);

    await addPage(scan, scan.draftId, createCachedPhoto(scan.fileStore, 'fourth').uri);

    expect(await scan.loadPageLabels()).toEqual(['second', 'third', 'fourth']);
  });
});

describe('retakePage', () => {
  it('replaces the image at the same index and deletes the previous file', async () => {
    const scan = await createScanContext(['first', 'second']);

    await retakePage(scan, scan.pageKeys[0]!, createCachedPhoto(scan.fileStore, 'retake').uri);

    expect(await scan.loadPageLabels()).toEqual(['retake', 'second']);
    expect(scan.fileStore.files.size).toBe(2);
  });

  it('keeps the previous image when the disk is full', async () => {
    const scan = await createScanContext(['first']);
    const { uri } = createCachedPhoto(scan.fileStore, 'retake');
    scan.fileStore.freeBytes = 0;

    await expect(retakePage(scan, scan.pageKeys[0]!, uri)).rejects.toMatchObject({
      code: 'diskFull',
    });
    expect(await scan.loadPageLabels()).toEqual(['first']);
  });
});

describe('rotatePage', () => {
  it('swaps the sides and deletes the previous file', async () => {
    const scan = await createScanContext(['first']);

    await rotatePage(scan, scan.pageKeys[0]!);

    const [page] = (await scan.loadDraft()).pages;
    expect(page).toMatchObject({ width: 2000, height: 1500 });
    expect([...scan.fileStore.files.keys()]).toEqual([page!.imagePath]);
  });
});

describe('removePage', () => {
  it('deletes the row and its file', async () => {
    const scan = await createScanContext(['first', 'second']);

    await removePage(scan.library, scan.pageKeys[0]!);

    expect(await scan.loadPageLabels()).toEqual(['second']);
    expect(scan.fileStore.files.size).toBe(1);
  });
});

describe('movePage', () => {
  it.each([
    { sourceIndex: 0, targetIndex: 2, expected: ['b', 'c', 'a'] },
    { sourceIndex: 2, targetIndex: 1, expected: ['a', 'c', 'b'] },
  ])('moves index $sourceIndex to $targetIndex', async ({ sourceIndex, targetIndex, expected }) => {
    const scan = await createScanContext(['a', 'b', 'c']);

    await movePage(scan.library, scan.pageKeys[sourceIndex]!, targetIndex);

    expect(await scan.loadPageLabels()).toEqual(expected);
  });
});
